import { useLocalSearchParams } from 'expo-router';

import { useRow } from '@/hooks/use-books';
import { isLive, type Invoice } from '@bookkeeping/core/model';

/** The live invoice that the address names. */
export function useRoutedInvoice(): Invoice | undefined {
  const invoice = useRow('invoices', useLocalSearchParams<{ id: string }>().id);
  return invoice && isLive(invoice) ? invoice : undefined;
}
