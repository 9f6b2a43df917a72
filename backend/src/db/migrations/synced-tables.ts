// What migrations build synced tables with. Released migrations use these, so their SQL is fixed.
import type { ColumnDataType, Kysely } from 'kysely';

export const TEXT = 'text';
export const JSON_TEXT = 'text';
export const FLAG = 'integer';
export const WHOLE = 'bigint';
export const DECIMAL = 'double precision';

export type Columns = Record<string, ColumnDataType>;

/** A table of stamped rows that are erased with their user. */
export const createUsersTable = ({ schema }: Kysely<unknown>, name: string) =>
  schema
    .createTable(name)
    .addColumn('user_id', TEXT, (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('stamp', WHOLE, (column) => column.notNull());

/** Takes the table's own columns, and adds those that every row has. */
export async function createSyncedTable(db: Kysely<unknown>, name: string, columns: Columns) {
  const table = createUsersTable(db, name)
    .addColumn('id', TEXT, (column) => column.notNull())
    .addColumn('created_at', TEXT, (column) => column.notNull())
    .addColumn('updated_at', TEXT, (column) => column.notNull())
    .addColumn('deleted_at', TEXT)
    .addColumn('rev', TEXT)
    .addColumn('revs', JSON_TEXT, (column) => column.notNull())
    .addPrimaryKeyConstraint(`${name}_pkey`, ['user_id', 'id']);
  await Object.entries(columns)
    .reduce((built, [column, type]) => built.addColumn(column, type), table)
    .execute();
  await db.schema.createIndex(`${name}_by_stamp`).on(name).columns(['user_id', 'stamp']).execute();
}

/** Needs no backfill: a row from before reads as the field's default. */
export async function addColumns({ schema }: Kysely<unknown>, table: string, columns: Columns) {
  for (const [name, type] of Object.entries(columns)) {
    await schema.alterTable(table).addColumn(name, type).execute();
  }
}

/** An index for finding a user's rows by a field. */
export const addLookup = ({ schema }: Kysely<unknown>, table: string, column: string) =>
  schema
    .createIndex(`${table}_by_${column}`)
    .on(table)
    .columns(['user_id', column])
    .where(column, 'is not', null)
    .execute();
