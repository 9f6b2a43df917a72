// A browser makes room for its own keyboard, and Enter submits a form from any field.
import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScroll } from 'react-native';

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <View pointerEvents="box-none" className="flex-1">
      {children}
    </View>
  );
}

export function useKeyboardDismissal() {}

export const returnKeyOf = ({ enterKeyHint }: TextInputProps): TextInputProps =>
  enterKeyHint === 'next' ? { enterKeyHint: undefined } : {};
