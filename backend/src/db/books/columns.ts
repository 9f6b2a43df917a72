// How a row's fields are kept in columns. It all follows from the row's schema.
import * as z from 'zod';

import {
  packColumn,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type PackedRows,
  type TableName,
} from '@bookkeeping/core/model';
import { showsHistory, upgradePacked, type SyncRow } from '@bookkeeping/core/sync';

type Kind = 'plain' | 'flag' | 'json';

const SERVER_FIELDS: Record<string, Kind> = { user_id: 'plain', created_at: 'plain' };
const DEVICE_FIELD: Record<string, Kind> = { device: 'plain' };
const PLAN_FIELDS: Record<string, Kind> = {
  trial_started_at: 'plain',
  pro_active: 'flag',
  pro_expires_at: 'plain',
};
const JSON_TYPES = ['array', 'object', 'record', 'tuple', 'unknown'];

function kindOf(schema: z.core.$ZodType): Kind {
  const { def } = schema._zod;
  if ('innerType' in def) return kindOf(def.innerType as z.core.$ZodType);
  if (def.type === 'boolean') return 'flag';
  return JSON_TYPES.includes(def.type) ? 'json' : 'plain';
}

const DECODERS: Partial<Record<Kind, (stored: unknown) => unknown>> = {
  flag: (stored) => (typeof stored === 'number' ? stored === 1 : stored),
  json: (stored) => stored && JSON.parse(String(stored)),
};

/** Most columns repeat one value, which is far quicker to see in the text than to parse many times. */
function parseList(list: string, count: number): unknown[] {
  const first = list.slice(1, list.indexOf(','));
  const mayRepeat = count > 1 && list.length === count * (first.length + 1) + 1;
  const repeats = mayRepeat && list === `[${`${first},`.repeat(count - 1)}${first}]`;
  return JSON.parse(repeats ? `[${first}]` : list);
}

function describe(table: TableName) {
  const fields = Object.entries<z.ZodType>(TABLE_SCHEMAS[table].shape);
  const columns = Object.entries({
    ...Object.fromEntries(fields.map(([name, schema]) => [name, kindOf(schema)])),
    ...SERVER_FIELDS,
    ...(showsHistory(table) ? DEVICE_FIELD : {}),
    ...(table === 'profiles' ? PLAN_FIELDS : {}),
  }).map(([name, kind]) => ({ name, kind }));
  const names = columns.map(({ name }) => name);
  // Where the field takes no null, a null says that the row is older than the column.
  const neverNull = new Set(
    fields.filter(([, schema]) => !schema.safeParse(null).success).map(([name]) => name),
  );

  return {
    names,

    /** Each column as one JSON list, which a driver hands over several times faster than rows. */
    asLists: {
      sqlite: names.map((name) => `json_group_array("${name}") as "${name}"`).join(),
      postgres: names
        .map((name) => `coalesce(json_agg("${name}")::text, '[]') as "${name}"`)
        .join(),
    },

    /** Adds the row's column values to a statement's parameters. */
    encode(row: SyncRow, parameters: unknown[]): void {
      for (const { name, kind } of columns) {
        const value = row[name] ?? null;
        if (value === null || kind === 'plain') parameters.push(value);
        else parameters.push(kind === 'flag' ? Number(value) : JSON.stringify(value));
      }
    },

    decode(lists: Record<string, string>, count: number): PackedRows {
      const packed: PackedRows = { count, columns: {} };
      for (const { name, kind } of columns) {
        const stored = parseList(lists[name]!, count);
        const hasGaps = neverNull.has(name) && stored.includes(null);
        const column = packColumn(
          hasGaps ? Array.from({ length: count }, (_, at) => stored[at] ?? undefined) : stored,
        );
        const decoder = DECODERS[kind];
        packed.columns[name] = decoder ? { ...column, values: column.values.map(decoder) } : column;
      }
      return upgradePacked(table, packed);
    },
  };
}

export const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, describe(table)]),
) as Record<TableName, ReturnType<typeof describe>>;
