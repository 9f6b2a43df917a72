import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { filedYears, proposeCategories } from '.';
import { CATEGORY_IDS } from '../../books';
import { byId } from '../../model';
import { exportAllData } from '../../reports/export';
import { makeBooks, makeRow } from '../../testing';
import { readFile, readText } from '../testing/statements';
import { zipOf } from '../testing/workbook';
import totals from './fixtures/totals-in-dollars.json';

const { categories } = makeBooks();
const consultant = readText(
  readFileSync(new URL('fixtures/quickbooks_self_employed.csv', import.meta.url)),
);

const mappingOf = ({ statements }) =>
  Object.fromEntries(
    proposeCategories(statements, categories).map(({ name, category_id }) => [
      name,
      byId(categories).get(category_id).name,
    ]),
  );

const filed = ({ lines }) =>
  lines.map(({ date, amount_cents, filing, transfer }) =>
    [
      date,
      amount_cents,
      filing?.category,
      filing && `${filing.business_pct}%`,
      filing?.refund && 'refund',
      transfer && 'transfer',
    ]
      .filter(Boolean)
      .join(' '),
  );

test('three years of QuickBooks Self-Employed keep their totals', () => {
  const years = filedYears(consultant.statements).map(({ year, categories }) => [
    year,
    Object.fromEntries(
      categories.map(({ name, type, cents }) => [name, (type === 'income' ? cents : -cents) / 100]),
    ),
  ]);
  expect(Object.fromEntries(years)).toEqual(totals);
  expect(consultant).toMatchObject({
    tool: 'QuickBooks Self-Employed',
    account: { name: 'Chase Checking 1182' },
    asked: [],
  });
});

test('its categories are proposed as ours, and taxes and the home are no business expenses', () => {
  expect(mappingOf(consultant)).toEqual({
    Advertising: 'Advertising and marketing',
    'Apps/software/web services': 'Software and subscriptions',
    'Business income': 'Client work',
    'Business insurance': 'Business insurance',
    Computers: 'Equipment',
    'Estimated taxes': 'Personal',
    'Legal and professional services': 'Legal and accounting',
    Meals: 'Business meals',
    'Office expenses': 'Office expenses',
    'Personal deposit': 'Personal',
    'Personal spending': 'Personal',
    'Rent and lease': 'Rent and coworking',
    'Travel expenses': 'Travel',
    'Utilities (home office)': 'Home: utilities',
  });
});

test('Wave’s invoices count when they are paid, with their sales tax apart', () => {
  const reading = readText(`
    Transaction ID,Transaction Date,Account Name,Transaction Description,Amount (One column),Debit Amount (Two Column Approach),Credit Amount (Two Column Approach),Invoice Number,Account Group,Account Type
    1,2025-12-20,Accounts Receivable,Fern,1100,1100,,7,Asset,Receivable
    1,2025-12-20,Sales,Fern,1000,,1000,7,Income,Income
    1,2025-12-20,State,Fern,100,,100,7,Liability,Sales Taxes
    2,2026-01-05,Checking,Fern paid,550,550,,7,Asset,Cash and Bank
    2,2026-01-05,Accounts Receivable,Fern paid,-550,,550,7,Asset,Receivable
    3,2026-01-06,Checking,Card,-80,,80,,Asset,Cash and Bank
    3,2026-01-06,Visa,Card,-80,80,,,Liability,Credit Card
    4,2026-01-07,Checking,Groceries,-30,,30,,Asset,Cash and Bank
    4,2026-01-07,Drawings,Groceries,-30,30,,,Equity,Equity
    5,2026-01-08,Meals,Lunch,20,20,,,Expense,Operating Expense
    5,2026-01-08,Drawings,Lunch,20,,20,,Equity,Equity
    6,2026-01-09,Accounts Receivable,Ace,70,70,,8,Asset,Receivable
    6,2026-01-09,Sales,Ace,70,,70,8,Income,Income`);
  expect(reading.skipped).toMatchObject([{ line: 13, unreadable: false }]);
  expect(filed(reading)).toEqual([
    '2026-01-05 50000 Sales 100%',
    '2026-01-05 5000 Sales tax collected 0%',
    '2026-01-06 -8000 transfer',
    '2026-01-06 8000 transfer',
    '2026-01-07 -3000 Drawings 0%',
    '2026-01-08 -2000 Meals 100%',
  ]);
  expect(mappingOf(reading)).toMatchObject({
    'Sales tax collected': 'Sales tax collected',
    Drawings: 'Personal',
  });
});

test('this app’s list of entries keeps each row’s filing', () => {
  const reading = readText(`
    Date,Type,Vendor,Client,Category,Schedule C line,Amount,Business %,Business amount,Deductible,Payment method,Note,Items,Account,Receipt
    2026-03-01,Income,,Fern Co,Client work,1,900.00,100,900.00,,Check,,,Checking,
    2026-03-02,Expense,'=Ace,,Travel,24a,80.00,60,48.00,48.00,Card,,,,
    2026-03-03,Expense refund,Ace,,Travel,24a,-10.00,60,-6.00,-6.00,Card,,,,
    2026-03-04,Expense,Bo,,Transfer,,50.00,0,0.00,0.00,Card,,,Checking,
    2026-03-05,Expense,Cy,,Uncategorized,,7.00,100,7.00,0.00,Card,,,Checking,`);
  expect(filed(reading)).toEqual([
    '2026-03-01 90000 Client work 100%',
    '2026-03-02 -8000 Travel 60%',
    '2026-03-03 1000 Travel 60% refund',
    '2026-03-04 -5000 transfer',
    '2026-03-05 -700',
  ]);
  expect(reading.lines.slice(0, 2)).toMatchObject([
    { filing: { client: 'Fern Co' } },
    { description: '=Ace' },
  ]);
  expect(filedYears(reading.statements)).toMatchObject([
    { year: 2026, income_cents: 90_000, expense_cents: 4200 },
  ]);
});

test('the export of all data from 1.0.0 keeps splits and refunds', async () => {
  const archive = zipOf({
    'clients.csv': 'id,name',
    'entries.csv':
      'id,type,category_id,category,amount,business_pct,date,vendor,refund\na,expense,x,Travel,90.00,100,2026-03-01,Ace,false\nb,income,y,Client work,5.00,100,2026-03-02,Bo,true',
    'entry_splits.csv':
      'entry_id,category_id,category,amount,business_pct\na,x,Travel,70.00,50\na,z,Personal,20.00,100',
  });
  expect(filed(await readFile(archive))).toEqual([
    '2026-03-01 -7000 Travel 50%',
    '2026-03-01 -2000 Personal 0%',
    '2026-03-02 -500 Client work 100% refund',
  ]);
});

test('today’s export of all data reads back', async () => {
  const entry = { type: 'expense', date: '2026-03-01', amount_cents: 8000, business_pct: 60 };
  const books = makeBooks({
    entries: [makeRow('entries', { ...entry, category_id: CATEGORY_IDS.travel })],
  });
  const bytes = [];
  await exportAllData({ books, tables: [], write: (piece) => bytes.push(...piece) });
  expect(filed(await readFile(Uint8Array.from(bytes)))).toEqual(['2026-03-01 -8000 Travel 60%']);
});
