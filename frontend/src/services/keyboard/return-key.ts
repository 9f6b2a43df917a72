import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/**
 * On a phone the return key does what it says: "next" moves on, "go" and "search" submit, and
 * "done", the default, only puts the keyboard away. iOS adds the key above a number pad.
 */
export function returnKeyOf({ multiline, enterKeyHint = 'done' }: TextInputProps): TextInputProps {
  if (multiline) return {};
  if (enterKeyHint === 'done') {
    return { enterKeyHint, submitBehavior: 'blurAndSubmit', onSubmitEditing: undefined };
  }
  if (enterKeyHint === 'next') {
    return {
      submitBehavior: 'submit',
      onSubmitEditing: () => KeyboardController.setFocusTo('next'),
    };
  }
  return {};
}
