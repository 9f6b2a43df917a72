// Banks write spending as negative, and many cards as positive. Only the rows can tell which.
import { mostly } from './cells';
import { directionOfWord } from './directions';
import type { StatementRow } from './types';
import { BANK_ONLY, CARD_PAYMENT_RECEIVED, MONEY_IN, MONEY_OUT } from './wording';
import { sumOf } from '../../model';
import { isExpenseWording } from '../../review';

const CERTAIN = 3;
const CARD_COLUMNS =
  /\b(card ?(member|holder|no|number)|purchased by|mcc)\b|\bpost(ed)? date\b.*\bcategory\b/;
const BANK_COLUMNS = /\b(bal|balance|check)\b/;
const SHOP = /\w ?\*|#\d| 0\d{3}\b|\.com\b| [A-Z]{3,} +[A-Z]{2}$/;

/** How surely a row's words say that it is money in (positive) or money out (negative). */
function expectedDirection({ description, type, label }: StatementRow): number {
  if (CARD_PAYMENT_RECEIVED.test(description)) return CERTAIN;
  const worded =
    directionOfWord(type) ||
    Number(MONEY_IN.test(description)) - Number(MONEY_OUT.test(description));
  if (worded) return 2 * worded;
  return SHOP.test(description) || isExpenseWording(description, label) ? -1 : 0;
}

/** A shop gives back less than it charged, so its total shows which sign a charge has. */
function votesOfRefunds(rows: readonly StatementRow[]): number {
  const shops = new Map<string, number[]>();
  for (const { description, amount_cents } of rows) {
    const shop = description.toLowerCase().replace(/\b(refund|return|credit)\b|[^a-z]/g, '');
    shops.set(shop, [...(shops.get(shop) ?? []), amount_cents]);
  }
  return sumOf([...shops], ([shop, amounts]) =>
    shop && amounts.some((cents) => cents > 0) && amounts.some((cents) => cents < 0)
      ? -Math.sign(sumOf(amounts, (cents) => cents))
      : 0,
  );
}

export interface SignFinding {
  flip: boolean;
  doubt: string | null;
}

/** `rows` are read as written, and `header` is the header's words. */
export function findSigns(rows: readonly StatementRow[], header: string): SignFinding {
  const mostlyPositive = mostly(rows, (row) => row.amount_cents > 0);
  const cardHeader = CARD_COLUMNS.test(header) && !BANK_COLUMNS.test(header);
  const asWritten =
    sumOf(rows, (row) => expectedDirection(row) * Math.sign(row.amount_cents)) +
    votesOfRefunds(rows) +
    (mostlyPositive ? -2 * Number(cardHeader) : 1);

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
