// How a row's fields are kept in columns. It all follows from the row's schema.
import * as z from 'zod';

import { TABLE_NAMES, TABLE_SCHEMAS, type TableName } from '@bookkeeping/core/model';
import type { SyncRow } from '@bookkeeping/core/sync';

type Kind = 'plain' | 'flag' | 'json';

const SERVER_FIELDS: Record<string, Kind> = { user_id: 'plain', created_at: 'plain' };
const PLAN_FIELDS: Record<string, Kind> = {
  trial_started_at: 'plain',
  pro_active: 'flag',
  pro_expires_at: 'plain',
};
const JSON_TYPES = ['array', 'object', 'record', 'unknown'];

function kindOf(schema: z.core.$ZodType): Kind {
  const { def } = schema._zod;
  if ('innerType' in def) return kindOf(def.innerType as z.core.$ZodType);
  if (def.type === 'boolean') return 'flag';
  return JSON_TYPES.includes(def.type) ? 'json' : 'plain';
}

function describe(table: TableName) {
  const fields = Object.entries<z.ZodType>(TABLE_SCHEMAS[table].shape);
  const columns = Object.entries({
    ...Object.fromEntries(fields.map(([name, schema]) => [name, kindOf(schema)])),
    ...SERVER_FIELDS,
    ...(table === 'profiles' ? PLAN_FIELDS : {}),
  });
  const namesOf = (wanted: Kind) =>
    columns.flatMap(([name, kind]) => (kind === wanted ? name : []));
  const [flags, jsons] = [namesOf('flag'), namesOf('json')];

  return {
    names: columns.map(([name]) => name),

    /** Adds the row's column values to a statement's parameters. */
    encode(row: SyncRow, parameters: unknown[]): void {
      for (const [name, kind] of columns) {
        const value = row[name] ?? null;
        if (value === null || kind === 'plain') parameters.push(value);
        else parameters.push(kind === 'flag' ? Number(value) : JSON.stringify(value));
      }
    },

    decode(record: Record<string, unknown>): SyncRow {
      for (const name of flags) if (record[name] !== null) record[name] = record[name] === 1;
      for (const name of jsons) record[name] &&= JSON.parse(record[name] as string);
      return record as SyncRow;
    },
  };
}

export const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, describe(table)]),
) as Record<TableName, ReturnType<typeof describe>>;
