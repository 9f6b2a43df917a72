import { describe, expect, test } from 'vitest';

import { csv, fixture } from '../testing/files';
import { readFile, readText } from '../testing/statements';
import { workbookOf, zipOf } from '../testing/workbook';

describe('OFX', () => {
  const row = (type, amount, more = '') =>
    `<STMTTRN><TRNTYPE>${type}<DTPOSTED>20260101000000.000<TRNAMT>${amount}<NAME>FERN${more}</STMTTRN>`;
  const account = (currency, ...rows) =>
    `<STMTRS><CURDEF>${currency}<BANKTRANLIST>${rows.join('')}</BANKTRANLIST></STMTRS>`;
  const read = (...accounts) => readText(`<OFX>${accounts.join('')}</OFX>`);

  test('amounts without signs take them from their types', () => {
    const rows = [
      row('POS', 84.2),
      row('ATM', 60),
      row('PAYMENT', 70),
      row('DEBIT', 19.99),
      row('CREDIT', 900),
      row('OTHER', 5),
    ];
    expect(read(account('USD', ...rows))).toMatchObject({
      cents: [-8420, -6000, -7000, -1999, 90_000],
      skipped: [{ unreadable: true }],
      period: { from: '2026-01-01' },
      asked: [],
    });
  });

  test('each account is a statement of its own', () => {
    const names = readText(fixture('ofx_two_accounts.ofx')).statements.map(
      ({ account }) => account.name,
    );
    expect(names).toEqual(['Checking 0011', 'Savings 0022']);
  });

  test('each account has its own currency, and a converted row is in dollars', () => {
    const converted = row('DEBIT', -5, '<ORIGCURRENCY><CURSYM>EUR</ORIGCURRENCY>');
    const { cents, skipped } = read(account('USD', converted), account('EUR', row('DEBIT', -7)));
    expect([cents, skipped[0].reason]).toEqual([
      [-500],
      'The amount is in “EUR”, not in US dollars',
    ]);
  });

  test.each([
    ['DELETE', []],
    ['REPLACE', [-600]],
  ])('a correction with %s takes the first row back', (action, cents) => {
    const correction = row('DEBIT', -6, `<FITID>2<CORRECTFITID>1<CORRECTACTION>${action}`);
    expect(read(account('USD', row('DEBIT', -5, '<FITID>1'), correction)).cents).toEqual(cents);
  });
});

test('QIF lists its accounts one after another, among other lists', () => {
  const file =
    "!Type:Cat|NMeals|^|!Account|NStudio|^|!Type:Bank|D 3/14' 6|T-9.00|N412|PFern|SMeals|$-4.00|^|!Account|NVisa|^|!Type:CCard|D3/ 2'26|U-1,200.50|PAce";
  expect(readText(file.replaceAll('|', '\n')).statements).toMatchObject([
    {
      account: { name: 'Studio', kind: 'bank' },
      lines: [{ date: '2006-03-14', amount_cents: -900, check_number: '412' }],
    },
    {
      account: { name: 'Visa', kind: 'card' },
      lines: [{ date: '2026-03-02', amount_cents: -120_050 }],
    },
  ]);
});

test.each([
  'Date,Payee,Amount (EUR)\n2026-03-02,Fern,-5.00',
  'Currency:,GBP\nDate,Payee,Amount\n2026-03-02,Fern,-5.00',
  '2026-03-02,Fern,-5.00,CAD',
  csv('2026-03-02,Fern,-€5.00'),
  csv('2026-03-02,Fern,CA$5.00'),
])('a foreign amount is not read as dollars: %j', (file) => {
  expect(readText(file)).toMatchObject({
    cents: [],
    skipped: [{ reason: expect.stringContaining('not in US dollars') }],
  });
});

describe('workbooks and archives', () => {
  const month = (date, amount) => [
    ['Date', 'Payee', 'Amount'],
    [date, 'Fern', amount],
  ];

  test('a sheet of notes is passed over, and what a formula left is rounded', async () => {
    const book = workbookOf({ Notes: [['Read me']], Money: month('2026-03-02', -100 / 3) });
    expect(await readFile(book)).toMatchObject({ cents: [-3333], asked: [] });
  });

  test('the user chooses among several sheets of money, or takes them all', async () => {
    const book = workbookOf({ March: month('2026-03-02', -5), April: month('2026-04-02', -7) });
    const { options } = (await readFile(book)).questions[0];
    expect(options.map(({ label }) => label)).toEqual(['March, April', 'March', 'April']);
    expect(await readFile(book, options[0].answer)).toMatchObject({
      cents: [-500, -700],
      asked: [],
    });
    expect(await readFile(book, options[2].answer)).toMatchObject({ cents: [-700], asked: [] });
  });

  test('a large sheet needs no worker', async () => {
    const [header, row] = month('2026-03-02', -5);
    expect(
      (await readFile(workbookOf({ Year: [header, ...Array(4000).fill(row)] }))).lines,
    ).toHaveLength(4000);
  });

  test.each([
    ['XFD9000', '10,000,000 cells'],
    ['A900000', '200,000 rows'],
  ])('a cell as far out as %s is refused', async (place, limit) => {
    await expect(
      readFile(workbookOf({ Far: `<row><c r="${place}"><v>1</v></c></row>` })),
    ).rejects.toThrow(limit);
  });

  test('one that says that it unpacks past the limit is refused unopened', async () => {
    const bytes = zipOf({ 'xl/workbook.xml': 'a' }, { level: 0 });
    const view = new DataView(bytes.buffer);
    view.setUint32(view.getUint32(bytes.length - 6, true) + 24, 2e9, true);
    await expect(readFile(bytes)).rejects.toThrow('unpacks to more than 100 MB');
  });

  test('an archive is read if it is plain which file is meant', async () => {
    const text = csv('2026-03-02,Fern,-5.00');
    expect((await readFile(zipOf({ 'a.csv': text, 'a.txt': '' }))).cents).toEqual([-500]);
    await expect(readFile(zipOf({ 'a.csv': text, 'b.csv': text }))).rejects.toThrow('Unpack it');
  });
});
