import { setImmediate as afterTheAnswer } from 'node:timers/promises';

import type { Page } from './read-page';
import type { ClockReading } from '../../db/books/clocks';

const KEPT_MS = 5_000;

/**
 * Keeps one page for each user, for the next call that wants it: a long download's next page, read
 * while the device takes in the last one, or the news that woke two devices at once.
 */
export class ReadAhead {
  private readonly byUser = new Map<string, { key: string; page: Promise<Page | undefined> }>();

  constructor(private readonly read: (userId: string, after: number) => Promise<Page>) {}

  async pageAfter(userId: string, after: number, { stamp, epoch }: ClockReading): Promise<Page> {
    // With the clock in its key, a page is never served after the books have changed.
    const keyOf = (cursor: number) => [cursor, stamp, epoch].join();
    const page =
      (await this.take(userId, keyOf(after))) ??
      (await this.keep(userId, keyOf(after), this.read(userId, after)));
    void this.take(userId, keyOf(after));
    if (!page.has_more) return page;

    const next = Date.parse(page.cursor);
    void this.keep(
      userId,
      keyOf(next),
      afterTheAnswer().then(() => this.read(userId, next)),
    );
    return page;
  }

  private keep(userId: string, key: string, reading: Promise<Page>) {
    // If this fails, the call that wants the page reads it again.
    this.byUser.set(userId, { key, page: reading.catch(() => undefined) });
    setTimeout(() => this.take(userId, key), KEPT_MS).unref();
    return reading;
  }

  private take(userId: string, key: string) {
    const ahead = this.byUser.get(userId);
    if (ahead?.key !== key) return undefined;
    this.byUser.delete(userId);
    return ahead.page;
  }
}
