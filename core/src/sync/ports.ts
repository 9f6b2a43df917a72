// What sync needs from a device.
import type { PullQuery, PullResponse, PushRequest, PushResponse } from './wire';

export interface JournalRecord {
  position: number;
  text: string;
}

/**
 * The local copy on disk: numbered texts, only ever added at the end. A save is one small record
 * and a downloaded page is one large one, so neither rewrites anything. Tabs that share a journal
 * cannot overwrite each other, because only one of them can take the next position.
 */
export interface SyncStorage {
  /** The records past a position, in order. */
  readAfter(position: number): Promise<JournalRecord[]>;
  /**
   * In one durable transaction: if the highest position is `after` (0 when there is none), stores
   * the texts at the next positions, and with `dropEarlier` deletes all before them. Otherwise it
   * stores nothing and gives false. It rejects with an error whose message is fit to show.
   */
  append(after: number, texts: string[], options: { dropEarlier: boolean }): Promise<boolean>;
  /** Calls back when another tab has appended. */
  watch?(listener: () => void): () => void;
}

/** Calls reject with a `TransportError`. */
export interface SyncTransport {
  push(request: PushRequest): Promise<PushResponse>;
  pull(query: PullQuery): Promise<PullResponse>;
  /** Makes the pulls that are being held open reject now. */
  stopWaiting(): void;
}

export class TransportError extends Error {
  constructor(
    message: string,
    /** The HTTP status, if the server answered at all. */
    readonly status?: number,
  ) {
    super(message);
  }
}

export interface SyncClock {
  /** Milliseconds since 1970, however wrong. */
  now(): number;
  /** Gives a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

/** Runs one piece of work at a time across tabs. It spares requests; no data depends on it. */
export type SyncLock = <T>(work: () => Promise<T>) => Promise<T>;
