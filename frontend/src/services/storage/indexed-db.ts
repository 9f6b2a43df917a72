import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

/** Opens a database that every tab shares, with a channel on which they tell of their writes. */
export async function openShared<Schema extends DBSchema>(
  name: string,
  createStores: (db: IDBPDatabase<Schema>) => void,
) {
  const db: IDBPDatabase<Schema> = await openDB<Schema>(name, 1, {
    upgrade: createStores,
    // Another tab is signing out, and cannot wipe the database while this one holds it open.
    blocking: () => db.close(),
  });
  const channel = new BroadcastChannel(name);

  return {
    db,
    announce: () => channel.postMessage(null),
    watch(listener: () => void) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
    async close() {
      channel.close();
      db.close();
    },
  };
}

/** Makes a commit wait for the disk. */
export const DURABLE: IDBTransactionOptions = { durability: 'strict' };
