import { useLocalSearchParams } from 'expo-router';

import { Button, EmptyState, Screen, Text } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { goBack } from '@/services/navigation';
import type { Row } from '@bookkeeping/core/model';
import { keepVersion, type OpenConflict, type Side } from '@bookkeeping/core/sync';

import { VersionTable } from '../components/VersionTable';
import { describeRow } from '../describe-row';
import { useOpenConflicts } from '../hooks/use-sync-status';

const SYNC = '/settings/sync';

function Choice(open: OpenConflict) {
  const store = useBooksStore();
  const save = useSave();

  async function keep(side: Side) {
    const changes = keepVersion(store, open, side, nowInstant());
    if (await save(changes, 'Version kept')) goBack(SYNC);
  }

  return (
    <>
      <Text variant="strong">{describeRow(open.table, open.current as Row).title}</Text>
      <VersionTable open={open} onKeep={keep} />
    </>
  );
}

export function ConflictScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const open = useOpenConflicts().find(({ conflict }) => conflict.id === id);

  return (
    <Screen
      narrow
      back={SYNC}
      eyebrow="Sync"
      title="Choose a version"
      subtitle="This was changed in two places. Until you choose, your books use the current version."
    >
      {open ? (
        <Choice {...open} />
      ) : (
        <EmptyState
          icon="checkmark"
          tone="positive"
          title="Already settled"
          message="There is nothing left to choose here."
        >
          <Button label="Back to sync" variant="secondary" onPress={() => goBack(SYNC)} />
        </EmptyState>
      )}
    </Screen>
  );
}
