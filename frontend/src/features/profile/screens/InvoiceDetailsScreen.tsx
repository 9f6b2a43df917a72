import { useState } from 'react';

import { NumberField, TextField, useLeaveGuard, useSchemaForm } from '@/components/form';
import { Button, Card, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { invoiceDetailsSchema } from '@bookkeeping/core/profile';

export function InvoiceDetailsScreen() {
  const [opened] = useState(useProfile());
  const save = useSave();
  const { control, handleSubmit, formState } = useSchemaForm(invoiceDetailsSchema, {
    address: opened.address ?? '',
    contact_email: opened.contact_email ?? '',
    phone: opened.phone ?? '',
    days_to_pay: String(opened.days_to_pay),
    payment_instructions: opened.payment_instructions ?? '',
    invoice_terms: opened.invoice_terms ?? '',
  });
  const leave = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (values) => {
    if (await save({ profiles: [{ ...opened, ...values }] }, 'Details saved')) leave('/settings');
  });

  return (
    <Screen
      narrow
      eyebrow="Settings"
      title="Invoice details"
      subtitle="What you fill in here goes on every invoice."
      back="/settings"
      footer={<Button label="Save details" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card form>
        <TextField multiline control={control} name="address" label="Your address" />
        <TextField
          control={control}
          name="contact_email"
          label="Your email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="phone" label="Your phone" inputMode="tel" />
      </Card>
      <Card form>
        <NumberField
          control={control}
          name="days_to_pay"
          label="Days to pay"
          hint="For new invoices. With 0 they are due on receipt."
          inputMode="numeric"
        />
        <TextField
          multiline
          control={control}
          name="payment_instructions"
          label="How to pay"
          placeholder="Your bank details, or where checks go"
        />
        <TextField
          multiline
          control={control}
          name="invoice_terms"
          label="Terms and conditions"
          placeholder="Such as a late fee"
        />
      </Card>
    </Screen>
  );
}
