import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useSession } from '@/providers/use-session';
import { accountSchema } from '@bookkeeping/core/auth';

const ACCOUNT = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT,
    queryFn: () => api.call(accountSchema, { url: '/account' }),
  });
}

/** For the calls that change the account and answer with it. */
export function useAccountChange(method: 'post' | 'put', path: string, onDone: () => void) {
  const api = useApi();
  const { manager } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (data: object) =>
      api.call(accountSchema, { method, url: `/account/${path}`, data }),
    onSuccess(account) {
      client.setQueryData(ACCOUNT, account);
      void manager.noteEmail(account.email);
      onDone();
    },
  });
}
