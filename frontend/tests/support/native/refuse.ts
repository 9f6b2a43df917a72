import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Throws as a native module does, with a code. */
export function refuse(code: string, reason = code): never {
  throw Object.assign(new Error(reason), { code });
}

/** UIWindow+RNScreens.mm keeps the app's sheets and dialogs in front of whatever iOS presents. */
export async function present(what: string) {
  await new Promise((resolve) => setTimeout(resolve, 20));
  if (Platform.OS !== 'ios' || screen.isDetached) return;
  if (screen.UNSAFE_root.findAll(({ type }) => type === 'RNSFullWindowOverlay').length > 0) {
    refuse('ERR_COVERED', `${what} would open behind the app's own sheet. Close that first.`);
  }
}
