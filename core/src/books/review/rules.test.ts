import { beforeEach, expect, test } from 'vitest';

import { fileRows, saveRule } from '.';
import { CATEGORY_IDS } from '..';
import { live } from '../../model';
import { makeBooks, makeRow } from '../../testing';
import { card, newId, NOW, openBookkeeper } from '../testing';

const { software, travel, meals, office, transferOut, uncategorizedExpense } = CATEGORY_IDS;

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const makeRule = (contains, category_id, earlier = false) =>
  user.save(
    saveRule(user.books(), { id: newId(), contains, category_id }, { earlier, now: NOW }).changes,
  );

test('one rule made four times is one rule, the last', async () => {
  for (const category of [meals, travel, office]) await makeRule('FIGMA', category);
  await makeRule('Figma', software);
  await user.take(card(['03-02', 'FIGMA MONTHLY', -20]));
  expect(live(user.books().rules)).toMatchObject([{ contains: 'Figma' }]);
  expect(user.row('FIGMA').category_id).toBe(software);
});

test.each([
  [false, meals],
  [true, software],
])('what a replaced rule filed moves only if asked: %s', async (earlier, category) => {
  await user.take(card(['03-02', 'FIGMA MONTHLY', -20]));
  await makeRule('Figma', meals);
  await makeRule('Figma', software, earlier);
  expect(user.row('FIGMA').category_id).toBe(category);
});

test("a rule reaches an earlier row by the bank's text, as it would a later one", async () => {
  await user.take(card(['03-02', 'AMZN Mktp US*GNNB1', -20]));
  await user.file('AMZN', meals);
  await makeRule('AMZN', software, true);
  expect(user.row('AMZN').category_id).toBe(software);
});

test('one row that a rule filed can be filed otherwise, and the rest stay', async () => {
  await user.take(card(['03-02', 'FIGMA MONTHLY', -20], ['03-09', 'FIGMA CONFIG', -599]));
  await makeRule('Figma', software);
  const category = user.books().categories.find(({ id }) => id === travel);
  await user.save(fileRows([user.row('CONFIG')], { category, business_pct: 100 }));
  expect([user.row('CONFIG'), user.row('MONTHLY')]).toMatchObject([
    { category_id: travel, filed_by: 'user' },
    { category_id: software, filed_by: 'rule' },
  ]);
});

test('a rule reaches earlier entries, but not transfers, splits or those of a narrower rule', () => {
  const waiting = (vendor, fields = {}) =>
    makeRow('entries', { vendor, category_id: uncategorizedExpense, reviewed: false, ...fields });
  const parts = [40, 60].map((amount_cents) => ({ category_id: meals, amount_cents }));
  const ride = makeRow('entries', { vendor: 'Uber Trip' });
  const books = makeBooks({
    rules: [makeRow('rules', { contains: 'Uber Eats', category_id: meals })],
    entries: [
      ride,
      waiting('Uber Eats'),
      waiting('Uber', { category_id: transferOut }),
      waiting('Uber', { splits: parts }),
      waiting('Uber', { type: 'income', category_id: CATEGORY_IDS.uncategorizedIncome }),
    ],
  });
  const rule = makeRow('rules', { contains: 'uber', category_id: travel, business_pct: 60 });
  expect(saveRule(books, rule, { earlier: true, now: NOW }).changes.entries).toMatchObject([
    { id: ride.id, category_id: travel, business_pct: 60 },
  ]);
});
