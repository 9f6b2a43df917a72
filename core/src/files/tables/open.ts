import { isWrittenDate } from './dates';
import { checkFileSize, checkRowCount, FileError, startsWith, textOfFile } from './file';
import { readRows, type Sheet } from './rows';
import { matchColumns, tableOf, type ColumnNames, type Table } from './table';

export interface NamedTable extends Table {
  name: string;
}

export const isArchive = (bytes: Uint8Array) => startsWith(bytes, 'PK\x03\x04');

export const sheetOfText = (text: string): Sheet => ({ name: '', rows: readRows(text) });

/** A workbook's sheets, or the one sheet that delimited text is. Throws a `FileError`. */
export async function openSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (!isArchive(bytes)) return [sheetOfText(textOfFile(bytes))];
  checkFileSize(bytes.length);
  return (await import('./archive')).readArchive(bytes);
}

/** The sheets that list anything by date, the one with the most known columns first. */
export function tablesOf(
  sheets: Sheet[],
  names: ColumnNames<string>,
): [NamedTable, ...NamedTable[]] {
  const known = ({ header }: Table) => Object.keys(matchColumns(header ?? [], names)).length;
  const tables = sheets
    .map(({ name, rows }) => ({ name, ...tableOf(rows, names) }))
    .sort((a, b) => known(b) - known(a));
  const dated = tables.filter(({ rows }) =>
    rows.slice(0, 100).some(({ cells }) => cells.some(isWrittenDate)),
  );
  const [best = tables[0], ...others] = dated;
  if (!best) throw new FileError('This file is empty.');
  return [best, ...others];
}

/** The first table, continued by those with the same columns, as a sheet for each month is. */
export function joinedTable([first, ...others]: [NamedTable, ...NamedTable[]]): NamedTable {
  const parts = [first, ...others.filter(({ header }) => header?.join() === first.header?.join())];
  const rows = parts.flatMap((part) => part.rows);
  checkRowCount(rows.length);
  return { ...first, name: parts.map(({ name }) => name).join(', '), rows };
}

/** The table in a file that a user picked. Throws a `FileError`. */
export const openTable = async (bytes: Uint8Array, names: ColumnNames<string>): Promise<Table> =>
  joinedTable(tablesOf(await openSheets(bytes), names));
