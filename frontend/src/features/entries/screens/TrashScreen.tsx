import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ListRow, Screen } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { listTrash } from '@bookkeeping/core/books';
import { restoreEntry } from '@bookkeeping/core/invoices';
import { formatDay, type Entry } from '@bookkeeping/core/model';

import { entryLooks } from '../entry-look';

export function TrashScreen() {
  const books = useBooks('entries', 'categories', 'clients', 'invoices');
  const trash = useMemo(() => listTrash(books), [books]);
  const lookOf = useMemo(() => entryLooks(books), [books]);
  const save = useSave();

  const renderEntry = ({ item: entry }: { item: Entry }) => {
    const { title, amount, category } = lookOf(entry);
    return (
      <View className="pb-2">
        <ListRow
          card
          title={title}
          subtitle={`${amount} · ${formatDay(entry.date)} · ${category}`}
          trailing={
            <Button
              small
              label="Restore"
              aria-label={`Restore ${title}, ${amount}`}
              variant="tinted"
              onPress={() => save(restoreEntry(books, entry), 'Entry restored')}
            />
          }
        />
      </View>
    );
  };

  return (
    <Screen
      fixed
      narrow
      eyebrow="Entries"
      title="Trash"
      subtitle="Deleted entries count toward nothing until you restore them."
      back="/entries"
    >
      {trash.length ? (
        <FlashList data={trash} keyExtractor={({ id }) => id} renderItem={renderEntry} />
      ) : (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="The trash is empty"
          message="An entry that you delete waits here, in case you want it back."
        />
      )}
    </Screen>
  );
}
