import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { differenceDescriber, incomeByPayer } from '.';
import {
  answerQuestion,
  CATEGORY_IDS,
  clientIdOf,
  DEFAULT_CATEGORIES,
  deleteRows,
  differencesIn,
  editRow,
  filedYearsChangedBy,
  monthlyTotals,
  partRow,
  reopenYears,
} from '../books';
import { importUnattended, undoImport } from '../books/imports';
import {
  bookkeeperOf,
  card,
  checking,
  newId,
  NOW,
  openBookkeeper,
  rowsOfStep,
  stripe,
  TODAY,
  typed,
  uploadOf,
} from '../books/testing';
import { live } from '../model';
import { viewableYears } from '../planning';
import { deductionsReport, mileageReport, profitAndLoss, reportCsv } from '../reports';
import {
  amountsOwed,
  answerFor,
  breakdownOf,
  fileYear,
  nextPayments,
  paymentDueIn,
  paymentReminders,
  settingsChanges,
  waysToPay,
  worksheetOf,
} from '../tax';
import { BUNDLED_TABLES } from '../tax/tables';
import { makeRow } from '../testing';
import { inputOf } from './testing';
import { twoDevices } from '../testing/two-devices';

/** Every figure of 2026 that a screen, a report or the API shows. */
function figuresOf(user, more) {
  const input = inputOf(user, more);
  const worksheet = worksheetOf(input);
  const { in_cents, out_cents, income_cents, expense_cents, rows, clients } = user.year();
  const amountsOnly = (key, value) => (['status', 'filed_on'].includes(key) ? undefined : value);
  return {
    worksheet: JSON.parse(JSON.stringify([worksheet, breakdownOf(worksheet)], amountsOnly)),
    reports: [profitAndLoss, deductionsReport, mileageReport].map((report) =>
      reportCsv(report(input)).split('\r\n').sort(),
    ),
    months: monthlyTotals(input.books, 2026, TODAY),
    payers: incomeByPayer(input).map((payer) => payer.income_cents),
    clients: clients.filter(({ paid_cents }) => paid_cents),
    totals: [in_cents, out_cents, income_cents, expense_cents],
    rows: rows.map(({ date, cents, category, business_pct }) => [
      date,
      cents,
      category,
      business_pct,
    ]),
  };
}

const importing = (step) => (books) =>
  importUnattended(books, uploadOf(step.import), { now: NOW, newId }).changes;
const pick = (items, at) => items[at % items.length];
const onOne = (itemsOf, change) => (books, at) => {
  const item = pick(itemsOf(books), at);
  return item ? change(item, at, books) : {};
};
const onRow = (change) => onOne((books) => books.ledger.rows, change);
const edited = (table, edit) =>
  onOne(
    (books) => live(books[table]),
    (row, at) => ({ [table]: [{ ...row, ...edit(at) }] }),
  );
const category = (id, edit) => (books) => ({
  categories: [{ ...books.categories.find((each) => each.id === id), ...edit }],
});

/** These may never ask to reopen the year, nor show as a difference. */
const ELSEWHERE = {
  'halve a category': category(CATEGORY_IDS.office, { deductible_pct: 50, schedule_line: '22' }),
  'make a category private': category(CATEGORY_IDS.software, { business: false, name: 'Apps' }),
  'make a category a car cost': category(CATEGORY_IDS.software, { car_cost: true }),
  'change a rule': edited('rules', () => ({ category_id: CATEGORY_IDS.personalExpense })),
  'delete a rule': edited('rules', () => ({ deleted_at: NOW })),
  'add a rule': () => ({ rules: [makeRow('rules', { contains: 'marlow' })] }),
  'add a client': () => ({ clients: [{ id: clientIdOf('Tarn Books'), name: 'Tarn Books' }] }),
  'type next year’s entry': () => rowsOfStep(typed('2027-01-02', 'Quarry Print', -75)),
  'answer for next year': (books) => settingsChanges(books, 2027, { children: 2 }),
  'write a note': onRow((row) => editRow(row, { note: 'Checked' })),
};

const TO_THE_YEAR = {
  'type an entry': (_books, at) => rowsOfStep(typed('07-01', 'Late receipt', -1 - at)),
  'change an amount': onRow((row) => editRow(row, { amount_cents: row.amount_cents + 100 })),
  'move a row to next year': onRow((row) => editRow(row, { date: '2027-01-05' })),
  'file a row': onRow((row) => editRow(row, { business_pct: 40 })),
  'delete a row': onRow((row) => deleteRows([row], NOW)),
  'import a late statement': importing(
    card(['11-02', 'HOSTWREN', -8], ['2027-01-03', 'INKLOOM', -20]),
  ),
  'undo an import': onOne(
    (books) => live(books.imports),
    ({ id }, _at, books) => undoImport(books, id, NOW),
  ),
  'add a trip': () => ({ trips: [makeRow('trips')] }),
  'change a trip': edited('trips', (at) => ({ miles: 11 + at })),
  'delete a payment': edited('tax_payments', () => ({ deleted_at: NOW })),
  'change an answer': (books, at) => settingsChanges(books, 2026, { wages_cents: 100_000 + at }),
};

const OTHERS = {
  'part a row': onRow((row) => partRow(row)),
  'answer a question': onOne(
    (books) => books.ledger.questions,
    (question) => answerQuestion(question, true),
  ),
  'import the processor': importing(stripe(['12-28', 'Moss Labs', 1000, 30])),
  'import January': importing(checking(['2027-01-05', 'PAPER DEPOT', -45])),
  'change the profile': edited('profiles', () => ({ filing_status: 'married_joint' })),
};

const PROFILE = makeRow('profiles');

async function startYear(user) {
  await user.save({
    profiles: [PROFILE],
    rules: [makeRow('rules', { contains: 'inkloom', category_id: CATEGORY_IDS.software })],
    trips: [makeRow('trips')],
    tax_payments: [makeRow('tax_payments')],
    ...settingsChanges(user.books(), 2026, {
      method: 'brackets',
      state: 'CA',
      home_office_sqft: 90,
    }),
  });
  const steps = [
    checking(
      ['02-02', 'TARN BOOKS PAYABLES', 60_000],
      ['03-02', 'INKLOOM', -20],
      ['04-04', 'MARLOW GOODS', -70],
      ['12-30', 'STRIPE TRANSFER', 970],
      ['12-31', 'QUARRY PRINT', -75],
      ['2027-01-04', 'FERN STUDIO', 900],
    ),
    typed('12-30', 'Fern Studio', 900, 'check'),
    typed('12-31', 'Paper Depot', -45),
  ];
  for (const step of steps) await user.take(step);
  return user;
}

const file = (user) => user.save(fileYear(inputOf(user)));

const LATER = {
  on: '2027-06-01',
  tables: BUNDLED_TABLES.map((year) => ({
    ...year,
    social_security_wage_base: 1_000,
    other_expenses_line: '27a',
    mileage_rates: [{ from: `${year.year}-01-01`, cents_per_mile: 99 }],
  })),
  states: {},
};

test('a filed year’s figures survive whatever two devices do later', async () => {
  const actions = { ...ELSEWHERE, ...TO_THE_YEAR, ...OTHERS };
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    device: fc.nat(1),
    at: fc.nat(20),
    syncs: fc.boolean(),
  });
  const survives = fc.asyncProperty(
    fc.array(step, { maxLength: 10, size: 'max' }),
    async (steps) => {
      const { phone, web, sync } = await twoDevices({ categories: DEFAULT_CATEGORIES }, PROFILE.id);
      const users = [await startYear(bookkeeperOf(phone.books)), bookkeeperOf(web.books)];
      await sync();
      const before = figuresOf(users[0]);
      // The other device knows nothing of this until the next sync.
      await file(users[0]);

      for (const { action, device, at, syncs } of steps) {
        await users[device].save(actions[action](users[device].books(), at));
        if (syncs) await sync();
      }
      await sync();
      for (const user of users) expect(figuresOf(user, LATER)).toEqual(before);

      const [ours, theirs] = users.map(({ books }) =>
        differencesIn(books(), 2026).map(differenceDescriber(books())),
      );
      expect(theirs).toEqual(ours);
      if (steps.some(({ action }) => action === 'add a trip')) expect(ours).not.toEqual([]);
    },
  );
  await fc.assert(survives, { numRuns: 40 });
}, 60_000);

describe('a save', () => {
  async function tried(action) {
    const user = await startYear(await openBookkeeper());
    await file(user);
    const changes = action(user.books(), 1);
    const asks = filedYearsChangedBy(user.books(), changes);
    await user.save(changes);
    return { user, asks, differs: differencesIn(user.books(), 2026).length > 0 };
  }

  test.each(Object.entries(TO_THE_YEAR))('to %s asks to reopen the year', async (_name, action) => {
    expect(await tried(action)).toMatchObject({ asks: [2026], differs: true });
  });

  test.each(Object.entries(ELSEWHERE))('to %s asks nothing', async (_name, action) => {
    expect(await tried(action)).toMatchObject({ asks: [], differs: false });
  });

  test('that has arrived can be taken back unasked, or counted by reopening', async () => {
    const { user } = await tried(TO_THE_YEAR['type an entry']);
    const [income, expenses] = user.totals();
    expect(user.year().differences).toMatchObject([{ filed: null, now: { cents: -200 } }]);
    expect(filedYearsChangedBy(user.books(), deleteRows([user.row('Late')], NOW))).toEqual([]);
    expect(
      filedYearsChangedBy(user.books(), editRow(user.row('MARLOW'), { note: 'Gift' })),
    ).toEqual([]);

    await user.save(reopenYears(user.books(), [2026], NOW));
    expect(user.totals()).toEqual([income, expenses + 200]);
    await file(user);
    expect(user.year()).toMatchObject({
      filed_on: TODAY,
      differences: [],
      expense_cents: expenses + 200,
    });
  });
});

test('a filed year asks for no payment, reminds of none, and is not where the app starts', async () => {
  const user = await startYear(await openBookkeeper());
  function asked() {
    const input = inputOf(user);
    const worksheet = worksheetOf(input);
    return {
      headline: answerFor(paymentDueIn(worksheet), TODAY).headline.replace(/\$\S+/, '$'),
      owed: amountsOwed(paymentDueIn(worksheet)).length + waysToPay(worksheet).length,
      isLate: [...worksheet.quarters, ...worksheet.state.quarters].some(
        ({ status }) => status === 'late',
      ),
      years: [nextPayments(input).next.year, viewableYears(input.books, TODAY).start],
      reminder: paymentReminders(input)[0]?.day,
      unpaid: nextPayments({ ...input, on: '2027-02-01' }).unpaid?.year,
    };
  }
  expect(asked()).toEqual({
    headline: 'Pay $ by January 15',
    owed: 4,
    isLate: true,
    years: [2026, 2026],
    reminder: '2027-01-14',
    unpaid: 2026,
  });
  await file(user);
  expect(asked()).toEqual({
    headline: '2026 is filed',
    owed: 0,
    isLate: false,
    years: [2027, 2027],
    reminder: '2027-04-08',
  });
});

test('a year is not filed before it is over, nor without its state’s tables', async () => {
  const user = await startYear(await openBookkeeper());
  expect(() => fileYear(inputOf(user, { states: {} }))).toThrow('still loading');
  await expect(user.save(fileYear(inputOf(user, { on: '2026-12-31' })))).rejects.toThrow(
    'once it is over',
  );
});
