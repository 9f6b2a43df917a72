import { useMemo, useState } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { reviewGroups } from '@bookkeeping/core/books/suggestions';
import type { Vendors } from '@bookkeeping/core/books/vendors';

import { PASS, type Step } from '../steps';

/**
 * What waits, and the step in view: the first with anything in it, from the one last chosen on. So a
 * step ends by itself, Undo brings it back, and a skipped one comes round again.
 */
export function usePass(vendors: Vendors) {
  const books = useLedger('categories', 'clients', 'tax_payments', 'tax_years', 'profiles');
  const groups = useMemo(() => reviewGroups(books, vendors), [books, vendors]);
  const [chosen, goTo] = useState<Step>(PASS[0]);

  const steps = PASS.filter((step) =>
    step === 'matches'
      ? books.ledger.questions.length > 0
      : groups.some((group) => group.step === step),
  );
  const [step = steps[0], next] = steps.filter((one) => PASS.indexOf(one) >= PASS.indexOf(chosen));
  return { books, groups, steps, step, goTo, skip: next && (() => goTo(next)) };
}
