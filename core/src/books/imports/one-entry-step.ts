import { live } from '../../model';
import type { PushStep } from '../../sync';

/**
 * One device can match a statement's row to an entry, while another that has not heard of that
 * entry adds the row as a new one. The matched entry stands.
 */
export const oneEntryPerRowStep: PushStep = {
  async settle(books) {
    const keys = books.written('entries').flatMap(({ row }) => row.import_key ?? []);
    if (keys.length === 0) return;

    const holders = live(await books.where('entries', 'import_key', keys));
    const matched = holders.filter(({ id, import_key }) => import_key !== id);
    const taken = new Set(matched.map(({ import_key }) => import_key));
    for (const added of holders.filter(({ id }) => taken.has(id))) {
      await books.derive('entries', { ...added, deleted_at: books.now });
    }
  },
};
