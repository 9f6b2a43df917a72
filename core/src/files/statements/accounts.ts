// From the accounts that a format lists one by one, with their lines as written, to a reading.
import { checked, statementOf, type Calendar, type ReadRow, type StatementParts } from './outcome';
import type { AccountStatement, Answers, FileReading, StatementLine } from './reading';
import { settleSigns, type SignClues } from './signs';
import { NAMELESS } from './wording';
import { groupBy, mapInSteps, type Work } from '../../model';

export const lastDigitsOf = (text: string) => /(\d{3,4})\W*$/.exec(text.slice(-40))?.[1] ?? null;

/** Money that names nobody, and leaves one of a file's accounts on the day that it reaches another. */
export function markMovesBetween(statements: readonly AccountStatement[]): void {
  if (statements.length < 2) return;
  const sides = statements.flatMap(({ account, lines }) =>
    lines
      .filter((line) => !line.filing && !line.memo && NAMELESS.test(line.description))
      .map((line) => ({ account, line })),
  );
  const alike = groupBy(sides, ({ line }) => `${line.date} ${Math.abs(line.amount_cents)}`);
  for (const [one, other, third] of alike.values()) {
    if (!other || third || one.account === other.account) continue;
    if (one.line.amount_cents === -other.line.amount_cents) {
      one.line.transfer = other.line.transfer = true;
    }
  }
}

export interface ListedAccount<Written> extends Omit<StatementParts, 'lines' | 'by'> {
  rows: readonly Written[];
  readRow: (row: Written) => ReadRow;
  cluesOf: (lines: readonly StatementLine[]) => SignClues;
}

export function* readAccounts<Written>(
  listed: readonly ListedAccount<Written>[],
  calendar: Calendar,
  answers: Answers,
): Work<FileReading> {
  const used = { columns: {}, date_order: answers.date_order ?? 'month_first', flip_signs: false };
  const reading: FileReading = { statements: [], skipped: [], questions: [], tool: null, used };
  const accounts = listed.filter(({ rows }) => rows.length > 0);
  const read = yield* mapInSteps(
    accounts.flatMap((account) => account.rows.map((row) => ({ account, row }))),
    ({ account, row }) => ({ account, row: checked(account.readRow(row), calendar) }),
  );

  for (const [parts, rows] of groupBy(read, ({ account }) => account)) {
    const lines: StatementLine[] = [];
    for (const { row } of rows) {
      if ('reason' in row) reading.skipped.push(row);
      else lines.push(row);
    }
    if (lines.length === 0) continue;

    // Among several accounts, an answer is about those that raised the question.
    const clues = parts.cluesOf(lines);
    const isMeant =
      accounts.length === 1 ||
      (answers.flip_signs !== undefined &&
        settleSigns(
          lines.map((line) => ({ ...line })),
          clues,
          {},
        ).questions.length > 0);
    const { flip, by, questions } = settleSigns(lines, clues, isMeant ? answers : {});
    const kind = (accounts.length === 1 && answers.kind) || parts.account.kind;
    reading.statements.push(
      statementOf({ ...parts, account: { ...parts.account, kind }, lines, by }),
    );
    if (reading.questions.length === 0) reading.questions = questions;
    reading.used.flip_signs ||= flip;
  }
  markMovesBetween(reading.statements);
  return reading;
}
