import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DateRangeSheet } from '@/components/DateRangeSheet';
import { Button, Chip, OptionSheet, optionsOf, type Option } from '@/components/ui';
import { categoryOptions, KIND_LABELS } from '@/features/categories';
import { clientOptions } from '@/features/clients';
import { useRow } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import {
  categoryUses,
  datePresets,
  describeRange,
  listAccounts,
  listCategories,
} from '@bookkeeping/core/books';

import type { FilterState } from '../../hooks/use-entry-filter';

const LABELS = {
  type: 'Type',
  dates: 'Dates',
  category: 'Category',
  client: 'Client',
  account: 'Account',
  receipt: 'Receipt',
};
const RECEIPT_LABELS = { missing: 'Expenses without a receipt', attached: 'With a receipt' };

type Choice = Exclude<keyof typeof LABELS, 'dates'>;

export function FilterChips({ filter, isFiltered, change, clear }: FilterState) {
  const [open, setOpen] = useState<keyof typeof LABELS>();
  const close = () => setOpen(undefined);
  const today = useToday();
  const category = useRow('categories', filter.category);
  const client = useRow('clients', filter.client);
  const accounts = listAccounts(useLedger().ledger);
  const account = accounts.find(({ id }) => id === filter.account);
  const showsAccount = accounts.length > 0 || filter.account;
  const chosen = {
    type: filter.type && KIND_LABELS[filter.type],
    dates: (filter.from ?? filter.to) && describeRange(filter),
    category: filter.category && (category?.name ?? 'Unknown category'),
    client: filter.client && (client?.name ?? 'Unknown client'),
    account: filter.account && (account?.name ?? 'Unknown account'),
    receipt: filter.receipt && RECEIPT_LABELS[filter.receipt],
  };
  // A phone shows only the first few, and a filter must not be at work out of sight.
  const chips = optionsOf(LABELS)
    .filter(({ value }) => value !== 'account' || showsAccount)
    .sort((a, b) => Number(!chosen[a.value]) - Number(!chosen[b.value]));
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ x: 0, animated: false }), [filter]);

  return (
    <View className="shrink">
      <ScrollView
        ref={scroll}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-1.5">
          {chips.map(({ value: name, label }) => (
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
      {open === 'dates' && (
        <DateRangeSheet
          range={filter}
          presets={datePresets(today)}
          onChange={change}
          onClose={close}
        />
      )}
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
    client: () => clientOptions(books.clients),
    account: () => listAccounts(books.ledger).map(({ id, name: label }) => ({ value: id, label })),
    receipt: () => optionsOf(RECEIPT_LABELS),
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
