import fc from 'fast-check';
import { expect, test } from 'vitest';

import { keepVersion, openConflicts, saveWithUndo, TransportError } from '..';
import { CATEGORY_IDS } from '../../books';
import { derivedId, live } from '../../model';
import { makeRow } from '../../testing';
import { twoDevices } from '../../testing/two-devices';

const NOW = '2026-03-02T12:00:00.000Z';

const withEntry = (fields = {}, more = {}) =>
  twoDevices({ entries: [makeRow('entries', fields)], ...more });

const keep = ({ books }, side) => keepVersion(books, openConflicts(books)[0], side, NOW);

/** One sync whose push does or does not reach the server, and is never answered. */
async function syncUnanswered({ engine, transport }, { arrives }) {
  const { push } = transport;
  transport.push = async (request) => {
    if (arrives) await push(request);
    throw new TransportError('Offline');
  };
  await engine.sync();
  transport.push = push;
}

const EDITS = {
  amount_cents: [200, 300],
  date: ['2026-01-05', '2026-02-06'],
  category_id: [CATEGORY_IDS.travel, CATEGORY_IDS.meals],
  business_pct: [40, 60],
  vendor: ['Ink Shop', 'Paper Depot'],
  note: ['Toner', null],
  payment_method: ['cash', 'card'],
};

test('a field that one side changed stands, and only one that both changed is contested', async () => {
  const some = fc.subarray(Object.keys(EDITS), { minLength: 1 });
  const valuesOf = (fields, side) => Object.fromEntries(fields.map((f) => [f, EDITS[f][side]]));
  const property = fc.asyncProperty(some, some, fc.boolean(), async (early, late, webIsLate) => {
    const { phone, web, sync } = await withEntry({ note: 'Old' });
    await (webIsLate ? phone : web).edit('entries', valuesOf(early, 0));
    await (webIsLate ? web : phone).edit('entries', valuesOf(late, 1));
    await sync();

    const both = early.filter((field) => late.includes(field)).sort();
    expect(phone.row('entries')).toMatchObject({ ...valuesOf(early, 0), ...valuesOf(late, 1) });
    expect(web.row('entries')).toEqual(phone.row('entries'));
    const contested = openConflicts(web.books).flatMap((open) => open.contested);
    expect(contested.filter((field) => field in EDITS).sort()).toEqual(both);
    if (both.length === 0) return;

    await web.books.save(keep(web, 'lost'));
    await sync();
    expect(phone.row('entries')).toMatchObject({ ...valuesOf(late, 1), ...valuesOf(early, 0) });
    expect(live(phone.books.rows('conflicts'))).toEqual([]);
  });
  await fc.assert(property, { numRuns: 60 });
});

test('an amount and its splits move as one, and the rest still merges', async () => {
  const { phone, web, sync } = await withEntry();
  const splits = [CATEGORY_IDS.office, CATEGORY_IDS.travel].map((category_id) => ({
    category_id,
    amount_cents: 50,
  }));
  await phone.edit('entries', { splits, note: 'Halved' });
  await web.edit('entries', { amount_cents: 900 });
  await sync();
  expect(web.row('entries')).toMatchObject({ amount_cents: 900, splits: null, note: 'Halved' });
  await web.books.save(keep(web, 'lost'));
  expect(web.row('entries')).toMatchObject({ amount_cents: 100, splits });
});

test.each([
  ['never sent', undefined],
  ['lost on the way', { arrives: false }],
  ['stored but unanswered', { arrives: true }],
])('two first versions merge against the defaults, also after one that was %s', async (_, fate) => {
  const { phone, web, sync } = await twoDevices();
  const year = { id: derivedId('tax_year', 2026), year: 2026 };
  await phone.edit('tax_years', { ...year, wages_cents: 100 });
  if (fate) await syncUnanswered(phone, fate);
  await phone.edit('tax_years', { withholding_cents: 10 });
  await web.edit('tax_years', { ...year, retirement_cents: 7 });
  await web.engine.sync();
  await sync();
  const answers = { wages_cents: 100, withholding_cents: 10, retirement_cents: 7 };
  expect(web.row('tax_years')).toMatchObject(answers);
  expect(web.books.rows('conflicts')).toEqual([]);
});

test('edits of a row that both devices started offline merge against that start', async () => {
  const { phone, web, sync } = await twoDevices();
  const carriedOver = { id: derivedId('tax_year', 2027), year: 2027, wages_cents: 100 };
  for (const device of [phone, web])
    await device.edit('tax_years', { ...carriedOver, create_only: true });
  await phone.edit('tax_years', { retirement_cents: 7 });
  await web.edit('tax_years', { wages_cents: 0 });
  await sync();
  expect(phone.row('tax_years')).toMatchObject({ wages_cents: 0, retirement_cents: 7 });
  expect(phone.books.rows('conflicts')).toEqual([]);
});

test('an edit against a delete is a conflict of the whole row', async () => {
  const { phone, web, sync } = await withEntry();
  await phone.edit('entries', { note: 'Needed' });
  await web.edit('entries', { deleted_at: NOW });
  await sync();
  expect(web.books.rows('conflicts')).toMatchObject([{ fields: null }]);
  await web.books.save(keep(web, 'lost'));
  expect(web.row('entries')).toMatchObject({ note: 'Needed', deleted_at: null });
});

test('a value that lost stays on offer until its own author replaces it', async () => {
  const { phone, web, sync } = await withEntry();
  await phone.edit('entries', { note: 'Phone' });
  await web.edit('entries', { note: 'Web' });
  await web.engine.sync();
  await syncUnanswered(phone, { arrives: true });
  await phone.edit('entries', { vendor: 'Ink Shop' });
  await syncUnanswered(phone, { arrives: true });
  await web.engine.sync();
  expect(openConflicts(web.books)).toMatchObject([
    { current: { note: 'Web', vendor: 'Ink Shop' }, lost: { note: 'Phone' }, contested: ['note'] },
  ]);

  await phone.edit('entries', { note: 'Phone again' });
  await sync();
  expect(openConflicts(web.books)).toMatchObject([
    { current: { note: 'Phone again' }, lost: { note: 'Web' } },
  ]);
});

test.each([
  [40, []],
  [60, [{ fields: null }]],
])('an edit that is %i versions behind merges while its ancestor is kept', async (count, kept) => {
  const { phone, web, sync } = await withEntry();
  await phone.edit('entries', { note: 'Offline' });
  for (let amount_cents = 1; amount_cents <= count; amount_cents++) {
    await web.edit('entries', { amount_cents });
    await web.engine.sync();
  }
  await sync();
  expect(web.books.rows('conflicts')).toMatchObject(kept);
  expect(web.row('entries')).toMatchObject({
    amount_cents: count,
    note: kept[0] ? null : 'Offline',
  });
});

test('an invoice edited in a form while it was marked paid elsewhere is edited and paid', async () => {
  const lines = [{ description: 'Design', qty: 1, unit_cents: 500 }];
  const invoice = makeRow('invoices', { status: 'sent', lines, total_cents: 500 });
  const { phone, web, sync } = await twoDevices({ invoices: [invoice] });
  const opened = web.row('invoices');
  const income = { type: 'income', category_id: CATEGORY_IDS.clientWork, amount_cents: 500 };
  await phone.books.save({
    invoices: [{ ...phone.row('invoices'), status: 'paid', paid_on: '2026-03-01' }],
    entries: [makeRow('entries', { ...income, invoice_id: invoice.id })],
  });
  await sync();
  await web.edit('invoices', { ...opened, notes: 'Thank you' });
  await sync();
  expect(phone.row('invoices')).toMatchObject({ status: 'paid', notes: 'Thank you' });
  expect(live(phone.books.rows('entries'))).toMatchObject([{ invoice_id: invoice.id }]);
  expect(phone.books.rows('conflicts')).toEqual([]);
});

test('keeping a version brings back the receipt that the other let go', async () => {
  const receipt = makeRow('receipts');
  const { phone, web, sync } = await withEntry({ receipt_id: receipt.id }, { receipts: [receipt] });
  await phone.edit('entries', { note: 'Needed' });
  await web.edit('receipts', { deleted_at: NOW });
  await web.edit('entries', { receipt_id: null, deleted_at: NOW });
  await sync();
  await web.books.save(keep(web, 'lost'));
  expect(live(web.books.rows('receipts'))).toMatchObject([{ id: web.row('entries').receipt_id }]);
});

test('undoing a choice opens the conflict again on every device', async () => {
  const { phone, web, sync } = await withEntry();
  await phone.edit('entries', { note: 'Phone' });
  await web.edit('entries', { note: 'Web' });
  await sync();
  const undo = await saveWithUndo(web.books, keep(web, 'lost'));
  await sync();
  await web.books.save(undo().changes);
  await sync();
  expect(openConflicts(phone.books)).toMatchObject([
    { current: { note: 'Web' }, lost: { note: 'Phone' } },
  ]);
});

test('a conflict that is refilled ahead of its winner stays open', async () => {
  const { phone, web, sync } = await withEntry();
  await phone.edit('entries', { note: 'Phone' });
  await web.edit('entries', { note: 'Web' });
  await sync();

  const [restored, conflict] = [await twoDevices(), web.row('conflicts')];
  const refill = (changes) => restored.server.push({ changes, refill: true });
  await refill({ entries: [conflict.lost], conflicts: [conflict] });
  await refill({ entries: [web.row('entries')] });
  await restored.sync();
  expect(openConflicts(restored.web.books)).toMatchObject([
    { current: { note: 'Web' }, lost: { note: 'Phone' } },
  ]);
});

test('a merged row comes with its open conflicts, so that a restore cannot lose them', async () => {
  const { server, phone } = await withEntry();
  const base = phone.row('entries');
  const push = async (rev, change) => {
    const entries = [{ ...base, ...change, rev, revs: [base.rev] }];
    return (await server.push({ changes: { entries } })).results;
  };
  await push('a', { note: 'A', vendor: 'A' });
  const [{ status, conflict }] = await push('b', { note: 'B', items: 'B' });
  expect([status, conflict.fields]).toEqual(['adjusted', ['note']]);
  expect(await push('c', { amount_cents: 7 })).toMatchObject([{ other_conflicts: [conflict] }]);
});
