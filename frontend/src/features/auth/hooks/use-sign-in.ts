import { useMutation } from '@tanstack/react-query';

import type { AuthApi } from '@/api/auth-api';
import { useSession } from '@/providers/use-session';
import type { Tokens } from '@bookkeeping/core/auth';

/** Makes one of the calls that answer with tokens, and then opens that user's books. */
export function useSignIn<Body extends { email: string }>(
  call: (auth: AuthApi, body: Body) => Promise<Tokens>,
) {
  const { manager } = useSession();
  return useMutation({
    mutationFn: async (body: Body) => manager.signIn(body.email, await call(manager.auth, body)),
  });
}
