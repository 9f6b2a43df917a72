import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { CATEGORY_IDS, clientIdOf, editRows, personalId, transferId } from '../../books';
import { newId, openBookkeeper, TODAY } from '../../books/testing';
import { groupBy } from '../../model';
import { BUNDLED_STATES, stateTablesFrom } from '../../tax/states/tables';
import { BUNDLED_TABLES } from '../../tax/tables';

const states = { CA: stateTablesFrom(BUNDLED_STATES.CA) };

export const inputOf = (user, more = {}) => ({
  books: user.books(),
  tables: BUNDLED_TABLES,
  states,
  year: 2026,
  on: TODAY,
  ...more,
});

const read = (name) =>
  readFileSync(
    new URL(`../../books/ledger/fixtures/designer/${name}.csv`, import.meta.url),
    'utf8',
  );

/** What each line of the designer's statements really was. */
export const DESIGNER_TRUTH = Papa.parse(read('truth').trim(), { header: true }).data;

const CATEGORIES = {
  'biz:Software': 'software',
  'biz:Supplies': 'supplies',
  'biz:Advertising': 'advertising',
  'biz:Meals': 'meals',
  'biz:Travel': 'travel',
  'biz:Office': 'office',
  'biz:Contract': 'contractors',
  'biz:Professional': 'professional',
  'biz:Insurance': 'insurance',
  'biz:Equipment': 'equipment',
  'biz:Education': 'education',
  biz: 'otherExpenses',
  mixed50: 'utilities',
  income: 'clientWork',
  health: 'healthPremiums',
  'home:rent': 'homeRent',
  'home:utilities': 'homeUtilities',
  'home:insurance': 'homeInsurance',
};

function filingFor(truth, type) {
  const key = Object.keys(CATEGORIES).find((start) => truth.startsWith(start));
  const otherwise = truth === 'transfer' ? transferId(type) : personalId(type);
  return {
    category_id: key ? CATEGORY_IDS[CATEGORIES[key]] : otherwise,
    business_pct: key === 'mixed50' ? 50 : 100,
    client_id: key === 'income' ? clientIdOf(truth.split(':')[1]) : null,
    reviewed: true,
  };
}

/** A designer in California, whose 2026 is imported and filed by its truth. */
export async function openDesigner() {
  const user = await openBookkeeper();
  const names = new Set(
    DESIGNER_TRUTH.flatMap(({ truth }) => /^income.*:(.*)/.exec(truth)?.[1] ?? []),
  );
  const row = (fields) => ({ id: newId(), ...fields });
  const trip = {
    from_label: 'Studio',
    to_label: 'Pasadena',
    purpose: 'Press check',
    vehicle: 'Civic',
  };
  await user.save({
    profiles: [
      row({
        business_name: 'Marlow Design',
        filing_status: 'single',
        income_tax_rate: 0,
        tax_year: 2026,
      }),
    ],
    clients: [...names].map((name) => ({ id: clientIdOf(name), name })),
    tax_years: [
      row({ year: 2026, method: 'brackets', state: 'CA', home_office_sqft: 150, home_sqft: 800 }),
    ],
    trips: ['2026-03-04', '2026-09-10'].map((date) => row({ ...trip, date, miles: 24.3 })),
    tax_payments: DESIGNER_TRUTH.filter(({ truth }) => truth.startsWith('tax:')).map(
      ({ truth, date, amount }) => {
        const [, authority, year] = truth.split(/[: ]/);
        const quarter = { '01': 4, '04': 1, '06': 2 }[date.slice(5, 7)];
        return row({
          authority,
          tax_year: Number(year),
          quarter,
          date,
          amount_cents: -100 * amount,
        });
      },
    ),
  });
  await user.add('Checking', read('checking'));
  await user.add('Card', read('card'), 'card');
  await user.add('Stripe', read('stripe'), 'processor');

  const truths = groupBy(
    DESIGNER_TRUTH,
    ({ file, date, amount }) => `${file} ${date} ${Math.round(100 * amount)}`,
  );
  const truthOf = ({ account, date, cents }) =>
    truths.get(`${account.name.toLowerCase()} ${date} ${cents}`)?.shift()?.truth;
  const unfiled = user.rows().filter(({ reviewed }) => !reviewed);
  await user.save(
    editRows(unfiled, ({ line, type, vendor }) =>
      filingFor(truthOf(line) ?? `income:${vendor}`, type),
    ),
  );
  return user;
}
