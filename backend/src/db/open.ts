import { Kysely, Migrator } from 'kysely';

import type { Config } from '../config';
import { SetupError } from '../errors';
import { dataPaths } from '../files';
import type { Log } from '../log';
import { MIGRATIONS } from './migrations';
import type { Db, Schema } from './schema';

type Location = Pick<Config, 'dataDir' | 'databaseUrl'>;

// Only the driver in use is loaded, which keeps an idle server small.
async function dialectFor({ dataDir, databaseUrl }: Location, log: Log) {
  if (databaseUrl) return (await import('./postgres')).postgresDialect(databaseUrl, log);
  return (await import('./sqlite')).sqliteDialect(dataPaths(dataDir).database);
}

/** For a database that is up to date. */
export const connectDatabase = async (location: Location, log: Log): Promise<Db> =>
  new Kysely<Schema>({ dialect: await dialectFor(location, log) });

async function migrate(db: Db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return message.startsWith('corrupted migrations') ? 'a newer release wrote it' : message;
}

/** Opens the database and brings its tables up to date. Several processes may do so at once. */
export async function openDatabase(location: Location, log: Log): Promise<Db> {
  let db: Db | undefined;
  try {
    db = await connectDatabase(location, log);
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const name = location.databaseUrl ? 'DATABASE_URL' : dataPaths(location.dataDir).database;
    throw new SetupError(`Cannot open the database at ${name}: ${describeFailure(cause)}.`, {
      cause,
    });
  }
}
