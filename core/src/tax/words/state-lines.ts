import { formatDay, formatDollars } from '../../model';
import { taxingState } from '../next-payment';
import type { StateLine } from '../states/amounts';
import { localitiesOf } from '../states/places';
import type { StateEstimate } from '../states/state-estimate';
import type { Worksheet } from '../worksheet';
import { line, section, unlessZero } from './lines';

const stepsOf = (lines: StateLine[], note = '') =>
  lines.map(({ name, cents }) => line(cents < 0 ? 'subtract' : 'add', name, Math.abs(cents), note));

const localityName = ({ code, locality }: StateEstimate) =>
  localitiesOf(code).find(({ value }) => value === locality)?.label;

/** When the state wants its tax, and why. */
export function stateTerms(state: StateEstimate): string {
  const { name, threshold_cents, payable_cents } = state;
  if (payable_cents === 0) return `There is nothing to pay ${name} so far.`;
  if (state.installments_required) {
    return `Paying ${formatDollars(state.required_annual_cents)} of the year's tax on time, withholding included, avoids a penalty.`;
  }
  const when =
    threshold_cents === null
      ? ''
      : payable_cents < threshold_cents
        ? ` under ${formatDollars(threshold_cents)} a year`
        : ' in your case';
  return `${name} asks for no estimated payments${when}. Pay with your return, by ${formatDay(state.return_due_date)}.`;
}

// prettier-ignore
export function stateSections(worksheet: Worksheet) {
  const state = taxingState(worksheet);
  if (!state) return [];
  const { name, tables_year, total_cents } = state;

  return [
    section(`${name} tax`, [
      state.starts_from === 'federal_agi'
        ? line('start', 'Federal adjusted gross income', state.start_cents,
          "The year's income, less half of self-employment tax and the other federal adjustments.")
        : line('start', 'Total income', state.start_cents, "The year's net profit, wages and other income."),
      ...stepsOf(state.income_lines),
      line('result', 'State taxable income', state.taxable_income_cents, 'What the state charges tax on, never below zero.'),
      line('start', 'State income tax', state.tax_at_rates_cents,
        `At the state's rates for ${tables_year}${state.spouses_taxed_apart ? ', for each spouse apart, which costs less' : ''}.`),
      ...stepsOf(state.tax_lines),
      ...stepsOf(state.local_lines, `For ${localityName(state)}.`),
      line('result', 'Total state tax', total_cents,
        total_cents < 0 ? 'Your credits come to more than the tax, and the rest is refunded.' : 'For the whole year.'),
      ...unlessZero(
        line('subtract', 'State withholding', state.withholding_cents, 'State and local tax that comes out of paychecks.'),
        line('subtract', 'Paid to the state', state.paid_cents, `Your payments to ${name} for ${worksheet.year}.`),
      ),
      line('result', 'Left for the year', state.remaining_cents, 'What is still to pay, never below zero.'),
    ]),
  ];
}

/** What could move the state's figure by a lot. */
export function stateCaveats(worksheet: Worksheet): string[] {
  const state = taxingState(worksheet);
  if (!state) return [];
  const { name, tables_year, left_out } = state;
  const { year } = worksheet;
  return [
    state.tables_pending
      ? `The app has no ${name} figures for ${year}, so it is using those of ${tables_year}.`
      : state.basis === 'partly_borrowed' &&
        `${name}'s known changes for ${year} are counted. Its other figures are those of ${year - 1}.`,
    state.locality_assumed &&
      `County tax is counted at the rate of ${localityName(state)}. Choose your own county under Refine my estimate.`,
    left_out.length > 0 && `Not counted for ${name}: ${left_out.join(', and ')}.`,
  ].filter((caveat) => caveat !== false);
}
