// How a row's fields are kept in columns. It all follows from the row's schema.
import * as z from 'zod';

import { TABLE_NAMES, TABLE_SCHEMAS, type TableName } from '@bookkeeping/core/model';
import { unpacker, type SyncRow } from '@bookkeeping/core/sync';

type Kind = 'plain' | 'number' | 'flag' | 'json';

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
  if (def.type === 'number') return 'number';
  return JSON_TYPES.includes(def.type) ? 'json' : 'plain';
}

// SQLite's JSON keeps only 15 digits of a fraction.
const exactly = (name: string) =>
  `case when "${name}" <> round("${name}") then json(quote("${name}")) else "${name}" end`;

function describe(table: TableName) {
  const fields = Object.entries<z.ZodType>(TABLE_SCHEMAS[table].shape);
  const columns = Object.entries({
    ...Object.fromEntries(fields.map(([name, schema]) => [name, kindOf(schema)])),
    ...SERVER_FIELDS,
    ...(table === 'profiles' ? PLAN_FIELDS : {}),
  });
  const placesOf = (wanted: Kind) => columns.flatMap(([, kind], at) => (kind === wanted ? at : []));
  const [flags, jsons] = [placesOf('flag'), placesOf('json')];
  const names = columns.map(([name]) => name);

  return {
    names,
    unpack: unpacker(names),

    /** A row as one JSON list, which a driver hands over several times faster than its columns. */
    asList: {
      sqlite: `json_array(${columns.map(([name, kind]) => (kind === 'number' ? exactly(name) : `"${name}"`))})`,
      postgres: `json_build_array(${names.map((name) => `"${name}"`)})::text`,
    },

    /** Adds the row's column values to a statement's parameters. */
    encode(row: SyncRow, parameters: unknown[]): void {
      for (const [name, kind] of columns) {
        const value = row[name] ?? null;
        if (value === null || kind === 'plain' || kind === 'number') parameters.push(value);
        else parameters.push(kind === 'flag' ? Number(value) : JSON.stringify(value));
      }
    },

    decode(list: string): unknown[] {
      const values = JSON.parse(list);
      for (const at of flags) if (values[at] !== null) values[at] = values[at] === 1;
      for (const at of jsons) values[at] &&= JSON.parse(values[at]);
      return values;
    },
  };
}

export const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, describe(table)]),
) as Record<TableName, ReturnType<typeof describe>>;
