import clsx from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text, Tick } from '@/components/ui';
import type { LedgerRow } from '@bookkeeping/core/books';
import { formatDay, PAYMENT_METHOD_LABELS } from '@bookkeeping/core/model';

import { EntryMarks } from './EntryMarks';
import type { LookOf } from '../../entry-look';

const COLUMNS = {
  Date: 'w-[92px]',
  Name: 'flex-[5]',
  Category: 'flex-[3]',
  Method: 'w-[88px]',
  Amount: 'w-[108px] text-right',
};
const ROW = 'min-h-11 flex-row items-center gap-3 border-b border-line pr-4';

export const rowIdOf = ({ id }: LedgerRow) => `entry-${id}`;

interface TickCellProps {
  label: string;
  checked: boolean;
  /** One tick in the list can be reached with Tab, as a region that scrolls must. */
  isTabStop?: boolean;
  /** `extend` is true with Shift held. */
  onToggle: (extend: boolean) => void;
}

function TickCell({ label, checked, isTabStop, onToggle }: TickCellProps) {
  return (
    <View role="cell" className="-mr-2">
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        tabIndex={isTabStop ? 0 : -1}
        className="h-11 w-12 items-center justify-center"
        onPress={({ nativeEvent }) => onToggle('shiftKey' in nativeEvent && !!nativeEvent.shiftKey)}
      >
        <Tick checked={checked} />
      </Pressable>
    </View>
  );
}

export function HeaderRow({ isAll, onToggle }: { isAll: boolean; onToggle: () => void }) {
  return (
    <View role="row" className={ROW}>
      <TickCell label="Select all shown" checked={isAll} onToggle={onToggle} />
      {Object.entries(COLUMNS).map(([name, width]) => (
        <Text key={name} role="columnheader" variant="label" className={width}>
          {name}
        </Text>
      ))}
    </View>
  );
}

interface EntryRowProps {
  entry: LedgerRow;
  lookOf: LookOf;
  isSelected: boolean;
  isCursor: boolean;
  showsCursor: boolean;
  onOpen: (entry: LedgerRow) => void;
  onToggle: (entry: LedgerRow, extend: boolean) => void;
}

/** A keystroke in the search box redraws every row, so a row has as few elements as it can. */
export const EntryRow = memo(function EntryRow({
  entry,
  lookOf,
  isSelected,
  isCursor,
  showsCursor,
  onOpen,
  onToggle,
}: EntryRowProps) {
  const look = lookOf(entry);
  const detail = [entry.note, entry.line?.text].find((text) => text && text !== look.title);
  return (
    <Pressable
      id={rowIdOf(entry)}
      role="row"
      aria-label={look.spoken}
      aria-selected={isSelected}
      tabIndex={-1}
      className={clsx(ROW, 'web:outline-none', isSelected ? 'bg-selected' : 'hover:bg-page')}
      onPress={() => onOpen(entry)}
    >
      {showsCursor && (
        <View pointerEvents="none" className="absolute inset-0 rounded-md border-2 border-brand" />
      )}
      <TickCell
        label={`Select ${look.title}`}
        checked={isSelected}
        isTabStop={isCursor}
        onToggle={(extend) => onToggle(entry, extend)}
      />
      <Text role="cell" color="muted" tabular className={COLUMNS.Date}>
        {formatDay(entry.date)}
      </Text>
      <View role="cell" className={clsx(COLUMNS.Name, 'flex-row items-center gap-2')}>
        <Text color="ink" numberOfLines={1} className="shrink font-semibold">
          {look.title}
        </Text>
        <Text variant="hint" numberOfLines={1} className="flex-1">
          {detail}
        </Text>
        <EntryMarks entry={entry} look={look} />
      </View>
      <Text role="cell" numberOfLines={1} className={COLUMNS.Category}>
        {look.category}
      </Text>
      <Text role="cell" color="muted" numberOfLines={1} className={COLUMNS.Method}>
        {PAYMENT_METHOD_LABELS[entry.payment_method]}
      </Text>
      <Text role="cell" variant="amount" color={look.color} className={COLUMNS.Amount}>
        {look.amount}
      </Text>
    </Pressable>
  );
});
