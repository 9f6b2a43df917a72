import * as z from 'zod';

import {
  entryType,
  field,
  isLive,
  isWithin,
  optionalInput,
  type Books,
  type Entry,
} from '../model';
import { searchEntries } from './search';
import { partsOf } from './totals';

// A filter comes from a link, where a part that makes no sense is better dropped than refused.
const ifValid = <T>(schema: z.ZodType<T>) => schema.optional().catch(undefined);

export const entryFilterSchema = z.object({
  q: ifValid(field.requiredText('line')),
  type: ifValid(entryType),
  category: ifValid(field.id),
  client: ifValid(field.id),
  from: ifValid(field.day),
  to: ifValid(field.day),
});
export type EntryFilter = z.output<typeof entryFilterSchema>;

const rangeEnd = optionalInput(field.day).transform((day) => day ?? undefined);

/** Typed dates for the filter. Either may stay blank. */
export const rangeFormSchema = z
  .object({ from: rangeEnd, to: rangeEnd })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before the first date',
  });

/** The live entries that pass a filter, in the order that they came. */
export function filterEntries(
  books: Books<'entries' | 'clients'>,
  filter: EntryFilter,
): readonly Entry[] {
  const { q = '', type, category, client } = filter;
  const passing = books.entries.filter(
    (entry) =>
      isLive(entry) &&
      (!type || entry.type === type) &&
      (!client || entry.client_id === client) &&
      isWithin(entry.date, filter) &&
      (!category || partsOf(entry).some((part) => part.category_id === category)),
  );
  return searchEntries(passing, books.clients, q);
}
