import { randomUUID } from 'node:crypto';

import { totalsOf } from '../..';
import { read } from '../../../files/testing/files';
import { finish, live, TABLE_NAMES } from '../../../model';
import { makeBooks, openDevice } from '../../../testing';
import { importChanges, planImport, readMovements, suggestedAccount, undoImport } from '../plan';

export const NOW = '2027-01-06T12:00:00.000Z';

/** Real books on a device, with the steps that a user takes on the import screen. */
export async function openImporter() {
  const store = (await openDevice({})).books;
  await store.save({ categories: makeBooks().categories });
  const books = () => Object.fromEntries(TABLE_NAMES.map((table) => [table, store.rows(table)]));

  return {
    books,
    save: (changes) => store.save(changes),
    entries: () => live(store.rows('entries')),
    totals: () => [totalsOf(books()).income_cents, totalsOf(books()).expense_cents],
    undo: (id) => store.save(undoImport(books(), store.find('imports', id), NOW)),

    suggestedName(content) {
      const file = read(content);
      const { movements } = finish(readMovements(file, { ...file, account: '' }));
      return suggestedAccount(books(), file, movements);
    },

    async add(account, content, { timeZone, keepsRepeats, ...corrections } = {}) {
      const file = read(content, timeZone);
      const reading = {
        account,
        layout: file.layout,
        mapping: { ...file.mapping, ...corrections },
      };
      const { movements } = finish(readMovements(file, reading));
      const plan = planImport(books(), movements, reading, keepsRepeats);
      if (plan.fresh.length === 0) return undefined;
      const draft = { ...reading, id: randomUUID(), file_name: 'file.csv', imported_at: NOW };
      await store.save(finish(importChanges(books(), plan, draft)));
      return draft.id;
    },
  };
}
