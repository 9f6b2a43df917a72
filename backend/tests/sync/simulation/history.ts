import { setImmediate as everythingSettles } from 'node:timers/promises';
import { expect } from 'vitest';

import { ledgerOf } from '@bookkeeping/core/books';
import { markUnpaid, nextInvoiceNumber, recordPayment } from '@bookkeeping/core/invoices';
import { byId, derivedId, NO_ROW_YET, TABLE_NAMES } from '@bookkeeping/core/model';
import { keepVersion, openConflicts } from '@bookkeeping/core/sync';
import { makeBooks, makeRow, MemoryStorage, seededRandom } from '@bookkeeping/core/testing';

import { SimulatedDevice } from './device';
import { Network } from './network';
import { NEWER_FIELD, olderApp } from './older-app';
import { simulatedServer } from './server';
import { expectSaleOnce, statementChanges } from './statements';
import { VALUE, WATCHED, Witness } from './witness';

const STEPS = 220;
const DAY_MS = 86_400_000;
const NOW = '2026-03-02T12:00:00.000Z';
const LINES = [{ description: 'Design', qty: 1, unit_cents: 50_000 }];

/** One seeded run of a phone, one with an older app, and two browser tabs with no lock between them. */
export async function runHistory(db, seed: number) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const server = await simulatedServer(db);
  const network = new Network(server);
  const witness = new Witness();
  const browser = new MemoryStorage();
  const deviceOn = (disk, transport = network.transport()) =>
    new SimulatedDevice(disk, transport, random);
  const older = deviceOn(new MemoryStorage(), olderApp(network.transport()));
  const devices = [deviceOn(new MemoryStorage()), older, deviceOn(browser), deviceOn(browser)];
  for (const device of devices) await device.restart();

  let backup = await server.backUp();
  let serial = 0;
  const plainEntries = ({ books }) =>
    books.rows('entries').filter(({ type }) => type === 'expense');

  /** A save counts from the moment it is on the disk, even if the device dies before saying so. */
  async function saveEntry(
    device,
    draft,
    { opened = draft, fields = someFields(device), more } = {},
  ) {
    const row = { ...draft };
    for (const field of fields) row[field] = `value ${++serial}.`;
    if (device.opened?.id === row.id) device.opened = undefined;
    void device.books.save({ ...more, entries: [row] });
    await everythingSettles();
    const isOnDisk = (value) => device.disk.records.some(({ text }) => text.includes(value));
    if (!isOnDisk(row[fields[0]])) return;
    if (opened.rev === null) witness.madeAnew(row.id, isOnDisk);
    witness.saved(row, opened, fields, opened.rev !== null && !server.hasSeen(opened));
  }

  function someFields(device) {
    const known = WATCHED.filter((field) => device !== older || field !== NEWER_FIELD);
    return [...new Set([pick(known), ...(random() < 0.3 ? [pick(known)] : [])])];
  }

  function edit(device, row) {
    // Without deletes, no conflict of a whole row can be excused.
    const deleted_at = seed % 2 === 1 && random() < 0.2 ? NOW : null;
    return row && saveEntry(device, { ...row, deleted_at });
  }

  /** Several devices may each make the first version of one row. */
  function create(device) {
    const id = derivedId('entry', pick(['shared', serial]));
    const { rev, revs, updated_at, ...row } = makeRow('entries', { id });
    return device.books.find('entries', id) ?? saveEntry(device, { ...row, ...NO_ROW_YET });
  }

  async function resolveConflict(device) {
    const open = pick(openConflicts(device.books).filter(({ lost }) => lost.type === 'expense'));
    if (!open) return;
    const fields = WATCHED.filter((field) => open.contested.includes(field));
    const side = fields.length > 0 && device !== older ? pick(['current', 'lost']) : 'current';
    const { entries, conflicts } = keepVersion(device.books, open, side, NOW);
    witness.givenUp(open.lost, open.conflict.fields ?? WATCHED);
    if (side === 'current') void device.books.save({ conflicts });
    else await saveEntry(device, entries[0], { opened: open.current, fields, more: { conflicts } });
  }

  function workOnInvoice({ books }) {
    const invoice = pick(books.rows('invoices'));
    const entries = books.rows('entries');
    if (!invoice || random() < 0.2) {
      const number = nextInvoiceNumber(books.rows('invoices'));
      const id = derivedId('invoice', ++serial);
      const status = pick(['draft', 'sent']);
      void books.save({ invoices: [makeRow('invoices', { id, number, status, lines: LINES })] });
    } else if (invoice.status === 'paid') void books.save(markUnpaid({ entries }, invoice));
    else void books.save(recordPayment(makeBooks({ entries }), invoice, { day: '2026-03-02' }));
  }

  /** Set against a payment, this can leave an unpaid invoice with its income entry. */
  function editInvoice({ books }) {
    const invoice = pick(books.rows('invoices'));
    if (invoice) void books.save({ invoices: [{ ...invoice, notes: `Edit ${++serial}` }] });
  }

  function workOnStatement({ books }) {
    const stamps = { now: NOW, newId: () => derivedId('import', 'file', ++serial) };
    void books.save(statementChanges(books, pick, stamps));
  }

  function createOnly({ books }) {
    const { rev, revs, updated_at, ...row } = makeRow('entries', {
      id: derivedId('import', pick([1, 2])),
    });
    void books.save({ entries: [{ ...row, note: 'imported', create_only: true }] });
  }

  /** A tab's push is answered only after its twin has pulled another device's edit of that row. */
  async function overtakeReply() {
    const [phone, , tab, twin] = devices;
    await network.drain();
    const row = pick(plainEntries(tab));
    if (!row) return;
    await edit(tab, row);
    await network.whileRepliesWait(async () => {
      await phone.restart();
      await network.drain();
      await edit(phone, phone.books.find('entries', row.id));
      await network.drain();
      await twin.restart();
      await network.drain(({ method }) => method === 'pull');
    });
  }

  async function restore() {
    network.dropReplies();
    await everythingSettles();
    await server.restore(backup);
    const holdings = [await server.books()];
    for (const device of devices) {
      await (device.isDead ? device.restart() : device.books.journal.catchUp());
      holdings.push(device.books.journal.state.snapshot());
    }
    witness.restored(new Set(JSON.stringify(holdings).match(VALUE)));
  }

  const withMessage = (act) => () => network.messages.length > 0 && act(pick(network.messages));
  const actions: [weight: number, act: (device) => unknown][] = [
    [130, withMessage((message) => network.deliver(message))],
    [6, withMessage((message) => network.drop(message))],
    [3, withMessage((message) => network.duplicate(message))],
    [2, () => network.drain()],
    [3, create],
    [12, (device) => edit(device, pick(plainEntries(device)))],
    [4, (device) => (device.opened = pick(plainEntries(device)))],
    [6, (device) => edit(device, device.opened)],
    [3, resolveConflict],
    [2, createOnly],
    [seed % 4 >= 2 ? 6 : 0, (device) => device !== older && workOnStatement(device)],
    [5, workOnInvoice],
    [seed % 5 === 0 ? 5 : 0, editInvoice],
    [4, ({ books }) => void books.journal.catchUp()],
    [1, ({ books }) => void books.journal.update((state) => state.snapshot())],
    [5, ({ engine }) => void engine.sync()],
    [6, () => [server, ...devices].forEach(({ clock }) => clock.advance(5_000))],
    [2, ({ clock }) => clock.advance(Math.round((random() - 0.5) * 10 * DAY_MS))],
    [2, (device) => device.dieAtNextWrite(pick(['before', 'after']))],
    [1, (device) => device.restart()],
    [2, async () => (backup = await server.backUp())],
    [seed % 3 === 0 ? 2 : 0, restore],
    [seed % 7 === 0 ? 1 : 0, overtakeReply],
  ];
  const weighted = actions.flatMap(([weight, act]) => Array(weight).fill(act));

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    await (device.isDead ? device.restart() : pick(weighted)(device));
    await everythingSettles();
  }

  // The network heals. A second round carries each device's last push to the others.
  for (const device of devices) await device.restart();
  await network.drain();
  for (const { engine } of devices) void engine.sync();
  await network.drain();

  const books = await server.books();
  await server.remove();
  expectAgreement(books, devices);
  expectSoundInvoices(books);
  expectSaleOnce(books);
  witness.check(books);
  return { saves: serial, conflicts: books.conflicts.length, merges: server.merges() };
}

function expectAgreement(books, devices) {
  for (const device of devices) {
    expect(device.engine.status()).toMatchObject({ state: 'synced', pending: 0, rejected: 0 });
    for (const table of TABLE_NAMES) {
      expect(byId(device.books.rows(table)), table).toEqual(byId(books[table]));
    }
  }
}

function expectSoundInvoices(books) {
  const { invoices } = books;
  const { rows } = ledgerOf(books);
  expect(new Set(invoices.map(({ number }) => number)).size).toBe(invoices.length);
  for (const { id, status } of invoices) {
    const income = rows.filter(({ invoice_id }) => invoice_id === id);
    expect(income.length).toBeLessThanOrEqual(status === 'paid' ? 1 : 0);
  }
}
