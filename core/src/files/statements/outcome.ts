// Every row of a file ends as one of two things: money that moved, or a reason why not.
import type { SkippedRow } from './reading';
import type { Statement, StatementRow } from './types';
import { isTransfer } from './wording';
import { formatMoney, mapInSteps, MAX_CENTS, type Work } from '../../model';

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

function checked(row: ReadRow, source: string): ReadRow {
  if ('reason' in row) return row;
  if (row.amount_cents === 0) return noMoney(row.line, 'The amount is $0.00');
  if (
    Math.max(Math.abs(row.amount_cents), Math.abs(row.fee_cents), row.refunded_cents) > MAX_CENTS
  ) {
    return leftOut(row.line, `The amount is over ${formatMoney(MAX_CENTS)}`);
  }
  return isTransfer(row, source) ? { ...row, transfer: true } : row;
}

export function* statementOf<Written>(
  written: readonly Written[],
  readRow: (row: Written) => ReadRow,
  source: string,
): Work<Statement> {
  const read = yield* mapInSteps(written, (row) => checked(readRow(row), source));
  return {
    rows: read.filter((row): row is StatementRow => !('reason' in row)),
    skipped: read.filter((row) => 'reason' in row),
  };
}
