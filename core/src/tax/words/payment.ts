// The estimate's answer in plain words, for screens, the PDF and the calendar file alike.
import { daysBetween, formatMoney, formatMonthDay, type Day, type Quarter } from '../../model';
import { returnDueDate } from '../due-dates';
import type { NextPayment } from '../next-payment';
import type { QuarterStatus } from '../quarters';
import type { TaxMethod } from '../settings';

export const DIRECT_PAY_URL = 'https://www.irs.gov/payments/direct-pay';

export const DISCLAIMER = 'These figures are estimates, not tax advice.';

export const LEFT_OUT: Record<TaxMethod, string> = {
  rate: 'A flat rate leaves out tax brackets, other income, withholding, credits and state rules.',
  brackets:
    'This estimate leaves out state rules, the alternative minimum tax, depreciation, and the special rates and tax on investment income.',
};

export const METHOD_LABELS: Record<TaxMethod, string> = {
  rate: 'Flat rate',
  brackets: 'IRS brackets',
};

export const ORDINALS: Record<Quarter, string> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
};

export const STATUS_LABELS: Record<QuarterStatus, string> = {
  nothing_due: 'Nothing due',
  paid: 'Paid',
  late: 'Late',
  carried: 'Carried on',
  due: 'Due next',
  upcoming: 'Upcoming',
};

export interface Answer {
  headline: string;
  detail: string;
  /** Set when some of the amount should have been paid already. */
  warning?: string;
}

function timeLeft(days: number): string {
  if (days === 0) return 'today';
  return days === 1 ? 'tomorrow' : `in ${days} days`;
}

export function answerFor(payment: NextPayment, today: Day): Answer {
  const { year, quarter, due_date, amount_cents, late_cents } = payment;
  const [amount, date] = [formatMoney(amount_cents), formatMonthDay(due_date)];
  const name = `${ORDINALS[quarter]} payment toward ${year}'s federal tax`;
  const isPast = today > due_date;

  if (!payment.has_estimate) {
    return isPast
      ? { headline: `Nothing to pay for ${year}`, detail: 'Your books show no tax for that year.' }
      : {
          headline: 'Nothing to pay yet',
          detail: `Once your books show enough profit to be taxed, you will see here what to pay by ${date}.`,
        };
  }
  if (amount_cents === 0) {
    return isPast
      ? {
          headline: `${year} is paid in full`,
          detail: 'Your payments and any withholding cover the whole estimate.',
        }
      : {
          headline: `Nothing to pay by ${date}`,
          detail: `What you paid or had withheld covers the ${name}.`,
        };
  }
  if (isPast) {
    const returnDate = returnDueDate(year);
    return {
      headline: `${amount} is unpaid for ${year}`,
      detail:
        today > returnDate
          ? 'If you settled it with your tax return, record that payment here.'
          : `Pay it as soon as you can, and with your tax return by ${formatMonthDay(returnDate)} at the latest.`,
    };
  }
  return {
    headline: `Pay ${amount} by ${date}`,
    detail: `The ${name}, due ${timeLeft(daysBetween(today, due_date))}.`,
    warning:
      late_cents > 0
        ? `This includes ${formatMoney(late_cents)} that was due earlier. If you have paid that, record it. If not, sooner is better: the IRS may charge interest.`
        : undefined,
  };
}

/** What can wait, when the safe harbor asks less than the estimate. */
export function leewayFor({ quarter, amount_cents, least_cents }: NextPayment): string | null {
  if (least_cents === null || least_cents >= amount_cents) return null;
  // What Schedule AI spares an early payment, a later one asks for.
  const later = quarter === 4 ? 'can wait for your tax return' : 'can move to your next payment';
  return least_cents === 0
    ? `No penalty is building up, so this ${later}.`
    : `Short of cash? Once you pay ${formatMoney(least_cents)}, no penalty builds up, and the rest ${later}.`;
}
