import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { ListRow, Text, Tick } from '@/components/ui';
import type { LedgerRow } from '@bookkeeping/core/books';
import { formatDay } from '@bookkeeping/core/model';

import { EntryLines, MonthHeading } from './EntryLines';
import { EntryMarks } from './EntryMarks';
import { SwipeArea, SwipeToDelete } from './SwipeToDelete';
import type { LookOf } from '../../entry-look';
import type { Listing } from '../../hooks/use-listing';
import type { Selection } from '../../hooks/use-selection';
import { openEntry } from '../../navigation';

interface EntryCardsProps {
  listing: Listing;
  selection: Selection;
  header: ReactElement;
  onDelete: (entries: readonly LedgerRow[]) => Promise<unknown>;
}

export function EntryCards({ listing, selection, header, onDelete }: EntryCardsProps) {
  const deleteEntries = useLatestCallback(onDelete);
  return (
    <SwipeArea>
      <EntryLines
        listing={listing}
        header={header}
        renderMonth={(month) => (
          <View className="px-1 pb-2 pt-3">
            <MonthHeading month={month} />
          </View>
        )}
        renderEntry={(entry) => (
          <EntryCard
            entry={entry}
            lookOf={listing.lookOf}
            isSelected={selection.isActive ? selection.has(entry) : undefined}
            onMark={selection.mark}
            onDelete={deleteEntries}
          />
        )}
      />
    </SwipeArea>
  );
}

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

interface EntryCardProps extends Pick<EntryCardsProps, 'onDelete'> {
  entry: LedgerRow;
  lookOf: LookOf;
  /** Undefined while entries are not being selected. */
  isSelected?: boolean;
  onMark: Selection['mark'];
}

const EntryCard = memo(function EntryCard({
  entry,
  lookOf,
  isSelected,
  onMark,
  onDelete,
}: EntryCardProps) {
  const look = lookOf(entry);
  const isSelecting = isSelected !== undefined;

  return (
    <View className="pb-2">
      <SwipeToDelete rowId={entry.id} enabled={!isSelecting} onDelete={() => onDelete([entry])}>
        <ListRow
          card
          title={look.title}
          subtitle={look.category}
          icon={look.icon}
          tone={look.tone}
          amount={look.amount}
          amountColor={look.color}
          aria-label={look.spoken}
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          trailing={isSelecting ? <Tick checked={isSelected} /> : undefined}
          footer={
            <>
              <Text variant="hint">{formatDay(entry.date)}</Text>
              <EntryMarks entry={entry} look={look} />
            </>
          }
          accessibilityActions={DELETE_ACTION}
          onAccessibilityAction={() => void onDelete([entry])}
          onPress={() => (isSelecting ? onMark([entry], !isSelected) : openEntry(entry))}
          onLongPress={() => onMark([entry], true)}
        />
      </SwipeToDelete>
    </View>
  );
});
