import { byId, type Books, type Category, type Entry } from '../model';
import { isUncategorized } from './categories';
import { partsOf } from './totals';

/**
 * Which parts of a split move: those in `from`, or else the business's. A personal part or sales
 * tax was split off so that it would not count.
 */
export function movingParts(books: Books<'categories'>, from?: string) {
  const categories = byId(books.categories);
  return (categoryId: string) =>
    from ? categoryId === from : categories.get(categoryId)?.business !== false;
}

/**
 * Files entries under a category, and leaves out those of the other kind. No amount or business
 * share ever changes.
 */
export function recategorize(
  entries: readonly Entry[],
  to: Category,
  partMoves?: (categoryId: string) => boolean,
): Entry[] {
  return entries
    .filter((entry) => entry.type === to.kind)
    .map((entry) => {
      const parts = partsOf(entry).map(({ amount_cents, business_pct, category_id }) => ({
        amount_cents,
        business_pct,
        category_id: !entry.splits?.length || partMoves?.(category_id) ? to.id : category_id,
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
