import { FILING_STATUS_LABELS, formatDollars, formatMoney } from '../../model';
import { ADDITIONAL_MEDICARE_THRESHOLDS } from '../forms/form-8959';
import type { Worksheet, WorksheetBy } from '../worksheet';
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

  return [
    section('Your tax', [
      ...(wholeYear ? [] : [projection]),
      line('start', 'Self-employment tax', figures('se_tax_cents'), selfEmploymentNote(worksheet)),
      line('add', 'Income tax', figures('income_tax_cents'),
        `Net profit less half of the self-employment tax, at your rate of ${settings.income_tax_rate}%.`),
      line('result', 'Total tax', figures('total_cents'), 'Both taxes together.'),
    ], wholeYear ? [] : ['So far', 'Projected year']),
  ];
}

function yearProfitNote(worksheet: Worksheet): string {
  if (worksheet.settings.expected_profit_cents !== null) {
    return 'The profit that you said you expect, in place of the one from your books.';
  }
  return isWholeYear(worksheet) ? 'From your books, as above.' : projectionNote(worksheet);
}

// prettier-ignore
export function bracketSections(worksheet: WorksheetBy<'brackets'>) {
  const { annual, settings, tables_year } = worksheet;
  const status = FILING_STATUS_LABELS[settings.filing_status].toLowerCase();
  const itemizes = annual.deduction_cents === settings.itemized_cents;

  return [
    section('Your taxable income', [
      line('start', 'Net profit for the year', annual.net_cents, yearProfitNote(worksheet)),
      ...unlessZero(
        line('add', 'Wages', annual.wages_cents, "Pay from a job, with your spouse's if you file jointly."),
        line('add', 'Other income', annual.other_income_cents, 'Interest, pensions and the like.'),
        line('subtract', 'Half of self-employment tax', annual.half_se_cents,
          'The half that an employer would have paid is not taxed as income.'),
        line('subtract', 'Retirement contributions', annual.retirement_cents,
          'What you put in your own plan, up to what the business earned.'),
        line('subtract', 'Health insurance', annual.health_insurance_cents,
          'Premiums that you pay yourself, up to what the business earned.'),
      ),
      line('result', 'Adjusted gross income', annual.agi_cents, 'All of your income, after those adjustments.'),
      itemizes
        ? line('subtract', 'Itemized deductions', annual.deduction_cents, 'Yours come to more than the standard deduction.')
        : line('subtract', 'Standard deduction', annual.deduction_cents, `Income that is free of tax for your status: ${status}.`),
      line('subtract', 'Business income deduction', annual.qbi_deduction_cents,
        'The QBI deduction frees up to 20% of self-employed profit. It is held to 20% of taxable income, and fades at high incomes.'),
      line('result', 'Taxable income', annual.taxable_income_cents, 'What income tax is charged on, never below zero.'),
    ]),
    section('Your tax', [
      line('start', 'Income tax', annual.tax_before_credits_cents,
        `Each slice of your taxable income at its own rate, by ${tables_year}'s brackets.`),
      ...unlessZero(line('subtract', 'Credits', annual.credits_cents, 'These lower income tax, down to zero at most.')),
      line('add', 'Self-employment tax', annual.se_tax_cents, selfEmploymentNote(worksheet)),
      ...unlessZero(line('add', 'Additional Medicare tax', annual.additional_medicare_cents,
        `0.9% of pay and earnings above ${formatMoney(ADDITIONAL_MEDICARE_THRESHOLDS[settings.filing_status])}.`)),
      line('result', 'Total tax', annual.total_cents, 'Your federal tax for the whole year.'),
      ...(settings.withholding_cents === 0 ? [] : [
        line('subtract', 'Withholding', settings.withholding_cents, 'Tax that comes out of paychecks.'),
        line('result', 'Yours to pay', worksheet.payable_cents, 'What your four payments have to cover.'),
      ]),
    ]),
  ];
}
