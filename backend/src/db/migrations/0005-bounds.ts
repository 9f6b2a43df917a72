import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

import { addColumns, addLookup, TEXT, WHOLE } from './synced-tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** An email may now have several codes, and a long one has no count of tries. */
async function keepSeveralCodes(db: Kysely<unknown>) {
  await db.schema.alterTable('one_time_codes').renameTo('single_codes').execute();
  await db.schema
    .createTable('one_time_codes')
    .addColumn('email_hash', TEXT, required)
    .addColumn('code_hash', TEXT, required)
    .addColumn('tries', 'integer')
    .addColumn('expires_at', TEXT, required)
    .addPrimaryKeyConstraint('one_time_codes_by_code', ['email_hash', 'code_hash'])
    .execute();
  await sql`insert into one_time_codes select * from single_codes`.execute(db);
  await db.schema.dropTable('single_codes').execute();
}

export async function up(db: Kysely<unknown>) {
  const createTableBy = (name: string, key: 'job' | 'invoice_id') =>
    db.schema
      .createTable(name)
      .addColumn('user_id', TEXT, (column) =>
        column.notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn(key, TEXT, required)
      .addPrimaryKeyConstraint(`${name}_pkey`, ['user_id', key]);

  await db.schema
    .alterTable('sync_clocks')
    .addColumn('byte_count', WHOLE, (column) => column.notNull().defaultTo(0))
    .execute();
  // A usual row's size. An account that nears its limit is weighed exactly.
  await sql`update sync_clocks set byte_count = row_count * 500`.execute(db);

  await createTableBy('job_runs', 'job')
    .addColumn('failures', 'integer', required)
    .addColumn('retry_at', TEXT, required)
    .addColumn('basis', TEXT)
    .execute();
  await addLookup(db, 'invoices', 'next_run');
  await addLookup(db, 'invoices', 'email_status');

  await createTableBy('mail_records', 'invoice_id')
    .addColumn('number', TEXT, required)
    .addColumn('email_status', TEXT)
    .addColumn('email_problem', TEXT)
    .addColumn('pdf_key', TEXT)
    .addColumn('tried_at', TEXT)
    .execute();
  await addColumns(db, 'invoices', { email_problem: TEXT });
  await addColumns(db, 'users', { mail_known_since: TEXT });

  await addColumns(db, 'media', { unused_since: TEXT });
  await keepSeveralCodes(db);
}
