// The line that names a table's columns.
import { overlap, type Span } from './lines';
import {
  cellsOf,
  distance,
  isAmount,
  isPlain,
  spanOf,
  textOf,
  type Line,
  type Token,
} from './tokens';

/** The first that fits a column's name is its role. */
const ROLES = {
  other:
    /\b(foreign|original|daily cash|cash ?back|rewards?|points|miles|currency|card$|card ending|account n)/,
  date: /\bdate\b|^(trans|tran|post|posted|posting|eff|effective|sale|day)$/,
  description: /\b(descriptions?|details?|particulars|merchant(?! categ)|payee|narrative|memo)\b/,
  balance: /\bbal(ance)?\b/,
  in: /\b(deposits?|credits?|additions?|added|(money|paid|^) ?in$|incoming|received)\b/,
  out: /\b(withdrawals?|debits?|subtractions?|subtracted|deductions?|out$|outgoing|charges|purchases|spent)\b/,
  amount: /\b(amount|amt)\b|^(gross|net)$/,
  reference: /\b(ref|reference|id|trace)\b/,
  check: /\b(checks?|chk|serial|number|no|item|draft)\b/,
  category: /\bcategory\b/,
  type: /\btype\b/,
};

/** A panel is other text that stands beside the table. */
export type Role = keyof typeof ROLES | 'panel';

export interface Column extends Span {
  name: string;
  role: Role | undefined;
}

/** A table's columns. Checks are listed in several panes side by side. */
export type Header = Column[][];

export const holdsMoney = ({ role }: Pick<Column, 'role'>) =>
  role === 'amount' || role === 'in' || role === 'out' || role === 'balance';

function roleOf(name: string): Role | undefined {
  const words = name.replace(/[^a-z]+/g, ' ').trim();
  const role = Object.entries(ROLES).find(([, pattern]) => pattern.test(words))?.[0] as
    Role | undefined;
  return role === 'in' && ROLES.out.test(words) ? 'amount' : role;
}

/** Narrow columns stand only a space apart, so a word with another role starts another column. */
function isOneName(start: Column, word: Column): boolean {
  const roles = [start.role, word.role];
  if (start.name.endsWith('date') && word.role === 'date') return word.name === 'posted';
  if (/^(number|no\.?|category)$/.test(word.name))
    return start.role !== 'date' && !holdsMoney(start);
  return (
    start.role === word.role ||
    roles.includes(undefined) ||
    roles.includes('other') ||
    /([/&]|\b(and|or|of))$/.test(start.name) ||
    (roles.includes('amount') && (roles.includes('in') || roles.includes('out')))
  );
}

const PROSE = /\b(there|were|was|are|is|your?|we|the)\b/i;

const panelOf = (cell: readonly Token[]): Column => ({ name: '', role: 'panel', ...spanOf(cell) });

function columnsOf(cell: readonly Token[]): Column[] {
  if (PROSE.test(textOf(cell))) return [panelOf(cell)];
  const columns: Column[] = [];
  for (const { text, left, right } of cell) {
    const name = text.toLowerCase();
    const word = { name, left, right, role: roleOf(name) };
    const last = columns.at(-1);
    if (last && isOneName(last, word)) rename(last, `${last.name} ${name}`, word);
    else columns.push(word);
  }
  return columns;
}

function rename(column: Column, name: string, { left, right }: Span): void {
  column.name = name;
  column.role = roleOf(name) ?? column.role;
  column.left = Math.min(column.left, left);
  column.right = Math.max(column.right, right);
}

/** Adds the words of a line above or below, as "Deposits/" over "Additions". */
function stack(columns: Column[], line: Line, other: Line | undefined): void {
  if (!other || Math.abs(distance(line, other)) > 1.5 || !other.tokens.every(isPlain)) return;
  for (const part of cellsOf(other.tokens)
    .filter(({ length }) => length <= 4)
    .flatMap(columnsOf)) {
    if (part.role === 'panel' || part.name.split(' ').length > 2) continue;
    const column = columns.find((each) => overlap(each, part) > 0);
    if (!column) {
      const isInTable =
        Math.abs(distance(line, other)) < 1 || part.left < spanOf(line.tokens).right;
      if (part.role && isInTable) columns.push(part);
    } else if (!['date', 'description', 'panel'].includes(column.role ?? '')) {
      const names = other.number < line.number ? [part, column] : [column, part];
      rename(column, names.map(({ name }) => name).join(' '), part);
    }
  }
}

function panesOf(columns: Column[]): Header {
  const panes: Header = [];
  for (const [at, column] of columns.entries()) {
    const pane = panes.at(-1);
    const isWhole = (part: Column[]) =>
      part.some(holdsMoney) && part.some(({ role }) => role === 'date');
    const repeats = column.role === columns[0]?.role && isWhole(columns.slice(at));
    if (pane && !(repeats && isWhole(pane))) pane.push(column);
    else panes.push([column]);
  }
  return panes;
}

/** Tables that have dates and amounts, but no money that moved. */
const OTHER_TABLE =
  /\b(due|minimum|limit|apr|rate|expir\w+|maturity|closing date|statement date)\b/;

/** The header that a line is, if it is one. That of a table without movements has no panes. */
export function headerAt(lines: readonly Line[], line: Line): Header | null {
  if (!/\b(date|description|amount)\b/i.test(line.text)) return null;
  // A panel to the right of the table may share the line, with a label and its figure.
  const amountAt = line.tokens.findIndex(({ text }) => /^amount$/i.test(text));
  const end = line.tokens.findIndex(
    (token, at) => !isPlain(token) || (amountAt >= 0 && at > amountAt && /\d/.test(token.text)),
  );
  const cells = end === -1 ? cellsOf(line.tokens) : cellsOf(line.tokens.slice(0, end));
  const panel = end === -1 || end === amountAt + 1 ? undefined : cells.pop();
  const columns = cells.flatMap(columnsOf).concat(panel ? panelOf(panel) : []);
  const isName = ({ name, role }: Column) => role && name && name.split(' ').length <= 6;
  const isProse = cellsOf(line.tokens).length === 1 && line.tokens.length > columns.length * 2;
  if (isProse || !columns.some(isName)) return null;

  stack(columns, line, lines[line.number - 2]);
  stack(columns, line, lines[line.number]);
  const named = columns.sort((a, b) => a.left - b.left).filter(isName);
  const has = (role: Role) => named.some((column) => column.role === role);
  const isHeader =
    (has('date') && (has('description') || named.some(holdsMoney))) ||
    (has('description') && named.some(holdsMoney)) ||
    (end === -1 && columns.at(-1)?.name === 'amount');
  if (!isHeader) return null;
  // Some name the descriptions after their section, as in "Date, Purchases, Amount".
  const first = named.find(holdsMoney);
  if (first && first.role !== 'amount' && has('amount') && !has('description'))
    first.role = 'description';
  const isOther = (column: Column) =>
    (column.role === 'date' || !has('description')) && OTHER_TABLE.test(column.name);
  return columns.some(isOther) ? [] : panesOf(columns);
}

/** A line without what stands in a panel to the right of its table, such as a card's rewards. */
export function withoutPanel(line: Line, header: Header): Line {
  const columns = header.at(-1) ?? [];
  const last = columns.filter(({ role }) => role && role !== 'panel' && role !== 'other').pop();
  if (!last || !columns.some(({ role }) => role === 'description')) return line;
  const panel = columns.find(({ role, left }) => role === 'panel' && left > last.left);
  const edge = holdsMoney(last) ? last.right : (panel?.left ?? Infinity) - 1;
  const end = line.tokens.findIndex(
    (token) => token.startsCell && token.left > edge + (isAmount(token) ? line.size * 6 : 0),
  );
  const tokens = line.tokens.slice(0, end);
  return end === -1 ? line : { ...line, tokens, text: textOf(tokens) };
}

/** The column that a span stands in: the one that it is most under, or else the one to its left. */
export function columnAt(columns: readonly Column[], span: Span): Column | undefined {
  let found: Column | undefined;
  for (const column of columns) {
    if (column.left >= span.right) break;
    if (!found || overlap(found, span) <= Math.max(overlap(column, span), 0)) found = column;
  }
  return found;
}
