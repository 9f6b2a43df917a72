import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type KeyboardEvent } from 'react';

export function useWindowTitle(title: string) {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Self Employed Bookkeeping`;
    }, [title]),
  );
}

export function useCloseWarning(active: boolean) {
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}

/** For a dialog. It looks while rendering, before a field inside can take the focus. */
export function useFocusReturn() {
  const [opener] = useState(document.activeElement);
  // The timer waits for the dialog's focus trap to go.
  useEffect(
    () => () =>
      void setTimeout(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body)
          opener.focus();
      }),
    [opener],
  );
}

/** A browser presses a button on Space, but not a radio, a checkbox or a tab that is drawn by hand. */
export const PRESS_ON_SPACE = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
