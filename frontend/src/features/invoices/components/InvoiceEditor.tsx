import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { DateField, FieldRow, TextField, useLeaveGuard, useSchemaForm } from '@/components/form';
import { Button, Card, Notice, Screen, useFeedback } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import {
  invoiceDraft,
  invoiceFormSchema,
  invoiceText,
  newInvoiceText,
  usualDueDate,
} from '@bookkeeping/core/invoices';
import { field, type Invoice } from '@bookkeeping/core/model';

import { ClientField } from './ClientField';
import { LinesCard } from './LinesCard';
import { RepeatFields } from './RepeatFields';

/** A whole screen that makes an invoice, or changes the given one. */
export function InvoiceEditor({ opened, notice }: { opened?: Invoice; notice?: ReactNode }) {
  const invoices = useRows('invoices');
  const today = useToday();
  const save = useSave();
  const { toastError } = useFeedback();
  const [{ id, text }] = useState(() => ({
    id: opened?.id ?? newId(),
    text: opened ? invoiceText(opened) : newInvoiceText(invoices, today),
  }));
  const schema = useMemo(
    () => invoiceFormSchema(invoices.filter((other) => other.id !== id)),
    [invoices, id],
  );
  const { control, handleSubmit, formState, resetField, subscribe } = useSchemaForm(schema, text);
  const leave = useLeaveGuard(formState.isDirty);
  const address = `/invoices/${id}` as const;

  // A new invoice's due date follows its issue date, until it is chosen.
  useEffect(
    () =>
      subscribe({
        name: 'issue_date',
        formState: { values: true, dirtyFields: true },
        callback: ({ values, dirtyFields }) => {
          if (opened || dirtyFields?.due_date || !field.day.safeParse(values.issue_date).success)
            return;
          const defaultValue = usualDueDate(values.issue_date);
          if (defaultValue !== values.due_date) resetField('due_date', { defaultValue });
        },
      }),
    [opened, resetField, subscribe],
  );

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
      narrow
      eyebrow="Get paid"
      title={opened ? 'Edit invoice' : 'New invoice'}
      back={opened ? address : '/invoices'}
      footer={<Button label="Save invoice" busy={formState.isSubmitting} onPress={submit} />}
    >
      {notice}
      {opened?.status === 'sent' && (
        <Notice message="Your client already has this invoice. Send it again after you change it." />
      )}
      <Card form>
        <ClientField control={control} />
        <TextField control={control} name="number" label="Invoice number" autoCorrect={false} />
        <FieldRow>
          <DateField inRow control={control} name="issue_date" label="Issue date" />
          <DateField inRow control={control} name="due_date" label="Due date" />
        </FieldRow>
      </Card>
      <LinesCard control={control} opened={opened} />
      <Card form>
        <TextField
          multiline
          control={control}
          name="notes"
          label="Notes"
          placeholder="Payment terms, your address or a thank-you"
        />
        <RepeatFields control={control} opened={opened} />
      </Card>
    </Screen>
  );
}
