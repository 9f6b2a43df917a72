import { Notice } from '@/components/ui';
import type { Interruption } from '@/services/session/session-manager';

export function InterruptionNotice({ interruption }: { interruption: Interruption }) {
  switch (interruption.reason) {
    case 'expired':
      return (
        <Notice
          tone="caution"
          title="You were signed out"
          message={
            interruption.hasUnsentWork
              ? 'Your unsent changes are safe on this device. Sign in again to send them.'
              : 'Sign in again to carry on.'
          }
        />
      );
    case 'deleted':
      return (
        <Notice
          title="Your account was deleted"
          message="Its books have been removed from this device."
        />
      );
    case 'unreadable':
      return (
        <Notice
          tone="negative"
          title="Couldn’t open your books on this device"
          message="Nothing was removed. Check that the device has free space, then reopen the app."
        />
      );
  }
}
