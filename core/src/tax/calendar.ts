import { addDays, QUARTERS, type Day, type Quarter } from '../model';
import { dueDate } from './due-dates';
import { DIRECT_PAY_URL, ORDINALS } from './words/payment';

// An all-day event starts at midnight, so these ring at 9 in the morning, a week and a day before.
const REMINDERS = ['-P6DT15H', '-PT15H'];

const compact = (day: Day) => day.replaceAll('-', '');

/** Every line is short and plain enough to need no folding or escaping. */
function eventLines(year: number, quarter: Quarter, today: Day): string[] {
  const day = dueDate(year, quarter);
  const summary = `Estimated tax: ${ORDINALS[quarter]} payment for ${year}`;
  return [
    'BEGIN:VEVENT',
    // The same on every export, so that importing twice makes no doubles.
    `UID:estimated-tax-${year}-q${quarter}@self-employed-bookkeeping`,
    `DTSTAMP:${compact(today)}T000000Z`,
    `DTSTART;VALUE=DATE:${compact(day)}`,
    `DTEND;VALUE=DATE:${compact(addDays(day, 1))}`,
    `SUMMARY:${summary}`,
    'DESCRIPTION:Open Taxes in Self Employed Bookkeeping to see what to pay.',
    `URL:${DIRECT_PAY_URL}`,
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

/** A year's four due dates as an iCalendar file. It holds no amounts, which would go stale. */
export const dueDatesCalendar = (year: number, today: Day): string =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Self Employed Bookkeeping//Due dates//EN',
    ...QUARTERS.flatMap((quarter) => eventLines(year, quarter, today)),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
