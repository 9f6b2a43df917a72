import {
  cellOf,
  wordsOf,
  type Columns,
  type DateOrder,
  type Table,
  type TableRow,
} from '../../tables';
import type { Calendar } from '../outcome';
import type { Role } from './column-names';
import type { Layout } from './layout';

/** All that is settled about a table before its rows are read. */
export interface Plan {
  table: Table;
  layout: Partial<Layout>;
  columns: Columns<Role>;
  isProcessor: boolean;
  /** Whether the sales tax comes on top of the amount. */
  isTaxAdded: boolean;
  order: DateOrder;
  calendar: Calendar;
}

export function columnNamed({ header }: Table, name: string): number | undefined {
  const column = header?.findIndex((written) => wordsOf(written) === name) ?? -1;
  return column === -1 ? undefined : column;
}

/** Gives a function that tells which of a layout's marks a row has, as their columns. */
export function marksReader(table: Table, marks: Record<string, RegExp> = {}) {
  const tests = Object.entries(marks).flatMap(([name, pattern]) => {
    const column = columnNamed(table, name);
    return column === undefined ? [] : { column, pattern };
  });
  const none: number[] = [];
  if (tests.length === 0) return () => none;
  return (row: TableRow) =>
    tests
      .filter(({ column, pattern }) => pattern.test(cellOf(row, column)))
      .map(({ column }) => column);
}
