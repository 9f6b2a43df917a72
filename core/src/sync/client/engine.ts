import { dequal } from 'dequal/lite';

import { Exchange, type ExchangeOptions } from './exchange';
import type { LocalBooks } from './local-books';
import { UpdateNeeded } from '../format';
import { TransportError, type SyncLock } from '../ports';
import { serially } from '../serially';
import type { PullResponse } from '../wire';

// Under the 30 seconds after which many proxies cut a quiet request.
const LISTEN_SECONDS = 25;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

/** Doubles with each failure in a row, with jitter so that devices do not all return at once. */
export const retryDelayMs = (failures: number, random: () => number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random() / 2);

interface EngineOptions extends ExchangeOptions {
  books: LocalBooks;
  /** From 0 up to 1. */
  random(): number;
  lock?: SyncLock;
}

export interface SyncStatus {
  state: 'synced' | 'syncing' | 'offline' | 'failing' | 'old-app' | 'old-server';
  /** Why the last attempt failed. */
  error: string | null;
  /** Saved versions that are on their way. */
  pending: number;
  rejected: number;
  /** Whether the books have arrived whole at least once. */
  downloaded: boolean;
  /** Set while a download of several pages is under way. */
  download: { received: number; total: number } | null;
}

/** Decides when to sync: on start, on save, on news from the server, and after a failure. */
export class SyncEngine {
  private readonly exchange: Exchange;
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = serially();
  private nextRound: Promise<void> | undefined;
  private rounds = 0;
  private failure: Error | undefined;
  private failures = 0;
  private isInTouch = false;
  private shouldRetryRejected = true;
  private isListening = false;
  private download: SyncStatus['download'] = null;
  private lastStatus: SyncStatus | undefined;
  private cancelRetry: (() => void) | undefined;
  private isStarted = false;
  private isInForeground = false;
  private interruptions = 0;

  constructor(private readonly options: EngineOptions) {
    this.exchange = new Exchange(options.books.journal, options, (page) => this.notePage(page));
    options.books.onSave(() => {
      if (this.isStarted) void this.sync();
    });
  }

  /** Call at launch and on return to the foreground. */
  start(): void {
    this.isStarted = this.isInForeground = true;
    void this.sync();
  }

  /** Call on going to the background. Saves still go up, but no call is held open for news. */
  stopListening(): void {
    this.isInForeground = false;
    this.interruptListening();
  }

  /** Starts nothing more. Resolves when the round that is under way has ended. */
  stop(): Promise<void> {
    this.isStarted = false;
    this.cancelRetry?.();
    this.stopListening();
    return this.inTurn(async () => {});
  }

  /** Call on reconnect: a call that was held open on the old network may never end. */
  wake(): void {
    if (!this.isStarted) return;
    this.failures = 0;
    this.interruptListening();
    void this.sync();
  }

  /** Pushes all that is saved by now and pulls the news. It never rejects: see `status`. */
  sync(): Promise<void> {
    if (this.nextRound) return this.nextRound;
    this.rounds++;
    this.nextRound = this.inTurn(async () => {
      this.nextRound = undefined;
      this.cancelRetry?.();
      const { lock = (work) => work() } = this.options;
      try {
        await lock(() => this.round());
        this.failure = undefined;
        void this.listen();
      } catch (error) {
        this.fail(error);
      }
      this.rounds--;
      this.notify();
    });
    this.notify();
    return this.nextRound;
  }

  /** The same object until something in it changes. */
  status = (): SyncStatus => {
    const { books } = this.options;
    const rejected = books.rejected().length;
    const pending = books.pendingCount() - rejected;
    const status: SyncStatus = {
      state: this.state(pending),
      error: this.failure?.message ?? null,
      pending,
      rejected,
      downloaded: books.journal.state.progress.downloaded,
      download: this.download,
    };
    if (!this.lastStatus || !dequal(status, this.lastStatus)) this.lastStatus = status;
    return this.lastStatus;
  };

  subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.options.books.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      unsubscribe();
    };
  };

  private async round(): Promise<void> {
    const { books } = this.options;
    await books.journal.catchUp();
    // Pulling first sets the clock, and keeps saves made offline from counting as perhaps sent.
    let isPulled = !this.isInTouch;
    if (isPulled) await this.exchange.pullAll();
    this.isInTouch = true;
    if (this.shouldRetryRejected) await books.retryRejected();
    this.shouldRetryRejected = false;

    while (await this.exchange.pushBatch()) {
      isPulled = false;
      this.failures = 0;
    }
    if (!isPulled) await this.exchange.pullAll();
  }

  private async listen(): Promise<void> {
    if (this.isListening) return;
    this.isListening = true;
    while (this.isInForeground && !this.failure) {
      const { interruptions } = this;
      try {
        const takeIn = await this.exchange.listen(LISTEN_SECONDS);
        const wasAll = await this.inTurn(takeIn);
        this.failures = 0;
        // Another tab may have closed before sending its saves.
        const hasWork = !wasAll || this.status().pending > 0;
        if (this.isStarted && (hasWork || this.shouldRetryRejected)) await this.sync();
      } catch (error) {
        if (interruptions === this.interruptions) this.fail(error);
      }
    }
    this.isListening = false;
  }

  private interruptListening(): void {
    this.interruptions++;
    this.options.transport.stopWaiting();
  }

  private fail(error: unknown): void {
    this.failure = error instanceof Error ? error : new Error(String(error));
    this.isInTouch = false;
    this.cancelRetry?.();
    if (this.isStarted) {
      const delay = retryDelayMs(++this.failures, this.options.random);
      this.cancelRetry = this.options.clock.setTimer(() => void this.sync(), delay);
    }
    this.notify();
  }

  private notePage({ changes, packed, has_more, row_count }: PullResponse): void {
    // A new profile may bring a plan that allows what was rejected.
    if ('profiles' in (packed ?? changes)) this.shouldRetryRejected = true;
    const received = this.options.books.journal.state.size;
    this.download = has_more ? { received, total: row_count } : null;
    this.notify();
  }

  private state(pending: number): SyncStatus['state'] {
    const { failure } = this;
    if (!failure) return this.rounds > 0 || pending > 0 || !this.isInTouch ? 'syncing' : 'synced';
    if (failure instanceof UpdateNeeded) return `old-${failure.side}`;
    return failure instanceof TransportError && !failure.status ? 'offline' : 'failing';
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
