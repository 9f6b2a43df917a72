import { router } from 'expo-router';

import { Button, EmptyState, IconButton, Screen } from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing';
import { useRows } from '@/hooks/use-books';
import { countOf } from '@bookkeeping/core/model';

import { InvoiceList } from '../components/InvoiceList';

const createInvoice = () => router.push('/invoices/new');
const importInvoices = () => router.push('/invoices/import');

export function InvoicesScreen() {
  const invoices = useRows('invoices');
  const left = useInvoicesLeft();

  if (invoices.length === 0) {
    return (
      <Screen eyebrow="Get paid" title="Invoices">
        <EmptyState
          icon="document-text-outline"
          title="Send your first invoice"
          message="Make a PDF with your logo and payment link, and see who still owes you."
        >
          <Button icon="add" label="New invoice" onPress={createInvoice} />
          <Button variant="secondary" label="Import invoices" onPress={importInvoices} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      fixed
      eyebrow="Get paid"
      title="Invoices"
      subtitle={left < Infinity ? `${countOf(left, 'free invoice')} left this month` : undefined}
      actions={
        <>
          <IconButton
            variant="secondary"
            icon="download-outline"
            label="Import invoices"
            onPress={importInvoices}
          />
          <Button small icon="add" label="New invoice" onPress={createInvoice} />
        </>
      }
    >
      <InvoiceList invoices={invoices} />
    </Screen>
  );
}
