// Weighs stored rows without reading them: both databases keep each text's length beside it.
import type * as z from 'zod';

import { TABLE_NAMES, TABLE_SCHEMAS, type TableName } from '@bookkeeping/core/model';

/** What a row's ids, days, numbers and flags come to. */
export const SHORT_FIELDS_BYTES = 400;

const SHORT_TYPES = ['number', 'boolean', 'enum', 'literal'];

function canBeLong({ _zod: { def } }: z.core.$ZodType): boolean {
  if ('innerType' in def) return canBeLong(def.innerType as z.core.$ZodType);
  if ('options' in def) return (def.options as z.core.$ZodType[]).some(canBeLong);
  return !SHORT_TYPES.includes(def.type) && !('format' in def);
}

const sizeWith = (longColumns: string[]) =>
  [SHORT_FIELDS_BYTES, ...longColumns.map((name) => `coalesce(octet_length("${name}"), 0)`)].join(
    ' + ',
  );

const longColumnsOf = (table: TableName) =>
  Object.entries<z.ZodType>(TABLE_SCHEMAS[table].shape).flatMap(([name, schema]) =>
    canBeLong(schema) ? name : [],
  );

/** For each table, the SQL for a row's size in bytes. */
export const ROW_SIZE = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, sizeWith(longColumnsOf(table))]),
) as Record<TableName, string>;

/** The same for every table that counts toward an account's limit. */
export const STORED_SIZES = { ...ROW_SIZE, row_versions: 'octet_length(version)' };
