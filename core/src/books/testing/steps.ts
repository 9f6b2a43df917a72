// The steps of a money case. Days are `MM-DD` in 2026 unless they have a year, and amounts are dollars.
const dayOf = (day) => (day.length > 5 ? day : `2026-${day}`);
const american = (day) => dayOf(day).replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1');
const centsOf = (dollars) => Math.round(dollars * 100);
const money = (dollars) => dollars.toFixed(2);
const outAndIn = (dollars) => (dollars < 0 ? `${money(-dollars)},` : `,${money(dollars)}`);

export const file = (account, kind, ...lines) => ({
  import: { account, kind, text: lines.filter(Boolean).join('\n') },
});

/** A layout's step takes rows of `[day, text, dollars]`, and whatever more the layout has. */
const layout =
  (account, kind, header, write, footer = '') =>
  (...rows) =>
    file(account, kind, header, ...rows.map((row) => write(...row)), footer);

export const named = (account, step) => ({ import: { ...step.import, account } });

export const checking = layout(
  'Checking',
  'bank',
  'Date,Description,Amount',
  (day, text, dollars) => `${american(day)},"${text}",${money(dollars)}`,
);

export const headless = layout(
  'Checking',
  'bank',
  '',
  (day, text, dollars, check = '') =>
    `"${american(day)}","${money(dollars)}","*","${check}","${text}"`,
);

export const creditUnion = layout(
  'Checking',
  'bank',
  'Post Date,Check,Description,Debit,Credit,Status',
  (day, text, dollars, status = 'Posted') =>
    `${american(day)},,"${text}",${outAndIn(dollars)},${status}`,
);

export const savings = layout(
  'Savings',
  'bank',
  'Date, Time, Amount, Type, Description',
  (day, text, dollars) =>
    `${dayOf(day)},09:00:00,${money(dollars)},${dollars < 0 ? 'Withdrawal' : 'Deposit'},${text}`,
);

export const card = layout(
  'Card',
  'card',
  'Status,Date,Description,Debit,Credit',
  (day, text, dollars, status = 'Cleared') =>
    `${status},${american(day)},"${text}",${outAndIn(dollars)}`,
);

export const quicken = layout(
  'Checking',
  'bank',
  'OFXHEADER:100\n<OFX>',
  (day, text, dollars, id = '') =>
    `<STMTTRN><DTPOSTED>${dayOf(day).replaceAll('-', '')}<TRNAMT>${money(dollars)}<FITID>${id}<NAME>${text}</STMTTRN>`,
  '</OFX>',
);

const grossFeeNet = (gross, fee, feeSign) => [gross, feeSign * fee, gross - fee].map(money).join();

export const stripe = layout(
  'Stripe',
  'processor',
  'id,Type,Amount,Fee,Net,Created (UTC),Description',
  (day, text, gross, fee = 0, type = 'charge') =>
    `txn_00000000${day.replace(/\D/g, '')}${Math.abs(centsOf(gross))},${type},${grossFeeNet(gross, fee, 1)},${dayOf(day)} 18:04,${text}`,
);

export const payPal = layout(
  'PayPal',
  'processor',
  'Date,Time,TimeZone,Name,Type,Status,Currency,Gross,Fee,Net,Reference Txn ID',
  (day, name, gross, fee = 0, type = 'Website Payment') =>
    `${american(day)},09:12:40,PST,${name},${type},Completed,USD,${grossFeeNet(gross, fee, -1)},`,
);

export const platform = layout(
  'Platform',
  'processor',
  'Date,Customer,Gross,Fee,Net',
  (day, name, gross, fee) => `${dayOf(day)},${name},${grossFeeNet(gross, fee, 1)}`,
);

export const typed = (day, name, dollars, payment_method = 'card', note = null) => ({
  entry: {
    type: dollars > 0 ? 'income' : 'expense',
    date: dayOf(day),
    name,
    amount_cents: Math.abs(centsOf(dollars)),
    payment_method,
    note,
  },
});

export const paid = (number, client, dollars, issued, paidOn) => ({
  paid_invoice: {
    number,
    client,
    total_cents: centsOf(dollars),
    issue_date: dayOf(issued),
    paid_on: dayOf(paidOn),
  },
});

/** `totals` are 2026's money in and out, and then 2027's if they matter. */
export const moneyCase = (name, [into, out, ...nextYear], questions_at_most, ...steps) => ({
  name,
  steps,
  questions_at_most,
  expect: {
    2026: { in_cents: centsOf(into), out_cents: centsOf(out) },
    2027: { in_cents: centsOf(nextYear[0] ?? 0), out_cents: centsOf(nextYear[1] ?? 0) },
  },
});
