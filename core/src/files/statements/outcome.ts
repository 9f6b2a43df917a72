// Every row of a file ends as one of two things: money that moved, or a reason why not.
import type { AccountKind, AccountStatement, Proof, SkippedRow, StatementLine } from './reading';
import { isTransfer } from './wording';
import { formatDay, formatMoney, MAX_CENTS, sumOf, type Day, type DayRange } from '../../model';

export type ReadRow = StatementLine | SkippedRow;

/** What reading a file needs to know of its owner. */
export interface Calendar {
  timeZone: string;
  /** A later date is a slip. */
  lastDay: Day;
}

export const noMoney = (line: number, reason: string): SkippedRow => ({
  line,
  reason,
  unreadable: false,
});

export const leftOut = (line: number, reason: string): SkippedRow => ({
  line,
  reason,
  unreadable: true,
});

export const quoted = (cell: string) => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

export const foreign = (line: number, currency: string) =>
  leftOut(line, `The amount is in ${quoted(currency)}, not in US dollars`);

export const undirected = (line: number) =>
  leftOut(line, 'Nothing says whether this is money in or out');

export function unreadable(line: number, what: 'date' | 'amount' | 'fee', cell: string) {
  const currency = /[£¥₠-⃀]|\b(?!US)[A-Z]{1,2}\$/.exec(cell)?.[0];
  if (currency) return foreign(line, currency);
  return leftOut(
    line,
    cell ? `The ${what} ${quoted(cell)} cannot be read` : `The ${what} is missing`,
  );
}

type Essentials = Pick<StatementLine, 'line' | 'date' | 'amount_cents' | 'description'>;

export const lineOf = (known: Essentials & Partial<StatementLine>): StatementLine => ({
  line: known.line,
  date: known.date,
  amount_cents: known.amount_cents,
  fee_cents: known.fee_cents ?? 0,
  tax_cents: known.tax_cents ?? 0,
  description: known.description,
  memo: known.memo ?? '',
  customer: known.customer ?? '',
  type: known.type ?? '',
  label: known.label ?? '',
  bank_id: known.bank_id ?? '',
  check_number: known.check_number ?? '',
  balance_cents: known.balance_cents ?? null,
  pending: known.pending ?? false,
  transfer: known.transfer ?? false,
  filing: known.filing ?? null,
});

/** By how much a line moves its account. */
export const movedCents = (line: StatementLine) =>
  line.amount_cents + line.tax_cents + line.fee_cents;

/** The row, unless the books could not hold it. */
export function checked(row: ReadRow, { lastDay }: Calendar): ReadRow {
  if ('reason' in row) return row;
  const { line, date, amount_cents, fee_cents, tax_cents } = row;
  if (amount_cents === 0) return noMoney(line, 'The amount is $0.00');
  if (Math.max(Math.abs(amount_cents), Math.abs(fee_cents), Math.abs(tax_cents)) > MAX_CENTS) {
    return leftOut(line, `The amount is over ${formatMoney(MAX_CENTS)}`);
  }
  return date > lastDay ? leftOut(line, `The date, ${formatDay(date)}, is far in the future`) : row;
}

function markTransfers(lines: readonly StatementLine[], kind: AccountKind): void {
  // A platform that lists nothing but its payouts lists what it paid the owner.
  if (
    kind === 'processor' &&
    lines.every((line) => line.amount_cents > 0 && /payout/i.test(line.type))
  )
    return;
  for (const line of lines) {
    if (!line.filing?.business_pct) line.transfer ||= isTransfer(line, kind);
  }
}

export interface StatementParts extends Pick<AccountStatement, 'account' | 'lines'> {
  period?: DayRange;
  opening_cents?: number | null;
  closing_cents?: number | null;
  by?: Proof['by'];
}

/** Marks the transfers among an account's lines, and checks the lines against its balances. */
export function statementOf(parts: StatementParts): AccountStatement {
  const {
    account,
    lines,
    period = {},
    opening_cents = null,
    closing_cents = null,
    by = [],
  } = parts;
  markTransfers(lines, account.kind);
  let first = lines[0]?.date ?? '';
  let last = first;
  for (const line of lines) {
    if (line.date < first) first = line.date;
    if (line.date > last) last = line.date;
  }

  const { from = '', to = '' } = period;
  // Some banks give the day of the download as both ends.
  const stated = from !== '' && from < to && from <= last && first <= to;
  const off_cents =
    opening_cents === null || closing_cents === null
      ? null
      : closing_cents -
        opening_cents -
        sumOf(lines, (line) => (line.pending ? 0 : movedCents(line)));
  return {
    account,
    period: stated ? { from, to, stated } : { from: first, to: last, stated },
    opening_cents,
    closing_cents,
    lines,
    proof: {
      by: off_cents === 0 && !by.includes('running_balance') ? [...by, 'opening_and_closing'] : by,
      off_cents,
    },
  };
}
