import {
  daysBetween,
  live,
  QUARTERS,
  sumOf,
  type Books,
  type Day,
  type Quarter,
  type TaxAuthority,
  type TaxPayment,
} from '../model';
import { dueDate, stateDueDate } from './due-dates';
import { orZero } from './forms/amounts';
import { throughQuarter, type InstallmentTerms } from './forms/form-2210';
import type { EstimateInput } from './year-activity';

/**
 * A quarter is `carried` when its date has passed, but the safe harbor asked no more by then. What
 * it leaves open when the year is `filed` is settled with the return.
 */
export type QuarterStatus =
  'nothing_due' | 'paid' | 'late' | 'carried' | 'due' | 'upcoming' | 'filed';

export interface QuarterLine {
  quarter: Quarter;
  due_date: Day;
  estimate_cents: number;
  /** The payments recorded for this quarter. */
  paid_cents: number;
  /** All that is due through this quarter, less all of the year's payments. */
  remaining_cents: number;
  /** The part of what remains that earlier quarters leave unpaid. */
  carried_cents: number;
  /** The part of the estimate that payments for other quarters settle. */
  covered_cents: number;
  status: QuarterStatus;
}

/** Oldest first. A payment belongs to its tax year, whatever its date. */
export const paymentsOf = (books: Books<'tax_payments'>, year: number): TaxPayment[] =>
  live(books.tax_payments)
    .filter((payment) => payment.tax_year === year)
    .sort((a, b) => daysBetween(b.date, a.date));

/** The year's payments, but for any whose day is still to come. */
export const paymentsMade = (
  { books, year, on, today = on }: EstimateInput,
  authority: TaxAuthority,
) =>
  paymentsOf(books, year).filter(
    (paid) => paid.authority === authority && (paid.date <= on || paid.date <= today),
  );

export const totalPaid = (payments: readonly TaxPayment[]) =>
  sumOf(payments, (payment) => payment.amount_cents);

/** Splits what a year asks into four payments that add up to it exactly. */
export function quarterLines(
  { year, on, filed_on }: { year: number; on: Day; filed_on?: Day },
  payable: number,
  payments: readonly TaxPayment[],
  state?: InstallmentTerms & { due: readonly string[] },
): QuarterLine[] {
  const paid = totalPaid(payments);
  const dueOn = (quarter: Quarter) => {
    const monthDay = state?.due[quarter - 1];
    return monthDay ? stateDueDate(year, quarter, monthDay) : dueDate(year, quarter);
  };
  const dueNext = QUARTERS.find((quarter) => on <= dueOn(quarter));

  return QUARTERS.map((quarter) => {
    const [before, through] = [
      throughQuarter(payable, quarter - 1, state),
      throughQuarter(payable, quarter, state),
    ];
    const line = {
      quarter,
      due_date: dueOn(quarter),
      estimate_cents: through - before,
      paid_cents: totalPaid(payments.filter((payment) => payment.quarter === quarter)),
      remaining_cents: orZero(through - paid),
      carried_cents: orZero(before - paid),
    };
    return {
      ...line,
      covered_cents: orZero(ownPartOf(line).settled - line.paid_cents),
      status: on === filed_on && line.remaining_cents > 0 ? 'filed' : statusOf(line, on, dueNext),
    };
  });
}

function statusOf(
  line: Omit<QuarterLine, 'status' | 'covered_cents'>,
  on: Day,
  dueNext?: Quarter,
): QuarterStatus {
  if (line.remaining_cents === 0) {
    return line.estimate_cents + line.paid_cents > 0 ? 'paid' : 'nothing_due';
  }
  if (on > line.due_date) return 'late';
  return line.quarter === dueNext ? 'due' : 'upcoming';
}

/** Adds what the safe harbor asks of each quarter. Only a quarter that falls short of it is late. */
export function withSafeHarbor(
  lines: QuarterLine[],
  installments: Record<Quarter, number>,
  { withheld, paid, terms }: { withheld: number; paid: number; terms?: InstallmentTerms },
) {
  const owedThrough = (quarter: Quarter) =>
    sumOf(QUARTERS.slice(0, quarter), (each) => installments[each]) -
    throughQuarter(withheld, quarter, terms);
  const quarters = lines.map((line) => {
    const shortfall = orZero(owedThrough(line.quarter) - paid);
    return {
      ...line,
      status: line.status === 'late' && shortfall === 0 ? 'carried' : line.status,
      required_cents: installments[line.quarter],
      required_remaining_cents: shortfall,
    };
  });
  return { quarters, owedThrough };
}

/** A quarter by itself. Payments settle the oldest quarter first, whichever they name. */
export function ownPartOf(line: Omit<QuarterLine, 'status' | 'covered_cents'>) {
  const open = line.remaining_cents - line.carried_cents;
  return { open, settled: line.estimate_cents - open };
}

/** The line of the payment that is due next, or the fourth once all due dates have passed. */
export const lineDueNext = <Line extends QuarterLine>(lines: Line[], on: Day): Line =>
  lines.reduceRight((next, line) => (on <= line.due_date ? line : next));
