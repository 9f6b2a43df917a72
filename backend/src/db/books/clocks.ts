// Each user's clock stamps their changes. Its row is also the lock that puts their writes in order.
import type { Db } from '../schema';

/** Holds the clock until the transaction ends, so that stamps rise in the order of commits. */
export const lockClock = (db: Db, userId: string) =>
  db
    .insertInto('sync_clocks')
    .values({ user_id: userId, stamp: 0, row_count: 0, byte_count: 0 })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((row) => ({ stamp: row.ref('sync_clocks.stamp') })),
    )
    .returning(['stamp', 'row_count', 'byte_count'])
    .executeTakeFirstOrThrow();

export type UserClock = Awaited<ReturnType<typeof lockClock>>;

export const setClock = (db: Db, userId: string, clock: UserClock) =>
  db.updateTable('sync_clocks').set(clock).where('user_id', '=', userId).execute();

export type ClockReading = Awaited<ReturnType<typeof readClock>>;

/** The user's latest stamp, with the epoch that it belongs to. */
export async function readClock(db: Db, userId: string) {
  const { epoch, stamp, row_count, byte_count } = await db
    .selectFrom('server_state')
    .leftJoin('sync_clocks', (join) => join.on('user_id', '=', userId))
    .select(['value as epoch', 'stamp', 'row_count', 'byte_count'])
    .where('name', '=', 'epoch')
    .executeTakeFirstOrThrow();
  return { epoch, stamp: stamp ?? 0, row_count: row_count ?? 0, byte_count: byte_count ?? 0 };
}
