import { sql, type Expression, type SqlBool } from 'kysely';

import type { TableName } from '@bookkeeping/core/model';

import type { Db, Schema } from '../schema';

/** The open accounts that have such a row. An index on the user and the condition keeps it quick. */
export async function ownersOf(
  db: Db,
  table: TableName | keyof Schema,
  condition: Expression<SqlBool> = sql.lit(true),
): Promise<string[]> {
  const owners = await db
    .selectFrom('users')
    .select('id')
    .where('email', 'is not', null)
    .where(
      sql<SqlBool>`exists (select 1 from ${sql.table(table)} where user_id = users.id and ${condition})`,
    )
    .execute();
  return owners.map(({ id }) => id);
}
