import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { randomUUID } from 'node:crypto';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const partOf = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  const statements = [
    schema
      .createTable('server_state')
      .addColumn('name', 'text', primaryKey)
      .addColumn('value', 'text', required),

    schema
      .createTable('users')
      .addColumn('id', 'text', primaryKey)
      .addColumn('email', 'text', (column) => column.unique())
      .addColumn('email_confirmed_at', 'text')
      .addColumn('password_hash', 'text')
      .addColumn('created_at', 'text', required),

    schema
      .createTable('sessions')
      .addColumn('id', 'text', primaryKey)
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('expires_at', 'text', required),
    schema.createIndex('sessions_by_user').on('sessions').column('user_id'),

    schema
      .createTable('refresh_tokens')
      .addColumn('hash', 'text', primaryKey)
      .addColumn('user_id', 'text', required)
      .addColumn('session_id', 'text', partOf('sessions.id'))
      .addColumn('generation', 'integer', required),
    schema.createIndex('refresh_tokens_by_session').on('refresh_tokens').column('session_id'),

    schema
      .createTable('one_time_codes')
      .addColumn('email_hash', 'text', primaryKey)
      .addColumn('code_hash', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('expires_at', 'text', required),

    schema
      .createTable('attempts')
      .addColumn('email_hash', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('count', 'integer', required)
      .addColumn('expires_at', 'text', required)
      .addPrimaryKeyConstraint('attempts_pkey', ['email_hash', 'kind']),

    schema
      .createTable('media')
      .addColumn('user_id', 'text', partOf('users.id'))
      .addColumn('key', 'text', required)
      .addColumn('content_type', 'text', required)
      .addColumn('size', 'integer', required)
      .addColumn('sha256', 'text', required)
      .addColumn('created_at', 'text', required)
      .addPrimaryKeyConstraint('media_pkey', ['user_id', 'key']),
  ];
  for (const statement of statements) await statement.execute();
  await sql`insert into server_state (name, value) values ('epoch', ${randomUUID()})`.execute(db);
}
