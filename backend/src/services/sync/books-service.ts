import * as z from 'zod';

import { DEFAULT_CATEGORIES } from '@bookkeeping/core/books';
import { yearRange, type Books, type TableName } from '@bookkeeping/core/model';
import {
  applyPush,
  compileRowChecks,
  OpenBooks,
  settle,
  type ServerBooks,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type PushStep,
} from '@bookkeeping/core/sync';

import { accountSizeStep } from './account-size';
import type { News } from './news';
import { ReadAhead } from './read-ahead';
import { pageUpTo, unpackPage } from './read-page';
import type { Clock } from '../../clock';
import { lockClock, readClock, setClock } from '../../db/books/clocks';
import { RowStore } from '../../db/books/row-store';
import { readEpoch, wasEverRestored } from '../../db/epoch';
import { groupCommits, type Commit } from '../../db/group-commits';
import type { Db } from '../../db/schema';

const PAGE_ROWS = 2_000;

compileRowChecks(z.compile);

interface Parts {
  db: Db;
  clock: Clock;
  news: News;
  steps: readonly PushStep[];
  pageRows?: number;
}

type Work<T> = (serverBooks: OpenBooks, transaction: { db: Db; rowCount: number }) => Promise<T>;

/** The one way in and out of users' books, for devices, routes and jobs alike. */
export class BooksService {
  private readonly commitInGroup: Commit;
  private readonly commitAlone: Commit = (work) => this.parts.db.transaction().execute(work);
  private readonly pages: ReadAhead;

  constructor(private readonly parts: Parts) {
    this.pages = new ReadAhead(parts.db, parts.pageRows ?? PAGE_ROWS);
    this.commitInGroup = groupCommits(parts.db);
  }

  push(userId: string, { changes, refill }: PushRequest): Promise<PushResponse> {
    return this.transact(this.commitInGroup, userId, async (serverBooks, { db, rowCount }) => {
      // A refill escapes plan limits, so only a server that has been restored takes one.
      const request = { changes, refill: refill && (await wasEverRestored(db)) };
      const steps = [accountSizeStep(rowCount), ...this.parts.steps];
      const results = await applyPush(serverBooks, request, steps);
      return { results, server_time: this.now(), epoch: await readEpoch(db) };
    });
  }

  /** With `until`, it waits for news while that signal has not fired. */
  async pull(
    userId: string,
    { since, packed }: PullQuery,
    until?: AbortSignal,
  ): Promise<PullResponse> {
    const { db, news } = this.parts;
    const after = since ? Date.parse(since) : 0;
    let wake = () => {};
    const unsubscribe = news.subscribe(userId, () => wake());
    until?.addEventListener('abort', () => wake());
    try {
      for (;;) {
        // Set before reading, so that a write in between is not missed.
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const latest = await readClock(db, userId);
        if (latest.stamp > after) {
          const page = await this.pages.pageAfter(userId, after, latest);
          return { ...(packed ? page : unpackPage(page)), server_time: this.now() };
        }
        if (!until || until.aborted) return { ...pageUpTo(latest), server_time: this.now() };
        await woken;
      }
    } finally {
      unsubscribe();
    }
  }

  /** Whole tables as of one moment, deleted rows included. A year leaves out other years' entries. */
  read<T extends TableName>(
    userId: string,
    tables: readonly T[],
    year?: number,
  ): Promise<Books<T>> {
    return this.parts.db
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute(async (db) => {
        const store = new RowStore(db, userId);
        const books: Partial<Record<TableName, unknown>> = {};
        for (const table of tables) {
          const isByYear = table === 'entries' && year;
          books[table] = await (isByYear ? store.entriesWithin(yearRange(year)) : store.all(table));
        }
        return books as Books<T>;
      });
  }

  /** A write by the server itself. The steps settle after it, and devices hear of it. */
  update<T>(userId: string, work: (serverBooks: ServerBooks) => Promise<T>): Promise<T> {
    return this.transact(this.commitAlone, userId, async (serverBooks) => {
      const result = await work(serverBooks);
      await settle(serverBooks, this.parts.steps);
      return result;
    });
  }

  /** Starts a new user's books, inside the transaction that creates the user. */
  async open(db: Db, userId: string): Promise<void> {
    await this.write(db, userId, async (serverBooks) => {
      await serverBooks.all('categories');
      for (const category of DEFAULT_CATEGORIES) await serverBooks.derive('categories', category);
    });
  }

  private async transact<T>(commit: Commit, userId: string, work: Work<T>): Promise<T> {
    const { result, isChanged } = await commit((db) => this.write(db, userId, work));
    if (isChanged) this.parts.news.wake(userId);
    return result;
  }

  private async write<T>(db: Db, userId: string, work: Work<T>) {
    const clock = await lockClock(db, userId);
    const store = new RowStore(db, userId);
    const serverBooks = new OpenBooks(store, userId, this.now());
    const result = await work(serverBooks, { db, rowCount: clock.row_count });

    const changes = serverBooks.changes();
    if (changes.length === 0) return { result, isChanged: false };
    clock.stamp = Math.max(this.parts.clock().getTime(), clock.stamp + 1);
    for (const [table, rows] of changes) {
      await store.write(table, rows, clock.stamp);
      clock.row_count += serverBooks.written(table).filter(({ before }) => !before).length;
    }
    await setClock(db, userId, clock);
    await this.parts.news.tellOthers(db, userId);
    return { result, isChanged: true };
  }

  private now(): string {
    return this.parts.clock().toISOString();
  }
}
