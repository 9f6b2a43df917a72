// What keeps a push from filling the server, or from costing far more than its size.
import {
  field,
  formatCount,
  groupBy,
  MB,
  sizeOf,
  TABLE_NAMES,
  type PushStep,
} from '@bookkeeping/core/model';
import type { PushRequest, PushResult } from '@bookkeeping/core/sync';
import type { OpenBooks } from '@bookkeeping/core/sync/server';

import { inMegabytes, TooHeavy, type ByteBudget } from '../../limits';

const MAX_ROWS = 1_000_000;

// Each further version of a row is also compared with all of the earlier ones.
const LEAST_BYTES_PER_REPEAT = 25 * 1024;

export const rowCountStep = (rowCount: number): PushStep => ({
  async refuse(created) {
    const adding = TABLE_NAMES.reduce((sum, table) => sum + created[table].length, 0);
    if (rowCount + adding <= MAX_ROWS) return [];
    const reason = `An account can hold at most ${formatCount(MAX_ROWS)} records.`;
    return TABLE_NAMES.flatMap((table) => created[table].map(({ id }) => ({ table, id, reason })));
  },
});

export const booksFullReason = (limitMb: number) =>
  `This account's ${inMegabytes(limitMb * MB)} for records is full.`;

const idOf = (sent: unknown): string =>
  typeof Object(sent).id === 'string' ? Object(sent).id : '';

export const rejectAll = ({ changes }: PushRequest, reason: string): PushResult[] =>
  Object.entries(changes).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, id: idOf(row), status: 'rejected', reason })),
  );

/**
 * Weighs what a push does to stored rows before it is done. A few bytes can name a large row again,
 * and each mention is as much work as reading it.
 */
export async function weighEdits(
  books: OpenBooks,
  { changes }: PushRequest,
  reads: ByteBudget,
  maxEdits: number,
) {
  let edits = 0;
  for (const table of TABLE_NAMES) {
    const byId = groupBy(changes[table] ?? [], idOf);
    const ids = [...byId.keys()].filter((id) => field.id.safeParse(id).success);
    await books.load(table, ids);
    for (const id of ids) {
      if (books.peek(table, id) && ++edits > maxEdits)
        throw new TooHeavy('Send fewer edits in one call.');
      const mentions = byId.get(id)!;
      if (mentions.length === 1) continue;
      let largest = Math.max(sizeOf({ ...books.peek(table, id) }), LEAST_BYTES_PER_REPEAT);
      for (const mention of mentions.slice(0, -1)) {
        largest = Math.max(largest, sizeOf([field.anyValue.safeParse(mention).data]));
        reads.spend(largest);
      }
    }
  }
}
