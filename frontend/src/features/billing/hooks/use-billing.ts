import { useMutation } from '@tanstack/react-query';

import { useFeedback } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useApi } from '@/providers/use-session';
import { localBilling } from '@/services/billing';
import type { BillingStatus } from '@bookkeeping/core/access';

export function useBilling() {
  const billing = localBilling(useApi(), useProfile());
  const { toast, toastError } = useFeedback();
  const feedback = {
    onError: toastError,
    onSuccess: ({ proActive }: BillingStatus) =>
      toast({
        text: proActive ? 'Pro is active' : 'There is no Pro plan to restore',
        failed: !proActive,
      }),
  };
  return {
    purchase: useMutation({ mutationFn: billing.purchase, ...feedback }),
    restore: useMutation({ mutationFn: billing.restore, ...feedback }),
  };
}
