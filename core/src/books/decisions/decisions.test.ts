import { beforeEach, describe, expect, test } from 'vitest';

import {
  addToRow,
  answerQuestion,
  CATEGORY_IDS,
  deleteRows,
  findLookalike,
  joinRows,
  keptApart,
  listTrash,
  partRow,
  restoreRows,
} from '..';
import { makeRow } from '../../testing';
import { card, checking, NOW, openBookkeeper, savings, typed } from '../testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

describe('a typed meal that posted with its tip', () => {
  let importId;
  beforeEach(async () => {
    await user.take(typed('08-15', 'Fern & Ladle', -50));
    importId = await user.take(card(['08-17', 'TST* FERN & LADLE', -60]));
  });

  test('has the bank’s amount and the user’s day, until the user edits it', async () => {
    expect(user.rows()).toMatchObject([
      { amount_cents: 6000, date: '2026-08-15', vendor: 'Fern & Ladle' },
    ]);
    await user.edit('FERN', { amount_cents: 5800, date: '2026-08-20' });
    expect(user.rows()).toMatchObject([{ amount_cents: 5800, date: '2026-08-20' }]);
  });

  test('is what was typed again after an undo, with the note that was added since', async () => {
    await user.edit('FERN', { note: 'With Ida', amount_cents: 6000 });
    await user.undo(importId);
    expect(user.rows()).toMatchObject([{ amount_cents: 5000, note: 'With Ida' }]);
  });

  test('can be parted, and joined again', async () => {
    await user.save(partRow(user.row('FERN')));
    expect([user.money(), user.questions()]).toEqual([[0, 11_000], []]);
    await user.save(joinRows(...user.rows()));
    expect([user.money(), user.questions()]).toEqual([[0, 6000], []]);
  });

  test('goes to the trash and comes back as one row', async () => {
    await user.save(deleteRows(user.rows(), NOW));
    const trash = listTrash(user.books().ledger);
    expect([user.rows(), trash.length]).toEqual([[], 1]);
    await user.save(restoreRows(trash));
    expect(user.money()).toEqual([0, 6000]);
  });
});

test('editing one shipment of an order leaves the other filed as the order was', async () => {
  await user.take(typed('04-06', 'Tessaly Camera', -140));
  await user.take(
    card(['04-07', 'TESSALY CAMERA #101', -90], ['04-10', 'TESSALY CAMERA #102', -50]),
  );
  await user.edit('#101', { note: 'The lens' });
  expect([user.totals(), user.questions()]).toEqual([[0, 14_000], []]);
});

test('a deleted line does not take a typed entry with it', async () => {
  await user.take(card(['03-02', 'INKLOOM', -20]));
  await user.save(deleteRows(user.rows(), NOW));
  await user.take(typed('03-02', 'Inkloom', -20));
  expect(user.money()).toEqual([0, 2000]);
});

test('two rows that were filed differently count once, and ask', async () => {
  await user.take(card(['03-02', 'INKLOOM', -20]));
  await user.file('INKLOOM', CATEGORY_IDS.software);
  await user.take(typed('03-02', 'Inkloom', -20));
  expect([user.money(), user.questions()]).toMatchObject([
    [0, 2000],
    [{ doubt: 'filed_otherwise' }],
  ]);
});

test('rows that cannot be the same money say why', async () => {
  await user.take(checking(['03-02', 'METRO A', -2], ['03-02', 'METRO B', -2]));
  await user.take(savings(['03-02', 'METRO C', -2]));
  expect(joinRows(user.row('METRO A'), user.row('METRO B'))).toMatch(/One statement lists both/);
  expect(joinRows(user.row('METRO A'), user.row('METRO C'))).toMatch(/merge them/);
});

test('a save leaves every other row the same object', async () => {
  await user.take(checking(['03-02', 'INKLOOM', -20], ['03-03', 'QUARRY', -30]));
  const quarry = user.row('QUARRY');
  await user.file('INKLOOM', CATEGORY_IDS.software);
  await user.take(typed('03-09', 'Hostwren', -8));
  expect(user.row('QUARRY')).toBe(quarry);
});

test('a match across the edge of a filed year moves nothing until it is confirmed', async () => {
  await user.take(typed('12-30', 'Fern Studio', 900, 'bank'));
  await user.fileYear();
  await user.take(checking(['2027-01-04', 'FERN STUDIO ACH', 900]));
  const filed = () => user.books().ledger;
  expect(
    filed()
      .rows.map(({ date }) => date)
      .sort(),
  ).toEqual(['2026-12-30', '2027-01-04']);
  expect(filed().questions).toMatchObject([{ doubt: 'filed_year', holds: false }]);

  await user.save(answerQuestion(filed().questions[0], true));
  expect(filed().rows).toHaveLength(1);
});

describe('a scanned receipt', () => {
  const scan = () =>
    makeRow('entries', {
      vendor: 'Tessaly Camera',
      amount_cents: 12_900,
      receipt_id: makeRow('receipts').id,
    });

  test('is found on its imported charge, and can be added to it', async () => {
    await user.take(card(['03-02', 'TESSALY CAMERA CO', -129]));
    const draft = scan();
    const { row, doubt } = findLookalike(user.books(), draft);
    await user.save(addToRow(row, draft));
    expect([doubt, user.rows()]).toMatchObject([
      null,
      [{ receipt_id: draft.receipt_id, category_id: draft.category_id }],
    ]);
  });

  test.each([
    ['an imported charge', () => user.take(card(['03-02', 'TESSALY CAMERA CO', -129]))],
    ['an earlier scan', () => user.save({ entries: [scan()] })],
  ])('counts once with %s, unless the user says that it is other money', async (_what, begin) => {
    await begin();
    const draft = scan();
    const lookalike = findLookalike(user.books(), draft);
    await user.save({ entries: [draft] });
    expect(user.money()).toEqual([0, 12_900]);

    await user.save(keptApart({}, draft.id, lookalike));
    expect([user.money(), user.questions()]).toEqual([[0, 25_800], []]);
  });
});
