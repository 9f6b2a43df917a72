import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { missingFields } from './columns';
import { guessMapping, openInvoiceFile, readInvoices } from './read';
import { invoiceTotals } from '../../model';
import { openInvoiceText } from '../testing/invoices';
import { workbookOf } from '../testing/workbook';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

function readBytes(bytes) {
  const table = openInvoiceText(bytes);
  return readInvoices(table, guessMapping(table), 'America/New_York');
}
const read = (...lines) => readBytes(Buffer.from(lines.join('\n')));
const summary = (...lines) =>
  read(...lines).invoices.map((found) => [
    found.number,
    found.client,
    found.total_cents,
    found.status,
    found.paid_cents,
  ]);

test.each(['freshbooks', 'invoice_ninja', 'quickbooks', 'stripe_invoices', 'xero'])(
  'reads an export of %s',
  (tool) => {
    const { invoices } = readBytes(fixture(`${tool}.csv`));
    expect({ invoices }).toMatchObject(JSON.parse(fixture(`${tool}.expected.json`).toString()));
    for (const { lines, tax_cents, total_cents } of invoices) {
      const totals = invoiceTotals({ lines, tax_pct: 0, imported_tax_cents: tax_cents });
      expect(totals.total_cents).toBe(total_cents);
    }
  },
);

test.each([
  ['freshbooks', 336],
  ['xero', 800],
])('keeps the lines and the sales tax of %s', (tool, tax_cents) => {
  const [first] = readBytes(fixture(`${tool}.csv`)).invoices;
  expect(first).toMatchObject({
    tax_cents,
    lines: [{ unit_cents: 8500 }, { qty: expect.any(Number) }],
  });
});

describe('other layouts', () => {
  test('Zoho: the total repeats on each line', () => {
    expect(
      summary(
        'Invoice Date,Invoice ID,Invoice Number,Invoice Status,Customer ID,Customer Name,Item Name,Quantity,Item Price,Item Total,SubTotal,Total,Balance,Billing State',
        '2026-01-28,900017,INV-01,Closed,77,Fern Co,Logo,2,50.00,100.00,200.00,200.00,0.00,NY',
        '2026-01-28,900017,INV-01,Closed,77,Fern Co,Cards,2,50.00,100.00,200.00,200.00,0.00,NY',
        '2026-02-28,900018,INV-02,PartiallyPaid,77,Fern Co,Site,1,90.00,90.00,90.00,90.00,40.00,NY',
      ),
    ).toEqual([
      ['INV-01', 'Fern Co', 20_000, 'paid', 20_000],
      ['INV-02', 'Fern Co', 9000, 'sent', 5000],
    ]);
  });

  test('Harvest: no status, two taxes and the currency by name', () => {
    const { invoices, skipped } = read(
      'Issue Date,Last Payment Date,ID,PO Number,Client,Subject,Invoice Amount,Paid Amount,Balance,Subtotal,Discount,Tax,Tax2,Currency,Document Type',
      '2026-02-28,2026-03-10,14,PO-9,Fern Co,February,236,236,0,200,0,26,10,United States Dollar - USD,Standard',
      '2026-03-28,,15,,Fern Co,March,90,0,90,90,0,0,0,Euro - EUR,Standard',
    );
    expect(invoices).toMatchObject([
      { number: '14', status: 'paid', paid_on: '2026-03-10', tax_cents: 3600, total_cents: 23_600 },
    ]);
    expect(skipped).toMatchObject([{ line: 3, reason: 'It is in Euro - EUR, not US dollars.' }]);
  });

  test('Square', () => {
    expect(
      summary(
        'Invoice Token,Invoice Date,Time Zone,Invoice ID,Customer Name,Customer Email,Invoice Title,Status,Requested Amount,Due Date,Last Payment Date,Amount Paid',
        'inv:0-a,2026-05-14,Eastern,000031,Ana Ruiz,ana@example.org,Shoot,Unpaid,$450.00,2026-05-21,,$0.00',
        'inv:0-b,2026-05-15,Eastern,000032,Ana Ruiz,ana@example.org,Shoot,Canceled,$90.00,2026-05-22,,$0.00',
      ),
    ).toEqual([
      ['000031', 'Ana Ruiz', 45_000, 'sent', 0],
      ['000032', 'Ana Ruiz', 9000, 'void', 0],
    ]);
  });

  test('PayPal: the recipient may be only an address', () => {
    expect(
      summary(
        'Invoice date,Invoice number,Invoice ID,Recipient,Due date,Status,Amount,Currency',
        '"Mar 14, 2026",0007,INV2-AAAA,ana@example.org,On receipt,Marked as paid,$120.00 USD,USD',
      ),
    ).toEqual([['0007', 'ana@example.org', 12_000, 'paid', 12_000]]);
  });

  test('Wave: items, whose amount is a price', () => {
    expect(
      summary(
        'customer,description,invoice_num,po_so,account,product,amount,quantity,invoice_date,currency,due_date,taxes',
        'Fern Co,,2,,Sales,Design,80.00000,2.50000,2026-03-21,USD,2026-03-25,',
        'Fern Co,,2,,Sales,Print,10.00000,1.00000,2026-03-21,USD,2026-03-25,',
      ),
    ).toEqual([['2', 'Fern Co', 21_000, 'sent', 0]]);
  });

  test('Wave: the ledger', () => {
    const { invoices } = read(
      'Transaction ID,Transaction Date,Account Name,Amount (One column),Customer,Invoice Number,Sales Tax Amount',
      '1,2026-01-05,Accounts Receivable,108.00,Fern Co,12,',
      '1,2026-01-05,Sales,100.00,Fern Co,12,8.00',
      '2,2026-01-20,Checking,108.00,Fern Co,12,',
      '2,2026-01-20,Accounts Receivable,-108.00,Fern Co,12,',
      '3,2026-01-21,Office,40.00,,,',
    );
    expect(invoices).toMatchObject([
      { number: '12', total_cents: 10_800, tax_cents: 800, status: 'paid', paid_on: '2026-01-20' },
    ]);
  });

  test.each([
    ['Paid?', 'Yes', 'no'],
    ['Paid', '✓', ''],
    ['Paid', '1', '0'],
    ['Paid', '3/20/26', ''],
    ['Paid', '$1,200', '-'],
    ['Status', 'PAID', 'Not paid yet'],
    ['Status', 'Paid in full', 'To be paid'],
    ['Status', 'Deposited', 'Deposit paid'],
    ['Date paid', 'Yes', 'no'],
  ])('a spreadsheet whose "%s" column says %j', (name, yes, no) => {
    expect(
      summary(
        `Inv #;Date;Who;Amount;${name}`,
        `1;3/14/26;Fern Co;$1,200;${yes}`,
        `2;3/15/26;Total Fitness;80;${no}`,
        ';;Total;1,280;',
      ),
    ).toEqual([
      ['1', 'Fern Co', 120_000, 'paid', 120_000],
      ['2', 'Total Fitness', 8000, 'sent', 0],
    ]);
  });

  test('lines that name their invoice only once, with an amount each', () => {
    const { invoices } = read(
      'Invoice No,Customer,Invoice Date,Description,Amount',
      '7,Fern Co,2026-03-01,Logo,50',
      '7,,,Cards,50',
      ',,,Print,50',
    );
    expect(invoices).toMatchObject([{ total_cents: 15_000, lines: { length: 3 } }]);
  });

  test('a discount is a line, unless the file has it only in the total', () => {
    const { invoices } = read(
      'Number,Client,Date,Item,Qty,Rate,Total',
      '7,Fern Co,2026-03-01,Logo,2,50,80',
      '7,Fern Co,2026-03-01,Discount,1,(15.00),80',
      '7,Fern Co,2026-03-01,Returned,-1,5,80',
      '8,Fern Co,2026-03-02,Logo,2,50,80',
    );
    expect(
      invoices.map(({ lines }) => lines.map(({ qty, unit_cents }) => [qty, unit_cents])),
    ).toEqual([
      [
        [2, 5000],
        [1, -1500],
        [1, -500],
      ],
      [[1, 8000]],
    ]);
  });

  test.each(['0.085', '$0.0850', '8.5E-2', '0.08500000000000001'])(
    'a price of %s a word is kept',
    (price) => {
      const { invoices } = read(
        'Number,Client,Date,Item,Qty,Rate',
        `7,Fern Co,2026-03-01,Words,4200,${price}`,
      );
      expect(invoices).toMatchObject([
        { total_cents: 35_700, lines: [{ qty: 4200, unit_cents: 8.5 }] },
      ]);
    },
  );
});

test('bad rows are listed by line, and take their whole invoice with them', () => {
  const { invoices, skipped } = read(
    'Number,Client,Date,Item,Line Total',
    '1,Fern Co,2026-03-01,Logo,50',
    '1,Fern Co,2026-03-01,Cards,abc',
    '2,Fern Co,2026-02-30,Logo,50',
    '3,,2026-03-01,Logo,50',
    '4,Fern Co,2026-03-01,Logo,-50',
    '5,Fern Co,2026-03-01,Logo,"1,000,000"',
    '6,Fern Co,2026-03-01,Logo,50',
  );
  expect(invoices.map(({ number }) => number)).toEqual(['6']);
  expect(skipped).toMatchObject([
    { line: 3, reason: 'Total “abc” is not an amount in dollars.' },
    { line: 4, reason: 'Issue date “2026-02-30” is not a date.' },
    { line: 5, reason: 'It has no client.' },
    { line: 6, reason: 'The total is -$50.00, not more than $0.' },
    { line: 7, reason: 'An invoice can total at most $999,999.99.' },
  ]);
});

test('columns with unknown names are left for the user to choose', () => {
  const table = openInvoiceText(Buffer.from('Kunde,Tag,Betrag\nFern Co,2026-03-01,50'));
  expect(missingFields(guessMapping(table).columns)).toEqual(['client', 'issue_date', 'total']);

  const mapping = { columns: { client: 0, issue_date: 1, total: 2 }, dateOrder: 'month_first' };
  expect(readInvoices(table, mapping, 'UTC').invoices).toMatchObject([{ total_cents: 5000 }]);
});

test('headings in capitals with no spaces, and decimal commas with four places', () => {
  expect(
    summary('CONTACTNAME;INVOICENUMBER;INVOICEDATE;TOTAL', 'Fern Co;7;2026-03-01;1808,5000'),
  ).toEqual([['7', 'Fern Co', 180_850, 'sent', 0]]);
});

test('equal rows under one number are each a line', () => {
  const row = '7,Fern Co,2026-03-01,Lesson,50';
  expect(summary('Number,Client,Date,Item,Amount', row, row, row)).toEqual([
    ['7', 'Fern Co', 15_000, 'sent', 0],
  ]);
  expect(summary('Number,Client,Date,Item,Invoice total', row, row)[0][2]).toBe(5000);
});

test.each([
  ['50% paid', 'sent', 10_000],
  ['Paid $75', 'sent', 7500],
  ['100% paid', 'paid', 20_000],
  ['Never paid', 'sent', 0],
  ['Un-paid', 'sent', 0],
  ['Hasn’t paid', 'sent', 0],
  ['Not fully paid', 'sent', 0],
  ['Paid in full', 'paid', 20_000],
])('the status "%s"', (written, status, paid_cents) => {
  const { invoices } = read(
    'Number,Client,Date,Total,Status',
    `7,Fern Co,2026-03-01,200,${written}`,
  );
  expect(invoices).toMatchObject([{ status, paid_cents, paid_on: null }]);
});

test.each([
  ['Due', 'On receipt', '2026-03-01'],
  ['Due date', 'Net 15', '2026-03-16'],
  ['Due date', '2/10 net 30', '2026-03-31'],
  ['Terms', '45 days', '2026-04-15'],
  ['Terms', 'As agreed', null],
])('terms give the due date: %s, %s', (column, terms, due_date) => {
  const { invoices } = read(
    `Number,Client,Date,Total,${column}`,
    `7,Fern Co,2026-03-01,50,${terms}`,
  );
  expect(invoices).toMatchObject([{ due_date }]);
});

test('the clients of a processor’s invoices pay through it', () => {
  const ways = ['stripe_invoices', 'xero'].map(
    (tool) => readBytes(fixture(`${tool}.csv`)).invoices[0].paid_via,
  );
  expect(ways).toEqual(['card_platform', 'direct']);
});

test('a workbook keeps a fractional price and a discount', async () => {
  const Invoices = [
    ['Number', 'Client', 'Date', 'Item', 'Qty', 'Rate'],
    [7, 'Fern Co', '2026-03-01', 'Miles', 120, 0.725],
    [7, 'Fern Co', '2026-03-01', 'Discount', 1, -7],
  ];
  const table = await openInvoiceFile(await workbookOf({ Invoices }));
  expect(readInvoices(table, guessMapping(table), 'UTC').invoices).toMatchObject([
    { number: '7', total_cents: 8000, lines: [{ unit_cents: 72.5 }, { unit_cents: -700 }] },
  ]);
});
