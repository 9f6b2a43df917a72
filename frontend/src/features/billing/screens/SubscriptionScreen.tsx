import { Button, EmptyState, Notice, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { localDayOf } from '@/services/clock';
import { formatDay } from '@bookkeeping/core/model';

import { Paywall } from '../components/Paywall';
import { useAccess } from '../hooks/use-access';
import { useBilling } from '../hooks/use-billing';
import { planSummary } from '../plan-summary';

export function SubscriptionScreen() {
  const access = useAccess();
  const { pro_expires_at: expiresAt } = useProfile();
  const { restore } = useBilling();
  const until = expiresAt ? ` until ${formatDay(localDayOf(new Date(expiresAt)))}` : '';

  return (
    <Screen eyebrow="Settings" title="Subscription" back="/settings" narrow>
      {access.plan === 'pro' ? (
        <EmptyState
          icon="sparkles"
          title={`You have Pro${until}`}
          message={`${planSummary(access).message} Nothing is charged, and nothing renews by itself.`}
        >
          <Button
            label="Restore purchase"
            variant="secondary"
            small
            busy={restore.isPending}
            onPress={() => restore.mutate()}
          />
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
