import { formatMoney, formatMonthDay } from '../../model';
import { returnDueDate } from '../due-dates';
import { paymentDueIn } from '../next-payment';
import type { Worksheet, WorksheetBy } from '../worksheet';
import { line, section, type BreakdownSection } from './lines';
import { ORDINALS } from './payment';
import { profitSection } from './profit-lines';
import { stateCaveats, stateSections } from './state-lines';
import { bracketSections, flatRateSections } from './tax-lines';

const SHARES = { 1: 'A quarter', 2: 'Half', 3: 'Three quarters', 4: 'All' };

// prettier-ignore
function paymentSection(worksheet: Worksheet) {
  const { year, quarter, due_date, amount_cents } = paymentDueIn(worksheet);
  const surplus = worksheet.overpaid_cents > 0
    ? ` You have paid ${formatMoney(worksheet.overpaid_cents)} more than the year's estimate.`
    : '';

  return section(`Your ${ORDINALS[quarter]} payment`, [
    line('start', `Due by ${formatMonthDay(due_date)}`, worksheet.due_to_date_cents,
      `${SHARES[quarter]} of the ${formatMoney(worksheet.payable_cents)} to pay for the year.`),
    line('subtract', 'Already paid', worksheet.paid_cents, `Your payments to the IRS for ${year}.`),
    line('result', 'Left to pay', amount_cents, `What is due less what is paid, never below zero.${surplus}`),
  ]);
}

// prettier-ignore
function penaltySection(worksheet: WorksheetBy<'brackets'>) {
  const { year, due_date, least_cents } = paymentDueIn(worksheet);
  const basis = worksheet.settings.prior_year_tax_cents === null
    ? `90% of ${year}'s tax. Give ${year - 1}'s tax under Refine my estimate, and it may be less.`
    : `the smaller of 90% of ${year}'s tax and all of ${year - 1}'s (110% at higher incomes).`;

  return section('Avoiding a penalty', [
    line('note', 'Least for the year', worksheet.required_annual_cents,
      worksheet.required_annual_cents === 0
        ? `There is no penalty when you owe under $1,000 after withholding, or had no tax in ${year - 1}.`
        : `Pay this much on time, withholding included, and there is no penalty. This "safe harbor" is ${basis}`),
    line('note', `Least by ${formatMonthDay(due_date)}`, least_cents ?? 0,
      'The part of that which is due by then, less withholding and payments. It is lower when your income came late in the year.'),
    line('note', 'Penalty so far', worksheet.penalty_cents,
      "Interest at the IRS's rates, for each day that the least amount was late. It is settled with your return."),
    line('note', `Still due on ${formatMonthDay(returnDueDate(year))}`, worksheet.april_balance_cents,
      'What you will owe with your return if, from now on, you pay only the least.'),
  ]);
}

/** The worksheet as lines that each carry a sentence and follow from those above. */
export function breakdownOf(worksheet: Worksheet): BreakdownSection[] {
  const [profit, payment] = [profitSection(worksheet), paymentSection(worksheet)];
  const state = stateSections(worksheet);
  return worksheet.method === 'rate'
    ? [profit, ...flatRateSections(worksheet), payment, ...state]
    : [profit, ...bracketSections(worksheet), payment, penaltySection(worksheet), ...state];
}

function householdCaveats({ annual, settings }: WorksheetBy<'brackets'>) {
  const overLimit = (name: string, entered: number, allowed: number) =>
    entered > allowed &&
    `Of the ${formatMoney(entered)} for your ${name}, only ${formatMoney(allowed)} counts: that is its limit. Putting in more can bring a penalty.`;
  return [
    overLimit('retirement plan', settings.retirement_cents, annual.retirement_cents),
    overLimit('health savings account', settings.hsa_cents, annual.hsa_cents),
  ];
}

/** What a reader should know before relying on the figures. */
export function caveatsOf(worksheet: Worksheet): string[] {
  const { year, to_date, settings } = worksheet;
  const expected = worksheet.method === 'brackets' ? settings.expected_profit_cents : null;
  const caveats = [
    worksheet.tables_pending &&
      `The app has no IRS figures for ${year}, so it is using those of ${worksheet.tables_year}.`,
    worksheet.mileage_rate_pending &&
      to_date.trips_cents > 0 &&
      `The mileage rate for ${year} is pending, so trips count at the latest rate until it arrives.`,
    expected !== null &&
      expected !== to_date.net_cents &&
      (worksheet.months_elapsed === 12 || to_date.net_cents > expected) &&
      `This uses the ${formatMoney(expected)} of profit that you expected, but your books show ${formatMoney(to_date.net_cents)}. Clear it under Refine my estimate to go by your books.`,
    settings.marketplace_insurance &&
      "The marketplace's premium tax credit is left out. If you earn more than you told the marketplace, you may have to pay some of it back with your return.",
    ...(worksheet.method === 'brackets' && worksheet.in_use ? householdCaveats(worksheet) : []),
    ...stateCaveats(worksheet),
  ];
  return caveats.filter((caveat) => caveat !== false);
}
