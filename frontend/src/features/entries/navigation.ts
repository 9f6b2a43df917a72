import { router } from 'expo-router';

import { openSection } from '@/services/navigation';
import type { EntryFilter } from '@bookkeeping/core/books';
import type { Entry } from '@bookkeeping/core/model';

export const openEntry = ({ id }: Entry) => router.push(`/entries/${id}`);

/** Opens the entries behind a figure. */
export const showEntries = (filter: EntryFilter) =>
  openSection({ pathname: '/entries', params: filter });
