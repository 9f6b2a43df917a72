import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { csv, ofx } from '../../../files/testing/files';
import { addDays, plainAmount } from '../../../model';
import { makeRow } from '../../../testing';
import { NOW, openImporter } from '../testing/importer';

let add, entries, save, suggestedName, totals;
beforeEach(async () => void ({ add, entries, save, suggestedName, totals } = await openImporter()));

const MARCH = [
  '2026-03-02,Inkloom,-20.00',
  '2026-03-09,Fern Co,900.00',
  '2026-03-16,Quarry,-42.10',
];
const REWORDED = MARCH.map((row, at) => row.replace(/,.*,/, `,ACH 00${at},`));

test.each([
  ['in another format', 'Bank', ofx],
  ['under another name', 'Business checking', csv],
  ['in another format and under another name', 'Checking 4410', ofx],
])('an account that comes again %s adds only what is new', async (_how, account, format) => {
  await add('Bank', csv(...MARCH));
  await save({ entries: [{ ...entries()[0], deleted_at: NOW }] });
  for (let times = 0; times < 2; times++) {
    await add(account, format(...REWORDED, '2026-03-17,QUARRY,-42.10'));
    expect(totals()).toEqual([90_000, 8420]);
  }
});

test('a row that the bank reworded on posting is not added by an overlapping file', async () => {
  await add('Bank', csv(...MARCH, '2026-03-20,ORIG CO NAME:ACME CORP ORIG ID:91,2400.00'));
  await add(
    'Bank',
    csv(
      MARCH[2],
      '2026-03-20,ACME CORP PAYMENTS PPD,2400.00',
      '2026-03-27,ACME CORP PAYMENTS PPD,2400.00',
    ),
  );
  expect(totals()).toEqual([90_000 + 480_000, 6210]);
});

test('a late charge that differs only in its reference is added', async () => {
  await add('Bank', csv('2026-03-15,METRO FARE 111,-5.00', MARCH[2]));
  await add('Bank', csv('2026-03-15,METRO FARE 222,-5.00', MARCH[2]));
  expect(totals()).toEqual([0, 5210]);
});

test('a short file repeats another only if their words agree too', async () => {
  await add('Bank', csv('2026-03-02,Shell,-40.00'));
  await add('Bank', ofx('2026-03-02,SHELL OIL 57444,-40.00'));
  await add('Card', csv('2026-03-02,Chevron,-40.00'));
  expect(entries().map(({ vendor }) => vendor)).toEqual(['Shell', 'Chevron']);
});

test('another account keeps the charge that it happens to share', async () => {
  await add('Bank', csv(...MARCH));
  await add('Card', csv(MARCH[0], '2026-03-05,Hostwren,-8.20', '2026-03-15,Cameras,-300.00'));
  expect(entries()).toHaveLength(6);
});

test('a card whose only charge is a subscription that another card has too keeps it', async () => {
  await add('Visa', csv(...MARCH));
  await add('Amex', csv(MARCH[0]));
  expect(entries()).toHaveLength(4);
});

test.each([
  ['two processors', 'Tom Bell,60.00', 'Venmo', 'PayPal'],
  ['two banks', 'Ana Ruiz,60.00', 'bank', 'bank'],
])('the same weekly fee through %s is twice the money', async (_where, row, one, other) => {
  const weekly = (text) => ['02', '09', '16'].map((day) => `2026-03-${day},${text}`);
  await add('One', csv(...weekly('Tom Bell,60.00')), { source: one, flip_signs: false });
  await add('Other', ofx(...weekly(row)), { source: other });
  expect(totals()).toEqual([36_000, 0]);
});

test('a second account at the same bank gets its own name, and each keeps its rows', async () => {
  const first = [...MARCH, '2026-03-20,Delta,-300.00'];
  const second = [MARCH[0], '2026-03-05,Hostwren,-8.20', '2026-03-18,Cameras,-99.00'];
  for (const rows of [first, second]) await add(suggestedName(csv(...rows)), csv(...rows));
  expect(entries()).toHaveLength(7);

  const later = [first, second].map((rows) => csv(rows.at(-1), '2026-04-02,Inkloom,-20.00'));
  expect(later.map(suggestedName)).toEqual(['Checking', 'Checking 2']);
});

test('the user can say that a look-alike is another account', async () => {
  await add('Bank', csv(...MARCH));
  await add('Savings', csv(...MARCH), { keepsRepeats: true });
  expect(entries()).toHaveLength(6);
});

test('a typed entry that one format matched is not added by the other', async () => {
  await save({ entries: [makeRow('entries', { amount_cents: 2000, date: '2026-02-26' })] });
  await add('Bank', csv(...MARCH));
  await add('Bank', ofx(...REWORDED));
  expect(entries()).toHaveLength(3);
});

/** A daily fare among other charges: the hardest rows to tell apart. */
const days = fc.uniqueArray(fc.integer({ min: 300, max: 9000 }), { minLength: 20, maxLength: 40 });
const rowsOf = (charges, from, to, name, lag = 0) =>
  charges.slice(from, to).flatMap((cents, at) => {
    const day = addDays('2026-03-01', from + at + lag);
    return [`${day},${name},-2.75`, `${day},${name},${plainAmount(-cents)}`];
  });

test('two formats add up to the account, wherever they meet or overlap', () =>
  fc.assert(
    fc.asyncProperty(days, fc.nat(10), async (charges, overlap) => {
      const { add, entries } = await openImporter();
      await add('Bank', csv(...rowsOf(charges, 0, 15, 'Metro')));
      await add('Bank', ofx(...rowsOf(charges, 15 - overlap, Infinity, 'POS METRO')));
      expect(entries()).toHaveLength(2 * charges.length);
    }),
    { numRuns: 15 },
  ));

test('a format that gives the days of posting repeats one that gives the days of purchase', () =>
  fc.assert(
    fc.asyncProperty(days, fc.nat(3), async (charges, lag) => {
      const { add, entries } = await openImporter();
      await add('Card', csv(...rowsOf(charges, 0, Infinity, 'Metro')));
      await add('Card', ofx(...rowsOf(charges, 0, Infinity, 'POS', lag)));
      expect(entries()).toHaveLength(2 * charges.length);
    }),
    { numRuns: 15 },
  ));
