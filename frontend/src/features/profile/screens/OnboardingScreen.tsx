import { useSchemaForm } from '@/components/form';
import { Button, Card, Logo, Screen, Text } from '@/components/ui';
import { SignOutButton } from '@/features/account/components/SignOutButton';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useUserId } from '@/providers/use-session';
import { deviceTimeZone } from '@/services/clock';
import { TRIAL_DAYS } from '@bookkeeping/core/access';
import { yearOf } from '@bookkeeping/core/model';

import { ProfileFields } from '../components/ProfileFields';
import { profileForm } from '../profile-form';

export function OnboardingScreen() {
  const id = useUserId();
  const save = useSave();
  const form = useSchemaForm(profileForm, {
    business_name: '',
    filing_status: 'single',
    income_tax_rate: '',
    tax_year: String(yearOf(useToday())),
    payment_link: '',
  });
  const submit = form.handleSubmit((values) =>
    save({ profiles: [{ id, time_zone: deviceTimeZone(), ...values }] }),
  );

  return (
    <Screen
      eyebrow="Welcome"
      title="Set up your books"
      subtitle="A few answers for your tax estimate. You can change them later."
      actions={<Logo />}
      narrow
    >
      <Card form>
        <ProfileFields form={form} onSubmit={submit} />
      </Card>
      <Button label="Start my books" busy={form.formState.isSubmitting} onPress={submit} />
      <Text variant="hint" className="pb-4 text-center">
        This starts your {TRIAL_DAYS}-day free trial. No card is needed.
      </Text>
      <SignOutButton />
    </Screen>
  );
}
