import { describe, expect, test } from 'vitest';

import { answerQuestion, CATEGORY_IDS, DEFAULT_CATEGORIES } from '..';
import { markUnpaid, matchingDeposits, payWithDeposit, recordPayment } from '../../invoices';
import { live } from '../../model';
import { makeRow } from '../../testing';
import { twoDevices } from '../../testing/two-devices';
import {
  bookkeeperOf,
  card,
  checking,
  checkMoneyCase,
  MONEY_CASES,
  newId,
  typed,
} from '../testing';

/** Two devices that hear of each other only on `sync`. */
async function apart(rows = {}) {
  const { phone, web, sync } = await twoDevices({ categories: DEFAULT_CATEGORIES, ...rows });
  return { phone: bookkeeperOf(phone.books), web: bookkeeperOf(web.books), sync };
}

describe('with its steps on two devices that sync at the end', () => {
  test.each(MONEY_CASES)('$name', async (moneyCase) => {
    const { phone, web, sync } = await apart();
    await checkMoneyCase(moneyCase, moneyCase.steps, {
      take: (step) => [phone, web][moneyCase.steps.indexOf(step) % 2].take(step),
      undo: (id) => sync().then(() => web.undo(id)),
      async summaryOf(year) {
        await sync();
        const { clients, ...summary } = phone.year(year);
        expect([web.year(year), web.books().conflicts]).toMatchObject([summary, []]);
        return web.year(year);
      },
    });
  });
});

const CHARGE = card(['03-02', 'INKLOOM', -20]);

test('a typed entry on one device, and a receipt and a share on the other, are all kept', async () => {
  const { phone, web, sync } = await apart();
  const receipt_id = newId();
  for (const step of [typed('03-01', 'Inkloom', -20, 'card', 'For logos'), CHARGE])
    await phone.take(step);
  await web.take(CHARGE);
  await web.edit('INKLOOM', { receipt_id, business_pct: 60 });
  await sync();
  expect(phone.rows()).toMatchObject([
    { note: 'For logos', category_id: CATEGORY_IDS.office, receipt_id, business_pct: 60 },
  ]);
});

test('two devices that file one line, and answer one question, make one row of each', async () => {
  const { phone, web, sync } = await apart();
  for (const step of [CHARGE, typed('06-01', null, -8), card(['06-02', 'HOSTWREN', -8])])
    await phone.take(step);
  await sync();
  await phone.file('INKLOOM', CATEGORY_IDS.software);
  await web.edit('INKLOOM', { note: 'Yearly' });
  for (const user of [phone, web]) await user.save(answerQuestion(user.questions()[0], true));
  await sync();
  expect(web.row('INKLOOM')).toMatchObject({ category_id: CATEGORY_IDS.software, note: 'Yearly' });
  expect([web.books().links.length, web.books().conflicts]).toEqual([1, []]);
});

describe('an invoice', () => {
  const client = makeRow('clients', { name: 'Fern Studio' });
  const lines = [{ description: 'Work', qty: 1, unit_cents: 100_000 }];
  const rows = {
    clients: [client],
    invoices: [
      makeRow('invoices', { client_id: client.id, status: 'sent', lines, total_cents: 100_000 }),
    ],
  };
  const invoiceOn = (user) => user.books().invoices[0];
  const pay = (user, amount_cents) =>
    user.save(
      recordPayment(user.books(), invoiceOn(user), { day: '2026-03-02', amount_cents }, newId),
    );

  test('that one device marks paid and another links to its deposit has one payment', async () => {
    const { phone, web, sync } = await apart(rows);
    await pay(phone);
    await web.take(checking(['03-02', 'DEPOSIT', 1000]));
    await web.save(
      payWithDeposit(
        web.books(),
        invoiceOn(web),
        matchingDeposits(web.books(), invoiceOn(web))[0],
        newId,
      ),
    );
    await sync();
    expect([phone.totals(), live(phone.books().entries).length, phone.questions()]).toEqual([
      [100_000, 0],
      1,
      [],
    ]);
  });

  test('turns paid when two devices each record a part, and an edit that had not heard of that changes nothing', async () => {
    const { phone, web, sync } = await apart(rows);
    const opened = invoiceOn(phone);
    await pay(phone, 40_000);
    await pay(web, 60_000);
    await sync();
    await phone.save({ invoices: [{ ...opened, notes: 'Thank you' }] });
    await sync();
    expect([invoiceOn(web), web.totals()]).toMatchObject([
      { status: 'paid', notes: 'Thank you' },
      [100_000, 0],
    ]);

    await web.save(markUnpaid(web.books(), invoiceOn(web)));
    await sync();
    expect([invoiceOn(phone).status, phone.rows()]).toEqual(['sent', []]);
  });
});
