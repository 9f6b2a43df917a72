import { beforeEach, expect, test } from 'vitest';

import { landReceipt } from '.';
import { CATEGORY_IDS } from '../../books';
import { card, newId, openBookkeeper, typed } from '../../books/testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

/** Tells whether the receipt landed without a question. */
async function scan(day, vendor, dollars, { sure = 1, text = `${day} ${vendor} ${dollars}` } = {}) {
  const fields = {
    date: `2026-${day}`,
    vendor,
    amount_cents: Math.abs(dollars) * 100,
    refund: dollars < 0,
    items: null,
    payment_method: 'card',
  };
  const confidence = { date: 1, amount_cents: sure, vendor: 1, items: 0, payment_method: 1 };
  const landing = landReceipt(
    user.books(),
    { text, fields, confidence },
    { id: newId(), image_key: 'photo' },
    newId,
  );
  if (landing?.changes) await user.save(landing.changes);
  return landing !== undefined;
}
const withReceipts = () =>
  user
    .rows()
    .filter(({ receipt_id }) => receipt_id)
    .map(({ date }) => date.slice(5))
    .sort();

test('each receipt lands on its own row, and a second scan on none', async () => {
  await user.take(
    card(
      ['03-02', 'PAPER DEPOT #12', -20],
      ['03-04', 'PAPER DEPOT #12', -20],
      ['03-05', 'PAPER DEPOT #12', -20],
    ),
  );
  await user.take(typed('03-09', 'Quarry', -7));
  expect(await scan('03-04', 'Paper Depot', 20, { sure: 0.5 })).toBe(true);
  expect(await scan('03-02', 'Paper Depot', 20)).toBe(true);
  expect(await scan('03-04', 'Paper Depot', 20)).toBe(true);
  expect(await scan('03-09', 'Quarry', 7)).toBe(true);
  expect(withReceipts()).toEqual(['03-02', '03-04', '03-09']);
  expect(user.money()).toEqual([0, 6700]);
});

test('a clear receipt is an expense, filed as its vendor’s last, and a return is a refund', async () => {
  await user.take(typed('01-09', 'Quarry', -7));
  await scan('03-02', 'Quarry', 30);
  await scan('03-02', 'Quarry', 30);
  await scan('03-06', 'Quarry', -10);
  await scan('03-07', 'Moss', 5);
  expect(user.totals()).toEqual([0, 2700]);
  expect(user.row('Moss')).toMatchObject({ reviewed: false });

  await user.take(card(['03-03', 'QUARRY', -30], ['03-08', 'MOSS', -5]));
  expect(user.money()).toEqual([0, 3200]);
});

test('a receipt neither refiles a row nor follows a personal one', async () => {
  await user.take(card(['03-02', 'TARGET', -20]));
  await user.file('TARGET', CATEGORY_IDS.personalExpense);
  await scan('03-02', 'Target', 20);
  await scan('06-02', 'Target', 90);
  expect(
    user
      .rows()
      .map(({ category_id }) => category_id)
      .sort(),
  ).toEqual([CATEGORY_IDS.personalExpense, CATEGORY_IDS.uncategorizedExpense].sort());
});

test('a doubtful reading, a doubtful match and a possible repeat are left to the user', async () => {
  await user.take(card(['03-02', 'FERN CAFE', -24]));
  await scan('04-01', 'Quarry', 30);
  expect(await scan('05-01', 'Moss', 5, { sure: 0.5 })).toBe(false);
  expect(await scan('03-02', 'Fern Cafe', 20)).toBe(false);
  expect(await scan('04-01', 'Quarry', 30, { text: 'Read otherwise' })).toBe(false);
});
