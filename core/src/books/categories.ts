import {
  alphabetically,
  isLive,
  live,
  partsOf,
  type Books,
  type Category,
  type Changes,
  type EntryType,
} from '../model';
import { editRows } from './decisions';
import {
  CATEGORY_IDS,
  HOUSEHOLD_COSTS,
  type HouseholdCost,
  isUncategorized,
} from './default-categories';
import type { RowBooks } from './ledger';

export interface CategoryUse {
  entries: number;
  rules: number;
}

// The books depend on how these count, so only their names can change.
const FIXED_IDS = new Set([
  CATEGORY_IDS.uncategorizedIncome,
  CATEGORY_IDS.uncategorizedExpense,
  CATEGORY_IDS.personalIncome,
  CATEGORY_IDS.personalExpense,
  CATEGORY_IDS.transferIn,
  CATEGORY_IDS.transferOut,
  ...HOUSEHOLD_COSTS.keys(),
]);

// Imports and paid invoices file entries here by themselves.
const AUTOMATIC_IDS = new Set([CATEGORY_IDS.clientWork, CATEGORY_IDS.fees, CATEGORY_IDS.salesTax]);

export const isFixedCategory = (id: string) => FIXED_IDS.has(id);

/** How many rows and rules use each category. An unused category is left out. */
export function categoryUses(books: RowBooks<'rules'>): Map<string, CategoryUse> {
  const uses = new Map<string, CategoryUse>();
  const count = (id: string, user: keyof CategoryUse) => {
    const use = uses.get(id) ?? { entries: 0, rules: 0 };
    use[user]++;
    uses.set(id, use);
  };
  for (const row of books.ledger.rows) {
    new Set(partsOf(row).map((part) => part.category_id)).forEach((id) => count(id, 'entries'));
  }
  for (const rule of live(books.rules)) count(rule.category_id, 'rules');
  return uses;
}

/** What can be done to be rid of a category. One that anything needs can only be archived. */
export function categoryRemoval(id: string, use?: CategoryUse): 'delete' | 'archive' | 'none' {
  if (isFixedCategory(id)) return 'none';
  return use || AUTOMATIC_IDS.has(id) ? 'archive' : 'delete';
}

/** Its rules stop filing, so what they have filed becomes the user's own word, and stays. */
export const archiveCategory = ({ ledger }: RowBooks, category: Category): Changes => ({
  ...editRows(
    ledger.rows.filter((row) => row.filed_by === 'rule' && row.category_id === category.id),
    () => ({ reviewed: true }),
  ),
  categories: [{ ...category, archived: true }],
});

const rank = ({ id, business }: Category) => (isUncategorized(id) ? 2 : business ? 0 : 1);

/** Business categories by name, then the others, with Uncategorized last. */
const inOrder = (categories: Category[]) =>
  categories.sort((a, b) => rank(a) - rank(b) || alphabetically(a.name, b.name));

/** The categories to show. One that was deleted while another device used it shows as archived. */
export const listCategories = (
  { categories }: Books<'categories'>,
  uses: ReadonlyMap<string, CategoryUse>,
): Category[] =>
  inOrder(
    categories
      .filter((category) => isLive(category) || uses.has(category.id))
      .map((category) => (isLive(category) ? category : { ...category, archived: true })),
  );

/** The categories that an entry can be filed under. It may stay in an archived `current` one. */
export const choosableCategories = (
  { categories }: Books<'categories'>,
  kind?: EntryType,
  current?: string,
): Category[] =>
  inOrder(
    categories.filter(
      (category) =>
        (!kind || category.kind === kind) &&
        (category.id === current || (isLive(category) && !category.archived)),
    ),
  );

const HOUSEHOLD_COST_WORDS: Record<HouseholdCost, string> = {
  home: "Your home office's share is deducted",
  health: 'Lowers income tax, not profit',
};

/** How a category counts, in a few words: "Line 24b · 50% deductible". */
export function describeCategory(category: Category): string {
  const { id, kind, business, schedule_line, deductible_pct } = category;
  const householdCost = HOUSEHOLD_COSTS.get(id);
  if (householdCost) return HOUSEHOLD_COST_WORDS[householdCost];
  if (!business) return 'Left out of totals and taxes';
  if (isUncategorized(id))
    return kind === 'income' ? 'Counts as income' : 'Not deducted until filed';

  const line = schedule_line ? `Line ${schedule_line}` : 'No Schedule C line';
  if (kind === 'income' || deductible_pct === 100) return line;
  return `${line} · ${deductible_pct ? `${deductible_pct}% deductible` : 'Not deductible'}`;
}
