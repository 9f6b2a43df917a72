import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/LongList';
import {
  Button,
  EmptyState,
  ListRow,
  Screen,
  SearchBox,
  Steady,
  Text,
  Tick,
} from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { listTrash, restoreRows, searchEntries, type LedgerRow } from '@bookkeeping/core/books';
import { withInvoiceStatus } from '@bookkeeping/core/invoices';
import { countEntries, formatDay } from '@bookkeeping/core/model';

import { SelectionBar } from '../components/selection/SelectionBar';
import { entryLooks } from '../entry-look';
import { useSelection } from '../hooks/use-selection';

export function TrashScreen() {
  const books = useLedger('entries', 'categories', 'clients', 'invoices');
  const [query, setQuery] = useState('');
  const trash = useMemo(() => listTrash(books.ledger), [books.ledger]);
  const shown = useMemo(
    () => searchEntries(trash, books.clients, query),
    [trash, books.clients, query],
  );
  const lookOf = useMemo(() => entryLooks(books), [books]);
  const selection = useSelection(shown);
  const save = useSave();

  async function restore(entries: readonly LedgerRow[]) {
    const changes = withInvoiceStatus(books, restoreRows(entries));
    if (await save(changes, `Restored ${countEntries(entries.length)}`)) selection.end();
  }

  const renderEntry = ({ item: entry }: { item: LedgerRow }) => {
    const { title, amount, category, spoken } = lookOf(entry);
    const row = {
      card: true,
      title,
      subtitle: `${amount} · ${formatDay(entry.date)} · ${category}`,
    };
    const isSelected = selection.has(entry);
    return (
      <View className="pb-2">
        {selection.isActive ? (
          <ListRow
            {...row}
            role="checkbox"
            aria-label={spoken}
            aria-checked={isSelected}
            trailing={<Tick checked={isSelected} />}
            onPress={() => selection.mark([entry], !isSelected)}
          />
        ) : (
          <ListRow
            {...row}
            trailing={
              <Button
                small
                label="Restore"
                aria-label={`Restore ${title}, ${amount}`}
                variant="tinted"
                onPress={() => restore([entry])}
              />
            }
          />
        )}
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
      actions={
        trash.length > 1 &&
        !selection.isActive && (
          <Button small label="Select" variant="secondary" onPress={selection.start} />
        )
      }
      footer={
        selection.isActive && (
          <SelectionBar selection={selection}>
            <Button
              small
              label="Restore selected"
              className="grow"
              disabled={selection.entries.length === 0}
              onPress={() => restore(selection.entries)}
            />
          </SelectionBar>
        )
      }
    >
      {trash.length ? (
        <>
          <SearchBox label="Search the trash" value={query} onChangeText={setQuery} />
          <Steady watch={trash.length} className="flex-1">
            <LongList
              data={shown}
              keyExtractor={({ id }) => id}
              renderItem={renderEntry}
              keyboardShouldPersistTaps="handled"
              ListEmptyComponent={<Text color="muted">Nothing matches “{query.trim()}”.</Text>}
            />
          </Steady>
        </>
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
