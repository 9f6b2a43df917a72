import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { useSession } from '@/providers/use-session';

export interface SentCode {
  email: string;
  /** Tells the user where to find the code. */
  directions: string;
  /** Tells one code from the next, so that what was typed is cleared only when a new one is sent. */
  sentAt: number;
}

const directionsTo = (email: string, byMail: boolean) =>
  byMail
    ? `We sent a code to ${email}. It works once.`
    : `This server has no email set up, so the code for ${email} is in the server’s console.`;

export function useCodeRequest() {
  const { manager } = useSession();
  return useMutation({
    async mutationFn(email: string): Promise<SentCode> {
      try {
        const { mail_configured } = await manager.auth.requestCode(email);
        return { email, directions: directionsTo(email, mail_configured), sentAt: Date.now() };
      } catch (error) {
        // Someone else may have asked for them. The last one is in the user's mail, and works.
        if (!(error instanceof ApiError && error.code === 'too_many_codes')) throw error;
        return { email, directions: error.message, sentAt: Date.now() };
      }
    },
  });
}
