// Each user's clock stamps their changes. Its row is also the lock that puts their writes in order.
// Every save runs these several times, so their SQL is written out.
import { runSql } from './plain-sql';
import type { Db, Schema } from '../schema';

/** `byte_count` rises with all that is written, until a job finds how much of it is still stored. */
export type UserClock = Omit<Schema['sync_clocks'], 'user_id'>;

export type ClockReading = UserClock & { epoch: string };

/** Holds the clock until the transaction ends, so that stamps rise in the order of commits. */
export async function lockClock(db: Db, userId: string) {
  const [clock] = await runSql<UserClock>(
    db,
    `insert into sync_clocks (user_id, stamp, row_count) values (?, 0, 0)
     on conflict (user_id) do update set stamp = sync_clocks.stamp
     returning stamp, row_count, byte_count`,
    [userId],
  );
  return clock!;
}

export const setClock = (db: Db, userId: string, { stamp, row_count, byte_count }: UserClock) =>
  runSql(db, 'update sync_clocks set stamp = ?, row_count = ?, byte_count = ? where user_id = ?', [
    stamp,
    row_count,
    byte_count,
    userId,
  ]);

/** The user's latest stamp, with the epoch that it belongs to. */
export async function readClock(db: Db, userId: string) {
  const [reading] = await runSql<ClockReading>(
    db,
    `select value as epoch, coalesce(stamp, 0) as stamp,
       coalesce(row_count, 0) as row_count, coalesce(byte_count, 0) as byte_count
     from server_state left join sync_clocks on user_id = ? where name = 'epoch'`,
    [userId],
  );
  return reading!;
}
