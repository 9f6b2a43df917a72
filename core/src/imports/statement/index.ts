import { textOfFile } from '../table';
import { openCsv } from './csv';
import { isOfx, openOfx } from './ofx';
import type { Mapping, StatementFile } from './types';

export type { Role } from './column-names';
export { isProcessor, OTHER_PROCESSOR, PROCESSOR_NAMES } from './processors';
export type * from './types';

/** Opens a CSV, OFX or QFX statement, and works out how to read it. Throws a `FileError`. */
export function openStatement(bytes: Uint8Array, timeZone: string): StatementFile {
  const text = textOfFile(bytes);
  return isOfx(text) ? openOfx(text, timeZone) : openCsv(text, timeZone);
}

/** What a mapping lacks before any row can be read with it. Fit to show. */
export function mappingProblem(file: StatementFile, { columns }: Mapping): string | null {
  if (file.columns.length === 0) return null;
  if (columns.date === undefined) return 'No column of dates was found.';
  const money = columns.amount ?? columns.net ?? columns.in ?? columns.out;
  return money === undefined ? 'No column of amounts was found.' : null;
}
