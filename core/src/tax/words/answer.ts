// The estimate's answer in plain words, for screens and the PDF alike.
import {
  daysBetween,
  formatDay,
  formatDollars,
  formatMoney,
  formatMonthDay,
  STATE_NAMES,
  sumOf,
  type Day,
} from '../../model';
import { returnDueDate } from '../due-dates';
import { amountsDue, amountsOwed, type AmountDue, type NextPayment } from '../next-payment';
import { authorityName, ORDINALS } from './payment';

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

function paymentName(year: number, first: AmountDue, all: AmountDue[]): string {
  const taxes = all.map(({ authority }) =>
    authority === 'federal' ? authority : STATE_NAMES[authority],
  );
  const which = first.with_return ? 'last' : ORDINALS[first.quarter];
  return `${which} payment toward ${year}'s ${taxes.join(' and ')} tax`;
}

function nothingToPay(payment: NextPayment, today: Day): Answer {
  const { year, due_date, has_estimate } = payment;
  const date = formatMonthDay(due_date);
  if (today > due_date) {
    return has_estimate
      ? {
          headline: `${year} is paid in full`,
          detail: 'Your payments and any withholding cover the whole estimate.',
        }
      : { headline: `Nothing to pay for ${year}`, detail: 'Your books show no tax for that year.' };
  }
  return has_estimate
    ? {
        headline: `Nothing to pay by ${date}`,
        detail: `What you paid or had withheld covers the ${paymentName(year, payment, [payment])}.`,
      }
    : {
        headline: 'Nothing to pay yet',
        detail: `Once your books show enough profit to be taxed, you will see here what to pay by ${date}.`,
      };
}

function unpaid(year: number, cents: number, today: Day): Answer {
  const returnDate = returnDueDate(year);
  return {
    headline: `${formatMoney(cents)} is unpaid for ${year}`,
    detail:
      today > returnDate
        ? 'If you settled it with your tax return, record that payment here.'
        : `Pay it as soon as you can, and with your tax return by ${formatMonthDay(returnDate)} at the latest.`,
  };
}

const totalOf = (dues: AmountDue[]) => sumOf(dues, (due) => due.amount_cents);

/** The earliest date that asks for money, with all that is due on it. */
function nextStepFor(payment: NextPayment, today: Day): Answer {
  const { year } = payment;
  // What waits for a state's return comes up only once the year's installments are over.
  const owed = amountsOwed(payment)
    .filter((due) => !due.with_return || today > payment.due_date)
    .sort((a, b) => daysBetween(b.due_date, a.due_date));
  const [first] = owed;
  if (!first) return nothingToPay(payment, today);

  const passed = owed.filter((due) => today > due.due_date);
  if (passed.length > 0) return unpaid(year, totalOf(passed), today);

  const together = owed.filter((due) => due.due_date === first.due_date);
  const late = sumOf(together, (due) => due.late_cents);
  return {
    headline: `Pay ${formatMoney(totalOf(together))} by ${formatMonthDay(first.due_date)}`,
    detail: `The ${paymentName(year, first, together)}, due ${timeLeft(daysBetween(today, first.due_date))}.`,
    warning:
      late > 0
        ? `This includes ${formatMoney(late)} that was due earlier. Pay it soon to limit interest, or record it if you have paid.`
        : undefined,
  };
}

/** A year's one answer. A federal refund leads, unless the state asks for more than it brings. */
export function answerFor(payment: NextPayment, today: Day): Answer {
  const { year, refund_cents, state, missing_state, filed_on } = payment;
  if (filed_on) {
    return {
      headline: `${year} is filed`,
      detail: `Your return settles what was left to pay or get back. These figures stay as they were on ${formatDay(filed_on)}.`,
    };
  }
  if (missing_state) {
    return {
      headline: 'Working out your tax…',
      detail: `The tax tables for ${STATE_NAMES[missing_state]} are loading. If this lasts, go online and open the app again.`,
    };
  }
  if (refund_cents <= (state?.amount_cents ?? 0)) {
    const step = nextStepFor(payment, today);
    return payment.has_estimate && state?.amount_cents === 0
      ? { ...step, detail: `${step.detail} Nothing is due to ${authorityName(state.authority)}.` }
      : step;
  }

  const next =
    payment.quarter === 4 ? 'File your return to get it.' : 'That can change as you earn more.';
  const stillOwed = state?.amount_cents ? ` You still owe ${authorityName(state.authority)}.` : '';
  return {
    headline: `Expect a ${state ? 'federal ' : ''}refund of about ${formatDollars(refund_cents)}`,
    detail: `Your credits and any withholding come to more than ${year}'s tax, so there is nothing to pay the IRS. ${next}${stillOwed}`,
  };
}

function shareOf(due: AmountDue) {
  const { amount_cents, refund_cents, due_date } = due;
  if (refund_cents > 0) return { hint: 'Refund to expect', value: `+${formatMoney(refund_cents)}` };

  const value = formatMoney(amount_cents);
  if (amount_cents === 0) return { hint: 'Nothing to pay now', value };
  if (due.with_return) return { hint: `With your return, by ${formatDay(due_date)}`, value };
  return { hint: `Due ${formatMonthDay(due_date)}`, value };
}

/** Who gets what. There are no lines while the IRS gets it all. */
export function sharesOf(payment: NextPayment) {
  const { state, missing_state, filed_on, quarter } = payment;
  // Earlier in the year, a state's refund may only mean that the year has started slowly.
  const refund = quarter === 4 && state?.refund_cents;
  if (filed_on || !(missing_state || state?.amount_cents || refund)) return [];
  return amountsDue(payment).map((due) => ({
    label: authorityName(due.authority),
    ...shareOf(due),
  }));
}

/** What can wait, when the safe harbor asks less than the estimate. */
export function leewayFor(payment: NextPayment): string | null {
  const owed = amountsOwed(payment).filter((due) => !due.with_return);
  const leastOf = (due: AmountDue) => Math.min(due.least_cents ?? Infinity, due.amount_cents);
  if (sumOf(owed, leastOf) === totalOf(owed)) return null;

  // What Schedule AI spares an early payment, a later one asks for.
  const later =
    payment.quarter === 4 ? 'can wait for your tax return' : 'can move to your next payment';
  const payee = ({ authority }: AmountDue) =>
    payment.state ? ` to ${authority === 'federal' ? 'the IRS' : STATE_NAMES[authority]}` : '';
  const least = owed.filter(leastOf).map((due) => formatMoney(leastOf(due)) + payee(due));
  return least.length === 0
    ? `No penalty is building up, so this ${later}.`
    : `Short of cash? Once you pay ${least.join(' and ')}, no penalty builds up, and the rest ${later}.`;
}
