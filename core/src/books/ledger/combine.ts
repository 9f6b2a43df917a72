// What the user said of one sum of money, where they said it in several entries.
import { scaleCents, sumOf, type Entry, type EntryPart } from '../../model';
import {
  CATEGORY_IDS,
  isPersonalCategory,
  isTransferCategory,
  isUncategorized,
} from '../default-categories';

export const isFiled = ({ category_id, splits }: Entry) =>
  !isUncategorized(category_id) || Boolean(splits?.length);

const isOutsideBusiness = ({ category_id }: Entry) =>
  isPersonalCategory(category_id) || isTransferCategory(category_id);

/** Mark paid chooses a payment's category, and so says only that it is the business's income. */
const isPlainPayment = ({ invoice_id, category_id }: Entry) =>
  invoice_id !== null && category_id === CATEGORY_IDS.clientWork;

/** Whether two entries say things that cannot both hold of the same money. */
export function disagree(one: Entry, other: Entry): boolean {
  const differs = <Value>(read: (entry: Entry) => Value, unsaid: Value) =>
    read(one) !== read(other) && read(one) !== unsaid && read(other) !== unsaid;
  const filedAs = (entry: Entry) =>
    isPlainPayment(one) || isPlainPayment(other)
      ? String(isOutsideBusiness(entry))
      : entry.category_id;
  return (
    differs((entry) => (isFiled(entry) ? filedAs(entry) : null), null) ||
    differs((entry) => entry.business_pct, 100) ||
    differs((entry) => entry.client_id, null) ||
    differs((entry) => entry.invoice_id, null)
  );
}

/** A split's parts for another amount, in the same proportions. */
export function scaledParts(parts: EntryPart[], amount_cents: number): EntryPart[] {
  const total = sumOf(parts, (part) => part.amount_cents);
  if (total === amount_cents) return parts;
  let before = 0;
  return parts.flatMap((part) => {
    const start = scaleCents(before, amount_cents, total);
    before += part.amount_cents;
    const cents = scaleCents(before, amount_cents, total) - start;
    return cents > 0 ? { ...part, amount_cents: cents } : [];
  });
}

export const joinedText = (texts: (string | null)[]) =>
  [...new Set(texts)].filter(Boolean).join('\n') || null;

/**
 * Each field is the first that was said, and the row's `own` entries come before those that were
 * `passed` on from elsewhere.
 */
export function combine(own: readonly Entry[], passed: readonly Entry[]): Entry | undefined {
  if (own.length + passed.length <= 1) return own[0] ?? passed[0];
  const all = [...own, ...passed] as [Entry, ...Entry[]];
  const first = <Field extends keyof Entry>(field: Field, unsaid: Entry[Field]) =>
    all.find((entry) => entry[field] !== unsaid)?.[field] ?? unsaid;

  const filed = all.find(isFiled) ?? all[0];
  const chosen = isPlainPayment(filed)
    ? all.find(
        (entry) =>
          isFiled(entry) &&
          entry.type === filed.type &&
          !isPlainPayment(entry) &&
          !isOutsideBusiness(entry),
      )
    : undefined;
  const { category_id } = chosen ?? filed;
  const refiled = (part: EntryPart) =>
    part.category_id === filed.category_id ? { ...part, category_id } : part;

  return {
    ...filed,
    category_id,
    splits: chosen?.splits ?? filed.splits?.map(refiled) ?? null,
    business_pct: first('business_pct', 100),
    payment_method: first('payment_method', 'other'),
    vendor: first('vendor', null),
    client_id: first('client_id', null),
    invoice_id: first('invoice_id', null),
    receipt_id: first('receipt_id', null),
    note: joinedText(own.map(({ note }) => note)) ?? first('note', null),
    items: joinedText(own.map(({ items }) => items)) ?? first('items', null),
  };
}
