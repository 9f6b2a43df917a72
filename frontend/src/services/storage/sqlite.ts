import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Opens a database whose commits are on disk by the time that they return. */
export async function openDurable(name: string, schema: string) {
  const db = await openDatabaseAsync(`${name}.db`);
  await db.execAsync(`PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; ${schema}`);
  return db;
}

/** A full disk ends a transaction by itself. expo-sqlite's helper then reports its own failed rollback. */
export async function inTransaction(db: SQLiteDatabase, work: () => Promise<void>) {
  await db.execAsync('BEGIN');
  try {
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    throw error;
  }
}

export async function eraseDatabase(name: string) {
  // Deleting a database that does not exist fails, and an interrupted wipe has to be repeatable.
  await (await openDatabaseAsync(`${name}.db`)).closeAsync();
  await deleteDatabaseAsync(`${name}.db`);
}
