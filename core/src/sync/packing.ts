import type { PullResponse, SyncRow } from './wire';

/** Gives a function that makes a row of one list of values. */
export function unpacker(fields: readonly string[]): (values: readonly unknown[]) => SyncRow {
  // Copying a whole row and filling it in is much faster than adding its fields one by one.
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(fields.map((name) => [name, null]))));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < fields.length; index++) {
      if (values[index] !== null) row[fields[index]!] = values[index];
    }
    return row;
  };
}

/** How many rows a page holds of each table, in either form. */
export const rowCounts = ({ changes, packed = {} }: PullResponse): Record<string, number> =>
  Object.fromEntries([
    ...Object.entries(changes).map(([table, rows]) => [table, rows.length]),
    ...Object.entries(packed).map(([table, { rows }]) => [table, rows.length]),
  ]);
