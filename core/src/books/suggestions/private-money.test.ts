import { expect, test } from 'vitest';

import { booksOf, groupsOf, keyOf, suggested, times } from './testing/month';
import { imported } from './testing/outcome';

test.each([
  ['splits bills', [18.4, 31.07, 52.9], [-24.1], ['personalIncome']],
  ['is never paid', [18.4, 31.07, 52.9, 12.3], [], ['ask']],
  ['pays a price', [42.8, 42.8, 21.4, 64.2], [-5.1], ['ask']],
  ['pays round sums', [40, 60, 85], [-24.1], ['ask']],
  ['also pays for a job', [18.4, 131.07, 252.9], [-24.1], ['ask']],
  ['got part of a sale back', [42.8], [-5.1], ['ask']],
])('a person who %s', async (_does, received, sent, keys) => {
  const groups = await groupsOf(
    await booksOf([
      ...times('Zelle payment from NILS HARROWGALE 2304118', ...received),
      ...times('Zelle payment to Nils Harrowgale JPM997g7m7y8', ...sent),
    ]),
  );
  expect(
    groups.filter(({ type }) => type === 'income').map((one) => keyOf(one.suggestion)),
  ).toEqual(keys);
});

test.each([
  ['odd amounts', [1840.17, 1902.33], 'personalIncome'],
  ['a fixed part of each paycheck', [500, 500], 'personalIncome'],
  ['round fees', [1500, 1275], 'ask'],
])('a payroll that pays %s', async (_pays, amounts, key) => {
  expect(await suggested(await booksOf(times('HALLOWMERE PAYROLL', ...amounts)))).toEqual([key]);
});

test.each([
  ['one round sum each month', '01-05,1100', '02-05,1100'],
  ['now and then', '01-05,629.38', '05-20,1211.04'],
])('a payroll that pays %s may be a client’s', async (_pays, ...payments) => {
  const lines = payments.map((payment) => `2026-${payment},HALLOWMERE DIRECT DEP`);
  const text = ['Date,Amount,Description', ...lines].join('\n');
  const books = await imported([{ name: 'Checking', kind: 'bank', use: 'mixed', text }]);
  expect(await suggested(books)).toEqual(['ask']);
});

test('direct deposits are wages only if they are steady, and then so is that payer’s bonus', async () => {
  const withBonus = (...amounts) =>
    booksOf([...times('HALLOWMERE DES:DIRECT DEP', ...amounts), ['HALLOWMERE DES:BONUS', 412.77]]);
  expect(await suggested(await withBonus(901.13, 880.41, 912.07, 899.6))).toEqual([
    'personalIncome',
  ]);
  expect(await suggested(await withBonus(91.13, 380.41, 212.07, 140.6))).toEqual(['ask']);
});

test.each([
  [['March rent', 'rent and utilities', 'my half'], 'personalIncome'],
  [['Happy birthday! Love, Mom'], 'personalIncome'],
  [['booth rent'], 'ask'],
  [['birthday cake'], 'ask'],
  [['dinner'], 'ask'],
  [['lesson', 'Merry Christmas'], 'ask'],
])('a person whose notes say %j is %s', async (notes, key) => {
  const rows = notes.map((note) => [`Zelle payment from BO LEE for ""${note}""; Conf# kqzwxv`, 90]);
  expect(await suggested(await booksOf(rows))).toEqual([key]);
});

test('money from the person whom the account’s bills name is the user’s own', async () => {
  const bills = ['XCEL', 'COMCAST', 'GEICO', 'NELNET'].map((biller) => [
    `${biller} DES:PAYMENT ID:1043 INDN:ORLA SAMPLETON CO ID:9001 WEB`,
    -20,
  ]);
  const own = ['Zelle payment from ORLA SAMPLETON Conf# a1b2c3', 900];
  expect((await suggested(await booksOf([own, ...bills])))[0]).toBe('personalIncome');
  expect((await suggested(await booksOf([own, bills[0]])))[0]).toBe('ask');
});
