import { beforeEach, describe, expect, test } from 'vitest';

import { CATEGORY_IDS } from '../..';
import { csv } from '../../../files/testing/files';
import { openImporter } from '../testing/importer';

let add, entries, save, totals, undo;
beforeEach(async () => void ({ add, entries, save, totals, undo } = await openImporter()));

describe.each([
  ['money out', [0, 1]],
  ['money in', [1, 0]],
])('when the file with the %s comes first', (_first, order) => {
  async function addBoth(out, into, source, day = '2026-03-12') {
    const sides = [
      () => add('Checking', csv(`2026-03-10,${out},-750.00`), { source: 'bank' }),
      () => add('Other', csv(`${day},${into},750.00`), { source, flip_signs: false }),
    ];
    const ids = [];
    for (const at of order) ids[at] = await sides[at]();
    return ids;
  }

  test.each([
    ['FIRST PELLAM WEB PAY 8841', 'PAYMENT RECEIVED', 'card'],
    ['FIRST PELLAM WEB PAY', 'ACH 0312', 'card'],
    ['CHASE CREDIT CRD AUTOPAY', 'ACH 20260312', 'card'],
    ['ALLY BANK $TRANSFER ORLA', 'Requested transfer from PELLAM SAVINGS', 'bank'],
    ['ONLINE TRANSFER TO SAV 4411', 'DEPOSIT', 'bank'],
    ['ZELLE TO ORLA SAMPLETON', 'ZELLE FROM ORLA SAMPLETON', 'bank'],
  ])('"%s" and "%s" are proposed as one move', async (out, into, source) => {
    await addBoth(out, into, source);
    expect(totals()).toEqual([0, 0]);
    expect(entries().map(({ reviewed }) => reviewed)).toEqual([false, false]);
  });

  test.each([
    ['ONLINE TRANSFER TO SAV 4411', 'DEPOSIT FERN CO', 'bank', [75_000, 0]],
    ['ONLINE TRANSFER TO SAV 4411', 'STRIPE TRANSFER', 'bank', [75_000, 0]],
    ['CHECK 1042', 'MOBILE DEPOSIT', 'bank', [75_000, 75_000]],
    ['CHASE CREDIT CRD AUTOPAY', 'QUARRY ART RETURN', 'card', [0, -75_000]],
    ['CHASE CREDIT CRD AUTOPAY', 'DEPOSIT', 'bank', [75_000, 0]],
    ['WITHDRAWAL', 'WIRE TRANSFER FROM FERN CORP ACCT 99812', 'bank', [75_000, 75_000]],
    ['ZELLE PAYMENT TO MARA LOPEZ', 'PAYMENT THANK YOU', 'card', [0, 75_000]],
    ['CHECK 1042', 'PAYMENT THANK YOU', 'card', [0, 75_000]],
    ['DELTA AIR LINES', 'PAYMENT THANK YOU', 'card', [0, 75_000]],
  ])('"%s" and "%s" only share an amount', async (out, into, source, expected) => {
    await addBoth(out, into, source);
    expect(totals()).toEqual(expected);
  });

  test('rows that are weeks apart are no move', async () => {
    await addBoth('WITHDRAWAL', 'DEPOSIT', 'bank', '2026-03-24');
    expect(totals()).toEqual([75_000, 75_000]);
  });

  test('undoing one side takes the proposal back', async () => {
    const [checking] = await addBoth('WITHDRAWAL', 'DEPOSIT', 'bank');
    await undo(checking);
    expect(totals()).toEqual([75_000, 0]);
  });
});

test('a transfer that has both of its sides claims no third row', async () => {
  await add('Checking', csv('2026-03-10,ONLINE TRANSFER TO SAV 4411,-750.00'));
  await add('Savings', csv('2026-03-12,ONLINE TRANSFER FROM CHK 4410,750.00'));
  await add('Other', csv('2026-03-10,DEPOSIT,750.00'));
  expect(totals()).toEqual([75_000, 0]);
});

test('a proposal that the user turned down is not made again', async () => {
  await add('Savings', csv('2026-03-12,DEPOSIT,750.00'));
  await add('Checking', csv('2026-03-10,WITHDRAWAL,-750.00'));
  const income = { ...entries()[0], category_id: CATEGORY_IDS.clientWork, reviewed: true };
  await save({ entries: [income] });
  await add('Checking', csv('2026-03-10,WITHDRAWAL,-750.00', '2026-04-20,DEPOSIT,750.00'));
  expect(totals()[0]).toBe(150_000);
});
