import { filingOf } from '../books';
import { yearOf, type Day, type Quarter, type StateCode, type TaxAuthority } from '../model';
import { returnDueDate } from './due-dates';
import { lineDueNext, type QuarterLine } from './quarters';
import type { StateEstimate } from './states/state-estimate';
import { worksheetOf, type Worksheet } from './worksheet';
import type { EstimateInput } from './year-activity';

/** What the IRS or a state asks for next. */
export interface AmountDue {
  authority: TaxAuthority;
  quarter: Quarter;
  due_date: Day;
  amount_cents: number;
  /** The part of the amount whose own due date has passed, if any quarter is late. */
  late_cents: number;
  /** The least that meets the safe harbor, which the flat federal rate does not work out. */
  least_cents: number | null;
  refund_cents: number;
  /** True where a state asks for no installments, so that the date is its return's. */
  with_return: boolean;
}

/** The federal payment, with the state's beside it. */
export interface NextPayment extends AmountDue {
  year: number;
  filed_on: Day | null;
  /** False while the year has nothing to tax and nothing paid. */
  has_estimate: boolean;
  state: AmountDue | null;
  /** The chosen state, while its tables have not loaded. */
  missing_state: StateCode | null;
}

function installmentOf(
  authority: TaxAuthority,
  owed: { quarters: (QuarterLine & { required_remaining_cents?: number })[]; refund_cents: number },
  { on, in_use }: Worksheet,
): AmountDue {
  const line = lineDueNext(owed.quarters, on);
  const isBehind = owed.quarters.some(({ status }) => status === 'late');
  const pastDue = on > line.due_date ? line.remaining_cents : line.carried_cents;
  return {
    authority,
    quarter: line.quarter,
    due_date: line.due_date,
    amount_cents: line.remaining_cents,
    late_cents: isBehind ? pastDue : 0,
    least_cents: line.required_remaining_cents ?? null,
    refund_cents: in_use ? owed.refund_cents : 0,
    with_return: false,
  };
}

function dueToState(state: StateEstimate, worksheet: Worksheet): AmountDue {
  const installment = installmentOf(state.code, state, worksheet);
  if (state.installments_required) return installment;
  const whole = { due_date: state.return_due_date, amount_cents: state.remaining_cents };
  return { ...installment, ...whole, least_cents: null, with_return: true };
}

/** The year's state, unless it has no income tax. */
export const taxingState = ({ state }: Worksheet) => (state?.has_income_tax ? state : null);

/** What one year asks for next. Once its four dates have passed, that is all that remains. */
export function paymentDueIn(worksheet: Worksheet): NextPayment {
  const { year, annual, paid_cents, in_use, settings } = worksheet;
  const state = taxingState(worksheet);
  const hasEstimate = annual.total_cents + paid_cents > 0 || (state?.payable_cents ?? 0) > 0;
  return {
    ...installmentOf('federal', worksheet, worksheet),
    year,
    filed_on: worksheet.filed_on,
    has_estimate: hasEstimate,
    state: state && (hasEstimate || in_use) ? dueToState(state, worksheet) : null,
    missing_state: worksheet.state_pending ? settings.state : null,
  };
}

export const amountsDue = (payment: NextPayment): AmountDue[] =>
  payment.state ? [payment, payment.state] : [payment];

/** A filed year asks for nothing. */
export const amountsOwed = (payment: NextPayment) =>
  payment.filed_on ? [] : amountsDue(payment).filter(({ amount_cents }) => amount_cents > 0);

/** There was tax to pay, and all that is due has been paid. */
export const isPaidUp = (payment: NextPayment) =>
  !payment.filed_on &&
  payment.has_estimate &&
  !payment.missing_state &&
  payment.refund_cents === 0 &&
  amountsOwed(payment).length === 0;

/**
 * The next payment by the calendar, whichever year is on view, and the worksheet behind it. Until
 * its date in January that is last year's fourth. From then until the return is due or filed,
 * `unpaid` is what last year still asks.
 */
export function nextPayments(input: Omit<EstimateInput, 'year'>, workOut = worksheetOf) {
  const { on } = input;
  const year = yearOf(on);
  const dueIn = (taxYear: number) => {
    const worksheet = workOut({ ...input, year: taxYear });
    return { worksheet, next: paymentDueIn(worksheet) };
  };
  const isUnsettled = on <= returnDueDate(year - 1) && !filingOf(input.books, year - 1);
  const last = isUnsettled ? dueIn(year - 1) : null;
  if (!last?.worksheet.in_use) return { ...dueIn(year), unpaid: null };

  const owed = amountsOwed(last.next);
  const isOpen = [last.next, ...owed].some((due) => !due.with_return && on <= due.due_date);
  if (isOpen) return { ...last, unpaid: null };
  return { ...dueIn(year), unpaid: owed.length > 0 ? last.next : null };
}

/** What another year still asks, which must not go unseen while `year` is on view. */
export function owedBeside(year: number, { next, unpaid }: ReturnType<typeof nextPayments>) {
  const owed = unpaid ?? (next.year < year && amountsOwed(next).length > 0 ? next : null);
  return owed?.year === year ? null : owed;
}
