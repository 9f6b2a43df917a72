import { router } from 'expo-router';

import { ListRow, RowGroup } from '@/components/ui';
import { knownDayOf } from '@bookkeeping/core/invoices';
import { formatDay, formatMoney, type Invoice } from '@bookkeeping/core/model';

import { usePayments } from '../hooks/use-payments';

export function Payments({ invoice }: { invoice: Invoice }) {
  const payments = usePayments(invoice);
  const withoutEntry = Object.entries({
    'Paid before the import': invoice.prepaid_cents,
    'Marked as settled': invoice.settled_cents,
  }).filter(([, cents]) => cents > 0);
  if (payments.length + withoutEntry.length === 0) return null;

  return (
    <RowGroup label="Payments">
      {payments.map((payment) => {
        const day = knownDayOf(payment, invoice);
        return (
          <ListRow
            key={payment.id}
            icon="cash-outline"
            tone="positive"
            title={day ? formatDay(day) : 'Date not in the file'}
            subtitle={payment.line ? `Deposit in ${payment.line.account.name}` : 'Income entry'}
            amount={formatMoney(payment.amount_cents)}
            onPress={() => router.push(`/entries/${payment.id}`)}
          />
        );
      })}
      {withoutEntry.map(([title, cents]) => (
        <ListRow
          key={title}
          icon="checkmark"
          tone="neutral"
          title={title}
          subtitle="No income was added"
          amount={formatMoney(cents)}
        />
      ))}
    </RowGroup>
  );
}
