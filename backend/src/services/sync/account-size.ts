import { TABLE_NAMES } from '@bookkeeping/core/model';
import type { PushStep } from '@bookkeeping/core/sync';

const MAX_ROWS = 1_000_000;
const reason = `An account can hold at most ${MAX_ROWS.toLocaleString('en-US')} records.`;

/** Keeps one account from filling the server. */
export const accountSizeStep = (rowCount: number): PushStep => ({
  async refuse(created) {
    const adding = TABLE_NAMES.reduce((sum, table) => sum + created[table].length, 0);
    if (rowCount + adding <= MAX_ROWS) return [];
    return TABLE_NAMES.flatMap((table) => created[table].map(({ id }) => ({ table, id, reason })));
  },
});
