import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useFeedback } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useApi } from '@/providers/use-session';
import { localBilling } from '@/services/billing';
import type { Billing, BillingStatus } from '@bookkeeping/core/access';

const STATUS = 'billing-status';
const ASK_AGAIN_AFTER_MS = 60 * 60 * 1000;

/** The last known status, which the synced profile mirrors, stands while the call is slow or fails. */
export function useBillingStatus(): BillingStatus {
  const { pro_active = false, pro_expires_at = null } = useProfile();
  const mirrored = { proActive: pro_active, expiresAt: pro_expires_at };
  const { data } = useQuery({
    queryKey: [STATUS, mirrored],
    queryFn: localBilling(useApi()).getStatus,
    staleTime: ASK_AGAIN_AFTER_MS,
    retryOnMount: false,
  });
  return data ?? mirrored;
}

/** For the calls that answer with a new status. */
export function useBillingChange(call: (billing: Billing) => Promise<BillingStatus>) {
  const billing = localBilling(useApi());
  const client = useQueryClient();
  const { toast, toastError } = useFeedback();
  return useMutation({
    mutationFn: () => call(billing),
    onError: toastError,
    onSuccess(status) {
      client.setQueriesData({ queryKey: [STATUS] }, status);
      toast({
        text: status.proActive ? 'Pro is active' : 'There is no Pro plan to restore',
        failed: !status.proActive,
      });
    },
  });
}
