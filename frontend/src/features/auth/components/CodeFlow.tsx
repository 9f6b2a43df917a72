import { useState } from 'react';

import { EmailField, SubmitCall, useSchemaForm } from '@/components/form';
import { Button } from '@/components/ui';
import { codeRequestSchema } from '@bookkeeping/core/auth';

import { useCodeRequest, type SentCode } from '../hooks/use-code-request';
import type { WayProps } from '../ways';
import { AuthStep } from './AuthStep';
import { CodeSignInForm, PasswordResetForm } from './code-forms';
import { PasswordChoice } from './PasswordChoice';

const FLOWS = {
  code: {
    title: 'Sign in with a code',
    subtitle: 'No password needed. A new email gets a new account.',
    Form: CodeSignInForm,
  },
  reset: {
    title: 'Reset your password',
    subtitle: 'Get a one-time code, then choose a new password.',
    Form: PasswordResetForm,
  },
};

/** Asks for an email, sends it a code, and then asks for that code. */
export function CodeFlow({ way, email, onSwitch }: WayProps<keyof typeof FLOWS>) {
  const { title, subtitle, Form } = FLOWS[way];
  const { control, handleSubmit, getValues } = useSchemaForm(codeRequestSchema, { email });
  const [sent, setSent] = useState<SentCode>();
  const [rightCode, setRightCode] = useState<string>();
  const request = useCodeRequest();
  const send = handleSubmit((body) => request.mutate(body.email, { onSuccess: setSent }));

  const back = (
    <Button
      small
      variant="plain"
      label="Back to sign in"
      onPress={() => onSwitch('signIn', getValues('email'))}
    />
  );

  if (sent && rightCode) {
    return (
      <>
        <PasswordChoice email={sent.email} code={rightCode} />
        {back}
      </>
    );
  }

  if (sent) {
    return (
      <>
        <AuthStep title="Enter your code" subtitle={sent.directions}>
          <Form key={sent.sentAt} email={sent.email} onPasswordNeeded={setRightCode} />
          <SubmitCall call={request} variant="secondary" label="Send a new code" onPress={send} />
        </AuthStep>
        <Button
          small
          variant="plain"
          label="Use another email"
          onPress={() => setSent(undefined)}
        />
      </>
    );
  }

  return (
    <>
      <AuthStep title={title} subtitle={subtitle}>
        <EmailField
          control={control}
          name="email"
          label="Email"
          enterKeyHint="go"
          onSubmitEditing={send}
        />
        <SubmitCall call={request} label="Send code" onPress={send} />
      </AuthStep>
      {back}
    </>
  );
}
