import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useHasColumns } from '@/theme/use-theme';
import type { LedgerRow } from '@bookkeeping/core/books';

import { EntryCards } from '../components/list/EntryCards';
import { EntrySearch } from '../components/list/EntrySearch';
import { EntryTable } from '../components/list/EntryTable';
import { FilterChips } from '../components/list/FilterChips';
import { ListActions } from '../components/list/ListActions';
import { ReviewNotice } from '../components/list/ReviewNotice';
import { ShownTotals } from '../components/list/ShownTotals';
import type { BulkField } from '../components/selection/bulk-edit';
import { BulkActions } from '../components/selection/BulkActions';
import { GiveClientPicker } from '../components/selection/GiveClientPicker';
import { RecategorizePicker } from '../components/selection/RecategorizePicker';
import { SelectionBar } from '../components/selection/SelectionBar';
import { ShareSheet } from '../components/selection/ShareSheet';
import { useDeleteEntries } from '../hooks/use-delete-entries';
import { useEntryFilter } from '../hooks/use-entry-filter';
import { useListing } from '../hooks/use-listing';
import { useSelection } from '../hooks/use-selection';

const BULK_SHEETS = { category: RecategorizePicker, share: ShareSheet, client: GiveClientPicker };

export function EntriesScreen() {
  const filters = useEntryFilter();
  const listing = useListing(filters.filter);
  const selection = useSelection(listing.entries);
  const deleteEntries = useDeleteEntries();
  const isTable = useHasColumns();
  const [editing, setEditing] = useState<{ field: BulkField; entries: readonly LedgerRow[] }>();
  const BulkSheet = editing && BULK_SHEETS[editing.field];
  const searchBox = useRef<TextInput>(null);
  const table = useRef<View>(null);

  const onAdd = () => router.push(`/entries/new?type=${filters.filter.type ?? 'expense'}`);
  const onDelete = async (entries: readonly LedgerRow[]) => {
    if (await deleteEntries(entries)) selection.end();
  };
  const summary = (
    <View className="gap-3">
      <ReviewNotice />
      <ShownTotals listing={listing} />
    </View>
  );

  return (
    <Screen
      fixed={!listing.isBlank}
      eyebrow="Your books"
      title="Entries"
      actions={<ListActions listing={listing} onAdd={onAdd} onSelect={selection.start} />}
      footer={
        selection.isActive && (
          <SelectionBar selection={selection}>
            <BulkActions
              entries={selection.entries}
              onEdit={(field) => setEditing({ field, entries: selection.entries })}
              onDelete={() => onDelete(selection.entries)}
            />
          </SelectionBar>
        )
      }
    >
      {!listing.isBlank && (
        <View className="gap-2 lg:flex-row lg:items-center">
          <EntrySearch
            ref={searchBox}
            text={filters.text}
            onChange={filters.setText}
            onArrowDown={() => table.current?.focus()}
          />
          <FilterChips {...filters} />
        </View>
      )}
      {listing.entries.length === 0 ? (
        <NoEntries isBlank={listing.isBlank} onAdd={onAdd} onClear={filters.clear} />
      ) : isTable ? (
        <>
          {summary}
          <EntryTable
            {...{ listing, selection, onAdd, onDelete }}
            tableRef={table}
            onRecategorize={(entries) => setEditing({ field: 'category', entries })}
            onSearch={() => searchBox.current?.focus()}
          />
        </>
      ) : (
        <EntryCards listing={listing} selection={selection} header={summary} onDelete={onDelete} />
      )}
      {BulkSheet && (
        <BulkSheet
          entries={editing.entries}
          from={filters.filter.category}
          onSaved={selection.end}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

interface NoEntriesProps {
  /** The books have none at all, whatever the filter. */
  isBlank: boolean;
  onAdd: () => void;
  onClear: () => void;
}

function NoEntries({ isBlank, onAdd, onClear }: NoEntriesProps) {
  return isBlank ? (
    <EmptyState
      icon="receipt-outline"
      title="No entries yet"
      message="Add what you earn and spend, or catch up a whole year from a bank statement."
    >
      <Button label="Add an entry" icon="add" onPress={onAdd} />
      <Button
        label="Import a statement"
        variant="secondary"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No entries match"
      message="Try fewer words, or other filters."
    >
      <Button label="Show all entries" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
