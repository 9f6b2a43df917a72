import * as z from 'zod';

import { recategorize } from '..';
import { isTransfer, type Filing, type VendorGroup } from './groups';
import { ruleFor, rulesOfKind, wordsOf } from './rules';
import { isIrsEntry } from './tax-payments';
import { bankTextIn } from './vendor-name';
import {
  live,
  numberInput,
  ruleSchema,
  textInput,
  type Books,
  type Changes,
  type Draft,
  type Entry,
  type Rule,
} from '../../model';

const { contains, category_id, business_pct } = ruleSchema.shape;

const filingFields = {
  category_id: z.string().min(1, 'Choose a category').pipe(category_id),
  business_pct: numberInput(business_pct.unwrap()),
};

export const filingFormSchema = z.object({ ...filingFields, always: z.boolean() });

export const ruleFormSchema = z.object({
  ...filingFields,
  contains: textInput(contains).refine((text) => wordsOf(text).trim(), 'Enter a name or a word'),
  earlier: z.boolean(),
});

/** An entry that the user split keeps its parts. */
export const fileEntries = (entries: readonly Entry[], { category, business_pct }: Filing) =>
  entries.flatMap((entry) =>
    entry.splits?.length
      ? [{ ...entry, reviewed: true }]
      : recategorize([{ ...entry, business_pct }], category),
  );

export const acceptSuggestions = (groups: readonly VendorGroup[]): Changes => ({
  entries: groups.flatMap(({ entries, suggestion }) =>
    suggestion ? fileEntries(entries, suggestion) : [],
  ),
});

/** The rule that always files a vendor so. It takes the place of one for the same words. */
export function vendorRule(
  books: Books<'rules' | 'categories'>,
  vendor: string,
  { category, business_pct }: Filing,
  newId: () => string,
): Draft<'rules'> {
  const existing = rulesOfKind(books, category.kind).find(
    (rule) => wordsOf(rule.contains) === wordsOf(vendor),
  );
  return {
    ...(existing ?? { id: newId() }),
    contains: vendor,
    category_id: category.id,
    business_pct,
  };
}

/** Moving these would deduct a tax, count money twice or undo the user's own work. */
const isBeyondRules = (entry: Entry) =>
  isTransfer(entry.category_id) || entry.invoice_id || entry.splits?.length || isIrsEntry(entry);

/** The entries in the books that a rule would change, as it would leave them. */
export function applyRule(
  books: Books<'entries' | 'categories' | 'rules'>,
  draft: Draft<'rules'>,
  now: string,
): Entry[] {
  const rule: Rule = ruleSchema.parse({ ...draft, updated_at: now });
  const category = books.categories.find(({ id }) => id === rule.category_id);
  if (!category) return [];

  const others = rulesOfKind(books, category.kind).filter(({ id }) => id !== rule.id);
  const candidates = live(books.entries).filter(({ type }) => type === category.kind);
  // A later import would be filed by the bank's text, so an earlier one is too.
  const ruleOf = (rules: Rule[], { vendor, note, origin }: Entry) =>
    ruleFor(rules, origin && note ? bankTextIn(note) : '', vendor ?? '');
  const isRuled = (entry: Entry) =>
    ruleOf([rule], entry) && ruleOf([rule, ...others], entry) === rule;
  const isFiledSo = (entry: Entry) =>
    entry.reviewed && entry.category_id === category.id && entry.business_pct === rule.business_pct;

  return fileEntries(
    candidates.filter((entry) => !isFiledSo(entry) && isRuled(entry) && !isBeyondRules(entry)),
    { category, business_pct: rule.business_pct },
  );
}
