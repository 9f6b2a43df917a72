import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  SegmentedField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { ConflictNotice, HistoryButton } from '@/features/sync';
import { useDelete, useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import { QUARTERS, yearOf, type TaxAuthority, type TaxPayment } from '@bookkeeping/core/model';
import {
  authorityName,
  hasIncomeTax,
  paymentFormSchema,
  paymentFormValues,
  suggestedPayment,
  type PaymentFields,
} from '@bookkeeping/core/tax';

import { useWorksheet } from '../hooks/use-worksheet';

const QUARTER_OPTIONS = QUARTERS.map((quarter) => ({ value: quarter, label: `Q${quarter}` }));

interface PaymentSheetProps {
  /** A recorded payment to edit, or the values that a new one starts with. */
  payment: TaxPayment | PaymentFields;
  onClose: () => void;
}

export function PaymentSheet({ payment, onClose }: PaymentSheetProps) {
  const recorded = 'id' in payment ? payment : null;
  const today = useToday();
  const thisYear = yearOf(today);
  const save = useSave();
  const remove = useDelete('tax_payments');
  const { control, handleSubmit, formState, resetField } = useSchemaForm(
    paymentFormSchema(today),
    paymentFormValues(payment),
  );
  const close = useCloseGuard(formState.isDirty, onClose);
  const years = [...new Set([payment.tax_year, thisYear - 1, thisYear])].sort();

  const [authority, year, quarter] = useWatch({
    control,
    name: ['authority', 'tax_year', 'quarter'],
  });
  const worksheet = useWorksheet(year);
  const { state } = worksheet.settings;
  const authorities = new Set<TaxAuthority>(['federal', payment.authority, authority]);
  if (state && hasIncomeTax(state)) authorities.add(state);

  // A new payment's amount and date follow what it is for, until they are typed in.
  const { amount_cents, date } = paymentFormValues(suggestedPayment(worksheet, authority, quarter));
  const { amount_cents: hasOwnAmount, date: hasOwnDate } = formState.dirtyFields;
  useEffect(() => {
    if (recorded) return;
    if (!hasOwnAmount) resetField('amount_cents', { defaultValue: amount_cents });
    if (!hasOwnDate) resetField('date', { defaultValue: date });
  }, [recorded, amount_cents, date, hasOwnAmount, hasOwnDate, resetField]);

  const submit = handleSubmit(async (fields) => {
    const row = { ...(recorded ?? { id: newId() }), ...fields };
    if (await save({ tax_payments: [row] }, 'Payment saved')) onClose();
  });

  return (
    <Sheet title={recorded ? 'Edit payment' : 'Record payment'} onClose={close}>
      {recorded && <ConflictNotice table="tax_payments" id={recorded.id} closeSheet={onClose} />}
      <AmountField
        large
        control={control}
        name="amount_cents"
        label="Amount"
        onSubmitEditing={submit}
      />
      <DateField control={control} name="date" label="Date paid" past />
      {authorities.size > 1 && (
        <SegmentedField
          control={control}
          name="authority"
          label="Paid to"
          options={[...authorities].map((value) => ({ value, label: authorityName(value) }))}
        />
      )}
      <SegmentedField
        control={control}
        name="tax_year"
        label="Tax year"
        hint="The year that it pays for. A payment in January is usually for the year before."
        options={years.map((value) => ({ value, label: String(value) }))}
      />
      <SegmentedField control={control} name="quarter" label="Quarter" options={QUARTER_OPTIONS} />
      <Button label="Save payment" busy={formState.isSubmitting} onPress={submit} />
      {recorded && <HistoryButton table="tax_payments" id={recorded.id} onRestored={onClose} />}
      {recorded && (
        <Button
          label="Delete payment"
          variant="destructive"
          onPress={async () => (await remove([recorded], 'payment')) && onClose()}
        />
      )}
    </Sheet>
  );
}
