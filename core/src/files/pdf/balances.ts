// The opening and closing balances that a statement prints.
import { groupBy, sumOf } from '../../model';
import { wordsOf } from '../tables';
import { overlap } from './lines';
import {
  cellsOf,
  distance,
  isAmount,
  isDate,
  isPlain,
  spanOf,
  textOf,
  type AmountToken,
  type Line,
  type PrintedDate,
  type Token,
} from './tokens';

export interface Balance {
  kind: 'opening' | 'closing' | 'carried';
  amount: AmountToken;
  date: PrintedDate | undefined;
  line: Line;
  label: Token[];
  /** False if other words come first, as in "Autopay statement balance". */
  isWholeLabel: boolean;
}

const BALANCE = '(statement |account |ledger |period |monthly |total )?balance';
const FILLER = '( (on|as|of|at|for|total|this|period|statement|usd|\\d{1,3}))*';

const LABELS = Object.entries({
  opening: `balance (as of |from |on )?(your )?(last|previous|prior) (statement|month)|(beginning|opening|previous|starting|start|prior|last)( month s)? ${BALANCE}|beginning available balance|balance at (the )?(start|beginning)`,
  closing: `(ending|closing|new|end|final|current|statement|total) ${BALANCE}|ending available balance|balance this statement|balance at (the )?(end|close)`,
  carried: 'balance (forward|fwd|b f|c f)|(brought|carried) (forward|over)',
}).map(([kind, words]) => ({
  kind: kind as Balance['kind'],
  pattern: new RegExp(`\\b(${words})${FILLER}$`),
}));

const OTHER_BALANCES = /\b(daily|rewards?|points|cash ?back|bonus|promo\w*)\b(?! checking)/;

function readLabel(label: Token[]) {
  const words = wordsOf(textOf(label.filter(isPlain)));
  if (label.length > 10 || OTHER_BALANCES.test(words)) return null;
  for (const { kind, pattern } of LABELS) {
    const at = words.search(pattern);
    const date = label.filter(isDate).pop()?.date;
    if (at !== -1) return { kind, date, label, isWholeLabel: at === 0 || kind === 'carried' };
  }
  return null;
}

const MAX_LINES_UP = 10;

/** The label that heads an amount's column, over any other amounts in it. */
function labelAbove(lines: readonly Line[], line: Line, figure: AmountToken) {
  const label: Token[] = [];
  const reach = { left: figure.left - line.size, right: figure.right };
  let below = line;
  for (const above of lines
    .slice(Math.max(0, line.number - MAX_LINES_UP), line.number - 1)
    .reverse()) {
    if (distance(above, below) > (label.length > 0 ? 1.7 : 4.5)) break;
    const cell = cellsOf(above.tokens).find((each) => overlap(spanOf(each), reach) > 0);
    if (!cell) continue;
    if (cell.some(isAmount) && (label.length > 0 || cell.length > 1)) break;
    if (!cell.some(isAmount)) label.unshift(...cell);
    below = above;
    const found = readLabel(label);
    if (found) return found;
  }
  return null;
}

/** The balances on a line. Each has its label before it, or else over it. */
export function balancesAt(lines: readonly Line[], line: Line, mayLookUp: boolean): Balance[] {
  let from = 0;
  return line.tokens.flatMap((amount, at) => {
    if (!isAmount(amount)) return [];
    // An amount may be centred on a label of two lines.
    const above = lines[line.number - 2];
    const isCentred = at === 0 && above && distance(above, line) < 1;
    const before = isCentred ? above.tokens : line.tokens.slice(from, at);
    from = at + 1;
    const cells = cellsOf(before).filter((cell) => /[a-z]{2}/i.test(textOf(cell.filter(isPlain))));
    const found =
      readLabel(cells.at(-1) ?? []) ??
      readLabel(cells.slice(-2).flat()) ??
      (isDate(before[0]) && !before.some(isPlain) ? readLabel(line.tokens.slice(from)) : null) ??
      (mayLookUp && amount.startsCell ? labelAbove(lines, line, amount) : null);
    return found ? { ...found, amount, line, date: found.date ?? before.find(isDate)?.date } : [];
  });
}

const SUMMARY_LINES = 10;

/** A balance that is brought forward opens an account, unless it only goes on from the page before. */
export function withCarriedOver(balances: readonly Balance[]): Balance[] {
  const kept: Balance[] = [];
  for (const balance of balances) {
    const [last, before] = [kept.at(-1), kept.at(-2)];
    // A summary on an earlier page has the closing balance, but closes nothing yet.
    const isSummary = last && before && last.line.number - before.line.number < SUMMARY_LINES;
    const isOpen = last?.kind === 'opening' || (isSummary && last.line.page < balance.line.page);
    if (balance.kind !== 'carried') kept.push(balance);
    else if (!isOpen) kept.push({ ...balance, kind: 'opening' });
  }
  return kept;
}

/** Each opening balance with the closing one beside it or under it, where the two differ. */
export const pairsOf = (balances: readonly Balance[]): [Balance, Balance][] =>
  balances.flatMap((opening, at) => {
    if (opening.kind !== 'opening' || /^(total|all accounts)/i.test(opening.line.text)) return [];
    const later = balances.slice(at + 1, at + 6).filter(({ kind }) => kind === 'closing');
    const closing =
      later.find(
        ({ line, amount }) => line !== opening.line && overlap(amount, opening.amount) > 0,
      ) ?? later[0];
    return closing && closing.amount.cents !== opening.amount.cents ? [[opening, closing]] : [];
  });

/** The statement's own two balances, as far as it has them: those that it prints most often. */
export function mainBalances(balances: readonly Balance[]): Balance[] {
  const keyOf = ({ kind, amount }: Balance) => `${kind} ${amount.cents}`;
  const alike = groupBy(balances, keyOf);
  const weightOf = (pair: Balance[]) => sumOf(pair, (each) => alike.get(keyOf(each))?.length ?? 0);
  // An overview has both on one line, and comes before the account's own summary.
  const isOverview = ([opening, closing]: Balance[]) => Number(opening?.line === closing?.line);
  const [pair] = pairsOf(balances).sort(
    (a, b) => weightOf(b) - weightOf(a) || isOverview(a) - isOverview(b),
  );
  return (
    pair ??
    ['opening', 'closing'].flatMap((kind) => balances.find((each) => each.kind === kind) ?? [])
  );
}
