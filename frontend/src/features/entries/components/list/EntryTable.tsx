import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Card, Text } from '@/components/ui';
import type { LedgerRow } from '@bookkeeping/core/books';

import { EntryLines, MonthHeading } from './EntryLines';
import { EntryRow, HeaderRow, rowIdOf } from './EntryRow';
import type { Line, Listing } from '../../hooks/use-listing';
import type { Selection } from '../../hooks/use-selection';
import { useTableKeys, type TableCommands } from '../../hooks/use-table-keys';
import { openEntry } from '../../navigation';

const KEYS_HINT =
  '↑ ↓ move  ·  Enter open  ·  Space select  ·  C category  ·  Delete  ·  N new  ·  / search';

interface EntryTableProps extends TableCommands {
  listing: Listing;
  selection: Selection;
  tableRef: RefObject<View | null>;
}

/** The table takes the focus as a whole and points at a row, since rows out of view do not exist. */
export function EntryTable({ listing, selection, tableRef, ...commands }: EntryTableProps) {
  const { entries, lines, lookOf } = listing;
  const list = useRef<FlashListRef<Line>>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const wasUsed = useRef(false);
  // Coming back from an entry carries on where the keyboard left off.
  useFocusEffect(
    useCallback(() => void (wasUsed.current && tableRef.current?.focus()), [tableRef]),
  );

  const reveal = (entry: LedgerRow) => {
    const index = lines.indexOf(entry);
    const { startIndex = 0, endIndex = 0 } = list.current?.computeVisibleIndices() ?? {};
    if (index > startIndex && index < endIndex) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const { cursor, moveTo, onKeyDown } = useTableKeys({ entries, selection, reveal, ...commands });

  const point = (entry: LedgerRow, extend?: boolean) => {
    moveTo(entries.indexOf(entry), extend);
    tableRef.current?.focus();
  };
  const open = useLatestCallback((entry: LedgerRow) => {
    point(entry);
    openEntry(entry);
  });
  const toggle = useLatestCallback((entry: LedgerRow, extend: boolean) => {
    point(entry, extend);
    if (!extend) selection.mark([entry], !selection.has(entry));
  });
  // What the browser has and React Native's types lack.
  const webProps = {
    onKeyDown,
    'aria-activedescendant': hasFocus && cursor ? rowIdOf(cursor) : undefined,
  };

  return (
    <View className="flex-1 gap-2 pb-3">
      <Card flush className="flex-1">
        <View
          ref={tableRef}
          role="grid"
          aria-label="Entries"
          tabIndex={0}
          className="flex-1 web:outline-none"
          onFocus={() => setHasFocus((wasUsed.current = true))}
          onBlur={() => setHasFocus(false)}
          {...webProps}
        >
          <HeaderRow isAll={selection.isAll} onToggle={() => selection.markAll(!selection.isAll)} />
          <EntryLines
            listing={listing}
            listRef={list}
            renderMonth={(month) => (
              <View role="row" className="border-b border-line bg-page px-4 py-2">
                <View role="cell">
                  <MonthHeading month={month} />
                </View>
              </View>
            )}
            renderEntry={(entry) => (
              <EntryRow
                entry={entry}
                lookOf={lookOf}
                isSelected={selection.has(entry)}
                isCursor={entry === cursor}
                showsCursor={hasFocus && entry === cursor}
                onOpen={open}
                onToggle={toggle}
              />
            )}
          />
        </View>
      </Card>
      <Text variant="hint" className="text-center">
        {hasFocus ? KEYS_HINT : 'Press ↓ in the search box to work from the keyboard.'}
      </Text>
    </View>
  );
}
