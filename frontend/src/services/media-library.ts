import { ApiError } from '@/api/api-error';
import { mediaFileSchema, type MediaApi } from '@/api/media-api';
import type { MediaFile } from '@/api/multipart';
import { retryDelayMs, serially, type SyncLock } from '@bookkeeping/core/sync';

import { newId } from './ids';
import { Listeners } from './listeners';
import type { FileStore } from './storage/stores';

export interface QueuedFile {
  key: string;
  /** Why the server last refused it. */
  refusal?: string;
}

/**
 * The user's files. A new one is stored on the device first and stays queued until the server has
 * it; one from another device is downloaded when first used, and kept.
 */
export class MediaLibrary {
  private queue: readonly QueuedFile[] = [];
  private readonly refusals = new Map<string, string>();
  private readonly listeners = new Listeners();
  private readonly unwatch?: () => void;
  private readonly inTurn = serially();
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isClosed = false;

  private constructor(
    private readonly files: FileStore,
    private readonly api: MediaApi,
    private readonly lock: SyncLock,
  ) {
    this.unwatch = files.watch?.(() => void this.readQueue());
  }

  static async open(files: FileStore, api: MediaApi, lock: SyncLock) {
    const library = new MediaLibrary(files, api, lock);
    await library.readQueue();
    return library;
  }

  /** Gives the file's key, which a row may hold at once, online or not. */
  add = async (file: MediaFile, key = newId()): Promise<string> => {
    await this.files.write(key, file, { pending: true });
    await this.readQueue();
    this.wake();
    return key;
  };

  /** `waitFor` starts a download that is needed, and may give up on it. */
  read = async (key: string, waitFor = (download: () => Promise<MediaFile>) => download()) => {
    const stored = await this.files.read(key);
    // Release 1.0.0 could keep a Wi-Fi sign-in page in a file's place.
    if (stored && mediaFileSchema.safeParse(stored).success) return stored;
    const file = await waitFor(() => this.api.download(key));
    // A full device only costs the offline copy.
    await this.files.write(key, file, { pending: false }).catch(() => {});
    return file;
  };

  async uriOf(key: string): Promise<string | null> {
    await this.read(key);
    return this.files.uriOf(key);
  }

  /** The same array for as long as the queue has not changed. */
  queued = () => this.queue;

  subscribe = this.listeners.add;

  /** Stops trying to upload a file. It stays on this device. */
  async dequeue(key: string) {
    await this.files.clearPending(key);
    this.refusals.delete(key);
    await this.readQueue();
  }

  /** For a server that was restored from a backup, and may lack any of the files. */
  async requeueAll() {
    await this.files.markAllPending();
    await this.readQueue();
    this.wake();
  }

  /** Uploads what is queued, without waiting for the next retry. */
  wake() {
    void this.inTurn(async () => {
      clearTimeout(this.retry);
      if (this.isClosed || this.queue.length === 0) return;
      // Whatever went wrong, the file is still queued, and that is what schedules the retry.
      await this.lock(() => this.uploadQueued()).catch(() => {});
      // A refused file waits for the next wake, so that it does not use up a data plan.
      if (this.isClosed || this.queue.every(({ refusal }) => refusal)) this.failures = 0;
      else this.retry = setTimeout(() => this.wake(), retryDelayMs(++this.failures, Math.random));
    });
  }

  close() {
    this.isClosed = true;
    clearTimeout(this.retry);
    this.unwatch?.();
    return this.files.close();
  }

  private async uploadQueued() {
    await this.readQueue();
    for (const { key } of this.queue) {
      const file = await this.files.read(key);
      try {
        if (file) await this.api.upload(key, file);
        await this.dequeue(key);
      } catch (error) {
        if (!(error instanceof ApiError && error.isRefusal)) throw error;
        // One refused file holds up no other.
        this.refusals.set(key, error.message);
        await this.readQueue();
      }
    }
  }

  private async readQueue() {
    const keys = await this.files.pendingKeys();
    this.queue = keys.map((key) => ({ key, refusal: this.refusals.get(key) }));
    this.listeners.notify();
  }
}
