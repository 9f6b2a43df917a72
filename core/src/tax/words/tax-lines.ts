import { formatDollars, formatMoney } from '../../model';
import { SURTAX_THRESHOLDS } from '../forms/surtaxes';
import type { Worksheet, WorksheetBy } from '../worksheet';
import { incomeSection } from './income-lines';
import { line, section, unlessZero } from './lines';
import { isWholeYear, projectionNote } from './profit-lines';

function selfEmploymentNote({ annual, wage_base_cents }: Worksheet): string {
  if (annual.se_tax_cents === 0) return 'There is none while a year earns under $400.';
  return `Your Social Security (12.4%) and Medicare (2.9%), on 92.35% of net profit. Social Security stops once a year's pay and earnings reach ${formatDollars(wage_base_cents)}.`;
}

// prettier-ignore
export function flatRateSections(worksheet: WorksheetBy<'rate'>) {
  const { to_date, annual, settings } = worksheet;
  const wholeYear = isWholeYear(worksheet);
  const figures = (key: keyof typeof annual) => (wholeYear ? [annual[key]] : [to_date[key], annual[key]]);
  const projection = line('note', 'Net profit', figures('net_cents'), projectionNote(worksheet));
  const premiums = annual.health_insurance_cents > 0
    ? ` and your health premiums (${formatMoney(annual.health_insurance_cents)} for the year)`
    : '';

  return [
    section('Your tax', [
      ...(wholeYear ? [] : [projection]),
      line('start', 'Self-employment tax', figures('se_tax_cents'), selfEmploymentNote(worksheet)),
      line('add', 'Income tax', figures('income_tax_cents'),
        `Net profit less half of the self-employment tax${premiums}, at your rate of ${settings.income_tax_rate}%.`),
      line('result', 'Total tax', figures('total_cents'), 'Both taxes together.'),
    ], wholeYear ? [] : ['So far', 'Projected year']),
  ];
}

// prettier-ignore
function withholdingLines({ settings, balance_cents }: Worksheet) {
  if (settings.withholding_cents === 0) return [];
  return [
    line('subtract', 'Withholding', settings.withholding_cents, 'Tax that comes out of paychecks.'),
    line('result', 'Yours to pay', balance_cents,
      balance_cents < 0 ? 'Below zero, so this comes back as a refund.' : 'What your four payments have to cover.'),
  ];
}

// prettier-ignore
export function bracketSections(worksheet: WorksheetBy<'brackets'>) {
  const { annual, settings, tables_year } = worksheet;
  const threshold = formatDollars(SURTAX_THRESHOLDS[settings.filing_status]);
  const gainsRates = annual.dividends_cents > 0 || annual.gains_cents > 0
    ? ' Qualified dividends and long-term gains pay 0%, 15% or 20%.'
    : '';
  const spouseTax = annual.earners[1].se_tax_cents;
  const spouseShare = spouseTax > 0 ? ` ${formatMoney(spouseTax)} of it is your spouse's.` : '';

  return [
    incomeSection(worksheet),
    section('Your tax', [
      line('start', 'Income tax', annual.tax_before_credits_cents,
        `Each slice of your taxable income at its own rate, by ${tables_year}'s brackets.${gainsRates}`),
      ...unlessZero(
        line('subtract', 'Child and dependent credits', annual.child_credit_cents,
          'These lower income tax, down to zero at most, and fade at high incomes.'),
        line('subtract', 'Other credits', annual.credits_cents - annual.child_credit_cents,
          'Those that you entered. They lower income tax, down to zero at most.'),
      ),
      line('add', 'Self-employment tax', annual.se_tax_cents, selfEmploymentNote(worksheet) + spouseShare),
      ...unlessZero(
        line('add', 'Additional Medicare tax', annual.additional_medicare_cents,
          `0.9% of pay and earnings above ${threshold}.`),
        line('add', 'Investment income tax', annual.niit_cents,
          `3.8% of the interest, dividends and gains that lie above ${threshold} of income.`),
        line('subtract', 'Refundable child credit', annual.refundable_ctc_cents,
          'The part of the child credit that is paid out once income tax is down to zero.'),
        line('subtract', 'Earned income credit', annual.eitc_cents,
          'Paid to working households with lower incomes, even beyond their tax.'),
      ),
      line('result', 'Total tax', annual.total_cents, annual.total_cents < 0
        ? 'Your credits come to more than your federal tax, so the rest is refunded when you file.'
        : 'Your federal tax for the whole year.'),
      ...withholdingLines(worksheet),
    ]),
  ];
}
