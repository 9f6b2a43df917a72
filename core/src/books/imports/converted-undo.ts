import {
  addDays,
  groupBy,
  isWithin,
  live,
  type Books,
  type Changes,
  type Entry,
  type Import,
} from '../../model';
import { isTransferCategory, isUncategorized } from '../default-categories';

/** Format 1 took a payout for a transfer up to this long after a processor's last line. */
const PAYOUT_DAYS = 41;

/**
 * Format 1 stored its matches, by refiling an entry as a transfer. When the import that such an entry
 * gave way to is undone, the entry gets its own categories back.
 */
export function releasedByUndo(books: Books<'imports' | 'entries'>, undone: Import): Changes {
  const entries = live(books.entries);
  const held = groupBy(entries, ({ line }) => line?.import_id);
  const stillCovered = live(books.imports)
    .filter(({ id, account_id }) => id !== undone.id && account_id === undone.account_id)
    .flatMap(({ id }) => {
      const days = held
        .get(id)
        ?.map(({ date }) => date)
        .sort();
      return days
        ? { from: days[0], to: addDays(days[days.length - 1] as string, PAYOUT_DAYS) }
        : [];
    });
  const processor = undone.account_kind === 'processor' ? (undone.processor ?? '') : undefined;

  return {
    entries: entries.flatMap((entry): Entry[] => {
      if (!entry.line?.gave_way || !isTransferCategory(entry.category_id)) return [];
      const { gave_way, ...line } = entry.line;
      const { to, category_ids } = gave_way;
      const isReleased =
        to === undone.id
          ? !entry.reviewed
          : to === processor && !stillCovered.some((days) => isWithin(entry.date, days));
      if (!isReleased) return [];

      const [category_id = entry.category_id] = category_ids;
      const splits = entry.splits?.map((part, index) => ({
        ...part,
        category_id: category_ids[index] ?? category_id,
      }));
      return [
        {
          ...entry,
          category_id,
          splits: splits ?? null,
          reviewed: !isUncategorized(category_id),
          line: { ...line, released: true },
        },
      ];
    }),
  };
}
