import { EmptyState, Notice, Screen } from '@/components/ui';
import { formatLocalDay } from '@/services/clock';

import { Paywall } from '../components/Paywall';
import { RestoreButton } from '../components/RestoreButton';
import { useAccess } from '../hooks/use-access';
import { useBillingStatus } from '../hooks/use-billing';
import { planSummary } from '../plan-summary';

export function SubscriptionScreen() {
  const access = useAccess();
  const { expiresAt } = useBillingStatus();
  const until = expiresAt ? ` until ${formatLocalDay(expiresAt)}` : '';

  return (
    <Screen eyebrow="Settings" title="Subscription" back="/settings" narrow>
      {access.plan === 'pro' ? (
        <EmptyState
          icon="sparkles"
          title={`You have Pro${until}`}
          message={`${planSummary(access).message} Nothing is charged, and nothing renews by itself.`}
        >
          <RestoreButton />
        </EmptyState>
      ) : (
        <>
          <Notice icon="time-outline" {...planSummary(access)} />
          <Paywall reason="general" />
        </>
      )}
    </Screen>
  );
}
