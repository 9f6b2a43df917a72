import { filingOf } from '../books';
import { addDays, formatMonthDay, groupBy, yearOf, type Day, type TaxAuthority } from '../model';
import { taxingState } from './next-payment';
import { authorityName } from './words/payment';
import { worksheetOf, type Worksheet } from './worksheet';
import type { EstimateInput } from './year-activity';

export interface Reminder {
  day: Day;
  title: string;
  body: string;
}

const NOTICE = [
  { daysBefore: 7, when: 'in a week' },
  { daysBefore: 1, when: 'tomorrow' },
];

function unpaidDates(worksheet: Worksheet) {
  const unpaid = (authority: TaxAuthority, lines: { due_date: Day; remaining_cents?: number }[]) =>
    lines
      .filter(({ remaining_cents }) => remaining_cents !== 0)
      .map(({ due_date }) => ({ authority, due_date }));

  // Someone who has yet to start on this year's books needs the reminder most.
  if (!worksheet.in_use) {
    const isThisYear = worksheet.year === yearOf(worksheet.on);
    return unpaid(
      'federal',
      isThisYear ? worksheet.quarters.map(({ due_date }) => ({ due_date })) : [],
    );
  }

  const federal = unpaid('federal', worksheet.quarters);
  const state = taxingState(worksheet);
  if (!state) return federal;
  const lines = state.installments_required
    ? state.quarters.filter(({ estimate_cents }) => estimate_cents > 0)
    : [{ due_date: state.return_due_date, remaining_cents: state.remaining_cents }];
  return [...federal, ...unpaid(state.code, lines)];
}

/**
 * A week and a day before each coming date on which something is still to pay. They hold no
 * amounts, which would go stale, and would show on a locked screen.
 */
export function paymentReminders(input: Omit<EstimateInput, 'year'>): Reminder[] {
  const thisYear = yearOf(input.on);
  const dates = [thisYear - 1, thisYear]
    .filter((year) => !filingOf(input.books, year))
    .flatMap((year) => unpaidDates(worksheetOf({ ...input, year })));

  return [...groupBy(dates, ({ due_date }) => due_date)]
    .flatMap(([date, payments]) => {
      const names = [...new Set(payments.map(({ authority }) => authorityName(authority)))];
      return NOTICE.map(({ daysBefore, when }) => ({
        day: addDays(date, -daysBefore),
        title: `A tax payment is due ${when}`,
        body: `${names.join(' and ')}, by ${formatMonthDay(date)}. Open the app to see what to pay.`,
      }));
    })
    .filter(({ day }) => day >= input.on);
}
