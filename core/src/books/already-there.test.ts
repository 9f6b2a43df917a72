import { beforeEach, expect, test } from 'vitest';

import { alreadyThere, blankEntryValues, CATEGORY_IDS, entryChanges, entryFormSchema } from '.';
import { makeRow } from '../testing';
import { card, checking, newId, NOW, openBookkeeper } from './testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

function check(type, date, fields) {
  const form = entryFormSchema.parse({ ...blankEntryValues(type, date), ...fields });
  return alreadyThere(user.books(), entryChanges(form, { books: user.books(), now: NOW, newId }));
}
const ink = (more) =>
  check('expense', '2026-03-02', {
    amount: '20',
    vendor: 'Inkloom',
    category_id: CATEGORY_IDS.office,
    ...more,
  });
const scanned = () => ({ new_receipt: { id: newId(), image_key: makeRow('receipts').image_key } });

test('a receipt goes to its bank row and files it, and a second scan adds nothing', async () => {
  await user.take(card(['03-03', 'INKLOOM 41', -20]));
  const { same } = ink(scanned());
  expect(same.label).toBe('Add the receipt to it');
  await user.save(same.changes);
  await user.save(ink(scanned()).same.changes);

  expect(user.books().receipts).toMatchObject([{ id: user.row('INKLOOM').receipt_id }]);
  expect(user.totals()).toEqual([0, 2000]);
});

test('money that is said to be different counts too, with no question', async () => {
  await user.take(card(['03-03', 'INKLOOM 41', -20]));
  expect(ink({ vendor: 'Paper Depot' })).toBeUndefined();
  await user.save(ink().different);
  expect([user.money(), user.questions()]).toEqual([[0, 4000], []]);
});

test('a new client’s name counts as evidence', async () => {
  await user.take(checking(['03-03', 'TARN BOOKS ACH PAYMENT', 900]));
  expect(check('income', '2026-03-02', { amount: '900', client: 'Tarn Books' })).toBeDefined();
  expect(check('income', '2026-03-02', { amount: '900', client: 'Moss Studio' })).toBeUndefined();
});

test('a check from December stays December’s, and a short wire keeps its fee', async () => {
  await user.take(
    checking(['03-02', 'WIRE IN TARN BOOKS', 1975], ['2027-01-04', 'MOBILE DEPOSIT', 500]),
  );
  await user.save(
    check('income', '2026-03-02', { amount: '2000', client: 'Tarn Books' }).same.changes,
  );
  await user.save(
    check('income', '2026-12-30', { amount: '500', payment_method: 'check' }).same.changes,
  );
  expect([user.totals(), user.totals(2027)]).toEqual([
    [250_000, 2500],
    [0, 0],
  ]);
});
