import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { invoiceImportChanges, paymentsInBooks } from './changes';
import { planInvoiceImport } from './plan';
import { guessMapping, readInvoices } from './read';
import { totalsOf } from '../../books';
import { checking, openBookkeeper } from '../../books/testing';
import { balanceOf, knownDayOf, recordPayment, withPayments } from '../../invoices';
import { addDays } from '../../model';
import { makeBooks, makeRow } from '../../testing';
import { openInvoiceText } from '../testing/invoices';

function invoicesOf(tool) {
  const table = openInvoiceText(readFileSync(new URL(`fixtures/${tool}.csv`, import.meta.url)));
  return readInvoices(table, guessMapping(table), 'America/New_York').invoices;
}

function withChanges(books, changes) {
  const tables = Object.entries(changes).map(([table, drafts]) => [
    table,
    [...books[table], ...drafts.map((draft) => makeRow(table, draft))],
  ]);
  return makeBooks({ ...books, ...Object.fromEntries(tables) });
}

const imported = (books, tool, bookIncome) =>
  withChanges(books, invoiceImportChanges(planInvoiceImport(books, invoicesOf(tool)), bookIncome));

test('creates only the clients that are missing, and books no income unasked', () => {
  const dentist = makeRow('clients', { name: 'MOSSGROVE  dental' });
  const books = imported(makeBooks({ clients: [dentist] }), 'invoice_ninja', false);

  expect(books.clients.map(({ name, email }) => [name, email])).toEqual([
    ['MOSSGROVE  dental', null],
    ['Tarnwick Books LLC', 'pay@tarnwick.example'],
    ['Bram Ostrevale', 'bram@example.org'],
  ]);
  expect(books.invoices.filter(({ client_id }) => client_id === dentist.id)).toHaveLength(2);
  expect(books.entries).toEqual([]);
});

test('a second import adds nothing, even after an edit or a delete', () => {
  const books = imported(makeBooks(), 'stripe_invoices', true);
  books.invoices[0].number = 'Renamed';
  books.invoices[1].deleted_at = '2027-01-01T00:00:00Z';

  expect(planInvoiceImport(books, invoicesOf('stripe_invoices'))).toMatchObject({
    invoices: [],
    newClients: [],
    alreadyHere: 6,
  });
});

test('skips an invoice that was typed in, and renumbers one whose number is taken', () => {
  const client = makeRow('clients', { name: 'Tarnwick Books LLC' });
  const invoices = ['61', '62'].map((number) =>
    makeRow('invoices', { number, client_id: client.id }),
  );
  const plan = planInvoiceImport(
    makeBooks({ clients: [client], invoices }),
    invoicesOf('invoice_ninja'),
  );

  expect(plan.alreadyHere).toBe(1);
  expect(plan.invoices.map(({ newNumber }) => newNumber)).toEqual(['62-1', '63', '64']);
});

test('books payments without their sales tax, and later only the rest of a part-paid invoice', () => {
  const books = imported(makeBooks(), 'xero', true);
  expect(totalsOf(books).income_cents).toBe(180_000 + 80_000);

  const partPaid = books.invoices.find(({ number }) => number === 'INV-0072');
  expect(recordPayment(books, partPaid, { day: '2026-12-01' }).entries).toMatchObject([
    { amount_cents: 150_000 },
  ]);
});

test.each(['before', 'after'])(
  'payments with no date count once with a bank’s file that comes %s them',
  async (when) => {
    const user = await openBookkeeper();
    const invoices = invoicesOf('quickbooks');
    const paid = invoices.filter(({ paid_cents }) => paid_cents > 0);
    const bank = checking(
      ...paid.map(({ due_date, client, paid_cents }) => [
        addDays(due_date, -1),
        `${client.toUpperCase()} ACH`,
        paid_cents / 100,
      ]),
    );

    if (when === 'before') await user.take(bank);
    const plan = planInvoiceImport(user.books(), invoices);
    expect(paymentsInBooks(user.books(), plan)).toBe(when === 'before' ? paid.length : 0);
    await user.save(invoiceImportChanges(plan, true));
    if (when === 'after') await user.take(bank);

    expect([user.money()[0] + user.money(2027)[0], user.questions()]).toEqual([879_250, []]);
    expect(user.books().invoices.filter(({ paid_on }) => paid_on)).toEqual([]);
  },
);

describe('a newer export', () => {
  async function openImporter() {
    const user = await openBookkeeper();
    function plan(paid, day = '', total = 3000) {
      const text = `Number,Client,Date,Total,Amount paid,Date paid\n7,Fern Co,2026-03-01,${total},${paid},${day}`;
      const table = openInvoiceText(Buffer.from(text));
      return planInvoiceImport(
        user.books(),
        readInvoices(table, guessMapping(table), 'UTC').invoices,
      );
    }
    const invoice = () => withPayments(user.books())(user.books().invoices[0]);
    return { user, plan, invoice };
  }

  test.each([true, false])('adds only what was paid since (as income: %s)', async (bookIncome) => {
    const { user, plan, invoice } = await openImporter();
    for (const [paid, day, balance] of [
      [0, '', 3000],
      [1000, '2026-03-09', 2000],
      [2000, '2026-04-09', 1000],
      [1000, '2026-03-09', 1000],
      [3000, '2026-05-09', 0],
    ]) {
      await user.save(invoiceImportChanges(plan(paid, day), bookIncome));
      expect(balanceOf(invoice())).toBe(balance * 100);
    }
    expect(invoice()).toMatchObject({ status: 'paid', paid_on: '2026-05-09' });
    expect([user.totals()[0], user.questions()]).toEqual([bookIncome ? 300_000 : 0, []]);
    expect(plan(3000)).toMatchObject({ invoices: [], paidSince: [], alreadyHere: 1 });
  });

  test('leaves an invoice alone whose total is another', async () => {
    const { user, plan } = await openImporter();
    await user.save(invoiceImportChanges(plan(0), true));
    expect(plan(2500, '2026-04-01', 2500).paidSince).toEqual([]);
  });

  test('with no paid date shows none, until a statement has the deposit', async () => {
    const { user, plan, invoice } = await openImporter();
    for (const paid of [0, 3000]) await user.save(invoiceImportChanges(plan(paid), true));
    expect([invoice().paid_on, knownDayOf(user.rows()[0], invoice())]).toEqual([null, null]);
    await user.take(checking(['03-28', 'FERN CO ACH', 3000]));
    expect(user.rows().map((row) => knownDayOf(row, invoice()))).toEqual(['2026-03-28']);
  });
});
