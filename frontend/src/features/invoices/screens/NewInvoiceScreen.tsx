import { useState } from 'react';

import { Screen } from '@/components/ui';
import { Paywall } from '@/features/billing/components/Paywall';
import { useInvoicesLeft } from '@/features/billing/hooks/use-access';

import { InvoiceEditor } from '../components/InvoiceEditor';

export function NewInvoiceScreen() {
  const isAllowed = useInvoicesLeft() > 0;
  // An editor that is open stays open, so that nothing typed is lost to the limit.
  const [wasAllowed] = useState(isAllowed);

  if (isAllowed || wasAllowed) return <InvoiceEditor />;
  return (
    <Screen narrow title="New invoice" back="/invoices">
      <Paywall reason="invoices" />
    </Screen>
  );
}
