import { CATEGORY_IDS } from '../default-categories';
import { EXPENSE_WORDS, INCOME_WORDS } from './category-words';
import type { EntryType } from '../../model';

/** The id of the category that the first telling text points to, if any does. */
export function categoryByWords(type: EntryType, ...texts: string[]): string | undefined {
  const table = type === 'income' ? INCOME_WORDS : EXPENSE_WORDS;
  for (const text of texts) {
    const found = text && table.find(([, words]) => words.test(text));
    if (found) return CATEGORY_IDS[found[0]];
  }
  return undefined;
}

/** Whether a row reads like spending. */
export const isExpenseWording = (description: string, label: string): boolean =>
  !categoryByWords('income', description, label) &&
  !!categoryByWords('expense', description, label);
