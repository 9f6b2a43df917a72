import { sumOf } from '../../model';
import {
  cellOf,
  isDate,
  isWrittenDate,
  matchColumns,
  mostly,
  widthOf,
  valuesOf,
  wordsOf,
  type Columns,
  type Table,
  type TableRow,
} from '../tables';
import { centsOf, isBlank } from './cells';
import { COLUMN_NAMES, type Role } from './column-names';
import { directionOfWord } from './directions';
import { PAYMENT_TYPE } from './wording';

interface Profile {
  column: number;
  name: string;
  /** The cells that are not blank. */
  values: string[];
}

const MONEY_ROLES: Role[] = ['amount', 'in', 'out', 'net', 'fee', 'balance', 'refunded'];
const NOT_MONEY = /bal|#|\b(id|no|num|number|check|card|account|ref|reference|zip|rate|qty)\b/;

const anyCents = (cell: string) => centsOf(cell, '.') ?? centsOf(cell, ',');
const holdsMoney = ({ values }: Profile) => mostly(values, (cell) => anyCents(cell) !== null);
const holdsWords = ({ values }: Profile) =>
  mostly(values, (cell) => /[^\d\s.,$()+*/:-]/.test(cell));

function best(profiles: Profile[], score: (profile: Profile) => number): number | undefined {
  const scores = profiles.map(score);
  const top = Math.max(...scores);
  return top > 0 ? profiles[scores.indexOf(top)]?.column : undefined;
}

function columnsByName(header: string[], profiles: Profile[], isProcessor: boolean) {
  const hasDescription = profiles.some(({ name }) => name.includes('description'));

  const columns = matchColumns(header, COLUMN_NAMES, (role, column) => {
    const profile = profiles[column];
    if (!profile) return false;
    const isEmpty = profile.values.length === 0;
    if (role === 'date' || role === 'posted') return mostly(profile.values, isDate);
    if (MONEY_ROLES.includes(role)) {
      return isEmpty
        ? role === 'in' || role === 'out'
        : profile.values.some(anyCents) || holdsMoney(profile);
    }
    if (role !== 'description') return true;
    // Beside a description, a bank's "Name" is the card's holder, and a processor's is the client.
    return !isEmpty && (profile.name !== 'name' || isProcessor || !hasDescription);
  });

  // A pair of columns for in and out stands in for the amount. Half of a pair beside one is noise.
  if (columns.in !== undefined && columns.out !== undefined && !isProcessor) delete columns.amount;
  else if (columns.amount !== undefined || columns.net !== undefined) {
    delete columns.in;
    delete columns.out;
  }
  // Beside a gross, a plain amount or total is what is left after the fees.
  if (/gross|sales/.test(profiles[columns.amount ?? -1]?.name ?? '')) {
    columns.net ??= profiles.find(({ name }) => /^(amount|total)$/.test(name))?.column;
  }
  // A broker's amounts already include its fees.
  if (profiles.some(({ name }) => name === 'symbol')) delete columns.fee;
  return columns;
}

/** Whether a column moves, from row to row, by the amounts in other columns. */
function isRunningBalance(rows: TableRow[], column: number, others: Profile[]): boolean {
  const cents = (row: TableRow | undefined, at: number) => (row && anyCents(cellOf(row, at))) ?? 0;
  return mostly([...rows.keys()].slice(1), (index) => {
    const pair = [rows[index], rows[index - 1]];
    const step = Math.abs(cents(pair[0], column) - cents(pair[1], column));
    return others.some(
      (other) =>
        other.column !== column &&
        step > 0 &&
        pair.some((row) => Math.abs(cents(row, other.column)) === step),
    );
  });
}

/** Tells the money columns by what they hold, for a file that does not name them. */
function moneyByContent(rows: TableRow[], profiles: Profile[]): Columns<Role> {
  const numeric = profiles.filter(
    (profile) => holdsMoney(profile) && !NOT_MONEY.test(profile.name),
  );
  const balance = numeric.find(({ column }) => isRunningBalance(rows, column, numeric))?.column;
  const candidates = numeric.filter(({ column }) => column !== balance);
  // A check's or a card's number has neither cents nor a sign.
  const score = ({ values }: Profile) => sumOf(values, (cell) => (/[-.,$(]/.test(cell) ? 1 : 0.1));

  const isFilled = (row: TableRow, column: number) => Boolean(anyCents(cellOf(row, column)));
  const out = candidates.find(
    ({ column }) =>
      candidates.some((next) => next.column === column + 1) &&
      rows.every((row) => !(isFilled(row, column) && isFilled(row, column + 1))),
  )?.column;
  return out === undefined
    ? { amount: best(candidates, score), balance }
    : { out, in: out + 1, balance };
}

/** Finds each role's column by its name, and the essential ones, failing that, by their content. */
export function findColumns(table: Table, isProcessor: boolean): Columns<Role> {
  const { header } = table;
  // Titles, totals and notices have no date, and say nothing about the columns.
  const dated = table.rows.slice(0, 2000).filter(({ cells }) => cells.some(isWrittenDate));
  const rows = dated.length > 0 ? dated : table.rows.slice(0, 2000);
  const profiles = Array.from({ length: widthOf(table) }, (_unused, column) => ({
    column,
    name: wordsOf(header?.[column] ?? ''),
    values: valuesOf(rows, column).filter((cell) => !isBlank(cell)),
  }));

  const columns = header ? columnsByName(header, profiles, isProcessor) : {};
  const free = () => profiles.filter(({ column }) => !Object.values(columns).includes(column));
  const holdsDates = ({ values }: Profile) =>
    values.length * 2 > rows.length && mostly(values, dated.length > 0 ? isWrittenDate : isDate);

  columns.date ??= free().find(holdsDates)?.column;
  if ((columns.amount ?? columns.net ?? columns.in ?? columns.out) === undefined) {
    const { balance, ...money } = moneyByContent(rows, free());
    Object.assign(columns, money, { balance: columns.balance ?? balance });
  }
  if (columns.description === undefined && (columns.from ?? columns.to) === undefined) {
    const worded = free().filter((profile) => holdsWords(profile) && !holdsDates(profile));
    const lettersOf = (cell: string) => cell.replace(/[\d\s]/g, '').length;
    columns.description = header
      ? (columns.memo ?? best(isProcessor ? [] : worded, ({ values }) => sumOf(values, lettersOf)))
      : best(worded, ({ values }) => sumOf(values, lettersOf));
  }
  if (!header) {
    const isKind = (cell: string) => directionOfWord(cell) || PAYMENT_TYPE.test(cell);
    columns.type = free().find(({ values }) => mostly(values, isKind))?.column;
  }
  return Object.fromEntries(Object.entries(columns).filter(([, column]) => column !== undefined));
}
