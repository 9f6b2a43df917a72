import { describe, expect, test } from 'vitest';

import {
  acceptSuggestions,
  applyRule,
  confirmTaxPayment,
  isIrsPayment,
  likelyPeriod,
  reviewList,
  ruleFor,
  vendorName,
  vendorRule,
} from '.';
import { CATEGORY_IDS, totalsOf } from '..';
import { live } from '../../model';
import { makeBooks, makeRow } from '../../testing';

const NOW = '2027-01-06T12:00:00.000Z';
const { software, travel, meals, transferOut, uncategorizedExpense } = CATEGORY_IDS;

const waiting = (vendor, fields = {}) =>
  makeRow('entries', { vendor, category_id: uncategorizedExpense, reviewed: false, ...fields });

function saved(books, changes) {
  const tables = Object.entries(changes).map(([table, drafts]) => [
    table,
    [
      ...books[table].filter(({ id }) => !drafts.some((draft) => draft.id === id)),
      ...drafts.map((draft) => makeRow(table, draft)),
    ],
  ]);
  return { ...books, ...Object.fromEntries(tables) };
}

describe('rules', () => {
  test.each([
    ['CHECKCARD 0304 TST* FERN & LADLE PELLAM OR', 'Fern & Ladle'],
    ['PURCHASE AUTHORIZED ON 03/04 SHELL OIL 57444 PORTLAND OR', 'Shell Oil'],
    ['ADOBE *CREATIVE CLD 408-536-6000 CA', 'Adobe'],
    ["SQ *JOE'S CAFÉ #12", "Joe's Café"],
    ['DEPOSIT FERN CO', 'Fern Co'],
    ['ZOOM.US 888-799-9666 CA', 'Zoom'],
    ['Card Purchase With Pin 03/14 Marlow Goods Pellam OR Card 1234', 'Marlow Goods'],
    ['Digital Card Purchase - MARLOW GOODS PELLAM OR', 'Marlow Goods'],
    ['Online ACH Payment 5312345 To Bo Lee (_######1234)', 'Bo Lee'],
    ['PAYPAL DES:INST XFER ID:INKLOOM INDN:ORLA SAMPLETON CO ID:PAYPALSI77 WEB', 'Inkloom'],
    ['WIRE TYPE:WIRE IN DATE: 260314 TRN:2026 ORIG:FERN STUDIO ID:123', 'Fern Studio'],
    ['MOBILE DEPOSIT : REF NUMBER :412345', 'Mobile Deposit'],
    ['LINKEDIN-1706734917', 'Linkedin'],
    ['MICROSOFT#G048213377', 'Microsoft'],
    ['SHELL57444123 PORTLAND OR', 'Shell'],
    ['CREDIT KARMA', 'Credit Karma'],
    ['UBER   *EATS', 'Uber Eats'],
    ['AMZN Mktp US*GNNBYKFXX', 'Amazon'],
  ])('a rule made from the vendor of "%s" matches that text', (text, vendor) => {
    const rule = makeRow('rules', { contains: vendor });
    expect(vendorName(text)).toBe(vendor);
    expect(ruleFor([rule], text)).toBe(rule);
  });

  test('match whole words, the longest first, and never once deleted', () => {
    const [uber, eats] = ['Uber', 'Uber Eats'].map((contains) => makeRow('rules', { contains }));
    expect(ruleFor([uber, eats], 'UBER *EATS 8005928996')).toBe(eats);
    expect(ruleFor([uber, { ...eats, deleted_at: NOW }], 'UBER *EATS')).toBe(uber);
    expect(ruleFor([uber], 'HUBER TOOLS')).toBeUndefined();
  });

  test.each([
    ['Deposit', 'DEPOSIT', 'ACH DEPOSIT ACME CORP INV 1042'],
    ['Apple', 'APPLE.COM/BILL', 'APPLE PAY SAFEWAY'],
  ])('for "%s" take "%s", and leave "%s" alone', (contains, own, other) => {
    const rules = [makeRow('rules', { contains })];
    expect([ruleFor(rules, own), ruleFor(rules, other)]).toEqual([rules[0], undefined]);
  });

  test("reach an earlier entry by the bank's text, as they would a later one", () => {
    const origin = { import_id: crypto.randomUUID() };
    const entries = [waiting('Amazon', { note: 'AMZN Mktp US*GNNB1', origin })];
    const rule = makeRow('rules', { contains: 'AMZN', category_id: software });
    expect(applyRule(makeBooks({ entries }), rule, NOW)).toMatchObject([{ category_id: software }]);
  });

  test("a vendor's second rule replaces its first", () => {
    const first = makeRow('rules', { contains: 'FIGMA' });
    const books = makeBooks({ rules: [first] });
    const category = books.categories.find(({ id }) => id === software);
    const rule = vendorRule(books, 'Figma', { category, business_pct: 80 }, () => 'new');
    expect(rule).toMatchObject({ id: first.id, category_id: software, business_pct: 80 });
  });

  test('reach earlier entries, but not transfers, splits or those of a narrower rule', () => {
    const parts = [40, 60].map((amount_cents) => ({ category_id: meals, amount_cents }));
    const ride = makeRow('entries', { vendor: 'Uber Trip' });
    const books = makeBooks({
      rules: [makeRow('rules', { contains: 'Uber Eats', category_id: meals })],
      entries: [
        ride,
        waiting('Uber Eats'),
        waiting('Uber', { category_id: transferOut }),
        waiting('Uber', { splits: parts }),
        waiting('Uber', { type: 'income', category_id: CATEGORY_IDS.uncategorizedIncome }),
      ],
    });
    const rule = makeRow('rules', { contains: 'uber', category_id: travel, business_pct: 60 });
    expect(applyRule(books, rule, NOW)).toMatchObject([
      { id: ride.id, category_id: travel, business_pct: 60 },
    ]);
  });
});

describe('groups', () => {
  test('gather a vendor with its refunds, apart from its proposed transfers', () => {
    const entries = [
      waiting('Chase', { amount_cents: 900 }),
      waiting('CHASE', { amount_cents: 200, refund: true }),
      waiting('Chase', { amount_cents: 50_000, category_id: transferOut }),
      waiting('Chase', { deleted_at: NOW }),
    ];
    expect(reviewList(makeBooks({ entries })).groups).toMatchObject([
      { total_cents: 50_000, suggestion: { category: { id: transferOut } } },
      { total_cents: 700, suggestion: undefined },
    ]);
  });

  test('suggest by rule, then by habit, then by words', () => {
    const suggested = (rows) => reviewList(makeBooks(rows)).groups[0].suggestion.category.id;
    const entries = [waiting('Adobe'), makeRow('entries', { vendor: 'adobe', category_id: meals })];
    const rules = [makeRow('rules', { contains: 'Adobe', category_id: travel })];
    expect(suggested({ entries, rules })).toBe(travel);
    expect(suggested({ entries })).toBe(meals);
    expect(suggested({ entries: [entries[0]] })).toBe(software);
  });

  test.each([
    ['Greystar Rent', 'personalExpense'],
    ['Kaiser Insurance', 'personalExpense'],
    ['Studio Rent', 'rent'],
  ])('suggest no deduction for a household’s bills: %s is %s', (vendor, category) => {
    const [{ suggestion }] = reviewList(makeBooks({ entries: [waiting(vendor)] })).groups;
    expect(suggestion.category.id).toBe(CATEGORY_IDS[category]);
  });

  test('accepting every suggestion leaves unknown vendors and the IRS waiting', () => {
    const books = makeBooks({ entries: ['Adobe', 'Adobe', 'Zyx', 'IRS'].map((v) => waiting(v)) });
    const after = saved(books, acceptSuggestions(reviewList(books).groups));
    expect(reviewList(after)).toMatchObject({
      waiting: 2,
      groups: [{ vendor: 'Zyx' }],
      irsPayments: [{ vendor: 'IRS' }],
    });
  });
});

describe('payments to the IRS', () => {
  const Q2 = { tax_year: 2026, quarter: 2 };
  const irs = (date = '2026-06-17') => waiting('IRS', { date, amount_cents: 250_000 });
  const confirmAll = (books) =>
    books.entries.reduce((now, row) => saved(now, confirmTaxPayment(now, row, Q2, NOW)), books);

  test.each([
    ['IRS DES:USATAXPYMT ID:2256', true],
    ['US TREASURY PAYMENT', true],
    ['PAY1040 SERVICE FEE', false],
    ['FIRST CHAIRS LLC', false],
  ])('"%s": %s', (text, expected) => expect(isIrsPayment(text)).toBe(expected));

  test.each([
    ['2027-01-15', 4],
    ['2026-04-17', 1],
    ['2026-06-01', 2],
    ['2026-12-30', 4],
  ])('one on %s likely pays for quarter %i of 2026', (date, quarter) =>
    expect(likelyPeriod(date)).toEqual({ tax_year: 2026, quarter }),
  );

  test('become one tax payment however often they are confirmed, and no expense', () => {
    const books = confirmAll(confirmAll(makeBooks({ entries: [irs()] })));
    expect(books.tax_payments).toMatchObject([{ ...Q2, amount_cents: 250_000 }]);
    expect(totalsOf(books).expense_cents).toBe(0);
  });

  test.each([
    ['2026-06-15', '2026-06-15'],
    ['2027-01-06', '2026-06-17'],
  ])('are not doubled by one recorded on %s, while a second row counts', (date, kept) => {
    const tax_payments = [makeRow('tax_payments', { ...Q2, date, amount_cents: 250_000 })];
    const paid = (entries) => live(confirmAll(makeBooks({ entries, tax_payments })).tax_payments);
    expect(paid([irs()])).toMatchObject([{ date: kept }]);
    expect(paid([irs(), irs()])).toHaveLength(2);
  });
});
