import { openBrowserAsync } from 'expo-web-browser';
import { useWatch } from 'react-hook-form';

import { FieldRow, NumberField, SelectField, TextField } from '@/components/form';
import { Button, optionsOf } from '@/components/ui';
import { RateHelper } from '@/features/taxes/components/RateHelper';
import { FILING_STATUS_LABELS } from '@bookkeeping/core/model';

import { profileForm, type ProfileForm } from '../profile-form';

const FILING_STATUSES = optionsOf(FILING_STATUS_LABELS);

/** What Onboarding asks, and what Settings lets the owner change. */
export function ProfileFields({ form, onSubmit }: { form: ProfileForm; onSubmit: () => void }) {
  const { control, setValue } = form;
  const [filingStatus, typedYear, typedLink] = useWatch({
    control,
    name: ['filing_status', 'tax_year', 'payment_link'],
  });
  const year = profileForm.shape.tax_year.safeParse(typedYear).data;
  const link = profileForm.shape.payment_link.safeParse(typedLink).data;

  return (
    <>
      <TextField
        control={control}
        name="business_name"
        label="Business name"
        hint="Your own name is fine. It goes on your invoices."
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      <SelectField
        control={control}
        name="filing_status"
        label="Filing status"
        options={FILING_STATUSES}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="income_tax_rate"
          label="Income tax rate"
          enterKeyHint="next"
          hint="From 0 to 50"
          unit="%"
          inRow
          onSubmitEditing={onSubmit}
        />
        <NumberField
          control={control}
          name="tax_year"
          label="Tax year"
          inputMode="numeric"
          inRow
          onSubmitEditing={onSubmit}
        />
      </FieldRow>
      {year !== undefined && (
        <RateHelper
          year={year}
          filingStatus={filingStatus}
          onRate={(rate) =>
            setValue('income_tax_rate', String(rate), { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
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
