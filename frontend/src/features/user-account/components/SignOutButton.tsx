import { useMutation } from '@tanstack/react-query';

import { Button, useFeedback } from '@/components/ui';
import { useOpenSession, useSession } from '@/providers/use-session';
import { countOf } from '@bookkeeping/core/model';

export function SignOutButton() {
  const { manager } = useSession();
  const session = useOpenSession();
  const { confirm, toastError } = useFeedback();
  const signOut = useMutation({ mutationFn: manager.signOut, onError: toastError });

  async function askAndSignOut() {
    const unsent = session.unsentCount();
    const question = {
      title: 'Sign out and lose unsent work?',
      message: `This device holds ${countOf(unsent, 'change')} that the server doesn’t have yet. Signing out removes your books from this device, so unsent work is lost for good.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    };
    if (unsent === 0 || (await confirm(question))) signOut.mutate();
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="secondary"
      busy={signOut.isPending}
      onPress={askAndSignOut}
    />
  );
}
