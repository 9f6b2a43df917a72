import { batchesOf, groupBy, sumOf, unpack, type PackedRows } from '@bookkeeping/core/model';
import type { PullResponse } from '@bookkeeping/core/sync';

import { readClock, type ClockReading } from '../../db/books/clocks';
import { RowStore } from '../../db/books/row-store';
import type { Db } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import { byteBudget, WORKER_LIMITS } from '../../limits';

export type Page = Omit<PullResponse, 'server_time'>;

export const pageUpTo = ({ stamp, row_count, epoch }: ClockReading): Page => ({
  changes: {},
  cursor: new Date(stamp).toISOString(),
  has_more: false,
  row_count,
  epoch,
});

/**
 * The changes after a stamp, from one snapshot: a batch in bytes, or `size` rows. A page ends only
 * between stamps, so it may hold one stamp's rows more.
 */
export const readPage = (database: Db, userId: string, after: number, size: number) =>
  inSnapshot(database, async (db): Promise<Page> => {
    const latest = await readClock(db, userId);
    // Release 1.0.0 gave all of a transaction's rows one stamp, whatever their size.
    const reads = byteBudget(WORKER_LIMITS.writeBytes, 'answer with');
    const store = new RowStore(db, userId, reads);
    const furthest = (await store.stampOfChange(after, size)) ?? latest.stamp;

    const weights = (await store.weighChanges(after, furthest)).sort((a, b) => a.stamp - b.stamp);
    const byStamp = groupBy(weights, ({ stamp }) => stamp).values();
    const [batch, next] = batchesOf(byStamp, (tables) => sumOf(tables, ({ bytes }) => bytes));
    const taken = batch?.items.flat() ?? [];
    const stamp = next ? taken.at(-1)!.stamp : furthest;
    reads.spend(batch?.bytes ?? 0);

    const packed: Record<string, PackedRows> = {};
    for (const { name } of taken) packed[name] ??= await store.changedBetween(name, after, stamp);
    return { ...pageUpTo({ ...latest, stamp }), packed, has_more: stamp < latest.stamp };
  });

export const unpackPage = ({ packed = {}, ...page }: Page): Page => ({
  ...page,
  changes: Object.fromEntries(Object.entries(packed).map(([table, rows]) => [table, unpack(rows)])),
});
