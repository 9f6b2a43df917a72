import type { Kysely } from 'kysely';

import { addColumns, createUsersTable, JSON_TEXT, TEXT } from './synced-tables';

export async function up(db: Kysely<unknown>) {
  await createUsersTable(db, 'row_versions')
    .addColumn('table', TEXT, (column) => column.notNull())
    .addColumn('row_id', TEXT, (column) => column.notNull())
    .addColumn('rev', TEXT, (column) => column.notNull())
    .addColumn('version', JSON_TEXT, (column) => column.notNull())
    .addPrimaryKeyConstraint('row_versions_pkey', ['user_id', 'table', 'row_id', 'rev'])
    .execute();
  await db.schema.createIndex('row_versions_by_stamp').on('row_versions').column('stamp').execute();

  await addColumns(db, 'conflicts', { fields: JSON_TEXT });
  for (const table of ['entries', 'invoices', 'tax_payments']) {
    await addColumns(db, table, { device: TEXT });
  }
}
