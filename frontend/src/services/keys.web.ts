import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Shortcuts } from './keys';

export const HAS_KEYS = true;

const isMeantForPage = ({ target, metaKey, ctrlKey, altKey }: KeyboardEvent) =>
  !(metaKey || ctrlKey || altKey) &&
  !(target instanceof HTMLElement && target.matches('input, textarea')) &&
  !document.querySelector('[aria-modal="true"]');

/** Single keys that act while the screen is in view, except in a field or under a dialog. */
export function useShortcuts(shortcuts: Shortcuts | null) {
  const screen = useNavigation();
  const listen = useLatestCallback((event: KeyboardEvent) => {
    const isCharacter = event.key.length === 1;
    const action = shortcuts?.[isCharacter ? event.key.toLowerCase() : event.key];
    // One press acts once, though it is held, or brings up another part that listens for it.
    const isSpent = event.defaultPrevented || (isCharacter && event.repeat);
    if (!action || isSpent || !screen.isFocused() || !isMeantForPage(event)) return;
    event.preventDefault();
    action();
  });

  useLayoutEffect(() => {
    window.addEventListener('keydown', listen);
    return () => window.removeEventListener('keydown', listen);
  }, [listen]);
}
