// What the return asks beside the ledger. The costs of home and health are private, so only their totals show.
import { CATEGORY_IDS, HOUSEHOLD_COSTS } from '../../books';
import { partFourOf, vehicleName, vehiclesOf } from '../../mileage';
import { formatCount, groupBy, monthName, sumOf, type TaxPayment } from '../../model';
import { authorityName, householdCostsOf, type Worksheet } from '../../tax';
import type { YearEndInput } from '../../year-end';
import { notesOf } from '../period';
import type { Table } from '../table';

const AMOUNTS: Table['columns'] = [
  { label: 'Item', width: 78 },
  { label: 'Amount', width: 22, kind: 'money' },
];

export function homeOfficeTable(input: YearEndInput, { to_date, settings }: Worksheet): Table {
  const { home_office_sqft, home_sqft, home_carryover_cents } = settings;
  const office = to_date.home_office;
  const costs = householdCostsOf(input);
  const realCosts = [
    ...input.books.categories
      .filter(({ id }) => HOUSEHOLD_COSTS.get(id) === 'home')
      .map(({ id, name }) => [`${name}, for the whole home`, costs.get(id)]),
    ['Carried over from earlier years', home_carryover_cents],
    ['The office’s share of the real costs', office.actual_cents],
  ];
  const rows = [
    ...(office.actual_cents > 0 ? realCosts : []),
    ['By the simplified rate', office.simplified_cents],
    ['Left to carry over to next year', office.carry_forward_cents],
  ].filter(([, cents]) => cents);
  const way = office.method === 'actual' ? 'real costs (Form 8829)' : 'the simplified rate';
  const share = home_sqft > 0 ? ` of the home’s ${formatCount(home_sqft)}` : '';

  return {
    title: 'Home office',
    columns: AMOUNTS,
    rows: [...rows, { strong: [`Deducted on line 30, by ${way}`, office.deduction_cents] }],
    notes: notesOf(
      `The office takes ${formatCount(home_office_sqft)}${share} square feet.`,
      office.method === 'actual' && 'No depreciation of the home is counted.',
    ),
  };
}

export function healthTable(input: YearEndInput, { settings }: Worksheet): Table {
  const months = settings.employer_plan_months;
  return {
    title: 'Health insurance',
    columns: AMOUNTS,
    rows: [
      ['Premiums in the books', householdCostsOf(input).get(CATEGORY_IDS.healthPremiums)],
      ['Premiums as the owner stated them for the year', settings.health_insurance_cents],
    ].filter(([, cents]) => cents),
    notes: notesOf(
      'These go on Schedule 1, not on Schedule C.',
      months.length > 0 && `An employer’s plan was open in ${months.map(monthName).join(', ')}.`,
      settings.marketplace_insurance &&
        'The plan is from the marketplace, so there is a Form 1095-A.',
    ),
  };
}

export const paymentsTable = (payments: TaxPayment[]): Table => ({
  title: 'Estimated tax payments',
  columns: [
    { label: 'Paid to', width: 40 },
    { label: 'Quarter', width: 16 },
    { label: 'Date', width: 22, kind: 'day' },
    { label: 'Amount', width: 22, kind: 'money' },
  ],
  rows: [...groupBy(payments, ({ authority }) => authority)]
    .sort(([a], [b]) => Number(b === 'federal') - Number(a === 'federal'))
    .flatMap(([authority, own]) => [
      ...own.map((paid) => [
        authorityName(authority),
        `Q${paid.quarter}`,
        paid.date,
        paid.amount_cents,
      ]),
      {
        strong: [
          `Total to ${authorityName(authority)}`,
          '',
          '',
          sumOf(own, (paid) => paid.amount_cents),
        ],
      },
    ]),
  notes: [],
});

export const vehiclesTable = ({ books, year }: YearEndInput, { to_date }: Worksheet): Table => ({
  title: 'Vehicles',
  columns: [
    { label: 'Vehicle', width: 24 },
    { label: 'Line', width: 8 },
    { label: 'Schedule C, Part IV', width: 48 },
    { label: 'Answer', width: 20, kind: 'number' },
  ],
  rows: vehiclesOf(books, year).flatMap((use) =>
    partFourOf(use).map(({ line, question, answer }) => [
      vehicleName(use),
      line,
      question,
      answer ?? 'Not answered',
    ]),
  ),
  notes: [
    `Line 9 deducts ${to_date.car.method === 'mileage' ? 'the standard mileage rate' : 'actual car costs'}.`,
  ],
});
