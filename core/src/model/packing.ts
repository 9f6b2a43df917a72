// Rows laid out field by field. Most fields repeat a few values, so this is a fifth of the size.
import type { SyncRow } from './rows/row';

/** With no `picks`, `values` has one value for each row, or one for them all. */
export interface PackedColumn {
  values: unknown[];
  /** For each row, the place of its value in `values`. */
  picks?: number[];
}

export interface PackedRows {
  count: number;
  columns: Record<string, PackedColumn>;
}

const ABSENT = -1;
const SAMPLE_SIZE = 100;

/** Takes one value for each row, and undefined for a row that lacks the field. */
export function packColumn(all: unknown[]): PackedColumn {
  const [first] = all;
  if (first !== undefined && all.every((value) => value === first)) return { values: [first] };
  const seemsUnique = new Set(all.slice(0, SAMPLE_SIZE)).size === Math.min(all.length, SAMPLE_SIZE);
  if (seemsUnique && !all.includes(undefined)) return { values: all };

  const places = new Map<unknown, number>();
  const picks = all.map((value) => {
    let place = value === undefined ? ABSENT : places.get(value);
    if (place === undefined) places.set(value, (place = places.size));
    return place;
  });
  return { values: [...places.keys()], picks };
}

export function pack(rows: readonly Record<string, unknown>[]): PackedRows {
  const fields = new Set<string>();
  for (const row of rows) for (const field in row) fields.add(field);
  const columns = [...fields].map((field) => [field, packColumn(rows.map((row) => row[field]))]);
  return { count: rows.length, columns: Object.fromEntries(columns) };
}

/** The values that a field takes, with undefined among them if any row lacks it. */
export function valuesIn({ columns }: PackedRows, field: string): unknown[] {
  const { values = [undefined], picks } = columns[field] ?? {};
  return picks?.includes(ABSENT) ? [...values, undefined] : values;
}

export function unpack<R = SyncRow>({ count, columns }: PackedRows): R[] {
  const fields = Object.entries(columns);
  // Copying a whole row and changing what differs is much faster than adding fields one by one.
  const firstValues = fields.map(([field, { values }]) => [field, values[0]]);
  const template = JSON.parse(JSON.stringify(Object.fromEntries(firstValues)));
  const rows = Array.from({ length: count }, () => ({ ...template }));

  for (const [field, { values, picks }] of fields) {
    if (!picks && values.length === 1) continue;
    rows.forEach((row, index) => (row[field] = values[picks?.[index] ?? index]));
  }
  return rows;
}
