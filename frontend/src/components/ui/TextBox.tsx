import clsx from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { returnKeyOf } from '@/services/keyboard';

import { Icon } from './Icon';

export interface BoxState {
  invalid?: boolean;
  /** Asks the user to check a value that the app filled in. */
  doubtful?: boolean;
}

/** The sunken box that every kind of field shares. */
export function boxClasses({ invalid, doubtful, focused }: BoxState & { focused?: boolean }) {
  const restingBorder = doubtful ? 'border-caution' : 'border-line';
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded-field border px-3.5',
    doubtful ? 'bg-caution-tint' : 'bg-page',
    invalid ? 'border-danger' : focused ? 'border-brand' : restingBorder,
  );
}

export interface TextBoxProps extends TextInputProps, BoxState {
  /** Its accessible name. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For the amount that opens a form. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  leading,
  trailing,
  large,
  invalid,
  doubtful,
  className,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View className={clsx(boxClasses({ invalid, doubtful, focused }), className)}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 py-3 text-ink placeholder:text-muted web:outline-none',
          large ? 'text-[24px] font-extrabold' : 'text-[16px]',
          props.multiline && 'min-h-[84px]',
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
        {...returnKeyOf(props)}
      />
      {trailing}
    </View>
  );
}

export function SearchBox(props: TextBoxProps) {
  return (
    <TextBox
      leading={<Icon name="search" size={18} color="faint" />}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
