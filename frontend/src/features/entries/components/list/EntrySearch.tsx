import { startTransition, useOptimistic, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { SearchBox } from '@/components/ui';
import { field } from '@bookkeeping/core/model';

interface EntrySearchProps {
  ref: Ref<TextInput>;
  text: string;
  onChange: (text: string) => void;
  onArrowDown: () => void;
}

/** Shows each key at once, however long the list takes to follow. */
export function EntrySearch({ ref, text, onChange, onArrowDown }: EntrySearchProps) {
  const [typed, showTyped] = useOptimistic(text);
  const search = (changed: string) =>
    startTransition(() => {
      showTyped(changed);
      onChange(changed);
    });

  return (
    <SearchBox
      ref={ref}
      label="Search entries"
      placeholder="Search name, note or amount"
      className="lg:min-w-[240px] lg:flex-1"
      maxLength={field.TEXT_LIMITS.line}
      value={typed}
      onChangeText={search}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'ArrowDown' && onArrowDown()}
    />
  );
}
