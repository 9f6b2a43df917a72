import { sql, type Kysely } from 'kysely';

import { dialectOf } from './books/plain-sql';
import type { Db } from './schema';

export type StoredRow = Record<string, unknown>;

export const anyTable = (db: Db) => db as unknown as Kysely<Record<string, StoredRow>>;

/** A user's rows as they are stored, a few at a time, so that any number fit in memory. */
export async function* streamRows(
  transaction: Db,
  table: string,
  userId: string,
): AsyncGenerator<StoredRow> {
  const query = anyTable(transaction).selectFrom(table).selectAll().where('user_id', '=', userId);
  if (dialectOf(transaction) === 'sqlite') return yield* query.stream();

  await sql`declare streaming cursor for ${query}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<StoredRow>`fetch 50 from streaming`.execute(transaction);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close streaming`.execute(transaction);
}
