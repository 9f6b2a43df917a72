import type { SettingsFormValues } from '@bookkeeping/core/tax';

export interface Question {
  name: keyof SettingsFormValues;
  kind: 'method' | 'status' | 'rate' | 'amount' | 'yes-no' | { unit: string };
  label: string;
  hint?: string;
  /** Absent for a question that everyone is asked. */
  askedIf?: (answers: SettingsFormValues) => boolean;
}

const byRate = (answers: SettingsFormValues) => answers.method === 'rate';
const byBrackets = (answers: SettingsFormValues) => answers.method === 'brackets';
const filesJointly = (answers: SettingsFormValues) =>
  byBrackets(answers) && answers.filing_status === 'married_joint';

const amount = (
  name: Question['name'],
  label: string,
  hint: string,
  askedIf = byBrackets,
): Question => ({
  name,
  kind: 'amount',
  label,
  hint,
  askedIf,
});

// Years are named, since in January "last year" is the very year that is being refined.
const allSteps = (year: number): { title: string; questions: Question[] }[] => [
  {
    title: 'The basics',
    questions: [
      {
        name: 'method',
        kind: 'method',
        label: 'Work out income tax by',
        hint: 'The brackets ask a few more questions, and come much closer to your real tax.',
      },
      { name: 'filing_status', kind: 'status', label: 'Filing status' },
      { name: 'income_tax_rate', kind: 'rate', label: 'Income tax rate', askedIf: byRate },
      amount(
        'expected_profit_cents',
        'Expected profit for the year',
        'Leave it empty to go by the pace of your books.',
      ),
    ],
  },
  {
    title: 'Other income, for the whole year',
    questions: [
      amount('wages_cents', 'Your wages from a job', 'Before tax, as on a W-2.'),
      amount('spouse_wages_cents', "Your spouse's wages", 'Before tax.', filesJointly),
      amount(
        'withholding_cents',
        'Federal income tax withheld',
        'What comes out of those paychecks.',
      ),
      amount(
        'other_income_cents',
        'Other income',
        'Interest, pensions, unemployment pay and the like.',
      ),
    ],
  },
  {
    title: 'What lowers your tax',
    questions: [
      amount(
        'health_insurance_cents',
        'Health insurance',
        "The year's premiums, if no employer's plan is open to you.",
      ),
      amount(
        'retirement_cents',
        'Retirement contributions',
        'What you will deduct for a SEP IRA or solo 401(k).',
      ),
      amount(
        'itemized_cents',
        'Itemized deductions',
        'Most people leave this empty and get the standard deduction.',
      ),
      amount('credits_cents', 'Tax credits', 'Such as the child tax credit.'),
      {
        name: 'specified_service',
        kind: 'yes-no',
        label: 'I work in a specified service',
        hint: 'Health, law, accounting, consulting, finance, sports or performing. It matters only at high incomes.',
        askedIf: byBrackets,
      },
    ],
  },
  {
    title: 'Your home and your state',
    questions: [
      {
        name: 'home_office_sqft',
        kind: { unit: 'sq ft' },
        label: 'Home office',
        hint: 'Space used regularly and only for work. Up to 300 square feet count.',
      },
      {
        name: 'state_rate_pct',
        kind: { unit: '%' },
        label: 'State tax rate',
        hint: 'Shown as a separate amount to set aside.',
      },
    ],
  },
  {
    title: `Your ${year - 1} return`,
    questions: [
      amount(
        'prior_year_tax_cents',
        `Total tax for ${year - 1}`,
        `Form 1040, line 24. Paying about this much on time avoids a penalty, however much you earn in ${year}.`,
      ),
      amount(
        'prior_year_agi_cents',
        `Adjusted gross income for ${year - 1}`,
        'Form 1040, line 11.',
      ),
    ],
  },
];

/** The steps and questions that these answers call for. */
export const stepsFor = (year: number, answers: SettingsFormValues) =>
  allSteps(year)
    .map(({ title, questions }) => ({
      title,
      questions: questions.filter(({ askedIf }) => askedIf?.(answers) ?? true),
    }))
    .filter(({ questions }) => questions.length > 0);
