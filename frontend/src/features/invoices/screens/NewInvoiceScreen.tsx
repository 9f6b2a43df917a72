import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui';
import { Paywall, useInvoicesLeft } from '@/features/billing';
import { useRow } from '@/hooks/use-books';

import { InvoiceEditor } from '../components/InvoiceEditor';

export function NewInvoiceScreen() {
  const original = useRow('invoices', useLocalSearchParams<{ copy?: string }>().copy);
  const isAllowed = useInvoicesLeft() > 0;
  // An editor that is open stays open, so that nothing typed is lost to the limit.
  const [wasAllowed] = useState(isAllowed);

  if (isAllowed || wasAllowed) return <InvoiceEditor original={original} />;
  return (
    <Screen narrow title="New invoice" back="/invoices">
      <Paywall reason="invoices" />
    </Screen>
  );
}
