import { useState } from 'react';
import { View } from 'react-native';

import { Button, optionsOf, Segmented, Text } from '@/components/ui';
import type { BillingPlan } from '@bookkeeping/core/access';

import { RestoreButton } from './RestoreButton';
import { useBillingChange } from '../hooks/use-billing';

const PLANS = optionsOf<BillingPlan>({ monthly: 'One month', yearly: 'One year' });

export function Purchase() {
  const [plan, setPlan] = useState<BillingPlan>('yearly');
  const purchase = useBillingChange((billing) => billing.purchase(plan));
  return (
    <View className="gap-3">
      <Segmented label="Plan" options={PLANS} value={plan} onChange={setPlan} />
      <Button label="Get Pro" busy={purchase.isPending} onPress={purchase.mutate} />
      <Text variant="hint" className="text-center">
        Nothing is charged: this app takes no payments and asks for no card.
      </Text>
      <RestoreButton />
    </View>
  );
}
