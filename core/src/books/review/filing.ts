import * as z from 'zod';

import { isUncategorized, recategorize, type LedgerRow } from '..';
import { numberInput, ruleSchema, type Category, type Changes } from '../../model';

export interface Filing {
  category: Category;
  business_pct: number;
}

const { category_id, business_pct } = ruleSchema.shape;

export const filingFields = {
  category_id: z.string().min(1, 'Choose a category').pipe(category_id),
  business_pct: numberInput(business_pct.unwrap()),
};

export const filingFormSchema = z.object({ ...filingFields, always: z.boolean() });

/** Files rows under a category, with a business share. Of a split, the parts that the user filed stay. */
export function fileRows(rows: readonly LedgerRow[], { category, business_pct }: Filing): Changes {
  const byRule = new Set(rows.filter((row) => row.rule_id).map((row) => row.category_id));
  return recategorize(rows, category, (id) => isUncategorized(id) || byRule.has(id), business_pct);
}
