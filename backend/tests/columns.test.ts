import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { TABLE_NAMES } from '@bookkeeping/core/model';
import { makeRow } from '@bookkeeping/core/testing';

import { COLUMNS } from '../src/db/books/columns';
import { startTestServer } from '../testing';

const server = await startTestServer();
afterAll(server.stop);

test.each(TABLE_NAMES)('a migration gives every field of %s its column', async (table) => {
  const tables = await server.context.db.introspection.getTables();
  const columns = tables.find(({ name }) => name === table)?.columns.map(({ name }) => name);
  expect(COLUMNS[table].names.filter((name) => !columns?.includes(name))).toEqual([]);
});

test('a row that is older than a column reads as the default, and can be edited', async () => {
  const user = await server.signUp();
  const entry = makeRow('entries');
  await user.post('/sync', { changes: { entries: [entry, makeRow('entries')] } });
  await sql`update entries set business_pct = null, reviewed = null where id = ${entry.id}`.execute(
    server.context.db,
  );

  const pulled = async () =>
    (await user.get('/sync')).body.changes.entries.find(({ id }) => id === entry.id);
  expect(await pulled()).toMatchObject(entry);
  const edit = { id: entry.id, updated_at: '2026-02-01T00:00:00.000Z', note: 'Edited' };
  await user.post('/sync', { changes: { entries: [edit] } });
  expect(await pulled()).toMatchObject({ note: 'Edited', business_pct: 100, reviewed: true });
});

test.each([
  ['Same', 'Same'],
  ['a,b', 'a,b'],
  [null, ',null,'],
])('a column of %j and %j is read back as it was written', async (...notes) => {
  const user = await server.signUp();
  const entries = notes.map((note) => makeRow('entries', { note }));
  await user.post('/sync', { changes: { entries } });
  await sql`update entries set reviewed = null where user_id = ${user.userId}`.execute(
    server.context.db,
  );
  expect((await user.get('/sync')).body.changes.entries).toMatchObject(entries);
});
