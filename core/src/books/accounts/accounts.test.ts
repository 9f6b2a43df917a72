import { beforeEach, expect, test } from 'vitest';

import {
  accountYears,
  beforeYouPay,
  CATEGORY_IDS,
  closeAccount,
  describeLooseEnd,
  editAccount,
  listAccounts,
  markMonthsEmpty,
} from '..';
import { addDays, plainAmount } from '../../model';
import { openBookkeeper, TODAY, typed } from '../testing';

let user;
beforeEach(async () => void (user = await openBookkeeper()));

/** $10 leaves on each day of 2026, of $9,000. */
function days(from, to, isListed = () => true) {
  const rows = Array.from({ length: 365 }, (_, at) => [
    addDays('2026-01-01', at),
    `SHOP ${at}`,
    '-10.00',
    plainAmount(899_000 - at * 1000),
  ]);
  const listed = rows.filter(
    ([day]) => day >= `2026-${from}` && day <= `2026-${to}` && isListed(day),
  );
  return ['Date,Description,Amount,Balance', ...listed].join('\n');
}
const account = () => listAccounts(user.books().ledger)[0];
const looseEnds = () => beforeYouPay(user.books().ledger, 2026, TODAY);
const breaks = () => accountYears(user.books().ledger, 2026, TODAY)[0].breaks;

test('the last 90 days of a year leave the other months named, beside what is in question or unfiled', async () => {
  await user.add('Checking', days('10-11', '12-31'));
  await user.take(typed('11-02', null, -10));
  expect(looseEnds()).toMatchObject([
    { kind: 'missing_months', missing: [1, 2, 3, 4, 5, 6, 7, 8, 9], partial: [10] },
    { kind: 'questions', count: 1, cents: 1000 },
    { kind: 'unfiled', count: 81, out_cents: 81_000 },
  ]);
  expect(describeLooseEnd(looseEnds()[0])).toEqual({
    title: 'Checking is missing January to September and part of October',
    detail: 'Its other months average $305 out.',
  });
  expect(user.year(2027).accounts).toMatchObject([{ missing_months: [], balanced: null }]);
});

test('scattered months are each named, and a gap in the balances has its amount', async () => {
  await user.add('Checking', days('03-01', '04-30'));
  await user.add('Checking', days('06-01', '12-31'));
  expect(looseEnds().map(describeLooseEnd)).toMatchObject([
    { title: 'Checking is missing January, February and May' },
    { title: 'Checking is off by $310.00', detail: expect.stringContaining('more money out') },
    { title: '275 entries to file', detail: '$2,750.00 spent is not deducted yet.' },
  ]);
});

test('no statement is missed for an empty month, or after the account was closed', async () => {
  await user.add('Checking', days('02-01', '06-10'));
  await user.save(markMonthsEmpty(account(), 2026, [1]));
  await user.save(closeAccount(account(), '2026-06-10'));
  expect(looseEnds()).toMatchObject([{ kind: 'unfiled' }]);
});

test.each([
  ['meet', ['01-01', '03-31'], ['04-01', '06-30']],
  ['overlap', ['01-01', '04-20'], ['04-01', '06-30']],
  ['lie one within the other', ['01-01', '06-30'], ['04-01', '04-30']],
])('balances follow on between files that %s', async (_how, ...periods) => {
  for (const period of periods) await user.add('Checking', days(...period));
  expect(user.year().accounts).toMatchObject([{ balanced: true }]);
});

test('days between two files, and a line that a file lacks, show as their amounts', async () => {
  await user.add('Checking', days('01-01', '03-28'));
  await user.add(
    'Checking',
    days('04-01', '06-30', (day) => day !== '2026-05-05'),
  );
  expect(breaks()).toEqual([
    { from: '2026-03-28', to: '2026-04-01', off_cents: -3000 },
    { from: '2026-04-01', to: '2026-06-30', off_cents: -1000 },
  ]);
});

test('a renamed account keeps its filing, and takes files under either name', async () => {
  await user.add('Checking', days('01-01', '01-02'));
  await user.file('SHOP 0', CATEGORY_IDS.office);
  await user.save(editAccount(account(), { name: 'Pellam Bank' }));
  for (const name of ['pellam bank', 'Checking']) await user.add(name, days('01-01', '01-03'));
  expect(user.year()).toMatchObject({
    out_cents: 3000,
    expense_cents: 1000,
    accounts: [{ name: 'Pellam Bank' }],
  });
});
