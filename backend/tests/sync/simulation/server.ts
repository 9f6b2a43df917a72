import { Kysely } from 'kysely';
import { randomUUID } from 'node:crypto';
import pino from 'pino';

import { byId, TABLE_NAMES } from '@bookkeeping/core/model';
import { pushSteps } from '@bookkeeping/core/sync/server/steps';
import { makeRow, ManualClock } from '@bookkeeping/core/testing';

import { expectFairMerge } from './push-rules';
import { contentOf, WATCHED } from './witness';
import { startNewEpoch } from '../../../src/db/epoch';
import { MIGRATIONS } from '../../../src/db/migrations';
import { sqliteDialect } from '../../../src/db/sqlite';
import { BooksService } from '../../../src/services/sync/books-service';
import { openNews } from '../../../src/services/sync/news';

const TABLES = [...TABLE_NAMES, 'sync_clocks', 'row_versions'];
const overWire = (value) => JSON.parse(JSON.stringify(value));

export async function openMemoryDatabase() {
  const db = new Kysely({ dialect: await sqliteDialect(':memory:') });
  for (const migration of Object.values(MIGRATIONS)) await migration.up(db);
  return db;
}

/** The real sync service for one new user, with pages so small that every pull has several. */
export async function simulatedServer(db) {
  const clock = new ManualClock();
  const news = await openNews({}, pino({ enabled: false }));
  const service = new BooksService({
    db,
    news,
    clock: () => new Date(clock.now()),
    steps: pushSteps(),
    pageRows: 2,
  });
  const userId = randomUUID();
  await db.insertInto('users').values({ id: userId, created_at: '' }).execute();
  await service.push(userId, { changes: { profiles: [makeRow('profiles', { id: userId })] } });

  const entries = db.selectFrom('entries').select(['id', 'updated_at', ...WATCHED]);
  const received = new Set<string>();
  const contents = new Set<string>();
  let merges = 0;

  async function push(request) {
    const before = byId(await entries.execute());
    // After a restore, a version's conflict can arrive ahead of the version.
    const losers = JSON.stringify(await db.selectFrom('conflicts').select('lost').execute());
    const answer = overWire(await service.push(userId, overWire(request)));
    const after = byId(await entries.execute());
    for (const sent of request.changes.entries?.filter(({ type }) => type === 'expense') ?? []) {
      expectFairMerge({
        sent,
        before: before.get(sent.id),
        after: after.get(sent.id),
        isRetry:
          received.has(sent.id + sent.rev) || (before.has(sent.id) && losers.includes(sent.rev)),
        hasLost: answer.results.some(
          ({ id, conflict }) => id === sent.id && conflict?.lost.rev === sent.rev,
        ),
        nowMs: clock.now(),
      });
      contents.add(contentOf(sent)).add(contentOf(after.get(sent.id)));
      received.add(sent.id + sent.rev);
    }
    merges += answer.results.filter(
      ({ status, row }) => status === 'adjusted' && row.rev.startsWith('merge'),
    ).length;
    return answer;
  }

  return {
    clock,
    push,
    hasSeen: (row) => contents.has(contentOf(row)),
    merges: () => merges,
    pull: async (query) => overWire(await service.pull(userId, query)),
    books: () => service.read(userId, TABLE_NAMES),
    async backUp() {
      const backup = {};
      for (const table of TABLES) backup[table] = await db.selectFrom(table).selectAll().execute();
      return backup;
    },
    async restore(backup) {
      for (const table of TABLES) {
        await db.deleteFrom(table).execute();
        if (backup[table].length > 0) await db.insertInto(table).values(backup[table]).execute();
      }
      await startNewEpoch(db);
      received.clear();
    },
    remove: () => db.deleteFrom('users').execute(),
  };
}
