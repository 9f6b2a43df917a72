// An invented designer's year: a bank's statement, and the rows that go with it.
import { randomUUID } from 'node:crypto';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import {
  addDays,
  addMonths,
  ascending,
  derivedId,
  makeDay,
  plainAmount,
  QUARTERS,
  yearOf,
  type Changes,
  type Day,
  type Draft,
} from '@bookkeeping/core/model';
import { dueDate } from '@bookkeeping/core/tax';

type Line = { date: Day; text: string; cents: number };

type Spending = [
  vendor: string,
  category: keyof typeof CATEGORY_IDS,
  cents: number,
  dayOfMonth: number,
  everyMonths: number,
];

/** A rule files each of these. */
const SPENDING: Spending[] = [
  ['Deskhaven Cowork', 'rent', 32_500, 1, 1],
  ['Inkloom', 'software', 5_999, 3, 1],
  ['Norvell Wireless', 'utilities', 9_415, 5, 1],
  ['Paper Depot', 'office', 6_840, 11, 2],
  ['Larkfield Grocery', 'personalExpense', 61_275, 13, 1],
  ['Fernladle Cafe', 'meals', 5_830, 17, 1],
  ['Skylarrow Air', 'travel', 41_260, 21, 4],
  ['Tessaly Camera', 'equipment', 112_900, 24, 6],
  ['Ashgrove Apartments', 'personalExpense', 215_000, 28, 1],
];

/** No rule knows these, so they wait for review. */
const NEW_VENDORS: [text: string, cents: number][] = [
  ['ADOBE CREATIVE CLOUD', -6_999],
  ['VISTAPRINT', -8_450],
  ['BEST BUY 00412', -42_999],
  ['NETFLIX.COM', -1_799],
];

const TAX_PAYMENTS = [
  { authority: 'federal', text: 'IRS USATAXPYMT', amount_cents: 280_000 },
  { authority: 'NY', text: 'NYS DTF PIT TAX PAYMNT', amount_cents: 60_000 },
] as const;

const CLIENTS = ['Quillmere Studio', 'Tarnwick Books', 'Mossgrove Dental'];
const FEES = [285_000, 190_000, 342_500, 126_000, 410_000];
const OPENING_BALANCE_CENTS = 840_000;

const clientName = (index: number) => CLIENTS[index % CLIENTS.length] ?? '';
const clientId = (index: number) => derivedId('sample', clientName(index));
const depositText = (index: number) => `ACH CREDIT ${clientName(index)}`;

function statementOf(lines: Line[]) {
  let balance = OPENING_BALANCE_CENTS;
  const rows = lines
    .sort((a, b) => ascending(a.date, b.date))
    .map(({ date, text, cents }) => {
      balance += cents;
      return [date, text.toUpperCase(), plainAmount(cents), plainAmount(balance)].join();
    });
  return ['Date,Description,Amount,Balance', ...rows].join('\n');
}

const linesOfMonth = (first: Day, month: number): Line[] => [
  ...[3, 18].map((days, turn) => ({
    date: addDays(first, days),
    text: depositText(month + turn),
    cents: FEES[(2 * month + turn) % FEES.length] ?? 0,
  })),
  ...SPENDING.flatMap(([text, , cents, dayOfMonth, everyMonths]) =>
    month % everyMonths === 0 ? { date: addDays(first, dayOfMonth - 1), text, cents: -cents } : [],
  ),
];

const taxPaymentsOf = (tax_year: number) =>
  QUARTERS.flatMap((quarter) => {
    const date = dueDate(tax_year, quarter);
    return TAX_PAYMENTS.map((payment) => ({ ...payment, tax_year, quarter, date }));
  });

const invoiceOf = (index: number, status: 'draft' | 'sent', issued: Day): Draft<'invoices'> => ({
  id: randomUUID(),
  client_id: clientId(index),
  number: `INV-000${index}`,
  status,
  issue_date: issued,
  due_date: addDays(issued, 30),
  lines: [{ description: 'Design work', qty: 8 * index + 6, unit_cents: 9_500 }],
});

/** All of last year and, once its last payment of tax is past, this year up to `today`. */
export function sampleYear(userId: string, today: Day): { rows: Changes; statement: string } {
  const lastYear = yearOf(today) - 1;
  const lastDay = today <= dueDate(lastYear, 4) ? makeDay(lastYear, 12, 31) : today;
  const years = [...new Set([lastYear, yearOf(lastDay)])];
  const months = Array.from({ length: 24 }, (_, index) =>
    addMonths(makeDay(lastYear, 1, 1), index),
  );
  const hasHappened = ({ date }: { date: Day }) => date <= lastDay;

  const partPaid = invoiceOf(2, 'sent', addDays(lastDay, -11));
  const partPayment = { date: addDays(lastDay, -3), text: depositText(2), cents: 100_000 };
  const taxPayments = years.flatMap(taxPaymentsOf).filter(hasHappened);

  const lines = [
    ...months.flatMap(linesOfMonth),
    ...NEW_VENDORS.map(([text, cents], index) => ({ date: addDays(lastDay, -index), text, cents })),
    ...taxPayments.map(({ date, text, amount_cents }) => ({ date, text, cents: -amount_cents })),
    partPayment,
  ];

  const rows: Changes = {
    profiles: [
      {
        id: userId,
        business_name: 'Sample Design Studio',
        filing_status: 'single',
        income_tax_rate: 8,
        tax_year: yearOf(today),
      },
    ],
    tax_years: years.map((year) => ({
      id: randomUUID(),
      year,
      method: 'brackets',
      state: 'NY',
      age: 34,
      prior_year_tax_cents: 1_080_000,
      prior_year_agi_cents: 5_100_000,
      prior_year_state_tax_cents: 225_000,
    })),
    clients: CLIENTS.map((name, index) => ({ id: clientId(index), name })),
    rules: [...SPENDING, ...CLIENTS.map((name) => [name, 'clientWork'] as const)].map(
      ([contains, category]) => ({
        id: randomUUID(),
        contains,
        category_id: CATEGORY_IDS[category],
      }),
    ),
    invoices: [invoiceOf(1, 'sent', addDays(today, -35)), partPaid, invoiceOf(3, 'draft', today)],
    entries: [
      {
        id: randomUUID(),
        type: 'income',
        date: partPayment.date,
        amount_cents: partPayment.cents,
        category_id: CATEGORY_IDS.clientWork,
        client_id: partPaid.client_id,
        invoice_id: partPaid.id,
        payment_method: 'bank',
      },
    ],
    trips: months
      .map((first) => ({
        id: randomUUID(),
        date: addDays(first, 8),
        miles: 42.6,
        purpose: 'Client meeting',
        from_label: 'Studio',
        to_label: 'Tarnwick Books',
      }))
      .filter(hasHappened),
    tax_payments: taxPayments.map(({ text: _, ...payment }) => ({ ...payment, id: randomUUID() })),
    goals: years.map((year) => ({
      id: derivedId('goal', 'year', year),
      period: 'year',
      year,
      amount_cents: 7_500_000,
    })),
  };

  return { rows, statement: statementOf(lines.filter(hasHappened)) };
}
