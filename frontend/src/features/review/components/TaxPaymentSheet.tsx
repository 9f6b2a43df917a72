import { useState } from 'react';

import { Field } from '@/components/form';
import { Button, Notice, Segmented, SelectBox, Sheet, Text } from '@/components/ui';
import { CategoryPicker } from '@/features/categories';
import type { LedgerRow } from '@bookkeeping/core/books';
import { likelyAuthority, likelyPeriod, recordedPayment } from '@bookkeeping/core/books/review';
import {
  formatDay,
  formatMoney,
  QUARTERS,
  STATE_CODES,
  yearOf,
  type TaxAuthority,
} from '@bookkeeping/core/model';
import { authorityName, hasIncomeTax } from '@bookkeeping/core/tax';

import { useFiling } from '../hooks/use-filing';
import { useTaxRows } from '../hooks/use-tax-rows';

const AUTHORITIES = (['federal', ...STATE_CODES.filter(hasIncomeTax)] as const).map((value) => ({
  value,
  label: authorityName(value),
}));

interface TaxPaymentSheetProps {
  row: LedgerRow;
  onClose: () => void;
  onSaved?: () => void;
}

/** Asks whose tax a row paid, and for which quarter. */
export function TaxPaymentSheet({ row, onClose, onSaved = onClose }: TaxPaymentSheetProps) {
  const { books, confirm, decline } = useTaxRows();
  const file = useFiling();
  const [isPicking, setPicking] = useState(false);
  const [answer, setAnswer] = useState(() => {
    const likely = {
      ...likelyPeriod(row.date),
      authority: likelyAuthority(books, row) ?? undefined,
    };
    const { tax_year, quarter, authority } = recordedPayment(books, row, likely) ?? likely;
    return { tax_year, quarter, authority };
  });
  const years = new Set([yearOf(row.date) - 1, yearOf(row.date), answer.tax_year]);

  return (
    <Sheet title="Payment of tax" onClose={onClose}>
      <Text>
        You paid {formatMoney(row.amount_cents)} on {formatDay(row.date)}
        {row.vendor ? ` to ${row.vendor}` : ''}. Which quarter’s estimated tax was it?
      </Text>
      <Field label="Paid to">
        <SelectBox<TaxAuthority | undefined>
          label="Paid to"
          placeholder="Choose the state"
          options={AUTHORITIES}
          value={answer.authority}
          onChange={(authority) => setAnswer({ ...answer, authority })}
        />
      </Field>
      <Field label="Tax year">
        <Segmented
          label="Tax year"
          options={[...years].map((value) => ({ value, label: String(value) }))}
          value={answer.tax_year}
          onChange={(tax_year) => setAnswer({ ...answer, tax_year })}
        />
      </Field>
      <Field label="Quarter">
        <Segmented
          label="Quarter"
          options={QUARTERS.map((value) => ({ value, label: `Q${value}` }))}
          value={answer.quarter}
          onChange={(quarter) => setAnswer({ ...answer, quarter })}
        />
      </Field>
      {!row.tax_payment_id && recordedPayment(books, row, answer) && (
        <Notice message="You have already recorded this payment. It will count once." />
      )}
      <Button
        label="Confirm tax payment"
        disabled={!answer.authority}
        onPress={async () => (await confirm(row, answer)) && onSaved()}
      />
      <Button
        label="Not an estimated payment"
        variant="neutral"
        onPress={async () => (await decline(row)) && onSaved()}
      />
      <Text variant="hint">
        Tax paid with a return, or a penalty, is not an estimated payment. Neither kind is an
        expense.
      </Text>
      {!row.reviewed && (
        <Button
          small
          variant="plain"
          label="It was not income tax"
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <CategoryPicker
          kind="expense"
          onPick={(category) => file([{ rows: [row], filing: { category, business_pct: 100 } }])}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
