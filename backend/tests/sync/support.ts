import { randomUUID } from 'node:crypto';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { TransportError } from '@bookkeeping/core/sync';

export const NOW = '2026-03-02T12:00:00.000Z';

/** An entry as a script would write it: the required fields and no rev. */
export const scriptEntry = (fields = {}) => ({
  id: randomUUID(),
  updated_at: '2026-03-01T10:00:00.000Z',
  type: 'expense',
  amount_cents: 1_000,
  date: '2026-03-01',
  category_id: CATEGORY_IDS.office,
  ...fields,
});

export const scriptEntries = (count: number) => Array.from({ length: count }, () => scriptEntry());

export function httpTransport(user) {
  const answerOf = ({ status, body }) => {
    if (status !== 200) throw new TransportError(body.error.message, status);
    return body;
  };
  return {
    push: (request) => user.post('/sync', request).then(answerOf),
    pull: ({ since = '', wait = 0, packed = false, format = 1 } = {}) =>
      user
        .get(`/sync?since=${since}&wait=${wait}&packed=${packed}&format=${format}`)
        .then(answerOf),
    stopWaiting() {},
  };
}

/** Follows the cursor to the end, and gives the latest version of each entry. */
export async function pullEntries(transport, since?: string) {
  const entries = new Map();
  for (;;) {
    const page = await transport.pull({ since });
    for (const entry of page.changes.entries ?? []) entries.set(entry.id, entry);
    since = page.cursor;
    if (!page.has_more) return { entries, cursor: since };
  }
}
