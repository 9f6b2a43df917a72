import { ListRow, RowGroup } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { formatDay, formatMoney, type TaxPayment } from '@bookkeeping/core/model';
import { paymentsOf } from '@bookkeeping/core/tax';

interface PaymentListProps {
  year: number;
  onOpen: (payment: TaxPayment) => void;
}

export function PaymentList({ year, onOpen }: PaymentListProps) {
  const payments = paymentsOf(useBooks('tax_payments'), year);
  return (
    <RowGroup label="Payments recorded">
      {payments.length === 0 && (
        <ListRow
          title={`None for ${year}`}
          subtitle="Already paid the IRS something? Record it, and what you owe goes down."
        />
      )}
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          icon="checkmark"
          tone="positive"
          title={formatDay(payment.date)}
          subtitle={`For quarter ${payment.quarter}`}
          amount={formatMoney(payment.amount_cents)}
          onPress={() => onOpen(payment)}
        />
      ))}
    </RowGroup>
  );
}
