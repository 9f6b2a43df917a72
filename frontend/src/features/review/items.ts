import { guessTaxPayments, type TaxGuess, type TaxRowBooks } from '@bookkeeping/core/books/review';
import type { ReviewGroup } from '@bookkeeping/core/books/suggestions';

/** A row of the list: a group, or one payment of tax, since each has a quarter of its own. */
export type Item = { key: string; isAsked: boolean } & (
  { group: ReviewGroup; guess?: undefined } | { guess: TaxGuess; group?: undefined }
);

/** Questions come first, so that the list ends at the button that accepts the rest. */
export function itemsOf(groups: readonly ReviewGroup[], books: TaxRowBooks): Item[] {
  const taxRows = new Set(groups.flatMap(({ tax, rows }) => (tax ? rows : [])));
  const guesses = taxRows.size > 0 ? guessTaxPayments(books) : [];
  return [
    ...guesses
      .filter(({ row }) => taxRows.has(row))
      .map((guess) => ({ key: guess.row.id, isAsked: !guess.isLikely, guess })),
    ...groups
      .filter(({ tax }) => !tax)
      .map((group) => ({ key: group.key, isAsked: !group.suggestion, group })),
  ].sort((a, b) => Number(b.isAsked) - Number(a.isAsked));
}
