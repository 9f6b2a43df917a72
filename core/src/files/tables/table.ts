import { isWrittenDate } from './dates';
import { checkRowCount } from './file';
import { MAX_TITLE_ROWS, type TableRow } from './rows';
import { sampleOf } from './sampling';
import { foldText } from '../../model';

export interface Table {
  /** The column names as written, or null if the file has none. */
  header: string[] | null;
  /** Titles and summaries that stand above the header. */
  above: TableRow[];
  rows: TableRow[];
}

/** For each field, the names that its column may have, best first, as `wordsOf` spells them. */
export type ColumnNames<Field extends string> = Record<Field, readonly RegExp[]>;

/** The position of each field's column, for the fields that have one. */
export type Columns<Field extends string> = Partial<Record<Field, number>>;

/** A label in lower-case words: "InvoiceDate (UTC)" is "invoice date utc", "No. #" is "no #". */
export const wordsOf = (label: string): string =>
  foldText(label.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9#]+/g, ' ')
    .trim();

/** Gives each field, in turn, the free column with the best name among those that `fits` it. */
export function matchColumns<Field extends string>(
  header: readonly string[],
  names: ColumnNames<Field>,
  fits: (field: Field, column: number) => boolean = () => true,
): Columns<Field> {
  const free: (string | null)[] = header.map(wordsOf);
  const columns: Columns<Field> = {};
  for (const field of Object.keys(names) as Field[]) {
    for (const name of names[field]) {
      const column = free.findIndex((words, at) => words && name.test(words) && fits(field, at));
      if (column === -1) continue;
      columns[field] = column;
      free[column] = null;
      break;
    }
  }
  return columns;
}

const MIN_KNOWN_NAMES = 2;
/** A date, a name and an amount. */
export const MIN_COLUMNS = 3;

/** The row that names the most known columns. Failing that, a first full row that has no figures. */
function findHeader(top: readonly TableRow[], names: ColumnNames<string>): number {
  const known = top.map(({ cells }) =>
    cells.some(isWrittenDate) ? 0 : Object.keys(matchColumns(cells, names)).length,
  );
  const named = known.indexOf(Math.max(MIN_KNOWN_NAMES, ...known));
  if (named !== -1) return named;
  const first = top.findIndex(({ cells }) => cells.filter(Boolean).length >= MIN_COLUMNS);
  return top[first]?.cells.some((cell) => /\d/.test(cell)) ? -1 : first;
}

/** Finds the header among a sheet's rows. It may stand below titles. */
export function tableOf(all: readonly TableRow[], names: ColumnNames<string>): Table {
  const at = findHeader(all.slice(0, MAX_TITLE_ROWS), names);
  const rows = all.slice(at + 1);
  checkRowCount(rows.length);
  return { header: all[at]?.cells ?? null, above: all.slice(0, Math.max(at, 0)), rows };
}

/** A row's text in a column: empty if the row is short, or the field has no column. */
export const cellOf = (row: TableRow, column: number | undefined): string =>
  column === undefined ? '' : (row.cells[column] ?? '');

/** All that the given columns hold, without the blanks. */
export function valuesOf(rows: readonly TableRow[], ...columns: (number | undefined)[]): string[] {
  return columns.flatMap((column) => rows.map((row) => cellOf(row, column)).filter(Boolean));
}

interface Cells {
  header: readonly string[] | null;
  rows: readonly TableRow[];
}

export const widthOf = ({ header, rows }: Cells) =>
  header?.length ?? Math.max(0, ...sampleOf(rows).map(({ cells }) => cells.length));

export interface ColumnSample {
  name: string;
  example: string;
}

const EXAMPLE_LENGTH = 60;

/** What a user can tell each column by. */
export function columnSamples(table: Cells): ColumnSample[] {
  const rows = sampleOf(table.rows, 50);
  return Array.from({ length: widthOf(table) }, (_unused, column) => ({
    name: table.header?.[column] || `Column ${column + 1}`,
    example: valuesOf(rows, column)[0]?.slice(0, EXAMPLE_LENGTH) ?? '',
  }));
}
