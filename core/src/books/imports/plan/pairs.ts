import { daysBetween, groupBy, type Day } from '../../../model';

/** How long a payment can take to show on a statement. */
export const POSTING_DAYS = 5;

/** An invoice is often marked paid well before or after its check clears. */
export const INVOICE_DAYS = 14;

export interface DatedAmount {
  date: Day;
  amount_cents: number;
}

/** Each round lists the distances in days to try, in order, before the next round is played. */
type Rounds = number[][];

export const nearestFirst = (days: number): Rounds =>
  Array.from({ length: days + 1 }, (_unused, gap) => (gap === 0 ? [0] : [gap, -gap]));

/** For lists in order of date. It leaves the fewest unpaired, where the nearest would strand some. */
export const earliestFirst = (days: number): Rounds => [
  Array.from({ length: 2 * days + 1 }, (_unused, index) => index - days),
];

/** Pairs the equal amounts of two lists, one to one. */
export function pairUp<Left extends DatedAmount, Right extends DatedAmount>(
  lefts: readonly Left[],
  rights: readonly Right[],
  rounds: Rounds,
  fits: (left: Left, right: Right, gap: number) => boolean = () => true,
): Map<Left, Right> {
  const dayNumbers = new Map<Day, number>();
  function dayNumber({ date }: DatedAmount): number {
    const number = dayNumbers.get(date) ?? daysBetween('1970-01-01', date);
    dayNumbers.set(date, number);
    return number;
  }
  const wanted = new Set(lefts.map((left) => left.amount_cents));
  const offered = rights.filter((right) => wanted.has(right.amount_cents));
  const byAmount = groupBy(offered, (right) => right.amount_cents);
  const free = new Map([...byAmount].map(([cents, equal]) => [cents, groupBy(equal, dayNumber)]));

  function take(left: Left, day: number, gaps: number[]): Right | undefined {
    for (const gap of gaps) {
      const waiting: Right[] = free.get(left.amount_cents)?.get(day + gap) ?? [];
      const at = waiting.findIndex((right) => fits(left, right, Math.abs(gap)));
      if (at !== -1) return waiting.splice(at, 1)[0];
    }
    return undefined;
  }

  const pairs = new Map<Left, Right>();
  const seekers = lefts
    .filter((left) => free.has(left.amount_cents))
    .map((left) => ({ left, day: dayNumber(left) }));
  for (const gaps of rounds) {
    for (const { left, day } of seekers) {
      const right = pairs.has(left) ? undefined : take(left, day, gaps);
      if (right) pairs.set(left, right);
    }
  }
  return pairs;
}
