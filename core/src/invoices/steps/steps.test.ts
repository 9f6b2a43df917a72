import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { INVOICE_STEPS } from '.';
import { CATEGORY_IDS, findRow, LEDGER_TABLES } from '../../books';
import { live, paysInvoice } from '../../model';
import { tablesIn } from '../../sync';
import { StandInServer } from '../../sync/server';
import { makeBooks, makeRow } from '../../testing';
import { twoDevices } from '../../testing/two-devices';
import { matchingDeposits, payWithDeposit } from '../deposits';
import { markUnpaid, recordPayment } from '../payment';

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

  function act(tables, action, now) {
    const books = makeBooks(tables);
    const [current] = books.invoices;
    if (action === 'edit') return { invoices: [{ ...current, notes: now }] };
    if (current.status === 'paid') return markUnpaid(books, current);
    const [found] = matchingDeposits(books, current);
    return action === 'link' && found
      ? payWithDeposit(books, current, found)
      : recordPayment(books, current, { day: '2026-04-01' });
  }

  test('an invoice ends paid once or not at all, and no deposit is lost, in any order', async () => {
    const step = fc.record({
      device: fc.constantFrom('phone', 'web'),
      action: fc.constantFrom('pay', 'link', 'edit', 'sync'),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 14 }), async (steps) => {
      const devices = await twoDevices({ invoices: [sent], entries: [deposit] });
      for (const [at, { device, action }] of steps.entries()) {
        const { books, engine } = devices[device];
        if (action === 'sync') await engine.sync();
        else await books.save(act(tablesIn(books, LEDGER_TABLES), action, minute(at + 1)));
      }
      await devices.sync();

      const { invoices, ledger } = makeBooks(tablesIn(devices.web.books, LEDGER_TABLES));
      expect(ledger.rows.filter(paysInvoice)).toHaveLength(invoices[0].status === 'paid' ? 1 : 0);
      expect(findRow(ledger, deposit.id).deleted_at).toBeNull();
    });
    await fc.assert(property, { numRuns: 150 });
  });

  describe('pushed by a script', () => {
    const payment = makeRow(
      'entries',
      recordPayment(makeBooks(), sent, { day: '2026-04-01' }).entries[0],
    );
    const later = (row, change, at = 1) => ({ ...row, ...change, updated_at: minute(at) });
    const paid = { ...sent, status: 'paid' };

    async function after(...pushes) {
      const server = startServer();
      for (const changes of pushes) await server.push(changes);
      return [(await server.stored('invoices'))[0].status, live(await server.stored('entries'))];
    }

    test('turn an invoice paid whichever comes first, and none is needed', async () => {
      const pushes = [{ invoices: [sent] }, { entries: [payment] }];
      expect([await after(...pushes), await after(...pushes.reverse())]).toMatchObject([
        ['paid', [{}]],
        ['paid', [{}]],
      ]);
      expect(await after({ invoices: [paid] })).toEqual(['paid', []]);
    });

    test.each([[{ amount_cents: 4000 }], [{ deleted_at: minute(1) }]])(
      'open it again on %j',
      async (change) => {
        const [status] = await after(
          { invoices: [paid], entries: [payment] },
          { entries: [later(payment, change)] },
        );
        expect(status).toBe('sent');
      },
    );

    test.each([
      ['is deleted if Mark paid made it', payment, []],
      [
        'is only unlinked if it is a deposit',
        { ...deposit, invoice_id: sent.id },
        [{ invoice_id: null }],
      ],
    ])('with "sent" over "paid", the payment %s', async (_what, entry, left) => {
      expect(
        await after({ invoices: [paid], entries: [entry] }, { invoices: [later(sent)] }),
      ).toMatchObject(['sent', left]);
    });
  });
});
