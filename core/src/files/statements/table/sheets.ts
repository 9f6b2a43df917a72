// A workbook can hold several tables, and only the user knows which of them is meant.
import { groupBy } from '../../../model';
import {
  cellOf,
  FileError,
  joinedTable,
  tableOf,
  tablesOf,
  type NamedTable,
  type Sheet,
} from '../../tables';
import type { Calendar } from '../outcome';
import type { FileQuestion, MoneyFile } from '../reading';
import { COLUMN_NAMES } from './column-names';
import { openTableOfMoney } from './open';
import { columnNamed } from './plan';

/** This app's export of all data keeps the parts of split entries in a sheet of their own. */
function withSplits(entries: NamedTable, sheets: Sheet[]): NamedTable {
  const sheet = sheets.find(({ name }) => name.endsWith('entry_splits.csv'));
  if (!sheet) return entries;
  const splits = tableOf(sheet.rows, COLUMN_NAMES);
  const [id, entryId] = [columnNamed(entries, 'id'), columnNamed(splits, 'entry id')];
  const partsOf = groupBy(splits.rows, (row) => cellOf(row, entryId));
  const places = (entries.header ?? []).map((name) => splits.header?.indexOf(name) ?? -1);
  const rows = entries.rows.flatMap(
    (row) =>
      partsOf.get(cellOf(row, id))?.map(({ cells }) => ({
        line: row.line,
        cells: row.cells.map((cell, at) => cells[places[at] ?? -1] ?? cell),
      })) ?? row,
  );
  return { ...entries, rows };
}

export function openSheetsOfMoney(sheets: Sheet[], calendar: Calendar): MoneyFile {
  const tables = tablesOf(sheets, COLUMN_NAMES);
  const files = new Map<string, MoneyFile>();
  let refusal: unknown;
  for (const table of [joinedTable(tables), ...tables]) {
    try {
      if (!files.has(table.name))
        files.set(table.name, openTableOfMoney(withSplits(table, sheets), calendar));
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      refusal ??= error;
    }
  }
  const [likeliest] = files.values();
  if (!likeliest) throw refusal;
  if (files.size === 1) return likeliest;

  const question: FileQuestion = {
    about: 'sheet',
    text: 'Which of this workbook’s sheets do you want to import?',
    example: tables.map(({ name }) => name).join(' · '),
    options: [...files.keys()].map((sheet) => ({ label: sheet, answer: { sheet } })),
  };
  return {
    ...likeliest,
    *read(answers = {}) {
      const chosen = files.get(answers.sheet ?? '');
      const reading = yield* (chosen ?? likeliest).read(answers);
      return chosen ? reading : { ...reading, questions: [question, ...reading.questions] };
    },
  };
}
