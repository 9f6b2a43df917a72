import {
  isDate,
  matchColumns,
  mostly,
  sampleOf,
  valuesOf,
  type Columns,
  type Table,
} from '../tables';
import { kindNamed } from './kind';

const UNIT = '(miles?|mi|mileage|kms?|kilomet(er|re)s?|distance)';
const ODOMETER = '(odometer|odo|mileage|miles|km|reading)( reading)?';
const PLACE = '( (address|location|place|point|name|label|city))?';
const START = '(start(ing)?|begin(ning)?|initial|out|from)';
const END = '(end(ing)?|stop|finish|final|in|to)';

const named = (...patterns: string[]) => patterns.map((pattern) => new RegExp(`^(${pattern})$`));

const readingAt = (end: string) =>
  named(`(${end} ${ODOMETER}|${ODOMETER}( at)? ${end})( ${UNIT})?`, end);

export const COLUMN_NAMES = {
  date: named(
    '((trip|drive|start|travel) )?date( .*)?',
    'start(ed)?( (at|on|time|date time))?( (utc|local|[a-z]{1,3}t))?',
    'day|when|.*\\bdate',
  ),
  start_odometer: readingAt(START),
  end_odometer: readingAt(END),
  business_miles: named(
    `(total )?(business|work|deductible) ${UNIT}( .*)?|${UNIT} (for )?business`,
    'business( use)?',
  ),
  personal_miles: named(
    `(total )?(personal|private) ${UNIT}( .*)?|${UNIT} personal`,
    'personal( use)?',
  ),
  distance: named(
    `(total|round ?trip) ${UNIT}( driven)?( (in )?${UNIT})?`,
    `((trip|one way|number of|no of|# of|#) )?${UNIT}( (driven|travell?ed|total|one way|each way|(this|per|round) ?trip|rt))?( (in )?${UNIT})?`,
  ),
  unit: named('((distance|mileage) )?units?'),
  round_trip: named('round ?trip( y n)?|return( trip)?|rt'),
  is_personal: named('(is )?(personal|private)( (use|trip))?( y n)?'),
  use: named(
    '(is )?business.*|personal.*business',
    '((trip|drive) )?(category|class(ification)?|type|use|usage|activity|status|tags?)',
  ),
  purpose: named('.*\\b(purpose|reason)\\b.*', '(trip )?(description|details)|why|activity'),
  notes: named('notes?|memo|comments?', '(client|customer|project|job|platform)\\b.*'),
  from: named(`(from|origin|start(ing)?|departure|pick ?up)${PLACE}`, 'from .*address'),
  to: named(
    `(to|destination|stop|end(ing)?|arrival|drop ?off)${PLACE}`,
    'to .*address|where|location|route|from to|destination .*',
  ),
  vehicle: named('(vehicle|car)( (name|used))?'),
  worth: named('(potential )?deduction.*|((miles|mileage) )?value|reimbursement.*|amount'),
};

export type LogField = keyof typeof COLUMN_NAMES;

export const TOTAL =
  /^((grand|monthly|yearly|annual|[a-z]+|\d{4}) )?(sub-?)?totals?\b( (business )?(miles|mileage|distance|km|deduction))?\W*$/i;
export const YES = /^(y|yes|true|x|1|✓|round ?trip|rt)$/i;
export const NO = /^(n|no|false|0|one.?way)$/i;

const isFigure = (cell: string) => /^[\d\s.,'’]*\d(e[-+]?\d+|\s*[a-z]{2,10}\.?)?$|^=/i.test(cell);
const isYesOrNo = (cell: string) => YES.test(cell) || NO.test(cell);
const isPlace = (cell: string) => !isDate(cell) && !/^[\d:.,]+ ?([ap]m)?$/i.test(cell);
const all = (isRight: (cell: string) => unknown) => (cells: string[]) => mostly(cells, isRight);

/** "Start" may head a day, a place or an odometer's reading, so the cells must fit the field too. */
const FITS: Partial<Record<LogField, (cells: string[]) => boolean>> = {
  date: all(
    (cell) =>
      (isDate(cell) && !/^\d{1,4}$/.test(cell)) ||
      /^\d\d?[-/]\d\d?$|^[a-z]{3,9}\.? \d\d?$|^\d\d?-[a-z]{3}$/i.test(cell),
  ),
  start_odometer: all(isFigure),
  end_odometer: all(isFigure),
  business_miles: (cells) => mostly(cells, isFigure) && !cells.every(isYesOrNo),
  personal_miles: (cells) => mostly(cells, isFigure) && !cells.every(isYesOrNo),
  round_trip: all(isYesOrNo),
  is_personal: all(isYesOrNo),
  use: (cells) => mostly(cells, isYesOrNo) || cells.some((cell) => kindNamed(cell) !== undefined),
  from: all(isPlace),
  to: all(isPlace),
};

export function columnsOf({ header, rows }: Table): Columns<LogField> {
  const sample = sampleOf(rows, 300).filter(
    ({ cells }) => cells.filter(Boolean).length > 1 && !cells.some((cell) => TOTAL.test(cell)),
  );
  return matchColumns(header ?? [], COLUMN_NAMES, (field, column) => {
    const cells = valuesOf(sample, column).filter((cell) => cell !== header?.[column]);
    return FITS[field]?.(cells) ?? true;
  });
}
