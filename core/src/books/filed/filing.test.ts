import { expect, test } from 'vitest';

import { reviewGroups } from '../suggestions';
import { card, checking, MONEY_CASES, openBookkeeper, paid, stripe, typed } from '../testing';
import { loadVendors } from '../vendors';

const ACROSS_NEW_YEAR = [
  [card(['12-31', 'INKLOOM', -20, 'Pending']), card(['2027-01-02', 'INKLOOM', -20])],
  [typed('12-30', 'Fern Studio', 900, 'bank'), checking(['2027-01-04', 'FERN STUDIO ACH', 900])],
  [typed('12-31', 'Inkloom', -20), typed('2027-01-01', 'Inkloom', -20)],
  [
    stripe(['12-30', 'Moss Labs', 1000, 30]),
    checking(['2027-01-04', 'STRIPE TRANSFER', 970]),
    paid('1', 'Moss Labs', 1000, '12-01', '2027-01-04'),
  ],
  [
    paid('1', 'Fern', 500, '12-01', '12-30'),
    paid('2', 'Fern', 400, '12-01', '2027-01-02'),
    checking(['2027-01-04', 'FERN ACH', 900]),
  ],
  [
    paid('1', 'Moss Labs', 1000, '12-01', '12-30'),
    checking(['2027-01-04', 'STRIPE TRANSFER', 970]),
  ],
  [card(['12-20', 'TESSALY CAMERA', -400], ['2027-01-04', 'TESSALY CAMERA RETURN', 400])],
].map((steps, index) => ({ name: `across New Year ${index + 1}`, steps }));

test.each([...MONEY_CASES, ...ACROSS_NEW_YEAR])(
  'filing moves no money: $name',
  async ({ steps }) => {
    const user = await openBookkeeper();
    for (const step of steps) await user.take(step);
    const money = () => [2026, 2027].map((year) => [user.money(year), user.totals(year)]);
    const before = money();
    await user.fileYear();
    expect([money(), user.year().differences]).toEqual([before, []]);
  },
);

test('a filed year’s rows no longer wait for review', async () => {
  const user = await openBookkeeper();
  await user.take(card(['12-02', 'INKLOOM', -20], ['2027-01-02', 'INKLOOM', -20]));
  await user.fileYear();
  const groups = reviewGroups(user.books(), await loadVendors());
  expect(groups.flatMap(({ rows }) => rows)).toMatchObject([{ date: '2027-01-02' }]);
});
