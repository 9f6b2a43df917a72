import { Redirect } from 'expo-router';
import { useState } from 'react';

import { ChangedElsewhere } from '@/features/sync';
import { isOpen } from '@bookkeeping/core/invoices';

import { InvoiceEditor } from '../components/InvoiceEditor';
import { MissingInvoice } from '../components/MissingInvoice';
import { useRoutedInvoice } from '../hooks/use-routed-invoice';

export function EditInvoiceScreen() {
  const current = useRoutedInvoice();
  // What another device does meanwhile must not close the editor.
  const [opened, setOpened] = useState(current);
  if (!opened && current) setOpened(current);

  if (!opened) return <MissingInvoice />;
  if (!isOpen(opened)) return <Redirect href={`/invoices/${opened.id}`} />;

  const notice = current && current.rev !== opened.rev && (
    <ChangedElsewhere
      title={`This invoice was just ${current.status === 'paid' ? 'marked paid' : 'changed'} somewhere else`}
      onShow={() => setOpened(current)}
    />
  );
  return <InvoiceEditor key={opened.rev} opened={opened} notice={notice} />;
}
