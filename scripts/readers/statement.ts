import { openMoneyFile, whyEmpty, type StatementLine } from '@bookkeeping/core/files/statements';
import { FileError } from '@bookkeeping/core/files/tables';
import { calendarOf, DEFAULT_TIME_ZONE, finish, formatMoney } from '@bookkeeping/core/model';

import type { Reader } from './reader';

const rowOf = ({
  date,
  amount_cents,
  description,
  fee_cents,
  tax_cents,
  transfer,
}: StatementLine) => ({
  date,
  amount_cents,
  description,
  ...(fee_cents !== 0 && { fee_cents }),
  ...(tax_cents !== 0 && { tax_cents }),
  ...(transfer && { transfer }),
});

export const read: Reader = async (bytes, warn) => {
  const today = calendarOf(DEFAULT_TIME_ZONE)(Date.now());
  const reading = finish((await openMoneyFile(bytes, DEFAULT_TIME_ZONE, today)).read());
  const { statements, skipped, used } = reading;
  const questions = reading.questions.map(({ text, example }) => `${text} ${example}`);

  for (const question of questions) warn(question);
  for (const { line, reason } of skipped) warn(`Skipped line ${line}. ${reason}.`);
  for (const { proof } of statements) {
    if (proof.off_cents)
      warn(`The rows and the balances differ by ${formatMoney(Math.abs(proof.off_cents))}.`);
  }
  const problem = whyEmpty(reading);
  if (problem) throw new FileError(problem);

  const lines = statements.flatMap((statement) => statement.lines).sort((a, b) => a.line - b.line);
  // Rows that the file itself calls pending are listed apart. One that only lacks its balance is not.
  const saysPending = used.columns.status !== undefined || used.columns.balance === undefined;
  const pending = new Set(lines.filter((line) => saysPending && line.pending));
  return {
    rows: lines.filter((line) => !pending.has(line)).map(rowOf),
    ...(pending.size > 0 && { pending: [...pending].map(rowOf) }),
    questions,
  };
};
