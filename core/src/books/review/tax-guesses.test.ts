import { expect, test } from 'vitest';

import { guessTaxPayments, recordGuesses } from '.';
import { makeRow } from '../../testing';
import { checking, openBookkeeper } from '../testing';

const irs = (day, dollars) => [day, 'IRS USATAXPYMT', -dollars];

const guessed = (user) =>
  guessTaxPayments(user.books()).map(({ period, isLikely }) =>
    isLikely ? `Q${period.quarter} ${period.tax_year}` : 'ask',
  );

test.each([
  ['equal installments', [irs('04-15', 3200), irs('06-15', 3200)], ['Q1 2026', 'Q2 2026']],
  ["January's, for the year before", [irs('01-15', 2900)], ['Q4 2025']],
  [
    "April's alone, which may be last year's balance",
    [irs('04-15', 5100), irs('09-14', 3000)],
    ['ask', 'Q3 2026'],
  ],
  [
    'a balance beside an installment',
    [irs('04-15', 5100), irs('04-15', 3200), irs('06-15', 3200)],
    ['ask', 'Q1 2026', 'Q2 2026'],
  ],
  ['one far from any due date', [irs('10-15', 800)], ['ask']],
  ['a monthly plan for an old debt', [irs('05-15', 250), irs('06-15', 250)], ['ask', 'ask']],
])('payments of tax are suggested only where that is safe: %s', async (_, lines, expected) => {
  const user = await openBookkeeper();
  await user.take(checking(...lines));
  expect(guessed(user)).toEqual(expected);
});

test.each([
  ['FRANCHISE TAX BO PAYMENTS', null, 'CA'],
  ['NYS DTF PIT TAX PAYMNT', 'NJ', 'NY'],
  ['WEST VIRGINIA STATE TAX', null, 'WV'],
  ['GA DEPT OF REVENUE', null, 'GA'],
  ['DEPT OF REVENUE INDN:GEORGIA SAMPLETON', 'OR', 'OR'],
  ['DEPT OF REVENUE', 'TX', undefined],
])('"%s", for someone living in %s, pays %s', async (text, state, authority) => {
  const user = await openBookkeeper();
  await user.save({ tax_years: [makeRow('tax_years', { year: 2026, state })] });
  await user.take(checking(['06-15', text, -700]));
  expect(guessTaxPayments(user.books()).map(({ period }) => period?.authority)).toEqual([
    authority,
  ]);
});

test('one tap records federal and state payments, and leaves none waiting', async () => {
  const user = await openBookkeeper();
  await user.take(checking(irs('06-15', 700), ['06-15', 'FRANCHISE TAX BO PAYMENTS', -700]));
  await user.save(recordGuesses(user.books(), guessTaxPayments(user.books())));

  const paid = user.books().tax_payments.map(({ authority, quarter }) => `${authority} ${quarter}`);
  expect([paid.sort(), guessed(user), user.totals()]).toEqual([['CA 2', 'federal 2'], [], [0, 0]]);
});
