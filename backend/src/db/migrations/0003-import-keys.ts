import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createIndex('entries_by_import_key')
    .on('entries')
    .columns(['user_id', 'import_key'])
    .where('import_key', 'is not', null)
    .execute();
}
