import { router } from 'expo-router';

import { Notice } from '@/components/ui';
import type { TableName } from '@bookkeeping/core/model';

import { useConflictId } from '../hooks/use-sync-status';

interface ConflictNoticeProps {
  table: TableName;
  id: string;
  /** For a form that is a sheet, and not a screen. */
  closeSheet?: () => void;
}

/** On a row's own form, leads to the choice that waits for it. */
export function ConflictNotice({ table, id, closeSheet }: ConflictNoticeProps) {
  const conflictId = useConflictId(table, id);
  if (!conflictId) return null;

  // The form goes, since it would still show the version from before the choice.
  function compare() {
    closeSheet?.();
    router[closeSheet ? 'push' : 'replace'](`/settings/conflicts/${conflictId}`);
  }

  return (
    <Notice
      tone="caution"
      icon="git-compare-outline"
      title="This was changed in two places"
      message="Choose which version to keep."
      action={{ label: 'Compare', onPress: compare }}
    />
  );
}
