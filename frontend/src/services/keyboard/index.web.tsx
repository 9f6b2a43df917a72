// A browser makes room for its own keyboard, and Enter submits a form from any field.
import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScroll } from 'react-native';

/** No number pad of a phone's browser is sure to have a minus. */
export const SIGNED_NUMBER_KEYS: TextInputProps = { inputMode: 'text' };

export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <View pointerEvents="box-none" className="flex-1">
      {children}
    </View>
  );
}

export function useKeyboardDismissal() {}

function reveal(view: View | null) {
  if (view instanceof Element) view.scrollIntoView({ block: 'center' });
}

export const useReveal = () => reveal;

export const returnKeyOf = ({ enterKeyHint }: TextInputProps): TextInputProps =>
  enterKeyHint === 'next' ? { enterKeyHint: undefined } : {};
