import { useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  FieldRow,
  SelectField,
  TextField,
  ToggleField,
} from '@/components/form';
import { Card, optionsOf, Segmented } from '@/components/ui';
import { KIND_LABELS } from '@/features/categories';
import { useBooks } from '@/hooks/use-books';
import {
  withoutArchived,
  withType,
  type EntryFormValues,
  type LedgerRow,
} from '@bookkeeping/core/books';
import { PAYMENT_METHOD_LABELS, type EntryType } from '@bookkeeping/core/model';

import { CategoryFields } from './CategoryFields';
import { PayeeField } from './PayeeField';
import type { EntryForm } from '../hooks/use-entry-form';

export type DoubtfulFields = readonly (keyof EntryFormValues)[];

const TYPES = optionsOf(KIND_LABELS);
const METHODS = optionsOf(PAYMENT_METHOD_LABELS);
const REFUND_HINTS = {
  expense: 'Money back from a vendor. It lowers your expenses.',
  income: 'Money returned to a client. It lowers your income.',
};

interface EntryFieldsProps {
  form: EntryForm;
  opened: LedgerRow | undefined;
  doubtful: DoubtfulFields;
  onSubmit: () => void;
}

export function EntryFields({ form, opened, doubtful, onSubmit }: EntryFieldsProps) {
  const { control, getValues } = form;
  const type = useWatch({ control, name: 'type' });
  const books = useBooks('categories');
  const bind = (name: keyof EntryFormValues) => ({
    control,
    name,
    doubtful: doubtful.includes(name),
  });
  // Income has no use for a vendor or items, but text that is there stays in sight.
  const isShown = (name: 'vendor' | 'items') =>
    type === 'expense' || getValues(name) !== '' || Boolean(opened?.[name]);
  // What pays an invoice stays money in.
  const paysInvoice = Boolean(opened?.invoice_id);

  const chooseType = (chosen: EntryType) =>
    form.reset(withoutArchived(withType(getValues(), chosen, opened), books, opened), {
      keepDefaultValues: true,
    });

  return (
    <Card form>
      {!paysInvoice && (
        <Segmented label="Type" options={TYPES} value={type} onChange={chooseType} />
      )}
      <AmountField
        {...bind('amount')}
        label="Amount"
        enterKeyHint="next"
        large
        autoFocus={getValues('amount') === ''}
        onSubmitEditing={onSubmit}
      />
      <PayeeField
        key={type}
        form={form}
        type={type}
        isNew={!opened}
        doubtful={type === 'expense' && doubtful.includes('vendor')}
        onSubmit={onSubmit}
      />
      {type === 'income' && isShown('vendor') && <TextField {...bind('vendor')} label="Payer" />}
      <CategoryFields form={form} type={type} />
      <FieldRow>
        <DateField {...bind('date')} label="Date" past inRow />
        <SelectField {...bind('payment_method')} label="Payment method" options={METHODS} inRow />
      </FieldRow>
      <TextField {...bind('note')} label="Note" placeholder="What it was for" multiline />
      {isShown('items') && (
        <TextField {...bind('items')} label="Items" placeholder="What you bought" multiline />
      )}
      {!paysInvoice && (
        <ToggleField control={control} name="refund" label="Refund" hint={REFUND_HINTS[type]} />
      )}
    </Card>
  );
}
