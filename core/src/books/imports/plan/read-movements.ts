import { movementsOf, type Movement, type Reading } from './movements';
import {
  mappingProblem,
  type SkippedRow,
  type StatementFile,
  type StatementRow,
} from '../../../files/statements';
import { partOf, sumOf, type Work } from '../../../model';

export interface FileMovements {
  reading: Reading;
  /** Why nothing can be read, if so. Fit to show. */
  problem: string | null;
  movements: Movement[];
  skipped: SkippedRow[];
  /** A row by which the user can tell which way the money goes. */
  example: StatementRow | undefined;
}

const NOTHING_READ = { rows: [], skipped: [] };

export function* readMovements(file: StatementFile, reading: Reading): Work<FileMovements> {
  const problem = mappingProblem(file, reading.mapping);
  const { rows, skipped } = problem
    ? NOTHING_READ
    : yield* partOf(file.read(reading.mapping), 0, 0.4);
  const movements = yield* partOf(movementsOf(rows, reading), 0.4, 1);
  // One that goes the way that most of the money does is no refund.
  const total = sumOf(rows, (row) => row.amount_cents);
  const example = rows.find((row) => row.amount_cents * total >= 0);
  return { reading, problem, movements, skipped, example };
}
