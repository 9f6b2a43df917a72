// A foreign bank's file seldom names its currency, so its words or its form must give it away.
import { foldText, STATE_CODES } from '../../../model';
import { findDecimalMark, sampleOf, valuesOf } from '../../tables';
import { US_BANKING } from '../wording';
import type { Plan } from './plan';

const anyWordOf = (list: string) =>
  new RegExp(
    `\\b(${list
      .trim()
      .split(/\s*[,\n]\s*/)
      .join('|')})\\b`,
    'i',
  );

const AMOUNT_ABROAD = anyWordOf(`
  bedrag, belopp, betrag, cargo, debe, debito, importe, importo, kwota, libelle, montant, monto
  saldo, solde, umsatz, valor
`);
const BANKING_ABROAD = anyWordOf(`
  bacs, bbps, bgc, bpay, bsb, chequing, e-transfer, eftpos, faster payments?, iban, ifsc, interac
  narration, neft, osko, sepa, sort code, standing order, upi
`);
/** An American meets these too, on a trip. */
const SHOPS_ABROAD = anyWordOf(`
  asda, bunnings, canadian tire, carrefour, coles, dollarama, greggs, hmrc, lcbo, loblaws
  morrisons, oxxo, petro-canada, sainsbury'?s, shoppers drug, sobeys, tesco, tfl
  tim hortons, waitrose, woolworths
`);
const AMERICAN = anyWordOf('autopay, fedwire, foreign transaction fee, wire, wt fed');
const TELLING_SHARE = 1 / 4;

/** "DE" is Germany as well. */
const IN_A_STATE = new RegExp(`[A-Za-z] +(?!DE)(${STATE_CODES.join('|')})(?![ .]?[A-Za-z])`);

/** A spreadsheet abroad saves a US file so too, but leaves its dollar signs and its states. */
function hasForeignForm({ table, columns, order }: Plan, rows: readonly string[]): boolean {
  if (order !== 'day_first') return false;
  const amounts = valuesOf(sampleOf(table.rows), columns.amount, columns.in, columns.out);
  return (
    findDecimalMark(amounts) === ',' &&
    !rows.some((row) => row.includes('$')) &&
    rows.filter((row) => IN_A_STATE.test(row)).length < rows.length * TELLING_SHARE
  );
}

export function seemsForeign(plan: Plan, rows: readonly string[]): boolean {
  const header = plan.table.header ?? [];
  const all = [...header, ...rows].join('\n');
  if (US_BANKING.test(all) || AMERICAN.test(all) || /\bUSD\b/i.test(header.join())) return false;
  return (
    AMOUNT_ABROAD.test(foldText(header.join())) ||
    BANKING_ABROAD.test(all) ||
    hasForeignForm(plan, rows) ||
    rows.filter((row) => SHOPS_ABROAD.test(row)).length > rows.length * TELLING_SHARE
  );
}
