/** A calendar day, `YYYY-MM-DD`. It belongs to no time zone, and days compare as strings. */
export type Day = string;

/** Both ends are included; a missing end is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

export const MS_PER_DAY = 86_400_000;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const ALL_MONTHS = MONTH_NAMES.map((_, index) => index + 1);

const pad = (value: number, width: number) => String(value).padStart(width, '0');

export const makeDay = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;

export const yearOf = (day: Day) => Number(day.slice(0, 4));
// By digit, which makes no new string: monthly totals call this for every entry.
export const monthOf = (day: Day) => 10 * Number(day[5]) + Number(day[6]);
export const dateOf = (day: Day) => Number(day.slice(8, 10));

// UTC serves only as a calendar without daylight saving; no instant is meant.
const onCalendar = (day: Day) => new Date(Date.UTC(yearOf(day), monthOf(day) - 1, dateOf(day)));

export const daysInMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => onCalendar(day).getUTCDay();

export const daysBetween = (from: Day, to: Day) =>
  (onCalendar(to).getTime() - onCalendar(from).getTime()) / MS_PER_DAY;

export function addDays(day: Day, days: number): Day {
  const moved = new Date(onCalendar(day).getTime() + days * MS_PER_DAY);
  return makeDay(moved.getUTCFullYear(), moved.getUTCMonth() + 1, moved.getUTCDate());
}

/** The same date in another month, or that month's last day if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const index = yearOf(day) * 12 + monthOf(day) - 1 + months;
  const year = Math.floor(index / 12);
  const month = (index % 12) + 1;
  return makeDay(year, month, Math.min(dateOf(day), daysInMonth(year, month)));
}

/** What a day that is still to come was likely meant as: December 20, typed in January, is last year's. */
export function likelyPastDay(day: Day, today: Day): Day | undefined {
  if (day <= today) return undefined;
  const yearsAhead = yearOf(day) - yearOf(today) + (day.slice(5) > today.slice(5) ? 1 : 0);
  const past = addMonths(day, -12 * yearsAhead);
  return daysBetween(past, today) < daysBetween(today, day) ? past : undefined;
}

export const yearRange = (year: number): Required<DayRange> => ({
  from: makeDay(year, 1, 1),
  to: makeDay(year, 12, 31),
});

export const monthRange = (year: number, month: number): Required<DayRange> => ({
  from: makeDay(year, month, 1),
  to: makeDay(year, month, daysInMonth(year, month)),
});

/** January 1 up to `today`: the whole year once it is over, and no day before it starts. */
export function yearToDate(year: number, today: Day): Required<DayRange> {
  const { from, to } = yearRange(year);
  return { from, to: today < to ? today : to };
}

/** A range that is under way ends today. Any other stays as it is. */
export const untilToday = ({ from, to }: Required<DayRange>, today: Day): Required<DayRange> => ({
  from,
  to: from <= today && today < to ? today : to,
});

/** A missing end becomes that of the other end's year. With neither, it is all of `year`. */
export function closedRange({ from, to }: DayRange, year: number): Required<DayRange> {
  const around = yearRange(yearOf(from ?? to ?? String(year)));
  return { from: from ?? around.from, to: to ?? around.to };
}

export const isWithin = (day: Day, { from, to }: DayRange) =>
  (from === undefined || day >= from) && (to === undefined || day <= to);

/** Gives a function that tells the calendar day of any instant for someone in `timeZone`. */
export function calendarOf(timeZone: string): (epochMs: number) => Day {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (epochMs) => format.format(epochMs).replace(/^(\d\d)\/(\d\d)\/(\d+)$/, '$3-$1-$2');
}

export const monthName = (month: number) => MONTH_NAMES[month - 1] ?? '';
export const shortMonthName = (month: number) => monthName(month).slice(0, 3);

/** "April 15" */
export const formatMonthDay = (day: Day) => `${monthName(monthOf(day))} ${dateOf(day)}`;

/** "Apr 15, 2026" */
export const formatDay = (day: Day) =>
  `${shortMonthName(monthOf(day))} ${dateOf(day)}, ${yearOf(day)}`;
