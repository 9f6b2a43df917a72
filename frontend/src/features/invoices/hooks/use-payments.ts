import { useMemo } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { paymentsByInvoice } from '@bookkeeping/core/invoices';
import { ascending, type Invoice } from '@bookkeeping/core/model';

/** The earliest first. */
export function usePayments({ id }: Invoice) {
  const books = useLedger();
  return useMemo(
    () => (paymentsByInvoice(books).get(id) ?? []).sort((a, b) => ascending(a.date, b.date)),
    [books, id],
  );
}
