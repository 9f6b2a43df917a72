import { beforeEach, expect, test } from 'vitest';

import {
  asOverpayment,
  balanceOf,
  markUnpaid,
  matchingDeposits,
  payWithDeposit,
  recordPayment,
  settleWithoutPayment,
  withInvoiceStatus,
  withPayments,
} from '.';
import { answerQuestion, deleteRows, editRow, listTrash, restoreRows } from '../books';
import { checking, file, newId, NOW, openBookkeeper } from '../books/testing';
import { makeRow } from '../testing';

const client = makeRow('clients', { name: 'Fern Studio' });
const SAVED_AT = '2026-03-15T12:00:00.000Z';

let user;
beforeEach(async () => {
  user = await openBookkeeper();
  await user.save({ clients: [client] });
});

async function send(dollars, fields = {}) {
  const lines = [{ description: 'Work', qty: 1, unit_cents: dollars * 100 }];
  const draft = makeRow('invoices', {
    client_id: client.id,
    status: 'sent',
    lines,
    total_cents: dollars * 100,
    ...fields,
  });
  await user.save({ invoices: [draft] });

  const row = () => user.books().invoices.find(({ id }) => id === draft.id);
  const deposits = () => matchingDeposits(user.books(), { ...row(), updated_at: SAVED_AT });
  return {
    row,
    deposits,
    state: () => [row().status, balanceOf(withPayments(user.books())(row())) / 100],
    pay: (day, amount_cents) =>
      user.save(recordPayment(user.books(), row(), { day, amount_cents }, newId)),
    link: () => user.save(payWithDeposit(user.books(), row(), deposits()[0], newId)),
    unpay: () => user.save(markUnpaid(user.books(), row())),
  };
}
const saveWithStatus = (changes) => user.save(withInvoiceStatus(user.books(), changes));

test('part payments lower the balance, and the last one settles it', async () => {
  const invoice = await send(1000);
  await invoice.pay('2026-03-05', 40_000);
  expect(invoice.state()).toEqual(['sent', 600]);
  await invoice.pay('2026-04-05');
  expect([invoice.state(), invoice.row().paid_on, user.totals()]).toEqual([
    ['paid', 0],
    '2026-04-05',
    [100_000, 0],
  ]);

  await invoice.unpay();
  expect([invoice.state(), user.rows(), listTrash(user.books().ledger)]).toEqual([
    ['sent', 1000],
    [],
    [],
  ]);
});

test('the status follows a payment that is lowered, moved, deleted and restored', async () => {
  const invoice = await send(300);
  await invoice.pay('2026-03-05');
  await saveWithStatus(editRow(user.rows()[0], { amount_cents: 10_000, date: '2026-03-09' }));
  expect(invoice.state()).toEqual(['sent', 200]);
  await saveWithStatus(editRow(user.rows()[0], { amount_cents: 30_000 }));
  expect(invoice.row()).toMatchObject({ status: 'paid', paid_on: '2026-03-09' });
  await saveWithStatus(deleteRows(user.rows(), NOW));
  expect(invoice.state()).toEqual(['sent', 300]);
  await saveWithStatus(restoreRows(user.books().ledger.trash));
  expect(invoice.state()).toEqual(['paid', 0]);
});

test('a balance that is written off adds no income, and stays settled', async () => {
  const invoice = await send(300);
  await invoice.pay('2026-03-05', 28_000);
  await user.save(settleWithoutPayment(user.books(), invoice.row(), '2026-04-01'));
  await saveWithStatus(editRow(user.rows()[0], { note: 'Short' }));
  expect([invoice.state(), user.totals()]).toEqual([
    ['paid', 0],
    [28_000, 0],
  ]);
});

test('one deposit pays two invoices, and un-paying only unlinks it', async () => {
  await user.take(checking(['03-20', 'FERN STUDIO ACH', 1500]));
  const invoices = [await send(1000)];
  const amounts = () =>
    user
      .rows()
      .map(({ amount_cents, invoice_id }) => [amount_cents, invoice_id !== null])
      .sort();

  await invoices[0].link();
  expect(amounts()).toEqual([
    [100_000, true],
    [50_000, false],
  ]);
  invoices.push(await send(500));
  await invoices[1].link();
  expect([invoices.map(({ state }) => state()[0]), user.totals(), user.questions()]).toEqual([
    ['paid', 'paid'],
    [150_000, 0],
    [],
  ]);
  for (const { unpay } of invoices) await unpay();
  expect(amounts()).toEqual([[150_000, false]]);
});

test('a deposit that was taken for the wrong invoice can be given to the right one', async () => {
  const [march, april] = [await send(1000), await send(1000)];
  await user.take(checking(['03-11', 'FERN STUDIO', 1000]));
  await april.link();
  await april.unpay();
  await march.link();
  await april.pay('2026-04-10');
  expect(user.totals()).toEqual([200_000, 0]);
});

test('a cash-out that paid an invoice passes its client and sales tax to the sale behind it', async () => {
  const invoice = await send(1000, { tax_pct: 10, total_cents: 110_000 });
  await user.take(checking(['03-12', 'VENMO CASHOUT', 1100]));
  await invoice.link();
  await user.take(
    file(
      'Venmo',
      'processor',
      ',ID,Datetime,Type,Status,Note,From,To,Amount (total),Funding Source',
      ',90,2026-03-09T17:21:09,Payment,Complete,Portraits,Ana Ruiz,Orla,"+ $1,100.00",',
    ),
  );
  expect(user.year()).toMatchObject({
    income_cents: 100_000,
    clients: [{ paid_cents: 100_000 }],
    questions: [],
  });
  expect(withPayments(user.books())(invoice.row()).paid_cents).toBe(110_000);
});

test('only the client’s own deposits are offered, and not the half that was paid before', async () => {
  await user.take(
    checking(['03-05', 'FERN STUDIO ACH', 1500], ['03-06', 'QUARRY CAMERA ACH', 1500]),
  );
  const invoice = await send(3000, { prepaid_cents: 150_000, imported: true });
  expect(invoice.deposits()).toEqual([]);
  await invoice.pay('2026-05-01');
  expect([invoice.state(), user.totals(), user.questions()]).toEqual([
    ['paid', 0],
    [450_000, 0],
    [],
  ]);
});

test('an overpayment counts, and asks once', async () => {
  await (await send(300)).pay('2026-03-05', 35_000);
  expect([user.totals(), user.questions()]).toMatchObject([[35_000, 0], [{ doubt: 'overpaid' }]]);
  await user.save(answerQuestion(user.questions()[0], true));
  expect(user.questions()).toEqual([]);
});

test('an overpayment that the user has agreed to is not asked about again', async () => {
  const invoice = (await send(300)).row();
  const payment = { day: '2026-03-05', amount_cents: 35_000 };
  await user.save(asOverpayment(recordPayment(user.books(), invoice, payment, newId), invoice));
  expect([user.totals(), user.questions()]).toEqual([[35_000, 0], []]);
});

test.each([
  ['FERN STUDIO ACH', 1700, 0],
  ['MOBILE DEPOSIT', 1700, 0],
  ['WIRE FROM FERN STUDIO', 1675, 2500],
])('"%s" settles the invoices that add up to it in one step', async (text, dollars, fee) => {
  await user.take(checking(['03-20', text, dollars]));
  const invoices = [await send(1000), await send(450), await send(90), await send(250)];
  await invoices[0].link();
  expect([invoices.map(({ state }) => state()[0]), user.money(), user.questions()]).toEqual([
    ['paid', 'paid', 'sent', 'paid'],
    [170_000, fee],
    [],
  ]);
});

test('a nameless check is offered for the deposit that was asked for', async () => {
  await user.take(checking(['03-05', 'MOBILE DEPOSIT', 400], ['03-06', 'MOBILE DEPOSIT', 350]));
  const invoice = await send(1000, { deposit_cents: 40_000 });
  expect(invoice.deposits()).toMatchObject([{ pays_cents: 40_000 }]);
});

test.each([
  ['both halves', ['03-05', '2026-04-20']],
  ['only the half that came after the import', ['2026-03-20']],
])(
  'an imported, half-paid invoice is offered the other half when the books have %s',
  async (_, days) => {
    const invoice = await send(3000, { prepaid_cents: 150_000, imported: true });
    await user.take(checking(...days.map((day) => [day, 'FERN STUDIO ACH', 1500])));
    expect(invoice.deposits()).toMatchObject([{ row: { date: days.at(-1) }, pays_cents: 150_000 }]);
  },
);
