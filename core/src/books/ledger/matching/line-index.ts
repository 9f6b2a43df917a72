import { groupBy } from '../../../model';
import type { Line, Side } from '../types';
import { stemOf } from './names';

/** Finds the few lines that are worth comparing with some sides, without a pass over them all. */
export interface LineIndex {
  withAmountOf(sides: readonly Side[]): Line[];
  withStemOf(sides: readonly Side[]): Line[];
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

const amountOf = (side: Side) => side.cents;

export function indexLines(lines: readonly Line[]): LineIndex {
  const byAmount = lookupBy(lines, amountOf);
  const byStem = lookupBy(lines, stemOf);
  const byDirection = lookupBy(lines, (side) => side.cents > 0);

  const where = (isOffered: (line: Line) => boolean): LineIndex => ({
    withAmountOf: (sides) => byAmount(sides.map(amountOf)).filter(isOffered),
    withStemOf: (sides) => byStem(sides.map(stemOf)).filter(isOffered),
    moneyIn: () => byDirection([true]).filter(isOffered),
    where: (isAlso) => where((line) => isOffered(line) && isAlso(line)),
  });
  return where(() => true);
}
