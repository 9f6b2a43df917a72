import type { Kysely } from 'kysely';

import { addColumns, createSyncedTable, FLAG, JSON_TEXT, TEXT, WHOLE } from './synced-tables';

export async function up(db: Kysely<unknown>) {
  await createSyncedTable(db, 'accounts', {
    name: TEXT,
    kind: TEXT,
    use: TEXT,
    last_digits: TEXT,
    merged_into: TEXT,
    closed_on: TEXT,
    empty_months: JSON_TEXT,
  });
  await createSyncedTable(db, 'links', {
    relation: TEXT,
    left_id: TEXT,
    right_id: TEXT,
    same: FLAG,
  });

  await addColumns(db, 'imports', {
    account_id: TEXT,
    account_kind: TEXT,
    processor: TEXT,
    tool_categories: JSON_TEXT,
    period: JSON_TEXT,
    opening_cents: WHOLE,
    closing_cents: WHOLE,
    lines: JSON_TEXT,
    part_of: TEXT,
    converted: FLAG,
  });
  await addColumns(db, 'entries', {
    kind: TEXT,
    own_amount: FLAG,
    own_date: FLAG,
    converted: FLAG,
  });
  await addColumns(db, 'invoices', { settled_cents: WHOLE, status_from_payments: FLAG });

  // An entry is converted as it is read, and its line is made of what this column holds.
  await db.schema.alterTable('entries').renameColumn('origin', 'line').execute();
  await db.schema.alterTable('imports').dropColumn('also_lists').execute();
  await db.schema.alterTable('invoices').dropColumn('income_entry_id').execute();
  await db.schema.dropIndex('entries_by_import_key').execute();
}
