import { randomUUID } from 'node:crypto';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import {
  addDays,
  addMonths,
  derivedId,
  makeDay,
  monthOf,
  yearOf,
  type Changes,
  type Day,
  type Draft,
} from '@bookkeeping/core/model';
import { dueDate } from '@bookkeeping/core/tax';

type Spending = [
  vendor: string,
  category: keyof typeof CATEGORY_IDS,
  cents: number,
  date: number,
  everyMonths: number,
];

const SPENDING: Spending[] = [
  ['Deskhaven Cowork', 'rent', 32_500, 1, 1],
  ['Inkloom', 'software', 5_999, 3, 1],
  ['Norvell Wireless', 'utilities', 9_415, 5, 1],
  ['Paper Depot', 'office', 6_840, 11, 2],
  ['Fern & Ladle', 'meals', 5_830, 17, 1],
  ['Skylarrow Air', 'travel', 41_260, 21, 4],
  ['Tessaly Camera', 'equipment', 112_900, 24, 6],
];

const CLIENTS = ['Quillmere Studio', 'Tarnwick Books', 'Mossgrove Dental'];
const FEES = [285_000, 190_000, 342_500, 126_000, 410_000];

/** A designer's books, from the start of the year whose tax is being paid, up to `today`. */
export function sampleYear(userId: string, today: Day): Changes {
  const year = yearOf(today) - (monthOf(today) === 1 ? 1 : 0);
  const months = Array.from({ length: 13 }, (_, index) => addMonths(makeDay(year, 1, 1), index));
  const clients = CLIENTS.map((name) => ({ id: derivedId('sample', name), name }));
  const clientId = (index: number) => derivedId('sample', CLIENTS[index % CLIENTS.length] ?? '');
  const happened = <Row extends { date: Day }>(rows: Row[]) =>
    rows.filter(({ date }) => date <= today).map((row) => ({ id: randomUUID(), ...row }));

  const income = months.flatMap((first, month) =>
    [3, 18].map((days, turn) => ({
      type: 'income' as const,
      date: addDays(first, days),
      amount_cents: FEES[(2 * month + turn) % FEES.length] ?? 0,
      category_id: CATEGORY_IDS.clientWork,
      client_id: clientId(month + turn),
      payment_method: 'bank' as const,
    })),
  );
  const expenses = SPENDING.flatMap(([vendor, category, amount_cents, date, everyMonths]) =>
    months
      .filter((_, month) => month % everyMonths === 0)
      .map((first) => ({
        type: 'expense' as const,
        date: addDays(first, date - 1),
        amount_cents,
        vendor,
        category_id: CATEGORY_IDS[category],
        payment_method: 'card' as const,
      })),
  );
  const invoice = (
    index: number,
    status: 'draft' | 'sent',
    daysAgo: number,
  ): Draft<'invoices'> => ({
    id: randomUUID(),
    client_id: clientId(index),
    number: `INV-000${index}`,
    status,
    issue_date: addDays(today, -daysAgo),
    due_date: addDays(today, 30 - daysAgo),
    lines: [{ description: 'Design work', qty: 8 * index + 6, unit_cents: 9_500 }],
  });

  return {
    profiles: [
      {
        id: userId,
        business_name: 'Sample Design Studio',
        filing_status: 'single',
        income_tax_rate: 8,
        tax_year: year,
      },
    ],
    clients,
    entries: [...happened(income), ...happened(expenses)],
    invoices: [invoice(1, 'sent', 35), invoice(2, 'sent', 10), invoice(3, 'draft', 0)],
    trips: happened(
      months.map((first) => ({
        date: addDays(first, 8),
        miles: 42.6,
        purpose: 'Client meeting',
        from_label: 'Studio',
        to_label: 'Tarnwick Books',
      })),
    ),
    tax_payments: happened(
      ([1, 2, 3] as const).map((quarter) => ({
        tax_year: year,
        quarter,
        date: dueDate(year, quarter),
        amount_cents: 300_000,
      })),
    ),
    goals: [{ id: derivedId('goal', 'year', year), period: 'year', year, amount_cents: 7_500_000 }],
  };
}
