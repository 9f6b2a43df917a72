import { setImmediate as afterTheAnswer } from 'node:timers/promises';

import { readPage, type Page } from './read-page';
import type { ClockReading } from '../../db/books/clocks';
import type { Db } from '../../db/schema';

const KEPT_MS = 5_000;

/** Reads a long download's next page while the device is still taking in the last one. */
export class ReadAhead {
  private readonly pages = new Map<string, Promise<Page | undefined>>();

  constructor(
    private readonly db: Db,
    private readonly pageRows: number,
  ) {}

  async pageAfter(userId: string, after: number, { stamp, epoch }: ClockReading): Promise<Page> {
    // With the clock in its key, a page is never served after the books have changed.
    const keyOf = (cursor: number) => [userId, cursor, stamp, epoch].join();
    const read = (cursor: number) => readPage(this.db, userId, cursor, this.pageRows);

    const page = (await this.pages.get(keyOf(after))) ?? (await read(after));
    this.pages.delete(keyOf(after));
    if (!page.has_more) return page;

    const next = Date.parse(page.cursor);
    // If this fails, the call that wants the page reads it again.
    const reading = afterTheAnswer()
      .then(() => read(next))
      .catch(() => undefined);
    this.pages.set(keyOf(next), reading);
    setTimeout(() => this.pages.delete(keyOf(next)), KEPT_MS).unref();
    return page;
  }
}
