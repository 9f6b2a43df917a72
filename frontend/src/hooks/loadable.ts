import { useEffect, useState } from 'react';

/**
 * Code behind an `import()`. Unlike React's `lazy` it never suspends, since React keeps a fallback
 * on show for 300 ms however soon the code arrives.
 */
export function loadable<Module>(importModule: () => Promise<Module>) {
  let kept: Module | undefined;
  const load = async () => (kept ??= await importModule());

  /** Undefined until the code has arrived. A failure goes to the error screen. */
  function useLoaded(): Module | undefined {
    const [{ loaded, error }, setOutcome] = useState<{ loaded?: Module; error?: unknown }>({
      loaded: kept,
    });
    useEffect(() => {
      if (loaded) return;
      load().then(
        (arrived) => setOutcome({ loaded: arrived }),
        (failure: unknown) => setOutcome({ error: failure }),
      );
    }, [loaded]);
    if (error) throw error;
    return loaded;
  }

  // A failed preload is tried again, and then shown, by whatever needs the code.
  return { useLoaded, preload: () => void load().catch(() => {}) };
}
