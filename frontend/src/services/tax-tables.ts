import type { Api } from '@/api/http';
import { derivedId, type StateCode } from '@bookkeeping/core/model';
import {
  servedTablesSchema,
  withYears,
  yearTablesSchema,
  type TaxTables,
} from '@bookkeeping/core/tax/tables';

import { openFileStore } from './storage/file-store';
import type { FileStore } from './storage/stores';

const yearsSchema = yearTablesSchema.array();

// Tables are nobody's books, so they stand apart from a user's copy and outlive a sign-out.
async function withCache<T>(action: (cache: FileStore) => Promise<T>): Promise<T> {
  const cache = await openFileStore('tax-tables');
  return action(cache).finally(() => cache.close());
}

async function readCached(key: string): Promise<unknown> {
  const file = await withCache((cache) => cache.read(key));
  return file && JSON.parse(new TextDecoder().decode(file.bytes));
}

async function keep(key: string, tables: object) {
  const file = {
    bytes: new TextEncoder().encode(JSON.stringify(tables)),
    type: 'application/json',
  };
  await withCache((cache) => cache.write(key, file, { pending: false }));
}

export const readCachedTaxTables = async (server: string): Promise<TaxTables> =>
  withYears(yearsSchema.parse((await readCached(derivedId(server))) ?? []));

/** Fetches every year that the server knows, and caches them. */
export async function downloadTaxTables(
  api: Api,
  server: string,
  thisYear: number,
): Promise<TaxTables> {
  const fetchYear = (year: number) => api.call(servedTablesSchema, { url: `/tables/${year}` });
  const current = await fetchYear(thisYear);
  const others = current.known_years.filter((year) => year !== current.year);
  const years = yearsSchema.parse([current, ...(await Promise.all(others.map(fetchYear)))]);

  await keep(derivedId(server), years);
  return withYears(years);
}

const loadStates = () => import('./bundled-states');

/** What the server last gave, or else what ships with the app. */
export async function readLocalStateTables(server: string, code: StateCode) {
  const [{ BUNDLED_STATES, stateTablesFrom, stateTablesSchema }, cached] = await Promise.all([
    loadStates(),
    readCached(derivedId(server, code)).catch(() => null),
  ]);
  const bundled = BUNDLED_STATES[code];
  return stateTablesSchema.safeParse(cached).data ?? (bundled && stateTablesFrom(bundled));
}

export async function downloadStateTables(api: Api, server: string, code: StateCode) {
  const { stateTablesSchema } = await loadStates();
  const tables = await api.call(stateTablesSchema, { url: `/tables/states/${code}` });
  await keep(derivedId(server, code), tables);
  return tables;
}
