import { beforeEach, expect, test } from 'vitest';

import { answerQuestion, CATEGORY_IDS } from '../..';
import { acceptSuggestions, reviewGroups } from '../../suggestions';
import { card, checking, named, openBookkeeper, savings } from '../../testing';
import { loadVendors } from '../../vendors';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const addBoth = async (out, into, layout = savings, day = '03-12') => [
  await user.take(checking(['03-10', out, -750])),
  await user.take(layout([day, into, 750])),
];

test.each([
  ['FIRST PELLAM WEB PAY 8841', 'PAYMENT RECEIVED', card],
  ['FIRST PELLAM WEB PAY', 'ACH 0312', card],
  ['CHASE CREDIT CRD AUTOPAY', 'ACH 20260312', card],
  ['ALLY BANK $TRANSFER ORLA', 'Requested transfer from PELLAM SAVINGS', savings],
  ['ACH WITHDRAWAL', 'ACH DEPOSIT', savings],
])('"%s" and "%s" are one move', async (out, into, layout) => {
  await addBoth(out, into, layout);
  expect(user.money()).toEqual([0, 0]);
});

test.each([
  ['ONLINE TRANSFER TO SAV 4411', 'DEPOSIT FERN CO', savings, [75_000, 0]],
  ['ONLINE TRANSFER TO SAV 4411', 'STRIPE TRANSFER', savings, [75_000, 0]],
  ['CHECK 1042', 'MOBILE DEPOSIT', savings, [75_000, 75_000]],
  ['CHASE CREDIT CRD AUTOPAY', 'QUARRY ART RETURN', card, [0, -75_000]],
  ['CHASE CREDIT CRD AUTOPAY', 'DEPOSIT', savings, [75_000, 0]],
  ['WITHDRAWAL', 'WIRE TRANSFER FROM FERN CORP ACCT 99812', savings, [75_000, 75_000]],
  ['ZELLE PAYMENT TO MARA LOPEZ', 'PAYMENT THANK YOU', card, [0, 75_000]],
  ['CHECK 1042', 'PAYMENT THANK YOU', card, [0, 75_000]],
  ['DELTA AIR LINES', 'PAYMENT THANK YOU', card, [0, 75_000]],
  ['VERIZON WIRELESS PAYMENTS', 'PAYMENT THANK YOU', card, [0, 75_000]],
])('"%s" and "%s" only share an amount', async (out, into, layout, expected) => {
  await addBoth(out, into, layout);
  expect([user.money(), user.questions()]).toEqual([expected, []]);
});

test('lines that are weeks apart are no move, and nor is one whose other side was undone', async () => {
  const [first] = await addBoth('WITHDRAWAL', 'DEPOSIT');
  await user.undo(first);
  expect(user.money()).toEqual([75_000, 0]);
  await user.take(checking(['02-20', 'WITHDRAWAL', -750]));
  expect(user.money()).toEqual([75_000, 75_000]);
});

test('a transfer that has both of its sides claims no third line', async () => {
  await addBoth('ONLINE TRANSFER TO SAV 4411', 'ONLINE TRANSFER FROM CHK 4410');
  await user.take(named('Other', checking(['03-10', 'DEPOSIT', 750])));
  expect(user.money()).toEqual([75_000, 0]);
});

test('deposits that were filed stay income while another bank’s equal moves come and go', async () => {
  const accept = async () =>
    user.save(acceptSuggestions(reviewGroups(user.books(), await loadVendors())));
  await user.take(
    checking(
      ['03-02', 'FERN CO', 1000],
      ['03-03', 'INKLOOM', -20],
      ['04-15', 'DEPOSIT', 2000],
      ['05-15', 'DEPOSIT', 1500],
    ),
  );
  await accept();
  const id = await user.take(
    savings(
      ['04-14', 'TRANSFER TO SAVINGS 0011', -2000],
      ['05-14', 'TRANSFER TO SAVINGS 0011', -1500],
    ),
  );
  expect(user.questions()).toMatchObject([
    { holds: false, doubt: 'filed_otherwise' },
    { holds: false },
  ]);

  const incomes = [user.totals()[0]];
  for (const step of [accept, () => user.undo(id)])
    incomes.push(await step().then(() => user.totals()[0]));
  expect(incomes).toEqual([450_000, 450_000, 450_000]);
});

test('a yes makes a filed deposit a transfer, and filing it again takes that back', async () => {
  await user.take(savings(['03-12', 'DEPOSIT', 750]));
  await user.file('DEPOSIT', CATEGORY_IDS.clientWork);
  await user.take(checking(['03-10', 'ONLINE TRANSFER TO SAV 4411', -750]));
  await user.save(answerQuestion(user.questions()[0], true));
  expect(user.money()).toEqual([0, 0]);

  await user.file('DEPOSIT', CATEGORY_IDS.productSales);
  expect([user.money(), user.questions()]).toEqual([[75_000, 0], []]);
});
