import { beforeEach, describe, expect, test } from 'vitest';

import { csv, ofx } from '../../../files/testing/files';
import { makeRow } from '../../../testing';
import { NOW, openImporter } from '../testing/importer';

let add, entries, save, totals, undo;
beforeEach(async () => void ({ add, entries, save, totals, undo } = await openImporter()));

const ROWS = [
  '2026-03-02,Inkloom,-1.00',
  '2026-03-09,Quarry,-2.00',
  '2026-03-16,Hostwren,-4.00',
  '2026-03-23,Cameras,-8.00',
  '2026-03-30,Metro,-16.00',
];
const spent = () => totals()[1] / 100;

describe.each([
  ['in the same format', 'Bank', csv],
  ['in another format and under another name', 'Checking 4410', ofx],
])('rows that a second file lists too, %s,', (_how, account, format) => {
  const addFirst = () => add('Bank', csv(...ROWS.slice(0, 3)));
  const addSecond = () => add(account, format(...ROWS.slice(1, 4)));

  test.each([
    [0, 1, 14],
    [1, 0, 7],
  ])('outlive the undo of import %i, and go with import %i', async (one, other, left) => {
    const ids = [await addFirst(), await addSecond()];
    await undo(ids[one]);
    expect(spent()).toBe(left);
    await undo(ids[other]);
    expect(entries()).toEqual([]);
  });

  test('are still known to both files after the first is undone', async () => {
    const [first, second] = [await addFirst(), await addSecond()];
    await undo(first);
    await addSecond();
    expect(spent()).toBe(14);
    await addFirst();
    expect(spent()).toBe(15);
    await undo(second);
    expect(spent()).toBe(7);
  });

  test('stay matched or deleted', async () => {
    const typed = makeRow('entries', { vendor: 'Quarry', amount_cents: 200, date: '2026-03-09' });
    await save({ entries: [typed] });
    const first = await addFirst();
    const hosting = entries().find(({ vendor }) => vendor === 'Hostwren');
    await save({ entries: [{ ...hosting, deleted_at: NOW }] });
    const second = await addSecond();
    await undo(first);
    await addSecond();
    expect(spent()).toBe(10);
    await undo(second);
    expect(entries()).toMatchObject([{ amount_cents: 200, import_key: null }]);
  });
});

test('a row that three files list goes with the last of them', async () => {
  const ids = [];
  for (const row of ROWS.slice(1, 4)) ids.push(await add('Bank', csv(ROWS[0], row)));
  const left = [];
  for (const id of [ids[0], ids[2], ids[1]]) {
    await undo(id);
    left.push(spent());
  }
  expect(left).toEqual([13, 5, 0]);
});

test('a row that a later file only spans is undone', async () => {
  const first = await add('Bank', csv(...ROWS.slice(0, 3)));
  await add('Bank', csv(ROWS[0], ROWS[2], ROWS[4]));
  await undo(first);
  expect(spent()).toBe(21);
});

test('a proposed transfer stands while any import lists its other side', async () => {
  const asBank = { source: 'bank', flip_signs: false };
  const out = '2026-03-10,ONLINE TRANSFER TO SAV 4411,-750.00';
  const first = await add('Checking', csv(out), asBank);
  const second = await add('Checking', csv(out, ROWS[4]), asBank);
  await add('Savings', csv('2026-03-11,DEPOSIT,750.00'), asBank);
  await undo(first);
  expect(totals()).toEqual([0, 1600]);
  await undo(second);
  expect(totals()).toEqual([75_000, 0]);
});

test.each([0, 1, 2])(
  'a payout between a processor’s old rows and its new ones counts once, with the bank in place %i',
  async (place) => {
    const asStripe = { source: 'Stripe', flip_signs: false };
    const sales = ['2026-01-05,Fern,1000.00', '2026-03-05,Fern,1000.00'];
    const files = [
      ['Stripe', csv(sales[0]), asStripe],
      ['Stripe', csv(...sales), asStripe],
    ].toSpliced(place, 0, ['Bank', csv('2026-02-02,STRIPE TRANSFER,970.00')]);
    const ids = { Stripe: [], Bank: [] };
    for (const file of files) ids[file[0]].push(await add(...file));
    expect(totals()).toEqual([200_000, 0]);

    await undo(ids.Stripe[0]);
    expect(totals()).toEqual([200_000, 0]);
    await undo(ids.Stripe[1]);
    expect(totals()).toEqual([97_000, 0]);
  },
);
