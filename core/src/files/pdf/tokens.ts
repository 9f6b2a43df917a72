// The words of a statement's lines to dates, amounts and plain words.
import { linesOf, type PrintedLine, type Span, type Word } from './lines';
import type { TextPiece } from './text';
import { parseAmount } from '../../model';

export interface PrintedDate {
  /** "12/28" or "Dec/28". */
  monthAndDate: string;
  year: string | undefined;
}

export interface PrintedAmount {
  /** Negative with a minus or in brackets. */
  cents: number;
  /** 1 after CR, and -1 after DR or OD. */
  mark: number;
  hasSign: boolean;
}

export interface Token extends Word, Partial<PrintedAmount> {
  date?: PrintedDate;
  /** A cell is a run of words with no more than a space between them. */
  startsCell: boolean;
  endsCell: boolean;
}

export type DateToken = Token & { date: PrintedDate };
export type AmountToken = Token & PrintedAmount;

export interface Line extends Omit<PrintedLine, 'words'> {
  /** Both count from 1, through the whole file. */
  number: number;
  page: number;
  tokens: Token[];
  text: string;
}

export const isDate = (token?: Token): token is DateToken => !!token?.date;
export const isAmount = (token?: Token): token is AmountToken => token?.cents !== undefined;
export const isPlain = (token: Token) => !isDate(token) && !isAmount(token);
export const standsAlone = (token: Token) => token.startsCell && token.endsCell;
export const textOf = (words: readonly Word[]) => words.map(({ text }) => text).join(' ');

export const spanOf = (spans: readonly Span[]): Span => ({
  left: spans[0]?.left ?? 0,
  right: spans.at(-1)?.right ?? 0,
});

/** From one line down to another, in letter heights. */
export const distance = (above: Line, below: Line) =>
  above.page === below.page ? (below.baseline - above.baseline) / above.size : Infinity;

export function cellsOf(tokens: readonly Token[]): Token[][] {
  const cells: Token[][] = [];
  for (const token of tokens) {
    if (token.startsCell || !cells.at(-1)?.push(token)) cells.push([token]);
  }
  return cells;
}

const CELL_GAP = 0.85;
/** Far more than fit across a page. */
const MAX_WORDS = 200;

const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const DATE = '([12]\\d|3[01]|0?[1-9])';
const NTH = `${DATE}(?:st|nd|rd|th)?`;
const YEAR = '((?:19|20)\\d\\d)';
const ANY_YEAR = '((?:19|20)?\\d\\d)';

/** Each spelling with the place of its month, its date and its year. The longest come first. */
const DATE_SPELLINGS = (
  [
    [`${DATE}([-/.])${DATE}\\2${ANY_YEAR}`, 1, 3, 4],
    [`${DATE}[-/]${DATE}`, 1, 2, 3],
    [`${YEAR}[-/]${DATE}[-/]${DATE}`, 2, 3, 1],
    [`${MONTH} ?${NTH}(?: ?, ?| )${YEAR}`, 1, 2, 3],
    [`${MONTH}[- /]?${NTH}(?:[-/]${ANY_YEAR})?`, 1, 2, 3],
    [`${NTH} ${MONTH},? ${YEAR}`, 2, 1, 3],
    [`${NTH}[- /]?${MONTH}(?:(?:[-/]| (?=\\d\\d$))?${ANY_YEAR})?`, 2, 1, 3],
  ] as const
).map(([pattern, ...places]) => ({
  pattern: new RegExp(`^\\(?${pattern}[*,.:;)]?(?= |$)`, 'i'),
  places,
}));

type Found = [length: number, meaning: Partial<Token>];

function dateAt(words: readonly Word[]): Found | null {
  const end = words.findIndex(({ gap }, at) => at > 0 && gap > 1.3);
  const text = textOf(words.slice(0, end === -1 ? undefined : end));
  if (!/^\(?(\d|[a-z]{3,9}\.?[- /]?\d)/i.test(text)) return null;
  for (const { pattern, places } of DATE_SPELLINGS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [month, date, year] = places.map((place) => match[place]);
    return [match[0].split(' ').length, { date: { monthAndDate: `${month}/${date}`, year } }];
  }
  return null;
}

const BEFORE_A_NUMBER = /^(?:[-+(]|US|CR|[$£€₹])+$/;
const AFTER_A_NUMBER = /^(?:[-+)]|-?\(?(?:CR|DR|OD)\)?\.?)$/i;
const AMOUNT =
  /^([-+(]|CR)?(?:US)?[$£€₹]?([-+(]?)((?:\d{1,3}(?:,\d{3}){1,3}|\d{0,11})\.\d\d)(\)?[-+]?)\(?(CR|DR|OD)?[^\w%,]{0,2}$/i;

function amountAt(words: readonly Word[]): Found | null {
  const at = words.findIndex(({ text }) => !BEFORE_A_NUMBER.test(text));
  if (!/\.\d\d/.test(words[at]?.text ?? '')) return null;
  // A dollar sign may stand at its column's far edge. A dash that does fills an empty cell.
  const isApart = (word: Word, before: number) =>
    word.gap > 1.3 && !words[before]?.text.includes('$');
  if (words.slice(1, at + 1).some(isApart)) return null;

  const [next, afterNext] = words.slice(at + 1);
  const isMarked =
    next &&
    AFTER_A_NUMBER.test(next.text) &&
    next.gap < (next.text.length > 1 ? 3 : CELL_GAP) &&
    (afterNext?.gap ?? Infinity) > CELL_GAP;
  const length = at + (isMarked ? 2 : 1);
  const [, first = '', second = '', digits = '', last = '', mark = /cr/i.exec(first)?.[0]] =
    AMOUNT.exec(textOf(words.slice(0, length)).replaceAll(' ', '')) ?? [];
  const cents = parseAmount(digits);
  if (cents === null) return null;

  const signs = first + second + last.replace(')', '');
  const amount = {
    cents: /[-(]/.test(signs) ? 0 - cents : cents,
    mark: mark ? (/cr/i.test(mark) ? 1 : -1) : 0,
    hasSign: Boolean(signs || mark),
  };
  return [length, amount];
}

const RANGE = /^(\d\d?\/\d\d?(?:\/\d{2,4})?|20\d\d)(-|through)(\d\d?\/\d.*|[a-z]{3,9}|)$/i;

/** "12/04/26-01/03/27" and "2026throughJanuary" are three words each. */
function withRangeParted(word: Word): Word[] {
  const parts = RANGE.exec(word.text);
  if (!parts) return [word];
  return parts
    .slice(1)
    .flatMap((text, at) => (text ? { ...word, text, gap: at ? 0 : word.gap } : []));
}

function tokensOf(printed: readonly Word[]): Token[] {
  const words = printed.slice(0, MAX_WORDS).flatMap(withRangeParted);
  const tokens: Token[] = [];
  for (let at = 0; at < words.length;) {
    const ahead = words.slice(at, at + 5);
    const [length, meaning] = amountAt(ahead) ?? dateAt(ahead) ?? [1, {}];
    const own = words.slice(at, (at += length));
    const gap = own[0]?.gap ?? 0;
    tokens.push({
      text: textOf(own),
      ...spanOf(own),
      gap,
      startsCell: gap > CELL_GAP,
      endsCell: (words[at]?.gap ?? Infinity) > CELL_GAP,
      ...meaning,
    });
  }
  return tokens;
}

export const statementLines = (pages: readonly (readonly TextPiece[])[]): Line[] =>
  pages
    .flatMap((pieces, at) => linesOf(pieces).map((line) => ({ ...line, page: at + 1 })))
    .map(({ words, ...line }, at) => {
      const tokens = tokensOf(words);
      return { ...line, number: at + 1, tokens, text: textOf(tokens) };
    });
