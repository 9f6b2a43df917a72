import { randomUUID } from 'node:crypto';

import type { Db } from './schema';

/** Names this history of the data. A device that sees a new epoch refills what a backup lacked. */
export async function readEpoch(db: Db): Promise<string> {
  const { value } = await db
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', 'epoch')
    .executeTakeFirstOrThrow();
  return value;
}

export async function startNewEpoch(db: Db) {
  await db
    .updateTable('server_state')
    .set({ value: randomUUID() })
    .where('name', '=', 'epoch')
    .execute();
  await db
    .insertInto('server_state')
    .values({ name: 'restored', value: 'yes' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasEverRestored(db: Db): Promise<boolean> {
  const marks = db.selectFrom('server_state').select('name').where('name', '=', 'restored');
  return (await marks.executeTakeFirst()) !== undefined;
}
