import * as z from 'zod';

import {
  amountInput,
  entrySchema,
  field,
  formatMoney,
  isLive,
  numberInput,
  optionalInput,
  optionalTextInput,
  parseAmount,
  partsOf,
  plainAmount,
  sumOf,
  textInput,
  type Books,
  type Day,
  type Draft,
  type EntryContent,
  type EntryPart,
  type EntryType,
} from '../model';
import { CATEGORY_IDS } from './default-categories';
import type { Payee } from './payees';

const row = entrySchema.shape;

const partFields = z.object({
  amount: amountInput(row.amount_cents),
  category_id: z.string().min(1, 'Choose a category'),
  business_pct: numberInput(row.business_pct.unwrap()),
});

export const shareFormSchema = partFields.pick({ business_pct: true });

const entryFields = partFields.extend({
  type: row.type,
  date: row.date,
  vendor: optionalTextInput(row.vendor),
  /** A name, which may be a new client's. */
  client: optionalInput(textInput(field.text('name'))),
  payment_method: row.payment_method.unwrap(),
  note: optionalTextInput(row.note),
  items: optionalTextInput(row.items),
  refund: row.refund.unwrap(),
  splits: z.array(partFields),
  receipt_id: row.receipt_id.unwrap(),
  /** A receipt that is saved together with the entry, in place of `receipt_id`'s. */
  new_receipt: z.custom<Draft<'receipts'>>().nullable(),
});

/** What the form holds, as typed. */
export type EntryFormValues = z.input<typeof entryFields>;
export type CheckedEntryForm = z.output<typeof entryFields>;

/** How much of the amount no part has yet. Negative when the parts are too large. */
export const unassignedCents = ({ amount, splits }: Pick<EntryFormValues, 'amount' | 'splits'>) =>
  (parseAmount(amount) ?? 0) - sumOf(splits, (part) => parseAmount(part.amount) ?? 0);

/** A new part of a split, which starts with what is left. */
export function nextPart(values: Pick<EntryFormValues, 'amount' | 'splits'>) {
  const left = unassignedCents(values);
  return { amount: left > 0 ? plainAmount(left) : '', category_id: '', business_pct: '100' };
}

export const describeUnassigned = (cents: number) =>
  cents > 0 ? `${formatMoney(cents)} left to assign` : `${formatMoney(-cents)} over the amount`;

export const entryFormSchema = z
  .custom<EntryFormValues>()
  // A split hides the entry's own category and share, so they must not hold up the save.
  .transform((values) => {
    const [first] = values.splits;
    return first ? { ...values, category_id: first.category_id, business_pct: '100' } : values;
  })
  .pipe(entryFields)
  .superRefine(({ amount, splits }, context) => {
    const left = splits.length && amount - sumOf(splits, (part) => part.amount);
    if (left)
      context.addIssue({ code: 'custom', path: ['splits'], message: describeUnassigned(left) });
  });

/** An expense starts with no category, since a guess would decide its deduction. */
const startingCategory = (type: EntryType) => (type === 'income' ? CATEGORY_IDS.clientWork : '');

/** How a new entry is filed until the user chooses: as its payee's last one was. */
export const usualFiling = (type: EntryType, payee?: Payee) => ({
  category_id: payee?.last?.category_id ?? startingCategory(type),
  business_pct: String((type === 'expense' ? payee?.last?.business_pct : undefined) ?? 100),
});

export const blankEntryValues = (type: EntryType, date: Day): EntryFormValues => ({
  type,
  date,
  amount: '',
  ...usualFiling(type),
  vendor: '',
  client: '',
  payment_method: type === 'income' ? 'bank' : 'card',
  note: '',
  items: '',
  refund: false,
  splits: [],
  receipt_id: null,
  new_receipt: null,
});

const partValues = (part: EntryPart) => ({
  amount: plainAmount(part.amount_cents),
  category_id: part.category_id,
  business_pct: String(part.business_pct),
});

export const entryValues = (
  entry: EntryContent,
  { clients }: Books<'clients'>,
): EntryFormValues => ({
  ...partValues(entry),
  type: entry.type,
  date: entry.date,
  vendor: entry.vendor ?? '',
  client: clients.find(({ id }) => id === entry.client_id)?.name ?? '',
  payment_method: entry.payment_method,
  note: entry.note ?? '',
  items: entry.items ?? '',
  refund: entry.refund,
  splits: entry.splits?.map(partValues) ?? [],
  receipt_id: entry.receipt_id,
  new_receipt: null,
});

/** The same entry again today. The receipt stays with the original. */
export const duplicateValues = (entry: EntryContent, books: Books<'clients'>, today: Day) => ({
  ...entryValues(entry, books),
  date: today,
  receipt_id: null,
});

/** Leaves the category to be chosen where it is archived, unless `opened` is already filed there. */
export function withoutArchived<
  Filed extends { category_id: string; splits?: { category_id: string }[] },
>(values: Filed, books: Books<'categories'>, opened?: EntryContent): Filed {
  const { category_id, splits } = values;
  const category = books.categories.find(({ id }) => id === category_id);
  const isOpen = category && isLive(category) && !category.archived;
  const isOwn = opened && partsOf(opened).some((part) => part.category_id === category_id);
  return {
    ...values,
    category_id: isOpen || isOwn ? category_id : '',
    ...(splits && { splits: splits.map((part) => withoutArchived(part, books, opened)) }),
  };
}

/** The form as the other type. A category has one type, so only `opened`'s own can come back. */
export function withType(
  values: EntryFormValues,
  type: EntryType,
  opened?: EntryContent,
): EntryFormValues {
  if (type === values.type) return values;
  const filingOf = (part?: EntryPart) =>
    part && opened?.type === type ? partValues(part) : usualFiling(type);
  return {
    ...values,
    ...filingOf(opened),
    type,
    amount: values.amount,
    splits: values.splits.map(({ amount }, at) => ({ ...filingOf(opened?.splits?.[at]), amount })),
  };
}
