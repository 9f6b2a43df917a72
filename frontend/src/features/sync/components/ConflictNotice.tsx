import { router } from 'expo-router';

import { Notice } from '@/components/ui';
import type { TableName } from '@bookkeeping/core/model';

import { useConflictId } from '../hooks/use-sync-status';

/** On a row's own screen, leads to the choice that waits for it. */
export function ConflictNotice({ table, id }: { table: TableName; id: string }) {
  const conflictId = useConflictId(table, id);
  if (!conflictId) return null;
  return (
    <Notice
      tone="caution"
      icon="git-compare-outline"
      title="This was changed in two places"
      message="Choose which version to keep."
      // A form left open beneath would save over the choice.
      action={{
        label: 'Compare',
        onPress: () => router.replace(`/settings/conflicts/${conflictId}`),
      }}
    />
  );
}
