// A table that is written once, and then goes into a spreadsheet and onto a page alike.
import { cellsOf, html, pdfTable, toCsv, type CsvCell } from '../documents';
import { field, formatDay, formatMoney, plainAmount } from '../model';
import type { ReportHead } from './period';

type Cell = string | number | null | undefined;

interface TableColumn {
  label: string;
  /** A percentage of the page's width. Without one, only the spreadsheet has the column. */
  width?: number;
  pageOnly?: boolean;
  /** Money is in cents. */
  kind?: 'money' | 'number' | 'day';
}

export interface Table {
  title: string;
  columns: TableColumn[];
  rows: (Cell[] | { strong: Cell[] })[];
  notes: string[];
}

export const isEmpty = ({ rows }: Table) => rows.every((row) => 'strong' in row);

type Whose = Pick<ReportHead, 'business' | 'period'>;

/** A spreadsheet that says above its columns what it is, whose, and of when. */
export const headedCsv = (head: Whose & Pick<Table, 'title' | 'notes'>, rows: CsvCell[][]) =>
  toCsv([
    [head.title],
    ['Business', head.business],
    ['Period', head.period],
    ...head.notes.map((note) => ['Note', note]),
    [],
    ...rows,
  ]);

const placed = (columns: TableColumn[]) => columns.map((column, at) => ({ ...column, at }));

const written = (cell: Cell, { kind }: TableColumn) =>
  kind === 'money' && typeof cell === 'number' ? plainAmount(cell) : cell;

export function tableCsv(table: Table, { business, period }: Whose): string {
  const columns = placed(table.columns).filter(({ pageOnly }) => !pageOnly);
  return headedCsv({ ...table, business, period }, [
    columns.map(({ label }) => label),
    ...table.rows.map((row) => columns.map((column) => written(cellsOf(row)[column.at], column))),
  ]);
}

function printed(cell: Cell, { kind }: TableColumn) {
  if (kind === 'money' && typeof cell === 'number') return formatMoney(cell);
  const day = kind === 'day' && field.day.safeParse(cell).data;
  return day ? formatDay(day) : cell;
}

export const noteLines = (notes: string[]) =>
  notes.map((note) => html`<p class="muted">${note}</p>`);

export function printedTable(table: Table) {
  const columns = placed(table.columns).filter(({ width }) => width);
  return pdfTable({
    columns: columns.map(({ label, width = 0, kind }) => ({
      label,
      width,
      align: kind === 'money' || kind === 'number' ? 'right' : undefined,
    })),
    rows: table.rows.map((row) => {
      const cells = columns.map((column) => printed(cellsOf(row)[column.at], column));
      return 'strong' in row ? { strong: cells } : cells;
    }),
  });
}
