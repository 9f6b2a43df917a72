import { beforeEach, expect, test } from 'vitest';

import { fileAnswers, giveToClient, incomeWithoutClient } from '.';
import { CATEGORY_IDS, clientIdOf, clientNamed } from '..';
import { clientYears, editedClient, mergeClients } from '../../invoices';
import { yearRange } from '../../model';
import { checking, NOW, openBookkeeper, paid, platform, TODAY } from '../testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const filingUnder = (key) => ({
  category: user.books().categories.find(({ id }) => id === CATEGORY_IDS[key]),
  business_pct: 100,
});
const moneyIn = () => user.rows().filter(({ type }) => type === 'income');
const fileAll = (key = 'clientWork') =>
  user.save(fileAnswers(user.books(), [{ rows: moneyIn(), filing: filingUnder(key) }]));
const give = (rows, name, filing?) =>
  user.save(giveToClient(user.books(), rows, clientNamed(user.books().clients, name), filing));

const clients = () =>
  clientYears(user.books(), { year: 2026, today: TODAY, thresholdCents: 200_000 }).map(
    ({ client, paid_cents, owesForm }) =>
      `${client.name} ${paid_cents / 100}${owesForm ? ' 1099' : ''}`,
  );
const unassigned = () =>
  incomeWithoutClient(user.books(), yearRange(2026)).map(({ income_cents }) => income_cents / 100);

test('filing pay for work makes a client of each named payer, and of no processor', async () => {
  await user.take(
    checking(
      ['02-02', 'ACH DEPOSIT NORTHLIGHT MEDIA', 2000],
      ['03-02', 'ACH DEPOSIT NORTHLIGHT MEDI', 500],
      ['03-04', 'Zelle payment from IDA VANTERPOOL BACr0143vbjc', 2400],
      ['03-05', 'MOBILE DEPOSIT', 700],
      ['03-06', 'STRIPE TRANSFER ST-X1Y2', 333],
    ),
  );
  await user.take(platform(['08-03', 'Sable Coffee', 3500, 100]));
  expect(unassigned()).toEqual([3500, 2400, 2000, 700, 500, 333]);

  await fileAll();
  expect(clients()).toEqual([
    'Ida Vanterpool 2400',
    'Northlight Media 2500 1099',
    'Sable Coffee 3500',
  ]);
  expect(unassigned()).toEqual([700, 333]);
});

test.each(['personalIncome', 'productSales'])('money filed as %s makes no client', async (key) => {
  await user.take(checking(['02-02', 'Zelle payment from IDA VANTERPOOL', 40]));
  await fileAll(key);
  expect(clients()).toEqual([]);
});

test('a client who was added first gets the deposits in their name, with no edit', async () => {
  await user.save({ clients: [{ id: clientIdOf('Fern Studio'), name: 'Fern Studio' }] });
  await user.take(checking(['02-02', 'ACH DEPOSIT FERN STUDIO', 2500]));
  expect(clients()).toEqual(['Fern Studio 2500 1099']);
  await fileAll();
  expect(clients()).toEqual(['Fern Studio 2500 1099']);
});

test('a check is filed and given to its client at once, and the next check is not', async () => {
  await user.take(checking(['03-05', 'MOBILE DEPOSIT', 700]));
  await give(moneyIn(), 'Echo Arts', filingUnder('clientWork'));
  await user.take(checking(['04-05', 'MOBILE DEPOSIT', 90], ['04-06', 'MOBILE DEPOSIT', 80]));
  expect([clients(), unassigned()]).toEqual([['Echo Arts 700'], [90, 80]]);
  expect(moneyIn().filter(({ reviewed }) => reviewed)).toHaveLength(1);
});

test.each([
  ['all of its rows', 2, 'Echo Arts 700'],
  ['only some', 1, 'Echo Arts 100'],
])("a payer's name follows to the client only with %s", async (_, count, total) => {
  await user.take(checking(['03-05', 'PELLAM AGENCY', 100], ['03-20', 'PELLAM AGENCY', 100]));
  await give(moneyIn().slice(0, count), 'Echo Arts');
  await user.take(checking(['04-05', 'PELLAM AGENCY', 500]));
  expect(clients()).toEqual([total]);
});

test('a renamed client keeps their deposits', async () => {
  await user.take(checking(['03-05', 'QLMR HOLDINGS', 900]));
  await fileAll();
  await user.save({ clients: [editedClient(user.books().clients[0], { name: 'Quillmere' })] });
  expect(clients()).toEqual(['Quillmere 900']);
});

test('merged clients share their income, their invoices and their later deposits', async () => {
  await user.take(paid('1', 'Fern Studio', 1500, '01-05', '01-20'));
  await user.take(checking(['03-05', 'QLMR HOLDINGS', 900]));
  await fileAll();
  const into = user.row('QLMR').client_id;

  await user.save(mergeClients(user.books(), { from: clientIdOf('Fern Studio'), into }, NOW));
  await user.take(checking(['07-05', 'ACH DEPOSIT FERN STUDIO', 100]));
  expect(clients()).toEqual([expect.stringMatching(/^qlmr holdings 2500 1099$/i)]);
  expect(user.books().invoices).toMatchObject([{ client_id: into }]);
});
