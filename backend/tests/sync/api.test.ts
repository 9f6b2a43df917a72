import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { TABLE_NAMES, TABLE_SCHEMAS } from '@bookkeeping/core/model';
import { makeRow } from '@bookkeeping/core/testing';

import { httpTransport, NOW, pullEntries, scriptEntries, scriptEntry } from './support';
import { PASSWORD, startTestServer } from '../../testing';

let server;
beforeAll(async () => void (server = await startTestServer({ now: NOW })));
afterAll(() => server.stop());

test('one account can neither read nor change the rows of another', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const entry = scriptEntry({ note: 'Private' });
  await owner.post('/sync', { changes: { entries: [entry] } });

  const forged = { ...entry, note: 'Forged', user_id: owner.userId, updated_at: NOW };
  const profiles = [makeRow('profiles', { id: owner.userId })];
  const pushed = await other.post('/sync', { changes: { entries: [forged], profiles } });
  expect(JSON.stringify([pushed.body, (await other.get('/sync')).body])).not.toContain('Private');
  const { changes } = (await owner.get('/sync')).body;
  expect(changes.entries).toMatchObject([{ note: 'Private' }]);
  expect(changes.profiles).toBeUndefined();
  expect((await server.get('/sync')).status).toBe(401);
  expect((await server.post('/sync', { changes: {} })).status).toBe(401);
});

test('takes 5,000 rows in a call and no more, and pages them all back', async () => {
  const user = await server.signUp();
  const push = (count) => user.post('/sync', { changes: { entries: scriptEntries(count) } });
  expect((await push(5_001)).body.error.message).toBe('Send at most 5,000 rows in one call.');
  await push(5_000);
  await push(10);
  const { has_more, row_count, changes } = (await user.get('/sync')).body;
  expect([has_more, row_count - changes.categories.length]).toEqual([true, 5_010]);
  expect((await pullEntries(httpTransport(user))).entries.size).toBe(5_010);
});

test('a row that is saved between two pages comes with that download', async () => {
  const user = await server.signUp();
  const push = (count) => user.post('/sync', { changes: { entries: scriptEntries(count) } });
  await push(2_000);
  await push(1);
  const first = (await user.get('/sync')).body;
  expect(first.has_more).toBe(true);

  await push(1);
  expect((await user.get(`/sync?since=${first.cursor}`)).body.changes.entries).toHaveLength(2);
});

test('a wait with no news ends empty', async () => {
  const transport = httpTransport(await server.signUp());
  const { cursor } = await transport.pull();
  const page = await transport.pull({ since: cursor, wait: 0.05 });
  expect([page.changes, page.cursor, page.has_more]).toEqual([{}, cursor, false]);
});

test('a device that is signed out while it waits gets no news', async () => {
  const lost = await server.signUp();
  const owner = await server.signIn(lost.email);
  const { cursor } = (await lost.get('/sync')).body;
  const pull = vi.spyOn(server.context.books, 'pull');
  const waiting = lost.get(`/sync?since=${cursor}&wait=60`);
  await expect.poll(() => pull.mock.calls, { timeout: 20_000 }).toHaveLength(1);
  pull.mockRestore();

  await owner.put('/account/password', { current_password: PASSWORD, password: 'a new password' });
  await owner.post('/sync', { changes: { entries: scriptEntries(1) } });
  expect((await waiting).status).toBe(401);
});

test('a server that was never restored holds a refill to the plan', async () => {
  const user = await server.signUp();
  await user.post('/sync', { changes: { profiles: [makeRow('profiles', { id: user.userId })] } });
  server.advanceClock(20 * 86_400_000);
  const trips = [makeRow('trips', { updated_at: '2026-03-21T00:00:00.000Z' })];
  const signedIn = await server.signIn(user.email);
  const { body } = await signedIn.post('/sync', { changes: { trips }, refill: true });
  expect(body.results).toMatchObject([{ status: 'rejected' }]);
});

test('no push or query, however wrong, gives a 500 or spoils later pulls', async () => {
  const user = await server.signUp();
  const awkward = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\0',
      '\ud800',
      '',
      'origin',
      user.userId,
      NOW,
      1e308,
      2 ** 53,
      -0,
      0.5,
      99_999_999,
      true,
      null,
    ),
    fc.constantFrom(
      '0000-01-01T00:00:00+23:59',
      '9999-12-31T23:59:59-23:59',
      '2199-12-31',
      '1970-01-01',
      'paid',
      'weekly',
    ),
  );
  const rowOf = (table) => {
    const names = [...Object.keys(TABLE_SCHEMAS[table].shape), 'create_only', 'constructor'];
    const valid = ['imports', 'conflicts', 'bucket_plans'].includes(table) ? {} : makeRow(table);
    const id = table === 'profiles' ? user.userId : valid.id;
    const spoiled = fc.dictionary(fc.constantFrom(...names), awkward, { maxKeys: 2 });
    const version = fc.record({ rev: fc.string({ maxLength: 2 }) });
    return fc.tuple(version, spoiled).map(([rev, fields]) => ({ ...valid, id, ...rev, ...fields }));
  };
  const changes = fc.record(
    Object.fromEntries(
      TABLE_NAMES.map((table) => [table, fc.array(rowOf(table), { maxLength: 4 })]),
    ),
  );
  const body = fc.oneof(
    { weight: 4, arbitrary: fc.record({ changes }) },
    fc.record({ changes: awkward }),
    awkward,
  );

  await fc.assert(
    fc.asyncProperty(body, awkward, async (sent, since) => {
      expect([200, 400]).toContain((await user.post('/sync', sent)).status);
      const query = new URLSearchParams({
        since: typeof since === 'string' ? since : JSON.stringify(since),
      });
      expect([200, 400]).toContain((await user.get(`/sync?${query}`)).status);
    }),
    { numRuns: 200, endOnFailure: true },
  );
  expect((await user.get('/sync')).body.changes.conflicts.length).toBeGreaterThan(0);
});

test('a value nested past all reason is rejected', async () => {
  const { tokens } = await server.signUp();
  const body = JSON.stringify({
    changes: { receipts: [makeRow('receipts', { parsed_json: 'deep' })] },
  });
  for (const depth of [2_000, 20_000]) {
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${tokens.access_token}`,
        'content-type': 'application/json',
      },
      body: body.replace('"deep"', '['.repeat(depth) + ']'.repeat(depth)),
    });
    expect(await response.json()).toMatchObject({ results: [{ status: 'rejected' }] });
  }
});
