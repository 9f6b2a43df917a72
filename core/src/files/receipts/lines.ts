import { sumOf } from '../../model';

/** A run of text as an engine found it: a label and its price usually arrive apart. */
export interface TextFragment {
  text: string;
  /** In pixels, as it would lie if it were turned level about its centre. */
  box: { x: number; y: number; width: number; height: number };
  /** How far it falls for each pixel to the right. */
  slope?: number;
  /** From 0 to 1, where the engine gives one. */
  confidence?: number;
}

/** One printed line, from edge to edge. */
export interface Line {
  text: string;
  /** That of its least certain fragment. */
  confidence: number;
  left: number;
  right: number;
  /** The size of its type, in pixels. */
  height: number;
  /** Its parts, where wide gaps divide it into columns. */
  cells: { text: string; left: number }[];
}

/** What the parser made of one field. */
export interface Reading<Value> {
  value: Value;
  /** From 0 to 1. */
  confidence: number;
}

/** The confidence of a value that was inferred, or that something else on the receipt contradicts. */
export const GUESS = 0.5;

// Fragments share a line when their centres are within this many heights of the same level.
const SAME_LINE = 0.6;
// And they are in different columns when this many heights lie between them.
const COLUMN_GAP = 3;

// Far beyond any receipt. They bound the work on a photo of something else, such as a newspaper.
const MAX_FRAGMENTS = 1_000;
const MAX_LINE_LENGTH = 300;

const centreX = ({ box }: TextFragment) => box.x + box.width / 2;
const centreY = ({ box }: TextFragment) => box.y + box.height / 2;

/** Joins fragments into lines, top to bottom, however tilted or curled the paper is. */
export function joinLines(found: readonly TextFragment[]): Line[] {
  const fragments = found
    .filter(({ text, box }) => text.trim() && box.height > 0)
    .slice(0, MAX_FRAGMENTS);
  const pieces = fragments.map((fragment) => ({
    fragment,
    slope: slopeAround(fragment, fragments),
    line: [fragment],
  }));

  const pairs = pieces.flatMap((a, index) =>
    pieces.slice(0, index).flatMap((b) => {
      const gap = levelGap(a.fragment, b.fragment, (a.slope + b.slope) / 2);
      return gap < SAME_LINE ? [{ a, b, gap }] : [];
    }),
  );
  for (const { a, b } of pairs.sort((first, second) => first.gap - second.gap)) {
    if (a.line === b.line || a.line.some((one) => b.line.some((two) => stacked(one, two))))
      continue;
    const line = [...a.line, ...b.line];
    for (const piece of pieces) if (line.includes(piece.fragment)) piece.line = line;
  }

  const middle = sumOf(fragments, centreX) / fragments.length;
  const levels = new Map(
    pieces.map(({ slope, line }) => [
      line,
      sumOf(line, (part) => centreY(part) - slope * (centreX(part) - middle)) / line.length,
    ]),
  );
  return [...levels].sort(([, a], [, b]) => a - b).map(([line]) => toLine(line));
}

/** Long fragments nearby tell the paper's slope best. */
function slopeAround(place: TextFragment, fragments: readonly TextFragment[]): number {
  let weights = 0;
  let sum = 0;
  for (const other of fragments) {
    if (other.slope === undefined) continue;
    const linesAway = (centreY(other) - centreY(place)) / place.box.height;
    const weight = (other.box.width / other.box.height) ** 2 / (1 + (linesAway / 3) ** 2);
    weights += weight;
    sum += weight * other.slope;
  }
  return weights ? sum / weights : 0;
}

function levelGap(a: TextFragment, b: TextFragment, slope: number): number {
  const gap = centreY(b) - centreY(a) - slope * (centreX(b) - centreX(a));
  return Math.abs(gap) / ((a.box.height + b.box.height) / 2);
}

function stacked({ box: a }: TextFragment, { box: b }: TextFragment): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap > Math.min(a.width, b.width) / 2;
}

const textOf = (fragments: readonly TextFragment[]) =>
  fragments
    .map(({ text }) => text)
    .join(' ')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, MAX_LINE_LENGTH);

function cellsOf(ordered: readonly TextFragment[]): Line['cells'] {
  const starts = ordered.flatMap(({ box }, at) => {
    const before = ordered[at - 1]?.box;
    const isApart = !before || box.x - before.x - before.width > box.height * COLUMN_GAP;
    return isApart ? [{ at, left: box.x }] : [];
  });
  return starts.map(({ at, left }, cell) => ({
    text: textOf(ordered.slice(at, starts[cell + 1]?.at)),
    left,
  }));
}

function toLine(fragments: TextFragment[]): Line {
  const ordered = [...fragments].sort((a, b) => centreX(a) - centreX(b));
  return {
    text: textOf(ordered),
    cells: cellsOf(ordered),
    confidence: Math.min(...fragments.map(({ confidence = 1 }) => confidence)),
    left: Math.min(...fragments.map(({ box }) => box.x)),
    right: Math.max(...fragments.map(({ box }) => box.x + box.width)),
    height:
      sumOf(fragments, ({ box }) => box.height * (box.width + 1)) /
      sumOf(fragments, ({ box }) => box.width + 1),
  };
}
