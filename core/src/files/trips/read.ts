import { routeOf, type Drive } from '../../mileage';
import { addMonths, formatDay, sumOf, type Day } from '../../model';
import { settleDateOrder } from '../statements/date-order';
import type { SkippedRow } from '../statements/reading';
import {
  cellOf,
  dayReader,
  FileError,
  findDecimalMark,
  isDate,
  openTable,
  valuesOf,
  wordsOf,
  type Columns,
  type DateOrder,
  type DecimalMark,
  type Table,
} from '../tables';
import { COLUMN_NAMES, columnsOf, type LogField } from './columns';
import { driveOf, figureOf, KILOMETERS, MILES, type ReadDrive } from './drives';
import { kindNamed } from './kind';

interface LogTable extends Table {
  columns: Columns<LogField>;
}

export interface LogAnswers {
  date_order?: DateOrder;
  unit?: 'miles' | 'kilometers';
  /** Whether a round trip's distance is written one way. */
  one_way?: boolean;
  /** What the drives are that the log calls neither business nor personal. */
  unsorted?: 'business' | 'personal';
}

export interface LogQuestion {
  about: keyof LogAnswers;
  text: string;
  example: string;
  /** The first is how the file is read until there is an answer. */
  options: { label: string; value: LogAnswers[keyof LogAnswers] }[];
}

export interface LogReading {
  drives: (Drive & { business: boolean })[];
  skipped: SkippedRow[];
  /** All that the file raises, answered or not. */
  questions: LogQuestion[];
}

export interface LogFile {
  read(answers: LogAnswers, timeZone: string, today: Day): LogReading;
}

/** A sheet may write "3/16", under a title that has the year. */
function yearAdder({ above }: LogTable): (cell: string) => string {
  const [year, other] = new Set(
    above.flatMap(({ cells }) => cells.join(' ').match(/\b20\d\d\b/g) ?? []),
  );
  return (cell) =>
    year && !other && cell && !isDate(cell)
      ? `${cell}${/[-/]/.exec(cell)?.[0] ?? ' '}${year}`
      : cell;
}

/** Since 2010 a mile has been worth at least this many dollars, and a kilometer less. */
const LEAST_RATE = 0.495;

function unitOf(file: LogTable, names: string, mark: DecimalMark): LogAnswers['unit'] {
  const { columns, rows, above } = file;
  const { distance, unit, worth } = columns;
  const titles = above
    .flatMap(({ cells }) => cells)
    .join(' ')
    .replace(/mileage/gi, '');
  for (const text of [names, valuesOf(rows.slice(0, 50), unit, distance).join(' '), titles]) {
    if (KILOMETERS.test(text)) return 'kilometers';
    if (MILES.test(text)) return 'miles';
  }
  // A US car's odometer counts miles.
  if (distance === undefined || columns.start_odometer !== undefined) return 'miles';
  const paid = rows.filter((row) => figureOf(cellOf(row, worth), mark));
  const total = (column?: number) => sumOf(paid, (row) => figureOf(cellOf(row, column), mark) ?? 0);
  return total(worth) / total(distance) >= LEAST_RATE ? 'miles' : undefined;
}

const QUESTIONS = {
  unit: {
    text: 'Is this distance in miles or in kilometers?',
    options: [
      { label: 'Miles', value: 'miles' },
      { label: 'Kilometers', value: 'kilometers' },
    ],
  },
  one_way: {
    text: 'Is this round trip’s distance for both ways or for one?',
    options: [
      { label: 'Both ways', value: false },
      { label: 'One way', value: true },
    ],
  },
  unsorted: {
    text: 'Some drives are marked neither business nor personal. What were they?',
    options: [
      { label: 'Personal', value: 'personal' },
      { label: 'Business', value: 'business' },
    ],
  },
} satisfies Record<string, Pick<LogQuestion, 'text' | 'options'>>;

function readLog(file: LogTable, answers: LogAnswers, timeZone: string, today: Day): LogReading {
  const { header, rows, columns } = file;
  const { distance, business_miles, start_odometer, end_odometer } = columns;
  const lengths = [distance, business_miles, start_odometer, end_odometer];
  const nameOf = (column?: number) => header?.[column ?? -1] ?? '';
  const names = lengths.map((column) => wordsOf(nameOf(column))).join(' ');
  const mark = findDecimalMark(valuesOf(rows, ...lengths));
  const unit = unitOf(file, names, mark);
  const isOneWay = /\b(one|each) way\b/.test(names);

  const withYear = yearAdder(file);
  const dates = valuesOf(rows, columns.date).map(withYear);
  const order = settleDateOrder({ dates, texts: [], usual: 'month_first' }, {});
  const readDay = dayReader({
    name: nameOf(columns.date),
    values: dates,
    order: answers.date_order ?? order.order,
    timeZone,
  });
  const style = {
    columns,
    mark,
    dayOf: (cell: string) => readDay(withYear(cell)),
    lastDay: addMonths(today, 12),
    inKilometers: (unit ?? answers.unit) === 'kilometers',
    isOneWay: answers.one_way ?? isOneWay,
    namesBusiness: valuesOf(rows, columns.use).some((cell) => kindNamed(cell) === 'business'),
  };
  const read = rows.flatMap((row) => driveOf(row, style) ?? []);
  const drives = read.filter((row): row is ReadDrive => !('reason' in row));

  function ask(about: keyof typeof QUESTIONS, drive: ReadDrive | undefined): LogQuestion[] {
    if (!drive) return [];
    const parts = [
      formatDay(drive.date),
      routeOf(drive) || drive.purpose,
      cellOf(drive.row, distance),
    ];
    return [{ about, ...QUESTIONS[about], example: parts.filter(Boolean).join(' · ') }];
  }

  const areWaysKnown = isOneWay || distance === undefined || /\b(total|round ?trip)\b/.test(names);
  return {
    drives: drives.map(({ row: _row, kind, ...drive }) => ({
      ...drive,
      business: (kind === 'unsorted' ? answers.unsorted : kind) === 'business',
    })),
    skipped: read.filter((row) => 'reason' in row),
    questions: [
      ...order.questions.map(({ text, example, options }): LogQuestion => ({
        about: 'date_order',
        text,
        example,
        options: options.map(({ label, answer }) => ({ label, value: answer.date_order })),
      })),
      ...ask('unit', unit ? undefined : drives[0]),
      ...ask('one_way', areWaysKnown ? undefined : drives.find(({ round_trip }) => round_trip)),
      ...ask(
        'unsorted',
        drives.find(({ kind }) => kind === 'unsorted'),
      ),
    ],
  };
}

/** Opens a mileage log, as CSV or a workbook. Throws a `FileError`. */
export async function openLog(bytes: Uint8Array): Promise<LogFile> {
  const table = await openTable(bytes, COLUMN_NAMES);
  if (table.rows.length === 0) throw new FileError('This file lists no trips.');
  const columns = columnsOf(table);
  const hasOdometer = columns.start_odometer !== undefined && columns.end_odometer !== undefined;
  if ((columns.distance ?? columns.business_miles) === undefined && !hasOdometer) {
    throw new FileError(
      'No column of miles was found. Head it “Miles”, or give “Odometer start” and “Odometer end”.',
    );
  }
  if (columns.date === undefined)
    throw new FileError('No column of dates was found. Head it “Date”.');
  return { read: (...asked) => readLog({ ...table, columns }, ...asked) };
}
