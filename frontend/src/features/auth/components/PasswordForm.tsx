import { View } from 'react-native';

import type { WithPassword } from '@/api/auth-api';
import { EmailField, PasswordField, SubmitCall, useSchemaForm } from '@/components/form';
import { Button, Text } from '@/components/ui';
import { TRIAL_DAYS } from '@bookkeeping/core/access';
import { signInSchema, signUpSchema } from '@bookkeeping/core/auth';

import { useSignIn } from '../hooks/use-sign-in';
import type { Way, WayProps } from '../ways';
import { AuthStep } from './AuthStep';

const FORMS = {
  signIn: {
    schema: signInSchema,
    title: 'Welcome back',
    subtitle: 'Sign in to your books and your next tax payment.',
    button: 'Sign in',
    other: { way: 'signUp', question: 'New here?', label: 'Create an account' },
  },
  signUp: {
    schema: signUpSchema,
    title: 'Start your books',
    subtitle: `Everything is free for ${TRIAL_DAYS} days. No card needed.`,
    button: 'Create account',
    other: { way: 'signIn', question: 'Have an account?', label: 'Sign in' },
  },
} as const;

export function PasswordForm({ way, email, onSwitch }: WayProps<keyof typeof FORMS>) {
  const { schema, title, subtitle, button, other } = FORMS[way];
  const { control, handleSubmit, getValues } = useSchemaForm(schema, { email, password: '' });
  const signIn = useSignIn<WithPassword>((auth, body) => auth[way](body));
  const submit = handleSubmit((body) => signIn.mutate(body));
  const switchTo = (next: Way) => () => onSwitch(next, getValues('email'));

  return (
    <>
      <AuthStep title={title} subtitle={subtitle}>
        <EmailField control={control} name="email" label="Email" onSubmitEditing={submit} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          isNew={way === 'signUp'}
          onSubmitEditing={submit}
        />
        {way === 'signIn' && (
          <Button
            small
            variant="plain"
            label="Forgot password?"
            className="-my-3 -mr-3 self-end"
            onPress={switchTo('reset')}
          />
        )}
        <SubmitCall call={signIn} label={button} onPress={submit} />
        <Button
          variant="secondary"
          icon="mail-outline"
          label="Use a one-time code"
          className="-mt-1"
          onPress={switchTo('code')}
        />
      </AuthStep>
      <View className="flex-row flex-wrap items-center justify-center">
        <Text color="muted">{other.question}</Text>
        <Button small variant="plain" label={other.label} onPress={switchTo(other.way)} />
      </View>
    </>
  );
}
