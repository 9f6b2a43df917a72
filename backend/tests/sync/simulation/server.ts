import { Kysely } from 'kysely';
import { randomUUID } from 'node:crypto';
import pino from 'pino';

import { TABLE_NAMES } from '@bookkeeping/core/model';
import { pushSteps } from '@bookkeeping/core/steps';
import { makeRow, ManualClock } from '@bookkeeping/core/testing';

import { startNewEpoch } from '../../../src/db/epoch';
import { MIGRATIONS } from '../../../src/db/migrations';
import { sqliteDialect } from '../../../src/db/sqlite';
import { BooksService } from '../../../src/services/sync/books-service';
import { openNews } from '../../../src/services/sync/news';

const TABLES = [...TABLE_NAMES, 'sync_clocks'];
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

  return {
    clock,
    push: async (request) => overWire(await service.push(userId, overWire(request))),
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
    },
    remove: () => db.deleteFrom('users').execute(),
  };
}
