import { useState } from 'react';

import { ListRow } from '@/components/ui';
import { useRow } from '@/hooks/use-books';
import type { LedgerRow } from '@bookkeeping/core/books';

import { IrsPaymentSheet } from './IrsPaymentSheet';

/** Says which quarter a row was paid toward, and lets the user change that. */
export function TaxPaymentRow({ row, onChanged }: { row: LedgerRow; onChanged: () => void }) {
  const payment = useRow('tax_payments', row.tax_payment_id);
  const [isOpen, setOpen] = useState(false);
  if (!payment) return null;

  return (
    <>
      <ListRow
        icon="business"
        title={`Estimated tax for Q${payment.quarter} ${payment.tax_year}`}
        onPress={payment.authority === 'federal' ? () => setOpen(true) : undefined}
      />
      {isOpen && <IrsPaymentSheet entry={row} onClose={() => setOpen(false)} onSaved={onChanged} />}
    </>
  );
}
