import {
  addDays,
  calendarOf,
  dateOf,
  daysInMonth,
  makeDay,
  monthOf,
  remembering,
  yearOf,
  type Day,
} from '../../model';

export type DateOrder = 'month_first' | 'day_first';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR_FIRST = /^(\d{4})([-/.]?)(\d\d?)\2(\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const NAME_FIRST = /^([a-z]{3,9})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)(?!\d)/i;
const NAME_SECOND = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)(?!\d)/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
const TIME = /^(?:T|,? +(?:at |- )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]m\b)? ?(.*)$/i;
// As OFX writes a moment. Banks pad a day with any time and zone, so only the day counts.
const STAMP = /^((?:19|20)\d{6})\d{6}(?:\.\d+)?(?:\[.*\])?$/;
const MONTH_ALONE = /^(?:(\d{4})-(\d\d)|([a-z]{3,9})[- ](\d{4}|\d\d))$/i;
const PERIOD = /^(.{3,20}?\d)(?: ?[–—] ?| - | to )(\w.{5,20})$/;
const UTC = /^(?:z|utc|gmt|(?:utc|gmt)? ?[-+]00:?(?:00)?)$/i;

// Spreadsheets count days from here. Five digits reach from 1927 to 2173.
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SERIAL_ZERO = '1899-12-30';
const SECONDS_PER_DAY = 86_400;

/** A date as a file spells it, before any time zone is applied. */
interface Moment {
  day: Day;
  seconds: number;
  zone: string;
}

function validDay(yearText = '', month: number, date: number): Day | null {
  const written = Number(yearText);
  const year = yearText.length > 2 ? written : written + (written < 70 ? 2000 : 1900);
  const exists = month >= 1 && month <= 12 && date >= 1 && date <= daysInMonth(year, month);
  return exists && year >= 1970 && year < 2200 ? makeDay(year, month, date) : null;
}

const monthNamed = (name = '') => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;

function leadingDay(text: string, order: DateOrder): [day: Day | null, spelling: string] {
  let match;
  if ((match = YEAR_LAST.exec(text))) {
    const [month, date] = order === 'month_first' ? [match[1], match[3]] : [match[3], match[1]];
    return [validDay(match[4], Number(month), Number(date)), match[0]];
  }
  if ((match = YEAR_FIRST.exec(text)) && match[0].length >= 'YYYYMMDD'.length) {
    return [validDay(match[1], Number(match[3]), Number(match[4])), match[0]];
  }
  if ((match = NAME_FIRST.exec(text))) {
    return [validDay(match[3], monthNamed(match[1]), Number(match[2])), match[0]];
  }
  if ((match = NAME_SECOND.exec(text))) {
    return [validDay(match[3], monthNamed(match[2]), Number(match[1])), match[0]];
  }
  return [null, ''];
}

function readSerial(cell: string): Moment | null {
  const [, days, fraction = '0'] = SERIAL.exec(cell) ?? [];
  if (!days) return null;
  const day = addDays(SERIAL_ZERO, Number(days));
  const seconds = Math.round(Number(`0.${fraction}`) * SECONDS_PER_DAY);
  return yearOf(day) >= 1970 ? { day, seconds, zone: '' } : null;
}

function readMoment(cell: string, order: DateOrder): Moment | null {
  const text = cell.normalize('NFKC').replace(/^'/, '').replace(WEEKDAY, '').replace(STAMP, '$1');
  const [day, spelling] = leadingDay(text, order);
  if (!day) return null;
  if (spelling === text) return { day, seconds: 0, zone: '' };

  const [, hours, minutes, seconds = 0, half, zone = ''] =
    TIME.exec(text.slice(spelling.length)) ?? [];
  if (!hours) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return { day, seconds: hour * 3600 + Number(minutes) * 60 + Number(seconds), zone };
}

/** What was earned over a period, such as "Mar 1 – 31, 2026", is dated on its last day. */
function readPeriodEnd(cell: string, order: DateOrder): Moment | null {
  const [, start, end = ''] = PERIOD.exec(cell.normalize('NFKC')) ?? [];
  if (!start || !(monthNamed(start) || /^\d+[-/.]\d/.test(start))) return null;
  return readMoment(end, order) ?? readMoment(`${start.slice(0, 3)} ${end}`, order);
}

const readWritten = (cell: string, order: DateOrder) =>
  readMoment(cell, order) ?? readPeriodEnd(cell, order);

/** A report with a row for each month is dated on the months' first days. */
function readMonth(cell: string): Moment | null {
  const [, year, month, name, shortYear] = MONTH_ALONE.exec(cell) ?? [];
  const day = validDay(year ?? shortYear, name ? monthNamed(name) : Number(month), 1);
  return day ? { day, seconds: 0, zone: '' } : null;
}

/** Whether a cell can be nothing but a date. A bare number could be anything. */
export const isWrittenDate = (cell: string): boolean =>
  /\D/.test(cell) && !!(readWritten(cell, 'month_first') ?? readWritten(cell, 'day_first'));

/** Whether a cell can be read as a date, in a column that is known to hold dates. */
export const isDate = (cell: string): boolean =>
  !!(readSerial(cell) ?? readWritten(cell, 'month_first') ?? readWritten(cell, 'day_first'));

export interface DateOrderFinding {
  order: DateOrder;
  /** Why the file does not settle the order, if it does not. Fit to show. */
  doubt: string | null;
}

/** Any number above 12 settles the order. Without one, month first is the US custom. */
export function findDateOrder(dates: readonly string[]): DateOrderFinding {
  let monthFirst, dayFirst, either;
  for (const date of new Set(dates)) {
    const [spelling, first, , second] = YEAR_LAST.exec(date.replace(WEEKDAY, '')) ?? [];
    if (!spelling || !isDate(spelling)) continue;
    if (Number(second) > 12) monthFirst ??= spelling;
    else if (Number(first) > 12) dayFirst ??= spelling;
    else if (Number(first) !== Number(second)) either ??= spelling;
  }

  if (monthFirst && dayFirst) {
    const doubt = `The dates are in two orders: ${monthFirst} has the month first, and ${dayFirst} the day.`;
    return { order: 'month_first', doubt };
  }
  if (monthFirst || dayFirst || !either) {
    return { order: dayFirst ? 'day_first' : 'month_first', doubt: null };
  }
  const [order, read] = either.includes('.')
    ? (['day_first', 'day'] as const)
    : (['month_first', 'month'] as const);
  const doubt = `No date shows whether the month or the day comes first, so ${either} was read with the ${read} first.`;
  return { order, doubt };
}

export interface DateColumn {
  /** The column's name, which may say that its times are in UTC. */
  name: string;
  values: readonly string[];
  order: DateOrder;
  /** The owner's. */
  timeZone: string;
}

const QUARTER_HOUR_MS = 900_000;

/**
 * Gives a function that reads a column's cells as days. A time in UTC falls on the owner's day;
 * any other date is the day that is written. So is UTC midnight where a column has no other time.
 */
export function dayReader({ name, values, order, timeZone }: DateColumn) {
  const byMonth = /^month\b/i.test(name);
  const read = (cell: string) =>
    readSerial(cell) ?? readWritten(cell, order) ?? (byMonth ? readMonth(cell) : null);
  const namedUtc = /(^|[^a-z])(utc|gmt)($|[^a-z])/i.test(name);
  let localDayOf: ((epochMs: number) => Day) | undefined;
  // Asking the calendar is slow, and every zone's midnight falls on a quarter of an hour.
  const localDays = new Map<number, Day>();
  let hasTimes: boolean | undefined;

  return remembering((cell: string): Day | null => {
    const moment = read(cell);
    if (!moment) return null;
    const { day, seconds, zone } = moment;
    if (!(zone ? UTC.test(zone) : namedUtc)) return day;
    hasTimes ??= values.some((value) => read(value)?.seconds);
    if (!hasTimes) return day;

    const instant = Date.UTC(yearOf(day), monthOf(day) - 1, dateOf(day), 0, 0, seconds);
    const quarter = Math.floor(instant / QUARTER_HOUR_MS);
    localDayOf ??= calendarOf(timeZone);
    const localDay = localDays.get(quarter) ?? localDayOf(instant);
    localDays.set(quarter, localDay);
    return localDay;
  });
}
