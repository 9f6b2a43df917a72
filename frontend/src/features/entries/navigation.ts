import { router } from 'expo-router';

import { openSection } from '@/services/navigation';
import type { EntryFilter, LedgerRow } from '@bookkeeping/core/books';

export const openEntry = ({ id }: LedgerRow) => router.push(`/entries/${id}`);

/** Opens the entries behind a figure. */
export const showEntries = (filter: EntryFilter) =>
  openSection({ pathname: '/entries', params: filter });
