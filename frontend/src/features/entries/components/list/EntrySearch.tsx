import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { SearchBox } from '@/components/ui';
import { field } from '@bookkeeping/core/model';

interface EntrySearchProps {
  ref: Ref<TextInput>;
  text: string;
  onChange: (text: string) => void;
  onArrowDown: () => void;
}

export function EntrySearch({ ref, text, onChange, onArrowDown }: EntrySearchProps) {
  return (
    <SearchBox
      ref={ref}
      label="Search entries"
      placeholder="Search name, note or amount"
      className="lg:min-w-[240px] lg:flex-1"
      maxLength={field.TEXT_LIMITS.line}
      value={text}
      onChangeText={onChange}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'ArrowDown' && onArrowDown()}
    />
  );
}
