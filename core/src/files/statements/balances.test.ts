import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readUnattended } from '.';
import { addDays, plainAmount } from '../../model';
import { fixture } from '../testing/files';
import { openWritten, readText } from '../testing/statements';

const OPENING = 500_000;
const fileOf = (rows) => ['Date,Description,Amount,Balance', ...rows].join('\n');

function rowsOf(amounts) {
  let balance = OPENING;
  return amounts.map((cents, at) =>
    [
      addDays('2026-03-01', Math.floor(at / 2)),
      'FERN',
      plainAmount(cents),
      plainAmount((balance += cents)),
    ].join(),
  );
}

test('running balances prove a file, in either order', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: -99_999, max: 99_999 }).filter(Boolean), {
        minLength: 3,
        selector: Math.abs,
      }),
      fc.boolean(),
      (amounts, isNewestFirst) => {
        const rows = rowsOf(amounts);
        expect(
          readText(fileOf(isNewestFirst ? rows.reverse() : rows), { kind: 'bank' }),
        ).toMatchObject({
          opening_cents: OPENING,
          proof: { by: ['running_balance'], off_cents: 0 },
          asked: [],
        });
      },
    ),
  ));

test('the rows of one day may stand in any order', () => {
  const [a, b, c, d, e] = rowsOf([-100, -250, 7000, -425, -990]);
  expect(readText(fileOf([b, a, d, c, e]))).toMatchObject({
    opening_cents: OPENING,
    proof: { off_cents: 0 },
  });
});

test('a missing row shows as the amount that the file is off by', () => {
  const rows = rowsOf([-100, -250, 7000, -425, -990, -15]).filter(
    (row) => !row.includes(',70.00,'),
  );
  expect(readText(fileOf(rows))).toMatchObject({
    proof: { by: [], off_cents: 7000 },
    questions: [{ about: 'accept_gap', text: expect.stringContaining('off by $70.00') }],
  });
  expect(readUnattended(openWritten(fileOf(rows)), {}).statements[0].proof.off_cents).toBe(7000);
});

test('a summary gives the period and its balances', () => {
  expect(readText(fixture('bank_of_america.csv'))).toMatchObject({
    period: { from: '2026-03-01', to: '2026-03-31', stated: true },
    opening_cents: 190_412,
    closing_cents: 346_185,
  });
});

test('the newest rows are pending until they have a balance', () => {
  const { lines, closing_cents } = readText(fixture('chase_checking.csv'));
  expect(lines.filter((line) => line.pending)).toMatchObject([{ date: '2026-12-31' }]);
  expect([closing_cents, lines[4].check_number]).toEqual([521_006, '2207']);
});

test('what is owed on a card is negative', () => {
  const rows = ['2026-03-02,SHELL OIL,40.00,340.00', '2026-03-09,PAYMENT THANK YOU,-300.00,40.00'];
  expect(readText(fileOf(rows))).toMatchObject({
    account: { kind: 'card' },
    opening_cents: -30_000,
    lines: [{ amount_cents: -4000, balance_cents: -34_000 }, { transfer: true }],
  });
});
