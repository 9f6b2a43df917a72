import { useMemo } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { paymentsOn } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

export function usePayments({ id }: Invoice) {
  const books = useLedger();
  return useMemo(() => paymentsOn(books, id), [books, id]);
}
