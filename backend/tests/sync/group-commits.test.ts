import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { groupCommits } from '../../src/db/group-commits';
import { sqliteDialect } from '../../src/db/sqlite';

async function openNotes() {
  const database = new Kysely({ dialect: await sqliteDialect(':memory:') });
  onTestFinished(() => database.destroy());
  await sql`create table notes (text)`.execute(database);
  const notes = async () => (await sql`select text from notes`.execute(database)).rows;
  return { commit: groupCommits(database), notes };
}

const add = (text) => (db) => db.insertInto('notes').values({ text }).execute();

test('writes that arrive together share one transaction, and each gets its own result', async () => {
  const { commit } = await openNotes();
  const [first, second] = await Promise.all(
    ['a', 'b'].map((name) => commit(async (db) => ({ name, db }))),
  );
  expect([first.name, second.name]).toEqual(['a', 'b']);
  expect(first.db).toBe(second.db);
});

test('a write that fails leaves nothing, and the others are stored once', async () => {
  const { commit, notes } = await openNotes();
  const failing = (db) => add('b')(db).then(() => Promise.reject(new Error('No')));
  const outcomes = await Promise.allSettled([add('a'), failing, add('c')].map(commit));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await notes()).toEqual([{ text: 'a' }, { text: 'c' }]);
});
