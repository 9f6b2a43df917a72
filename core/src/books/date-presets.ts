import {
  addMonths,
  ALL_MONTHS,
  formatDay,
  makeDay,
  monthName,
  monthOf,
  monthRange,
  QUARTERS,
  shortMonthName,
  yearOf,
  yearRange,
  type Day,
  type DayRange,
} from '../model';

export interface DatePreset {
  label: string;
  range: DayRange;
}

const monthAround = (day: Day) => monthRange(yearOf(day), monthOf(day));

function quarterAround(day: Day): DayRange {
  const firstMonth = monthOf(day) - ((monthOf(day) - 1) % 3);
  const year = yearOf(day);
  return { from: makeDay(year, firstMonth, 1), to: monthRange(year, firstMonth + 2).to };
}

export const datePresets = (today: Day): DatePreset[] => [
  { label: 'All time', range: {} },
  { label: 'This month', range: monthAround(today) },
  { label: 'Last month', range: monthAround(addMonths(today, -1)) },
  { label: 'This quarter', range: quarterAround(today) },
  { label: 'Last quarter', range: quarterAround(addMonths(today, -3)) },
  { label: 'This year', range: yearRange(yearOf(today)) },
  { label: 'Last year', range: yearRange(yearOf(today) - 1) },
];

/** A year, its quarters and its months. */
export const periodsIn = (year: number): DatePreset[] => [
  { label: `All of ${year}`, range: yearRange(year) },
  ...QUARTERS.map((quarter) => ({
    label: `Q${quarter}`,
    range: quarterAround(makeDay(year, 3 * quarter, 1)),
  })),
  ...ALL_MONTHS.map((month) => ({
    label: shortMonthName(month),
    range: monthRange(year, month),
  })),
];

export const isSameRange = (a: DayRange, b: DayRange) => a.from === b.from && a.to === b.to;

/** "March 2026", from a day or from `YYYY-MM`. */
export const formatMonth = (day: Day) => `${monthName(monthOf(day))} ${yearOf(day)}`;

/** The shortest exact name of a range: "2026", "March 2026" or "Jan 1 – Mar 20, 2026". */
export function describeRange(range: DayRange): string {
  const { from, to } = range;
  if (!from) return to ? `Until ${formatDay(to)}` : 'All time';
  if (!to) return `Since ${formatDay(from)}`;
  if (from === to) return formatDay(from);
  if (isSameRange(range, yearRange(yearOf(from)))) return String(yearOf(from));
  if (isSameRange(range, monthAround(from))) return formatMonth(from);
  const start = yearOf(from) === yearOf(to) ? formatDay(from).split(',')[0] : formatDay(from);
  return `${start} – ${formatDay(to)}`;
}
