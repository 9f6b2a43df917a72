import { beforeEach, describe, expect, test, vi } from 'vitest';

import { rememberedMapping, suggestedAccount } from '.';
import { CATEGORY_IDS } from '../..';
import { csv, fixture, read } from '../../../files/testing/files';
import { markPaid } from '../../../invoices';
import { makeRow } from '../../../testing';
import { NOW, openImporter } from '../testing/importer';

let add, books, entries, save, totals, undo;
beforeEach(async () => {
  ({ add, books, entries, save, totals, undo } = await openImporter());
  return () => vi.unstubAllEnvs();
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('on a device in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));

  test('a bare OFX date keeps its day', async () => {
    const row = '<DTPOSTED>20260101000000.000<TRNAMT>2400.00<NAME>FERN CO';
    await add('Bank', `OFXHEADER:100\n<OFX><STMTTRN>${row}</STMTTRN></OFX>`, { timeZone: zone });
    expect(entries()).toMatchObject([{ date: '2026-01-01', amount_cents: 240_000 }]);
  });

  test('a UTC time falls on the owner’s day, and its fee stands beside it', async () => {
    await add('Stripe', fixture('stripe_balance.csv'), { timeZone: 'America/New_York' });
    expect(entries().filter(({ date }) => date >= '2026-12-31')).toMatchObject([
      { date: '2026-12-31', amount_cents: 30_000, type: 'income', reviewed: false },
      { date: '2026-12-31', amount_cents: 900, category_id: CATEGORY_IDS.fees },
    ]);
  });

  test('amounts keep their size, and an unreadable one is reported with its line', () => {
    const amounts = ['"12,000"', '"$1,450.00"', '(45.10)', 'abc'];
    const { rows, skipped } = read(csv(...amounts.map((amount) => `2026-03-02,Fern,${amount}`)));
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

test('rules file rows, but never a payment to the IRS', async () => {
  const rule = (contains) => makeRow('rules', { contains, business_pct: 50 });
  await save({ rules: [rule('inkloom'), rule('irs')] });
  await add('Bank', csv('2026-04-15,IRS USATAXPYMT,-3000.00', '2026-04-16,INKLOOM 42,-20.00'));
  expect(totals()).toEqual([0, 1000]);
  expect(entries().map((entry) => entry.reviewed)).toEqual([false, true]);
});

const TOTALS = { income: [5000, 0], expense: [0, 5000], refund: [0, -5000], transfer: [0, 0] };

test.each([
  ['bank', 'PURCHASE RETURN AUTHORIZED ON 03/14 MARLOW GOODS,50', 'refund'],
  ['bank', 'MARLOW GOODS 03/14 #000123 REFUND,50', 'refund'],
  ['bank', 'Zelle payment from BO LEE for tax return Conf#12,50', 'income'],
  ['bank', 'ACH DEPOSIT FROM PELLAM SAVINGS BANK VENDOR PMT,50', 'income'],
  ['bank', 'Deposit from VAULT MEDIA,50', 'income'],
  ['bank', 'ALLY BANK DES:$TRANSFER ID:123,50', 'transfer'],
  ['bank', 'OVERDRAFT PROTECTION FROM 1234567,50', 'transfer'],
  ['bank', 'HOME DEPOT ONLINE PMT,-50', 'transfer'],
  ['bank', 'RECURRING PAYMENT AUTHORIZED ON 03/14 ADOBE CC,-50', 'expense'],
  ['card', 'AMAZON MKTPLACE PMTS,50', 'refund'],
  ['card', 'ATT*BILL PAYMENT,50', 'refund'],
])('on a %s’s statement, "%s" counts as %s', async (source, row, meaning) => {
  await add('Account', csv(`2026-03-14,${row}`), { source, flip_signs: false });
  expect(totals()).toEqual(TOTALS[meaning]);
});

test('a ledger, which lists every amount twice, is refused', () => {
  const ledger = `Date,Account,Description,Debit,Credit
    2026-03-02,Checking,Fern Co,2400.00,
    2026-03-02,Sales,Fern Co,,2400.00
    2026-03-14,Checking,Inkloom,,19.99
    2026-03-14,Software,Inkloom,19.99,`;
  expect(() => read(ledger)).toThrow(/lists every amount twice/);
});

test('an unknown processor is left for the user to name, once', async () => {
  const file = 'Date,Client,Amount,Fee,Net\n2026-03-02,Fern Co,100.00,3.00,97.00';
  expect(suggestedAccount(books(), read(file))).toBe('');
  await add('HoneyBook', file);
  expect(suggestedAccount(books(), read(file))).toBe('HoneyBook');
});

test('a typed entry is matched once, and outlives the undo', async () => {
  await save({ entries: [makeRow('entries', { amount_cents: 2000, vendor: 'Typed' })] });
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
  await save({ entries: [{ ...entries()[0], deleted_at: NOW }] });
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
  await save(markPaid(books(), invoice, '2026-03-04'));
  await add('Bank', csv('2026-03-14,DEPOSIT FERN CO,1450.00'));
  expect(entries()).toMatchObject([{ invoice_id: invoice.id, account: 'Bank' }]);
});

test('a bank’s file does not get the name and signs of a card with the same columns', async () => {
  const card = csv('2026-03-02,PAPER SHOP,204.18', '2026-03-09,PAYMENT - THANK YOU,-90.00');
  const bank = csv('2026-03-02,DEPOSIT FERN CO,900.00', '2026-03-09,ATM WITHDRAWAL,-90.00');
  await add('Checking', card);
  const names = [card, bank].map((file) => suggestedAccount(books(), read(file)));
  expect(names).toEqual(['Checking', 'Checking 2']);
});
