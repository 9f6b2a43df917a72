// What Onboarding asks, and what Settings lets the owner change.
import { openBrowserAsync } from 'expo-web-browser';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { NumberField, TextField } from '@/components/form';
import { Button } from '@/components/ui';
import { paymentLinkInput, type profileFormSchema } from '@bookkeeping/core/profile';

type Schema = ReturnType<typeof profileFormSchema>;
type ProfileForm = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

interface FieldsProps {
  form: ProfileForm;
  onSubmit: () => void;
}

export function BusinessFields({ form, onSubmit, yearHint }: FieldsProps & { yearHint: string }) {
  return (
    <>
      <TextField
        control={form.control}
        name="business_name"
        label="Business name"
        hint="Your own name is fine. It goes on your invoices."
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      <NumberField
        control={form.control}
        name="tax_year"
        label="Tax year"
        hint={yearHint}
        inputMode="numeric"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function PaymentLinkField({ form: { control }, onSubmit }: FieldsProps) {
  const link = paymentLinkInput.safeParse(useWatch({ control, name: 'payment_link' })).data;
  return (
    <>
      <TextField
        control={control}
        name="payment_link"
        label="Payment link"
        hint="Optional. Clients pay your invoices through it."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      {link && (
        <Button
          label="Preview the link"
          icon="open-outline"
          variant="plain"
          small
          className="self-start"
          onPress={() => openBrowserAsync(link)}
        />
      )}
    </>
  );
}
