import { router, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useHasDownloaded, useHasProfile, useSession } from '@/providers/use-session';

const NO_DESTINATION = ['/', '/sign-in', '/onboarding'];

/** Keeps the link that the app was opened by while signed out, and follows it once the books are in. */
export function LinkAfterSignIn() {
  const { status } = useSession();
  const [hasDownloaded, hasProfile] = [useHasDownloaded(), useHasProfile()];
  const link = useRef<string | null>(useUnstableGlobalHref());
  const wasSignedOut = useRef(false);

  useEffect(() => {
    wasSignedOut.current ||= status === 'signed-out';
    if (!hasDownloaded || !hasProfile || !link.current) return;
    if (wasSignedOut.current && !NO_DESTINATION.includes(link.current)) {
      router.replace(link.current as Href);
    }
    link.current = null;
  }, [status, hasDownloaded, hasProfile]);
  return null;
}
