import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/providers/use-session';
import { CODE_LENGTH } from '@bookkeeping/core/auth';

export interface SentCode {
  email: string;
  /** Tells the user where to find the code. */
  directions: string;
}

const directionsTo = (email: string, byMail: boolean) =>
  byMail
    ? `We sent a ${CODE_LENGTH}-digit code to ${email}. It works once.`
    : `This server has no email set up, so the code for ${email} is in the server’s console.`;

export function useCodeRequest() {
  const { manager } = useSession();
  return useMutation({
    async mutationFn(email: string): Promise<SentCode> {
      const { mail_configured } = await manager.auth.requestCode(email);
      return { email, directions: directionsTo(email, mail_configured) };
    },
  });
}
