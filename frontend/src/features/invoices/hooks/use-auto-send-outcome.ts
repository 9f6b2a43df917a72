import { useAccount } from '@/features/user-account';
import { useRow } from '@/hooks/use-books';
import { isMailed } from '@bookkeeping/core/invoices';

/** What auto-send will do for a client, in a sentence. */
export function useAutoSendOutcome(clientId: string): string {
  const client = useRow('clients', clientId);
  const account = useAccount().data;
  const canMail = account?.mail_configured;

  if (isMailed(client, canMail ?? true)) {
    const confirmation = account?.email_confirmed
      ? ''
      : ', once you confirm your own email on Home';
    const condition = canMail ? confirmation : ', if your server sends mail';
    return `each repeat is marked Sent and emailed to ${client?.email}${condition}.`;
  }
  const cause = canMail === false ? 'your server does not send mail' : 'the client has no email';
  return `each repeat is marked Sent, but not emailed: ${cause}.`;
}
