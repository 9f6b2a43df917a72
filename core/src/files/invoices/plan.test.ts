import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { invoiceImportChanges } from './changes';
import { dayPaid, planInvoiceImport } from './plan';
import { guessMapping, readInvoices } from './read';
import { CATEGORY_IDS, totalsOf } from '../../books';
import { markPaid } from '../../invoices';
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
  return { ...books, ...Object.fromEntries(tables) };
}

const imported = (books, tool, bookIncome) =>
  withChanges(
    books,
    invoiceImportChanges(books, planInvoiceImport(books, invoicesOf(tool)), bookIncome),
  );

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
  expect(markPaid(books, partPaid, '2026-12-01').entries).toMatchObject([
    { amount_cents: 150_000 },
  ]);
});

test('a payment that the books have is linked, not added again', () => {
  const paid = invoicesOf('xero').filter(({ status }) => status === 'paid');
  const deposit = makeRow('entries', {
    type: 'income',
    category_id: CATEGORY_IDS.uncategorizedIncome,
    amount_cents: paid[0].paid_cents,
    date: addDays(dayPaid(paid[0]), 3),
  });
  const books = makeBooks({ entries: [deposit] });
  const { invoices, entries } = invoiceImportChanges(books, planInvoiceImport(books, paid), true);

  expect(invoices).toMatchObject([{ income_entry_id: deposit.id }]);
  expect(entries).toMatchObject([{ id: deposit.id, invoice_id: invoices[0].id }]);
  expect(totalsOf({ ...books, entries }).income_cents).toBe(180_000);
});

test.each([
  [{ vendor: 'Quillmere Studio' }, 1],
  [{ vendor: 'Mobile Deposit' }, 1],
  [{ vendor: 'Fern Studio' }, 0],
  [{ category_id: CATEGORY_IDS.personalIncome }, 0],
])('a deposit with %j is found as %i of Quillmere’s payments', (fields, count) => {
  const [paid] = invoicesOf('xero');
  const deposit = makeRow('entries', {
    type: 'income',
    amount_cents: paid.paid_cents,
    date: dayPaid(paid),
    ...fields,
  });
  expect(planInvoiceImport(makeBooks({ entries: [deposit] }), [paid]).deposits.size).toBe(count);
});
