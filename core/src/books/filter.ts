import * as z from 'zod';

import { entryType, field, isWithin, optionalInput, partsOf } from '../model';
import type { LedgerRow, RowBooks } from './ledger';
import { movingParts } from './recategorize';
import { searchEntries } from './search';

// A filter comes from a link, where a part that makes no sense is better dropped than refused.
const ifValid = <T>(schema: z.ZodType<T>) => schema.optional().catch(undefined);

export const entryFilterSchema = z.object({
  q: ifValid(field.requiredText('line')),
  type: ifValid(entryType),
  category: ifValid(field.id),
  client: ifValid(field.id),
  account: ifValid(field.id),
  receipt: ifValid(z.enum(['missing', 'attached'])),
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

/** Only a business purchase needs a receipt. A fee's proof is the statement that lists it. */
function lacksReceipt(row: LedgerRow, isBusiness: (categoryId: string) => boolean): boolean {
  const isPurchase = row.type === 'expense' && !row.refund && row.line?.reads_as !== 'fee';
  return (
    isPurchase &&
    row.reviewed &&
    !row.receipt_id &&
    partsOf(row).some((part) => part.business_pct > 0 && isBusiness(part.category_id))
  );
}

/** The rows that pass a filter, in the order that they came. */
export function filterEntries(
  books: RowBooks<'categories' | 'clients'>,
  filter: EntryFilter,
): readonly LedgerRow[] {
  const { q = '', type, category, client, account, receipt } = filter;
  const isBusiness = movingParts(books);
  const passing = books.ledger.rows.filter(
    (row) =>
      (!type || row.type === type) &&
      (!client || row.client_id === client) &&
      (!account || row.line?.account.id === account) &&
      (!receipt || (receipt === 'missing' ? lacksReceipt(row, isBusiness) : row.receipt_id)) &&
      isWithin(row.date, filter) &&
      (!category || partsOf(row).some((part) => part.category_id === category)),
  );
  return searchEntries(passing, books.clients, q);
}
