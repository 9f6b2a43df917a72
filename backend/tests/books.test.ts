import { afterAll, describe, expect, test } from 'vitest';

import {
  card,
  checking,
  checkMoneyCase,
  CHIEF_CASES,
  NOW,
  ordersOf,
  rowsOfStep,
} from '@bookkeeping/core/books/testing';

import { formWith, startTestServer } from '../testing';

const server = await startTestServer({ now: NOW });
afterAll(server.stop);

const upload = (user, { text, ...query }) =>
  user.post(`/imports?${new URLSearchParams(query)}`, formWith(text));

function scriptFor(user) {
  async function take(step) {
    if (step.import) return (await upload(user, step.import)).body.import_ids[0];
    const tables = Object.entries(rowsOfStep(step));
    const changes = tables.map(([table, rows]) => [
      table,
      rows.map((row) => ({ ...row, updated_at: NOW })),
    ]);
    return user.post('/sync', { changes: Object.fromEntries(changes) });
  }
  return {
    take,
    undo: (id) => user.delete(`/imports/${id}`),
    summaryOf: async (year) => (await user.get(`/books/${year}`)).body,
  };
}

describe('through the API, in every order', () => {
  test.each(CHIEF_CASES)('$name', async (moneyCase) => {
    for (const order of ordersOf(moneyCase.steps))
      await checkMoneyCase(moneyCase, order, scriptFor(await server.signUp()));
  });
});

test('a year comes with its rows, accounts and totals, a page at a time', async () => {
  const user = await server.signUp();
  await upload(user, {
    ...checking(['03-14', 'FERN CO PAYABLES', 900], ['04-20', 'INKLOOM', -20]).import,
    use: 'business',
  });

  expect((await user.get('/books/2026?limit=1')).body).toMatchObject({
    income_cents: 90_000,
    expense_cents: 0,
    out_cents: 2000,
    next_offset: 1,
    rows: [
      {
        date: '2026-03-14',
        cents: 90_000,
        account: 'Checking',
        name: 'Fern Co',
        transfer: false,
        filed: false,
      },
    ],
    accounts: [
      {
        name: 'Checking',
        kind: 'bank',
        use: 'business',
        missing_months: [1, 2, 5, 6, 7, 8, 9, 10, 11, 12],
        balanced: null,
      },
    ],
  });
  expect((await user.get('/books/2026?offset=1')).body).toMatchObject({
    next_offset: null,
    rows: [{ cents: -2000 }],
  });
  expect((await user.get('/estimate/2026')).body.to_date.income_cents).toBe(90_000);
});

test('a waiting row comes with its group and its suggestion', async () => {
  const user = await server.signUp();
  const { import: file } = card(
    ['03-04', 'ADOBE *CREATIVE CLOUD', -70],
    ['03-05', 'SAFEWAY #12', -40],
    ['03-06', 'TESSALY GOODS', -900],
    ['04-04', 'ADOBE INC', -70],
  );
  await upload(user, { ...file, use: 'mixed' });

  const { rows } = (await user.get('/books/2026')).body;
  expect(rows.map((row) => row.suggested_business_pct)).toEqual([100, 0, null, 100]);
  expect(rows.map(({ group }) => group === rows[0].group)).toEqual([true, false, false, true]);
  expect((await user.get('/books/2026?offset=1&limit=2')).body.rows).toEqual(rows.slice(1, 3));
});

test('the order of dates and the signs can be given', async () => {
  const user = await server.signUp();
  const { text } = checking(['03-04', 'INKLOOM', 20]).import;
  await upload(user, { text, account: 'Plain', kind: 'bank' });
  await upload(user, {
    text,
    account: 'Told',
    kind: 'bank',
    date_order: 'day_first',
    flip_signs: 'true',
  });
  expect((await user.get('/books/2026')).body.rows).toMatchObject([
    { date: '2026-03-04', cents: 2000 },
    { date: '2026-04-03', cents: -2000 },
  ]);
});

test('a file that cannot be read is refused with its cause, and stores nothing', async () => {
  const user = await server.signUp();
  const refused = await upload(user, { account: 'Checking', text: ' ' });
  expect([refused.status, refused.body.error.message]).toEqual([422, 'This file is empty.']);
  expect(
    (await upload(user, { ...card(['03-04', 'INKLOOM', -20]).import, account: ' ' })).status,
  ).toBe(400);
  expect(Object.keys((await user.get('/sync')).body.changes)).toEqual(['categories']);
});

test('only its owner can undo an import, and can try again', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const [id] = (await upload(owner, card(['03-04', 'INKLOOM', -20]).import)).body.import_ids;
  const statuses = [];
  for (const user of [other, owner, owner])
    statuses.push((await user.delete(`/imports/${id}`)).status);
  expect([statuses, (await owner.get('/books/2026')).body.accounts]).toEqual([[404, 204, 204], []]);
});
