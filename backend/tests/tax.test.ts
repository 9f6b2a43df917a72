import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';

import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { worksheetOf } from '@bookkeeping/core/tax';
import { BUNDLED_TABLES } from '@bookkeeping/core/tax/tables';
import {
  householdCases,
  missesOf,
  referenceCases,
  stateCases,
  stateMissesOf,
} from '@bookkeeping/core/tax/testing';
import { makeBooks, makeRow } from '@bookkeeping/core/testing';

import { formWith, startTestServer } from '../testing';
import { ON_POSTGRES } from '../testing/test-storage';

// New Year's Eve in New York, and already 2027 in UTC.
const NOW = '2027-01-01T03:10:00.000Z';
const server = await startTestServer({ now: NOW });
afterAll(() => server.stop());

const income = (date, amount_cents) =>
  makeRow('entries', { type: 'income', date, amount_cents, category_id: CATEGORY_IDS.clientWork });

async function ownerWith(rows) {
  const user = await server.signUp();
  const profile = makeRow('profiles', { id: user.userId });
  const push = (changes) => user.post('/sync', { changes });
  await push({ profiles: [profile] });
  await push(rows);
  return { ...user, profile, push };
}

async function writeTables(year, text) {
  const folder = join(server.context.config.dataDir, 'tax-tables');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${year}.json`), text);
}

test.each(['rate', 'brackets'])("by %s, the API's estimate is the device's", async (method) => {
  const rows = {
    entries: [income('2026-03-05', 1_000_000), makeRow('entries', { business_pct: 33.33 })],
    trips: [makeRow('trips', { miles: 12.3 })],
    tax_payments: [makeRow('tax_payments')],
    tax_years: [makeRow('tax_years', { method, home_office_sqft: 120, wages_cents: 3_000_000 })],
  };
  const owner = await ownerWith(rows);
  const { body } = await owner.get('/estimate/2026?on=2026-06-20');
  const input = { books: makeBooks(rows), tables: BUNDLED_TABLES, year: 2026, on: '2026-06-20' };
  expect(body).toEqual(worksheetOf(input));

  const stranger = await server.signUp();
  expect((await stranger.get('/estimate/2026')).body.annual.total_cents).toBe(0);
});

test.each([
  ['annual', [...referenceCases(), ...householdCases()], missesOf],
  ['state', stateCases(), stateMissesOf],
])(
  "independent engines' %s lines come out of the API",
  async (part, cases, compare) => {
    const owner = await ownerWith({});
    // Each case overwrites the same two rows, so that the books stay small.
    const ids = { entry: randomUUID(), year: randomUUID() };
    const misses = [];
    for (const [index, sample] of cases.entries()) {
      // Only the storing of the answers can differ there, and a sample tries that.
      if (ON_POSTGRES && index % 13 > 0) continue;
      const { year, on, entries, settings, expected } = sample;
      const updated_at = new Date(Date.parse(NOW) + index).toISOString();
      const [entry = { ...income(on, 1), deleted_at: NOW }] = entries;
      await owner.push({
        entries: [{ ...entry, id: ids.entry, updated_at }],
        tax_years: [makeRow('tax_years', { ...settings, year, id: ids.year, updated_at })],
      });
      const { body } = await owner.get(`/estimate/${year}?on=${on}`);
      misses.push(...compare(body[part], expected, index));
    }
    expect(misses).toEqual([]);
  },
  120_000,
);

test("an estimate as of an earlier day counts all of the year's payments", async () => {
  const owner = await ownerWith({
    entries: [income('2026-03-05', 1_000_000)],
    tax_payments: [makeRow('tax_payments', { date: '2026-04-15', amount_cents: 50_000 })],
  });
  expect((await owner.get('/estimate/2026?on=2026-03-20')).body.paid_cents).toBe(50_000);
});

test("today is the day in the user's time zone", async () => {
  const owner = await ownerWith({});
  expect((await owner.get('/estimate/2026')).body.on).toBe('2026-12-31');
  await owner.push({
    profiles: [{ ...owner.profile, updated_at: NOW, time_zone: 'Pacific/Guam' }],
  });
  expect((await owner.get('/estimate/2026')).body.on).toBe('2027-01-01');
});

test.each([
  '/estimate/next',
  '/estimate/20260',
  '/estimate/2026?on=2026-02-30',
  '/tables/2026.5',
  '/tables/states/XX',
  '/tables/2026/due-dates.ics?state=XX',
])('%s is refused', async (path) =>
  expect((await (await server.signUp()).get(path)).status).toBe(400),
);

test("anyone can fetch the due dates as a calendar file, with a state's own", async () => {
  const calendar = (query) => fetch(`${server.url}/tables/2026/due-dates.ics${query}`);
  const iowa = await calendar('?state=IA');
  expect(iowa.headers.get('content-type')).toMatch(/^text\/calendar/);
  expect(await iowa.text()).toMatch(/DATE:20260415[^]*DATE:20260430[^]*SUMMARY:Iowa tax/);
  expect((await (await calendar('?state=TX')).text()).match(/BEGIN:VEVENT/g)).toHaveLength(4);
});

test("a script's change to the profile moves no year in use but the profile's own", async () => {
  const owner = await ownerWith({
    entries: ['2024-05-01', '2026-05-01', '2027-01-01'].map((date) => income(date, 5_000_000)),
    tax_years: [makeRow('tax_years', { year: 2025 })],
  });
  const statement = formWith('Date,Description,Amount\n2023-05-01,ACME PAYMENT,900.00\n');
  expect((await owner.post('/imports?account=Checking&kind=bank', statement)).status).toBe(200);
  await owner.push({ profiles: [{ ...owner.profile, updated_at: NOW, income_tax_rate: 10 }] });
  const rateOf = async (year) =>
    (await owner.get(`/estimate/${year}`)).body.settings.income_tax_rate;
  expect(await Promise.all([2023, 2024, 2025, 2026, 2027].map(rateOf))).toEqual([
    22, 22, 22, 10, 22,
  ]);
});

test('a rate that the operator adds reprices trips, and is no edit of them', async () => {
  const trip = makeRow('trips', { date: '2027-01-01', miles: 10, rev: 'first' });
  const owner = await ownerWith({ trips: [trip] });
  const before = (await owner.get('/sync')).body;
  expect(before.changes.trips).toMatchObject([{ rate_cents_used: 76.5, deduction_cents: 765 }]);

  const mileage_rates = [{ from: '2027-01-01', cents_per_mile: 77.5 }];
  await writeTables(2027, `\uFEFF${JSON.stringify({ mileage_rates })}`);
  await server.runDailyJobs();

  expect((await owner.get('/tables/2027')).body).toMatchObject({
    mileage_rates,
    tables_pending: false,
  });
  const since = encodeURIComponent(before.cursor);
  expect((await owner.get(`/sync?since=${since}`)).body.changes.trips).toMatchObject([
    { rev: 'first', updated_at: trip.updated_at, deduction_cents: 775 },
  ]);
});

test('a year is pending until a whole, sound file adds it', async () => {
  const user = await server.signUp();
  await writeTables(2028, '{ "social_security_wage_base": 200000 }');
  expect((await user.get('/tables/2028')).body).toMatchObject({ year: 2027, tables_pending: true });
  expect(server.logLines.join('')).toContain('standard_deduction');

  await writeTables(
    2028,
    JSON.stringify({
      ...BUNDLED_TABLES.at(-1),
      mileage_rates: [],
      social_security_wage_base: 200_000,
    }),
  );
  expect((await user.get('/estimate/2028')).body).toMatchObject({
    tables_pending: false,
    wage_base_cents: 20_000_000,
  });
});

test("the operator's correction of a state reaches the estimate, and a faulty one is left out", async () => {
  const owner = await ownerWith({
    entries: [income('2026-03-05', 5_000_000)],
    tax_years: [makeRow('tax_years', { state: 'PA' })],
  });
  const stateTax = async () => (await owner.get('/estimate/2026')).body.state.total_cents;
  await writeTables('2026-PA', '{ "brackets": [{ "over": 0, "rate_pct": 400 }] }');
  expect(await stateTax()).toBe(153_500);
  expect(server.logLines.join('')).toMatch(/2026-PA\.json.*brackets/);

  const brackets = [{ over: 0, rate_pct: 4 }];
  await writeTables('2026-PA', JSON.stringify({ brackets }));
  expect(await stateTax()).toBe(200_000);
  expect((await owner.get('/tables/states/PA')).body[1]).toMatchObject({ year: 2026, brackets });
});

test('a payment cannot be dated ahead, but one that is already may be edited', async () => {
  const owner = await ownerWith({});
  const send = async (payment) =>
    (await owner.post('/sync', { changes: { tax_payments: [payment] } })).body.results[0];
  const refused = { status: 'rejected', reason: expect.stringContaining('still to come') };
  const [made, ahead] = ['2026-12-31', '2027-09-15'].map((date) =>
    makeRow('tax_payments', { date }),
  );

  expect(await send(ahead)).toMatchObject(refused);
  await send(made);
  expect(await send({ ...made, date: '2027-01-02', updated_at: NOW })).toMatchObject(refused);

  // A clock that is set back leaves a stored payment ahead of it.
  server.setNow('2027-09-16T00:00:00Z');
  await (
    await server.signIn(owner.email, owner.password)
  ).post('/sync', { changes: { tax_payments: [ahead] } });
  server.setNow(NOW);
  await send({ ...ahead, amount_cents: 5, updated_at: NOW });
  const { tax_payments } = (await owner.get('/sync')).body.changes;
  expect(tax_payments).toMatchObject([{ date: made.date }, { amount_cents: 5 }]);
  expect((await owner.get('/estimate/2026')).body.paid_cents).toBe(made.amount_cents);
});
