import { groupBy } from '../../../model';
import type { Line, Side } from '../types';
import { stemOf } from './names';
import { inOrOut, signedAmount } from './pair-up';

/** Finds the few lines that are worth comparing with some sides, without a pass over them all. */
export interface LineIndex {
  withAmountOf(sides: readonly Side[]): Line[];
  withStemOf(sides: readonly Side[]): Line[];
  onDays(days: readonly number[]): Line[];
  moneyIn(): Line[];
  /** The same index, of only some of its lines. */
  where(isOffered: (line: Line) => boolean): LineIndex;
}

/** Groups the lines on first use. */
function lookupBy<Key>(lines: readonly Line[], keyOf: (side: Side) => Key) {
  let groups: Map<Key, Line[]> | undefined;
  return (keys: readonly Key[]) =>
    [...new Set(keys)].flatMap((key) => (groups ??= groupBy(lines, keyOf)).get(key) ?? []);
}

export function indexLines(lines: readonly Line[]): LineIndex {
  const byAmount = lookupBy(lines, signedAmount);
  const byStem = lookupBy(lines, stemOf);
  const byDay = lookupBy(lines, ({ day }) => day);
  const byDirection = lookupBy(lines, inOrOut);

  const where = (isOffered: (line: Line) => boolean): LineIndex => ({
    withAmountOf: (sides) => byAmount(sides.map(signedAmount)).filter(isOffered),
    withStemOf: (sides) => byStem(sides.map(stemOf)).filter(isOffered),
    onDays: (days) => byDay(days).filter(isOffered),
    moneyIn: () => byDirection([1]).filter(isOffered),
    where: (isAlso) => where((line) => isOffered(line) && isAlso(line)),
  });
  return where(() => true);
}
