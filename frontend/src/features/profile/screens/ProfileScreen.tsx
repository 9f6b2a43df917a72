import { useState } from 'react';

import { useLeaveGuard, useSchemaForm } from '@/components/form';
import { Button, Card, Screen } from '@/components/ui';
import { useBooks, useProfile } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useNewPhoto, type NewPhoto } from '@/providers/use-new-photo';
import { deviceTimeZone } from '@/services/clock';
import { profileChanges } from '@bookkeeping/core/tax';

import { LogoCard } from '../components/LogoCard';
import { ProfileFields } from '../components/ProfileFields';
import { profileForm } from '../profile-form';

export function ProfileScreen() {
  const [opened] = useState(useProfile());
  const [logoKey, setLogoKey] = useState(opened.logo_key);
  const newLogo = useNewPhoto();
  const books = useBooks('entries', 'tax_years');
  const save = useSave();
  const form = useSchemaForm(profileForm, {
    ...opened,
    income_tax_rate: String(opened.income_tax_rate),
    tax_year: String(opened.tax_year),
    payment_link: opened.payment_link ?? '',
  });
  const leave = useLeaveGuard(form.formState.isDirty || logoKey !== opened.logo_key);

  const submit = form.handleSubmit(async (values) => {
    if (!(await newLogo.store())) return;
    const edited = { ...opened, ...values, logo_key: logoKey, time_zone: deviceTimeZone() };
    if (await save(profileChanges(books, opened, edited), 'Profile saved')) leave('/settings');
  });

  function changeLogo(logo?: NewPhoto) {
    newLogo.setPhoto(logo);
    setLogoKey(logo?.key ?? null);
  }

  return (
    <Screen
      eyebrow="Settings"
      title="Profile"
      subtitle="A new rate or status holds from the tax year below. The years before it keep theirs."
      back="/settings"
      narrow
    >
      <Card form>
        <ProfileFields form={form} onSubmit={submit} />
      </Card>
      <LogoCard logoKey={logoKey} chosen={newLogo.photo} onChange={changeLogo} />
      <Button label="Save" busy={form.formState.isSubmitting} onPress={submit} />
    </Screen>
  );
}
