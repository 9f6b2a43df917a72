import { useMemo } from 'react';

import { useBooks } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { nextPayments, TAX_BOOKS, worksheetOf } from '@bookkeeping/core/tax';

import { useTaxTables } from './use-tax-tables';

/** All that today's estimates depend on. It stays the same object until one of them changes. */
export function useEstimateInput() {
  const books = useBooks(...TAX_BOOKS);
  const tables = useTaxTables();
  const on = useToday();
  return useMemo(() => ({ books, tables, on }), [books, tables, on]);
}

export function useWorksheet(year: number) {
  const input = useEstimateInput();
  return useMemo(() => worksheetOf({ ...input, year }), [input, year]);
}

export function useNextPayments() {
  const input = useEstimateInput();
  return useMemo(() => nextPayments(input), [input]);
}
