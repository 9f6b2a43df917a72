import { beforeEach, expect, test } from 'vitest';

import {
  ANOTHER_SENDER,
  answerContractor,
  awaitedForms,
  checklistOf,
  formsToSend,
  receivedFormFields,
  receivedForms,
  recordForm,
  senderKey,
  sendersIn,
} from '.';
import { CATEGORY_IDS, clientIdOf, editRows, reopenYears } from '../books';
import { card, checking, NOW, openBookkeeper, stripe, typed } from '../books/testing';
import { mergeClients } from '../invoices';
import { fileYear, worksheetOf } from '../tax';
import { makeRow } from '../testing';
import { inputOf } from './testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

function record(kind, name, amount_cents) {
  const senders = sendersIn(inputOf(user));
  const known = senders.find(({ payer }) => payer === name);
  const typedIn = { kind, amount_cents, name, sender: known ? senderKey(known) : ANOTHER_SENDER };
  return user.save(recordForm(inputOf(user), receivedFormFields(senders).parse(typedIn)));
}

test('a 1099-NEC stands beside its client’s payments, with those near New Year', async () => {
  await user.save({ clients: [{ id: clientIdOf('Fern Co'), name: 'Fern Co' }] });
  await user.take(
    checking(['01-05', 'FERN CO', 300], ['06-01', 'FERN CO', 4000], ['2027-01-04', 'FERN CO', 900]),
  );
  expect(awaitedForms(inputOf(user))).toMatchObject([{ paid_cents: 430_000 }]);

  await record('1099-NEC', 'Fern Co', '5,200');
  expect(awaitedForms(inputOf(user))).toEqual([]);
  expect(receivedForms(inputOf(user))).toMatchObject([
    {
      books_cents: 430_000,
      difference_cents: 90_000,
      nearNewYear: [{ cents: 90_000 }],
    },
  ]);

  await record('1099-NEC', 'Fern Co', '4000');
  expect(receivedForms(inputOf(user))).toMatchObject([{ nearNewYear: [{ cents: 30_000 }] }]);
  await record('1099-NEC', 'Fern Co', '4300');
  expect(receivedForms(inputOf(user))).toMatchObject([{ difference_cents: 0, nearNewYear: [] }]);
  expect(user.totals()).toEqual([430_000, 0]);
});

test('a 1099-NEC follows a merged client, in a filed year only once it is reopened', async () => {
  const [from, into] = ['Fern Co', 'Moss Labs'].map((name) => ({ id: clientIdOf(name), name }));
  await user.save({ profiles: [makeRow('profiles')], clients: [from, into] });
  await user.take(checking(['03-05', 'FERN CO', 3000], ['06-01', 'MOSS LABS', 1000]));
  await record('1099-NEC', 'Fern Co', '4000');
  await user.save(fileYear(inputOf(user)));

  await user.save(mergeClients(user.books(), { from: from.id, into: into.id }, NOW));
  expect(receivedForms(inputOf(user))).toMatchObject([{ books_cents: 300_000 }]);
  expect(awaitedForms(inputOf(user))).toEqual([]);

  await user.save(reopenYears(user.books(), [2026], NOW));
  expect(receivedForms(inputOf(user))).toMatchObject([{ books_cents: 400_000 }]);
  expect(awaitedForms(inputOf(user))).toEqual([]);
});

test('a 1099-K stands beside gross sales, and a form from a stranger beside nothing', async () => {
  await user.take(
    stripe(
      ['03-02', 'Moss Labs', 1000, 30],
      ['04-02', 'Tarn', 500, 15],
      ['04-09', 'Tarn', -500, 0, 'refund'],
    ),
  );
  await record('1099-K', 'Stripe', '1500');
  await record('1099-NEC', 'Quarry Print', '800');
  expect(receivedForms(inputOf(user))).toMatchObject([
    { books_cents: 150_000, difference_cents: 0 },
    { books_cents: 0, hint: expect.stringContaining('missing from the books') },
  ]);
});

async function payContractors(...steps) {
  for (const step of steps) await user.take(step);
  await user.save(
    editRows(user.rows(), () => ({ category_id: CATEGORY_IDS.contractors, reviewed: true })),
  );
}
const needed = (year = 2026) => formsToSend(inputOf(user, { year })).needed;

test.each([
  ['Zelle', true, checking(['03-02', 'Zelle payment to Bram Ostrevale JPM99h53wsg2', -2000])],
  ['a check', true, typed('03-02', 'Bram Ostrevale', -2000, 'check')],
  ['a cent too little', false, typed('03-02', 'Bram Ostrevale', -1999.99, 'cash')],
  ['a credit card', false, card(['03-02', 'OSTREVALE STUDIO', -2000])],
  ['a debit card', false, checking(['03-02', 'CHECKCARD 0302 OSTREVALE STUDIO', -2000])],
  ['PayPal', false, checking(['03-02', 'PAYPAL INST XFER OSTREVALE WEB ID: PAYPALSI77', -2000])],
  ['Upwork', false, typed('03-02', 'Upwork', -2000, 'bank')],
])('work paid by %s needs a form: %s', async (_way, needsForm, step) => {
  await payContractors(step);
  expect(needed().length).toBe(Number(needsForm));
});

test('each year has its own threshold and deadline, and only direct payments count toward it', async () => {
  const pay = (day, method) => typed(day, 'Bram', -1200, method);
  await payContractors(
    pay('2025-03-02', 'bank'),
    pay('03-02', 'bank'),
    pay('08-02', 'card'),
    checking(['10-01', 'CHECK 1042', -900]),
  );
  expect(formsToSend(inputOf(user, { year: 2025 }))).toMatchObject({
    due_date: '2026-02-02',
    needed: [{ direct_cents: 120_000 }],
  });
  expect(formsToSend(inputOf(user))).toMatchObject({
    due_date: '2027-02-01',
    needed: [],
    unnamed: [{ cents: 90_000 }],
  });
});

test.each([
  ['corporation', 0],
  ['abroad', 0],
  ['attorney', 1],
])('a contractor of the kind %s gets %i forms', async (kind, count) => {
  await payContractors(typed('03-02', 'Bram', -5000, 'bank'));
  await user.save(answerContractor(needed()[0].contractor, 2026, { kind }));
  expect(needed()).toHaveLength(count);
});

test('the checklist names what is open, and the books tick it off', async () => {
  const open = () =>
    checklistOf(inputOf(user), worksheetOf(inputOf(user))).flatMap(({ key, isDone }) =>
      isDone ? [] : key,
    );
  expect(open()).toEqual([]);

  await payContractors(typed('03-02', 'Bram', -5000, 'bank'));
  await user.take(checking(['06-01', 'FERN CO', 40_000]));
  await user.save({
    clients: [{ id: clientIdOf('Fern Co'), name: 'Fern Co' }],
    trips: [makeRow('trips')],
    entries: [makeRow('entries', { category_id: CATEGORY_IDS.homeRent })],
  });
  expect(open()).toEqual([
    'accounts',
    'entries',
    'received',
    'to_send',
    'vehicle',
    'home_office',
    'payments',
  ]);

  await record('1099-NEC', 'Fern Co', '40000');
  await user.file('FERN', CATEGORY_IDS.clientWork);
  await user.save(answerContractor(needed()[0].contractor, 2026, { isSent: true }));
  expect(open()).toEqual(['accounts', 'vehicle', 'home_office', 'payments']);
});
