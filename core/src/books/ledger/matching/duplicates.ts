// The same line in two files of one account: pending and then posted, or in two formats. A line that
// two files list in the same words has one id, and needs no matching.
import { addDays, groupBy, isWithin, remembering } from '../../../model';
import { wordsIn } from '../../names';
import { Forest } from '../forest';
import { dayNumber } from '../sides';
import type { Line, Match, OpenImport, Side } from '../types';
import { compareChecks, hasOddCents, isAboutAsMuch, POSTING_DAYS } from './clues';
import { byFormat1Key } from './format-1-keys';
import { Matcher, type Finder, type Verdicts } from './matcher';
import { namesAgree, namesAllow, stemOf } from './names';
import { pairUp, signedAmount, type Evidence } from './pair-up';

type LineEvidence = Evidence<Line, Line>;

/** How long a line can stay pending. */
const PENDING_DAYS = 10;
/** An id that is shorter than this only numbers the lines of its file. */
const BANK_ID_LENGTH = 6;
/** Fewer equal amounts than this can be chance. */
export const TELLING_PAIRS = 3;

/** Pairs sides by their amounts and nearby days alone, to tell whether two lists overlap. */
export const equalAmounts = (lefts: readonly Side[], rights: readonly Side[], usualDays = 0) =>
  pairUp(lefts, rights, [
    { key: signedAmount, days: [-POSTING_DAYS, POSTING_DAYS], usualDays, fits: () => true },
  ]);

const wordingOf = remembering((text: string) =>
  wordsIn(text)
    .filter((word) => !/\d/.test(word))
    .join(),
);

const sharesReference = (one: Line, other: Line) =>
  (one.bank_id.length >= BANK_ID_LENGTH && one.bank_id === other.bank_id) ||
  compareChecks(one, other) === 'same';

/** Whether an import was made late enough to list a pending line, had that posted on its day. */
const outdates = ({ period }: OpenImport, line: Line) =>
  period.from <= line.date && line.date < period.to;

const WITH_A_TIP: LineEvidence = {
  key: stemOf,
  days: [0, POSTING_DAYS],
  fits: (one, other) => isAboutAsMuch(one, other) && namesAgree(one, other),
};

/** A hotel or a fuel pump holds a round sum, and then charges whatever was spent. */
const AFTER_A_HOLD: LineEvidence = {
  ...WITH_A_TIP,
  fits: (one, other) =>
    one.cents < 0 && !hasOddCents(one) && other.cents < 0 && namesAgree(one, other),
};

const postedSince = (later: OpenImport): LineEvidence[] => [
  { days: [-1, PENDING_DAYS], fits: namesAgree },
  // A bank can reword a line as it posts, so names are ignored where the later file covers the day.
  {
    days: [-1, POSTING_DAYS],
    fits: (one, other) => namesAllow(one, other) || isWithin(one.date, later.period),
  },
  // A pending line that the later file outdates stops counting anyway, so there is nothing to ask.
  ...[WITH_A_TIP, AFTER_A_HOLD].flatMap((changed): LineEvidence[] => [
    { ...changed, fits: (one, other) => outdates(later, one) && changed.fits(one, other) },
    { ...changed, doubt: 'other_amount' },
  ]),
];

/** Files of one layout word a line alike, unless the earlier one had it pending without saying so. */
function inOneLayout(
  earlier: OpenImport,
  later: OpenImport,
  shared: readonly Line[],
): LineEvidence[] {
  // Two billing cycles of a card can overlap by a few days without listing the same lines.
  const firstSureDay = shared.reduce(
    (day, line) => Math.min(day, line.day),
    dayNumber(later.period.from) + (later.period.stated ? 0 : POSTING_DAYS),
  );
  const lastDays = dayNumber(earlier.period.to) - POSTING_DAYS;
  const hasChanged = (one: Line, other: Line) =>
    (one.day >= firstSureDay && (one.day >= lastDays || one.day === other.day)) ||
    (isWithin(one.date, later.period) && wordingOf(one.text) !== wordingOf(other.text));

  if (later.account.kind === 'processor') return [];
  const days = [-1, POSTING_DAYS] as const;
  return [
    { days, fits: (one, other) => hasChanged(one, other) && namesAgree(one, other) },
    {
      days,
      fits: (one, other) => hasChanged(one, other) && namesAllow(one, other),
      doubt: 'nameless',
    },
  ];
}

/** One format may give the day of a purchase, and another the day that it posted. */
function usualLag(lefts: readonly Line[], rights: readonly Line[]): number {
  const unique = (lines: readonly Line[]) =>
    [...groupBy(lines, signedAmount).values()].flatMap((equal) =>
      equal.length === 1 ? equal : [],
    );
  const pairs = equalAmounts(unique(lefts), unique(rights));
  const lags = pairs
    .filter(({ left, right }) => pairs.length >= TELLING_PAIRS || namesAgree(left, right))
    .map(({ left, right }) => right.day - left.day)
    .sort((a, b) => a - b);
  return lags[lags.length >> 1] ?? 0;
}

/** Two formats show that they overlap by listing mostly the same amounts over the same days. */
function inTwoLayouts(earlier: OpenImport, later: OpenImport): LineEvidence[] {
  const usualDays = usualLag(earlier.lines, later.lines);
  const during =
    ({ period }: OpenImport, lag: number) =>
    (line: Line) =>
      line.day + lag >= dayNumber(period.from) && line.day + lag <= dayNumber(period.to);
  const [duringLater, duringEarlier] = [during(later, usualDays), during(earlier, -usualDays)];
  const nearby = { days: [-POSTING_DAYS, POSTING_DAYS] as const, usualDays };
  const sameDay = { days: [usualDays, usualDays] as const };
  const inOverlap = (fits: LineEvidence['fits']) => (one: Line, other: Line) =>
    (duringLater(one) || duringEarlier(other)) && fits(one, other);

  const common = [earlier.lines.filter(duringLater), later.lines.filter(duringEarlier)] as const;
  const alike = equalAmounts(...common, usualDays).length;
  const isTelling = alike >= TELLING_PAIRS && common.every(({ length }) => alike * 2 > length);
  return [
    { ...nearby, fits: inOverlap(namesAgree) },
    // A converted line's text is its entry's note, which the user may have rewritten.
    {
      ...sameDay,
      fits: (one, other) =>
        one.import.converted !== other.import.converted || namesAllow(one, other),
    },
    isTelling
      ? { ...nearby, fits: inOverlap(() => true) }
      : { ...nearby, fits: inOverlap(namesAllow), doubt: 'nameless' },
  ];
}

function evidenceBetween(earlier: OpenImport, later: OpenImport, shared: readonly Line[]) {
  const isOneLayout =
    earlier.row.layout === later.row.layout && !earlier.row.converted && !later.row.converted;
  const evidence: LineEvidence[] = [
    // Two accounts that were merged gave the same line different ids.
    { key: ({ key }) => key, days: [0, 0], fits: () => true },
    { days: [-PENDING_DAYS, PENDING_DAYS], fits: sharesReference },
    ...postedSince(later).map((one) => ({ ...one, isFor: (line: Line) => line.pending })),
    ...(isOneLayout ? inOneLayout(earlier, later, shared) : inTwoLayouts(earlier, later)),
  ];
  return evidence.map(({ fits, ...rest }): LineEvidence => ({
    key: signedAmount,
    ...rest,
    fits: (one, other) => fits(one, other) && compareChecks(one, other) !== 'different',
  }));
}

/** A line that is posted and not converted has the most detail, so it stands for its copies. */
function withCopies(root: Line, followers: readonly Line[]): Line {
  const rank = ({ pending, converted }: Line) => Number(pending) * 2 + Number(converted);
  const [lead = root, ...copies] = [root, ...followers].sort((a, b) => rank(a) - rank(b));
  return { ...lead, copies, converted: [lead, ...copies].some(({ converted }) => converted) };
}

/** A month's file need not be compared with all the years before it. */
function withinReach(lines: readonly Line[], later: OpenImport): Line[] {
  const first = later.lines.reduce((day, line) => Math.min(day, line.day), Infinity);
  return lines.filter(({ day }) => day >= first - PENDING_DAYS);
}

export interface DistinctLines {
  lines: Line[];
  lapsed: Line[];
  matches: Match<Line, Line>[];
}

/** One account's lines, each once. Its `imports` come the latest first. */
export function distinctLines(
  imports: readonly OpenImport[],
  verdicts: Verdicts,
  find: Finder<Line>,
): DistinctLines {
  const matcher = new Matcher('duplicate', verdicts, find, find);
  const same = new Forest<Line>();
  // A new line that stood for two converted ones would join them without the user's answer.
  const standsForConverted = new Set<Line>();
  function accept({ left, right, holds }: Match<Line, Line>) {
    if (holds) same.join(left, right);
    if (holds && left.converted !== right.converted) standsForConverted.add(same.rootOf(right));
    // A third format can have the line too.
    matcher.release(right);
  }
  matcher.matches.forEach(accept);

  const seen = new Set<Line>();
  const outdated = new Set<Line>();
  imports.forEach((earlier, index) => {
    const own = earlier.lines.filter((line) => !seen.has(line));
    for (const line of own) seen.add(line);
    const reach = addDays(earlier.period.to, PENDING_DAYS);

    for (const later of imports.slice(0, index)) {
      if (own.length === 0 || later.period.from > reach) continue;
      const listed = new Set(earlier.lines.map((line) => same.rootOf(line)));
      const isListed = groupBy(later.lines, (line) => listed.has(same.rootOf(line)));
      const evidence = evidenceBetween(earlier, later, isListed.get(true) ?? []);
      const isOpen = (line: Line) =>
        !earlier.row.converted || line.converted || !standsForConverted.has(same.rootOf(line));
      matcher
        .pair(withinReach(own, later), isListed.get(false)?.filter(isOpen) ?? [], evidence)
        .forEach(accept);
      for (const line of own) if (line.pending && outdates(later, line)) outdated.add(line);
    }
  });
  for (const [converted, line] of byFormat1Key(imports, matcher.matches)) {
    if (matcher.allows(converted, line)) accept(matcher.join(converted, line, null));
  }

  const followers = groupBy(same.followers(), (line) => same.rootOf(line));
  const [lines, lapsed]: [Line[], Line[]] = [[], []];
  for (const line of seen) {
    if (!same.isRoot(line)) continue;
    const copies = followers.get(line);
    const whole = copies ? withCopies(line, copies) : line;
    (whole.pending && outdated.has(line) ? lapsed : lines).push(whole);
  }
  return { lines, lapsed, matches: matcher.matches };
}
