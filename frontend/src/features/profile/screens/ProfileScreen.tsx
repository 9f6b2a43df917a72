import { router } from 'expo-router';
import { useState } from 'react';

import { useLeaveGuard, useSchemaForm } from '@/components/form';
import { Button, Card, ListRow, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useNewPhoto, type NewPhoto } from '@/providers/use-new-photo';
import { deviceTimeZone } from '@/services/clock';
import { profileFormSchema } from '@bookkeeping/core/profile';

import { LogoCard } from '../components/LogoCard';
import { BusinessFields, PaymentLinkField } from '../components/ProfileFields';

export function ProfileScreen() {
  const [opened] = useState(useProfile());
  const [logoKey, setLogoKey] = useState(opened.logo_key);
  const newLogo = useNewPhoto();
  const save = useSave();
  const form = useSchemaForm(profileFormSchema(useToday()), {
    ...opened,
    tax_year: String(opened.tax_year),
    payment_link: opened.payment_link ?? '',
  });
  const leave = useLeaveGuard(form.formState.isDirty || logoKey !== opened.logo_key);

  const submit = form.handleSubmit(async (values) => {
    if (!(await newLogo.store())) return;
    const edited = { ...opened, ...values, logo_key: logoKey, time_zone: deviceTimeZone() };
    if (await save({ profiles: [edited] }, 'Profile saved')) leave('/settings');
  });

  function changeLogo(logo?: NewPhoto) {
    newLogo.setPhoto(logo);
    setLogoKey(logo?.key ?? null);
  }

  return (
    <Screen eyebrow="Settings" title="Profile" back="/settings" narrow>
      <Card form>
        <BusinessFields
          form={form}
          yearHint="The year that your books open on."
          onSubmit={submit}
        />
        <PaymentLinkField form={form} onSubmit={submit} />
      </Card>
      <LogoCard logoKey={logoKey} chosen={newLogo.photo} onChange={changeLogo} />
      <Button label="Save" busy={form.formState.isSubmitting} onPress={submit} />
      <ListRow
        card
        icon="options-outline"
        title="Filing status and tax rate"
        subtitle="Each year has its own, with your household and state"
        onPress={() => router.push('/taxes/refine')}
      />
    </Screen>
  );
}
