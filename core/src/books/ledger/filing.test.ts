import { readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';

import { beforeYouPay, CATEGORY_IDS, clientIdOf } from '..';
import { csv } from '../../files/testing/files';
import { readText } from '../../files/testing/statements';
import { finish, sumOf } from '../../model';
import { makeRow } from '../../testing';
import { importChanges, storable } from '../imports';
import { dropRules, fileRows } from '../review';
import { card, checking, newId, NOW, openBookkeeper, TODAY } from '../testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

const MONEY = { income: [5000, 0], expense: [0, 5000], refund: [0, -5000], transfer: [0, 0] };

test.each([
  ['PURCHASE RETURN AUTHORIZED ON 03/14 MARLOW GOODS', 'refund', 50, checking],
  ['MARLOW GOODS 03/14 #000123 REFUND', 'refund', 50, checking],
  ['Zelle payment from BO LEE for tax return Conf#12', 'income', 50, checking],
  ['ACH DEPOSIT FROM PELLAM SAVINGS BANK VENDOR PMT', 'income', 50, checking],
  ['Deposit from VAULT MEDIA', 'income', 50, checking],
  ['ALLY BANK DES:$TRANSFER ID:123', 'transfer', 50, checking],
  ['HOME DEPOT ONLINE PMT', 'transfer', -50, checking],
  ['RECURRING PAYMENT AUTHORIZED ON 03/14 ADOBE CC', 'expense', -50, checking],
  ['ACH DEBIT HAPPY RETURNS TAX SERVICE', 'expense', -50, checking],
  ['AMAZON MKTPLACE PMTS', 'refund', 50, card],
  ['ATT*BILL PAYMENT', 'refund', 50, card],
])('"%s" counts as %s', async (text, meaning, dollars, layout) => {
  await user.take(layout(['03-14', text, dollars]));
  expect(user.money()).toEqual(MONEY[meaning]);
});

test('until it is filed, money in is its client’s income unless it reads as private, and money out is no expense', async () => {
  await user.save({ clients: [{ id: clientIdOf('Fern Co'), name: 'Fern Co' }] });
  await user.take(
    checking(
      ['03-02', 'FERN CO PAYABLES', 900],
      ['03-03', 'PELLAM CITY DIRECT DEP', 2000],
      ['03-04', 'MARLOW GOODS', -70],
    ),
  );
  expect(user.year()).toMatchObject({
    income_cents: 90_000,
    expense_cents: 0,
    unfiled: { count: 3, in_cents: 290_000, out_cents: 7000 },
    clients: [{ name: 'Fern Co', paid_cents: 90_000 }],
  });
});

test('rules file lines whenever they were imported, but never a payment of tax', async () => {
  const rules = ['inkloom', 'irs'].map((contains) =>
    makeRow('rules', { contains, business_pct: 50 }),
  );
  await user.add('Bank', csv('2026-04-15,IRS USATAXPYMT,-3000.00', '2026-04-16,INKLOOM 42,-20.00'));
  await user.save({ rules });
  expect([user.totals(), user.row('IRS').reviewed, user.books().entries]).toEqual([
    [0, 1000],
    false,
    [],
  ]);

  await user.save(dropRules(user.books(), [rules[0]], NOW));
  expect([user.totals(), user.row('INKLOOM').filed_by]).toEqual([[0, 1000], 'user']);
});

test('a refund is filed as its purchase is', async () => {
  await user.take(
    card(['03-02', 'TESSALY CAMERA NEW YORK', -400], ['03-20', 'TESSALY CAMERA RETURN', 150]),
  );
  await user.file('NEW YORK', CATEGORY_IDS.equipment, { business_pct: 80 });
  expect([user.totals(), user.year().unfiled.count]).toEqual([[0, 20_000], 0]);
});

/** Imports lines that a reader could have given, with what the user confirmed about them. */
async function addLines(lines, more = {}) {
  const [plain] = readText(csv('2026-03-02,Sale,100.00'), { kind: 'bank' }).statements;
  const statement = { ...plain, lines: lines.map((line) => ({ ...plain.lines[0], ...line })) };
  const upload = {
    statement: finish(storable(statement)),
    into: { name: 'Shop' },
    file_name: '',
    layout: '',
    mapping: {},
    ...more,
  };
  await user.save(importChanges(user.books(), upload, { now: NOW, newId }));
}

test('a sale’s tax is no income, before it is filed or after', async () => {
  await addLines([{ tax_cents: 800 }]);
  const before = user.year();
  const category = user.books().categories.find(({ id }) => id === CATEGORY_IDS.productSales);
  await user.save(fileRows(user.rows(), { category, business_pct: 100 }));
  for (const year of [before, user.year()])
    expect(year).toMatchObject({ in_cents: 10_800, income_cents: 10_000 });
  expect(user.year().rows).toMatchObject([{ category: 'Product sales', filed: true }]);
});

test('another tool’s filing stands once its categories are mapped', async () => {
  const filed = (amount_cents, category, business_pct) => ({
    amount_cents,
    filing: { category, business_pct, client: '', refund: false },
  });
  const tool_categories = [{ name: 'Apps', category_id: CATEGORY_IDS.software }];
  await addLines([filed(-1000, 'Apps', 60), filed(5000, '', 0), filed(-700, 'Unknown', 100)], {
    tool_categories,
  });
  expect([user.totals(), user.year().unfiled.out_cents]).toEqual([[0, 600], 700]);
});

test('a designer’s year counts each dollar as it truly is, and asks nothing', async () => {
  const read = (name) =>
    readFileSync(new URL(`fixtures/designer/${name}.csv`, import.meta.url), 'utf8');
  for (const [name, kind] of Object.entries({
    checking: 'bank',
    card: 'card',
    stripe: 'processor',
  }))
    await user.add(name, read(name), kind);

  const truth = read('truth')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => row.split(','));
  const isMoved = (cells) =>
    /^(transfer|payout)/.test(cells.at(-1)) || cells[2].includes('NAME:STRIPE');
  const counted = truth.filter((cells) => cells[0] !== 'stripe' && !isMoved(cells));
  const rows = user
    .year()
    .rows.filter(({ account, transfer }) => account !== 'stripe' && !transfer);
  expect([rows.length, sumOf(rows, ({ cents }) => cents)]).toEqual([
    counted.length,
    sumOf(counted, (cells) => Math.round(cells.at(-2) * 100)),
  ]);
  expect(user.year().expense_cents).toBe(61_660);
  expect(beforeYouPay(user.books().ledger, 2026, TODAY)).toMatchObject([
    { kind: 'missing_months', account: { name: 'stripe' }, missing: [1], partial: [] },
    { kind: 'unfiled' },
  ]);
});
