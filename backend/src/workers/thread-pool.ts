import pLimit from 'p-limit';
import type { Piscina } from 'piscina';

import { MB } from '@bookkeeping/core/model';

import type { Order, Outcome } from './worker-thread';
import type { Config } from '../config';
import { hasCode, serverBusy } from '../errors';
import { TooHeavy } from '../limits';
import type { Log } from '../log';

// An account holds one thread at most, so it takes two to make a third wait.
const THREADS = 2;
const IDLE_MS = 10_000;
const MEMORY_CHECK_MS = 20;

const THREAD_LIMITS = { seconds: 30, heapMb: 220, memoryMb: 320 };

const tooMuchMemory = () => new TooHeavy('This needs more memory than one call may use.');

/** Worker threads that start when needed, end when idle, and are stopped past their limits. */
export class ThreadPool {
  private readonly inFreeThread = pLimit(THREADS);
  private pool: Promise<Piscina<Order, Outcome>> | undefined;
  private isClosed = false;

  constructor(
    private readonly config: Config,
    private readonly log: Log,
    private readonly limits = THREAD_LIMITS,
  ) {}

  run(order: Order): Promise<Outcome> {
    return this.inFreeThread(async () => {
      if (this.isClosed) throw serverBusy();
      const pool = await (this.pool ??= this.start());
      const { signal, stopWatching } = this.watch();
      try {
        return await pool.run(order, { signal });
      } catch (error) {
        if (this.isClosed) throw serverBusy();
        if (hasCode(error, 'ERR_WORKER_OUT_OF_MEMORY')) throw tooMuchMemory();
        throw signal.reason ?? error;
      } finally {
        stopWatching();
      }
    });
  }

  async close() {
    this.isClosed = true;
    await (await this.pool)?.destroy();
  }

  private async start() {
    const { Piscina } = await import('piscina');
    return new Piscina<Order, Outcome>({
      filename: new URL('thread.js', import.meta.url).href,
      workerData: this.config,
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: IDLE_MS,
      resourceLimits: { maxOldGenerationSizeMb: this.limits.heapMb, maxYoungGenerationSizeMb: 24 },
      // An idle thread must still tend its connection to the database.
      atomics: 'disabled',
    }).on('error', (err) => this.log.warn({ err }, 'A worker thread failed between tasks'));
  }

  /** Buffers lie outside a thread's heap and its limit, so the whole process's growth is watched. */
  private watch() {
    const { seconds, memoryMb } = this.limits;
    const stop = new AbortController();
    const deadline = performance.now() + seconds * 1000;
    const memoryAtStart = process.memoryUsage.rss();
    let sharers = 1;

    const timer = setInterval(() => {
      sharers = Math.max(sharers, this.inFreeThread.activeCount);
      if (performance.now() > deadline) {
        stop.abort(
          new TooHeavy(`This takes longer than the ${seconds} seconds that one call may.`),
        );
      } else if (process.memoryUsage.rss() - memoryAtStart > sharers * memoryMb * MB) {
        // The memory may be another account's doing.
        stop.abort(sharers > 1 ? serverBusy() : tooMuchMemory());
      }
    }, MEMORY_CHECK_MS);
    return { signal: stop.signal, stopWatching: () => clearInterval(timer) };
  }
}
