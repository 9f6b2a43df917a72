import {
  amountInput,
  derivedId,
  field,
  formatMonthDay,
  optionalInput,
  parseAmount,
  QUARTERS,
  STATE_NAMES,
  yearOf,
  type Changes,
  type Day,
  type Draft,
} from '../../model';
import { dueDate, quarterDueNext } from '../due-dates';
import { startedYear } from '../new-year';
import { idOfYear, taxSettingsOf, type FilingChoices, type TaxSettings } from '../settings';
import { answersOf, settingsFrom, stepsFor, unfolded, type Answers } from './answers';
import type { Question, Step } from './question';
import { hasIncomeTax } from '../states/places';

/** Until last year's fourth payment is due, that is the figure that someone new needs first. */
export const yearAskedAbout = (taxYear: number, today: Day) =>
  taxYear === yearOf(today) && today <= dueDate(taxYear - 1, 4) ? taxYear - 1 : taxYear;

const unanswered = (year: number) => taxSettingsOf({ profiles: [], tax_years: [] }, year);

const HAS_PAID: Question = {
  name: 'has_paid',
  kind: 'yes-no',
  label: 'I have made estimated payments',
};
const paidName = (to: 'irs' | 'state', quarter: number) => `paid_${to}_${quarter}`;

export const firstAnswers = (year: number): Answers => ({
  ...answersOf(unanswered(year)),
  method: 'brackets',
  income_tax_rate: '',
  [HAS_PAID.name]: false,
  ...Object.fromEntries(
    QUARTERS.flatMap((quarter) => [
      [paidName('irs', quarter), ''],
      [paidName('state', quarter), ''],
    ]),
  ),
});

const paidInput = optionalInput(amountInput(field.cents));

/** One possible payment for each due date that has passed, and one for the time since. */
function paymentsSoFar({ year, state }: TaxSettings, answers: Answers, today: Day) {
  const payees = [
    { to: 'irs', authority: 'federal', label: 'IRS' } as const,
    ...(state && hasIncomeTax(state)
      ? [{ to: 'state', authority: state, label: STATE_NAMES[state] } as const]
      : []),
  ];
  return payees.flatMap(({ to, authority, label }) =>
    QUARTERS.slice(0, quarterDueNext(year, today)).map((quarter) => {
      const due = dueDate(year, quarter);
      const name = paidName(to, quarter);
      const typed = String(answers[name]);
      const { data, error } = paidInput.safeParse(parseAmount(typed) === 0 ? '' : typed);
      const question: Question = {
        name,
        kind: 'amount',
        label: `${label}, for ${formatMonthDay(due)}`,
        topic: HAS_PAID,
        error: error?.issues[0]?.message,
      };
      const id = derivedId('first payment', year, authority, quarter);
      const date = due < today ? due : today;
      return {
        question,
        row: { id, authority, tax_year: year, quarter, date, amount_cents: data ?? 0 },
      };
    }),
  );
}

/** Someone who knows their rate is asked nothing more. */
export function onboardingSteps(year: number, answers: Answers, today: Day): Step[] {
  const steps = stepsFor(unanswered(year), answers, { withRare: false });
  if (answers.method === 'rate') return steps.slice(0, 1);

  const payments = paymentsSoFar(settingsFrom(unanswered(year), answers), answers, today);
  const paid = {
    key: 'paid',
    label: 'Paid',
    title: `Paid so far for ${year}`,
    intro:
      'Skip this if you will import your bank statements, which show these payments. One that you enter here counts as on time.',
    questions: unfolded(
      payments.map(({ question }) => question),
      answers,
    ),
  };
  return [...steps, paid];
}

/** The profile, the year that was asked about, and a copy of its household for this year and last. */
export function onboardingChanges(
  business: Omit<Draft<'profiles'>, keyof FilingChoices>,
  answers: Answers,
  today: Day,
): Changes {
  const settings = settingsFrom(unanswered(yearAskedAbout(business.tax_year, today)), answers);
  const { year, filing_status, income_tax_rate } = settings;
  const profiles = [{ ...business, filing_status, income_tax_rate }];
  if (settings.method === 'rate') return { profiles };

  const otherYears = [yearOf(today) - 1, yearOf(today)].filter((other) => other !== year);
  const payments = answers[HAS_PAID.name] ? paymentsSoFar(settings, answers, today) : [];
  return {
    profiles,
    tax_years: [
      { ...settings, id: idOfYear(year) },
      ...otherYears.map((other) => startedYear(settings, other)),
    ],
    tax_payments: payments.map(({ row }) => row).filter((row) => row.amount_cents > 0),
  };
}
