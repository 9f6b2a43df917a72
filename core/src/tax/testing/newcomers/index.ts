// Three people who sign up on January 9, for the browser's and the phone's tests alike. Each test
// lends its own `app`. The figures were worked out from the forms, apart from the product.
export const NEWCOMERS_NOW = '2027-01-09T17:00:00.000Z';

export const NEWCOMERS = {
  // $77,400 less a fifth of $24,000 of rent: $10,258.05 of self-employment tax, $4,683.61 of income tax.
  // California asks $2,220.80 on $61,570.97, less a credit of $158.
  'a single renter in California': {
    status: 'Single',
    steps: {
      async 'Where you live'(app) {
        await app.choose('State', 'California');
        await app.turnOn('I have a home office');
        await app.fill('Size of the office', '120');
        await app.fill('Size of the whole home', '600');
      },
      'Your household': (app) => app.fill('Your age', '34'),
      async 'Paid so far for 2026'(app) {
        await app.turnOn('I have made estimated payments');
        await app.fill('IRS, for April 15', '3,000');
      },
    },
    entries: [
      ['income', '77,400', 'Client work'],
      ['expense', '24,000', 'Home: rent or mortgage interest'],
    ],
    sees: [/Pay \$14,004\.46 by January 15/],
  },
  // $3,687.39 of self-employment tax, less $3,263.00 of child credit and $7,239.49 of earned income credit.
  'a head of household with two children': {
    status: 'Head of household',
    steps: {
      'Where you live': (app) => app.choose('State', 'Texas'),
      'Your household': (app) => app.fill('Children under 17', '2'),
    },
    entries: [['income', '26,097', 'Client work']],
    sees: [/Expect a refund of about \$6,815/],
  },
  // $8,477.73 of self-employment tax and $11,953.96 of income tax, less $8,000 withheld.
  // The state asks $6,925.34 on $129,711.13 and the city $4,394.48, less $6,500 withheld.
  'a married resident of New York City with wages': {
    status: 'Married, filing jointly',
    steps: {
      async 'Where you live'(app) {
        await app.choose('State', 'New York');
        await app.choose('City or county', 'New York City');
      },
      async 'Your other income'(app) {
        await app.turnOn('We have pay from a job, a pension or benefits');
        await app.fill("Your spouse's wages", '90,000');
        await app.fill('Federal income tax withheld', '8,000');
        await app.fill('State income tax withheld', '6,500');
      },
    },
    entries: [['income', '60,000', 'Client work']],
    sees: [/Pay \$17,251\.51 by January 15/],
  },
};

const STEPS = [
  'Where you live',
  'Your household',
  'Your other income',
  'What lowers your tax',
  'Your 2025 tax return',
  'Paid so far for 2026',
];

/** From the first screen to the figures on Taxes, with no visit to Refine. */
export async function joinAs({ status, steps, entries, sees }, app) {
  await app.press('Create an account');
  await app.fill('Email', `${crypto.randomUUID()}@example.com`);
  await app.fill('Password', 'a long enough password');
  await app.press('Create account');
  await app.fill('Business name', 'Sample Studio');
  await app.choose('Filing status', status);
  for (const title of STEPS) {
    await app.press('Continue');
    await app.see(title);
    await steps[title]?.(app);
  }
  await app.press('Start my books');

  for (const [type, amount, category] of entries) {
    await app.press(`Add ${type}`);
    await app.fill('Amount', amount);
    await app.chooseDay('Date', '2026-03-02');
    await app.choose('Category', category);
    await app.press('Save');
  }
  await app.openSection('Taxes');
  for (const figure of sees) await app.see(figure);
}
