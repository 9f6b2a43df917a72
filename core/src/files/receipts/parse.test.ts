import fc from 'fast-check';
import { expect, test } from 'vitest';

import { doubtfulFields, parseReceipt } from './parse';
import { loadVendors } from '../../books/vendors';
import { entrySchema, receiptSchema } from '../../model';
import { makeRow } from '../../testing';

const TODAY = '2026-03-20';

/** Lines are parted by "|", and a line's fragments by two spaces. */
const printed = (text, slope = 0) =>
  text.split('|').flatMap((line, row) =>
    line.split('  ').map((text, column) => ({
      text,
      slope,
      box: { x: column * 300, y: row * 30 + column * 300 * slope, width: 200, height: 24 },
    })),
  );
const parse = (text) => parseReceipt(printed(text), TODAY);

test.each([
  [
    'shop',
    'Welcome to Paper Depot #214|12 Main St|Return by 06/10/26|TONER 012345678901  45.00|SUBTOTAL  45.00|TAX  3.60|TOTAL  48.60|VISA TEND  48.60|TOTAL SAVINGS  55.00|03/12/26 14:02',
    ['2026-03-12', 4860, 'Paper Depot', 'TONER', 'card'],
  ],
  [
    'fuel',
    'Sunrise Fuel|2026-03-02 08:15|PUMP 4|UNLEADED  12.345G|PRICE/GAL  $3.459|FUEL TOTAL  $42.70|DEBIT  $42.70',
    ['2026-03-02', 4270, 'Sunrise Fuel', 'Fuel (unleaded)', 'card'],
  ],
  [
    'hotel',
    'Harbor Inn|Feb 3, 2026|Room charge  1,189.00|Occupancy tax  118.90|Total charges  1,307.90|Amex  -1,307.90|Balance due  0.00',
    ['2026-02-03', 130790, 'Harbor Inn', 'Room charge', 'card'],
  ],
])('a %s receipt is read, level or tilted', (_kind, text, expected) => {
  for (const slope of [0, 0.12, -0.12]) {
    expect(Object.values(parseReceipt(printed(text, slope), TODAY).fields)).toEqual([
      ...expected,
      false,
    ]);
  }
});

test.each([
  'Subtotal  10.00|Tota1  10.80|Cash tendered  50.00|Change  39.20',
  'Total  10.80|Total paid  20.00|Change  9.20',
  'Total  10.80|Suggested tip|20% tip 2.16  Total 12.96',
  'TOTAL|$10.80',
  'Subtotal  10.00|Tax  0.80',
])('the amount of "%s" is $10.80', (text) => {
  expect(parse(text).fields.amount_cents).toBe(1080);
});

test.each([
  '3/5/26',
  '03-05-2026',
  '2026/03/05',
  'March 5th, 2026',
  '05-Mar-26',
  "Mar05'26",
  '03/05/202619:51',
  'THU MAR 5 20:49:53 2026',
])('"%s" is March 5', (text) => expect(parse(text).fields.date).toBe('2026-03-05'));

test.each([
  ['Cashier: 12', 'other'],
  ['Cashew nuts  4.00', 'other'],
  ['Check #4', 'other'],
  ['We accept Visa', 'other'],
  ['Cash  0.00|Visa  4.00', 'card'],
  ['Cashier: 12|CASH  5.00', 'cash'],
  ['Paid by check', 'check'],
])('"%s" means %s', (text, method) => {
  expect(parse(`Total  4.00|${text}`).fields.payment_method).toBe(method);
});

test('a total that is not subtotal plus tax is doubtful, and so is faint print', () => {
  const receipt = (total) =>
    `Cafe Luna|3/5/26|Soup  10.00|Subtotal  10.00|Tax  0.80|Total  ${total}|Cash`;
  expect(doubtfulFields(parse(receipt('10.80')))).toEqual([]);
  expect(doubtfulFields(parse(receipt('16.80')))).toEqual(['amount_cents']);

  const [name, ...rest] = printed(receipt('10.80'));
  expect(doubtfulFields(parseReceipt([{ ...name, confidence: 0.8 }, ...rest], TODAY))).toEqual([
    'vendor',
  ]);
});

test.each([
  ['Total  50.00|Tip  10.00', 6000, true],
  ['Total  50.00|Tip  10.00|Visa  60.00', 6000, false],
  ['Amount  50.00|Tip  10.00|Total  60.00', 6000, false],
  ['Total  60.00|Visa  50.00|Tip  10.00', 6000, false],
  ['Subtotal  50.00|Tip  10.00|Total  60.00', 6000, false],
  ['Total  50.00|Tip ______|Total ______', 5000, true],
  ['Total  50.00|20% Tip  10.00', 5000, false],
  ['Bar Subtotal  14.00|Food Subtotal  37.90|State  4.48|Total  56.38', 5638, true],
])('"%s" comes to %i cents, and needs a look: %s', (text, cents, isDoubtful) => {
  const receipt = parse(text);
  expect(receipt.fields.amount_cents).toBe(cents);
  expect(doubtfulFields(receipt).includes('amount_cents')).toBe(isDoubtful);
});

test.each([
  ['Toner  -45.00|Subtotal  -45.00|Tax  -3.60|Total  -$48.60', true],
  ['*** RETURN ***|Toner  45.00|Total  48.60', true],
  ['Toner  (45.00)|Total  ($48.60)', true],
  ['Toner  45.00|Refund due  48.60', true],
  ['Toner  45.00|Total  48.60|Return policy|No refunds after 30 days', false],
  ['Toner  45.00|Total -48.60', false],
  ['RETURN|Ink  -10.00|Toner  55.00|Total  48.60', false],
])('"%s" is a refund: %s', (text, refund) => {
  expect(parse(text).fields).toMatchObject({ amount_cents: 4860, refund });
});

test('an old date is read with confidence, and one still to come is not', () => {
  expect(doubtfulFields(parse('3/5/19'))).not.toContain('date');
  expect(doubtfulFields(parse('4/5/26'))).toContain('date');
});

test.each([
  ['Eat well, be happy!|Fern & Ladle|12 Main St', 'Fern & Ladle'],
  ['12 Main St|Pellam, OR|Guests: 2|Tova', null],
  ['12 Main St|Soup  4.00|Thank you for dining at Fern & Ladle!', 'Fern & Ladle'],
  ['How doers get more done|12 Main St|Saw  4.00|www.homedepot.com', 'The Home Depot'],
  ['Sutway #4496|12 Main St', 'Subway'],
  ['Spring Sale Days|BRINDLEW1CK OFFICE|12 Main St', 'Brindlewick Office'],
  ['Marlow Burgers|& Shakes #19|12 Main St', 'Marlow Burgers & Shakes'],
  ['Marlow Seaf ood Kitchen (030)|12 Main St', 'Marlow Seafood Kitchen'],
])('the vendor of "%s" is %s', async (text, vendor) => {
  const fragments = printed(`${text}|Total  4.00`).map((one) => ({ ...one, confidence: 0.95 }));
  const known = { vendors: await loadVendors(), own: ['Brindlewick Office'] };
  expect(parseReceipt(fragments, TODAY, known).fields.vendor).toBe(vendor);
});

test('large type marks the vendor', () => {
  const [small, large, ...rest] = printed('Old Town|Thistledown|Total  4.00');
  const logo = { ...large, box: { ...large.box, y: 24, height: 44 } };
  expect(parseReceipt([small, logo, ...rest], TODAY).fields.vendor).toBe('Thistledown');
});

test.each([
  'Receipt|Invoice number  A1B2-0004|Date of issue  March 1, 2026|Date paid  March 3, 2026|Inkloom, Inc.  Bill to|548 Market St  Sampleton Design LLC|$21.60 paid on March 3, 2026|Pro plan Mar 1 - Apr 1, 2026  $20.00|Subtotal  $20.00|Total excluding tax  $20.00|Tax  $1.60|Total  $21.60|Amount paid  $21.60',
  'INVOICE|Bill to|Sampleton Design LLC|Invoice date 03/03/2026  Due date 04/02/2026|Hosting  21.60|Total  21.60|Payments  -21.60|Balance due  0.00|Inkloom, Inc.',
  '3/19/26, 9:14 AM  Mail|Your receipt from Inkloom, Inc. #2041-7|To: orla@example.com|Paid March 3, 2026|Pro plan  $21.60|Amount paid  $21.60|Renews on April 3, 2026',
])('the invoice or email "%s" gives its seller, and when and what was paid', (text) => {
  const receipt = parse(text);
  expect(receipt.fields).toMatchObject({
    vendor: 'Inkloom, Inc.',
    date: '2026-03-03',
    amount_cents: 2160,
    refund: false,
  });
  expect(doubtfulFields(receipt)).not.toContain('amount_cents');
});

test('a photo with neither an amount nor a date is unreadable', () => {
  expect(parse('No parking').fields).toBeNull();
  expect(parseReceipt([], TODAY).fields).toBeNull();
});

test('whatever an engine finds, what is read can be saved', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'Total',
      'Subtotal',
      'Tax',
      'Cash',
      'Change',
      '18%',
      '0.00',
      '-5.00',
      '999,999.99',
      '2/30/26',
      '3/5/26',
      '\0',
    ),
    fc.nat(1e9).map((cents) => (cents / 100).toFixed(2)),
    fc.string({ unit: 'binary' }),
  );
  const box = fc.record({ x: fc.nat(500), y: fc.nat(500), width: fc.nat(300), height: fc.nat(40) });
  const fragment = fc.record({ text: fc.array(word).map((words) => words.join(' ')), box });

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
      const { text, fields } = parseReceipt(fragments, TODAY);
      const found = Object.entries(fields ?? {}).filter(([, value]) => value !== null);
      expect(
        entrySchema.safeParse({ ...makeRow('entries'), ...Object.fromEntries(found) }).error,
      ).toBeUndefined();
      expect(
        receiptSchema.safeParse({ ...makeRow('receipts'), ocr_text: text }).error,
      ).toBeUndefined();
    }),
    { numRuns: 300 },
  );
});

test('endless lines and thousands of fragments neither hang it nor hide the total', () => {
  const unit = fc.constantFrom('a', 'a0', '-', '$ ', '1,', '1.00 ', '1/');
  fc.assert(
    fc.property(fc.array(unit, { minLength: 1, maxLength: 3 }), (units) => {
      const line = `${units.join('').repeat(100_000)}z`;
      expect(parse(`${line}|Total  4.00`).fields.amount_cents).toBe(400);
    }),
    { numRuns: 20 },
  );
  expect(parse(`Total  4.00${'|word  word'.repeat(20_000)}`).fields.amount_cents).toBe(400);
});
