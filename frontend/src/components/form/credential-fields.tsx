import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '@bookkeeping/core/auth';

import { IconButton, type TextBoxProps } from '../ui';
import { TextField, type BoundField } from './fields';

type Props<Values extends FieldValues, Output> = BoundField<Values, Output> &
  Pick<TextBoxProps, 'enterKeyHint'> & { onSubmitEditing?: () => void };

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      enterKeyHint="next"
      placeholder="you@example.com"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      enterKeyHint="go"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      trailing={
        <IconButton
          label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          className="-mr-3"
          onPress={() => setShown(!shown)}
        />
      }
      {...AS_TYPED}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'label'>,
) {
  return <PasswordField isNew label="New password" {...props} />;
}

export function CodeField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <TextField
      large
      autoFocus
      inputMode="numeric"
      autoComplete="one-time-code"
      enterKeyHint="go"
      {...props}
    />
  );
}
