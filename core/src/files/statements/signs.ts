// Banks write spending as negative, and many cards as positive. Only the rows can tell which.
import { mostly } from '../tables';
import { directionOfWord } from './directions';
import type { StatementRow } from './types';
import { BANK_ONLY, CARD_PAYMENT_RECEIVED, FEE, isShop, MONEY_IN, MONEY_OUT } from './wording';
import { groupBy, sumOf } from '../../model';

const CERTAIN = 3;
const CARD_COLUMNS =
  /\b(card ?(member|holder|no|number|last)|purchased by|mcc)\b|\bpost(ed)? date\b.*\bcategory\b/;
const BANK_COLUMNS = /\b(bal|balance|check)\b/;
const INCOME_COLUMNS = /(^|, )(client|customer|payer)( name)?(,|$)/;

/** What a client pays is large, or a round sum. A shop's charges seldom are either. */
const isLikeAnInvoice = ({ amount_cents }: StatementRow) =>
  amount_cents >= 50_000 || (amount_cents >= 10_000 && amount_cents % 100 === 0);

/** How surely a row's words say that it is money in (positive) or money out (negative). */
function wordedDirection({ description, type }: StatementRow): number {
  if (CARD_PAYMENT_RECEIVED.test(description)) return CERTAIN;
  const byText = Number(MONEY_IN.test(description)) - Number(MONEY_OUT.test(description));
  return 2 * (directionOfWord(type) || byText);
}

/**
 * How surely one payee's rows say that the signs are right as written. A payee has one vote however
 * many rows it has, since a client can be named like a shop.
 */
function voteOf(rows: readonly StatementRow[]): number {
  const worded = sumOf(rows, (row) => wordedDirection(row) * Math.sign(row.amount_cents));
  const positive = rows.filter((row) => row.amount_cents > 0);
  const mayBeClient = mostly(positive, isLikeAnInvoice);
  const isConsultingFee = mayBeClient && rows.some((row) => FEE.test(row.description));
  if (worded && !isConsultingFee) return Math.max(-CERTAIN, Math.min(worded, CERTAIN));
  if (mayBeClient) return 0;

  // A shop gives back less than it charged, so its total shows which sign a charge has.
  const chargeSign = Math.sign(sumOf(rows, (row) => row.amount_cents));
  if (positive.length > 0 && positive.length < rows.length) return -2 * chargeSign;
  return rows.some((row) => isShop(row.description, row.label)) ? -chargeSign : 0;
}

const payeeOf = ({ description }: StatementRow) =>
  description.toLowerCase().replace(/\b(refund|return|credit)\b|[^a-z]/g, '');

export interface SignFinding {
  flip: boolean;
  doubt: string | null;
}

/** `rows` are read as written, and `header` is the header's words. */
export function findSigns(rows: readonly StatementRow[], header: string): SignFinding {
  const mostlyPositive = mostly(rows, (row) => row.amount_cents > 0);
  const cardHeader = CARD_COLUMNS.test(header) && !BANK_COLUMNS.test(header);
  if (!cardHeader && INCOME_COLUMNS.test(header)) return { flip: false, doubt: null };
  const byPayee = groupBy(
    rows.filter((row) => row.description),
    payeeOf,
  );
  const asWritten = sumOf([...byPayee.values()], voteOf) + (mostlyPositive && cardHeader ? -2 : 1);

  const flip = asWritten < 0;
  if (Math.abs(asWritten) >= CERTAIN || (!flip && !mostlyPositive)) return { flip, doubt: null };
  return {
    flip,
    doubt: `This file does not say which way its money goes, so positive amounts were read as money ${flip ? 'out' : 'in'}.`,
  };
}

/** Whether the rows, with their signs settled, are a credit card's. */
export function isCard(rows: readonly StatementRow[], header: string, flipped: boolean): boolean {
  const payments = rows.filter(
    ({ description, type, amount_cents }) =>
      amount_cents > 0 &&
      (CARD_PAYMENT_RECEIVED.test(description) ||
        (/^payment$/i.test(type) && rows.some((row) => /^(sale|purchase)$/i.test(row.type)))),
  ).length;
  const bankRows = rows.filter(({ description }) => BANK_ONLY.test(description)).length;
  if (payments > 0) return payments >= bankRows;
  if (bankRows > 0 || BANK_COLUMNS.test(header)) return false;
  // Income mistaken for refunds would go untaxed, so a card must spend more than it gets back.
  return (flipped || CARD_COLUMNS.test(header)) && sumOf(rows, (row) => row.amount_cents) < 0;
}
