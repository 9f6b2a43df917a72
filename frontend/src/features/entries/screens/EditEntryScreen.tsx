import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { ChangedElsewhere } from '@/features/sync';
import { useBooks, useRow } from '@/hooks/use-books';
import { openSection } from '@/services/navigation';
import { entryValues } from '@bookkeeping/core/books';
import { isLive, type Entry } from '@bookkeeping/core/model';

import { EntryEditor } from '../components/EntryEditor';

export function EditEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const current = useRow('entries', id);
  const books = useBooks('clients');
  // The form keeps the version that it opened, so that nothing typed is replaced under the user.
  const [opened, setOpened] = useState<Entry>();
  if (opened?.id !== id && current && isLive(current)) setOpened(current);

  if (opened?.id !== id) return <MissingEntry isDeleted={current !== undefined} />;

  const notice = current && isLive(current) && current.rev !== opened.rev && (
    <ChangedElsewhere
      title="This entry was just changed somewhere else"
      onShow={() => setOpened(current)}
    />
  );
  return (
    <EntryEditor
      key={`${opened.id} ${opened.rev}`}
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
