// What each waiting payment of tax most likely was for, and whether that is safe to suggest.
import type { LedgerBooks, LedgerRow } from '..';
import {
  CLEARING_DAYS,
  confirmTaxPayment,
  likelyPeriod,
  recordedPayment,
  taxLevelOf,
  type TaxPeriod,
} from './tax-payments';
import {
  ascending,
  combineChanges,
  daysBetween,
  type Changes,
  type TaxAuthority,
} from '../../model';
import { dueDate } from '../../tax/due-dates';
import { taxSettingsOf } from '../../tax/settings';
import { hasIncomeTax } from '../../tax/states/places';
import { stateNamedIn } from '../names';

export type TaxRowBooks = LedgerBooks<'tax_payments' | 'tax_years' | 'profiles'>;

export interface TaxGuess {
  row: LedgerRow;
  /** Null for a state's tax while nothing says which state's. */
  period: Required<TaxPeriod> | null;
  /** Otherwise it may have been paid with a return, or on an old debt, and the user is asked. */
  isLikely: boolean;
}

/** An estimated payment is seldom made earlier than this before it is due. */
const EARLY_DAYS = 31;

/** Who was paid: the IRS, the state that the bank's text names, or else the user's own. */
export function likelyAuthority(books: TaxRowBooks, row: LedgerRow): TaxAuthority | null {
  if (taxLevelOf(row) !== 'state') return 'federal';
  const state =
    stateNamedIn(row.line?.text ?? row.vendor ?? '') ??
    taxSettingsOf(books, likelyPeriod(row.date).tax_year).state;
  return state && hasIncomeTax(state) ? state : null;
}

/** The waiting payments of tax, the earliest first. */
export function guessTaxPayments(books: TaxRowBooks): TaxGuess[] {
  const all = books.ledger.rows
    .filter(taxLevelOf)
    .sort((a, b) => ascending(a.date, b.date) || b.amount_cents - a.amount_cents)
    .map((row) => ({ row, authority: likelyAuthority(books, row), ...likelyPeriod(row.date) }));

  function isLikely(row: LedgerRow, period: Required<TaxPeriod>): boolean {
    const { authority, tax_year, quarter } = period;
    const others = all.filter(
      (other) => other.row !== row && other.authority === authority && other.tax_year === tax_year,
    );
    const rivals = others.filter((other) => other.quarter === quarter);
    const isEqual = (other: { row: LedgerRow }) => other.row.amount_cents === row.amount_cents;
    const daysEarly = daysBetween(row.date, dueDate(tax_year, quarter));
    if (daysEarly > EARLY_DAYS || daysEarly < -CLEARING_DAYS || rivals.some(isEqual)) return false;
    // Last year's balance is due on the first quarter's day, so there the day alone proves nothing.
    const isOnlyCandidate = quarter > 1 && rivals.length === 0;
    return isOnlyCandidate || others.some(isEqual) || !!recordedPayment(books, row, period);
  }

  return all
    .filter(({ row }) => !row.reviewed)
    .map(({ row, authority, ...due }) => {
      const period = authority && { ...due, authority };
      return { row, period, isLikely: period !== null && isLikely(row, period) };
    });
}

export const recordGuesses = (books: TaxRowBooks, guesses: readonly TaxGuess[]): Changes =>
  combineChanges(
    ...guesses.map(({ row, period }) => (period ? confirmTaxPayment(books, row, period) : {})),
  );
