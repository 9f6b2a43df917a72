import { Directory, File, Paths } from 'expo-file-system';

import { derivedId } from '@bookkeeping/core/model';

import { eraseDatabase, openDurable } from './sqlite';
import { writing } from './storage-error';
import type { FileStore } from './stores';

const SCHEMA = `CREATE TABLE IF NOT EXISTS files (
  key TEXT PRIMARY KEY, type TEXT NOT NULL, pending INTEGER NOT NULL
)`;

const folderOf = (name: string) => new Directory(Paths.document, `files-${name}`);

/** Keeps the bytes in the app's document folder. A file is listed only once it is whole. */
export async function openFileStore(name: string): Promise<FileStore> {
  const db = await openDurable(`files-${name}`, SCHEMA);
  const folder = folderOf(name);
  folder.create({ idempotent: true, intermediates: true });

  // A key is any text that a row holds, so it is never used as a path.
  const fileOf = (key: string) => new File(folder, derivedId('file', key));
  const listing = (key: string) =>
    db.getFirstAsync<{ type: string }>('SELECT type FROM files WHERE key = ?', key);

  return {
    write: (key, { bytes, type }, { pending }) =>
      writing(async () => {
        fileOf(key).write(bytes);
        await db.runAsync('REPLACE INTO files VALUES (?, ?, ?)', key, type, Number(pending));
      }),
    async read(key) {
      const listed = await listing(key);
      return listed && { bytes: await fileOf(key).bytes(), type: listed.type };
    },
    uriOf: async (key) => (await listing(key)) && fileOf(key).uri,
    async pendingKeys() {
      const rows = await db.getAllAsync<{ key: string }>('SELECT key FROM files WHERE pending');
      return rows.map(({ key }) => key);
    },
    async clearPending(key) {
      await db.runAsync('UPDATE files SET pending = 0 WHERE key = ?', key);
    },
    markAllPending: () => db.execAsync('UPDATE files SET pending = 1'),
    close: () => db.closeAsync(),
  };
}

export async function eraseFileStore(name: string) {
  await eraseDatabase(`files-${name}`);
  const folder = folderOf(name);
  if (folder.exists) folder.delete();
}
