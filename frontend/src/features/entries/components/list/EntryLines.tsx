import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Platform, View } from 'react-native';

import { LongList } from '@/components/LongList';
import { Text } from '@/components/ui';
import { formatMonth, type EntryMonth, type LedgerRow } from '@bookkeeping/core/books';
import { formatMoney } from '@bookkeeping/core/model';

import { isHeading, type Line, type Listing } from '../../hooks/use-listing';

const keyOf = (line: Line) => (isHeading(line) ? line.month : line.id);
const typeOf = (line: Line) => (isHeading(line) ? 'heading' : 'entry');
// Otherwise a new entry would be added above the top edge, unseen.
const FREE_POSITION = { disabled: true };
// A browser counts any scroll as a drag, so the search box would lose the focus mid-word.
const KEYBOARD_DISMISS = Platform.OS === 'web' ? 'none' : 'on-drag';

interface EntryLinesProps {
  listing: Listing;
  listRef?: RefObject<FlashListRef<Line> | null>;
  header?: ReactElement;
  renderMonth: (month: EntryMonth) => ReactElement;
  renderEntry: (entry: LedgerRow) => ReactElement;
}

/** Draws only the lines in view, and starts from the top for each new filter. */
export function EntryLines({
  listing,
  listRef,
  header,
  renderMonth,
  renderEntry,
}: EntryLinesProps) {
  const ownRef = useRef<FlashListRef<Line>>(null);
  const list = listRef ?? ownRef;
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [list, listing.filter],
  );

  return (
    <LongList
      ref={list}
      data={listing.lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => (isHeading(item) ? renderMonth(item) : renderEntry(item))}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS}
    />
  );
}

export function MonthHeading({ month: { month, totals } }: { month: EntryMonth }) {
  const figures = [
    totals.income_cents !== 0 && `${formatMoney(totals.income_cents)} in`,
    totals.expense_cents !== 0 && `${formatMoney(totals.expense_cents)} out`,
  ];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="eyebrow" level={2}>
        {formatMonth(month)}
      </Text>
      <Text variant="hint" tabular>
        {figures.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
