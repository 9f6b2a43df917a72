// Every row of a file ends as one of two things: money that moved, or a reason why not.
import type { SkippedRow, Statement, StatementRow } from './types';
import { isTransfer } from './wording';
import { formatMoney, MAX_CENTS } from '../../model';

export type ReadRow = StatementRow | SkippedRow;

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

export const unreadable = (line: number, what: 'date' | 'amount' | 'fee', cell: string) =>
  leftOut(line, cell ? `The ${what} ${quoted(cell)} cannot be read` : `The ${what} is missing`);

export function statementOf(read: readonly ReadRow[], source: string): Statement {
  const statement: Statement = { rows: [], skipped: [] };
  for (const row of read) {
    if ('reason' in row) {
      statement.skipped.push(row);
    } else if (row.amount_cents === 0) {
      statement.skipped.push(noMoney(row.line, 'The amount is $0.00'));
    } else if (Math.max(Math.abs(row.amount_cents), Math.abs(row.fee_cents)) > MAX_CENTS) {
      statement.skipped.push(leftOut(row.line, `The amount is over ${formatMoney(MAX_CENTS)}`));
    } else {
      statement.rows.push({ ...row, transfer: isTransfer(row, source) });
    }
  }
  return statement;
}
