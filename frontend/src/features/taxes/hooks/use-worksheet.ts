import { dequal } from 'dequal';
import { useMemo } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useTaxTables } from '@/providers/use-tax-tables';
import type { StateCode } from '@bookkeeping/core/model';
import {
  nextPayments,
  TAX_BOOKS,
  worksheetOf,
  type EstimateInput,
  type Worksheet,
} from '@bookkeeping/core/tax';

import { useStateTables } from './use-state-tables';

/** All that today's estimates depend on. It stays the same object until one of them changes. */
export function useEstimateInput(unsavedState?: StateCode | null) {
  const books = useLedger(...TAX_BOOKS);
  const tables = useTaxTables();
  const states = useStateTables(unsavedState);
  const on = useToday();
  return useMemo(() => ({ books, tables, states, on }), [books, tables, states, on]);
}

const latest = new WeakMap<object, { input: EstimateInput; worksheet: Worksheet }>();

/** The cards of one screen ask for the same worksheet, one after another. */
function sharedWorksheet(input: EstimateInput): Worksheet {
  const last = latest.get(input.books.ledger);
  if (last && dequal(last.input, input)) return last.worksheet;
  const worksheet = worksheetOf(input);
  latest.set(input.books.ledger, { input, worksheet });
  return worksheet;
}

export function useWorksheet(year: number) {
  const input = useEstimateInput();
  return useMemo(() => sharedWorksheet({ ...input, year }), [input, year]);
}

export function useNextPayments() {
  const input = useEstimateInput();
  return useMemo(() => nextPayments(input, sharedWorksheet), [input]);
}
