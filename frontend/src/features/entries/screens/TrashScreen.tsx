import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ListRow, Screen } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { listTrash, restoreRows, type LedgerRow } from '@bookkeeping/core/books';
import { withInvoiceStatus } from '@bookkeeping/core/invoices';
import { formatDay } from '@bookkeeping/core/model';

import { entryLooks } from '../entry-look';

export function TrashScreen() {
  const books = useLedger('entries', 'categories', 'clients', 'invoices');
  const trash = useMemo(() => listTrash(books.ledger), [books.ledger]);
  const lookOf = useMemo(() => entryLooks(books), [books]);
  const save = useSave();

  const renderEntry = ({ item: entry }: { item: LedgerRow }) => {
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
              onPress={() => save(withInvoiceStatus(books, restoreRows([entry])), 'Entry restored')}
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
