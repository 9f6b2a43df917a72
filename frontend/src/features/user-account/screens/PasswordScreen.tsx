import { NewPasswordField, PasswordField, SubmitCall, useSchemaForm } from '@/components/form';
import { Card, Notice, Screen, Text, useFeedback } from '@/components/ui';
import { goBack } from '@/services/navigation';
import { passwordChangeSchema } from '@bookkeeping/core/auth';

import { useAccount, useAccountChange } from '../hooks/use-account';

function PasswordChangeForm({ hasPassword }: { hasPassword: boolean }) {
  const { toast } = useFeedback();
  const { control, handleSubmit } = useSchemaForm(passwordChangeSchema, {
    current_password: '',
    password: '',
  });
  const change = useAccountChange('put', 'password', () => {
    toast({ text: 'Password saved' });
    goBack('/settings');
  });
  const submit = handleSubmit((body) => change.mutate(body));

  return (
    <Card form>
      {hasPassword ? (
        <PasswordField
          control={control}
          name="current_password"
          label="Current password"
          enterKeyHint="next"
        />
      ) : (
        <Text>You sign in with one-time codes. Add a password to use either.</Text>
      )}
      <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
      <SubmitCall call={change} label="Save password" onPress={submit} />
    </Card>
  );
}

export function PasswordScreen() {
  const { data: account, error, refetch } = useAccount();
  return (
    <Screen
      narrow
      back="/settings"
      eyebrow="Account"
      title="Password"
      subtitle="Saving a new one signs you out on your other devices."
    >
      {account ? (
        <PasswordChangeForm hasPassword={account.has_password} />
      ) : error ? (
        <Notice
          tone="negative"
          message={error.message}
          action={{ label: 'Try again', onPress: refetch }}
        />
      ) : (
        <Notice tone="neutral" message="Checking your account…" />
      )}
    </Screen>
  );
}
