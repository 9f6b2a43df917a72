import { setImmediate as afterTheAnswer, setTimeout as delay } from 'node:timers/promises';

const LONG_TURN_MS = 20;
const LONGEST_REST_MS = 500;
const SHARED_FOR_MS = 5_000;

/**
 * Each account's work is done one piece at a time, so that however many calls it sends, it holds
 * one thread at most and others are served in between.
 */
export class Turns {
  private readonly lineEnds = new Map<string, Promise<void>>();
  private readonly waitedMs = new Map<string, number>();
  private lastUserId: string | undefined;
  private sharedUntil = 0;

  take<T>(userId: string, work: () => Promise<T>): Promise<T> {
    if ((this.lastUserId ?? userId) !== userId) {
      this.sharedUntil = performance.now() + SHARED_FOR_MS;
    }
    this.lastUserId = userId;

    const start = Promise.resolve(this.lineEnds.get(userId)).then(() => performance.now());
    const result = start.then(work);
    const end = Promise.allSettled([result]).then(async () => {
      await this.rest(await start, this.waitedMs.get(userId));
      this.waitedMs.delete(userId);
      if (this.lineEnds.get(userId) === end) this.lineEnds.delete(userId);
    });
    this.lineEnds.set(userId, end);
    return result;
  }

  /** A turn's first wait for the database is other accounts' work, so no rest is owed for it. */
  noteWait(userId: string, ms: number): void {
    if (this.lineEnds.has(userId) && !this.waitedMs.has(userId)) this.waitedMs.set(userId, ms);
  }

  /** While other accounts are at work too, a long turn is followed by as long a rest. */
  private async rest(startedAt: number, waitedMs = 0) {
    await afterTheAnswer();
    const tookMs = performance.now() - startedAt - waitedMs;
    if (tookMs < LONG_TURN_MS || startedAt > this.sharedUntil) return;
    await delay(Math.min(tookMs, LONGEST_REST_MS));
  }
}
