import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .alterTable('tax_payments')
    .addColumn('authority', 'text', (column) => column.defaultTo('federal'))
    .execute();
}
