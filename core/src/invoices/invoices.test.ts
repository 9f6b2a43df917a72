import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { recordPayment } from './payment';
import { CATEGORY_IDS, totalsOf } from '../books';
import { invoiceSchema, invoiceTotals } from '../model';
import { makeBooks, makeRow } from '../testing';
import { clientYears } from './clients';
import { invoicePage, invoiceSummary } from './document';
import {
  duplicateText,
  typedInvoice,
  invoiceDraft,
  invoiceFormSchema,
  newInvoiceText,
  plannedRun,
  typedTotals,
} from './form';
import { nextInvoiceNumber } from './numbers';
import { describeStanding, invoicesByTab } from './status';

const NOW = '2026-04-10T15:00:00.000Z';
const line = (qty, unit_cents) => ({ description: 'Work', qty, unit_cents });

function priced(lines, fields = {}) {
  const invoice = makeRow('invoices', { lines, status: 'sent', ...fields });
  return { ...invoice, total_cents: invoiceTotals(invoice).total_cents };
}
const pageOf = (invoice, more = {}) =>
  invoicePage({ invoice, client: makeRow('clients'), profile: makeRow('profiles'), ...more });
const markPaid = (invoice) => recordPayment(makeBooks(), invoice, { day: '2026-04-01' });
const incomeOf = ({ entries }) =>
  totalsOf(makeBooks({ entries: entries.map((entry) => makeRow('entries', entry)) })).income_cents;

describe('rounding', () => {
  test('three lines of 1.5 × $33.33 are $150.00 in the form, the PDF and the entry', () => {
    const invoice = priced(Array(3).fill(line(1.5, 3333)));
    const typed = Array(3).fill({ description: '', qty: '1.5', unit_cents: '33.33' });

    expect(typedTotals({ lines: typed, tax_pct: '' })).toMatchObject({
      total_cents: 15_000,
    });
    expect(pageOf(invoice).match(/\$50\.00/g)).toHaveLength(3);
    expect(pageOf(invoice)).toContain('$150.00');
    expect(incomeOf(markPaid(invoice))).toBe(15_000);
  });

  test('$180.00 at 8.875% is $195.98, of which $15.98 is not income', () => {
    const invoice = priced([line(1, 18_000)], { tax_pct: 8.875 });
    const changes = markPaid(invoice);

    expect(pageOf(invoice)).toMatch(/\$15\.98.*\$195\.98/);
    expect(changes.entries).toMatchObject([{ amount_cents: 19_598, invoice_id: invoice.id }]);
    expect(incomeOf(changes)).toBe(18_000);
  });

  test('the income from any invoice is the sum of its printed lines', () => {
    const lines = fc.array(
      fc.tuple(fc.integer({ min: 100, max: 9999 }), fc.integer({ min: 1, max: 50_000 })),
      { minLength: 1, maxLength: 8 },
    );
    fc.assert(
      fc.property(lines, fc.integer({ min: 0, max: 15_000 }), (pairs, rate) => {
        const invoice = priced(
          pairs.map(([hundredths, cents]) => line(hundredths / 100, cents)),
          { tax_pct: rate / 1000 },
        );
        const printed = pairs.reduce(
          (sum, [h, cents]) => sum + Math.floor((h * cents + 50) / 100),
          0,
        );
        expect(incomeOf(markPaid(invoice))).toBe(printed);
      }),
    );
  });

  test('an invoice over the limit is refused', () => {
    const row = { ...makeRow('invoices'), lines: [line(2, 60_000_000)] };
    expect(invoiceSchema.safeParse(row).error.issues[0].message).toMatch(/at most \$999,999\.99/);
  });
});

test('an invoice is overdue from the day after it was due, and only if it was sent', () => {
  const sent = makeRow('invoices', { status: 'sent', due_date: '2026-03-05' });
  const draft = makeRow('invoices', { due_date: '2026-03-05' });

  expect(describeStanding(sent, '2026-03-05')).toBe('Sent');
  expect(describeStanding(sent, '2026-03-06')).toBe('1 day overdue');
  expect(describeStanding(sent, '2026-03-10')).toBe('5 days overdue');
  expect(invoicesByTab([sent, draft, { ...sent, deleted_at: NOW }], '2026-03-10')).toEqual({
    draft: [draft],
    sent: [],
    overdue: [sent],
    paid: [],
  });
});

test.each([
  [[], 'INV-0001'],
  [['INV-0009', 'inv-0002'], 'inv-0010'],
  [['0000043'], '0000044'],
  [['2025-140', '2026-009'], '2026-010'],
  [['001-2027'], '002-2027'],
  [['014-2026', 'INV 9/2027'], 'INV 10/2027'],
  [['099/27'], '100/27'],
  [['2026-2027'], '2026-2028'],
  [['INV-2027'], 'INV-2028'],
  [['99'], '100'],
  [['Spring job'], 'Spring job-2'],
])('after %j comes %s', (numbers, next) => {
  expect(nextInvoiceNumber(numbers.map((number) => makeRow('invoices', { number })))).toBe(next);
});

describe('the form', () => {
  const text = {
    ...newInvoiceText([], '2027-01-31', makeRow('profiles', { days_to_pay: 15 })),
    client_id: makeRow('clients').id,
    lines: [{ description: 'Work', qty: '1', unit_cents: '19.99' }],
  };
  const messages = (changed, others = []) =>
    invoiceFormSchema(others)
      .safeParse({ ...text, ...changed })
      .error?.issues.map(({ message }) => message);

  test('names what is wrong', () => {
    expect(messages({})).toBeUndefined();
    expect(messages({ client_id: '' })).toEqual(['Choose a client']);
    expect(messages({ due_date: '2027-01-30' })).toEqual(['Must be on or after the issue date']);
    expect(messages({}, [makeRow('invoices', { number: 'inv-0001' })])).toEqual([
      'Another invoice has this number',
    ]);
  });

  const typed = (...lines) => ({ lines: lines.map(([qty, unit_cents]) => line(qty, unit_cents)) });

  test.each([
    [
      [
        ['1', '1,200'],
        ['1', '-300'],
      ],
      90_000,
      '-$300.00',
    ],
    [[['4,200', '0.085']], 35_700, '$0.085'],
    [[['120', '.725']], 8700, '$0.725'],
    [[['333', '0,0855']], 2847, '$0.0855'],
    [
      [
        ['1', '50'],
        ['1', '(50)'],
      ],
      0,
      '-$50.00',
    ],
  ])('the lines %j total %i cents', (lines, total_cents, printed) => {
    const values = invoiceFormSchema([]).parse({ ...text, ...typed(...lines) });
    const invoice = makeRow('invoices', invoiceDraft(values, { id: text.client_id, invoices: [] }));
    expect(invoice.total_cents).toBe(total_cents);
    expect(pageOf(invoice)).toContain(`>${printed}<`);
    expect(invoiceFormSchema([]).parse(duplicateText(invoice, text))).toEqual(values);
  });

  test('refuses a total under zero, a finer price, and a deposit over the total', () => {
    expect(messages(typed(['1', '100'], ['1', '-100.01']))).toEqual([
      'The total cannot be under $0',
    ]);
    expect(messages(typed(['1', '0.08555']))).toEqual(['Enter a price like 1,250.00 or 0.085']);
    expect(messages({ deposit_cents: '20' })).toEqual(['Must not be more than the total']);
    for (const lines of [[line(1, -1)], [line(1, 8.555)], [line(9, 9e7), line(9, -9e7)]])
      expect(invoiceSchema.safeParse({ ...makeRow('invoices'), lines }).success).toBe(false);
  });

  test('a duplicate has new dates on the saved terms, its tax, and no schedule', () => {
    const original = priced([line(1, 20_000)], { imported_tax_cents: 1650, recurrence: 'weekly' });
    expect(duplicateText(original, text)).toMatchObject({
      number: 'INV-0001',
      due_date: '2027-02-15',
      tax_pct: '8.25',
      recurrence: 'none',
    });
  });

  test('can be previewed while it is half typed', () => {
    const halfTyped = { ...text, ...typed(['2', '5'], ['1', '-']), number: '', due_date: '' };
    expect(pageOf(typedInvoice(halfTyped, '2027-01-31'))).toContain('$10.00');
  });

  test('a schedule starts after the issue date, and never in the past', () => {
    const values = invoiceFormSchema([]).parse({ ...text, recurrence: 'monthly' });
    const draftOn = (today) => invoiceDraft(values, { id: text.client_id, invoices: [], today });
    expect(draftOn('2027-01-31')).toMatchObject({ total_cents: 1999, next_run: '2027-02-28' });
    expect(draftOn('2027-04-02')).toMatchObject({ next_run: '2027-04-30' });
  });

  test('going from monthly to quarterly skips no quarter', () => {
    const opened = makeRow('invoices', { recurrence: 'monthly', issue_date: '2027-01-01' });
    const invoices = [makeRow('invoices', { parent_id: opened.id, issue_date: '2027-03-01' })];
    const edited = { ...opened, recurrence: 'quarterly' };
    expect(plannedRun(edited, { opened, invoices, today: '2027-03-20' }).next_run).toBe(
      '2027-04-01',
    );
  });

  test('correcting the issue date does not bill a month again', () => {
    const opened = makeRow('invoices', { recurrence: 'monthly', issue_date: '2027-01-30' });
    const invoices = [makeRow('invoices', { parent_id: opened.id, issue_date: '2027-03-30' })];
    const values = invoiceFormSchema([]).parse({ ...text, recurrence: 'monthly' });
    const draft = invoiceDraft(values, { id: opened.id, opened, invoices, today: '2027-03-30' });
    expect(draft.next_run).toBe('2027-04-30');
  });
});

test('the PDF keeps text as text, and links to the payment page only while money is owed', () => {
  const more = {
    client: makeRow('clients', { name: '<b>Zoë</b>' }),
    profile: makeRow('profiles', { payment_link: 'https://pay.example/?a=1&b="2"' }),
  };
  const invoice = priced([line(1, 100)]);
  expect(pageOf(invoice, more)).toContain('&#60;b&#62;Zoë&#60;/b&#62;');
  expect(pageOf(invoice, more)).toContain('href="https://pay.example/?a=1&#38;b=&#34;2&#34;"');
  expect(pageOf({ ...invoice, status: 'paid' }, more)).not.toContain('href');
});

test('the PDF says who bills whom, against which order, and how to pay', () => {
  const profile = {
    address: '12 Alder St',
    contact_email: 'me@example.org',
    phone: '555-0100',
    payment_instructions: 'Checks to Orla',
    invoice_terms: 'Late fee',
  };
  const client = { contact: 'Payables', address: '9 Quay Rd' };
  const page = pageOf(priced([line(1, 100)], { po_number: 'PO-77' }), {
    profile: makeRow('profiles', profile),
    client: makeRow('clients', client),
  });
  for (const words of ['PO-77', ...Object.values(profile), ...Object.values(client)])
    expect(page).toContain(words);
});

test.each([
  [{}, { 'Due Mar 31, 2026': 600, 'Deposit due now': 400 }],
  [
    { paid_cents: 100 },
    { 'Paid to date': -100, 'Balance due': 900, 'Due Mar 31, 2026': 600, 'Deposit due now': 300 },
  ],
  [{ paid_cents: 400 }, { 'Paid to date': -400, 'Balance due': 600 }],
  [{ prepaid_cents: 400, status: 'paid' }, {}],
])('an invoice that asks for a deposit, with %j, prints %j', (fields, rows) => {
  const invoice = priced([line(1, 1000)], { deposit_cents: 400, due_date: '2026-03-31' });
  expect(invoiceSummary({ ...invoice, ...fields })).toEqual(
    Object.entries({ Total: 1000, ...rows }),
  );
});

test('a form is due from direct clients who are expected to send one, at the threshold', () => {
  const cases = [
    [{ name: 'At the threshold' }, 200_000],
    [{ name: 'Below it' }, 199_999],
    [{ name: 'Card', paid_via: 'card_platform' }, 900_000],
    [{ name: 'Household', form_expected: false }, 900_000],
  ];
  const clients = cases.map(([fields]) => makeRow('clients', fields));
  const entries = clients.flatMap(({ id }, at) =>
    ['2025-12-31', '2026-03-01'].map((date) =>
      makeRow('entries', {
        type: 'income',
        category_id: CATEGORY_IDS.clientWork,
        client_id: id,
        amount_cents: cases[at][1],
        date,
      }),
    ),
  );
  const years = clientYears(makeBooks({ clients, entries }), {
    year: 2026,
    today: '2027-01-06',
    thresholdCents: 200_000,
  });
  expect(years.map(({ paid_cents, owesForm }) => [paid_cents, owesForm])).toEqual([
    [200_000, true],
    [199_999, false],
    [900_000, false],
    [900_000, false],
  ]);
});
