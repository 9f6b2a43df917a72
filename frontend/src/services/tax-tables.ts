import type { AxiosInstance } from 'axios';

import { derivedId } from '@bookkeeping/core/model';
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

export async function readCachedTaxTables(server: string): Promise<TaxTables> {
  const file = await withCache((cache) => cache.read(derivedId(server)));
  return withYears(file ? yearsSchema.parse(JSON.parse(new TextDecoder().decode(file.bytes))) : []);
}

/** Fetches every year that the server knows, and caches them. */
export async function downloadTaxTables(
  api: AxiosInstance,
  server: string,
  thisYear: number,
): Promise<TaxTables> {
  const fetchYear = async (year: number) =>
    servedTablesSchema.parse((await api.get(`/tables/${year}`)).data);
  const current = await fetchYear(thisYear);
  const others = current.known_years.filter((year) => year !== current.year);
  const years = yearsSchema.parse([current, ...(await Promise.all(others.map(fetchYear)))]);

  const file = { bytes: new TextEncoder().encode(JSON.stringify(years)), type: 'application/json' };
  await withCache((cache) => cache.write(derivedId(server), file, { pending: false }));
  return withYears(years);
}
