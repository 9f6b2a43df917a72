import type { Day } from '../../model';
import {
  cellOf,
  dayReader,
  findDecimalMark,
  readAmount,
  readPrice,
  valuesOf,
  type DateOrder,
  type TableRow,
} from '../tables';
import { amountsIn, INVOICE_FIELD_LABELS, type InvoiceColumns, type InvoiceField } from './columns';

export interface InvoiceTable {
  header: readonly string[];
  rows: readonly TableRow[];
}

/** How a table is to be read: guessed first, and then the user's to correct. */
export interface InvoiceMapping {
  columns: InvoiceColumns;
  dateOrder: DateOrder;
}

/** Why a row, and with it its invoice, cannot be imported. Fit to show. */
export class RowProblem extends Error {
  constructor(
    readonly row: TableRow,
    reason: string,
  ) {
    super(reason);
  }
}

// What people and tools write for "nothing".
const BLANK = /^(?:\$? ?[-–—]+|n\/?a|none|null|tbd)$/i;

export type Cells = ReturnType<typeof cellsOf>;

/** Reads a row's cell for a field. A blank cell is null, and an unreadable one is a problem. */
export function cellsOf(
  table: InvoiceTable,
  { columns, dateOrder }: InvoiceMapping,
  timeZone: string,
) {
  const mark = findDecimalMark(amountsIn(table.rows, columns));
  const nameOf = (field: InvoiceField) => table.header[columns[field] ?? -1] ?? '';

  function text(row: TableRow, field: InvoiceField): string {
    const cell = cellOf(row, columns[field]);
    return BLANK.test(cell) ? '' : cell;
  }

  const strictly =
    <Value>(kind: string, read: (cell: string, field: InvoiceField) => Value | null) =>
    (row: TableRow, field: InvoiceField): Value | null => {
      const cell = text(row, field);
      const value = cell ? read(cell, field) : null;
      if (cell && value === null) {
        throw new RowProblem(
          row,
          `${INVOICE_FIELD_LABELS[field]} “${cell.slice(0, 40)}” is not ${kind}.`,
        );
      }
      return value;
    };

  const readCents = (cell: string, field: InvoiceField) =>
    (field === 'unit_price' ? readPrice : readAmount)(cell, mark);

  function daysOf(field: InvoiceField) {
    const values = valuesOf(table.rows, columns[field]);
    const read = dayReader({ name: nameOf(field), values, order: dateOrder, timeZone });
    // A due date may be terms, such as "On receipt"; a date paid may be a remark.
    const isWords = (row: TableRow) =>
      field !== 'issue_date' && !/^\d(?!.*(net|days|%))|\d{4}/i.test(text(row, field));
    const readStrictly = strictly<Day>('a date', read);
    return (row: TableRow) => (isWords(row) ? read(text(row, field)) : readStrictly(row, field));
  }

  return {
    text,
    nameOf,
    has: (field: InvoiceField) => columns[field] !== undefined,
    cents: strictly('an amount in dollars', readCents),
    /** For a figure that the invoice can do without. */
    centsIfReadable: (row: TableRow, field: InvoiceField) => readCents(text(row, field), field),
    /** NaN if it cannot be read. */
    quantity(row: TableRow): number {
      const cell = text(row, 'quantity') || '1';
      const isGrouped = mark === '.' && /,\d{3}(?!\d)/.test(cell);
      return Number(cell.replaceAll(',', isGrouped ? '' : '.'));
    },
    issueDate: daysOf('issue_date'),
    dueDate: daysOf('due_date'),
    paidDate: daysOf('paid_date'),
  };
}
