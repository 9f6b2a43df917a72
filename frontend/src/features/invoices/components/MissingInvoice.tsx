import { Button, EmptyState, Screen } from '@/components/ui';
import { openSection } from '@/services/navigation';

export function MissingInvoice() {
  return (
    <Screen narrow title="Invoice" back="/invoices">
      <EmptyState
        icon="document-text-outline"
        tone="neutral"
        title="This invoice is not here"
        message="It was deleted, or has not reached this device yet."
      >
        <Button small label="See all invoices" onPress={() => openSection('/invoices')} />
      </EmptyState>
    </Screen>
  );
}
