import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { importChanges, planImport, rememberedMapping, undoImport } from '.';
import { CATEGORY_IDS, totalsOf } from '../../books';
import { markPaid } from '../../invoices';
import { live, TABLE_NAMES } from '../../model';
import { makeBooks, makeRow, openDevice } from '../../testing';
import { fixture, read } from '../testing/files';

const NOW = '2027-01-06T12:00:00.000Z';

let store;
beforeEach(async () => {
  store = (await openDevice({})).books;
  await store.save({ categories: makeBooks().categories });
  return () => vi.unstubAllEnvs();
});

const books = () => Object.fromEntries(TABLE_NAMES.map((table) => [table, store.rows(table)]));
const entries = () => live(store.rows('entries'));
const totals = () => [totalsOf(books()).income_cents, totalsOf(books()).expense_cents];
const csv = (...lines) => ['Date,Description,Amount', ...lines].join('\n');
const undo = (id) => store.save(undoImport(books(), store.find('imports', id), NOW));

async function add(account, content, corrections = {}, timeZone?) {
  const file = read(content, timeZone);
  const mapping = { ...file.mapping, ...corrections };
  const plan = planImport(books(), file.read(mapping).rows, account, mapping.source);
  const draft = { id: randomUUID(), file_name: 'file.csv', imported_at: NOW, layout: file.layout };
  await store.save(importChanges(books(), plan, { ...draft, account, mapping }));
  return draft.id;
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('on a device in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));

  test('a bare OFX date keeps its day', async () => {
    const row = '<DTPOSTED>20260101000000.000<TRNAMT>2400.00<NAME>FERN CO';
    await add('Bank', `OFXHEADER:100\n<OFX><STMTTRN>${row}</STMTTRN></OFX>`, {}, zone);
    expect(entries()).toMatchObject([{ date: '2026-01-01', amount_cents: 240_000 }]);
  });

  test('a UTC time falls on the owner’s day, and its fee stands beside it', async () => {
    await add('Stripe', fixture('stripe_balance.csv'), {}, 'America/New_York');
    expect(entries().filter(({ date }) => date >= '2026-12-31')).toMatchObject([
      { date: '2026-12-31', amount_cents: 30_000, type: 'income', reviewed: false },
      { date: '2026-12-31', amount_cents: 900, category_id: CATEGORY_IDS.fees },
    ]);
  });

  test('amounts keep their size, and an unreadable one is reported with its line', () => {
    const amounts = ['"12,000"', '"$1,450.00"', '(45.10)', 'abc'];
    const file = read(csv(...amounts.map((amount) => `2026-03-02,Fern,${amount}`)));
    const { rows, skipped } = file.read({ ...file.mapping, flip_signs: false });
    expect(file.doubts.flip_signs).toBeDefined();
    expect(rows.map((row) => row.amount_cents)).toEqual([1_200_000, 145_000, -4510]);
    expect(skipped).toMatchObject([{ line: 5, unreadable: true }]);
  });

  test('a card’s credit is a refund, and flipped signs are remembered', async () => {
    const file = csv('2026-03-02,PAPER SHOP,204.18', '2026-03-09,PAPER SHOP,-48.60');
    await add('Card', file, { source: 'card', flip_signs: true });
    expect(totals()).toEqual([0, 15_558]);
    expect(rememberedMapping(books().imports, read(file), ' card').flip_signs).toBe(true);
  });

  test('equal fares stay apart, and an overlapping file adds only what is new', async () => {
    const counts = [];
    for (const fares of [2, 2, 3]) {
      await add('Bank', csv(...Array(fares).fill('2026-03-02,METRO FARE,-2.75')));
      counts.push(entries().length);
    }
    expect(counts).toEqual([2, 2, 3]);
  });

  test('a card payment on both statements is no income and no expense', async () => {
    await add('Bank', csv('2026-12-20,CHASE CREDIT CRD AUTOPAY,-812.44'));
    await add('Card', csv('2026-12-18,Payment Thank You,812.44', '2026-12-02,CAMERAS,-812.44'));
    expect(totals()).toEqual([0, 81_244]);
  });
});

test.each([
  ['Bank', 'PayPal'],
  ['PayPal', 'Bank'],
])('a payout counts once when %s comes before %s, and after an undo', async (...order) => {
  const files = {
    PayPal: fixture('paypal.csv'),
    Bank: csv(
      '2026-03-02,PAYPAL TRANSFER PPD,500.00',
      '2026-08-04,PAYPAL INST XFER INKLOOM,-19.99',
      '2026-09-02,PAYPAL TRANSFER PPD,1394.22',
    ),
  };
  const ids = {};
  for (const account of order) ids[account] = await add(account, files[account]);
  // The payout in March is from before PayPal's statement, so only the bank has it.
  expect(totals()).toEqual([50_000 + 145_000, 1999 + 5110 + 468]);

  await undo(ids.PayPal);
  expect(totals()).toEqual([50_000 + 139_422, 1999]);
});

test('rules file rows, but never a payment to the IRS', async () => {
  const rule = (contains) => makeRow('rules', { contains, business_pct: 50 });
  await store.save({ rules: [rule('inkloom'), rule('irs')] });
  await add('Bank', csv('2026-04-15,IRS USATAXPYMT,-3000.00', '2026-04-16,INKLOOM 42,-20.00'));
  expect(totals()).toEqual([0, 1000]);
  expect(entries().map((entry) => entry.reviewed)).toEqual([false, true]);
});

test('a typed entry is matched once, and outlives the undo', async () => {
  await store.save({ entries: [makeRow('entries', { amount_cents: 2000, vendor: 'Typed' })] });
  const file = csv('2026-03-02,INKLOOM,-20.00', '2026-03-03,INKLOOM,-20.00');
  const id = await add('Bank', file);
  await add('Bank', file);
  expect(entries()).toHaveLength(2);

  await undo(id);
  expect(entries()).toMatchObject([{ vendor: 'Typed', import_key: null }]);
});

test('a deleted row stays away, and an undone import can be made again', async () => {
  const file = csv('2026-03-02,INKLOOM,-20.00', '2026-03-03,METRO FARE,-2.75');
  const id = await add('Bank', file);
  await store.save({ entries: [{ ...entries()[0], deleted_at: NOW }] });
  await add('Bank', file);
  expect(totals()).toEqual([0, 275]);

  await undo(id);
  expect(entries()).toEqual([]);
  await add('Bank', file);
  expect(totals()).toEqual([0, 2275]);
});

test('a deposit matches the payment of an invoice that was marked paid', async () => {
  const lines = [{ description: 'Design', qty: 1, unit_cents: 145_000 }];
  const invoice = makeRow('invoices', { status: 'sent', lines, total_cents: 145_000 });
  await store.save(markPaid(books(), invoice, '2026-03-04'));
  await add('Bank', csv('2026-03-14,DEPOSIT FERN CO,1450.00'));
  expect(entries()).toMatchObject([{ invoice_id: invoice.id, account: 'Bank' }]);
});
