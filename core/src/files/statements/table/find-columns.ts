import { sumOf } from '../../../model';
import {
  FOREIGN_CODES,
  cellOf,
  isDate,
  isWrittenDate,
  matchColumns,
  mostly,
  sampleOf,
  valuesOf,
  widthOf,
  wordsOf,
  type Columns,
  type Table,
  type TableRow,
} from '../../tables';
import { usualDirection } from '../type-words';
import { PAYMENT_TYPE } from '../wording';
import { anyCents, isBlank } from './cells';
import { COLUMN_NAMES, named, type Role } from './column-names';
import type { Layout } from './layout';

interface Profile {
  column: number;
  name: string;
  /** The cells that are not blank. */
  values: string[];
}

const MONEY_ROLES: Role[] = ['amount', 'in', 'out', 'net', 'fee', 'tax', 'balance', 'refunded'];
const NOT_MONEY =
  /bal|#|\b(id|no|num|number|check|card|account|ref|reference|zip|zipcode|code|rate|qty|quantity|units|count|year|phone)\b/;
/** Names that say by themselves that their column is what moved. */
const SURE_AMOUNT = named(
  '((transaction|trans|txn|payment|converted) )?(amount|amt)|gross( amount)?|(amount )?(debits?|credits?|withdrawals?|deposits?)( amount)?|income|expenses?',
);
/** A known platform's column of such a name is no part of its amount. */
const ANY_SALES_TAX = named(
  '((total|order|buyer|customer|collected|marketplace|state|local|us) )*(sales )?tax(es)?( (total|amount|amt|charged|collected|remitted|paid))*( (by|from) \\w+)?',
);
const EXTRAS = /\b(tips?|gratuity|shipping)\b/;
const TOTAL = named('((grand|order) )?total( (amount|paid|charged|price|earnings))?');
const CURRENCY_CODE = new RegExp(`^(usd|${FOREIGN_CODES})$`, 'i');
const IN_FOREIGN_MONEY = new RegExp(` (${FOREIGN_CODES})$`);
const OF_ANOTHER_AMOUNT =
  /orig|foreign|local|target|exchange|instructed|transfer|merchant|presentment/;

const holdsMoney = ({ values }: Profile) => mostly(values, (cell) => anyCents(cell) !== null);
const holdsWords = ({ values }: Profile) =>
  mostly(values, (cell) => /[^\d\s.,$()+*/:-]/.test(cell));
const mayBeMoney = (profile: Profile) =>
  !NOT_MONEY.test(profile.name) && holdsMoney(profile) && profile.values.some(anyCents);
/** A check's or a card's number has neither cents nor a sign. */
const isSpelledAsMoney = (cell: string) => /[-.,$(]/.test(cell);

function best(profiles: Profile[], score: (profile: Profile) => number): number | undefined {
  const scores = profiles.map(score);
  const top = Math.max(...scores);
  return top > 0 ? profiles[scores.indexOf(top)]?.column : undefined;
}

function columnsByName(header: string[], profiles: Profile[], layout: Layout | undefined) {
  const own: Partial<Record<Role, RegExp[]>> = Object.fromEntries(
    Object.entries({
      ...(layout?.amount && {
        amount: layout.amount.flatMap((sum) => sum.split(/ [-+] /)[0] ?? []).reverse(),
      }),
      ...(layout?.text && { description: layout.text.slice(0, 1) }),
      ...layout?.columns,
    }).map(([role, names]) => [role, names.map(named)]),
  );
  const hasDescription = profiles.some(({ name }) => name.includes('description'));
  const hasDollars = profiles.some(({ name }) => name.endsWith(' usd'));

  const columns = matchColumns<Role>(
    header,
    { ...own, ...COLUMN_NAMES, ...own },
    (role, column) => {
      const profile = profiles[column];
      if (!profile || own[role]) return true;
      const isEmpty = profile.values.length === 0;
      if (role === 'date' || role === 'posted')
        return profile.values.filter(isDate).length * 2 >= Math.max(1, profile.values.length);
      if (MONEY_ROLES.includes(role)) {
        if (hasDollars && IN_FOREIGN_MONEY.test(profile.name)) return false;
        return isEmpty
          ? role === 'in' || role === 'out' || role === 'balance'
          : profile.values.some(
              (cell) => /\d/.test(cell) && !isWrittenDate(cell) && !/[a-z]{4}/i.test(cell),
            );
      }
      if (role !== 'description') return true;
      // Beside a description, a bank's "Name" is the card's holder, and a processor's is the client.
      return !isEmpty && (profile.name !== 'name' || !!layout?.processor || !hasDescription);
    },
  );

  // A pair of columns for in and out stands in for the amount. Half of a pair beside one is noise.
  const isPair = columns.in !== undefined && columns.out !== undefined;
  const isFilled = (column = -1) => profiles[column]?.values.some(anyCents);
  if (
    isPair &&
    !own.amount &&
    columns.net === undefined &&
    (isFilled(columns.in) || isFilled(columns.out))
  )
    delete columns.amount;
  else if (columns.amount !== undefined || columns.net !== undefined) {
    delete columns.in;
    delete columns.out;
  }
  // Beside a gross, a plain amount or total is what is left after the fees.
  if (!layout?.amount && /gross/.test(profiles[columns.amount ?? -1]?.name ?? '')) {
    columns.net ??= profiles.find(({ name }) => /^(amount|total)$/.test(name))?.column;
  }
  // A broker's amounts already include its fees.
  if (profiles.some(({ name }) => name === 'symbol')) delete columns.fee;
  return columns;
}

/** Whether a column moves, from row to row, by the amounts in other columns. */
function isRunningBalance(rows: TableRow[], column: number, others: Profile[]): boolean {
  const cents = (row: TableRow | undefined, at: number) => (row && anyCents(cellOf(row, at))) ?? 0;
  return mostly([...rows.keys()].slice(1, 50), (index) => {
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
function moneyByContent(rows: TableRow[], profiles: Profile[], known?: number): Columns<Role> {
  const numeric = profiles.filter(mayBeMoney).slice(0, 30);
  const balance =
    known ??
    numeric.find(
      ({ column, values }) =>
        values.some(isSpelledAsMoney) && isRunningBalance(rows, column, numeric),
    )?.column;
  const candidates = numeric.filter(({ column }) => column !== balance);
  const score = (profile: Profile) =>
    balance !== undefined && isRunningBalance(rows, balance, [profile])
      ? Infinity
      : sumOf(profile.values, (cell) => (isSpelledAsMoney(cell) ? 1 : 0.1));

  const isFilled = (row: TableRow, column: number) => Boolean(anyCents(cellOf(row, column)));
  const first = candidates.find(
    ({ column }) =>
      candidates.some((next) => next.column === column + 1) &&
      rows.every((row) => !(isFilled(row, column) && isFilled(row, column + 1))),
  )?.column;
  if (first === undefined) return { amount: best(candidates, score), balance };
  const isSecondOut = mostly(valuesOf(rows, first + 1), (cell) => (anyCents(cell) ?? 0) < 0);
  return isSecondOut
    ? { in: first, out: first + 1, balance }
    : { out: first, in: first + 1, balance };
}

/** Where a tip or shipping stands beside the amount, what was paid is their total. */
function totalOver(rows: TableRow[], amount: number, free: Profile[]): number | undefined {
  const cents = (row: TableRow, column: number) => Math.abs(anyCents(cellOf(row, column)) ?? 0);
  const hasExtras = free.some((one) => EXTRAS.test(one.name) && mayBeMoney(one));
  return free.find(
    ({ name, column }) =>
      hasExtras &&
      TOTAL.test(name) &&
      rows.every((row) => cents(row, column) >= cents(row, amount)),
  )?.column;
}

/** Rows that stand for a table: its first, a spread of the rest, and one for each column seldom filled. */
function evidenceOf(table: Table): TableRow[] {
  const rows = new Set([...table.rows.slice(0, 50), ...sampleOf(table.rows, 100)]);
  for (let column = 0; column < Math.min(widthOf(table), 100); column++) {
    const isFilled = (row: TableRow) => !isBlank(cellOf(row, column));
    const rare = [...rows].some(isFilled) ? undefined : table.rows.find(isFilled);
    if (rare) rows.add(rare);
  }
  return [...rows];
}

export interface FoundColumns {
  columns: Columns<Role>;
  /** The columns that could be the amount, if the one that was taken is only a guess. */
  rivals: number[] | null;
}

/** Finds each role's column by its name, and the essential ones, failing that, by their content. */
export function findColumns(table: Table, layout: Layout | undefined): FoundColumns {
  const { header } = table;
  const evidence = evidenceOf(table);
  // Titles, totals and notices have no date, and say nothing about the columns.
  const dated = evidence.filter(({ cells }) => cells.some(isWrittenDate));
  const rows = dated.length > 0 ? dated : evidence;
  const profiles = Array.from({ length: widthOf(table) }, (_unused, column) => ({
    column,
    name: wordsOf(header?.[column] ?? ''),
    values: valuesOf(rows, column).filter((cell) => !isBlank(cell)),
  }));

  const columns = header ? columnsByName(header, profiles, layout) : {};
  const free = () => profiles.filter(({ column }) => !Object.values(columns).includes(column));
  const holdsDates = ({ values }: Profile) =>
    values.length * 2 > rows.length && mostly(values, dated.length > 0 ? isWrittenDate : isDate);

  columns.date ??= free().find(holdsDates)?.column;
  const isNamed = (columns.amount ?? columns.net ?? columns.in ?? columns.out) !== undefined;
  if (!isNamed) Object.assign(columns, moneyByContent(rows, free(), columns.balance));
  if (!layout) {
    if (columns.amount !== undefined)
      columns.amount = totalOver(rows, columns.amount, free()) ?? columns.amount;
    columns.tax ??= free().find((one) => ANY_SALES_TAX.test(one.name) && holdsMoney(one))?.column;
    columns.currency ??= free().find(
      ({ name, values }) =>
        values.length === rows.length &&
        !OF_ANOTHER_AMOUNT.test(name) &&
        values.every((cell) => CURRENCY_CODE.test(cell)),
    )?.column;
  }
  if (columns.description === undefined && (columns.from ?? columns.to) === undefined) {
    const worded = free().filter((profile) => holdsWords(profile) && !holdsDates(profile));
    const lettersOf = (cell: string) => cell.replace(/[\d\s]/g, '').length;
    columns.description =
      columns.memo ??
      best(layout?.processor ? [] : worded, ({ values }) => sumOf(values, lettersOf));
  }
  if (!header) {
    const isKind = (cell: string) => usualDirection(cell) || PAYMENT_TYPE.test(cell);
    columns.type = free().find(({ values }) => mostly(values, isKind))?.column;
  }

  const taken = profiles.filter(({ column }) =>
    [columns.amount ?? columns.net, columns.in, columns.out].includes(column),
  );
  const others = free().filter(
    (profile) =>
      mayBeMoney(profile) &&
      (header ? profile.values.some(isSpelledAsMoney) : mostly(profile.values, isSpelledAsMoney)) &&
      !holdsDates(profile),
  );
  const hasCents = ({ values }: Profile) =>
    values.some((cell) => (header ? /\$/ : /\$|[.,]\d\d\b|^-/).test(cell));
  // Beside a quantity, a price may be that of one piece.
  const hasQuantity = profiles.some(
    ({ name, values }) => /^(qty|quantity|units)\b/.test(name) && values.some((cell) => +cell > 1),
  );
  const isSure = isNamed
    ? layout ||
      taken.length === 2 ||
      (others.length === 0 && !hasQuantity) ||
      taken.every(({ name }) => SURE_AMOUNT.test(name))
    : (others.length === 0 || (!header && taken.length === 2)) && taken.some(hasCents);
  return {
    columns: Object.fromEntries(
      Object.entries(columns).filter(([, column]) => column !== undefined),
    ),
    rivals: isSure ? null : [...taken, ...others].map(({ column }) => column),
  };
}
