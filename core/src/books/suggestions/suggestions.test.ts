import { describe, expect, test } from 'vitest';

import { acceptSuggestions, searchGroups, suggestedBusinessPct } from '.';
import { CATEGORY_IDS, editRow } from '..';
import { makeBooks, makeRow } from '../../testing';
import { fileRows } from '../review';
import { booksOf, groupsOf, keyOf, suggested, times, withMonth } from './testing/month';
import { imported, saved } from './testing/outcome';

function filed(books, key, which = () => true, business_pct = 100) {
  const category = books.categories.find(({ id }) => id === CATEGORY_IDS[key]);
  const rows = books.ledger.rows.filter((row) => !row.reviewed && which(row));
  return saved(books, fileRows(rows, { category, business_pct }));
}
const costing = (dollars) => (row) => row.amount_cents === dollars * 100;

describe('in a mixed account', () => {
  test.each([
    ['PELLAM SCHOOLS DIRECT DEP PPD ID: 1', 1900, 'income', 'personalIncome'],
    ['AGRI TREAS 310 FED SAL', 1900, 'income', 'personalIncome'],
    ['OR UNEMPLOYMENT PPD ID: 1', 400, 'income', 'personalIncome'],
    ['OR CHILD SUPPORT PPD ID: 1', 300, 'income', 'personalIncome'],
    ['VANGUARD SELL INVESTMENT PPD ID: 1', 2500, 'income', 'personalIncome'],
    ['UPSTART NETWORK DES:UPST LOANS', 6000, 'income', 'personalIncome'],
    ['STATE FARM DES:CLAIM PMT ID:1043 PPD', 3100, 'income', 'personalIncome'],
    ['STATE FARM DES:ACCTS PAY ID:1043', 3100, 'income', 'ask'],
    ['AETNA HCCLAIMPMT', 310, 'income', 'ask'],
    ['Incoming Wire ESTATE OF MAUD SAMPLETON', 12_000, 'income', 'ask'],
    ['Deposit from Rainy Day XXXXXXX2210', 400, 'income', 'transferIn'],
    ['VANGUARD DENTAL PAYMENTS', 800, 'income', 'clientWork'],
    ['ROBINHOOD BAKERY PAYMENTS', 800, 'income', 'clientWork'],
    ['WEALTHFRONT PAYABLES CCD ID: 1', 800, 'income', 'ask'],
    ['HARBOR PR PAYMENT', 800, 'income', 'ask'],
    ['THE GIFT HORSE LLC PAYMENTS', 800, 'income', 'clientWork'],
    ['Zelle payment from IDA VANTERPOOL 2304118', 900, 'income', 'ask'],
    ['ACME PAYMENTS', 800, 'income', 'clientWork'],
    ['POSHMARK PAYMENTS', 80, 'income', 'ask'],
    ['VENMO CASHOUT PPD ID: 1', 300, 'income', 'ask'],
    ['AMAZON.COM SVCS PAYROLL PPD ID: 1', 1500, 'income', 'ask'],
    ['IRS USATAXPYMT', -2900, 'tax', 'personalExpense'],
    ['FRANCHISE TAX BO PAYMENTS', -700, 'tax', 'personalExpense'],
    ['ADOBE *CREATIVE CLOUD', -70, 'business', 'software'],
    ['ZOOM CAFE PELLAM OR', -20, 'rest', 'personalExpense'],
    ['CIGNA HEALTH INSURANCE PREMIUM', -480, 'household', 'healthPremiums'],
    ['SO CAL GAS       PAID SCGC', -40, 'household', 'homeUtilities'],
    ['GREYSTAR RENT', -1700, 'household', 'homeRent'],
    ['PELLAM MORTGAGE', -1700, 'household', 'personalExpense'],
    ['T-MOBILE PCS SVC', -60, 'household', 'ask'],
    ['CHEVRON 00629', -40, 'household', 'personalExpense'],
    ['TESSALY GOODS', -900, 'unclear', 'ask'],
    ['DEPT EDUCATION STUDENT LN', -300, 'rest', 'personalExpense'],
    ['TST* FERN & LADLE', -60, 'rest', 'personalExpense'],
    ['UBER *TRIP', -30, 'rest', 'personalExpense'],
    ['AMZN Mktp US*2K4', -80, 'rest', 'personalExpense'],
  ])('"%s" for %d is in the step %s, as %s', async (text, dollars, step, key) => {
    const [group] = await groupsOf(await booksOf([[text, dollars]]));
    expect([group.step, keyOf(group.suggestion)]).toEqual([step, key]);
  });

  test('a stray payer is asked about, unless it reads like a client', async () => {
    const books = await booksOf([
      ['FERN CO PAYABLES', 40_000],
      ['HAPPY MONEY FUNDING', 3000],
      ['QUILLMERE INV 12', 900],
    ]);
    expect(await suggested(books)).toEqual(['clientWork', 'ask', 'clientWork']);
  });

  test('a second, smaller rent may be a workplace’s', async () => {
    const books = await booksOf([
      ['GREYSTAR RENT', -1700],
      ['KESTREL PROPERTIES', -950],
    ]);
    expect(await suggested(books)).toEqual(['homeRent', 'ask']);
  });

  test('a laptop stands apart from its vendor’s small charges, also once those are filed', async () => {
    const books = await booksOf(times('APPLE.COM/BILL', -3, -3, -3, -3400));
    const [laptop, small] = await groupsOf(books);
    expect(laptop).toMatchObject({ total_cents: 340_000, isUnusual: true, suggestion: null });
    expect([small.rows.length, suggestedBusinessPct(small)]).toEqual([3, 0]);
    expect(await groupsOf(saved(books, acceptSuggestions([laptop, small])))).toMatchObject([
      { key: laptop.key, isUnusual: true },
    ]);
  });

  test('a crowd of payers and unknown vendors makes few questions, and hides no income', async () => {
    const letters = [...'bcdfghjklmnprstvwz'];
    let books = makeBooks();
    for (const [at, vowel] of [...'aeio'].entries()) {
      const rows = (wording, dollars) =>
        letters.map((letter, n) => [wording(`${letter}${vowel}xmoor`), dollars + n + at / 10]);
      books = await withMonth(
        books,
        at + 1,
        rows((name) => `Zelle payment from Ida ${name}`, 200),
      );
      books = await withMonth(
        books,
        at + 5,
        rows((name) => `${name} goods`, -400),
      );
    }
    const groups = await groupsOf(books);
    expect(groups.filter(({ suggestion }) => !suggestion)).toHaveLength(45);
    expect(groups.filter(({ type, suggestion }) => type === 'income' && suggestion)).toEqual([]);
  });
});

test.each([
  ['TST* FERN & LADLE', -60, 'meals'],
  ['AMZN Mktp US*2K4', -80, 'supplies'],
  ['TESSALY GOODS', -40, 'otherExpenses'],
  ['TESSALY GOODS', -900, 'ask'],
  ['NETFLIX.COM', -18, 'personalExpense'],
  ['Zelle payment from IDA VANTERPOOL 2304118', 900, 'clientWork'],
])('in a business account, "%s" for %d is %s', async (text, dollars, key) => {
  expect(await suggested(await booksOf([[text, dollars]], 'business'))).toEqual([key]);
});

test('the bank’s own category tells what an unknown vendor sells', async () => {
  const text =
    'Transaction Date,Post Date,Description,Category,Type,Amount,Memo\n01/20/2026,01/21/2026,TESSALY,Food & Drink,Sale,-140.00,';
  const [group] = await groupsOf(
    await imported([{ name: 'Card', kind: 'card', use: 'mixed', text }]),
  );
  expect([keyOf(group.suggestion), keyOf(group.ifBusiness)]).toEqual(['personalExpense', 'meals']);
});

test('a processor’s nameless sales are named after it', async () => {
  const text =
    'balance_transaction_id,created_utc,currency,gross,fee,net,reporting_category,description\ntxn_0000000000000000000000,2026-03-02 18:04:11,usd,850.00,24.95,825.05,charge,';
  const groups = await groupsOf(
    await imported([{ name: 'Stripe', kind: 'processor', use: 'mixed', text }]),
  );
  expect(groups.map((group) => [group.name, suggestedBusinessPct(group)])).toEqual([
    ['Stripe payments', 100],
  ]);
});

test('a vendor’s refunds are in its group, and its proposed transfers are not', async () => {
  const waiting = (fields) =>
    makeRow('entries', {
      vendor: 'Chase',
      category_id: CATEGORY_IDS.uncategorizedExpense,
      reviewed: false,
      ...fields,
    });
  const entries = [
    { amount_cents: 900 },
    { amount_cents: 200, refund: true },
    { amount_cents: 50_000, category_id: CATEGORY_IDS.transferOut },
  ].map(waiting);
  const groups = await groupsOf(makeBooks({ entries }));
  expect(groups.map((group) => [group.total_cents, keyOf(group.suggestion)])).toEqual([
    [700, 'otherExpenses'],
    [50_000, 'transferOut'],
  ]);
});

test('an archived category is never suggested', async () => {
  const books = await booksOf([['ADOBE *CREATIVE CLOUD', -70]]);
  const categories = books.categories.map((one) => ({
    ...one,
    archived: one.id === CATEGORY_IDS.software,
  }));
  expect(await suggested({ ...books, categories })).toEqual(['ask']);
});

describe('a habit', () => {
  test('is how the vendor is suggested next month, share and all', async () => {
    const january = filed(await booksOf([['STARBUCKS STORE 555', -6]]), 'meals', undefined, 60);
    const [group] = await groupsOf(
      await withMonth(january, 2, [['STARBUCKS #1209 PELLAM OR', -9]]),
    );
    expect([
      keyOf(group.suggestion),
      suggestedBusinessPct(group),
      group.step,
      group.isHabit,
    ]).toEqual(['meals', 60, 'business', true]);
  });

  test('makes a client of one who pays through a payroll', async () => {
    const january = filed(await booksOf([['HALLOWMERE PAYROLL', 900]]), 'clientWork');
    expect(await suggested(await withMonth(january, 2, [['HALLOWMERE PAYROLL', 950]]))).toEqual([
      'clientWork',
    ]);
  });

  test('is not turned by one exception, even the latest', async () => {
    const january = filed(
      filed(await booksOf(times('LYFT *RIDE', -11, -12, -13)), 'personalExpense', costing(13)),
      'travel',
    );
    expect(await suggested(await withMonth(january, 2, [['LYFT *RIDE', -14]]))).toEqual(['travel']);
  });

  test('that goes both ways becomes a question', async () => {
    const january = filed(
      filed(await booksOf(times('LYFT *RIDE', -11, -12)), 'personalExpense', costing(12)),
      'travel',
    );
    expect(await suggested(await withMonth(january, 2, [['LYFT *RIDE', -14]]))).toEqual(['ask']);
  });

  test('does not come from a row that was picked out of its vendor’s', async () => {
    const books = await booksOf(times('AMZN Mktp US*2K4', -21, -22, -23));
    expect(await suggested(filed(books, 'supplies', costing(21)))).toEqual(['personalExpense']);
  });

  test('comes from typed entries, except for everyday vendors', async () => {
    const entries = ['Amazon', 'Inkloom'].map((vendor) => makeRow('entries', { vendor }));
    const books = await withMonth(makeBooks({ entries }), 1, [
      ['AMZN Mktp US*2K4', -30],
      ['INKLOOM.COM', -20],
    ]);
    expect(await suggested(books)).toEqual(['office', 'personalExpense']);
  });

  test.each(['personalIncome', 'transferIn'])(
    'never comes from rows that name nobody, filed as %s',
    async (key) => {
      const january = filed(
        await booksOf(times('REMOTE ONLINE DEPOSIT # 1', 900, 800, 700)),
        key,
        (row) => !costing(800)(row),
      );
      expect(await suggested(january)).toEqual(['clientWork']);
      const february = await withMonth(filed(january, key), 2, [
        ['REMOTE ONLINE DEPOSIT # 1', 850],
      ]);
      expect(await suggested(february)).toEqual(['clientWork']);
    },
  );
});

test("a row with a receipt is asked about, apart from its vendor's private ones", async () => {
  const books = await booksOf(times('SAFEWAY #12', -40, -45, -50));
  const row = books.ledger.rows.find(costing(45));
  const scanned = saved(books, editRow(row, { receipt_id: makeRow('receipts').id }));
  expect(await groupsOf(scanned)).toMatchObject([
    { step: 'unclear', suggestion: null, total_cents: 4500 },
    { step: 'rest', total_cents: 9000 },
  ]);
});

test.each([
  ['fuel', { name: 'Fuel', total_cents: 7000 }],
  ['chevron', { name: 'Fuel', total_cents: 3000 }],
  ['safeway', { vendor: 'Safeway', total_cents: 9500 }],
  ['safeway 45', { vendor: null, total_cents: 4500 }],
])('searching the waiting rows for "%s" leaves only what it finds', async (query, found) => {
  const books = await booksOf([
    ...times('SAFEWAY #12', -45, -50),
    ['CHEVRON 0091', -30],
    ['SHELL OIL 5744', -40],
  ]);
  expect(searchGroups(await groupsOf(books), [], query)).toMatchObject([found]);
});
