import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { CATEGORY_IDS, DEFAULT_CATEGORIES } from '@bookkeeping/core/books';
import { TABLE_NAMES } from '@bookkeeping/core/model';
import { StandInServer } from '@bookkeeping/core/sync/server';
import { pushSteps } from '@bookkeeping/core/sync/server/steps';
import { makeRow, ManualClock } from '@bookkeeping/core/testing';

import { httpTransport, NOW, pullEntries, scriptEntry } from './support';
import { startTestServer } from '../../testing';

let server;
beforeAll(async () => void (server = await startTestServer({ now: NOW })));
afterAll(() => server.stop());

const SERVERS = {
  async backend() {
    const user = await server.signUp();
    return { userId: user.userId, transport: httpTransport(user) };
  },
  async 'stand-in'() {
    const userId = randomUUID();
    const clock = new ManualClock(NOW);
    return {
      userId,
      transport: new StandInServer({ userId, clock, epoch: 'first', steps: pushSteps() }),
    };
  },
};

const at = (hour: number) => `2026-03-01T${hour}:00:00.000Z`;

describe.each(Object.keys(SERVERS))('the %s', (name) => {
  let transport, userId;
  beforeEach(async () => void ({ transport, userId } = await SERVERS[name]()));

  const push = async (changes) => (await transport.push({ changes })).results;
  const pushEntry = (entry) => push({ entries: [entry] });
  const stored = async (table: string) => (await transport.pull({})).changes[table] ?? [];

  test('starts with the default categories, which a script can edit and send back', async () => {
    const categories = await stored('categories');
    expect(categories).toHaveLength(DEFAULT_CATEGORIES.length);
    const edited = { ...categories[0], name: 'Gigs', updated_at: '2026-03-02T12:00:50.000Z' };
    expect(await push({ categories: [edited] })).toEqual([]);
    expect(await stored('categories')).toContainEqual(expect.objectContaining({ name: 'Gigs' }));
  });

  test('gives back every field of every table', async () => {
    const lines = [{ description: 'Logo “é” 🎨', qty: 1.5, unit_cents: 3_333 }];
    const mapping = {
      source: 'bank',
      columns: { date: 0 },
      date_order: 'month_first',
      flip_signs: false,
    };
    const fields = {
      profiles: { id: userId, income_tax_rate: 100 / 3 },
      invoices: { lines, total_cents: 5_000 },
      receipts: { parsed_json: { total: [1, null] }, confidence: 0 },
      trips: { miles: 10, rate_cents_used: 72.5, deduction_cents: 725 },
      tax_years: { wages_cents: 9_999_999_999 },
      imports: {
        account: 'Chase',
        file_name: 'a.csv',
        imported_at: NOW,
        layout: 'a',
        mapping,
        account_id: userId,
      },
      accounts: { name: 'Chase', empty_months: ['2026-02'] },
      bucket_plans: {
        id: userId,
        needs_pct: 50,
        wants_pct: 15,
        savings_pct: 10,
        investments_pct: 5,
        taxes_pct: 20,
      },
    };
    for (const table of TABLE_NAMES.filter((each) => each !== 'conflicts')) {
      const row = makeRow(table, fields[table]);
      expect(await push({ [table]: [row] }), table).toEqual([]);
      expect((await stored(table)).find(({ id }) => id === row.id)).toMatchObject(row);
    }
  });

  test('a field left out takes its default on a create, and stays on an update', async () => {
    const entry = scriptEntry();
    await pushEntry({ ...entry, note: 'Toner', business_pct: 40 });
    expect(await pushEntry({ ...entry, updated_at: at(11), amount_cents: 5 })).toEqual([]);
    expect(await stored('entries')).toMatchObject([
      { amount_cents: 5, note: 'Toner', business_pct: 40, reviewed: true, user_id: userId },
    ]);
  });

  test('ignores the fields that only the server sets', async () => {
    const forged = {
      user_id: 'other',
      created_at: at(10),
      trial_started_at: '2030-01-01T00:00:00Z',
    };
    await push({
      profiles: [{ ...makeRow('profiles', { id: userId }), ...forged, pro_active: true }],
    });
    const [profile] = await stored('profiles');
    expect(profile).toMatchObject({ user_id: userId, pro_active: false });
    expect(profile.trial_started_at).toMatch(/^2026-03-02/);
  });

  test('with no rev the last write wins, a delete too, and no conflict is made', async () => {
    const entry = scriptEntry({ updated_at: at(11) });
    await pushEntry(entry);
    expect(await pushEntry(entry)).toEqual([]);
    expect(await pushEntry({ ...entry, updated_at: at(10), note: 'Old' })).toMatchObject([
      { table: 'entries', id: entry.id, status: 'superseded', row: { note: null } },
    ]);
    await pushEntry({ ...entry, updated_at: at(12), deleted_at: at(12) });
    expect(await stored('entries')).toMatchObject([{ deleted_at: at(12) }]);
    expect(await stored('conflicts')).toEqual([]);
  });

  test.each(['first', 'last'])('keeps the loser once when the winner comes %s', async (order) => {
    const base = scriptEntry({ rev: 'a' });
    const loser = { ...base, rev: 'z', revs: ['a'], updated_at: at(11), note: 'Loser' };
    const winner = { ...base, rev: 'c', revs: ['a'], updated_at: at(12), note: 'Winner' };
    const rivals = order === 'first' ? [winner, loser] : [loser, winner];
    for (const row of [base, ...rivals, ...rivals, base]) await pushEntry(row);

    expect(await stored('entries')).toMatchObject([{ rev: 'c', note: 'Winner' }]);
    const conflicts = await stored('conflicts');
    expect(conflicts).toMatchObject([{ table: 'entries', row_id: base.id, lost: loser }]);
    expect(await pushEntry(loser)).toMatchObject([
      { status: 'superseded', row: { rev: 'c' }, conflict: conflicts[0] },
    ]);
    await push({ conflicts: [{ ...conflicts[0], lost: {}, deleted_at: NOW, rev: 'd' }] });
    await pushEntry(loser);
    expect(await stored('conflicts')).toMatchObject([{ deleted_at: NOW, lost: loser }]);
  });

  test('edits of different fields both stand, in a version that descends from both', async () => {
    const base = scriptEntry({ rev: 'a' });
    const noted = { ...base, rev: 'b', revs: ['a'], updated_at: at(12), note: 'Toner' };
    const named = { ...base, rev: 'c', revs: ['a'], updated_at: at(11), vendor: 'Ink Shop' };
    await push({ entries: [base, noted] });
    const [{ status, row }] = await pushEntry(named);
    expect(status).toBe('adjusted');
    expect(row).toMatchObject({ note: 'Toner', vendor: 'Ink Shop', revs: ['c', 'b', 'a'] });

    for (const retry of [base, noted, named]) await pushEntry(retry);
    expect([await stored('entries'), await stored('conflicts')]).toEqual([[row], []]);
  });

  test('a rival whose ancestor is unknown is a conflict of the whole row', async () => {
    const entry = scriptEntry();
    await pushEntry({ ...entry, rev: 'a', note: 'Toner' });
    await pushEntry({ ...entry, rev: 'c', revs: ['b'], updated_at: at(11), note: null });
    expect(await stored('conflicts')).toMatchObject([{ lost: { note: 'Toner' }, fields: null }]);
  });

  test('equal stamps go to the greater rev', async () => {
    const entry = scriptEntry();
    for (const rev of ['b', 'c', 'a']) await pushEntry({ ...entry, rev, note: rev });
    expect(await stored('entries')).toMatchObject([{ note: 'c' }]);
  });

  test('the same change made twice is no conflict, and nor is an edit of either', async () => {
    const entry = scriptEntry();
    await pushEntry({ ...entry, rev: 'a', updated_at: at(11) });
    await pushEntry({ ...entry, rev: 'b' });
    await pushEntry({ ...entry, rev: 'c', revs: ['b'], updated_at: at(12), note: 'Edited' });
    expect(await stored('entries')).toMatchObject([{ note: 'Edited' }]);
    expect(await stored('conflicts')).toEqual([]);
  });

  test('a stamp from the future, or older than its parent, is adjusted', async () => {
    const entry = scriptEntry({ rev: 'a', updated_at: '2028-01-01T00:00:00.000Z' });
    const [first] = await pushEntry(entry);
    expect(first.status).toBe('adjusted');
    expect(first.row.updated_at).toMatch(/^2026-03-02/);
    const [second] = await pushEntry({ ...entry, rev: 'b', revs: ['a'], updated_at: at(10) });
    expect(second).toMatchObject({ status: 'adjusted', row: { rev: 'b' } });
    expect(Date.parse(second.row.updated_at)).toBe(Date.parse(first.row.updated_at) + 1);
  });

  test('a create_only row replaces nothing, deleted or not, and makes no conflict', async () => {
    const entry = scriptEntry({ rev: 'a', deleted_at: at(10) });
    await pushEntry(entry);
    const again = { ...entry, rev: 'b', updated_at: at(12), deleted_at: null, create_only: true };
    expect(await pushEntry(again)).toMatchObject([{ status: 'superseded', row: { rev: 'a' } }]);
    expect(await stored('conflicts')).toEqual([]);
  });

  test('bad rows are rejected with reasons, and the rest is stored', async () => {
    const awaitingCategory = scriptEntry({ category_id: randomUUID() });
    const results = await push({
      entries: [scriptEntry({ amount_cents: 0 }), awaitingCategory, null],
      profiles: [makeRow('profiles')],
      conflicts: [makeRow('conflicts', { table: 'entries', row_id: CATEGORY_IDS.car, lost: {} })],
      pets: [{ id: 'rex' }],
    });
    expect(results.map(({ status }) => status)).toEqual(Array(5).fill('rejected'));
    expect(results[0].reason).toBe('Amount: Must be more than $0');
    expect(await stored('entries')).toMatchObject([awaitingCategory]);
  });

  test('an old edit pushed late reaches a reader that waits past its stamp', async () => {
    const { cursor } = await pullEntries(transport);
    const waiting = transport.pull({ since: cursor, wait: 50 });
    const monday = scriptEntry({ updated_at: '2026-02-23T09:00:00.000Z' });
    await pushEntry(monday);
    const page = await waiting;
    expect(page.changes).toMatchObject({ entries: [monday] });
    expect((await transport.pull({ since: page.cursor })).changes).toEqual({});
  });
});
