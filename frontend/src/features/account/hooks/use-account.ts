import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useSession } from '@/providers/use-session';
import type { Account } from '@bookkeeping/core/auth';

const ACCOUNT = ['account'];

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNT,
    queryFn: async () => (await api.get<Account>('/account')).data,
  });
}

/** For the calls that change the account and answer with it. */
export function useAccountChange(method: 'post' | 'put', path: string, onDone: () => void) {
  const api = useApi();
  const { manager } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (body: object) => (await api[method]<Account>(`/account/${path}`, body)).data,
    onSuccess(account) {
      client.setQueryData(ACCOUNT, account);
      void manager.noteEmail(account.email);
      onDone();
    },
  });
}
