// What a line's own words say that it is, if it is not simply a payment.
import type { StatementLine } from '../../files/statements';
import { FEE, isShopRefund, REFUND } from '../../files/statements/wording';
import type { Account, StoredLine } from '../../model';
import { PAID_TO_A_CARD } from '../ledger/matching/names';
import { BY_DEBIT_CARD } from '../ledger/matching/returns';
import { privateIncomeKind, taxAgencyOf } from '../names';

type Reading = StoredLine['reads_as'];

const CAME_BACK = /\b(ret|re?t[nd]|return(ed)?|unpaid|nsf|dishonored|bounced)\b/i;
const A_DEPOSIT = /\b(dep(osit(ed)?)?|item|che?c?k|ck|ach return)\b/i;
const TAKEN_BACK = /\b(revers(al|ed)|charge ?back|chgbk)\b/i;
const A_CHARGE = /\b(charge|chg)\b(?! ?back)/i;

/** A deposit that the bank takes back, as against its fee for that. */
const isBounce = (text: string) =>
  ((CAME_BACK.test(text) && A_DEPOSIT.test(text)) || TAKEN_BACK.test(text)) &&
  ![FEE, A_CHARGE, BY_DEBIT_CARD].some((words) => words.test(text));

/** These platforms pay their workers and sellers onto a debit card, in words like a refund's. */
const PAYS_OUT =
  /\b(uber|lyft|doordash|instacart|grubhub|shipt|stripe|square|venmo|paypal|cash ?app)\b/i;

const isCardCredit = (text: string) =>
  BY_DEBIT_CARD.test(text) && !PAID_TO_A_CARD.test(text) && !PAYS_OUT.test(text);

function readingAtBank(line: StatementLine): Reading {
  const { description: text, type } = line;
  if (line.amount_cents < 0) return isBounce(text) ? 'refund' : null;
  const privately = privateIncomeKind(text, type);
  if (privately === 'refund' || isShopRefund(line) || (!privately && isCardCredit(text)))
    return 'refund';
  return privately ? 'private' : null;
}

function readingAtProcessor({ description: text, type, amount_cents }: StatementLine): Reading {
  if (amount_cents < 0 && FEE.test(type || text)) return 'fee';
  const said = `${type} ${text}`;
  // A dispute that the seller wins brings the income back.
  const isDisputeWon = amount_cents > 0 && /\b(chargeback|dispute)/i.test(said) && !FEE.test(said);
  return REFUND.test(said) && !isDisputeWon ? 'refund' : null;
}

export function readingOf(line: StatementLine, kind: Account['kind']): Reading {
  const { filing } = line;
  const isIn = line.amount_cents > 0;
  if (!isIn && taxAgencyOf(line.description)) return 'tax';
  if (line.transfer) return 'transfer';
  if (filing?.refund) return 'refund';
  if (filing) return isIn && filing.business_pct === 0 ? 'private' : null;
  if (kind === 'card') return null;
  return kind === 'processor' ? readingAtProcessor(line) : readingAtBank(line);
}
