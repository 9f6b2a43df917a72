import type { WithCode, WithPassword } from '@/api/auth-api';
import { CodeField, NewPasswordField, SubmitCall, useSchemaForm } from '@/components/form';
import { codeSignInSchema, passwordResetSchema } from '@bookkeeping/core/auth';

import { useSignIn } from '../hooks/use-sign-in';

export function CodeSignInForm({ email }: { email: string }) {
  const { control, handleSubmit } = useSchemaForm(codeSignInSchema, { email, code: '' });
  const signIn = useSignIn<WithCode>((auth, body) => auth.verifyCode(body));
  const submit = handleSubmit((body) => signIn.mutate(body));

  return (
    <>
      <CodeField control={control} name="code" label="Code" onSubmitEditing={submit} />
      <SubmitCall call={signIn} label="Sign in" onPress={submit} />
    </>
  );
}

export function PasswordResetForm({ email }: { email: string }) {
  const { control, handleSubmit } = useSchemaForm(passwordResetSchema, {
    email,
    code: '',
    password: '',
  });
  const reset = useSignIn<WithCode & WithPassword>((auth, body) => auth.resetPassword(body));
  const submit = handleSubmit((body) => reset.mutate(body));

  return (
    <>
      <CodeField
        control={control}
        name="code"
        label="Code"
        enterKeyHint="next"
        onSubmitEditing={submit}
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
      <SubmitCall call={reset} label="Set password and sign in" onPress={submit} />
    </>
  );
}
