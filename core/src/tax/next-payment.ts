import { yearOf, type Day, type Quarter } from '../model';
import { dueDate, returnDueDate } from './due-dates';
import { lineDueNext, type QuarterLine } from './quarters';
import { worksheetOf, type Worksheet } from './worksheet';
import type { EstimateInput } from './year-activity';

export interface NextPayment {
  year: number;
  quarter: Quarter;
  due_date: Day;
  amount_cents: number;
  /** The part of the amount whose own due date has passed, if any quarter is late. */
  late_cents: number;
  /** With the brackets method: the least that meets the safe harbor. */
  least_cents: number | null;
  /** False while the year has nothing to tax and nothing paid. */
  has_estimate: boolean;
}

/** What one year asks for next. Once its four dates have passed, that is all that remains. */
export function paymentDueIn(worksheet: Worksheet): NextPayment {
  const { year, on } = worksheet;
  const line = lineDueNext<QuarterLine>(worksheet.quarters, on);
  const isBehind = worksheet.quarters.some(({ status }) => status === 'late');
  const pastDue = on > line.due_date ? line.remaining_cents : line.carried_cents;
  return {
    year,
    quarter: line.quarter,
    due_date: line.due_date,
    amount_cents: line.remaining_cents,
    late_cents: isBehind ? pastDue : 0,
    least_cents:
      worksheet.method === 'brackets'
        ? lineDueNext(worksheet.quarters, on).required_remaining_cents
        : null,
    has_estimate: worksheet.annual.total_cents + worksheet.paid_cents > 0,
  };
}

/**
 * The next payment by the calendar, whichever year is on view. Until mid-January that is last
 * year's fourth. From then until the return is due, `unpaid` is what last year still asks.
 */
export function nextPayments(input: Omit<EstimateInput, 'year'>): {
  next: NextPayment;
  unpaid: NextPayment | null;
} {
  const year = yearOf(input.on);
  const thisYear = () => paymentDueIn(worksheetOf({ ...input, year }));
  if (input.on > returnDueDate(year - 1)) return { next: thisYear(), unpaid: null };

  const lastYear = worksheetOf({ ...input, year: year - 1 });
  const fourth = paymentDueIn(lastYear);
  const isInUse = lastYear.has_entries || lastYear.payable_cents > 0;
  if (isInUse && input.on <= dueDate(year - 1, 4)) return { next: fourth, unpaid: null };
  return { next: thisYear(), unpaid: fourth.amount_cents > 0 ? fourth : null };
}
