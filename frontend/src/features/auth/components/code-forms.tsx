import { ApiError } from '@/api/api-error';
import type { WithCode, WithPassword } from '@/api/auth-api';
import { CodeField, NewPasswordField, SubmitCall, useSchemaForm } from '@/components/form';
import { codeSignInSchema, passwordResetSchema, type CodeSignIn } from '@bookkeeping/core/auth';

import { useSignIn } from '../hooks/use-sign-in';

interface CodeFormProps {
  email: string;
  /** The code is right, and using it alone would end the account's password. */
  onPasswordNeeded: (code: string) => void;
}

export function CodeSignInForm({ email, onPasswordNeeded }: CodeFormProps) {
  const { control, handleSubmit } = useSchemaForm(codeSignInSchema, { email, code: '' });
  const signIn = useSignIn<CodeSignIn>((auth, body) => auth.verifyCode(body));
  const submit = handleSubmit((body) =>
    signIn.mutate(
      { ...body, ask_for_password: true },
      {
        onError(error) {
          if (error instanceof ApiError && error.code === 'password_needed')
            onPasswordNeeded(body.code);
        },
      },
    ),
  );

  return (
    <>
      <CodeField control={control} name="code" label="Code" onSubmitEditing={submit} />
      <SubmitCall call={signIn} label="Sign in" onPress={submit} />
    </>
  );
}

export function PasswordResetForm({ email }: CodeFormProps) {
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
