import { ListRow, RowGroup } from '@/components/ui';
import { PendingMark } from '@/features/sync';
import { useBooks } from '@/hooks/use-books';
import { formatDay, formatMoney, type TaxPayment } from '@bookkeeping/core/model';
import { authorityName, paymentsOf, whyUncounted, type Worksheet } from '@bookkeeping/core/tax';

interface PaymentListProps {
  worksheet: Worksheet;
  onOpen: (payment: TaxPayment) => void;
}

export function PaymentList({ worksheet, onOpen }: PaymentListProps) {
  const payments = paymentsOf(useBooks('tax_payments'), worksheet.year);
  return (
    <RowGroup label="Payments recorded">
      {payments.length === 0 && (
        <ListRow
          title={`None for ${worksheet.year}`}
          subtitle="Already paid some of the year's tax? Record it, and what you owe goes down."
        />
      )}
      {payments.map((payment) => {
        const purpose = `${authorityName(payment.authority)}, quarter ${payment.quarter}`;
        const uncounted = whyUncounted(payment, worksheet);
        return (
          <ListRow
            key={payment.id}
            icon={uncounted ? 'time-outline' : 'checkmark'}
            tone={uncounted ? 'caution' : 'positive'}
            title={formatDay(payment.date)}
            subtitle={uncounted ? `${purpose}. ${uncounted}` : purpose}
            amount={formatMoney(payment.amount_cents)}
            footer={<PendingMark table="tax_payments" id={payment.id} />}
            onPress={() => onOpen(payment)}
          />
        );
      })}
    </RowGroup>
  );
}
