// The days that a statement covers, which give its rows their year.
import { addDays, isWithin, monthOf, monthRange, yearOf, type Day } from '../../model';
import { mostly, sampleOf } from '../tables';
import { covers, type DateReader, type Period } from './dates';
import { overlap } from './lines';
import type { Contents } from './sections';
import { cellsOf, isDate, spanOf, textOf, type Line, type PrintedDate } from './tokens';

const UNTIL = /^(-|to|through|thru)$/i;
const FIRST_DAY = /\b(open(ing)?|start|beginning) date\b/i;
const LAST_DAY =
  /(?<!next )\b(clos(e|ing) date|(?<!(last|previous) )statement (closing |ending |end )?(date|issued|ending)|this statement|(period|cycle) end(ing|ed|s)?( date)?|end(ing)? date)\W*$/i;
const NEAR_DAY = /\b(due|page|as (of|at)|through)\b/i;
const DAYS_OF_A_MONTH = /\b([a-z]{3,9}) (\d\d?) ?- ?(\d\d?),? (20\d\d)\b/i;
const MONTH_AND_YEAR = /\b([a-z]{3,9}),? (20\d\d)\b/i;
const DAYS_IN_PERIOD =
  /\bdays in (?:\w+ ){0,2}(?:period|cycle):? (\d\d)\b(?![.,/])|(?<![.\d])(\d\d) days in (?:\w+ ){0,2}(?:period|cycle)/i;

function between(first: PrintedDate | undefined, to: Day | null, dayOf: DateReader): Period[] {
  const from = to && first && dayOf(first, { from: addDays(to, -364), to });
  return from && from <= to ? [{ from, to, standing: 'stated' }] : [];
}

/** "May 1-31, 2026", and "Statement for May 2026". */
function monthsOn({ text, tokens }: Line, dayOf: DateReader): Period[] {
  const [, name, first, last, year] = DAYS_OF_A_MONTH.exec(text) ?? [];
  if (name) {
    const to = dayOf({ monthAndDate: `${name}/${last}`, year });
    return between({ monthAndDate: `${name}/${first}`, year }, to, dayOf);
  }
  const [, month, ofYear] =
    (tokens.length <= 8 && !tokens.some(isDate) && MONTH_AND_YEAR.exec(text)) || [];
  const day = dayOf({ monthAndDate: `${month}/1`, year: ofYear });
  const standing = /statement|period/i.test(text) ? 'near' : 'mentioned';
  return day ? [{ to: monthRange(yearOf(day), monthOf(day)).to, standing }] : [];
}

function periodsOn(
  line: Line,
  above: Line | undefined,
  closings: readonly PrintedDate[],
  dayOf: DateReader,
): Period[] {
  const { tokens } = line;
  return tokens.flatMap((token, at): Period[] => {
    const to = token.date && dayOf(token.date);
    if (!to) return [];
    const before = tokens.slice(Math.max(0, at - 5), at);
    const over =
      cellsOf(above?.tokens ?? []).find((cell) => overlap(spanOf(cell), token) > 0) ?? [];
    const isEnd =
      LAST_DAY.test(textOf(before)) ||
      (token.startsCell && LAST_DAY.test(textOf(over))) ||
      closings.some((date) => dayOf(date, { to }) === to);
    const isRange =
      UNTIL.test(before.at(-1)?.text ?? '') || (isEnd && FIRST_DAY.test(textOf(before)));
    const range = isRange ? between(before.filter(isDate).pop()?.date, to, dayOf) : [];
    const isNear = NEAR_DAY.test(`${textOf(over)} ${line.text}`) && tokens.length <= 14;
    return range.length > 0
      ? range
      : [{ to, standing: isEnd ? 'stated' : isNear ? 'near' : 'mentioned' }];
  });
}

/** A statement that names only its last day may count its days, or date its opening balance. */
function withStart(period: Period, { labels, balances }: Contents, dayOf: DateReader): Period {
  if (period.from || period.standing !== 'stated') return period;
  const [, after, before] = DAYS_IN_PERIOD.exec(labels.map(({ text }) => text).join('\n')) ?? [];
  const days = Number(after ?? before);
  if (days) return { ...period, from: addDays(period.to, 1 - days) };
  const opened = balances.find(({ kind, date }) => kind === 'opening' && date)?.date;
  return between(opened, period.to, dayOf)[0] ?? period;
}

const MOST = { closings: 4, periods: 500, dates: 20 };
const rankOf = ({ from, standing }: Period) =>
  from ? 0 : { stated: 1, near: 2, mentioned: 3 }[standing];

/** The best-named period that holds most of the rows' dates, or failing that comes near them. */
export function periodOf(dates: readonly PrintedDate[], contents: Contents, dayOf: DateReader) {
  const { labels, balances } = contents;
  const closings = balances
    .flatMap(({ kind, date }) => (kind === 'closing' && date) || [])
    .slice(0, MOST.closings);
  const periods = labels
    .flatMap((line, at) => [
      ...periodsOn(line, labels[at - 1], closings, dayOf),
      ...monthsOn(line, dayOf),
    ])
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, MOST.periods);

  const sample = sampleOf(dates, MOST.dates);
  const fits = (period: Period, isStrict: boolean) =>
    mostly(sample, (date) => {
      const day = dayOf(date, period);
      return day && covers(period, day) && (!isStrict || isWithin(day, period));
    });
  const period =
    periods.find((each) => each.standing === 'stated' && fits(each, true)) ??
    periods.find((each) => fits(each, false));
  const [anyYear] = periods;
  return period
    ? withStart(period, contents, dayOf)
    : anyYear && ({ to: anyYear.to, standing: 'mentioned' } satisfies Period);
}
