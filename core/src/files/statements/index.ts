import { textOfFile } from '../tables';
import type { Role } from './column-names';
import { openCsv } from './csv';
import { isOfx, openOfx } from './ofx';
import type { Mapping, StatementFile, StatementRow } from './types';

export type { Role } from './column-names';
export { isProcessor, OTHER_PROCESSOR, PROCESSOR_NAMES } from './processors';
export * from './answers';
export { openMoneyFile } from './open';
export type * from './reading';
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

/** The user's choice of a column. Money is in one column or in two, so either clears the other. */
export function withColumn(mapping: Mapping, role: Role, column: number | undefined): Mapping {
  const rivals: Partial<Record<Role, Role[]>> = {
    amount: ['in', 'out'],
    in: ['amount'],
    out: ['amount'],
  };
  const cleared: string[] = column === undefined ? [role] : (rivals[role] ?? []);
  const columns = Object.entries({ ...mapping.columns, [role]: column });
  return {
    ...mapping,
    columns: Object.fromEntries(columns.filter(([name]) => !cleared.includes(name))),
  };
}

/** The user's word on which way a row's money went. Only cards write their charges as positive. */
export function withDirection(mapping: Mapping, row: StatementRow, isIn: boolean): Mapping {
  if (row.amount_cents > 0 === isIn) return mapping;
  const flip_signs = !mapping.flip_signs;
  return { ...mapping, flip_signs, source: flip_signs ? 'card' : 'bank' };
}
