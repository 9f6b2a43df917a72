import { Redirect } from 'expo-router';
import { useState } from 'react';

import { isOpen } from '@bookkeeping/core/invoices';

import { InvoiceEditor } from '../components/InvoiceEditor';
import { MissingInvoice } from '../components/MissingInvoice';
import { useRoutedInvoice } from '../hooks/use-routed-invoice';

export function EditInvoiceScreen() {
  const current = useRoutedInvoice();
  // What another device does meanwhile must not close the editor.
  const [first] = useState(current);
  const invoice = first ?? current;

  if (!invoice) return <MissingInvoice />;
  if (!isOpen(invoice)) return <Redirect href={`/invoices/${invoice.id}`} />;
  return <InvoiceEditor invoice={invoice} />;
}
