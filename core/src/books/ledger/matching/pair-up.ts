// The search behind every match: the best evidence first, then the nearest day, and each side once.
import { groupBy } from '../../../model';
import { earliestFirst } from '../sides';
import type { Doubt, Side } from '../types';

/** One kind of evidence that two sides are the same money. */
export interface Evidence<Left extends Side, Right extends Side> {
  /** Only sides with the same key are compared. By default it is the amount, whatever its sign. */
  key?(side: Left | Right): string | number;
  /** How many days after the left side the right one can be, at the least and at the most. */
  days: readonly [number, number];
  /** The likeliest gap in days, which is tried first. */
  usualDays?: number;
  /** Which left sides the evidence can apply to at all. */
  isFor?(left: Left): boolean;
  fits(left: Left, right: Right): boolean;
  /** Set if the evidence is too weak to go without a question. */
  doubt?: Doubt;
}

export interface Pair<Left, Right> {
  left: Left;
  right: Right;
  doubt: Doubt | null;
}

/** A side gives up after this many sides that do not fit it, which keeps the search linear in time. */
const MAX_MISFITS = 30;

const amountOf = ({ cents }: Side) => Math.abs(cents);
export const signedAmount = ({ cents }: Side) => cents;
export const inOrOut = ({ cents }: Side) => Math.sign(cents);

/** The gaps in days to try, the likeliest first. With few sides, only the gaps that occur are tried. */
function gapsOf(
  { days: [least, most], usualDays = 0 }: Pick<Evidence<Side, Side>, 'days' | 'usualDays'>,
  seekers: readonly Side[],
  offeredOn: ReadonlyMap<number, unknown>,
): number[] {
  const gaps = new Set<number>();
  if (seekers.length * offeredOn.size > most - least) {
    for (let gap = least; gap <= most; gap++) gaps.add(gap);
  } else {
    for (const seeker of seekers) for (const day of offeredOn.keys()) gaps.add(day - seeker.day);
  }
  return Array.from(gaps)
    .filter((gap) => gap >= least && gap <= most)
    .sort((a, b) => Math.abs(a - usualDays) - Math.abs(b - usualDays) || b - a);
}

/** For each key that both lists have: its left sides in order, and its right sides by day. */
function comparable<Left extends Side, Right extends Side>(
  lefts: readonly Left[],
  rights: readonly Right[],
  { key = amountOf, isFor }: Evidence<Left, Right>,
) {
  const seekers = groupBy(rights.length === 0 ? [] : isFor ? lefts.filter(isFor) : lefts, key);
  if (seekers.size === 0) return [];
  const offers = rights.filter((right) => seekers.has(key(right)));
  return [...groupBy(offers, key)].map(([value, offered]) => ({
    seekers: (seekers.get(value) as Left[]).sort(earliestFirst),
    offeredOn: groupBy(offered.sort(earliestFirst), ({ day }) => day) as Map<number, Right[]>,
  }));
}

function pairsBy<Left extends Side, Right extends Side>(
  lefts: readonly Left[],
  rights: readonly Right[],
  evidence: Evidence<Left, Right>,
): Pair<Left, Right>[] {
  const pairs: Pair<Left, Right>[] = [];

  /** Takes the first that fits, and tells whether the search is over. */
  function search(seeker: { left: Left; misfits: number }, offered: Right[] | undefined): boolean {
    for (let at = 0; offered && at < offered.length; at++) {
      const right = offered[at] as Right;
      if (evidence.fits(seeker.left, right)) {
        offered.splice(at, 1);
        pairs.push({ left: seeker.left, right, doubt: evidence.doubt ?? null });
        return true;
      }
      if (++seeker.misfits === MAX_MISFITS) return true;
    }
    return false;
  }

  for (const { seekers, offeredOn } of comparable(lefts, rights, evidence)) {
    let waiting = seekers.map((left) => ({ left, misfits: 0 }));
    for (const gap of gapsOf(evidence, seekers, offeredOn)) {
      waiting = waiting.filter((seeker) => !search(seeker, offeredOn.get(seeker.left.day + gap)));
      if (waiting.length === 0) break;
    }
  }
  return pairs;
}

/** Pairs two lists one to one, trying each kind of evidence in turn on what is still unpaired. */
export function pairUp<Left extends Side, Right extends Side>(
  lefts: readonly Left[],
  rights: readonly Right[],
  [evidence, ...weaker]: readonly Evidence<Left, Right>[],
): Pair<Left, Right>[] {
  if (!evidence || lefts.length === 0) return [];
  const pairs = pairsBy(lefts, rights, evidence);
  if (pairs.length === 0) return pairUp(lefts, rights, weaker);

  const paired = new Set<Side>();
  for (const { left, right } of pairs) paired.add(left).add(right);
  const isFree = (side: Side) => !paired.has(side);
  return pairs.concat(pairUp(lefts.filter(isFree), rights.filter(isFree), weaker));
}

/** For each left side, the earliest first, up to `limit` of the nearest right sides that fit it. */
export function nearestFits<Left extends Side, Right extends Side>(
  lefts: readonly Left[],
  rights: readonly Right[],
  evidence: Evidence<Left, Right>,
  limit: number,
): [Left, Right[]][] {
  return comparable(lefts, rights, evidence).flatMap(({ seekers, offeredOn }) =>
    seekers.map((left): [Left, Right[]] => {
      const near: Right[] = [];
      for (const gap of gapsOf(evidence, [left], offeredOn)) {
        const offered = offeredOn.get(left.day + gap);
        if (offered) near.push(...offered.slice(0, MAX_MISFITS));
        if (near.length >= MAX_MISFITS) break;
      }
      return [left, near.filter((right) => evidence.fits(left, right)).slice(0, limit)];
    }),
  );
}
