import { beforeEach, expect, test, vi } from 'vitest';

import { keepVersion, openConflicts, TransportError } from '..';
import { UNDONE_AT } from '../../model';
import { makeRow, ManualClock, MemoryStorage, openDevice } from '../../testing';
import { StandInServer } from '../server';

const NOW = '2026-03-02T12:00:00.000Z';

let server, transport;
beforeEach(() => {
  server = new StandInServer({ userId: 'user', clock: new ManualClock(), epoch: 'first' });
  transport = {
    push: vi.fn((request) => server.push(request)),
    pull: vi.fn((query) => server.pull(query)),
    stopWaiting: () => server.stopWaiting(),
  };
});

const only = (books) => books.rows('entries')[0];
const offline = () => Promise.reject(new TransportError('Offline'));

async function deviceWithEntry(options?) {
  const device = await openDevice(transport, options);
  await device.books.save({ entries: [makeRow('entries')] });
  await device.engine.sync();
  return device;
}

test('a save that is invalid, or finds the disk full, changes nothing', async () => {
  const storage = new MemoryStorage();
  const { books } = await openDevice(transport, { storage });
  const entries = [makeRow('entries'), { ...makeRow('entries'), amount_cents: 0 }];
  await expect(books.save({ entries })).rejects.toThrow('Amount: Must be more than $0');
  vi.spyOn(storage, 'append').mockRejectedValueOnce(new Error('Storage is full'));
  await expect(books.save({ entries: [entries[0]] })).rejects.toThrow('Storage is full');
  expect(books.rows('entries')).toEqual([]);
});

test('an edit made during a push stays pending', async () => {
  const { books, engine } = await deviceWithEntry();
  await books.save({ entries: [{ ...only(books), note: 'First' }] });
  transport.push.mockImplementation(offline).mockImplementationOnce(async (request) => {
    await books.save({ entries: [{ ...only(books), note: 'Second' }] });
    return server.push(request);
  });
  await engine.sync();
  expect(only(books).note).toBe('Second');
  expect(books.isPending('entries', only(books).id)).toBe(true);
});

test('a form does not overwrite what another tab saved, and either can be kept', async () => {
  const storage = new MemoryStorage();
  const clock = new ManualClock();
  const { books, engine } = await deviceWithEntry({ storage, clock });
  const otherTab = await openDevice(transport, { storage, clock });
  const opened = only(books);
  await otherTab.books.save({ entries: [{ ...opened, note: 'Other tab' }] });
  clock.advance(1_000);
  await books.save({ entries: [{ ...opened, note: 'This tab' }] });
  await engine.sync();

  const [open] = openConflicts(books);
  expect(open).toMatchObject({ current: { note: 'This tab' }, lost: { note: 'Other tab' } });
  await books.save(keepVersion(books, open, 'lost', NOW));
  await engine.sync();
  expect([only(books).note, openConflicts(books)]).toEqual(['Other tab', []]);
});

test('undoing a delete, or 30 edits that each fail to go up, makes no conflict', async () => {
  const { books, engine } = await deviceWithEntry();
  const opened = only(books);
  await books.save({ entries: [{ ...opened, deleted_at: NOW }] });
  await engine.sync();
  await books.save({ entries: [opened] });
  for (let edit = 1; edit <= 30; edit++) {
    transport.push.mockImplementationOnce(offline);
    await engine.sync();
    await books.save({ entries: [{ ...only(books), amount_cents: edit }] });
  }
  await engine.sync();
  expect(only(books)).toMatchObject({ amount_cents: 30, deleted_at: null });
  expect([books.pendingCount(), books.rows('conflicts')]).toEqual([0, []]);
});

test('importing again brings back an undone import, but not a row that was deleted', async () => {
  const { books, engine } = await openDevice(transport);
  const entries = [makeRow('entries'), makeRow('entries')].map((row) => ({
    ...row,
    create_only: true,
  }));
  await books.save({ entries });
  await engine.sync();
  const [undone, deleted] = books.rows('entries');
  await books.save({
    entries: [
      { ...undone, deleted_at: UNDONE_AT },
      { ...deleted, deleted_at: NOW },
    ],
  });
  await engine.sync();
  await books.save({ entries });
  await engine.sync();
  const { changes } = await server.pull();
  expect(changes.entries.map(({ deleted_at }) => deleted_at)).toEqual([null, NOW]);
});

test('fields and tables of a newer release outlive edits, compaction and restarts', async () => {
  const splits = [
    { category_id: makeRow('categories').id, amount_cents: 100, business_pct: 100, tag: 'a' },
  ];
  const changes = {
    entries: [{ ...makeRow('entries'), splits, project: 'Atlas' }],
    projects: [{ id: 'atlas' }],
  };
  transport.pull.mockResolvedValueOnce({ ...(await server.pull()), changes });
  const [storage, clock] = [new MemoryStorage(), new ManualClock()];
  const { books, engine } = await openDevice(transport, { storage, clock });
  await engine.sync();
  for (let edit = 1; edit <= 2_100; edit++)
    await books.save({ entries: [{ ...only(books), note: `${edit}` }] });
  clock.advance(60_000);
  await books.close();
  expect(storage.records.length).toBeLessThan(10);

  const reopened = await openDevice(transport, { storage });
  expect(reopened.books.rows('projects')).toEqual(changes.projects);
  await reopened.engine.sync();
  const [sent] = transport.push.mock.calls[0][0].changes.entries;
  expect(sent).toMatchObject({ note: '2100', project: 'Atlas', splits });
});

test('a started device hears of a save on another with no timer', async () => {
  const [phone, web] = [await openDevice(transport), await openDevice(transport)];
  for (const { engine } of [phone, web]) engine.start();
  await web.engine.sync();
  await phone.books.save({ entries: [makeRow('entries')] });
  await vi.waitFor(() => expect(web.books.rows('entries')).toHaveLength(1));
  expect(web.engine.status().state).toBe('synced');
  for (const { engine } of [phone, web]) await engine.stop();
});

test('in the background a save still goes up, and no call is held open', async () => {
  const { books, engine } = await openDevice(transport);
  engine.start();
  engine.stopListening();
  await books.save({ entries: [makeRow('entries')] });
  await vi.waitFor(() => expect(engine.status()).toMatchObject({ state: 'synced', pending: 0 }));
  expect(transport.pull.mock.calls.filter(([{ wait }]) => wait)).toEqual([]);
  await engine.stop();
});

test('failures back off up to a minute, and a reconnect ends the wait', async () => {
  const clock = new ManualClock();
  const { engine } = await openDevice(transport, { clock, random: () => 0.5 });
  transport.pull.mockImplementation(offline);
  engine.start();
  const delays = [];
  while (delays.length < 8) {
    await engine.sync();
    delays.push(...clock.delays());
    clock.advance(delays.at(-1));
  }
  expect(delays).toEqual([750, 1_500, 3_000, 6_000, 12_000, 24_000, 45_000, 45_000]);

  transport.pull.mockReset();
  engine.wake();
  await vi.waitFor(() => expect(engine.status().state).toBe('synced'));
  await engine.stop();
});

test('a row too large for the server needs attention, and the others go up', async () => {
  transport.push.mockImplementation(async (request) => {
    if (JSON.stringify(request).includes('Huge')) throw new TransportError('Too large', 413);
    return server.push(request);
  });
  const { books, engine } = await openDevice(transport);
  await books.save({
    entries: ['a', 'Huge', 'b', 'c'].map((note) => makeRow('entries', { note })),
  });
  await engine.sync();
  expect(books.rejected()).toMatchObject([{ row: { note: 'Huge' } }]);
  expect((await server.pull()).changes.entries).toHaveLength(3);
});

test('a refill gets through a proxy that takes only small requests', async () => {
  const { books, engine } = await openDevice(transport);
  await books.save({ entries: Array.from({ length: 200 }, () => makeRow('entries')) });
  await engine.sync();

  server = new StandInServer({ userId: 'user', clock: new ManualClock(), epoch: 'restored' });
  transport.push.mockImplementation(async (request) => {
    if (JSON.stringify(request).length > 10_000) throw new TransportError('Too large', 413);
    return server.push(request);
  });
  await engine.sync();
  expect(engine.status()).toMatchObject({ state: 'synced', rejected: 0 });
  expect((await server.pull()).changes.entries).toHaveLength(200);
});

test('a long save tells its progress, and shows none of its rows until it has stored all', async () => {
  const { books } = await openDevice(transport);
  const entries = Array.from({ length: 1200 }, () => makeRow('entries'));
  const seen = [];
  const pace = async (share) => void seen.push([share > 0 && share < 1, books.rows('entries')]);

  const refused = books.save({ entries: [...entries, { id: 'bad' }] }, pace);
  await expect(refused).rejects.toThrow();
  await books.save({ entries }, pace);
  expect(seen.length).toBeGreaterThan(2);
  expect(seen).toEqual(seen.map(() => [true, []]));
  expect(books.rows('entries')).toHaveLength(1200);
});

test('a form that showed another tab’s version does not overwrite this tab’s earlier save', async () => {
  const [storage, clock] = [new MemoryStorage(), new ManualClock()];
  const { books, engine } = await deviceWithEntry({ storage, clock });
  const otherTab = await openDevice(transport, { storage, clock });
  const first = only(books);
  await books.save({ entries: [{ ...first, note: 'Both', vendor: 'This tab' }] });
  await otherTab.books.save({ entries: [{ ...first, note: 'Both' }] });
  await books.journal.catchUp();
  const opened = only(books);
  await engine.sync();

  await books.save({ entries: [{ ...opened, amount_cents: 7 }] });
  await engine.sync();
  expect(only(books)).toMatchObject({ note: 'Both', vendor: 'This tab', amount_cents: 7 });
});

test('a form that was left open keeps what its own tab has saved since', async () => {
  const { books, engine } = await deviceWithEntry();
  const opened = only(books);
  await books.save({ entries: [{ ...opened, vendor: 'From a list', note: 'From a list' }] });
  await engine.sync();
  await books.save({ entries: [{ ...only(books), business_pct: 60 }] });

  await books.save({ entries: [{ ...opened, note: 'From the form' }] });
  await engine.sync();
  expect(only(books)).toMatchObject({
    vendor: 'From a list',
    business_pct: 60,
    note: 'From the form',
  });
  expect(books.rows('conflicts')).toEqual([]);
});
