// Carries "this user has news" between the processes that share one PostgreSQL.
import { sql } from 'kysely';

import type { Log } from '../../log';
import type { Db } from '../schema';

const CHANNEL = 'books_changed';
const RECONNECT_MS = 1_000;

/** PostgreSQL delivers it when the transaction commits. */
export const notifyOthers = (db: Db, message: string) =>
  sql`select pg_notify(${CHANNEL}, ${message})`.execute(db);

interface Listener {
  onMessage(message: string): void;
  /** Messages may have been missed before this. */
  onConnect(): void;
}

/** Listens, and reconnects, until the function that it gives is called. */
export async function listenToOthers(connectionString: string, listener: Listener, log: Log) {
  const { default: pg } = await import('pg');
  let client: InstanceType<typeof pg.Client>;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect() {
    const warn = (err: unknown) => log.warn({ err }, 'Not listening to other processes for now');
    const opened = (client = new pg.Client({ connectionString, keepAlive: true }));
    opened.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    opened.on('error', warn);
    opened.once('end', () => {
      if (!isStopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await opened.connect();
      await opened.query(`listen ${CHANNEL}`);
      listener.onConnect();
    } catch (error) {
      warn(error);
      await opened.end();
    }
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
