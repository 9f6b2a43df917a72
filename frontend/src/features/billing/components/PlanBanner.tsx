import { router } from 'expo-router';

import { Notice } from '@/components/ui';

import { useAccess } from '../hooks/use-access';
import { planSummary } from '../plan-summary';

export function PlanBanner() {
  const access = useAccess();
  return (
    <Notice
      icon="sparkles"
      tone={access.plan === 'pro' ? 'neutral' : 'brand'}
      action={
        access.plan === 'pro'
          ? undefined
          : { label: 'See Pro', onPress: () => router.push('/upgrade') }
      }
      {...planSummary(access)}
    />
  );
}
