import type * as z from 'zod';

import type { SyncRow } from './rows/row';
import { TABLE_NAMES, TABLE_SCHEMAS, type TableName } from './tables';

const schemas: Partial<Record<TableName, z.ZodType<SyncRow>>> = {};
let prepare = (schema: z.ZodType<SyncRow>) => schema;

/** Checks rows several times faster, where a program may generate code. Call it before any check. */
export function compileRowChecks(compile: typeof z.compile): void {
  prepare = compile;
}

export const isTableName = (name: string): name is TableName =>
  TABLE_NAMES.includes(name as TableName);

/** "amount_cents" gives "Amount". */
export function fieldLabel(field: string): string {
  const words = field.replace(/_(cents|id|key)$/, '').replace(/_pct$/, ' %');
  return words.charAt(0).toUpperCase() + words.slice(1).replaceAll('_', ' ');
}

/** Gives the row with its defaults and without unknown fields, or a reason that is fit to show. */
export function checkRow(table: TableName, candidate: unknown): SyncRow | string {
  const { data, error } = (schemas[table] ??= prepare(TABLE_SCHEMAS[table])).safeParse(candidate);
  if (data) return data;
  const { path = [], message = 'Not valid' } = error.issues[0] ?? {};
  return path.length > 0 ? `${fieldLabel(String(path[0]))}: ${message}` : message;
}
