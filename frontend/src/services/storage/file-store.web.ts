import { deleteDB, type DBSchema } from 'idb';

import type { MediaFile } from '@/api/multipart';

import { DURABLE, openShared } from './indexed-db';
import { writing } from './storage-error';
import type { FileStore } from './stores';

interface Schema extends DBSchema {
  files: { key: string; value: MediaFile };
  pending: { key: string; value: true };
}

export async function openFileStore(name: string): Promise<FileStore> {
  const { db, announce, watch, close } = await openShared<Schema>(`files-${name}`, (created) => {
    created.createObjectStore('files');
    created.createObjectStore('pending');
  });
  const uris = new Map<string, string>();
  const read = async (key: string) => (await db.get('files', key)) ?? null;

  return {
    write: (key, { bytes, type }, { pending }) =>
      writing(async () => {
        // A copy of what the server has need not wait for the disk.
        const options = pending ? DURABLE : { durability: 'relaxed' as const };
        const transaction = db.transaction(['files', 'pending'], 'readwrite', options);
        await Promise.all([
          transaction.objectStore('files').put({ bytes, type }, key),
          pending && transaction.objectStore('pending').put(true, key),
          transaction.done,
        ]);
        if (pending) announce();
      }),
    read,
    async uriOf(key) {
      const file = uris.has(key) ? null : await read(key);
      if (file) {
        const blob = new Blob([new Uint8Array(file.bytes)], { type: file.type });
        uris.set(key, URL.createObjectURL(blob));
      }
      return uris.get(key) ?? null;
    },
    pendingKeys: () => db.getAllKeys('pending'),
    async clearPending(key) {
      await db.delete('pending', key);
      announce();
    },
    async markAllPending() {
      const keys = await db.getAllKeys('files');
      const { store, done } = db.transaction('pending', 'readwrite', DURABLE);
      await Promise.all([...keys.map((key) => store.put(true, key)), done]);
      announce();
    },
    watch,
    close() {
      uris.forEach((uri) => URL.revokeObjectURL(uri));
      return close();
    },
  };
}

export const eraseFileStore = (name: string) => deleteDB(`files-${name}`);
