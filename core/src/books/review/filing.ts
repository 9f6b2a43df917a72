import * as z from 'zod';

import {
  CATEGORY_IDS,
  editRows,
  isUncategorized,
  recategorize,
  type LedgerRow,
  type RowBooks,
} from '..';
import { taxLevelOf } from './tax-payments';
import {
  numberInput,
  ruleSchema,
  textInput,
  type Books,
  type Category,
  type Changes,
  type Draft,
  type Rule,
} from '../../model';
import { ruleFinder, rulesOfKind, ruleWords } from '../rules';

export interface Filing {
  category: Category;
  business_pct: number;
}

const { contains, category_id, business_pct } = ruleSchema.shape;

const filingFields = {
  category_id: z.string().min(1, 'Choose a category').pipe(category_id),
  business_pct: numberInput(business_pct.unwrap()),
};

export const filingFormSchema = z.object({ ...filingFields, always: z.boolean() });

export const ruleFormSchema = z.object({
  ...filingFields,
  contains: textInput(contains).refine((text) => ruleWords(text).trim(), 'Enter a name or a word'),
  earlier: z.boolean(),
});

/** Files rows under a category, with a business share. Of a split, only what is uncategorized moves. */
export const fileRows = (rows: readonly LedgerRow[], { category, business_pct }: Filing): Changes =>
  recategorize(rows, category, isUncategorized, business_pct);

/** The rule that always files a vendor so. It takes the place of one for the same words. */
export function vendorRule(
  books: Books<'rules' | 'categories'>,
  vendor: string,
  { category, business_pct }: Filing,
  newId: () => string,
): Draft<'rules'> {
  const existing = rulesOfKind(books, category.kind).find(
    (rule) => ruleWords(rule.contains) === ruleWords(vendor),
  );
  return {
    ...(existing ?? { id: newId() }),
    contains: vendor,
    category_id: category.id,
    business_pct,
  };
}

/** Moving these would deduct a tax, count money twice or undo the user's own work. */
const isBeyondRules = (row: LedgerRow) =>
  row.transfer ||
  row.invoice_id ||
  row.filed_by === 'ledger' ||
  row.entries.some(({ splits }) => splits?.length) ||
  taxLevelOf(row);

/** Files the rows that a rule has filed as the user's own, so that they stay when it is changed or deleted. */
export const keepFiledBy = ({ ledger }: RowBooks, ruleId: string): Changes =>
  editRows(
    ledger.rows.filter((row) => row.rule_id === ruleId),
    () => ({ reviewed: true }),
  );

/** Files by a rule what is filed otherwise, and tells how many rows that is. Unfiled lines follow it anyway. */
export function applyRule(
  books: RowBooks<'categories' | 'rules'>,
  draft: Draft<'rules'>,
  now: string,
) {
  const rule: Rule = ruleSchema.parse({ ...draft, updated_at: now });
  const category = books.categories.find(({ id }) => id === rule.category_id);
  if (!category) return { changes: {}, count: 0 };

  const findRule = ruleFinder({
    ...books,
    rules: [rule, ...books.rules.filter(({ id }) => id !== rule.id)],
  });
  // A later import would be filed by the bank's text, so an earlier one is too.
  const isRuled = ({ type, line, vendor }: LedgerRow) =>
    ((line ? findRule(type, line.text) : undefined) ?? findRule(type, vendor ?? '')) === rule;
  const isFiledSo = (row: LedgerRow) =>
    row.reviewed && row.category_id === category.id && row.business_pct === rule.business_pct;

  const rows = books.ledger.rows.filter(
    (row) => !isFiledSo(row) && isRuled(row) && !isBeyondRules(row),
  );
  const isSale = (categoryId: string) => categoryId !== CATEGORY_IDS.salesTax;
  return { changes: recategorize(rows, category, isSale, rule.business_pct), count: rows.length };
}
