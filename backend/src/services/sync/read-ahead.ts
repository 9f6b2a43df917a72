import { setImmediate as afterTheAnswer } from 'node:timers/promises';

import type { Page } from './read-page';
import type { ClockReading } from '../../db/books/clocks';

const KEPT_MS = 5_000;

/** Reads a long download's next page while the device is still taking in the last one. */
export class ReadAhead {
  private readonly byUser = new Map<string, { key: string; page: Promise<Page | undefined> }>();

  constructor(private readonly read: (userId: string, after: number) => Promise<Page>) {}

  async pageAfter(userId: string, after: number, { stamp, epoch }: ClockReading): Promise<Page> {
    // With the clock in its key, a page is never served after the books have changed.
    const keyOf = (cursor: number) => [cursor, stamp, epoch].join();
    const page = (await this.take(userId, keyOf(after))) ?? (await this.read(userId, after));
    const next = Date.parse(page.cursor);
    if (page.has_more) this.prepare(userId, next, keyOf(next));
    return page;
  }

  private prepare(userId: string, after: number, key: string) {
    // If this fails, the call that wants the page reads it again.
    const page = afterTheAnswer()
      .then(() => this.read(userId, after))
      .catch(() => undefined);
    this.byUser.set(userId, { key, page });
    setTimeout(() => this.take(userId, key), KEPT_MS).unref();
  }

  private take(userId: string, key: string) {
    const ahead = this.byUser.get(userId);
    if (ahead?.key !== key) return undefined;
    this.byUser.delete(userId);
    return ahead.page;
  }
}
