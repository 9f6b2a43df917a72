// What the lines between the rows are: more of a description, a note, or a row without a date.
import type { Header } from './header';
import { overlap } from './lines';
import { rowsAt, wordsAndFields, type PrintedRow } from './rows';
import { distance, textOf, type Line, type Token } from './tokens';
import { isTotal } from './wording';

/** The words of a line, if they stand where a row's description does. */
export function extraWords(line: Line, row: PrintedRow): Token[] | null {
  const [date] = row.dates;
  const start = row.words[0]?.left;
  const isUnderDate =
    date &&
    date.left < (start ?? Infinity) &&
    line.tokens.some((token) => overlap(token, date) > 0);
  if (isUnderDate || line.size > row.line.size * 1.15) return null;
  const { words } = wordsAndFields(line.tokens, row);
  return (words[0]?.left ?? Infinity) > (start ?? 0) - line.size ? words : null;
}

/** Whether a line starts a description that is centred on the row below it. */
export function leadsRow(lines: readonly Line[], line: Line, header: Header): boolean {
  const [next, after, last] = lines.slice(line.number, line.number + 3);
  const before = lines[line.number - 2];
  if (!next || !after || distance(line, next) > 1.5) return false;
  const [row] = rowsAt(next, header);
  if (!row?.dates.length || !extraWords(line, row)?.length || !extraWords(after, row)?.length) {
    return false;
  }
  const step = next.baseline - line.baseline;
  const isCentred = Math.abs(after.baseline - next.baseline - step) < line.size / 2;
  const isApart = (above?: Line, below?: Line) =>
    !above || !below || distance(above, below) * above.size > step * 1.2;
  return isCentred && !isTotal(after) && isApart(before, line) && isApart(after, last);
}

/** Only its indent tells a note that starts with a date from a row. */
export function isNote({ dates: [date], line }: PrintedRow, above: PrintedRow): boolean {
  const start = above.words[0]?.left ?? -Infinity;
  const isDateFirst = start > (above.dates[0]?.left ?? Infinity);
  return !!date && isDateFirst && line.page === above.line.page && date.left > start - 1;
}

const CARD_CHARGE = /^interest charged? (on|for|to)\b|\bfee$/i;

/** A day's second row, where each day is printed once, or a card's interest. */
export function isUndatedRow(row: PrintedRow, last: PrintedRow | undefined, heading: string) {
  const { money, line } = row;
  const text = textOf(row.words);
  if (!money?.amount.startsCell || !/[a-z]{2}/i.test(text) || /\d\.\d+ ?%/.test(line.text))
    return false;
  if (!last) return /^(interest|fees)\b/i.test(heading) && CARD_CHARGE.test(text);
  const other = last.money;
  return !!other && (money.side !== other.side || overlap(money.amount, other.amount) > line.size);
}
