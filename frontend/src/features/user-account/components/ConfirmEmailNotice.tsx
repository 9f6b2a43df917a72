import { useState } from 'react';

import { Notice } from '@/components/ui';

import { ConfirmEmailSheet } from './ConfirmEmailSheet';
import { useAccount } from '../hooks/use-account';

/** Shows only while the email is unconfirmed and the server can send mail. */
export function ConfirmEmailNotice() {
  const { data: account } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  if (!account?.mail_configured || account.email_confirmed) return null;

  return (
    <>
      <Notice
        icon="mail-unread"
        title="Confirm your email"
        message={`${account.email} is your way back in if you forget your password.`}
        action={{ label: 'Confirm', onPress: () => setIsOpen(true) }}
      />
      {isOpen && <ConfirmEmailSheet email={account.email} onClose={() => setIsOpen(false)} />}
    </>
  );
}
