// What a statement's own headings and labels say.
import { cellsOf, isAmount, isPlain, textOf, type Line } from './tokens';

const IN =
  /\b(deposits?|credits|credit$|additions?|refunds?|dividends?|money in|incoming|interest (paid|earned))\b/i;
const OUT =
  /\b(withdrawals?|debits?|subtractions?|deductions?|purchases?|checks|drafts|fees|charges?|charged|advances|money out|outgoing)\b/i;

/** 1 for a heading of money in, -1 for one of money out, and 0 for one of both or neither. */
export function directionOf(heading: string, onCard: boolean): number {
  const says = (words: RegExp) => Number(words.test(heading));
  if (says(IN) || says(OUT)) return says(IN) - says(OUT);
  const onBank = says(/^interest\b/i) - says(/\bpayments?\b/i);
  return onCard ? 0 - onBank : onBank;
}

const BOTH_WAYS =
  /\b(transactions?|activity|history|payments?|^interest|transfers|adjustments|^items)\b/i;

// These sections have dates and amounts, but no movements of this statement.
export const DAILY_BALANCES =
  /\b((?<!(average|minimum|lowest) )daily (\w+ )?balances?|^ending balances?$|balances? (summary|detail|activity|by date|information))\b/i;
export const NOT_POSTED = /\b(pending|scheduled|upcoming|images?)\b/i;

export const CONTINUED = /\bcont(inued|'d|\.)/i;
const TOTAL = /\b(sub)?total(s|ing)?\b/i;

export function isTotal({ tokens }: Line): boolean {
  const at = tokens.findIndex(isAmount);
  return at > 0 && TOTAL.test(textOf(tokens.slice(0, at)));
}

/** The heading of a section that a line is, if it is one. */
export function headingOf({ tokens }: Line): string | null {
  const [cell = [], next] = cellsOf(tokens);
  if (cell.length > 9 || !cell.every(isPlain) || isAmount(next?.[0])) return null;
  const text = textOf(cell);
  const isSentence = /^[a-z*^•]|[a-z]{4}\.$/.test(text);
  return !isSentence &&
    [IN, OUT, BOTH_WAYS, DAILY_BALANCES, NOT_POSTED].some((words) => words.test(text))
    ? text
    : null;
}

const CARD_LABELS = [
  /\bminimum (payment|amount)/i,
  /\b(payment due|due date)\b/i,
  /\bcredit (limit|(access )?line)\b/i,
  /\b(available credit|credit available)\b/i,
  /^new balance\b/i,
  /\bcash advances?\b/i,
  /\binterest charged\b/i,
  /\b(credit card|card statement|cardmember|cardholder)\b/i,
];
const BANK_LABELS = [
  /\bdeposits?\b/i,
  /\bwithdrawals?\b/i,
  /\bchecking\b/i,
  /\bsavings\b/i,
  /\b(beginning|starting) balance\b/i,
  /\bending balance\b/i,
  /\b(checks|bank statement)\b/i,
  /^(running )?balance\W*$/i,
];

/** Above 0 if more of the labels are a card's than a bank account's, and below if fewer are. */
export function cardLikeness(lines: readonly Line[]): number {
  const labels = lines.flatMap(({ tokens }) =>
    cellsOf(tokens).flatMap((cell) => (cell.length <= 6 ? textOf(cell) : [])),
  );
  const count = (kinds: RegExp[]) =>
    kinds.filter((kind) => labels.some((label) => kind.test(label))).length;
  return count(CARD_LABELS) - count(BANK_LABELS);
}
