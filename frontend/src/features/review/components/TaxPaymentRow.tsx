import { useState } from 'react';

import { ListRow } from '@/components/ui';
import { useRow } from '@/hooks/use-books';
import type { LedgerRow } from '@bookkeeping/core/books';
import { authorityName } from '@bookkeeping/core/tax';

import { TaxPaymentSheet } from './TaxPaymentSheet';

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
        subtitle={authorityName(payment.authority)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TaxPaymentSheet row={row} onClose={() => setOpen(false)} onSaved={onChanged} />}
    </>
  );
}
