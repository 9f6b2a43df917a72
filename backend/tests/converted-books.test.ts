// Books that were kept in 1.0.0, and then go on being used.
import { beforeEach, expect, test } from 'vitest';

import {
  answerQuestion,
  CATEGORY_IDS,
  deleteRows,
  findRow,
  totalsOf,
} from '@bookkeeping/core/books';
import { declineTaxPayment, taxLevelOf } from '@bookkeeping/core/books/review';
import {
  card,
  checking,
  named,
  NOW,
  openBookkeeper,
  stripe,
  typed,
} from '@bookkeeping/core/books/testing';
import { live, yearRange } from '@bookkeeping/core/model';
import { upgradeRow } from '@bookkeeping/core/sync';

import { contentsOf, upgradedBooksOf } from '../testing/stored-data';

const RELEASE = '1.0.0-imports';

let user;
beforeEach(async () => {
  user = await openBookkeeper();
  await user.save(upgradedBooksOf(RELEASE));
});

/** How far each year's income and deductions are from what 1.0.0 had. Years that are the same are left out. */
const drift = () =>
  Object.entries(contentsOf(RELEASE).years).flatMap(([year, { totals }]) => {
    const now = totalsOf(user.books(), yearRange(Number(year)));
    const [income, deductible] = [
      now.income_cents - totals.income_cents,
      now.deductible_cents - totals.deductible_cents,
    ];
    return income || deductible ? [[Number(year), income, deductible]] : [];
  });
const undo = (name) =>
  user.undo(user.books().imports.find(({ file_name }) => file_name === name).id);

test('no figure changes, every entry keeps its id, and only what the user deleted is in the trash', () => {
  const { ledger } = user.books();
  expect(drift()).toEqual([]);
  expect(ledger.rows.map(({ id }) => id).sort()).toEqual(
    live(contentsOf(RELEASE).books.entries)
      .map(({ id }) => id)
      .sort(),
  );
  expect(ledger.trash.map(({ vendor }) => vendor).sort()).toEqual([
    'Deleted',
    'Greenmarket Grocery',
  ]);
});

test('what counted twice is a question, and counts once on a yes', async () => {
  expect(user.questions().map(({ cents, holds }) => [cents, holds])).toEqual([
    [520_000, false],
    [150_000, false],
  ]);
  await user.save(answerQuestion(user.questions()[1], true));
  expect(drift()).toEqual([[2026, -150_000, 0]]);
});

test.each([
  ['FRANCHISE TAX BO PAYMENTS', 'state', true],
  ['IRS USATAXPYMT', 'federal', false],
])('%s was filed as personal, and review asks about its %s tax: %s', async (note, level, asks) => {
  const imported = live(contentsOf(RELEASE).books.entries).find(
    ({ type, origin }) => type === 'expense' && origin && !origin.matched,
  );
  const id = crypto.randomUUID();
  const filed = {
    id,
    note,
    category_id: CATEGORY_IDS.personalExpense,
    splits: null,
    reviewed: true,
  };
  await user.save({ entries: [upgradeRow('entries', { ...imported, ...filed })] });
  const row = () => findRow(user.books().ledger, id);
  expect([taxLevelOf(row()), !row().reviewed, drift()]).toEqual([level, asks, []]);

  await user.save(declineTaxPayment(user.books(), row(), NOW));
  expect(row().reviewed).toBe(true);
});

test('files that are imported again add nothing, whatever the user changed or deleted', async () => {
  const visa = card(
    ['06-02', 'OSTERIA LUME', -88],
    ['07-15', 'MEGAMART', -210.55],
    ['10-12', 'GREENMARKET GROCERY', -63.12],
  );
  const bank = checking(
    ['03-12', 'STRIPE TRANSFER', 970],
    ['03-30', 'HIVE COWORKING', -325],
    ['04-28', 'ZELLE FROM IDA VANTERPOOL', 1500],
    ['06-24', 'MOBILE DEPOSIT', 2200],
    ['2027-01-04', 'MOBILE DEPOSIT', 1850],
  );
  const sales = stripe(['03-09', 'Cover art', 1000, 30], ['04-15', 'Poster series', 2500, 72.3]);
  for (const step of [named('Visa', visa), named('Business checking', bank), sales])
    await user.take(step);
  expect([drift(), user.rows().length]).toEqual([[], live(user.books().entries).length]);
});

test('a new entry joins a converted line without being asked', async () => {
  const before = user.money();
  await user.take(typed('11-20', 'Northline Rail', -148));
  expect([user.money(), drift()]).toEqual([before, [[2026, 0, 14_800]]]);
});

test('undoing an old import takes its rows, and leaves what was typed', async () => {
  await undo('visa.csv');
  expect(
    user
      .rows()
      .filter(({ vendor }) => /Blick|Pixel Barn/.test(vendor))
      .map(({ date }) => date)
      .sort(),
  ).toEqual(['2024-06-18', '2026-02-14']);
});

test('undoing a processor’s old import makes its payouts income again', async () => {
  await undo('stripe.csv');
  expect(user.rows().find(({ note }) => note === 'Posters')).toMatchObject({ transfer: false });
  // Each payout is short of its sale by the fee, which is then deducted only for the invoice's.
  expect(drift()).toEqual([[2026, -7230, -7230]]);
});

test('an entry that 1.0.0 had matched goes to the trash with its line', async () => {
  const row = user.row('Blick');
  await user.save(deleteRows([row], NOW));
  expect([drift(), findRow(user.books().ledger, row.line.id).deleted_at]).toEqual([
    [[2026, 0, -8420]],
    NOW,
  ]);
});
