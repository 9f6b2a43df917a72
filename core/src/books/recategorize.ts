import { byId, partsOf, type Books, type Category, type Changes } from '../model';
import { editRows, type RowEdit } from './decisions';
import { isUncategorized } from './default-categories';
import type { LedgerRow } from './ledger';
import type { NamedClient } from './payees';

type PartTest = (categoryId: string) => boolean;

/**
 * Which parts of a split move: those in `from`, or else the business's. A personal part or sales
 * tax was split off so that it would not count.
 */
export function movingParts(books: Books<'categories'>, from?: string): PartTest {
  const categories = byId(books.categories);
  return (categoryId) =>
    from ? categoryId === from : categories.get(categoryId)?.business !== false;
}

/** A row under another category. No amount changes, and no business share unless one is given. */
function movedTo(row: LedgerRow, to: Category, partMoves?: PartTest, share?: number): RowEdit {
  const parts = partsOf(row).map(({ amount_cents, business_pct, category_id }) =>
    !row.splits?.length || partMoves?.(category_id)
      ? { amount_cents, business_pct: share ?? business_pct, category_id: to.id }
      : { amount_cents, business_pct, category_id },
  );
  const { category_id, business_pct } = parts[0] ?? row;
  const isWhole = parts.every(
    (part) => part.category_id === category_id && part.business_pct === business_pct,
  );
  return {
    category_id,
    business_pct,
    splits: isWhole ? null : parts,
    reviewed: row.reviewed || !isUncategorized(to.id),
  };
}

/** Files rows under a category, and leaves out those of the other kind. */
export const recategorize = (
  rows: readonly LedgerRow[],
  to: Category,
  partMoves?: PartTest,
  share?: number,
): Changes =>
  editRows(
    rows.filter(({ type }) => type === to.kind),
    (row) => movedTo(row, to, partMoves, share),
  );

/** The rows that have a business share to set: the expenses with a part that `movingParts` allows. */
export const rowsWithShare = (rows: readonly LedgerRow[], hasShare: PartTest) =>
  rows.filter(
    (row) => row.type === 'expense' && partsOf(row).some((part) => hasShare(part.category_id)),
  );

export const giveShare = (
  rows: readonly LedgerRow[],
  business_pct: number,
  hasShare: PartTest,
): Changes =>
  editRows(rowsWithShare(rows, hasShare), ({ splits }) =>
    splits?.length
      ? {
          splits: splits.map((part) =>
            hasShare(part.category_id) ? { ...part, business_pct } : part,
          ),
        }
      : { business_pct },
  );

/** The rows whose client can be set. What pays an invoice is that invoice's client's. */
export const rowsWithClient = (rows: readonly LedgerRow[]) =>
  rows.filter(({ type, transfer, invoice_id }) => type === 'income' && !transfer && !invoice_id);

export const giveClient = (rows: readonly LedgerRow[], { id, added }: NamedClient): Changes => ({
  ...editRows(rowsWithClient(rows), () => ({ client_id: id })),
  clients: added ? [added] : [],
});
