import { useState } from 'react';

import { Field } from '@/components/form';
import { Button, Notice, Segmented, Sheet, Text } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import type { LedgerRow } from '@bookkeeping/core/books';
import {
  confirmTaxPayment,
  declineTaxPayment,
  likelyPeriod,
  recordedPayment,
  type TaxPeriod,
} from '@bookkeeping/core/books/review';
import { formatDay, formatMoney, QUARTERS, yearOf } from '@bookkeeping/core/model';

interface IrsPaymentSheetProps {
  entry: LedgerRow;
  onClose: () => void;
  onSaved?: () => void;
}

/** Asks what a payment to the IRS was for. */
export function IrsPaymentSheet({ entry, onClose, onSaved = onClose }: IrsPaymentSheetProps) {
  const books = useLedger('tax_payments');
  const save = useSave();
  const [period, setPeriod] = useState<TaxPeriod>(
    () => recordedPayment(books, entry) ?? likelyPeriod(entry.date),
  );
  const years = new Set([yearOf(entry.date) - 1, yearOf(entry.date), period.tax_year]);

  const confirm = async () => {
    const changes = confirmTaxPayment(books, entry, period);
    if (await save(changes, `Counted toward Q${period.quarter} ${period.tax_year}`)) onSaved();
  };
  const leaveOut = async () => {
    if (await save(declineTaxPayment(books, entry, nowInstant()), 'Filed as Personal')) onSaved();
  };

  return (
    <Sheet title="Payment to the IRS" onClose={onClose}>
      <Text>
        You paid {formatMoney(entry.amount_cents)} on {formatDay(entry.date)}. Which quarter’s
        estimated tax was it?
      </Text>
      <Field label="Tax year">
        <Segmented
          label="Tax year"
          options={[...years].map((value) => ({ value, label: String(value) }))}
          value={period.tax_year}
          onChange={(tax_year) => setPeriod({ ...period, tax_year })}
        />
      </Field>
      <Field label="Quarter">
        <Segmented
          label="Quarter"
          options={QUARTERS.map((value) => ({ value, label: `Q${value}` }))}
          value={period.quarter}
          onChange={(quarter) => setPeriod({ ...period, quarter })}
        />
      </Field>
      {recordedPayment(books, entry, period) && (
        <Notice message="You have already recorded this payment. It will count once." />
      )}
      <Button label="Confirm tax payment" onPress={confirm} />
      <Button label="Not an estimated payment" variant="neutral" onPress={leaveOut} />
      <Text variant="hint">
        Tax paid with a return, or a penalty, is not an estimated payment. Neither kind is an
        expense.
      </Text>
    </Sheet>
  );
}
