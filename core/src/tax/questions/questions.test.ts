import { describe, expect, test } from 'vitest';

import { answersOf, answersSchema, editsFrom, stepsFor } from './answers';
import { firstAnswers, onboardingChanges, onboardingSteps, yearAskedAbout } from './onboarding';
import { allSteps } from './steps';
import { estimate } from '../testing/estimate';

const settingsWith = (settings) =>
  estimate({ on: '2026-01-01', settings: { method: 'brackets', ...settings } }).settings;
const questionsOf = (steps) => steps.flatMap((step) => step.questions);
const namesOf = (steps) => questionsOf(steps).map(({ name }) => name);

const opened = settingsWith({
  filing_status: 'married_joint',
  state: 'NY',
  locality: 'new_york_city',
  spouse_wages_cents: 8_000_000,
  state_withholding_cents: 400_000,
  long_term_gains_cents: -50_000,
  employer_plan_months: [1, 2],
  prior_year_tax_cents: 0,
  credits_cents: 5,
});
const edited = (typed) => editsFrom(opened, { ...answersOf(opened), ...typed });

test('every setting has one question, but for the two that Taxes offers as a choice', () => {
  const asked = [...namesOf(allSteps(opened)), 'year', 'car_method', 'home_office_method'];
  expect(asked.sort()).toEqual(Object.keys(opened).sort());
});

test('a form gives only the readable answers that changed', () => {
  expect(edited({})).toEqual({});
  expect(edited({ wages_cents: ' $52,000 ', credits_cents: '', children: 'two' })).toEqual({
    wages_cents: 5_200_000,
    credits_cents: 0,
  });
});

test('an answer goes when its question no longer applies, but outlasts a change of method', () => {
  expect(edited({ has_job: false })).toEqual({ spouse_wages_cents: 0, state_withholding_cents: 0 });
  expect(edited({ state: 'MD' })).toEqual({ state: 'MD', locality: null });
  expect(edited({ state: 'TX' })).toMatchObject({ locality: null, state_withholding_cents: 0 });
  expect(edited({ locality: '' })).toEqual({ locality: null });
  expect(edited({ method: 'rate' })).toEqual({ method: 'rate' });
});

test('wages need an answer about what is withheld, which may be 0', () => {
  const job = { ...firstAnswers(2026), state: 'NY', has_job: true, wages_cents: '80,000' };
  const unanswered = (steps) =>
    questionsOf(steps).flatMap(({ name, error }) => (error ? name : []));
  const onboarding = (typed) => onboardingSteps(2026, { ...job, ...typed }, '2027-01-09');

  expect(unanswered(onboarding({}))).toEqual(['withholding_cents', 'state_withholding_cents']);
  expect(unanswered(onboarding({ state: 'TX', withholding_cents: '0' }))).toEqual([]);
  expect(unanswered(stepsFor(opened, answersOf(opened)))).toEqual([]);
});

test('only the questions in sight can refuse a form', () => {
  const errors = (typed) =>
    answersSchema((answers) => stepsFor(opened, answers))
      .safeParse({ ...answersOf(opened), ...typed })
      .error?.issues.map(({ path, message }) => `${path}: ${message}`);
  const office = { home_office_sqft: '200', home_sqft: '100' };
  expect(errors({ ...office, tips_cents: 'lots', income_tax_rate: '' })).toBeUndefined();
  expect(errors({ ...office, has_home_office: true, children: '1.5', wages_cents: '-5' })).toEqual([
    'home_sqft: Must be at least the size of the office',
    'children: Use a whole number from 0 to 20',
    'wages_cents: Must be $0 or more',
  ]);
  expect(errors({ method: 'rate', income_tax_rate: '' })).toEqual([
    'income_tax_rate: Enter a number',
  ]);
});

test("last year's tax is asked for after refundable credits", () => {
  const { hint } = questionsOf(allSteps(opened)).find(
    ({ name }) => name === 'prior_year_tax_cents',
  );
  expect(hint).toMatch(/line 24, less the refundable credits/);
});

describe('onboarding', () => {
  const TODAY = '2027-01-09';
  const business = { id: 'owner', business_name: 'Sample Studio', tax_year: 2027 };
  const changesFor = (typed) =>
    onboardingChanges(business, { ...firstAnswers(2026), ...typed }, TODAY);

  test("is about last year until that year's last payment is due", () => {
    expect(['2027-01-15', '2027-01-16'].map((day) => yearAskedAbout(2027, day))).toEqual([
      2026, 2027,
    ]);
    expect(yearAskedAbout(2026, TODAY)).toBe(2026);
  });

  test('asks a single person with no job for few figures', () => {
    const steps = onboardingSteps(2026, firstAnswers(2026), TODAY);
    const asked = questionsOf(steps).filter(({ kind }) => kind !== 'yes-no');
    expect(asked.map(({ name }) => name).join(' ')).toBe(
      'filing_status method state age children prior_year_tax_cents prior_year_agi_cents',
    );
    expect(namesOf(steps)).not.toContain('has_spouse_business');
  });

  test('with a known rate is one step, and makes only the profile', () => {
    const typed = { method: 'rate', income_tax_rate: '22%' };
    expect(onboardingSteps(2026, { ...firstAnswers(2026), ...typed }, TODAY)).toHaveLength(1);
    expect(changesFor(typed)).toEqual({
      profiles: [{ ...business, filing_status: 'single', income_tax_rate: 22 }],
    });
  });

  test('gives both open years the household, and records what was paid', () => {
    const typed = { state: 'CA', age: '34', children: '1', prior_year_tax_cents: '9,000' };
    const paid = { paid_irs_1: '2,000', paid_irs_2: '0', paid_state_4: '300' };
    expect(changesFor({ ...typed, ...paid, has_paid: true })).toMatchObject({
      tax_years: [
        { year: 2026, method: 'brackets', age: 34, children: 1, prior_year_tax_cents: 900_000 },
        { year: 2027, method: 'brackets', age: 35, state: 'CA', prior_year_tax_cents: null },
      ],
      tax_payments: [
        {
          authority: 'federal',
          tax_year: 2026,
          quarter: 1,
          date: '2026-04-15',
          amount_cents: 200_000,
        },
        { authority: 'CA', tax_year: 2026, quarter: 4, date: TODAY, amount_cents: 30_000 },
      ],
    });
    expect(changesFor({ ...typed, ...paid }).tax_payments).toEqual([]);
  });
});
