import { useMemo } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useTaxTables } from '@/providers/use-tax-tables';
import type { StateCode } from '@bookkeeping/core/model';
import { nextPayments, TAX_BOOKS, worksheetOf } from '@bookkeeping/core/tax';

import { useStateTables } from './use-state-tables';

/** All that today's estimates depend on. It stays the same object until one of them changes. */
export function useEstimateInput(unsavedState?: StateCode | null) {
  const books = useLedger(...TAX_BOOKS);
  const tables = useTaxTables();
  const states = useStateTables(unsavedState);
  const on = useToday();
  return useMemo(() => ({ books, tables, states, on }), [books, tables, states, on]);
}

export function useWorksheet(year: number) {
  const input = useEstimateInput();
  return useMemo(() => worksheetOf({ ...input, year }), [input, year]);
}

export function useNextPayments() {
  const input = useEstimateInput();
  return useMemo(() => nextPayments(input), [input]);
}
