// Making and dropping rules. The ledger applies them, to every line that nobody has filed.
import * as z from 'zod';

import { CATEGORY_IDS, editRows, recategorize, type LedgerRow, type RowBooks } from '..';
import { filingFields } from './filing';
import { taxLevelOf } from './tax-payments';
import { ruleSchema, textInput, type Changes, type Draft, type Rule } from '../../model';
import { openRows } from '../filed';
import { ruleFinder, rulesOfKind, ruleWords } from '../rules';

type RuleBooks = RowBooks<'categories' | 'rules'>;

export const ruleFormSchema = z.object({
  ...filingFields,
  contains: textInput(ruleSchema.shape.contains).refine(
    (text) => ruleWords(text).trim(),
    'Enter a name or a word',
  ),
  earlier: z.boolean(),
});

/** Makes what some rules have filed the user's own word, so that it outlives them. */
const keepFiledBy = ({ ledger }: RowBooks, rules: readonly Rule[]): Changes =>
  editRows(
    ledger.rows.filter(({ rule_id }) => rule_id && rules.some(({ id }) => id === rule_id)),
    () => ({ reviewed: true }),
  );

const deleted = (rules: readonly Rule[], deleted_at: string) =>
  rules.map((rule) => ({ ...rule, deleted_at }));

/** Deletes rules. What they filed stays as it is. */
export const dropRules = (books: RowBooks, rules: readonly Rule[], now: string): Changes => ({
  ...keepFiledBy(books, rules),
  rules: deleted(rules, now),
});

/** Moving these would deduct a tax, count money twice or undo the user's own work. */
const isBeyondRules = (row: LedgerRow) =>
  row.transfer ||
  row.invoice_id ||
  row.filed_by === 'ledger' ||
  row.entries.some(({ splits }) => splits?.length) ||
  taxLevelOf(row);

/** The rows that a rule is for, and that are not filed as it says. */
function rowsFiledOtherwise(books: RuleBooks, rule: Rule): LedgerRow[] {
  const findRule = ruleFinder(books);
  // A later import would be filed by the bank's text, so an earlier one is too.
  const isRuled = ({ type, line, vendor }: LedgerRow) =>
    ((line ? findRule(type, line.text) : undefined) ?? findRule(type, vendor ?? '')) === rule;
  const isFiledSo = (row: LedgerRow) =>
    row.reviewed && row.category_id === rule.category_id && row.business_pct === rule.business_pct;
  return openRows(books).filter((row) => !isFiledSo(row) && isRuled(row) && !isBeyondRules(row));
}

/**
 * Saves a rule, in the place of any for the same words. What is filed already stays, unless the rule
 * is to reach `earlier` rows too; `refiled` is how many that moves.
 */
export function saveRule(
  books: RuleBooks,
  draft: Draft<'rules'>,
  { earlier = false, now }: { earlier?: boolean; now: string },
): { changes: Changes; refiled: number } {
  const rule: Rule = ruleSchema.parse({ ...draft, updated_at: now });
  const category = books.categories.find(({ id }) => id === rule.category_id);
  const replaced = (category ? rulesOfKind(books, category.kind) : []).filter(
    ({ id, contains }) => id !== rule.id && ruleWords(contains) === ruleWords(rule.contains),
  );
  const rules = [draft, ...deleted(replaced, now)];
  if (!earlier || !category) {
    return { changes: { ...keepFiledBy(books, [rule, ...replaced]), rules }, refiled: 0 };
  }

  const others = books.rules.filter((other) => other.id !== rule.id && !replaced.includes(other));
  const rows = rowsFiledOtherwise({ ...books, rules: [rule, ...others] }, rule);
  const isSale = (categoryId: string) => categoryId !== CATEGORY_IDS.salesTax;
  return {
    changes: { ...recategorize(rows, category, isSale, rule.business_pct), rules },
    refiled: rows.length,
  };
}
