import type { Kysely } from 'kysely';

import { createSyncedTable, FLAG, JSON_TEXT, TEXT, WHOLE } from './synced-tables';

export async function up(db: Kysely<unknown>) {
  await createSyncedTable(db, 'filed_years', { year: WHOLE, filed_on: TEXT, record: JSON_TEXT });
  await createSyncedTable(db, 'received_forms', {
    year: WHOLE,
    kind: TEXT,
    payer: TEXT,
    client_id: TEXT,
    account_id: TEXT,
    amount_cents: WHOLE,
  });
  await createSyncedTable(db, 'contractors', {
    name: TEXT,
    kind: TEXT,
    has_w9: FLAG,
    sent_years: JSON_TEXT,
  });
}
