import { AppState } from 'react-native';

import type { Api } from '@/api/http';
import { createMediaApi } from '@/api/media-api';
import { createSyncTransport } from '@/api/sync-transport';
import { derivedId } from '@bookkeeping/core/model';
import { LocalBooks, SyncEngine } from '@bookkeeping/core/sync';

import { systemClock as clock } from '../clock';
import { eraseTemporaryFiles } from '../files';
import { MediaLibrary } from '../media-library';
import { onReconnect } from '../network';
import { eraseFileStore, openFileStore } from '../storage/file-store';
import { eraseJournal, openJournal } from '../storage/journal';
import { requestPersistence } from '../storage/persistence';
import { tabLock } from '../tab-lock';
import { deviceName } from './device-name';
import type { CopyOwner, SavedSession } from './saved-session';

/** One user's books and files on this device, kept in step with the server until closed. */
export interface OpenSession {
  saved: SavedSession;
  api: Api;
  books: LocalBooks;
  engine: SyncEngine;
  media: MediaLibrary;
  /** How many rows and files exist on this device alone. */
  unsentCount(): number;
  close(): Promise<void>;
}

/** A local copy belongs to one user on one server, so nobody else is ever shown or sent it. */
const copyName = ({ server, userId }: CopyOwner) => derivedId('local copy', server, userId);

/** Syncs at launch, on reconnect and on return to the foreground. Returns the way to stop. */
function keepInStep(server: string, engine: SyncEngine, media: MediaLibrary) {
  const resume = () => {
    engine.start();
    media.wake();
  };
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') resume();
    if (state === 'background') engine.stopListening();
  });
  const stopWatching = onReconnect(server, () => {
    engine.wake();
    media.wake();
  });
  resume();
  // A browser has few connections to one server, and hidden tabs must not hold them all.
  if (AppState.currentState === 'background') engine.stopListening();

  return () => {
    appState.remove();
    stopWatching();
    void engine.stop();
  };
}

export async function openSession(saved: SavedSession, api: Api): Promise<OpenSession> {
  const name = copyName(saved);
  const random = Math.random;
  const closing = new AbortController();
  api.defaults.signal = closing.signal;
  const [journal, files] = await Promise.all([openJournal(name), openFileStore(name)]);
  const [books, media] = await Promise.all([
    LocalBooks.open({ storage: journal, clock, random }),
    MediaLibrary.open(files, createMediaApi(api), tabLock(`upload-${name}`)),
  ]);
  const engine = new SyncEngine({
    books,
    transport: createSyncTransport(api, deviceName()),
    clock,
    random,
    lock: tabLock(`sync-${name}`),
    onRefill: () => media.requeueAll(),
  });
  const stop = keepInStep(saved.server, engine, media);
  void requestPersistence();

  async function close() {
    stop();
    closing.abort();
    await books.close();
    await Promise.all([journal.close(), media.close()]);
  }

  const unsentCount = () => books.pendingCount() + media.queued().length;

  return { saved, api, books, engine, media, unsentCount, close };
}

export async function eraseLocalCopy(saved: CopyOwner) {
  await eraseJournal(copyName(saved));
  await eraseFileStore(copyName(saved));
  eraseTemporaryFiles();
}
