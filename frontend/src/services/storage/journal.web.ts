import { deleteDB, type DBSchema } from 'idb';

import type { JournalRecord } from '@bookkeeping/core/sync';

import { DURABLE, openShared } from './indexed-db';
import { writing } from './storage-error';
import type { Journal } from './stores';

interface Schema extends DBSchema {
  journal: { key: number; value: JournalRecord };
}

export async function openJournal(name: string): Promise<Journal> {
  const { db, announce, watch, close } = await openShared<Schema>(`books-${name}`, (created) =>
    created.createObjectStore('journal', { keyPath: 'position' }),
  );

  async function append(after: number, texts: string[], dropEarlier: boolean) {
    const { store, done } = db.transaction('journal', 'readwrite', DURABLE);
    const last = await store.openKeyCursor(null, 'prev');
    if ((last?.key ?? 0) !== after) return false;

    await Promise.all([
      ...texts.map((text, index) => store.add({ position: after + 1 + index, text })),
      dropEarlier && store.delete(IDBKeyRange.upperBound(after)),
      done,
    ]);
    announce();
    return true;
  }

  return {
    readAfter: (position) => db.getAll('journal', IDBKeyRange.lowerBound(position, true)),
    append: (after, texts, { dropEarlier }) => writing(() => append(after, texts, dropEarlier)),
    watch,
    close,
  };
}

export const eraseJournal = (name: string) => deleteDB(`books-${name}`);
