import { idsOf } from './sides';
import type { Ledger, LedgerRow, Question } from './types';
import { isWithin, type DayRange } from '../../model';

/** The row with this id, or that an entry or a line with this id is part of. It may be in the trash. */
export function findRow({ rows, trash }: Ledger, id: string): LedgerRow | undefined {
  const holds = ({ entries, line }: LedgerRow) =>
    entries.some((entry) => entry.id === id) || (line !== null && idsOf(line).includes(id));
  return rows.find((row) => row.id === id) ?? rows.find(holds) ?? trash.find(holds);
}

/** The open questions of which any side is dated within a range. */
export const questionsWithin = ({ questions }: Ledger, range: DayRange): Question[] =>
  questions.filter(({ left, right }) =>
    [...left, ...right].some(({ date }) => isWithin(date, range)),
  );
