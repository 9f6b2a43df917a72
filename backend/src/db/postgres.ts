import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

import type { Log } from '../log';

export function postgresDialect(connectionString: string, log: Log): Dialect {
  // Every bigint here is a safe integer, and SQLite reads them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // An unheard error would end the process. The pool drops a broken connection by itself.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}
