import { readClock } from '../../db/books/clocks';
import { runSql } from '../../db/books/plain-sql';
import { STORED_SIZES } from '../../db/books/row-sizes';
import { inSnapshot } from '../../db/snapshot';
import type { TaskContext } from '../../task-context';

/** Takes what is no longer stored, such as replaced rows and old history, off an account's count. */
export async function weighBooks({ db }: TaskContext, userId: string) {
  const excess = await inSnapshot(db, async (snapshot) => {
    let { byte_count } = await readClock(snapshot, userId);
    for (const [table, size] of Object.entries(STORED_SIZES)) {
      const sum = `select sum(${size}) as bytes from ${table} where user_id = ?`;
      byte_count -=
        (await runSql<{ bytes: number | null }>(snapshot, sum, [userId]))[0]?.bytes ?? 0;
    }
    return byte_count;
  });
  await db
    .updateTable('sync_clocks')
    .set((column) => ({ byte_count: column('byte_count', '-', excess) }))
    .where('user_id', '=', userId)
    .execute();
}
