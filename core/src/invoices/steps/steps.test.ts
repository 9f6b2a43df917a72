import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { INVOICE_STEPS } from '.';
import { CATEGORY_IDS } from '../../books';
import { byId, incomeEntryId, live } from '../../model';
import { StandInServer } from '../../sync';
import { makeBooks, makeRow } from '../../testing';
import { linkDeposit } from '../deposits';
import { markPaid, markUnpaid } from '../payment';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const minute = (count) => new Date(NOW - 86_400_000 + count * 60_000).toISOString();

function startServer() {
  const clock = { now: () => NOW };
  const server = new StandInServer({ userId: 'owner', clock, epoch: '1', steps: INVOICE_STEPS });
  return {
    push: async (changes) => (await server.push({ changes })).results,
    stored: async (table) => (await server.pull()).changes[table] ?? [],
  };
}

const invoice = (fields = {}) =>
  makeRow('invoices', {
    lines: [{ description: 'Work', qty: 1, unit_cents: 10_000 }],
    total_cents: 10_000,
    ...fields,
  });

test('the total is worked out from the lines, whatever was sent', async () => {
  const row = invoice({ tax_pct: 10, total_cents: 1 });
  expect(await startServer().push({ invoices: [row] })).toMatchObject([
    { status: 'adjusted', row: { total_cents: 11_000 } },
  ]);
});

describe('two invoices with one number', () => {
  test.each([
    ['draft', 'draft', ['INV-07', 'INV-08'], [null, null]],
    ['sent', 'draft', ['INV-07', 'INV-08'], [null, null]],
    ['draft', 'sent', ['INV-08', 'INV-07'], [null, null]],
    ['sent', 'sent', ['INV-07', 'INV-08'], [null, 'INV-07']],
  ])('%s, then %s', async (first, second, numbers, formerNumbers) => {
    const server = startServer();
    for (const status of [first, second]) {
      await server.push({ invoices: [invoice({ number: 'INV-07', status })] });
    }
    const stored = await server.stored('invoices');
    expect(stored.map(({ number }) => number)).toEqual(numbers);
    expect(stored.map(({ renumbered_from }) => renumbered_from)).toEqual(formerNumbers);
  });

  test('the new number outlasts a retry, and an edit that still has the old one', async () => {
    const server = startServer();
    const late = invoice({ number: '7', rev: 'a' });
    await server.push({ invoices: [invoice({ number: '7' }), late] });
    await server.push({ invoices: [invoice({ number: '9' })] });

    expect(await server.push({ invoices: [late] })).toMatchObject([{ row: { number: '8' } }]);
    const edit = { ...late, notes: 'Thanks', rev: 'b', revs: ['a'], updated_at: minute(1) };
    expect(await server.push({ invoices: [edit] })).toMatchObject([
      { status: 'adjusted', row: { number: '8', notes: 'Thanks' } },
    ]);
  });
});

describe('payments', () => {
  const sent = invoice({ status: 'sent', sent_at: minute(0) });
  const deposit = makeRow('entries', {
    type: 'income',
    amount_cents: 10_000,
    category_id: CATEGORY_IDS.clientWork,
  });

  function act(books, action, now) {
    const [current] = books.invoices;
    if (action === 'edit') return { invoices: [{ ...current, notes: now }] };
    if (current.status === 'paid') return markUnpaid(books, current, now);
    return action === 'link'
      ? linkDeposit(books, current, byId(books.entries).get(deposit.id))
      : markPaid(books, current, '2026-04-01');
  }

  test('a paid invoice ends with one entry and an unpaid one with none, in any order', async () => {
    const step = fc.record({
      device: fc.nat(2),
      action: fc.constantFrom('pay', 'link', 'edit', 'sync'),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 14 }), async (steps) => {
      const server = startServer();
      await server.push({ invoices: [sent], entries: [deposit] });
      const devices = [0, 1, 2].map(() => ({
        books: makeBooks({ invoices: [sent], entries: [deposit] }),
        pending: { invoices: [], entries: [] },
      }));

      async function sync(device) {
        await server.push(device.pending);
        for (const table of ['invoices', 'entries']) {
          device.books[table] = await server.stored(table);
          device.pending[table] = [];
        }
      }

      for (const [at, { device: index, action }] of steps.entries()) {
        const device = devices[index];
        const updated_at = minute(at + 1);
        const changes =
          action === 'sync' ? await sync(device) : act(device.books, action, updated_at);
        for (const [table, drafts] of Object.entries(changes ?? {})) {
          const rows = drafts.map((draft) => makeRow(table, { ...draft, updated_at }));
          for (const held of [device.books, device.pending]) {
            held[table] = [...byId([...held[table], ...rows]).values()];
          }
        }
      }
      for (const device of devices) await sync(device);

      const [{ status }] = await server.stored('invoices');
      const entries = live(await server.stored('entries'));
      expect(entries.filter((entry) => entry.invoice_id)).toHaveLength(status === 'paid' ? 1 : 0);
      expect(entries.filter((entry) => !entry.invoice_id && entry.id !== deposit.id)).toEqual([]);
      expect(entries.map(({ id }) => id)).toContain(deposit.id);
    });
    await fc.assert(property, { numRuns: 300 });
  });

  test('an income entry that the user deleted stays deleted', async () => {
    const server = startServer();
    const paid = markPaid(makeBooks(), sent, '2026-04-01');
    const entry = makeRow('entries', paid.entries[0]);
    await server.push({ invoices: paid.invoices, entries: [entry] });
    await server.push({ entries: [{ ...entry, updated_at: minute(1), deleted_at: minute(1) }] });

    expect(await server.stored('entries')).toMatchObject([
      { id: incomeEntryId(sent.id), deleted_at: minute(1) },
    ]);
  });
});
