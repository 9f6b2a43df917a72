import { useState } from 'react';

import type { WithCode, WithPassword } from '@/api/auth-api';
import { PasswordField, SubmitCall, useSchemaForm } from '@/components/form';
import { Button } from '@/components/ui';
import { signInSchema, signUpSchema } from '@bookkeeping/core/auth';

import { AuthStep } from './AuthStep';
import { useSignIn } from '../hooks/use-sign-in';

const CHOICES = {
  keep: {
    call: 'verifyCode',
    schema: signInSchema,
    title: 'Keep your password?',
    subtitle: 'The code is right. Enter your password this once, to show that you set it yourself.',
    field: 'Password',
    button: 'Keep it and sign in',
    other: 'Choose a new password',
  },
  replace: {
    call: 'resetPassword',
    schema: signUpSchema,
    title: 'Choose a new password',
    subtitle: 'The old one stops working, and your other devices are signed out.',
    field: 'New password',
    button: 'Set password and sign in',
    other: 'Keep my password',
  },
} as const;

interface ChoiceFormProps extends WithCode {
  isNew: boolean;
  onSwitch: () => void;
}

function ChoiceForm({ email, code, isNew, onSwitch }: ChoiceFormProps) {
  const { call, schema, title, subtitle, field, button, other } =
    CHOICES[isNew ? 'replace' : 'keep'];
  const { control, handleSubmit } = useSchemaForm(schema, { email, password: '' });
  const signIn = useSignIn<WithCode & WithPassword>((auth, body) => auth[call](body));
  const submit = handleSubmit((body) => signIn.mutate({ ...body, code }));

  return (
    <AuthStep title={title} subtitle={subtitle}>
      <PasswordField
        control={control}
        name="password"
        label={field}
        isNew={isNew}
        onSubmitEditing={submit}
      />
      <SubmitCall call={signIn} label={button} onPress={submit} />
      <Button variant="secondary" label={other} onPress={onSwitch} />
    </AuthStep>
  );
}

/** Anyone could have signed up with an unconfirmed email, so its first code settles whose password stays. */
export function PasswordChoice(proof: WithCode) {
  const [isNew, setIsNew] = useState(false);
  return (
    <ChoiceForm key={String(isNew)} {...proof} isNew={isNew} onSwitch={() => setIsNew(!isNew)} />
  );
}
