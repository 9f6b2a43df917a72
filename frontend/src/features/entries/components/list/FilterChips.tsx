import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, Chip, OptionSheet, optionsOf, type Option } from '@/components/ui';
import { categoryOptions, KIND_LABELS } from '@/features/categories';
import { useRow } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { categoryUses, describeRange, listCategories } from '@bookkeeping/core/books';
import { sortClients } from '@bookkeeping/core/invoices';
import { live } from '@bookkeeping/core/model';

import { DateRangeSheet } from './DateRangeSheet';
import type { FilterState } from '../../hooks/use-entry-filter';

type Choice = 'type' | 'category' | 'client';

const LABELS = { type: 'Type', dates: 'Dates', category: 'Category', client: 'Client' };

export function FilterChips({ filter, isFiltered, change, clear }: FilterState) {
  const [open, setOpen] = useState<keyof typeof LABELS>();
  const close = () => setOpen(undefined);
  const category = useRow('categories', filter.category);
  const client = useRow('clients', filter.client);
  const chosen = {
    type: filter.type && KIND_LABELS[filter.type],
    dates: (filter.from ?? filter.to) && describeRange(filter),
    category: filter.category && (category?.name ?? 'Unknown category'),
    client: filter.client && (client?.name ?? 'Unknown client'),
  };

  return (
    <View className="shrink">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-1.5">
          {optionsOf(LABELS).map(({ value: name, label }) => (
            <Chip
              key={name}
              label={chosen[name] ?? label}
              aria-label={`${label} filter: ${chosen[name] ?? 'all'}`}
              active={chosen[name] !== undefined}
              trailingIcon="chevron-down"
              onPress={() => setOpen(name)}
            />
          ))}
          {isFiltered && <Button small label="Clear" variant="plain" onPress={clear} />}
        </View>
      </ScrollView>
      {open === 'dates' && <DateRangeSheet range={filter} onChange={change} onClose={close} />}
      {open && open !== 'dates' && (
        <ChoiceSheet name={open} filter={filter} change={change} onClose={close} />
      )}
    </View>
  );
}

interface ChoiceSheetProps extends Pick<FilterState, 'filter' | 'change'> {
  name: Choice;
  onClose: () => void;
}

function ChoiceSheet({ name, filter, change, onClose }: ChoiceSheetProps) {
  const books = useLedger('rules', 'categories', 'clients');
  const choices: Record<Choice, () => Option<string>[]> = {
    type: () => optionsOf(KIND_LABELS),
    category: () =>
      categoryOptions(
        listCategories(books, categoryUses(books)).filter(
          ({ kind }) => !filter.type || kind === filter.type,
        ),
      ),
    client: () =>
      sortClients(live(books.clients)).map(({ id, name: label }) => ({ value: id, label })),
  };
  return (
    <OptionSheet<string | undefined>
      label={LABELS[name]}
      options={[{ value: undefined, label: 'All' }, ...choices[name]()]}
      value={filter[name]}
      onChange={(value) => change({ [name]: value })}
      onClose={onClose}
    />
  );
}
