import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Platform, type TextInputProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export { FormScroll, useReveal } from './FormScroll';
export { returnKeyOf } from './return-key';

/** Digits with a minus, which the decimal pad lacks. */
export const SIGNED_NUMBER_KEYS: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

/**
 * Fills its parent, which must start at the top of the window, and ends where the keyboard begins.
 * React Native's own view of this name misses the keyboard in Android's dialogs.
 */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1 }}
      // A field in a sheet must not scroll the screen beneath it.
      onFocus={(event) => event.stopPropagation()}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** For what opens above a form, and would otherwise open under that form's keyboard. */
export function useKeyboardDismissal() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}
