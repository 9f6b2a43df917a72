import { router } from 'expo-router';

import { Badge, Touchable } from '@/components/ui';

import { useSyncSummary } from '../hooks/use-sync-summary';

export function SyncStatus() {
  const { label, icon, tone } = useSyncSummary();
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      className="min-h-11 items-start justify-center"
      onPress={() => router.navigate('/settings/sync')}
    >
      <Badge label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}
