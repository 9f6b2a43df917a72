import { SqliteAdapter } from 'kysely';
import { setImmediate as othersArrive } from 'node:timers/promises';

import { serially } from '@bookkeeping/core/sync';

import type { Db } from './schema';

/** Resolves once the work is committed. The work may run twice, so it must touch only `db`. */
export type Commit = <T>(work: (db: Db) => Promise<T>) => Promise<T>;

interface Waiting {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * SQLite holds the whole process up while a commit reaches the disk, so writes that arrive together
 * share one. PostgreSQL does that by itself.
 */
export function groupCommits(database: Db): Commit {
  const commitAlone: Commit = (work) => database.transaction().execute(work);
  if (!(database.getExecutor().adapter instanceof SqliteAdapter)) return commitAlone;

  async function commitTogether(group: Waiting[]): Promise<void> {
    try {
      const results = await commitAlone(async (db) => {
        const done = [];
        for (const { work } of group) done.push(await work(db));
        return done;
      });
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (group.length === 1) return group[0]!.reject(error);
      // One write's failure must not fail the others.
      for (const write of group) await commitTogether([write]);
    }
  }

  const waiting: Waiting[] = [];
  const inTurn = serially();
  return (work) =>
    new Promise((resolve, reject) => {
      const isFirst = waiting.push({ work, resolve, reject }) === 1;
      if (isFirst) void inTurn(() => othersArrive().then(() => commitTogether(waiting.splice(0))));
    });
}
