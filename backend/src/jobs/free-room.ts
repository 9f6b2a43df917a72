import { sql } from 'kysely';

import { MB } from '@bookkeeping/core/model';

import { forEachAccount } from './for-each-account';
import { DAY_MS } from '../clock';
import type { Context } from '../context';
import { readClock } from '../db/books/clocks';
import { ownersOf } from '../db/books/owners';

const WEEK_MS = 7 * DAY_MS;

/** This reads all of an account's rows, so it does so once a week. */
export async function freeFiles(context: Context, stopping: AbortSignal) {
  const { db, clock, limits, workers } = context;
  await forEachAccount(context, stopping, {
    name: 'freeFiles',
    userIds: await ownersOf(db, 'media'),
    basis: `week ${Math.floor(clock().getTime() / WEEK_MS)}`,
    async run(userId) {
      const isLight = (await readClock(db, userId)).byte_count <= limits.readBytes;
      await (isLight ? workers.runHereIfLight : workers.run)(userId, 'freeUnusedFiles');
    },
  });
}

export async function weighLargeBooks(context: Context, stopping: AbortSignal) {
  const half = (context.config.booksLimitMb * MB) / 2;
  await forEachAccount(context, stopping, {
    name: 'weighLargeBooks',
    userIds: await ownersOf(context.db, 'sync_clocks', sql`byte_count > ${half}`),
    run: (userId) => context.workers.run(userId, 'weighBooks'),
  });
}
