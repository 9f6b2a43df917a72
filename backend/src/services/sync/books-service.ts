import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';

import { DEFAULT_CATEGORIES } from '@bookkeeping/core/books';
import {
  batchesOf,
  compileRowChecks,
  groupBy,
  MB,
  sizeOf,
  sumOf,
  type Books,
  type PushStep,
  type ServerBooks,
  type TableName,
} from '@bookkeeping/core/model';
import {
  FORMAT,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@bookkeeping/core/sync';
import { applyPush, OpenBooks, settle } from '@bookkeeping/core/sync/server';

import type { News } from './news';
import { booksFullReason, rejectAll, rowCountStep, weighEdits } from './push-bounds';
import { ReadAhead } from './read-ahead';
import { pageUpTo, readPage, unpackPage } from './read-page';
import type { Clock } from '../../clock';
import { lockClock, readClock, setClock, type UserClock } from '../../db/books/clocks';
import { packVersion, RowHistory } from '../../db/books/row-history';
import { RowStore } from '../../db/books/row-store';
import { readEpoch, wasEverRestored } from '../../db/epoch';
import { groupCommits, type Commit } from '../../db/group-commits';
import type { Db } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import { ApiError } from '../../errors';
import { byteBudget, MAIN_THREAD_LIMITS, type ByteBudget, type WorkLimits } from '../../limits';
import { Turns } from '../../turns';

const DEFAULT_PARTS = { limits: MAIN_THREAD_LIMITS, booksLimitMb: Infinity, pageRows: 2_000 };

compileRowChecks(z.compile);

interface Parts {
  db: Db;
  clock: Clock;
  news: News;
  steps: readonly PushStep[];
  turns?: Turns;
  limits?: WorkLimits;
  booksLimitMb?: number;
  pageRows?: number;
}

interface Transaction {
  db: Db;
  clock: UserClock;
  reads: ByteBudget;
}

type Work<T> = (serverBooks: OpenBooks, transaction: Transaction) => Promise<T>;

const countCreated = (books: OpenBooks) =>
  sumOf(books.changes(), ([table]) => books.written(table).filter(({ before }) => !before).length);

/** The one way in and out of users' books, for devices, routes and jobs alike. */
export class BooksService {
  private readonly parts: Required<Parts>;
  private readonly commitInGroup: Commit;
  private readonly commitAlone: Commit = (work) => this.parts.db.transaction().execute(work);
  private readonly pages: ReadAhead;

  constructor(parts: Parts) {
    this.parts = { ...DEFAULT_PARTS, turns: new Turns(), ...parts };
    const { db, turns, pageRows } = this.parts;
    this.pages = new ReadAhead((userId, after) =>
      turns.take(userId, () => readPage(db, userId, after, pageRows)),
    );
    this.commitInGroup = groupCommits(db);
  }

  push(userId: string, request: PushRequest): Promise<PushResponse> {
    return this.transact(this.commitInGroup, userId, async (serverBooks, transaction) => {
      const results = await this.takeIn(request, serverBooks, transaction);
      const answer = byteBudget(this.parts.limits.writeBytes, 'answer with');
      for (const result of results) answer.spend(sizeOf(result));
      return { results, ...this.heading(), epoch: await readEpoch(transaction.db) };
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
          return { ...(packed ? page : unpackPage(page)), ...this.heading() };
        }
        if (!until || until.aborted) return { ...pageUpTo(latest), ...this.heading() };
        await woken;
      }
    } finally {
      unsubscribe();
    }
  }

  /** Whole tables as of one moment, deleted rows included. */
  read<T extends TableName>(userId: string, tables: readonly T[]): Promise<Books<T>> {
    return inSnapshot(this.parts.db, async (db) => {
      const store = new RowStore(db, userId, this.readBudget());
      const books: Partial<Record<TableName, unknown>> = {};
      for (const table of tables) books[table] = await store.all(table);
      return books as Books<T>;
    });
  }

  /** Single rows as of one moment. */
  look<T>(
    userId: string,
    read: (books: Pick<OpenBooks, 'find' | 'history'>) => Promise<T>,
  ): Promise<T> {
    return inSnapshot(this.parts.db, (db) =>
      read(new OpenBooks(new RowStore(db, userId, this.readBudget()), userId, this.now())),
    );
  }

  /** A write by the server itself. The steps settle after it, and devices hear of it. */
  update<T>(userId: string, work: (serverBooks: ServerBooks) => Promise<T>): Promise<T> {
    return this.transact(this.commitAlone, userId, async (serverBooks, { clock }) => {
      const result = await work(serverBooks);
      if (this.isFull(clock) && countCreated(serverBooks) > 0) {
        throw new ApiError(413, 'books_full', booksFullReason(this.parts.booksLimitMb));
      }
      await settle(serverBooks, this.parts.steps);
      return result;
    });
  }

  /** Starts a new user's books, inside the transaction that creates the user. */
  async open(db: Db, userId: string): Promise<void> {
    const plan = await this.plan(db, userId, await lockClock(db, userId), async (serverBooks) => {
      await serverBooks.all('categories');
      for (const category of DEFAULT_CATEGORIES) await serverBooks.derive('categories', category);
    });
    await plan.store(db);
  }

  private async takeIn(request: PushRequest, books: OpenBooks, { db, clock, reads }: Transaction) {
    if (this.isFull(clock)) return rejectAll(request, booksFullReason(this.parts.booksLimitMb));
    await weighEdits(books, request, reads, this.parts.limits.edits);
    // A refill escapes plan limits, so only a server that has been restored takes one.
    const refill = request.refill && (await wasEverRestored(db));
    const steps = [rowCountStep(clock.row_count), ...this.parts.steps];
    return applyPush(books, { ...request, refill }, steps);
  }

  private async transact<T>(commit: Commit, userId: string, work: Work<T>): Promise<T> {
    const planAhead = async (db: Db) => {
      const clock = await readClock(db, userId);
      return { clock, plan: await this.plan(db, userId, clock, work) };
    };
    // SQLite has one writer at a time, so long work is done first, and only its result is locked in.
    const ahead = this.parts.limits.isLongWork && (await inSnapshot(this.parts.db, planAhead));

    const askedAt = performance.now();
    const { result, isChanged } = await commit(async (db) => {
      this.parts.turns.noteWait(userId, performance.now() - askedAt);
      const clock = await lockClock(db, userId);
      const stillHolds = ahead && isDeepStrictEqual(ahead.clock, await readClock(db, userId));
      const plan = stillHolds ? ahead.plan : await this.plan(db, userId, clock, work);
      return { result: plan.result, isChanged: await plan.store(db) };
    });
    if (isChanged) this.parts.news.wake(userId);
    return result;
  }

  /** Does the work in memory. `store` writes what it changed, and tells whether that was anything. */
  private async plan<T>(source: Db, userId: string, clock: UserClock, work: Work<T>) {
    const reads = this.readBudget();
    const serverBooks = new OpenBooks(new RowStore(source, userId, reads), userId, this.now());
    const result = await work(serverBooks, { db: source, clock, reads });

    const writes = byteBudget(this.parts.limits.writeBytes, 'store');
    const changed = serverBooks
      .changes()
      .flatMap(([table, rows]) => rows.map((row) => ({ table, row })));
    const batches = [...batchesOf(changed, ({ row }) => writes.spend(sizeOf(row)))];
    const retired = serverBooks
      .retirements()
      .map(([table, versions]) => ({ table, versions: versions.map(packVersion) }));

    const store = async (db: Db) => {
      if (batches.length === 0) return false;
      const rowStore = new RowStore(db, userId, reads);
      let { stamp, byte_count } = clock;
      // A page ends only between stamps, so each batch gets its own.
      for (const { items, bytes } of batches) {
        stamp = Math.max(this.parts.clock().getTime(), stamp + 1);
        byte_count += bytes;
        for (const [table, ofTable] of groupBy(items, ({ table }) => table)) {
          await rowStore.write(
            table,
            ofTable.map(({ row }) => row),
            stamp,
          );
        }
      }
      for (const { table, versions } of retired) {
        await new RowHistory(db, userId, table).add(versions, stamp);
      }
      const row_count = clock.row_count + countCreated(serverBooks);
      await setClock(db, userId, { stamp, row_count, byte_count });
      await this.parts.news.tellOthers(db, userId);
      return true;
    };
    return { result, store };
  }

  private isFull({ byte_count }: UserClock): boolean {
    return byte_count >= this.parts.booksLimitMb * MB;
  }

  private readBudget(): ByteBudget {
    return byteBudget(this.parts.limits.readBytes, 'read');
  }

  private heading() {
    return { server_time: this.now(), format: FORMAT };
  }

  private now(): string {
    return this.parts.clock().toISOString();
  }
}
