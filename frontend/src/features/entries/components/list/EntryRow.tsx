import clsx from 'clsx';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDay, PAYMENT_METHOD_LABELS, type Entry } from '@bookkeeping/core/model';

import { EntryMarks, Tick } from './EntryMarks';
import type { EntryLook } from '../../entry-look';

const COLUMNS = {
  Date: 'w-[92px]',
  Name: 'flex-[5]',
  Category: 'flex-[3]',
  Method: 'w-[88px]',
  Amount: 'w-[108px] items-end',
};
const ROW = 'min-h-11 flex-row items-center gap-3 border-b border-line pr-4';

export const rowIdOf = ({ id }: Entry) => `entry-${id}`;

interface TickCellProps {
  label: string;
  checked: boolean;
  /** `extend` is true with Shift held. */
  onToggle: (extend: boolean) => void;
}

function TickCell({ label, checked, onToggle }: TickCellProps) {
  return (
    <View role="cell" className="-mr-2">
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        tabIndex={-1}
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
        <View key={name} role="columnheader" className={width}>
          <Text variant="label">{name}</Text>
        </View>
      ))}
    </View>
  );
}

interface EntryRowProps extends Pick<TickCellProps, 'onToggle'> {
  entry: Entry;
  look: EntryLook;
  isSelected: boolean;
  isCursor: boolean;
  onOpen: () => void;
}

export function EntryRow({ entry, look, isSelected, isCursor, onOpen, onToggle }: EntryRowProps) {
  const detail = entry.note === look.title ? null : entry.note;
  return (
    <Pressable
      id={rowIdOf(entry)}
      role="row"
      aria-label={look.spoken}
      aria-selected={isSelected}
      tabIndex={-1}
      className={clsx(ROW, 'web:outline-none', isSelected ? 'bg-selected' : 'hover:bg-page')}
      onPress={onOpen}
    >
      {isCursor && (
        <View pointerEvents="none" className="absolute inset-0 rounded-md border-2 border-brand" />
      )}
      <TickCell label={`Select ${look.title}`} checked={isSelected} onToggle={onToggle} />
      <View role="cell" className={COLUMNS.Date}>
        <Text color="muted" tabular>
          {formatDay(entry.date)}
        </Text>
      </View>
      <View role="cell" className={clsx(COLUMNS.Name, 'flex-row items-center gap-2')}>
        <Text color="ink" numberOfLines={1} className="shrink font-semibold">
          {look.title}
        </Text>
        <Text variant="hint" numberOfLines={1} className="flex-1">
          {detail}
        </Text>
        <EntryMarks entry={entry} look={look} />
      </View>
      <View role="cell" className={COLUMNS.Category}>
        <Text numberOfLines={1}>{look.category}</Text>
      </View>
      <View role="cell" className={COLUMNS.Method}>
        <Text color="muted" numberOfLines={1}>
          {PAYMENT_METHOD_LABELS[entry.payment_method]}
        </Text>
      </View>
      <View role="cell" className={COLUMNS.Amount}>
        <Text variant="amount" color={look.color}>
          {look.amount}
        </Text>
      </View>
    </Pressable>
  );
}
