import { ListRow, RowGroup } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { formatDay, formatMoney, type TaxPayment } from '@bookkeeping/core/model';
import { authorityName, paymentsOf } from '@bookkeeping/core/tax';

interface PaymentListProps {
  year: number;
  onOpen: (payment: TaxPayment) => void;
}

export function PaymentList({ year, onOpen }: PaymentListProps) {
  const payments = paymentsOf(useBooks('tax_payments'), year);
  const today = useToday();
  return (
    <RowGroup label="Payments recorded">
      {payments.length === 0 && (
        <ListRow
          title={`None for ${year}`}
          subtitle="Already paid some of this year's tax? Record it, and what you owe goes down."
        />
      )}
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          icon={payment.date > today ? 'time-outline' : 'checkmark'}
          tone={payment.date > today ? 'caution' : 'positive'}
          title={formatDay(payment.date)}
          subtitle={`${authorityName(payment.authority)}, quarter ${payment.quarter}${payment.date > today ? '. It counts from its day.' : ''}`}
          amount={formatMoney(payment.amount_cents)}
          onPress={() => onOpen(payment)}
        />
      ))}
    </RowGroup>
  );
}
