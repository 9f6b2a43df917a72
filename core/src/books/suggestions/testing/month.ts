import { reviewGroups } from '..';
import { CATEGORY_IDS } from '../..';
import { imported } from './outcome';
import { makeBooks } from '../../../testing';
import { loadVendors } from '../../vendors';

/** Imports one month's rows, each a text and its dollars. */
export function withMonth(books, month, rows, use = 'mixed') {
  const lines = rows.map(
    ([text, dollars], at) => `2026-0${month}-${10 + at},"${text}",${dollars.toFixed(2)}`,
  );
  const text = ['Date,Description,Amount', ...lines].join('\n');
  return imported([{ name: use, kind: 'bank', use, text }], books);
}
export const booksOf = (rows, use) => withMonth(makeBooks(), 1, rows, use);
export const groupsOf = async (books) => reviewGroups(books, await loadVendors());

export const keyOf = (filing) =>
  Object.keys(CATEGORY_IDS).find((key) => CATEGORY_IDS[key] === filing?.category.id) ?? 'ask';
export const suggested = async (books) =>
  (await groupsOf(books)).map(({ suggestion }) => keyOf(suggestion));

export const times = (text, ...amounts) => amounts.map((dollars) => [text, dollars]);
