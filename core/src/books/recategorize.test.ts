import { expect, test } from 'vitest';

import { rowAlone } from './ledger';
import { makeBooks, makeRow } from '../testing';
import { CATEGORY_IDS } from './default-categories';
import { clientNamed } from './payees';
import { giveClient, giveShare, movingParts, recategorize } from './recategorize';
import { checking, openBookkeeper, paid } from './testing';

const { clientWork, meals, office, personalExpense, travel } = CATEGORY_IDS;
const books = makeBooks();
const to = books.categories.find(({ id }) => id === travel);

const move = (entries, parts) => recategorize(entries.map(rowAlone), to, parts).entries;

const splitWithShares = (first, second) =>
  makeRow('entries', {
    splits: [
      { category_id: office, amount_cents: 60, business_pct: first },
      { category_id: meals, amount_cents: 40, business_pct: second },
    ],
  });

test('entries of the same kind are filed and reviewed, at their own share', () => {
  const waiting = makeRow('entries', { reviewed: false, business_pct: 40 });
  const income = makeRow('entries', { type: 'income', category_id: clientWork });
  expect(move([waiting, income])).toEqual([{ ...waiting, category_id: travel, reviewed: true }]);
});

test('a split becomes whole, unless its parts have different shares', () => {
  const [even, uneven] = move(
    [splitWithShares(50, 50), splitWithShares(100, 0)],
    movingParts(books),
  );
  expect(even).toMatchObject({ category_id: travel, business_pct: 50, splits: null });
  expect(uneven.splits).toEqual([
    { category_id: travel, amount_cents: 60, business_pct: 100 },
    { category_id: travel, amount_cents: 40, business_pct: 0 },
  ]);
});

test('from one category, the other parts of a split stay', () => {
  const [moved] = move([splitWithShares(100, 100)], movingParts(books, meals));
  expect(moved.splits.map((part) => part.category_id)).toEqual([office, travel]);
});

test('a personal part stays personal, though a whole personal entry moves', () => {
  const whole = makeRow('entries', { category_id: personalExpense });
  const split = splitWithShares(100, 100);
  split.splits[1].category_id = personalExpense;
  expect(move([whole, split], movingParts(books))).toMatchObject([
    { category_id: travel },
    { splits: [{ category_id: travel }, { category_id: personalExpense }] },
  ]);
});

test('a share goes to business expenses, and to the business parts of a split', () => {
  const rows = [
    { category_id: office },
    { splits: [office, personalExpense].map((category_id) => ({ category_id, amount_cents: 50 })) },
    { category_id: personalExpense },
    { type: 'income', category_id: clientWork },
  ].map((fields) => rowAlone(makeRow('entries', fields)));
  expect(giveShare(rows, 60, movingParts(books)).entries).toMatchObject([
    { business_pct: 60 },
    { splits: [{ business_pct: 60 }, { business_pct: 100 }] },
  ]);
});

test('a new client gets the chosen deposits, but not what pays another’s invoice', async () => {
  const user = await openBookkeeper();
  await user.take(
    checking(['03-02', 'DEPOSIT', 100], ['04-02', 'DEPOSIT', 200], ['04-03', 'INKLOOM', -5]),
  );
  await user.take(paid('1', 'Tarn', 900, '06-01', '07-01'));
  await user.save(giveClient(user.rows(), clientNamed(user.books().clients, 'Moss')));
  expect(
    Object.fromEntries(user.year().clients.map(({ name, paid_cents }) => [name, paid_cents])),
  ).toEqual({ Moss: 30_000, Tarn: 90_000 });
});
