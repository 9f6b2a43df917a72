import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { recordPayment } from './payment';
import { CATEGORY_IDS, totalsOf } from '../books';
import { invoiceSchema, invoiceTotals } from '../model';
import { makeBooks, makeRow } from '../testing';
import { clientYears } from './clients';
import { invoicePage } from './document';
import { invoiceDraft, invoiceFormSchema, newInvoiceText, plannedRun, typedTotals } from './form';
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
  [['99'], '100'],
  [['Spring job'], 'Spring job-2'],
])('after %j comes %s', (numbers, next) => {
  expect(nextInvoiceNumber(numbers.map((number) => makeRow('invoices', { number })))).toBe(next);
});

describe('the form', () => {
  const text = {
    ...newInvoiceText([], '2027-01-31'),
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
