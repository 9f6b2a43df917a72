import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { entryFilterSchema, type EntryFilter } from '@bookkeeping/core/books';

// Changing the address redraws the whole navigator, which is too much for each keystroke.
const ADDRESS_DELAY_MS = 400;

/** The list's filter. It lives in the address, so that it survives a reload and can be linked to. */
export function useEntryFilter() {
  const {
    q = '',
    type,
    category,
    client,
    account,
    receipt,
    from,
    to,
  } = entryFilterSchema.parse(useLocalSearchParams());
  const isFocused = useIsFocused();
  const [text, setText] = useState(q);
  const words = text.trim();
  const written = useRef(q);

  useEffect(() => {
    // A link or the Back button replaces the text; the echo of what was typed does not.
    if (q !== written.current) setText(q);
    written.current = q;
  }, [q]);

  useEffect(() => {
    if (words === q || !isFocused) return;
    const timer = setTimeout(() => {
      written.current = words;
      router.setParams({ q: words || undefined });
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [words, q, isFocused]);

  const filter = useMemo<EntryFilter>(
    () => ({ q: words || undefined, type, category, client, account, receipt, from, to }),
    [words, type, category, client, account, receipt, from, to],
  );

  return {
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    text,
    setText,
    change: (changed: Omit<EntryFilter, 'q'>) => router.setParams(changed),
    clear() {
      setText('');
      router.setParams(Object.fromEntries(Object.keys(filter).map((key) => [key, undefined])));
    },
  };
}

export type FilterState = ReturnType<typeof useEntryFilter>;
