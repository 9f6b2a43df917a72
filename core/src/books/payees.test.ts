import { expect, test } from 'vitest';

import { makeBooks, makeRow } from '../testing';
import { CATEGORY_IDS } from './default-categories';
import { findPayee, knownPayees, suggestPayees, completePayee } from './payees';

const { depletion, meals, office, productSales, travel, uncategorizedExpense } = CATEGORY_IDS;
const entries = (...all) => all.map((fields) => makeRow('entries', fields));

test('a vendor brings the last category that it was filed under', () => {
  const books = makeBooks({
    entries: entries(
      { vendor: 'Café Uno', date: '2026-02-01', category_id: meals },
      { vendor: 'cafe uno', date: '2026-01-01', category_id: office },
      { vendor: 'Café Uno', date: '2026-03-01', category_id: uncategorizedExpense },
      { vendor: 'Café Uno', date: '2026-03-02', category_id: depletion },
      { vendor: 'Café Uno', date: '2026-03-03', category_id: travel, reviewed: false },
      { vendor: 'Café Uno', date: '2026-03-04', deleted_at: '2026-03-05T00:00:00Z' },
    ),
  });
  expect(findPayee(knownPayees(books, 'expense'), 'CAFE UNO ')).toMatchObject({
    name: 'Café Uno',
    uses: 5,
    last: { category_id: meals },
  });
});

test('clients are offered before their first payment, and deleted ones are not', () => {
  const [paid, fresh] = ['Paid', 'Fresh'].map((name) => makeRow('clients', { name }));
  const gone = makeRow('clients', { name: 'Gone', deleted_at: '2026-01-01T00:00:00Z' });
  const books = makeBooks({
    clients: [fresh, gone, paid],
    entries: entries({ type: 'income', client_id: paid.id, category_id: productSales }),
  });
  expect(knownPayees(books, 'income').map(({ name, last }) => [name, last?.category_id])).toEqual([
    ['Paid', productSales],
    ['Fresh', undefined],
  ]);
});

test('names that start with the text come first, then the most used', () => {
  const vendors = [
    'Newspaper',
    'Newspaper',
    'Newspaper',
    'Papa',
    'Paper Depot',
    'Paper Depot',
    'Ink',
  ];
  const books = makeBooks({ entries: entries(...vendors.map((vendor) => ({ vendor }))) });
  const names = suggestPayees(knownPayees(books, 'expense'), 'pap').map(({ name }) => name);
  expect(names).toEqual(['Paper Depot', 'Papa', 'Newspaper']);
});

test('only the start of a name is completed', () => {
  const payees = [{ name: 'Acme', key: 'acme', uses: 1 }];
  expect(completePayee(payees, 'AC')).toBe(payees[0]);
  expect(completePayee(payees, 'CME')).toBeUndefined();
});
