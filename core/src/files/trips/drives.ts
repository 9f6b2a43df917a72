// One row of a mileage log to a drive, or the reason why it is none.
import { FIRST_RATED_DAY, NO_RATE_THEN, toTenths, type Drive } from '../../mileage';
import { field, formatCount, formatDay, type Day } from '../../model';
import { leftOut, quoted, unreadable } from '../statements/outcome';
import type { SkippedRow } from '../statements/reading';
import { cellOf, type Columns, type DecimalMark, type TableRow } from '../tables';
import { NO, TOTAL, YES, type LogField } from './columns';
import { kindNamed, type Kind } from './kind';

export interface ReadDrive extends Drive {
  row: TableRow;
  kind: Kind;
}

export interface LogStyle {
  columns: Columns<LogField>;
  dayOf: (cell: string) => Day | null;
  lastDay: Day;
  mark: DecimalMark;
  inKilometers: boolean;
  /** Whether a round trip's distance is written one way. */
  isOneWay: boolean;
  namesBusiness: boolean;
}

export const KILOMETERS = /(?<![a-z])(kms?|kilomet(er|re)s?)\b/i;
export const MILES = /(?<![a-z])(mi|miles?|mileage)\b/i;
const KILOMETERS_A_MILE = 1.609344;
/** More in one row is an odometer's reading, or a total. */
const MAX_MILES = 5000;

/** Null for a cell that is blank, a formula or no number. */
export function figureOf(cell: string, mark: DecimalMark): number | null {
  const bare = cell
    .normalize('NFKC')
    .replace(KILOMETERS, '')
    .replace(MILES, '')
    .replace(/[\s$'’]|\.$/g, '');
  const text = mark === ',' ? bare.replace(/[.,]/g, (found) => (found === ',' ? '.' : ',')) : bare;
  const isNumber =
    /^(\d+|\d{1,3}(,\d{3})+)?(\.\d+)?(e[-+]?\d+)?$/i.test(text) && /^\.?\d/.test(text);
  return isNumber ? Number(text.replaceAll(',', '')) : null;
}

type Cell = (field: LogField) => string;

function kindOf(cell: Cell, { columns: { use }, namesBusiness }: LogStyle): Kind {
  if (YES.test(cell('is_personal'))) return 'personal';
  if (use === undefined) return kindNamed(cell('purpose') || cell('notes')) ?? 'business';
  if (YES.test(cell('use'))) return 'business';
  if (NO.test(cell('use'))) return 'personal';
  // A log that never says "Business" names the line of work instead.
  const otherwise = cell('use') && !namesBusiness ? 'business' : 'unsorted';
  return kindNamed(cell('use')) ?? kindNamed(cell('purpose')) ?? otherwise;
}

/** The distance in the file's own unit, or what is wrong with it. Null if the row has none. */
function distanceOf(
  cell: Cell,
  { mark, columns }: LogStyle,
): { length: number; kind?: Kind } | string | null {
  const figure = (name: LogField) => figureOf(cell(name), mark);
  const bad = (['business_miles', 'distance', 'start_odometer', 'end_odometer'] as const).find(
    (name) => /\w/.test(cell(name)) && figure(name) === null,
  );
  const [start, end] = [figure('start_odometer'), figure('end_odometer')];
  const driven = start === null || end === null ? null : toTenths(end - start);
  const [business, personal, written] = [
    figure('business_miles'),
    figure('personal_miles'),
    figure('distance'),
  ];
  if (business) return { length: business, kind: 'business' };

  const length = written ?? driven ?? personal;
  if (length === null || bad === 'business_miles') {
    if (bad) return `The distance ${quoted(cell(bad))} cannot be read`;
    return (start ?? end) === null ? null : 'One of the odometer’s readings is missing';
  }
  if (length < 0) return 'The odometer ends lower than it starts';
  if (written && driven && Math.abs(written - driven) > 2 && !YES.test(cell('round_trip'))) {
    return `The distance is ${formatCount(written)}, but the odometer moved by ${formatCount(driven)}`;
  }
  if (columns.business_miles !== undefined || (personal ?? 0) >= length)
    return { length, kind: 'personal' };
  return { length: length - (personal ?? 0) };
}

/** Null for a total, a heading or a day without a drive. */
export function driveOf(row: TableRow, style: LogStyle): ReadDrive | SkippedRow | null {
  const { line } = row;
  const cell: Cell = (name) => cellOf(row, style.columns[name]);
  const date = style.dayOf(cell('date'));
  const distance = distanceOf(cell, style);
  if (!date) {
    const isHeading = distance === null || !/\d/.test(row.cells.join());
    const isTotal = row.cells.some((each) => TOTAL.test(each)) || /^total/i.test(cell('date'));
    return isHeading || isTotal ? null : unreadable(line, 'date', cell('date'));
  }
  if (distance === null)
    return cell('purpose') || cell('to') ? leftOut(line, 'The distance is missing') : null;
  if (typeof distance === 'string') return leftOut(line, distance);
  if (date < FIRST_RATED_DAY) return leftOut(line, NO_RATE_THEN);
  if (date > style.lastDay)
    return leftOut(line, `The date, ${formatDay(date)}, is far in the future`);

  const unit = `${cell('unit')} ${cell('distance')} ${cell('business_miles')}`;
  const inKilometers = KILOMETERS.test(unit) || (style.inKilometers && !MILES.test(unit));
  const round_trip = YES.test(cell('round_trip'));
  const ways = round_trip && style.isOneWay ? 2 : 1;
  const miles = toTenths((distance.length * ways) / (inKilometers ? KILOMETERS_A_MILE : 1));
  if (miles === 0) return null;
  if (miles > MAX_MILES)
    return leftOut(line, `${formatCount(miles)} miles is too far for one trip`);

  const name = (of: LogField) => cell(of).slice(0, field.TEXT_LIMITS.name);
  return {
    row,
    date,
    miles,
    round_trip,
    purpose: (cell('purpose') || cell('notes')).slice(0, field.TEXT_LIMITS.line),
    from_label: name('from'),
    to_label: name('to'),
    vehicle: name('vehicle'),
    kind: distance.kind ?? kindOf(cell, style),
  };
}
