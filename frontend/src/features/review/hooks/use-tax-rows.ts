import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import type { LedgerRow } from '@bookkeeping/core/books';
import {
  confirmTaxPayment,
  declineTaxPayment,
  recordGuesses,
  type TaxGuess,
  type TaxPeriod,
} from '@bookkeeping/core/books/review';
import { countOf } from '@bookkeeping/core/model';

import { describePeriod } from '../words';

/** The answers to a row that paid tax. */
export function useTaxRows() {
  const books = useLedger('tax_payments', 'tax_years', 'profiles');
  const save = useSave();
  return {
    books,
    confirm: (row: LedgerRow, period: TaxPeriod) =>
      save(confirmTaxPayment(books, row, period), `Counted toward ${describePeriod(period)}`),
    confirmAll: (guesses: readonly TaxGuess[]) =>
      save(recordGuesses(books, guesses), `Recorded ${countOf(guesses.length, 'payment')}`),
    decline: (row: LedgerRow) =>
      save(declineTaxPayment(books, row, nowInstant()), 'Filed as Personal'),
  };
}
