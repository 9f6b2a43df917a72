import { useMemo, useState } from 'react';

import { useWorksheet } from '@/features/taxes';
import { useViewedYear } from '@/hooks/use-viewed-year';
import type { ReviewGroup } from '@bookkeeping/core/books/suggestions';
import { sumOf } from '@bookkeeping/core/model';
import { busiestYear } from '@bookkeeping/core/planning';
import { balanceWithState } from '@bookkeeping/core/tax';

/** How far this visit has come: in money sorted, and in the tax of the year that most rows are in. */
export function usePassProgress(groups: readonly ReviewGroup[]) {
  const waiting = useMemo(() => groups.flatMap(({ rows }) => rows), [groups]);
  const waiting_cents = sumOf(waiting, (row) => row.amount_cents);
  const [total_cents, setTotal] = useState(waiting_cents);
  if (waiting_cents > total_cents) setTotal(waiting_cents);

  const [viewedYear] = useViewedYear();
  const [year] = useState(() => busiestYear(waiting) ?? viewedYear);
  const worksheet = useWorksheet(year);
  const tax_cents = worksheet.state_pending ? null : balanceWithState(worksheet);
  const [first_tax_cents, setFirstTax] = useState(tax_cents);
  if (first_tax_cents === null && tax_cents !== null) setFirstTax(tax_cents);
  const fall_cents = tax_cents === null ? 0 : (first_tax_cents ?? 0) - tax_cents;

  return {
    waiting: waiting.length,
    total_cents,
    sorted_cents: total_cents - waiting_cents,
    worksheet,
    /** Null until the state's tables have loaded. Below zero, it is a refund. */
    tax_cents,
    /** Screens show whole dollars, so less than one counts as none. */
    saved_cents: fall_cents >= 100 ? fall_cents : 0,
  };
}

export type PassProgress = ReturnType<typeof usePassProgress>;
