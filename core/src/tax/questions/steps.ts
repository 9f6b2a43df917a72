// Every question about a tax year, for onboarding and for Refine alike.
// Years are named, since in January "last year" is the very year that is asked about.
import { FILING_STATUS_LABELS, STATE_NAMES } from '../../model';
import { hasSchedule1A } from '../forms/schedule-1a';
import { filesJointly } from '../household';
import type { TaxSettings } from '../settings';
import { among, ask, topic, type SettingName, type Step } from './question';
import { hasIncomeTax, localitiesOf } from '../states/places';

type StepFor = (settings: TaxSettings) => Step<SettingName>;

const EITHER = { method: 'either' } as const;
const RARE = { rare: true };

const ifJoint = (settings: TaxSettings) => ({ applies: filesJointly(settings) });
// Nearly every job withholds, and a blank that passed for 0 would ask for that tax a second time.
const requiredWithWages = ({ wages_cents, spouse_wages_cents }: TaxSettings) => ({
  required: wages_cents + spouse_wages_cents > 0,
});
const ifStateTaxes = ({ state }: TaxSettings) => ({
  applies: state !== null && hasIncomeTax(state),
});

// prettier-ignore
const basics: StepFor = () => ({
  key: 'basics', label: 'Basics', title: 'The basics',
  intro: 'How you file, and how your tax is worked out.',
  questions: [
    ask.list('filing_status', 'Filing status', 'Head of household is for someone unmarried who keeps a home for a dependent.',
      { ...EITHER, ...among(FILING_STATUS_LABELS) }),
    ask.segments('method', 'Your income tax', 'Working it out takes a few short questions, and follows the IRS worksheet.',
      { ...EITHER, ...among({ brackets: 'Work it out for me', rate: 'I know my rate' }) }),
    ask.percent('income_tax_rate', 'Income tax rate', 'From 0 to 50. Your average rate, which is well below your tax bracket.',
      { method: 'rate', required: true }),
    ask.signedAmount('expected_profit_cents', 'Expected profit for the year', 'Leave it empty to go by the pace of your books.', RARE),
    ask.yesNo('specified_service', 'I work in a specified service',
      'Health, law, accounting, consulting, finance, sports or performing. It matters only at high incomes.', RARE),
  ],
});

function localityQuestion({ state }: TaxSettings) {
  const places = state ? localitiesOf(state) : [];
  const elsewhere = state === 'NY' ? [{ value: '', label: 'Somewhere else' }] : [];
  return ask.list(
    'locality',
    'City or county',
    state === 'NY'
      ? 'New York City, Yonkers and the counties around them add a tax of their own.'
      : 'Every county adds a tax of its own.',
    {
      ...EITHER,
      options: [...places, ...elsewhere],
      applies: places.length > 0,
    },
  );
}

// prettier-ignore
const home: StepFor = (settings) => ({
  key: 'home', label: 'Home', title: 'Where you live',
  intro: 'Most states ask for payments of their own.',
  questions: [
    ask.list('state', 'State', `Where you live for most of ${settings.year}.`, { ...EITHER, ...among(STATE_NAMES) }),
    localityQuestion(settings),
    ask.percent('state_rate_pct', 'State tax rate', 'Sets something aside until you choose a state.',
      { ...EITHER, ...RARE, applies: settings.state === null }),
    ...topic('home_office', 'I have a home office', [
      ask.area('home_office_sqft', 'Size of the office', 'Only space that you use regularly, and for nothing but work.', EITHER),
      ask.area('home_sqft', 'Size of the whole home', 'On your lease. The office deducts its share of the rent and bills that you file under Home.',
        { ...EITHER, error: settings.home_sqft > 0 && settings.home_sqft < settings.home_office_sqft && 'Must be at least the size of the office' }),
      ask.amount('home_carryover_cents', `Home costs left over from ${settings.year - 1}`, "That year's Form 8829, line 43.", { ...EITHER, ...RARE }),
    ]),
  ],
});

// prettier-ignore
const household: StepFor = (settings) => ({
  key: 'household', label: 'Household', title: 'Your household',
  intro: `Age and children bring credits. Give ages as of December 31, ${settings.year}.`,
  questions: [
    ask.count('age', 'Your age'),
    ask.count('spouse_age', "Your spouse's age", undefined, ifJoint(settings)),
    ask.count('children', 'Children under 17', 'Those who live with you for over half of the year, and have a Social Security number.'),
    ...topic('dependents', 'I support older children or other people', [
      ask.count('older_children', 'Older children', 'Those who live with you and are 17 or 18, full-time students under 24, or disabled.'),
      ask.count('other_dependents', 'Other dependents', 'Anyone else whom you claim on your return, such as a parent.'),
    ]),
  ],
});

// prettier-ignore
const income: StepFor = (settings) => ({
  key: 'income', label: 'Income', title: 'Your other income',
  intro: `Your profit is taxed on top of this income. Give amounts for all of ${settings.year}.`,
  questions: [
    ...topic('job', `${filesJointly(settings) ? 'We' : 'I'} have pay from a job, a pension or benefits`, [
      ask.amount('wages_cents', 'Your wages from a job', "Box 1 of your W-2, or a pay stub's taxable pay over the whole year."),
      ask.amount('spouse_wages_cents', "Your spouse's wages", 'Box 1 of their W-2.', ifJoint(settings)),
      ask.amount('overtime_premium_cents', 'Extra pay for overtime', 'Only the "half" of time and a half, from a pay stub.',
        { applies: hasSchedule1A(settings) }),
      ask.amount('other_income_cents', 'Pensions and other income', 'The taxable part of pensions, Social Security and unemployment pay, from their 1099 forms.'),
      ask.amount('withholding_cents', 'Federal income tax withheld', 'Box 2 of every W-2, with any that is withheld from a pension. Enter 0 if there is none.', requiredWithWages(settings)),
      ask.amount('state_withholding_cents', 'State income tax withheld', "Box 17 of every W-2, with box 19 in New York, Maryland and Indiana. Enter 0 if there is none.",
        { ...ifStateTaxes(settings), ...requiredWithWages(settings) }),
      ask.amount('job_deferrals_cents', "What you put in your job's 401(k)", 'Box 12 of your W-2. It lowers what a solo 401(k) can take.', RARE),
    ]),
    ...topic('spouse_business', 'My spouse is self-employed too', [
      ask.signedAmount('spouse_net_profit_cents', "Your spouse's profit", 'Their income less expenses: Schedule C, line 31.', ifJoint(settings)),
    ]),
    ...topic('tips', 'My customers tip me', [
      ask.amount('tips_cents', 'Tips', 'The part of the income in your books that is tips, in a trade where tipping is usual. Your 1099 or your app shows it.',
        { applies: hasSchedule1A(settings) }),
    ]),
    ...topic('investments', 'I have interest or investments', [
      ask.amount('interest_cents', 'Interest', 'Box 1 of Form 1099-INT. Add short-term gains, and dividends that are not qualified.'),
      ask.amount('qualified_dividends_cents', 'Qualified dividends', 'Box 1b of Form 1099-DIV.'),
      ask.signedAmount('long_term_gains_cents', 'Long-term gains', 'From Form 1099-B, on what you held for over a year. Give a loss with a minus.'),
    ]),
  ],
});

// prettier-ignore
const deductions: StepFor = (settings) => ({
  key: 'deductions', label: 'Deductions', title: 'What lowers your tax',
  intro: `Turn on what fits, and give amounts for all of ${settings.year}.`,
  questions: [
    ...topic('premiums', 'I buy my own health insurance', [
      ask.amount('health_insurance_cents', 'Health insurance premiums',
        "What you pay after any subsidy, for months with no employer's plan. Leave it empty to go by your books."),
      ask.yesNo('marketplace_insurance', 'I buy it on the marketplace', 'Its premium tax credit is left out of this estimate.', EITHER),
      ask.months('employer_plan_months', "Months with an employer's plan",
        "Premiums do not count while a subsidized plan is open to you, also through a spouse's job.", EITHER),
    ]),
    ...topic('retirement', 'I pay into a SEP IRA or a solo 401(k)', [
      ask.segments('retirement_plan', 'Kind of plan', undefined, among({ sep: 'SEP IRA', solo_401k: 'Solo 401(k)' })),
      ask.amount('retirement_cents', 'Retirement contributions', "From your plan's statement. Leave out Roth contributions."),
    ]),
    ...topic('hsa', 'I pay into a health savings account', [
      ask.segments('hsa_coverage', 'Your health plan covers', undefined, among({ self: 'Only me', family: 'My family' })),
      ask.amount('hsa_cents', 'HSA contributions', 'From its statement. Leave out what goes in through a paycheck.'),
    ]),
    ...topic('student_loans', 'I am paying off a student loan', [
      ask.amount('student_loan_interest_cents', 'Student loan interest', 'Box 1 of Form 1098-E.'),
    ]),
    ...topic('itemized', 'I have a mortgage, gifts to charity or large medical bills', [
      ask.amount('mortgage_interest_cents', 'Mortgage interest', "Box 1 of Form 1098, less any share that your home office deducts."),
      ask.amount('state_local_tax_cents', 'State and local taxes', 'Income and property tax that you pay during the year.'),
      ask.amount('charity_cents', 'Gifts to charity', "Money that you give, from the charities' receipts."),
      ask.amount('medical_cents', 'Medical costs', 'Bills that you pay yourself, without premiums that count above.'),
      ask.amount('itemized_cents', 'Other itemized deductions', 'Anything on Schedule A that is not in the four amounts above.', RARE),
    ]),
    ask.amount('credits_cents', 'Other tax credits', 'Such as for child care or tuition. Leave out the child credit, which is worked out for you.', RARE),
  ],
});

// prettier-ignore
const lastReturn: StepFor = (settings) => {
  const { year } = settings;
  return {
    key: 'return', label: `${year - 1} return`, title: `Your ${year - 1} tax return`,
    intro: `It can lower what you must pay for ${year} to avoid a penalty. Skip this if it is not at hand.`,
    questions: [
      ask.amount('prior_year_tax_cents', `Total tax for ${year - 1}`,
        'Form 1040, line 24, less the refundable credits on lines 27 to 29. Enter 0 if that is below zero.'),
      ask.signedAmount('prior_year_agi_cents', `Adjusted gross income for ${year - 1}`,
        'Form 1040, line 11. Without it, the stricter rule for high incomes is used.'),
      ask.amount('prior_year_state_tax_cents', `State tax for ${year - 1}`, "The total tax on your state's return, before payments.", ifStateTaxes(settings)),
    ],
  };
};

export const STEPS = [basics, home, household, income, deductions, lastReturn];

/** With the questions that these settings give no reason to ask. */
export const allSteps = (settings: TaxSettings) => STEPS.map((stepFor) => stepFor(settings));
