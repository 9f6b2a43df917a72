import { CompiledQuery, SqliteAdapter } from 'kysely';

import type { Db } from '../schema';

export const marks = (count: number) => `(${Array(count).fill('?').join()})`;

export const dialectOf = (db: Db) =>
  db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';

/** Runs a statement whose parameters are written `?`, on either database. */
export async function runSql<R>(db: Db, statement: string, parameters: unknown[]): Promise<R[]> {
  let position = 0;
  const text =
    dialectOf(db) === 'sqlite' ? statement : statement.replaceAll('?', () => `$${++position}`);
  return (await db.executeQuery<R>(CompiledQuery.raw(text, parameters))).rows;
}
