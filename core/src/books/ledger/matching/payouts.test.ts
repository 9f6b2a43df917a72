import { beforeEach, expect, test } from 'vitest';

import { CATEGORY_IDS, partRow } from '../..';
import { card, checking, named, openBookkeeper, paid, platform, stripe } from '../../testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const SALE = ['03-09', 'Cover art', 1000, 30];
const PAYOUT = ['03-12', 'STRIPE TRANSFER', 970];
const sale = () => user.rows().find(({ amount_cents }) => amount_cents === 100_000);

test('a payout stays a transfer when its note is edited and other files come', async () => {
  await user.take(stripe(SALE));
  await user.take(checking(PAYOUT));
  await user.edit('STRIPE', { note: 'March' });
  await user.take(card(['04-01', 'INKLOOM', -20]));
  expect(user.totals()).toEqual([100_000, 3000]);
});

test('how a payout was filed passes to its sale, and is the payout’s again after an undo', async () => {
  await user.take(checking(PAYOUT));
  await user.file('STRIPE', CATEGORY_IDS.productSales);
  const id = await user.take(stripe(SALE));
  expect([user.totals(), sale().category_id]).toEqual([[100_000, 3000], CATEGORY_IDS.productSales]);

  await user.undo(id);
  expect(user.rows()).toMatchObject([
    { amount_cents: 97_000, category_id: CATEGORY_IDS.productSales },
  ]);
});

test('a payout that the user parts from its processor is income', async () => {
  await user.take(stripe(SALE, ['03-11', 'STRIPE PAYOUT', -970, 0, 'payout']));
  await user.take(checking(PAYOUT));
  await user.save(partRow(user.row('STRIPE TRANSFER')));
  expect([user.money(), user.questions()]).toEqual([[197_000, 3000], []]);
});

test('a purchase on a marketplace is no part of a sale there for the same amount', async () => {
  await user.take(card(['03-10', 'ETSY.COM - BEADSHOP', -25]));
  await user.take(named('Etsy', platform(['03-04', 'Ana Ruiz', 25, 0])));
  expect(user.money()).toEqual([2500, 2500]);
});

test.each([
  ['after its days is income', '04-08', 585_000, []],
  ['within its days is asked about', '03-10', 100_000, ['unexplained']],
])('a payout that a statement cannot explain %s', async (_what, day, income, doubts) => {
  await user.take(checking(['04-01', 'STRIPE TRANSFER', 970], [day, 'STRIPE TRANSFER', 4850]));
  await user.take(stripe(SALE, ['03-31', 'STRIPE PAYOUT', -970, 0, 'payout']));
  expect([user.totals()[0], user.questions().map(({ doubt }) => doubt)]).toEqual([income, doubts]);
});

test.each([
  [
    'an instant payout, less its fee,',
    ['03-11', '', -970, 9.7, 'payout'],
    ['03-11', 960.3],
    100_000,
  ],
  [
    'a payout that a refund came too late for',
    ['03-11', '', -700, 0, 'refund'],
    ['03-13', 970],
    30_000,
  ],
  ['a monthly payout of just what was held', ['03-10', 'Print', 100, 3], ['04-01', 1067], 110_000],
])('%s counts once', async (_what, line, [day, dollars], income) => {
  await user.take(stripe(SALE, line));
  await user.take(checking([day, 'STRIPE TRANSFER', dollars]));
  expect([user.totals()[0], user.questions()]).toEqual([income, []]);
});

test('an invoice is not taken for a payout that the processor’s statement explains', async () => {
  for (const step of [stripe(SALE), paid('1', 'Fern Co', 990, '03-01', '03-12'), checking(PAYOUT)])
    await user.take(step);
  expect(user.totals()).toEqual([199_000, 3000]);
});
