import { describe, expect, test } from 'vitest';

import { readUnattended, withAnswer } from '.';
import { csv } from '../testing/files';
import { openWritten, readText } from '../testing/statements';

const fromOnePayee = (payee, amounts) =>
  csv(...amounts.map((amount, at) => `2026-03-${10 + at},${payee},${amount}`));

function answered(file, label) {
  const { answer } = readText(file).questions[0].options.find((option) => option.label === label);
  return readText(file, withAnswer({}, answer));
}

describe('signs', () => {
  test.each([
    ['FERN CO', [1200, 1450, -45.1]],
    ['ACME SOFTWARE', [312.45, 88.1, 401.07, 97.66]],
    ['LARKHOLLOW.COM', [250, 250, 250, 250, -250]],
    ['', [296.4, 18, -903.18]],
    ['Consulting fee', [2400, 1800, 2400]],
  ])('deposits from "%s" stay money in, and the user is asked', (payee, amounts) => {
    const { cents, asked } = readText(fromOnePayee(payee, amounts));
    expect(cents.map((amount) => amount / 100)).toEqual(amounts);
    expect(asked).toEqual(['flip_signs']);
  });

  test('clients who are named like shops stay money in', () => {
    const clients = ['HILL DENTAL', 'FERN CAFE', 'ACE LAW', 'PELLAM FITNESS', 'QUARRY.COM'];
    expect(
      readText(csv(...clients.map((client) => `2026-03-10,${client},850.00`))).used.flip_signs,
    ).toBe(false);
  });

  test('a driver’s pay is not taken for a card’s rides', () => {
    const pay = ['KQX', 'MRB', 'TWD', 'ZLP', 'HNC'].map(
      (id) => `2026-03-10,UBER *EATS ${id},212.37`,
    );
    const { cents, account } = readText(csv(...pay, '2026-03-11,SHELL OIL,-41.20'));
    expect([cents[0], cents[5], account.kind]).toEqual([21_237, -4120, 'bank']);
  });

  test('a column of clients settles that the amounts are money in', () => {
    expect(readText('Date,Client,Type,Amount\n2026-03-10,Fern Cafe,Sale,42.10')).toMatchObject({
      cents: [4210],
      asked: [],
    });
  });

  test('deposits among payers’ names are no column of types', () => {
    const file = csv(
      '2026-03-02,FERN CO,10.00',
      '2026-04-15,DEPOSIT,20.00',
      '2026-05-15,DEPOSIT,15.00',
    );
    expect(readText(file, { kind: 'bank' })).toMatchObject({
      cents: [1000, 2000, 1500],
      asked: [],
    });
  });

  test('a way to pay is no direction', () => {
    const file =
      'Date,Vendor,Amount,Payment method\n2026-03-10,Fern,42.10,Credit\n2026-03-11,Ace,9.00,Debit';
    expect(answered(file, 'Money out')).toMatchObject({ cents: [-4210, -900], asked: [] });
  });

  test('a charge and its refund at one shop are read as a card’s', () => {
    const file = fromOnePayee('PAPER SHOP', [204.18, -48.6]);
    const asCard = { cents: [-20_418, 4860], account: { kind: 'card' } };
    expect(readText(file)).toMatchObject({
      ...asCard,
      questions: [{ example: 'Mar 10, 2026 · PAPER SHOP · $204.18' }],
    });
    expect(readText(file, { kind: 'card' })).toMatchObject({ ...asCard, asked: [] });
    expect(readText(file, { kind: 'bank' })).toMatchObject({ cents: [20_418, -4860], asked: [] });
  });

  test('charges at many shops need no question', () => {
    const shops = ['STARBUCKS #12', 'SHELL OIL', 'SQ *FERN', 'ADOBE', 'UBER TRIP'];
    expect(readText(csv(...shops.map((shop) => `2026-03-10,${shop},18.40`)))).toMatchObject({
      used: { flip_signs: true },
      asked: [],
    });
  });

  test('a column of types proves the signs', () => {
    const file =
      'Details,Posting Date,Description,Amount\nCREDIT,2026-03-10,A,5.10\nCREDIT,2026-03-10,B,7.20\nDEBIT,2026-03-11,C,-1.30';
    expect(readText(file)).toMatchObject({
      cents: [510, 720, -130],
      proof: { by: ['types'] },
      asked: [],
    });
  });

  test('debits that raise the balance are asked about', () => {
    const file =
      'Date,Name,Debit,Credit,Balance\n2026-03-10,A,900.00,,900.00\n2026-03-11,B,,75.00,825.00';
    expect(readText(file)).toMatchObject({ cents: [90_000, -7500], asked: ['flip_signs'] });
  });
});

test('the kind of account is asked where money in could be a card’s payment', () => {
  const file = csv('2026-03-10,FERN,-12.00', '2026-03-11,ACE,-9.00', '2026-03-12,PAYMENT,300.00');
  expect(answered(file, 'A credit card')).toMatchObject({
    lines: [{}, {}, { transfer: true }],
    asked: [],
  });
  expect(answered(file, 'A bank account')).toMatchObject({
    lines: [{}, {}, { transfer: false }],
    asked: [],
  });
});

describe('the amount', () => {
  test('is asked where several columns could be it', () => {
    const file = 'Date,Customer,Coupon Amount,Takings\n2026-03-10,Ida,6.40,64.00';
    expect(answered(file, 'Takings: 64.00')).toMatchObject({ cents: [6400], asked: [] });
  });

  test('is asked where nothing says that the one figure is money', () => {
    expect(readText('Date,Client,Hours\n2026-03-10,Ida,7.50').asked).toEqual(['columns']);
  });

  test('is asked where it does not make the net', () => {
    expect(readText('Date,Client,Amount,Fee,Net\n2026-03-10,Ida,3.00,2.00,95.00').asked).toEqual([
      'columns',
    ]);
  });

  test('is proved by a running balance, whatever its name', () => {
    const file =
      'Date,Memo,Points,Moved,Balance\n2026-03-10,A,1.5,-4.00,96.00\n2026-03-11,B,2.5,-6.00,90.00';
    expect(readText(file, { kind: 'bank' })).toMatchObject({ cents: [-400, -600], asked: [] });
  });
});

describe('the order of dates', () => {
  const onDays = (...dates) => csv(...dates.map((date) => `${date},FERN,-5.00`));

  test('is asked where either fits', () => {
    const file = onDays('03/04/2026', '05/06/2026');
    expect(answered(file, 'Apr 3, 2026')).toMatchObject({
      lines: [{}, { date: '2026-06-05' }],
      asked: [],
    });
    expect(readUnattended(openWritten(file), {}).statements[0].period.to).toBe('2026-05-06');
  });

  test('is the one that puts the rows in order', () => {
    const file = onDays('03/01/2026', '11/01/2026', '02/02/2026', '09/02/2026', '01/03/2026');
    expect(readText(file)).toMatchObject({ used: { date_order: 'day_first' }, asked: [] });
  });

  test('is not presumed where the file has both', () => {
    expect(() => readUnattended(openWritten(onDays('03/14/2026', '15/03/2026')), {})).toThrow(
      'two orders',
    );
  });
});

test('with nobody to ask, a question or an empty file is an error', () => {
  expect(() => readUnattended(openWritten(csv('2026-03-10,FERN,5.00')), {})).toThrow(
    'come in or go out',
  );
  expect(() => readUnattended(openWritten(csv('2062-03-10,FERN,5.00')), {})).toThrow(
    'far in the future',
  );
});

test.each([
  ['trips', 'Date,From,To,Business purpose,Miles\n3/16/26,Studio,Depot,Paper,6.5'],
  ['trips', 'Date,Type,Vehicle,Distance,Deduction\n07/15/2026,Business,Wagon,12.5,9.50'],
  ['invoices', 'Date,Num,Customer,Due date,Amount\n01/20/2026,31,Fern,02/19/2026,5.00'],
])('a file of %s is offered to its own importer', (importer, file) => {
  expect(() => readText(file)).toThrow(expect.objectContaining({ importer }));
});

test('a foreign bank’s file that names no currency is asked about', () => {
  const file = 'Date,Sort Code,Description,Amount\n2026-03-10,00-00-00,FERN,-5.00';
  expect(answered(file, 'US dollars')).toMatchObject({ cents: [-500], asked: [] });
  expect(answered(file, 'Another currency')).toMatchObject({ cents: [], asked: [] });
});

test.each([
  [['in_dollars'], csv('2026-03-14,TESCO STORES 2231,-45.10')],
  [['in_dollars'], 'Buchungstag;Verwendungszweck;Betrag\n14.03.2026;REWE;-45,10'],
  [[], csv('2026-03-14,INCOMING WIRE FERN GMBH IBAN DE00,900.00')],
  [['in_dollars'], 'Date;Description;Amount\n14.03.2026;REWE MARKT;-45,10'],
  [[], 'Date;Description;Amount\n14.03.2026;QUARRY ART PELLAM OR;-45,10'],
  [[], 'Date;Description;Amount\n14.03.2026;QUARRY ART;-45,10 $'],
  [[], 'Date;Description;Amount\n03/14/2026;QUARRY ART;-45,10'],
])('only a foreign bank’s words or form raise %j', (asked, file) => {
  expect(readText(file).asked.filter((about) => about === 'in_dollars')).toEqual(asked);
});

test.each([
  ['columns', 'Date,Customer,Qty,Price\n2026-03-14,Ida,4,30.00'],
  [
    'columns',
    'Date,Title,Units Sold,Units Refunded,Net Units,List,Royalty\n2026-03-14,Tide,2,0,2,4.99,6.98',
  ],
  ['flip_signs', 'Date,Client,Notes,Amount,Billable?\n2026-03-14,Fern Co,Lunch,45.10,Yes'],
])('a sheet that only looks plain raises a question about %s', (about, file) => {
  expect(readText(file).asked[0]).toBe(about);
});

test.each([
  ['Customer,Subtotal,Sales Tax,Total Amount', '100.00,8.00,108.00', [10_000, 800, 0]],
  ['Customer,Amount,Tax Total,Total', '100.00,8.00,108.00', [10_000, 800, 0]],
  ['Customer,Sale Price,Buyer Tax,Fee,Net', '100.00,8.00,3.00,97.00', [10_000, 0, -300]],
  ['Customer,Gross,Tax,Commission,Card Fee,Net', '108.00,8.00,9.00,3.00,88.00', [10_000, 0, -1200]],
  ['Customer,Amount,Tip,Tax,Total', '85.00,15.00,7.00,107.00', [10_000, 700, 0], ['columns']],
  ['Customer,Qty,Price,Tax,Total,Net', '2,50.00,8.00,108.00,108.00', [10_000, 800, 0]],
  ['Client,Amount,Taxes', '100.00,30.00', [10_000, 0, 0]],
])(
  'sales tax, and no other, stays out of income under %s',
  (header, figures, expected, questions = []) => {
    const { lines, asked } = readText(`Date,${header}\n2026-03-14,Ida,${figures}`);
    expect(lines.map((line) => [line.amount_cents, line.tax_cents, line.fee_cents])).toEqual([
      expected,
    ]);
    expect(asked).toEqual(questions);
  },
);

test('whether a sale includes its tax is asked if nothing shows it, and a purchase keeps its tax', () => {
  const sales = 'Date,Customer,Amount,Sales Tax\n2026-03-14,Ida,108.00,8.00';
  expect(answered(sales, 'Yes, it is included')).toMatchObject({ cents: [10_000], asked: [] });
  expect(answered(sales, 'No, it was added on top')).toMatchObject({ cents: [10_800], asked: [] });
  expect(answered(sales.replace('Customer', 'Vendor'), 'Money out')).toMatchObject({
    cents: [-10_800],
    asked: [],
  });
});

test('a time sheet is refused', () => {
  expect(() => readText('Date,Client,Hours,Billable,Amount\n2026-03-14,Fern,2,Yes,180.00')).toThrow(
    'time sheet',
  );
});

test('a QIF split is no transfer, though its first part is one', () => {
  const file =
    '!Type:Bank\nD3/14/2026\nT900.00\nPFern Co\nL[Savings]\nS[Savings]\n$-100.00\nSSales\n$1000.00\n^';
  expect(readText(file).lines).toMatchObject([{ amount_cents: 90_000, transfer: false }]);
});
