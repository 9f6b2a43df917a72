import { addDays, QUARTERS, type Day } from '../model';
import { dueDate } from './due-dates';
import type { StateDates } from './states/state-estimate';
import { DIRECT_PAY_URL, ORDINALS } from './words/payment';

// An all-day event starts at midnight, so these ring at 9 in the morning, a week and a day before.
const REMINDERS = ['-P6DT15H', '-PT15H'];

const compact = (day: Day) => day.replaceAll('-', '');

interface DueDate {
  /** The same on every export, so that importing twice makes no doubles. */
  key: string;
  day: Day;
  summary: string;
  url: string | null;
}

/** A worksheet is one of these. */
interface CalendarYear {
  year: number;
  on: Day;
  state: StateDates | null;
}

function dueDatesOf({ year, state }: CalendarYear): DueDate[] {
  const federal = QUARTERS.map((quarter) => ({
    key: `${year}-q${quarter}`,
    day: dueDate(year, quarter),
    summary: `Estimated tax: ${ORDINALS[quarter]} payment for ${year}`,
    url: DIRECT_PAY_URL,
  }));
  if (!state?.has_income_tax) return federal;

  const { code, name, website: url } = state;
  // Someone under the threshold today may pass it later in the year, so they get the dates too.
  const installments = state.quarters
    .filter(({ quarter }) => state.shares_pct[quarter - 1])
    .map(({ quarter, due_date }) => ({
      key: `${year}-${code}-q${quarter}`,
      day: due_date,
      summary: `${name} tax: ${ORDINALS[quarter]} payment for ${year}`,
      url,
    }));
  const whole = {
    key: `${year}-${code}`,
    day: state.return_due_date,
    summary: `${name} tax for ${year}`,
    url,
  };
  return [...federal, ...(installments.length > 0 ? installments : [whole])];
}

/** Every line is short and plain enough to need no folding or escaping. */
function eventLines({ key, day, summary, url }: DueDate, today: Day): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:estimated-tax-${key}@self-employed-bookkeeping`,
    `DTSTAMP:${compact(today)}T000000Z`,
    `DTSTART;VALUE=DATE:${compact(day)}`,
    `DTEND;VALUE=DATE:${compact(addDays(day, 1))}`,
    `SUMMARY:${summary}`,
    'DESCRIPTION:Open Taxes in Self Employed Bookkeeping to see what to pay.',
    ...(url ? [`URL:${url}`] : []),
    'TRANSP:TRANSPARENT',
    ...REMINDERS.flatMap((trigger) => [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${summary}`,
      `TRIGGER:${trigger}`,
      'END:VALARM',
    ]),
    'END:VEVENT',
  ];
}

/** A year's federal and state due dates as an iCalendar file. It holds no amounts, which would go stale. */
export const dueDatesCalendar = (year: CalendarYear): string =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Self Employed Bookkeeping//Due dates//EN',
    ...dueDatesOf(year).flatMap((date) => eventLines(date, year.on)),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
