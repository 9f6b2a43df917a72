import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { CATEGORY_IDS, deleteRows, listAccounts, mergeAccount } from '../..';
import { csv, ofx } from '../../../files/testing/files';
import { addDays, plainAmount } from '../../../model';
import { card, NOW, openBookkeeper } from '../../testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const MARCH = [
  '2026-03-02,Inkloom,-20.00',
  '2026-03-09,Fern Co,900.00',
  '2026-03-16,Quarry,-42.10',
];
const REWORDED = MARCH.map((row, at) => row.replace(/,.*,/, `,ACH 00${at},`));

test('a deleted row stays away when another format lists it', async () => {
  await user.add('Bank', csv(...MARCH));
  await user.save(deleteRows([user.row('Inkloom')], NOW));
  await user.add('Bank', ofx(...REWORDED, '2026-03-17,QUARRY,-42.10'));
  expect(user.money()).toEqual([90_000, 8420]);
});

test('a filing outlives the undoing of either format', async () => {
  const ids = [await user.add('Bank', csv(...MARCH)), await user.add('Bank', ofx(...REWORDED))];
  const [{ line }] = user.rows().filter(({ amount_cents }) => amount_cents === 2000);
  await user.file(line.text, CATEGORY_IDS.software);
  await user.undo(line.import.id);
  expect(ids).toContain(line.import.id);
  expect(user.totals()).toEqual([90_000, 2000]);
});

test('a late charge that differs only in its reference is another charge', async () => {
  await user.add('Bank', csv('2026-03-15,METRO FARE 111,-5.00', MARCH[2]));
  await user.add('Bank', csv('2026-03-15,METRO FARE 222,-5.00', MARCH[2]));
  expect(user.money()).toEqual([0, 5210]);
});

test('a pending line’s filing passes to the line that posts', async () => {
  await user.take(card(['06-12', 'FERN AND LADLE', -60, 'Pending']));
  await user.file('FERN', CATEGORY_IDS.meals, { note: 'With Ida' });
  await user.take(card(['06-10', 'HOSTWREN', -8], ['06-14', 'TST* FERN AND LADLE', -72]));
  expect(user.row('FERN')).toMatchObject({
    amount_cents: 7200,
    date: '2026-06-14',
    category_id: CATEGORY_IDS.meals,
    note: 'With Ida',
  });
});

test('two accounts count the same lines twice until they are merged, with the filing of both', async () => {
  await user.add('Bank', csv(...MARCH));
  await user.file('Inkloom', CATEGORY_IDS.software);
  await user.add('Checking 4410', csv(...MARCH));
  expect(user.money()).toEqual([180_000, 12_420]);

  const [one, other] = listAccounts(user.books().ledger);
  await user.save(mergeAccount(one, other));
  await user.save(mergeAccount(other, one));
  expect([user.money(), user.totals()]).toEqual([
    [90_000, 6210],
    [90_000, 2000],
  ]);
  expect(user.year().accounts).toHaveLength(1);
});

/** A daily fare among other charges: the hardest lines to tell apart. */
const days = fc.uniqueArray(fc.integer({ min: 300, max: 9000 }), { minLength: 20, maxLength: 40 });
const rowsOf = (charges, from, to, name, lag = 0) =>
  charges.slice(from, to).flatMap((cents, at) => {
    const day = addDays('2026-03-01', from + at + lag);
    return [`${day},${name},-2.75`, `${day},${name},${plainAmount(-cents)}`];
  });

test('two formats add up to the account, wherever they meet or overlap', () =>
  fc.assert(
    fc.asyncProperty(days, fc.nat(10), async (charges, overlap) => {
      const { add, rows } = await openBookkeeper();
      await add('Bank', csv(...rowsOf(charges, 0, 15, 'Metro')));
      await add('Bank', ofx(...rowsOf(charges, 15 - overlap, Infinity, 'POS METRO')));
      expect(rows()).toHaveLength(2 * charges.length);
    }),
    { numRuns: 15 },
  ));

test('a format that gives the days of posting repeats one that gives the days of purchase', () =>
  fc.assert(
    fc.asyncProperty(days, fc.nat(3), async (charges, lag) => {
      const { add, rows, questions } = await openBookkeeper();
      await add('Bank', csv(...rowsOf(charges, 0, Infinity, 'Metro')));
      await add('Bank', ofx(...rowsOf(charges, 0, Infinity, 'POS', lag)));
      expect([rows().length, questions()]).toEqual([2 * charges.length, []]);
    }),
    { numRuns: 15 },
  ));
