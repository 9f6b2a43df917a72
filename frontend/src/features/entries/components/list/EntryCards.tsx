import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import useLatestCallback from 'use-latest-callback';

import { Icon, ListRow, Text, Tick } from '@/components/ui';
import type { LedgerRow } from '@bookkeeping/core/books';
import { formatDay } from '@bookkeeping/core/model';

import { EntryLines, MonthHeading } from './EntryLines';
import { EntryMarks } from './EntryMarks';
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

export default function EntryCards({ listing, selection, header, onDelete }: EntryCardsProps) {
  const deleteEntries = useLatestCallback(onDelete);
  return (
    <GestureHandlerRootView>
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
    </GestureHandlerRootView>
  );
}

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

const renderDeleteHint = () => (
  <View aria-hidden className="ml-2 w-20 items-center justify-center rounded-row bg-danger">
    <Icon name="trash-outline" color="on-brand" />
  </View>
);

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
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the end of a drag is also a click.
  const isSwiping = useRef(false);
  // The list reuses this card for other entries.
  useEffect(() => {
    if (isSwiping.current) swipeable.current?.reset();
    isSwiping.current = false;
  }, [entry.id]);

  const press = () => {
    if (isSelecting) onMark([entry], !isSelected);
    else if (!isSwiping.current) openEntry(entry);
  };

  return (
    <View className="pb-2">
      <Swipeable
        ref={swipeable}
        enabled={!isSelecting}
        rightThreshold={60}
        renderRightActions={renderDeleteHint}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableWillOpen={() => void onDelete([entry]).then(() => swipeable.current?.close())}
      >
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
          onPress={press}
          onLongPress={() => !isSwiping.current && onMark([entry], true)}
        />
      </Swipeable>
    </View>
  );
});
