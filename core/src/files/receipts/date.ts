import { GUESS, type Line, type Reading } from './lines';
import { squash } from './words';
import { ALL_MONTHS, daysInMonth, makeDay, shortMonthName, yearOf, type Day } from '../../model';

const MONTHS = ALL_MONTHS.map((month) => shortMonthName(month).toLowerCase());
const MONTH = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?`;
const DATE = '(\\d\\d?)(?:st|nd|rd|th)?';
const TIME = '\\d\\d?:\\d\\d';
// Engines often run a date into the time beside it: "10/29/201819:51", "13:2212/20/17".
const START = '(?:(?<![\\d/.-])|(?<=:\\d\\d))';
const END = `(?=${TIME}|(?![\\d:]|[/.-]\\d))`;
const YEAR = `(20\\d\\d|\\d\\d)${END}`;

/** Each spelling, with the order in which it gives year, month and date. */
const SPELLINGS = (
  [
    [`${START}(20\\d\\d)[/.-](\\d\\d?)[/.-](\\d\\d?)${END}`, 'ymd'],
    [`(\\d\\d?) ?/ ?(\\d\\d?) ?/ ?(20\\d\\d|\\d\\d${END})`, 'mdy'],
    // A faint slash is read as a 7 or a 1.
    [`(?<!\\d)(\\d\\d)[17](\\d\\d)/(20\\d\\d)`, 'mdy'],
    [`(?<!\\d)(\\d\\d)/(\\d\\d)[17](20\\d\\d)`, 'mdy'],
    [`${START}(\\d\\d?)-(\\d\\d?)-${YEAR}`, 'mdy'],
    [`${START}(\\d\\d?)\\.(\\d\\d?)\\.${YEAR}`, 'mdy'],
    [`${MONTH} ?${DATE} ?${TIME}(?::\\d\\d)? ?(?:[a-z]{2,3} ?)?(20\\d\\d)`, 'mdy'],
    [`${MONTH}[ /-]?${DATE}(?:[ ,.'’/-]{1,3}|(?=20\\d\\d))${YEAR}`, 'mdy'],
    [`${START}${DATE}[ /-]?${MONTH}[ ,'’/-]{0,2}${YEAR}`, 'dmy'],
  ] as const
).map(([source, order]) => ({ pattern: new RegExp(source, 'gi'), order }));

const DEADLINE =
  /expir|^exp|valid|until|returnby|returnsby|goodthr|since|ends|duedate|datedue|dueon|dueby|renew|nextbill|period/;
/** An invoice has several dates, and the books go by the day on which it was paid. */
const LABELS = [
  /datepaid|^paid|paid(on|date)|paymentdate/,
  /(invoice|order|receipt|issue)date|dateofissue|orderplaced/,
];
const ZERO_READ_AS_O = /(?<=[\d/])[Oo](?=[\d/])|\b[Oo](?=\d[/-])/g;

/** Engines mix up O and 0, l and 1, and a till's narrow M with H or N. */
const repairDates = (text: string) =>
  text
    .replace(ZERO_READ_AS_O, '0')
    .replace(/0ct/gi, 'Oct')
    .replace(/N0v/gi, 'Nov')
    .replace(/Ju[1I]/gi, 'Jul')
    .replace(/(?<![a-z])[HN](?=a[ry] ?\d)/gi, 'M');

/** The date so labelled, or the first that is no deadline. One of several, or one to come, is doubtful. */
export function readDate(lines: readonly Line[], today: Day): Reading<Day> | null {
  const found = lines
    .map((line) => ({ ...line, text: line.text.replace(/(?<=\d) due date.*/i, '') }))
    .filter(({ text }) => !DEADLINE.test(squash(text)))
    .flatMap(({ text, confidence }) =>
      daysIn(repairDates(text)).map((value) => ({ value, confidence, label: squash(text) })),
    )
    .filter(({ value }) => yearOf(value) <= yearOf(today) + 1);
  const [labelled] = LABELS.flatMap((words) => found.filter(({ label }) => words.test(label)));
  const date = labelled ?? found[0];
  if (!date) return null;

  const isPlain = labelled || found.every(({ value }) => value === date.value);
  return {
    value: date.value,
    confidence: isPlain && date.value <= today ? date.confidence : GUESS,
  };
}

function daysIn(text: string): Day[] {
  for (const { pattern, order } of SPELLINGS) {
    const days = [...text.matchAll(pattern)].flatMap((match) => {
      const part = (letter: string) => match[order.indexOf(letter) + 1] ?? '';
      return toDay(part('y'), part('m'), part('d')) ?? [];
    });
    if (days.length) return days;
  }
  return [];
}

function toDay(yearText: string, monthText: string, dateText: string): Day | null {
  const year = 2000 + (Number(yearText) % 100);
  const month = MONTHS.indexOf(monthText.toLowerCase()) + 1 || Number(monthText);
  const date = Number(dateText);
  // Month first, as in the US, unless it cannot be.
  return realDay(year, month, date) ?? realDay(year, date, month);
}

const realDay = (year: number, month: number, date: number) =>
  month >= 1 && month <= 12 && date >= 1 && date <= daysInMonth(year, month)
    ? makeDay(year, month, date)
    : null;
