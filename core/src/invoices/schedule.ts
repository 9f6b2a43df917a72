import {
  addDays,
  addMonths,
  daysBetween,
  derivedId,
  isLive,
  monthOf,
  yearOf,
  type Day,
  type Invoice,
} from '../model';

export type Recurrence = Invoice['recurrence'];
type Period = Exclude<Recurrence, 'none'>;

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  none: 'Never',
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
};

export interface Schedule {
  period: Period;
  /** Every run counts from here, so that January 31 gives February 28 and then March 31. */
  start: Day;
  next: Day;
}

const DAYS_PER_WEEK = 7;
const MONTHS_PER_RUN = { monthly: 1, quarterly: 3 };
export const DAYS_IN_HALF_A_PERIOD = { weekly: 4, monthly: 15, quarterly: 45 };

/** The first run that falls on or after `day`. */
export function firstRunFrom(period: Period, start: Day, day: Day): Day {
  if (period === 'weekly') {
    return addDays(start, Math.ceil(daysBetween(start, day) / DAYS_PER_WEEK) * DAYS_PER_WEEK);
  }
  const step = MONTHS_PER_RUN[period];
  const monthsApart = (yearOf(day) - yearOf(start)) * 12 + monthOf(day) - monthOf(start);
  const months = Math.ceil(monthsApart / step) * step;
  const run = addMonths(start, months);
  return run >= day ? run : addMonths(start, months + step);
}

/** Every server that makes an invoice's repeat for a day makes this same row. */
export const repeatId = (invoiceId: string, day: Day) =>
  derivedId('invoice repeat', invoiceId, day);

/**
 * An invoice's schedule, with its next run moved past the repeats that exist, deleted ones too.
 * So an old `next_run`, as a device that was offline sends it back, repeats nothing twice.
 */
export function scheduleOf(invoice: Invoice, exists: (id: string) => boolean): Schedule | null {
  const { recurrence: period, issue_date, repeats_from } = invoice;
  if (period === 'none' || invoice.status === 'void' || !isLive(invoice)) return null;

  const stated = invoice.next_run ?? firstRunFrom(period, issue_date, addDays(issue_date, 1));
  const start =
    [repeats_from, issue_date].find((day) => day && firstRunFrom(period, day, stated) === stated) ??
    stated;

  let next = stated;
  while (exists(repeatId(invoice.id, next))) next = firstRunFrom(period, start, addDays(next, 1));
  return { period, start, next };
}
