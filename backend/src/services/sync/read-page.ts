import { unpack, type PackedRows, type PullResponse } from '@bookkeeping/core/sync';

import { readClock, type ClockReading } from '../../db/books/clocks';
import { RowStore } from '../../db/books/row-store';
import type { Db } from '../../db/schema';

export type Page = Omit<PullResponse, 'server_time'>;

export const pageUpTo = ({ stamp, row_count, epoch }: ClockReading): Page => ({
  changes: {},
  cursor: new Date(stamp).toISOString(),
  has_more: false,
  row_count,
  epoch,
});

/**
 * The changes after a stamp, from one snapshot. The rows of a transaction share a stamp and a page
 * ends only between stamps, so it may hold one transaction more than `size` rows.
 */
export const readPage = (database: Db, userId: string, after: number, size: number) =>
  database
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (db): Promise<Page> => {
      const latest = await readClock(db, userId);
      const store = new RowStore(db, userId);
      const stamp = (await store.stampOfChange(after, size)) ?? latest.stamp;

      const packed: Record<string, PackedRows> = {};
      for (const table of await store.tablesChangedBetween(after, stamp)) {
        packed[table] = await store.changedBetween(table, after, stamp);
      }
      return { ...pageUpTo({ ...latest, stamp }), packed, has_more: stamp < latest.stamp };
    });

export const unpackPage = ({ packed = {}, ...page }: Page): Page => ({
  ...page,
  changes: Object.fromEntries(Object.entries(packed).map(([table, rows]) => [table, unpack(rows)])),
});
