import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/theme/use-theme';
import { foldText } from '@bookkeeping/core/model';

import { Button } from './Button';
import { Icon } from './Icon';
import type { ChoiceProps, Option } from './options';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchBox } from './TextBox';
import { Touchable } from './Touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 100;

export interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
  /** Follows the options, such as a button that adds one. */
  footer?: ReactNode;
  /** Offers to add what was searched for, if no option has that name. */
  onAdd?: (name: string) => void;
}

/** A choice among many options. A long list can be searched, and Enter takes the first match. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  footer,
  onAdd,
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const isWide = useIsWide();
  const searchable = options.length >= SEARCH_FROM || onAdd !== undefined;
  const wanted = foldText(query.trim());
  const matches = options.filter((option) => foldText(option.label).includes(wanted));
  const isNewName = wanted !== '' && !matches.some((option) => foldText(option.label) === wanted);

  const choose = (option: Option<Value> | undefined) => {
    if (!option) return;
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet
      title={label}
      onClose={onClose}
      tall={searchable}
      header={
        searchable && (
          <SearchBox
            label="Search"
            placeholder={onAdd ? 'Search, or type a new name' : 'Search'}
            autoFocus={isWide}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => choose(matches[0])}
          />
        )
      }
    >
      <View role="radiogroup" aria-label={label} className="-mx-2">
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {onAdd && isNewName && (
        <Button
          label={`Add “${query.trim()}”`}
          icon="add"
          variant="tinted"
          onPress={() => {
            onClose();
            onAdd(query.trim());
          }}
        />
      )}
      {!onAdd && isNewName && matches.length === 0 && (
        <Text color="muted">Nothing matches “{query.trim()}”.</Text>
      )}
      {matches.length > MOST_SHOWN && <Text variant="hint">Search to see the rest.</Text>}
      {footer}
    </Sheet>
  );
}

function OptionRow({
  option,
  chosen,
  onPress,
}: {
  option: Option<unknown>;
  chosen: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={option.label}
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded-field px-3 py-2',
        chosen ? 'bg-selected' : 'hover:bg-sunken',
      )}
    >
      <View className="flex-1">
        <Text variant="value" color={chosen ? 'brand-ink' : 'ink'}>
          {option.label}
        </Text>
        {option.hint ? <Text variant="hint">{option.hint}</Text> : null}
      </View>
      {chosen && <Icon name="checkmark" color="brand-ink" />}
    </Touchable>
  );
}
