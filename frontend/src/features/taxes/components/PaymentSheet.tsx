import {
  AmountField,
  DateField,
  SegmentedField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useDelete, useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import { QUARTERS, yearOf, type TaxPayment } from '@bookkeeping/core/model';
import { paymentFormSchema, paymentFormValues, type PaymentFields } from '@bookkeeping/core/tax';

const QUARTER_OPTIONS = QUARTERS.map((quarter) => ({ value: quarter, label: `Q${quarter}` }));

interface PaymentSheetProps {
  /** A recorded payment to edit, or the values that a new one starts with. */
  payment: TaxPayment | PaymentFields;
  onClose: () => void;
}

export function PaymentSheet({ payment, onClose }: PaymentSheetProps) {
  const recorded = 'id' in payment ? payment : null;
  const thisYear = yearOf(useToday());
  const save = useSave();
  const remove = useDelete('tax_payments');
  const { control, handleSubmit, formState } = useSchemaForm(
    paymentFormSchema,
    paymentFormValues(payment),
  );
  const close = useCloseGuard(formState.isDirty, onClose);
  const years = [...new Set([payment.tax_year, thisYear - 1, thisYear])].sort();

  const submit = handleSubmit(async (fields) => {
    const row = { ...(recorded ?? { id: newId() }), ...fields };
    if (await save({ tax_payments: [row] }, 'Payment saved')) onClose();
  });

  return (
    <Sheet title={recorded ? 'Edit payment' : 'Record payment'} onClose={close}>
      <AmountField
        large
        control={control}
        name="amount_cents"
        label="Amount"
        onSubmitEditing={submit}
      />
      <DateField control={control} name="date" label="Date paid" />
      <SegmentedField
        control={control}
        name="tax_year"
        label="Tax year"
        hint="The year that it pays for. A payment in January is usually for the year before."
        options={years.map((year) => ({ value: year, label: String(year) }))}
      />
      <SegmentedField control={control} name="quarter" label="Quarter" options={QUARTER_OPTIONS} />
      <Button label="Save payment" busy={formState.isSubmitting} onPress={submit} />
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
