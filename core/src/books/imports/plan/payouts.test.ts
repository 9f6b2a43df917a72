import { beforeEach, describe, expect, test } from 'vitest';

import { CATEGORY_IDS } from '../..';
import { csv, fixture } from '../../../files/testing/files';
import { linkDeposit, markPaid, matchingDeposits } from '../../../invoices';
import { makeRow } from '../../../testing';
import { openImporter } from '../testing/importer';

let add, books, entries, save, totals, undo;
beforeEach(async () => void ({ add, books, entries, save, totals, undo } = await openImporter()));

const STRIPE = `id,Type,Amount,Fee,Net,Created (UTC),Description
  txn_00000000000000001,charge,1000.00,30.00,970.00,2026-03-09 18:04,Cover art`;
const BANK = csv('2026-03-12,STRIPE TRANSFER,970.00');
const FROM_THE_SALE = [100_000, 3000];
const FROM_THE_PAYOUT = [97_000, 0];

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

test('a purchase on a marketplace is no part of a sale there for the same amount', async () => {
  await add('Card', csv('2026-03-10,ETSY.COM - BEADSHOP,-25.00'));
  await add('Etsy', csv('2026-03-04,Order 1041,25.00'), { source: 'Etsy', flip_signs: false });
  expect(totals()).toEqual([2500, 2500]);
});

test('a split payout stops counting while its processor’s statement is in the books', async () => {
  await add('Bank', BANK);
  const splits = [
    { category_id: CATEGORY_IDS.clientWork, amount_cents: 90_000 },
    { category_id: CATEGORY_IDS.salesTax, amount_cents: 7000 },
  ];
  await save({ entries: [{ ...entries()[0], ...splits[0], amount_cents: 97_000, splits }] });
  const stripe = await add('Stripe', STRIPE);
  expect(totals()).toEqual(FROM_THE_SALE);

  await undo(stripe);
  expect(entries()).toMatchObject([{ splits }]);
});

describe.each(['before', 'after'])('a sale whose invoice was marked paid %s its import', (when) => {
  async function addSale() {
    const lines = [{ description: 'Cover art', qty: 1, unit_cents: 100_000 }];
    const invoice = makeRow('invoices', { status: 'sent', lines, total_cents: 100_000 });
    if (when === 'before') await save(markPaid(books(), invoice, '2026-03-14'));
    const id = await add('Stripe', STRIPE);
    const sale = entries().find(({ amount_cents }) => amount_cents === 100_000);
    if (when === 'after') await save(linkDeposit(books(), invoice, sale));
    return id;
  }

  test('counts once when that import is undone, and when it is made again', async () => {
    await add('Bank', BANK);
    await undo(await addSale());
    expect(totals()).toEqual(FROM_THE_PAYOUT);
    await add('Stripe', STRIPE);
    expect(totals()).toEqual(FROM_THE_SALE);
  });

  test('outlives the undo, and gives way to its payout for as long as the bank has that', async () => {
    await undo(await addSale());
    expect(totals()).toEqual([100_000, 0]);
    const bank = await add('Bank', BANK);
    expect(totals()).toEqual(FROM_THE_PAYOUT);
    await undo(bank);
    expect(totals()).toEqual([100_000, 0]);
  });
});

describe('next to the days of a processor’s statement', () => {
  const paidOut = `${STRIPE}
  txn_00000000000000002,payout,-970.00,0.00,-970.00,2026-03-31 18:04,STRIPE PAYOUT`;

  test.each([
    ['after them', '2026-04-08'],
    ['at their start', '2026-03-10'],
  ])('a payout %s that its sales cannot explain stays income', async (_when, day) => {
    await add('Bank', csv('2026-04-01,STRIPE TRANSFER,970.00', `${day},STRIPE TRANSFER,4850.00`));
    await add('Stripe', paidOut);
    expect(totals()).toEqual([585_000, 3000]);
  });

  test.each([
    ['an instant payout, less its fee,', 'payout,-970.00,9.70,-979.70', '960.30', 100_000],
    ['a payout that a refund came too late for', 'refund,-700.00,0.00,-700.00', '970.00', 30_000],
  ])('%s counts once', async (_what, row, arrived, income) => {
    await add('Stripe', `${STRIPE}\ntxn_00000000000000002,${row},2026-03-11 18:04,`);
    await add('Bank', csv(`2026-03-13,STRIPE TRANSFER,${arrived}`));
    expect(totals()[0]).toBe(income);
  });

  test('a monthly payout of just what the processor held counts once', async () => {
    await add('Stripe', STRIPE);
    await add('Bank', csv('2026-04-01,STRIPE TRANSFER,970.00'));
    expect(totals()).toEqual(FROM_THE_SALE);
  });
});

describe('an invoice that is paid through a processor', () => {
  const lines = [{ description: 'Cover art', qty: 1, unit_cents: 100_000 }];
  const invoice = makeRow('invoices', { status: 'sent', lines, total_cents: 100_000 });

  test('is matched to its payout less the fee, and counts once with any of the files', async () => {
    await save(markPaid(books(), invoice, '2026-03-09'));
    const bank = await add('Bank', BANK);
    expect(totals()).toEqual(FROM_THE_SALE);
    expect(await add('Bank', BANK)).toBeUndefined();

    const stripe = await add('Stripe', STRIPE);
    expect(totals()).toEqual(FROM_THE_SALE);
    expect(entries().filter(({ invoice_id }) => invoice_id)).toMatchObject([
      { account: 'Stripe', category_id: CATEGORY_IDS.clientWork },
    ]);
    await undo(stripe);
    expect(totals()).toEqual(FROM_THE_PAYOUT);
    await undo(bank);
    expect(totals()).toEqual([100_000, 0]);
  });

  test('counts once when the bank’s file is undone and the processor’s stays', async () => {
    await save(markPaid(books(), invoice, '2026-03-09'));
    const bank = await add('Bank', BANK);
    const stripe = await add('Stripe', STRIPE);
    await undo(bank);
    expect(totals()).toEqual(FROM_THE_SALE);
    await undo(stripe);
    expect(totals()).toEqual([100_000, 0]);
  });

  test('is not matched to a payout that the processor’s statement explains', async () => {
    await add('Stripe', STRIPE);
    await save(markPaid(books(), { ...invoice, total_cents: 99_000 }, '2026-03-12'));
    await add('Bank', BANK);
    expect(totals()).toEqual([199_000, 3000]);
  });

  test('is not offered the payout of a sale that counts already', async () => {
    await add('Venmo', csv('2026-03-09,Fern Co,1000.00'), { source: 'Venmo', flip_signs: false });
    await add('Bank', csv('2026-03-12,VENMO CASHOUT,1000.00'));
    expect(matchingDeposits(books(), invoice)).toMatchObject([{ vendor: 'Fern Co' }]);
  });
});
