// One printed line to the date, the words and the money of a row.
import { columnAt, holdsMoney, type Column, type Header, type Role } from './header';
import { overlap, type Span } from './lines';
import {
  isAmount,
  isDate,
  isPlain,
  standsAlone,
  textOf,
  type AmountToken,
  type DateToken,
  type Line,
  type Token,
} from './tokens';

export interface Money {
  amount: AmountToken;
  /** 1 in a column of money in, -1 in one of money out, and 0 in any other. */
  side: number;
  balance: AmountToken | undefined;
  /** What a processor kept. The amount is then its net. */
  fee?: AmountToken;
}

export interface PrintedRow {
  line: Line;
  columns: readonly Column[];
  /** The day of the sale and the day of posting, in either order. None on a line without one. */
  dates: DateToken[];
  money: Money | undefined;
  words: Token[];
  /** The lines of its description that stand above and below it. */
  above: Token[][];
  below: Token[][];
  fields: Partial<Record<Role, string>>;
}

const columnsFor = (columns: readonly Column[], role: Role) =>
  columns.filter((column) => column.role === role);

const isUnder = (token: Token, columns: readonly Column[], role: Role) =>
  columnsFor(columns, role).some((column) => overlap(column, token) > 0);

function datesOf(tokens: readonly Token[], columns: readonly Column[]): DateToken[] {
  const dateColumns = columnsFor(columns, 'date');
  const at = tokens.findIndex((token, index) => {
    if (!isDate(token)) return false;
    if (isUnder(token, columns, 'date')) return true;
    if (dateColumns.length > 0)
      return index === 0 && (columnAt(columns, token)?.role ?? 'date') === 'date';
    const isAfterNumber = index < 4 && !/[a-z]{2}/i.test(textOf(tokens.slice(0, index)));
    return isAfterNumber || (standsAlone(token) && isAmount(tokens[index + 1]));
  });
  const [first, second] = [tokens[at], tokens[at + 1]];
  if (!isDate(first)) return [];

  // A description may start with something like a date, as "1/2 Moon" and "May 5 Taqueria" do.
  const shapeOf = ({ text }: Token) => text.replace(/\d/g, '0').replace(/[a-z]/gi, 'a');
  const isSecondDate =
    isDate(second) &&
    (second.endsCell ||
      (dateColumns.length > 1 && isUnder(second, columns, 'date')) ||
      (!second.startsCell && shapeOf(second) === shapeOf(first)));
  return isSecondDate ? [first, second] : [first];
}

const SIDES: Partial<Record<Role, number>> = { in: 1, out: -1 };

/** A column that does not apply may be filled with $0.00. */
const moved = (figures: readonly AmountToken[]) =>
  figures.find(({ cents }) => cents !== 0) ?? figures[0];

function moneyByColumn(figures: readonly AmountToken[], columns: readonly Column[]) {
  const found = new Map<Column, AmountToken>();
  for (const figure of figures) {
    const column = columnAt(columns, figure);
    if (!column || !holdsMoney(column)) continue;
    const rival = found.get(column);
    const least = rival ? overlap(column, rival) : standsAlone(figure) ? -Infinity : 0;
    if (overlap(column, figure) > least) found.set(column, figure);
  }
  const roles = new Map([...found].map(([{ role }, figure]) => [figure, role ?? 'amount']));
  const balance = figures.find((figure) => roles.get(figure) === 'balance');
  const [fee, net] = [/^fees?$/, /^net\b/].map((name) =>
    figures.find((figure) => name.test(columnAt(columns, figure)?.name ?? '')),
  );
  if (fee && net) return { amount: net, fee, balance, side: 0 };

  const amount =
    moved(figures.filter((figure) => roles.has(figure) && figure !== balance)) ??
    // An amount may stand short of its heading.
    figures.find(
      (figure) => standsAlone(figure) && columnAt(columns, figure)?.role === 'description',
    );
  return amount && { amount, balance, side: SIDES[roles.get(amount) ?? 'amount'] ?? 0 };
}

function moneyOf(tokens: readonly Token[], columns: readonly Column[]): Money | undefined {
  const figures = tokens.filter(isAmount);
  if (columns.some(holdsMoney)) return moneyByColumn(figures, columns);

  // Where only spaces part the columns, the figures are those before the words or after them.
  const isAtAnEnd = (figure: Token) =>
    [tokens.slice(0, tokens.indexOf(figure)), tokens.slice(tokens.indexOf(figure))].some(
      (side) => !side.some(isPlain),
    );
  const apart = figures.filter((figure) => figure.startsCell);
  const own = apart.length > 0 ? apart : figures.filter(isAtAnEnd);
  const balance = own.length > 1 ? own.pop() : undefined;
  const amount = moved(own);
  return amount && { amount, balance, side: 0 };
}

/** What a word must look like to belong to one of these columns, and not to the description. */
const FIELDS: Partial<Record<Role, RegExp>> = {
  check: /^#?\d+\W?$/,
  reference: /\d|^[A-Z]{2}$/,
  other: /\d/,
  date: /\d/,
  category: /./,
  type: /./,
};

type Figures = Omit<PrintedRow, 'words' | 'fields'>;

/** Where a row's words may stand. Whatever is further out belongs to a panel beside the table. */
function reachOf({ line, columns, dates, money }: Figures): Span {
  const figure = money?.balance ?? money?.amount ?? columns.filter(holdsMoney).pop();
  const start =
    columnsFor(columns, 'description')[0] ??
    line.tokens.find((token) => isPlain(token) && /[a-z]/i.test(token.text));
  const isAmountLast = figure && start && start.left < figure.left;
  const isDateFirst = columns.find(({ role }) => role !== 'panel')?.role === 'date';
  return {
    left: isDateFirst ? (dates[0]?.left ?? 0) : -Infinity,
    right: isAmountLast ? figure.left : Infinity,
  };
}

/** Parts a row's other words into its description and its fields. */
export function wordsAndFields(tokens: readonly Token[], row: Figures) {
  const { dates, money } = row;
  const { left, right } = reachOf(row);
  const columns = columnsFor(row.columns, 'date').length > 0 ? row.columns : row.columns.slice(1);
  const words: Token[] = [];
  const fields: PrintedRow['fields'] = {};
  let field: Role | undefined;
  for (const token of tokens) {
    const isOutside = token.left < left || token.left >= right;
    const isFigure = token === money?.amount || (isAmount(token) && standsAlone(token));
    const isMark = /^[*^†-]+$/.test(token.text) && (token.startsCell || words.length === 0);
    if (isOutside || isFigure || isMark || dates.some((date) => date === token)) continue;

    const column = columnAt(columns, token);
    const goesOn = !token.startsCell && (field === 'category' || field === 'type');
    const mayStart = token.startsCell || words.length === 0 || field !== undefined;
    const role = mayStart && column && overlap(column, token) > 0 ? column.role : undefined;
    if (!goesOn) field = role && FIELDS[role]?.test(token.text) ? role : undefined;
    if (field) fields[field] = `${fields[field] ?? ''} ${token.text}`.trim();
    else words.push(token);
  }
  return { words, fields };
}

/** What a line holds in each pane of its table. */
export function rowsAt(line: Line, header: Header): PrintedRow[] {
  const edges = header.map((columns, at) => (at > 0 ? (columns[0]?.left ?? 0) + 1 : -Infinity));
  return header.flatMap((columns, at) => {
    const tokens = line.tokens.filter(
      ({ right }) => right > (edges[at] ?? 0) && right <= (edges[at + 1] ?? Infinity),
    );
    const dates = datesOf(tokens, columns);
    const money = moneyOf(tokens, columns);
    if (dates.length === 0 && !money) return [];
    const row = { line, columns, dates, money, above: [], below: [] };
    return { ...row, ...wordsAndFields(tokens, row) };
  });
}
