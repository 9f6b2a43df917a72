import type { MediaFile } from '@/api/multipart';
import type { SyncStorage } from '@bookkeeping/core/sync';

export interface Journal extends SyncStorage {
  close(): Promise<void>;
}

/** Files that are waiting to go up, and those kept for use offline. */
export interface FileStore {
  write(key: string, file: MediaFile, state: { pending: boolean }): Promise<void>;
  read(key: string): Promise<MediaFile | null>;
  /** An address that an image view can show. */
  uriOf(key: string): Promise<string | null>;
  pendingKeys(): Promise<string[]>;
  clearPending(key: string): Promise<void>;
  markAllPending(): Promise<void>;
  /** Calls back when another tab has changed what is pending. */
  watch?(listener: () => void): () => void;
  close(): Promise<void>;
}
