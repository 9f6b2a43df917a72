import { FILING_STATUS_LABELS, formatDollars, formatMoney } from '../../model';
import { capitalLossLimit } from '../forms/form-1040-es';
import { filersAged } from '../household';
import type { Worksheet, WorksheetBy } from '../worksheet';
import { line, section, unlessZero } from './lines';
import { isWholeYear, projectionNote } from './profit-lines';

function yearProfitNote(worksheet: Worksheet): string {
  if (worksheet.settings.expected_profit_cents !== null) {
    return 'The profit that you said you expect, in place of the one from your books.';
  }
  return isWholeYear(worksheet) ? 'From your books, as above.' : projectionNote(worksheet);
}

const gainOrLoss = (labels: [gain: string, loss: string], cents: number, explanation: string) =>
  cents < 0
    ? line('subtract', labels[1], -cents, explanation)
    : line('add', labels[0], cents, explanation);

// prettier-ignore
function deductionLine({ annual, settings }: WorksheetBy<'brackets'>) {
  if (!annual.itemizes) {
    const status = FILING_STATUS_LABELS[settings.filing_status].toLowerCase();
    const forAge = filersAged(settings, 65) > 0 ? ' It is larger from age 65.' : '';
    return line('subtract', 'Standard deduction', annual.deduction_cents,
      `Income that is free of tax for your status: ${status}.${forAge}`);
  }
  const { itemized } = annual;
  const parts = Object.entries({
    'state and local taxes': itemized.taxes_cents,
    'mortgage interest': itemized.mortgage_interest_cents,
    'gifts': itemized.charity_cents,
    'medical costs': itemized.medical_cents,
    'other deductions': itemized.other_cents,
  }).flatMap(([name, cents]) => (cents > 0 ? `${formatMoney(cents)} of ${name}` : []));
  return line('subtract', 'Itemized deductions', annual.deduction_cents,
    `Yours beat the standard deduction. After each one's limit: ${parts.join(', ')}.`);
}

// prettier-ignore
export function incomeSection(worksheet: WorksheetBy<'brackets'>) {
  const { annual, settings } = worksheet;
  return section('Your taxable income', [
    line('start', 'Net profit for the year', annual.net_cents, yearProfitNote(worksheet)),
    ...unlessZero(
      gainOrLoss(["Your spouse's profit", "Your spouse's loss"], annual.spouse_net_cents, 'From their own business.'),
      line('add', 'Wages', annual.wages_cents, "Pay from a job, with your spouse's if you file jointly."),
      line('add', 'Interest', annual.interest_cents, 'With other investment income that is taxed like it.'),
      line('add', 'Qualified dividends', annual.dividends_cents, 'These are taxed at lower rates.'),
      gainOrLoss(['Long-term gains', 'Investment loss'], annual.gains_cents,
        `Gains are taxed at lower rates. A loss counts up to ${formatDollars(capitalLossLimit(settings))} a year.`),
      line('add', 'Other income', annual.other_income_cents, 'Pensions, unemployment pay and the like.'),
      line('subtract', 'Half of self-employment tax', annual.half_se_cents,
        'The half that an employer would have paid is not taxed as income.'),
      line('subtract', 'Retirement contributions', annual.retirement_cents,
        "What you put in your own plan, up to the plan's limit."),
      line('subtract', 'Health insurance', annual.health_insurance_cents,
        "The year's premiums for months with no employer's plan, up to what the business earned."),
      line('subtract', 'Health savings account', annual.hsa_cents, 'What you put in yourself, up to its limit.'),
      line('subtract', 'Student loan interest', annual.student_loan_deduction_cents,
        'Up to $2,500, and less at higher incomes.'),
    ),
    line('result', 'Adjusted gross income', annual.agi_cents, 'All of your income, after those adjustments.'),
    deductionLine(worksheet),
    ...unlessZero(
      line('subtract', 'Gifts to charity', annual.charity_deduction_cents,
        'Up to $1,000 for each filer counts beside the standard deduction.'),
      line('subtract', 'Tips deduction', annual.tips_deduction_cents,
        'Up to $25,000 and what the business earned, and less at high incomes.'),
      line('subtract', 'Overtime deduction', annual.overtime_deduction_cents,
        'The extra part of overtime pay, up to $12,500 for each filer, and less at high incomes.'),
      line('subtract', 'Senior deduction', annual.senior_deduction_cents,
        '$6,000 for each filer from age 65, and less at higher incomes.'),
    ),
    line('subtract', 'Business income deduction', annual.qbi_deduction_cents,
      'The QBI deduction frees up to 20% of self-employed profit. It is held to 20% of taxable income without gains, and fades at high incomes.'),
    line('result', 'Taxable income', annual.taxable_income_cents, 'What income tax is charged on, never below zero.'),
  ]);
}
