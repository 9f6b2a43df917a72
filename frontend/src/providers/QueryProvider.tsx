import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';

// A call made offline fails at once with a message, instead of waiting unseen for the network.
const createClient = (_owner: unknown) =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Starts with an empty cache whenever `owner` changes, so no user sees another's answers. */
export function QueryProvider({ owner, children }: { owner: unknown; children: ReactNode }) {
  const client = useMemo(() => createClient(owner), [owner]);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
