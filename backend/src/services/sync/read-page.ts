import { unpack, type PackedRows, type PullResponse } from '@bookkeeping/core/sync';

import { readClock } from '../../db/books/clocks';
import { RowStore } from '../../db/books/row-store';
import type { Db } from '../../db/schema';

export type Page = Omit<PullResponse, 'server_time'>;

export const pageUpTo = (stamp: number, epoch: string): Page => ({
  changes: {},
  cursor: new Date(stamp).toISOString(),
  has_more: false,
  remaining: 0,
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
      const { epoch, stamp: latest } = await readClock(db, userId);
      const store = new RowStore(db, userId);
      const counts = await store.countChanges(after);
      const total = counts.reduce((sum, { count }) => sum + count, 0);
      const through = (total > size && (await store.stampOfChange(after, size))) || latest;

      const packed: Record<string, PackedRows> = {};
      let remaining = total;
      for (const { name } of counts) {
        const changed = await store.changedBetween(name, after, through);
        if (changed.count > 0) packed[name] = changed;
        remaining -= changed.count;
      }
      return { ...pageUpTo(through, epoch), packed, remaining, has_more: remaining > 0 };
    });

export const unpackPage = ({ packed = {}, ...page }: Page): Page => ({
  ...page,
  changes: Object.fromEntries(Object.entries(packed).map(([table, rows]) => [table, unpack(rows)])),
});
