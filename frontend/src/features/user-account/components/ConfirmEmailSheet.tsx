import { useState } from 'react';

import { CodeField, EmailField, PasswordField, SubmitCall, useSchemaForm } from '@/components/form';
import { Button, Sheet, Text, useFeedback } from '@/components/ui';
import { useCodeRequest, type SentCode } from '@/features/auth';
import { emailChangeSchema, emailConfirmSchema } from '@bookkeeping/core/auth';

import { useAccountChange } from '../hooks/use-account';

function CodeForm() {
  const { toast } = useFeedback();
  const { control, handleSubmit } = useSchemaForm(emailConfirmSchema, { code: '' });
  const confirm = useAccountChange('post', 'email/confirm', () =>
    toast({ text: 'Email confirmed' }),
  );
  const submit = handleSubmit((body) => confirm.mutate(body));

  return (
    <>
      <CodeField control={control} name="code" label="Code" onSubmitEditing={submit} />
      <SubmitCall call={confirm} label="Confirm email" onPress={submit} />
    </>
  );
}

function Confirmation({ email }: { email: string }) {
  const [sent, setSent] = useState<SentCode>();
  const request = useCodeRequest();

  return (
    <>
      <Text>{sent?.directions ?? `We’ll send a one-time code to ${email}.`}</Text>
      {sent && <CodeForm key={sent.sentAt} />}
      <SubmitCall
        call={request}
        variant={sent ? 'secondary' : 'primary'}
        label={sent ? 'Send a new code' : 'Send code'}
        onPress={() => request.mutate(email, { onSuccess: setSent })}
      />
    </>
  );
}

function Correction({ email, onDone }: { email: string; onDone: () => void }) {
  const { control, handleSubmit } = useSchemaForm(emailChangeSchema, { email, password: '' });
  const change = useAccountChange('put', 'email', onDone);
  const submit = handleSubmit((body) => change.mutate(body));

  return (
    <>
      <EmailField control={control} name="email" label="Email" onSubmitEditing={submit} />
      <PasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      <SubmitCall call={change} label="Save email" onPress={submit} />
    </>
  );
}

export function ConfirmEmailSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const [isCorrecting, setIsCorrecting] = useState(false);

  return isCorrecting ? (
    <Sheet title="Correct your email" onClose={onClose}>
      <Correction email={email} onDone={() => setIsCorrecting(false)} />
    </Sheet>
  ) : (
    <Sheet title="Confirm your email" onClose={onClose}>
      <Confirmation email={email} />
      <Button
        small
        variant="plain"
        label="Wrong address? Correct it"
        onPress={() => setIsCorrecting(true)}
      />
    </Sheet>
  );
}
