import type { JournalRecord } from '@bookkeeping/core/sync';

import { eraseDatabase, inTransaction, openDurable } from './sqlite';
import { writing } from './storage-error';
import type { Journal } from './stores';

const SCHEMA =
  'CREATE TABLE IF NOT EXISTS journal (position INTEGER PRIMARY KEY, text TEXT NOT NULL)';

export async function openJournal(name: string): Promise<Journal> {
  const db = await openDurable(`books-${name}`, SCHEMA);

  async function append(after: number, texts: string[], dropEarlier: boolean) {
    const last = await db.getFirstAsync<{ position: number | null }>(
      'SELECT max(position) AS position FROM journal',
    );
    if ((last?.position ?? 0) !== after) return false;

    await inTransaction(db, async () => {
      for (const [index, text] of texts.entries()) {
        await db.runAsync('INSERT INTO journal VALUES (?, ?)', after + 1 + index, text);
      }
      if (dropEarlier) await db.runAsync('DELETE FROM journal WHERE position <= ?', after);
    });
    return true;
  }

  return {
    readAfter: (position) =>
      db.getAllAsync<JournalRecord>(
        'SELECT position, text FROM journal WHERE position > ? ORDER BY position',
        position,
      ),
    append: (after, texts, { dropEarlier }) => writing(() => append(after, texts, dropEarlier)),
    close: () => db.closeAsync(),
  };
}

export const eraseJournal = (name: string) => eraseDatabase(`books-${name}`);
