import { describe, expect, test } from 'vitest';

import { confirmTaxPayment, declineTaxPayment, likelyPeriod, taxLevelOf } from '.';
import { findRow } from '..';
import { live } from '../../model';
import { makeRow } from '../../testing';
import { checking, NOW, openBookkeeper } from '../testing';

describe('payments to the IRS', () => {
  const Q2 = { tax_year: 2026, quarter: 2 };
  const IRS = ['06-17', 'IRS DES:USATAXPYMT ID:2256', -2500];

  async function confirmAll(user) {
    for (const { id } of user.rows())
      await user.save(confirmTaxPayment(user.books(), findRow(user.books().ledger, id), Q2));
    return live(user.books().tax_payments);
  }

  test.each([
    ['2027-01-15', 4],
    ['2026-04-17', 1],
    ['2026-06-01', 2],
    ['2026-12-30', 4],
  ])('one on %s likely pays for quarter %i of 2026', (date, quarter) =>
    expect(likelyPeriod(date)).toEqual({ tax_year: 2026, quarter }),
  );

  test('become one tax payment however often they are confirmed, and no expense', async () => {
    const user = await openBookkeeper();
    await user.take(checking(IRS));
    await confirmAll(user);
    expect(await confirmAll(user)).toMatchObject([{ ...Q2, amount_cents: 250_000 }]);
    expect(user.totals()).toEqual([0, 0]);
  });

  test.each([
    ['2026-06-15', '2026-06-15'],
    ['2027-01-06', '2026-06-17'],
  ])('are not doubled by one recorded on %s, while a second line counts', async (date, kept) => {
    const user = await openBookkeeper();
    await user.save({
      tax_payments: [makeRow('tax_payments', { ...Q2, date, amount_cents: 250_000 })],
    });
    await user.take(checking(IRS));
    expect(await confirmAll(user)).toMatchObject([{ date: kept }]);
    await user.take(checking(IRS, IRS));
    expect(await confirmAll(user)).toHaveLength(2);
  });

  test.each([
    ['federal', []],
    ['CA', [{ vendor: 'IRS' }]],
  ])(
    'need no confirming only if the payment recorded to %s is theirs',
    async (authority, waits) => {
      const user = await openBookkeeper();
      await user.save({
        tax_payments: [
          makeRow('tax_payments', { authority, date: '2026-06-15', amount_cents: 250_000 }),
        ],
      });
      await user.take(checking(IRS));
      expect(
        user.rows().filter((row) => !row.reviewed && taxLevelOf(row) === 'federal'),
      ).toMatchObject(waits);
    },
  );

  test('stop counting once they are said to be no estimated payment, also after an undo', async () => {
    const user = await openBookkeeper();
    const id = await user.take(checking(IRS));
    await confirmAll(user);
    await user.undo(id);
    await user.take(checking(IRS));
    await user.save(declineTaxPayment(user.books(), user.row('IRS'), NOW));
    expect(live(user.books().tax_payments)).toEqual([]);
  });
});
