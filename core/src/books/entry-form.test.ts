import { describe, expect, test } from 'vitest';

import { makeBooks, makeRow } from '../testing';
import { CATEGORY_IDS } from './default-categories';
import {
  blankEntryValues,
  duplicateValues,
  entryFormSchema,
  entryValues,
  withoutArchived,
} from './entry-form';
import { entryChanges } from './save-entry';

const { clientWork, meals, office, uncategorizedExpense } = CATEGORY_IDS;
const NOW = '2026-03-20T15:00:00.000Z';

const typed = (fields) => ({
  ...blankEntryValues('expense', '2026-03-20'),
  amount: '100',
  category_id: office,
  ...fields,
});
const part = (amount, category_id = office) => ({ amount, category_id, business_pct: '100' });

const problems = (values) =>
  entryFormSchema
    .safeParse(values)
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

const save = (values, books = makeBooks(), opened = undefined) =>
  entryChanges(entryFormSchema.parse(values), {
    books,
    opened,
    now: NOW,
    newId: () => crypto.randomUUID(),
  });

function edit(fields, change, rows = {}) {
  const books = makeBooks({ entries: [makeRow('entries', fields)], ...rows });
  const [opened] = books.ledger.rows;
  return { opened, ...save({ ...entryValues(opened, books), ...change }, books, opened) };
}

test.each([
  ['1,250', 125_000],
  ['$19.99', 1999],
  [' 12.4 ', 1240],
  ['999,999.99', 99_999_999],
])('%j is saved as %i cents', (amount, cents) => {
  expect(save(typed({ amount })).entries[0].amount_cents).toBe(cents);
});

test.each([
  [{ amount: '' }, 'amount: Enter an amount'],
  [{ amount: '0' }, 'amount: Must be more than $0'],
  [{ amount: '-5' }, 'amount: Must be more than $0'],
  [{ amount: '1,000,000' }, 'amount: Must be at most $999,999.99'],
  [{ amount: '1,2,5' }, 'amount: Enter an amount like 1,250.00'],
  [{ date: '2026-02-30' }, 'date: Enter a valid date'],
  [{ category_id: '' }, 'category_id: Choose a category'],
  [{ business_pct: '120' }, 'business_pct: Must be from 0 to 100%'],
  [{ splits: [part('60'), part('30')] }, 'splits: $10.00 left to assign'],
  [{ splits: [part('60'), part('40.01')] }, 'splits: $0.01 over the amount'],
  [{ splits: [part('60'), part('40', '')] }, 'splits.1.category_id: Choose a category'],
])('%j is refused at its field', (fields, problem) => {
  expect(problems(typed(fields))).toEqual([problem]);
});

test('the fields that a split hides do not hold up its save', () => {
  const values = typed({
    category_id: '',
    business_pct: '',
    splits: [part('60', meals), part('40')],
  });
  expect(save(values).entries[0]).toMatchObject({
    category_id: meals,
    splits: [{ amount_cents: 6000 }, { amount_cents: 4000 }],
  });
});

test('an edit changes no other field, and keeps the rev that was opened', () => {
  const { opened, entries } = edit(
    {
      rev: 'opened',
      vendor: 'Paper Depot',
      business_pct: 33.33,
      refund: true,
      account: 'Checking',
      import_key: 'key',
      client_id: crypto.randomUUID(),
      receipt_id: crypto.randomUUID(),
    },
    { note: 'Ink' },
  );
  expect(entries).toEqual([{ ...opened.entries[0], note: 'Ink' }]);
});

test('an imported entry leaves the review once it has a category', () => {
  const waiting = { reviewed: false, category_id: uncategorizedExpense };
  expect(edit(waiting, { note: 'Ask' }).entries[0].reviewed).toBe(false);
  expect(edit(waiting, { category_id: office }).entries[0].reviewed).toBe(true);
});

test('a payment to the IRS goes on waiting for its quarter after an edit', () => {
  const waiting = { reviewed: false, vendor: 'IRS', category_id: CATEGORY_IDS.personalExpense };
  expect(edit(waiting, { note: 'Second quarter' }).entries[0].reviewed).toBe(false);
});

test('a duplicate is dated today, without the receipt, the invoice or the import', () => {
  const [receipt_id, invoice_id] = [crypto.randomUUID(), crypto.randomUUID()];
  const original = makeRow('entries', { vendor: 'Rent', receipt_id, invoice_id, import_key: 'k' });
  const [copy] = save(duplicateValues(original, makeBooks(), '2026-04-01')).entries;
  expect(makeRow('entries', copy)).toMatchObject({
    vendor: 'Rent',
    date: '2026-04-01',
    receipt_id: null,
    invoice_id: null,
    import_key: null,
  });
});

test('no new entry starts in an archived category, and an old one may stay in it', () => {
  const categories = makeBooks().categories.map((one) => ({ ...one, archived: one.id !== meals }));
  const start = (values, opened) => withoutArchived(values, { categories }, opened);

  expect(start(blankEntryValues('income', '2026-03-20')).category_id).toBe('');
  expect(start(typed({ splits: [part('60', meals), part('40')] })).splits).toEqual([
    part('60', meals),
    part('40', ''),
  ]);
  expect(start(typed(), makeRow('entries', { category_id: office })).category_id).toBe(office);
});

describe('the client', () => {
  const acme = makeRow('clients', { name: 'Acmé Corp' });
  const income = { type: 'income', category_id: clientWork };

  test('is found by its name in any spelling', () => {
    const changes = save(
      typed({ ...income, client: ' acme  corp' }),
      makeBooks({ clients: [acme] }),
    );
    expect(changes).toMatchObject({ entries: [{ client_id: acme.id }], clients: [] });
  });

  test('is created by a new name, as the same row on any device', () => {
    const { entries, clients } = save(typed({ ...income, client: 'Birch' }));
    expect(clients).toMatchObject([{ id: entries[0].client_id, name: 'Birch' }]);
    expect(save(typed({ ...income, client: 'BIRCH' })).clients[0].id).toBe(clients[0].id);

    const renamed = makeBooks({
      clients: [makeRow('clients', { id: clients[0].id, name: 'Ash' })],
    });
    expect(save(typed({ ...income, client: 'Birch' }), renamed).clients[0].id).not.toBe(
      clients[0].id,
    );
  });

  test('comes back from the archive when named again', () => {
    const clients = [{ ...acme, deleted_at: acme.updated_at }];
    expect(save(typed({ ...income, client: acme.name }), makeBooks({ clients }))).toMatchObject({
      entries: [{ client_id: acme.id }],
      clients: [acme],
    });
  });

  test('stays the same one when another has its name', () => {
    const twin = makeRow('clients', { name: acme.name });
    const { entries } = edit(
      { ...income, client_id: twin.id },
      { note: 'Paid' },
      { clients: [acme, twin] },
    );
    expect(entries[0].client_id).toBe(twin.id);
  });

  test.each([{ client: '' }, { type: 'expense', category_id: office }])(
    'goes with %j',
    (change) => {
      const { entries } = edit({ ...income, client_id: acme.id }, change, { clients: [acme] });
      expect(entries[0].client_id).toBeNull();
    },
  );
});

test('a new receipt is saved with the entry, and the one that it replaces is deleted', () => {
  const [old, new_receipt] = [makeRow('receipts'), { id: crypto.randomUUID(), image_key: 'new' }];
  const { entries, receipts } = edit({ receipt_id: old.id }, { new_receipt }, { receipts: [old] });
  expect(entries[0].receipt_id).toBe(new_receipt.id);
  expect(receipts).toEqual([new_receipt, { ...old, deleted_at: NOW }]);
});
