import type { Category, Entry } from '../model';
import { isUncategorized } from './categories';
import { partsOf } from './totals';

/**
 * Files entries under a category, and leaves out those of the other kind. With `from`, only that
 * category's parts of a split move. No amount or business share ever changes.
 */
export function recategorize(entries: readonly Entry[], to: Category, from?: string): Entry[] {
  return entries
    .filter((entry) => entry.type === to.kind)
    .map((entry) => {
      const parts = partsOf(entry).map(({ amount_cents, business_pct, category_id }) => ({
        amount_cents,
        business_pct,
        category_id: !from || category_id === from ? to.id : category_id,
      }));
      const { category_id, business_pct } = parts[0] ?? entry;
      const isWhole = parts.every(
        (part) => part.category_id === category_id && part.business_pct === business_pct,
      );
      return {
        ...entry,
        category_id,
        business_pct,
        splits: isWhole ? null : parts,
        reviewed: entry.reviewed || !isUncategorized(to.id),
      };
    });
}
