import { sql, type Kysely } from 'kysely';

import { WHOLE } from './synced-tables';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .alterTable('sync_clocks')
    .addColumn('byte_count', WHOLE, (column) => column.notNull().defaultTo(0))
    .execute();
  // A usual row's size. An account that nears its limit is weighed exactly.
  await sql`update sync_clocks set byte_count = row_count * 500`.execute(db);
}
