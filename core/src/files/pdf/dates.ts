// Printed dates, most of which have no year, to days.
import { daysBetween, isWithin, yearOf, type Day } from '../../model';
import { dayReader, findDateOrder, type DateOrder } from '../tables';
import type { Contents } from './sections';
import { isDate, type PrintedDate } from './tokens';

export interface Period {
  from?: Day;
  to: Day;
  /** A near date, such as the due date, settles the year. Any other date only suggests one. */
  standing: 'stated' | 'near' | 'mentioned';
}

export type DateReader = (date: PrintedDate, period?: Omit<Period, 'standing'>) => Day | null;

/** A sale may be weeks older than its statement, and a quarter's statement may name only its end. */
const DAYS_BEFORE = { start: 93, end: 124 };
const DAYS_AFTER = 5;
const LEAP_YEAR = 2024;

export const covers = ({ from, to }: Period, day: Day) =>
  daysBetween(to, day) <= DAYS_AFTER &&
  daysBetween(day, from ?? to) <= (from ? DAYS_BEFORE.start : DAYS_BEFORE.end);

const spellingOf = ({ monthAndDate, year }: PrintedDate, otherwise = LEAP_YEAR) =>
  `${monthAndDate}/${year ?? otherwise}`;

/** The rows settle the order if they can, and otherwise the other dates that have a year. */
export function dateOrderOf({ sections, labels }: Contents): DateOrder {
  const ofRows = sections.flatMap(({ rows }) => rows.flatMap(({ dates }) => dates));
  const others = labels.flatMap(({ tokens }) =>
    tokens.filter(isDate).filter(({ date }) => date.year),
  );
  const findings = [ofRows, others].map((tokens) =>
    findDateOrder(tokens.map(({ date }) => spellingOf(date))),
  );
  return findings.find(({ doubt }) => !doubt)?.order ?? 'month_first';
}

/** A date without a year is the last such day that its period allows. */
export function dateReader(order: DateOrder): DateReader {
  const read = dayReader({ name: '', values: [], order, timeZone: 'UTC' });
  return (date, period) => {
    if (date.year || !period) return date.year ? read(spellingOf(date)) : null;
    const days = [1, 0, -1].flatMap(
      (step) => read(spellingOf(date, yearOf(period.to) + step)) ?? [],
    );
    const within = period.from && days.find((day) => isWithin(day, period));
    return within || (days.find((day) => daysBetween(period.to, day) <= DAYS_BEFORE.start) ?? null);
  };
}
