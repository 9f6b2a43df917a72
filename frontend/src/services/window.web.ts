import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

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
