import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useRow } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { withPayments, type BilledInvoice } from '@bookkeeping/core/invoices';
import { isLive } from '@bookkeeping/core/model';

/** The live invoice that the address names, with what has been paid on it. */
export function useRoutedInvoice(): BilledInvoice | undefined {
  const invoice = useRow('invoices', useLocalSearchParams<{ id: string }>().id);
  const books = useLedger();
  return useMemo(
    () => (invoice && isLive(invoice) ? withPayments(books)(invoice) : undefined),
    [books, invoice],
  );
}
