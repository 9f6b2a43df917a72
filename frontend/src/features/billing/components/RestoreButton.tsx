import { Button } from '@/components/ui';

import { useBillingChange } from '../hooks/use-billing';

export function RestoreButton() {
  const { mutate, isPending } = useBillingChange((billing) => billing.restore());
  return (
    <Button small variant="plain" label="Restore purchase" busy={isPending} onPress={mutate} />
  );
}
