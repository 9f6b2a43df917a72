import { mappingProblem, openStatement } from '@bookkeeping/core/files/statements';
import { FileError } from '@bookkeeping/core/files/tables';
import { DEFAULT_TIME_ZONE, finish } from '@bookkeeping/core/model';

import type { Reader } from '../read';

export const read: Reader = (bytes, warn) => {
  const file = openStatement(bytes, DEFAULT_TIME_ZONE);
  const problem = mappingProblem(file, file.mapping);
  if (problem) throw new FileError(problem);

  const { rows, skipped } = finish(file.read(file.mapping));
  for (const doubt of Object.values(file.doubts)) warn(doubt);
  for (const { line, reason } of skipped) warn(`Skipped line ${line}. ${reason}.`);
  if (rows.length === 0) {
    const cause = skipped.find((row) => row.unreadable)?.reason ?? 'None of them moves any money';
    throw new FileError(`No row of this file can be imported. ${cause}.`);
  }

  return {
    rows: rows.map(({ date, amount_cents, description, fee_cents, transfer }) => ({
      date,
      amount_cents,
      description,
      ...(fee_cents !== 0 && { fee_cents }),
      ...(transfer && { transfer }),
    })),
  };
};
