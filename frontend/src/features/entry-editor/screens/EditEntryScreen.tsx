import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { ChangedElsewhere } from '@/features/sync';
import { useBooks } from '@/hooks/use-books';
import { useLedgerRow } from '@/hooks/use-ledger';
import { openSection } from '@/services/navigation';
import { entryValues, type LedgerRow } from '@bookkeeping/core/books';
import { isLive } from '@bookkeeping/core/model';

import { EntryEditor } from '../components/EntryEditor';

const versionOf = ({ entries, matches }: LedgerRow) =>
  [matches.length, ...entries.map(({ rev }) => rev)].join();

export function EditEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RowEditor key={id} id={id} />;
}

function RowEditor({ id }: { id: string }) {
  const current = useLedgerRow(id);
  const books = useBooks('clients');
  // The form keeps the version that it opened, so that nothing typed is replaced under the user.
  const [opened, setOpened] = useState<LedgerRow>();
  if (!opened && current && isLive(current)) setOpened(current);

  if (!opened) return <MissingEntry isDeleted={current !== undefined} />;

  const notice = current && isLive(current) && versionOf(current) !== versionOf(opened) && (
    <ChangedElsewhere
      title="This entry was just changed somewhere else"
      onShow={() => setOpened(current)}
    />
  );
  return (
    <EntryEditor
      key={versionOf(opened)}
      opened={opened}
      initial={entryValues(opened, books)}
      notice={notice}
    />
  );
}

function MissingEntry({ isDeleted }: { isDeleted: boolean }) {
  return (
    <Screen narrow eyebrow="Entries" title="Entry" back="/entries">
      <EmptyState
        icon={isDeleted ? 'trash-outline' : 'help-circle-outline'}
        tone="neutral"
        title={isDeleted ? 'This entry was deleted' : 'This entry isn’t here'}
        message={
          isDeleted
            ? 'Deleted entries wait in the trash, which is in the menu of Entries.'
            : 'It may not have synced to this device yet.'
        }
      >
        <Button label="See all entries" onPress={() => openSection('/entries')} />
      </EmptyState>
    </Screen>
  );
}
