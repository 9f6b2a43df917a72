// Pieces of text, in any order, to the lines and words that a person sees.
import type { TextPiece } from './text';

export interface Span {
  left: number;
  right: number;
}

export interface Word extends Span {
  text: string;
  /** The space before it, in letter heights. Infinite for the first of a line. */
  gap: number;
}

export interface PrintedLine {
  baseline: number;
  size: number;
  words: Word[];
}

/** How far two spans lie over one another. Negative for the distance between two that do not. */
export const overlap = (a: Span, b: Span) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

const SECTION_MARK = /^\*(start|end)\*/;
const WITHIN_A_WORD = 0.13;

/** Fonts that are drawn as pictures state any height, so the width of the letters bounds it. */
function withLikelySize(piece: TextPiece): TextPiece {
  const letter = (piece.right - piece.left) / piece.text.length;
  const isLikely = letter <= 0 || (piece.size > letter / 2 && piece.size < letter * 6);
  return isLikely ? piece : { ...piece, size: letter * 2 };
}

function wordsOf(pieces: TextPiece[], size: number): Word[] {
  const words: Word[] = [];
  let before: TextPiece | undefined;
  for (const piece of pieces.sort((a, b) => a.left - b.left)) {
    // Some printers make bold by printing twice.
    if (piece.text === before?.text && piece.left - before.left < size * WITHIN_A_WORD) continue;
    before = piece;
    const letter = (piece.right - piece.left) / piece.text.length;
    const plain = piece.text.replace(/[\u2010-\u2015\u2212\xad]/g, '-');
    for (const { 0: text, index } of plain.matchAll(/[^\s\0-\x1f|]+/g)) {
      const left = piece.left + index * letter;
      const right = left + text.length * letter;
      const last = words.at(-1);
      const gap = last ? (left - last.right) / size : Infinity;
      if (last && index === 0 && gap < WITHIN_A_WORD && gap > -0.5) {
        Object.assign(last, { text: last.text + text, right });
      } else if (!/^([-_=.*¬])\1{3,}$/.test(text)) {
        // Text that runs over the next column still ends where that column starts.
        words.push({ text, left, right, gap: gap < 0 ? Infinity : gap });
      }
    }
  }
  return words;
}

/** The lines of a page from the top, without the marks that are printed too small to see. */
export function linesOf(page: readonly TextPiece[]): PrintedLine[] {
  const sized = page.map(withLikelySize);
  const usual = median(sized.map(({ size }) => size));
  const visible = sized
    .filter(({ text, size }) => size > usual / 3 && !SECTION_MARK.test(text))
    .sort((a, b) => a.baseline - b.baseline);

  const rows: TextPiece[][] = [];
  for (const piece of visible) {
    const row = rows.at(-1) ?? [];
    const isNear = (other: TextPiece | undefined, share: number) =>
      other && piece.baseline - other.baseline < Math.min(piece.size, other.size) * share;
    if (isNear(row.at(-1), 0.35) && isNear(row[0], 0.7)) row.push(piece);
    else rows.push([piece]);
  }
  return rows.flatMap((row) => {
    const size = median(row.map((piece) => piece.size));
    const words = wordsOf(row, size);
    return words.length > 0
      ? { baseline: median(row.map((piece) => piece.baseline)), size, words }
      : [];
  });
}
