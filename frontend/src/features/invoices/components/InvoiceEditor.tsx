import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField, FieldRow, TextField, useLeaveGuard, useSchemaForm } from '@/components/form';
import { Button, Card, ListRow, Notice, Screen, useFeedback } from '@/components/ui';
import { useProfile, useRows } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import { useHasColumns } from '@/theme/use-theme';
import {
  duplicateText,
  invoiceDraft,
  invoiceFormSchema,
  invoiceText,
  newInvoiceText,
} from '@bookkeeping/core/invoices';
import { addDays, field, type Invoice } from '@bookkeeping/core/model';

import { ClientField } from './ClientField';
import { LinesCard } from './LinesCard';
import { LivePreview } from './LivePreview';
import { OrderFields } from './OrderFields';
import { RepeatFields } from './RepeatFields';

interface InvoiceEditorProps {
  opened?: Invoice;
  /** What a new invoice starts as a duplicate of. */
  original?: Invoice;
  notice?: ReactNode;
}

/** A whole screen that makes an invoice, or changes the `opened` one. */
export function InvoiceEditor({ opened, original, notice }: InvoiceEditorProps) {
  const invoices = useRows('invoices');
  const profile = useProfile();
  const hasColumns = useHasColumns();
  const today = useToday();
  const save = useSave();
  const { toastError } = useFeedback();
  const [id] = useState(() => opened?.id ?? newId());
  const [text] = useState(() => {
    if (opened) return invoiceText(opened);
    const blank = newInvoiceText(invoices, today, profile);
    return original ? duplicateText(original, blank) : blank;
  });
  const schema = useMemo(
    () => invoiceFormSchema(invoices.filter((other) => other.id !== id)),
    [invoices, id],
  );
  const { control, handleSubmit, formState, resetField, getFieldState } = useSchemaForm(
    schema,
    text,
  );
  const leave = useLeaveGuard(formState.isDirty);
  const address = `/invoices/${id}` as const;

  // A new invoice's due date follows its issue date and the saved terms, until it is chosen.
  const issued = useWatch({ control, name: 'issue_date' });
  useEffect(() => {
    if (opened || getFieldState('due_date').isDirty || !field.day.safeParse(issued).success) return;
    resetField('due_date', { defaultValue: addDays(issued, profile.days_to_pay) });
  }, [opened, issued, profile.days_to_pay, getFieldState, resetField]);

  const submit = handleSubmit(
    async (values) => {
      const draft = invoiceDraft(values, { id, invoices, today, opened });
      if (!(await save({ invoices: [draft] }, 'Invoice saved'))) return;
      leave(opened ? address : () => router.replace(address));
    },
    () => toastError('Check the marked fields.'),
  );

  return (
    <Screen
      narrow={!hasColumns}
      eyebrow="Get paid"
      title={opened ? 'Edit invoice' : 'New invoice'}
      back={opened ? address : '/invoices'}
      footer={<Button label="Save invoice" busy={formState.isSubmitting} onPress={submit} />}
    >
      {notice}
      {opened?.status === 'sent' && (
        <Notice message="Your client already has this invoice. Send it again after you change it." />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1 gap-3">
          <Card form>
            <ClientField control={control} />
            <TextField control={control} name="number" label="Invoice number" autoCorrect={false} />
            <FieldRow>
              <DateField inRow control={control} name="issue_date" label="Issue date" />
              <DateField inRow control={control} name="due_date" label="Due date" />
            </FieldRow>
            <OrderFields control={control} inUse={!!(text.po_number || text.deposit_cents)} />
          </Card>
          <LinesCard control={control} opened={opened} />
          <Card form>
            <TextField
              multiline
              control={control}
              name="notes"
              label="Notes"
              placeholder="A thank-you, or what the work was for"
            />
            <RepeatFields control={control} opened={opened} />
          </Card>
          <ListRow
            card
            icon="business-outline"
            title="Invoice details"
            subtitle="Your address, terms and how to pay you, saved for every invoice"
            onPress={() => router.push('/settings/invoice-details')}
          />
        </View>
        {hasColumns && (
          <View className="flex-1">
            <LivePreview control={control} opened={opened} />
          </View>
        )}
      </View>
    </Screen>
  );
}
