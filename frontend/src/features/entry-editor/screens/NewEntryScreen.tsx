import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useBooks } from '@/hooks/use-books';
import { useLedgerRow } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { duplicateValues, type EntryFormValues } from '@bookkeeping/core/books';

import { EntryEditor } from '../components/EntryEditor';

export function NewEntryScreen() {
  const { type, copy } = useLocalSearchParams<{ type?: string; copy?: string }>();
  const original = useLedgerRow(copy);
  const books = useBooks('clients');
  const today = useToday();
  const [{ round, initial }, setForm] = useState(() => {
    const blank: Partial<EntryFormValues> = { type: type === 'income' ? 'income' : 'expense' };
    return { round: 0, initial: original ? duplicateValues(original, books, today) : blank };
  });

  return (
    <EntryEditor
      key={round}
      initial={initial}
      onAddAnother={(kept) => setForm({ round: round + 1, initial: kept })}
    />
  );
}
