import { yearOf, type Link, type Relation } from '../../../model';
import type { Doubt, Match, Side } from '../types';
import { pairUp, type Evidence } from './pair-up';

/** What the user has decided, which no evidence overrules. */
export interface Verdicts {
  links: readonly Pick<Link, 'relation' | 'left_id' | 'right_id' | 'same'>[];
  filedYears: readonly number[];
}

export type Finder<S extends Side> = (id: string) => S | undefined;

/** In these relations two sides become one row with one day, so money can change its year. */
export const MERGING: readonly Relation[] = ['duplicate', 'entry', 'twin'];

/** Something speaks against these matches, so both sides count until the user answers. */
const ONLY_ASKED: readonly (Doubt | null)[] = ['paid_by_card', 'other_name'];

/** Finds the matches of one relation: first those that the user confirmed, then by evidence. */
export class Matcher<Left extends Side, Right extends Side> {
  readonly matches: Match<Left, Right>[] = [];
  private readonly taken = new Set<Side>();
  private readonly refused = new Map<Side, Set<Side>>();

  constructor(
    private readonly relation: Relation,
    private readonly verdicts: Verdicts,
    findLeft: Finder<Left>,
    findRight: Finder<Right>,
    /** A confirmed pair can have become impossible, as when one of its sides was deleted. */
    isPossible: (left: Left, right: Right) => boolean = () => true,
  ) {
    const confirmed = new Map<string, [Left, Right]>();
    for (const link of verdicts.links) {
      const left = link.relation === relation ? findLeft(link.left_id) : undefined;
      const right = left && findRight(link.right_id);
      if (!left || !right) continue;
      if (link.same) confirmed.set(left.id + right.id, [left, right]);
      else this.refused.set(left, (this.refused.get(left) ?? new Set<Side>()).add(right));
    }
    for (const key of [...confirmed.keys()].sort()) {
      const [left, right] = confirmed.get(key) as [Left, Right];
      if (!this.allows(left, right) || !isPossible(left, right)) continue;
      this.add({ relation, left, right, holds: true, doubt: null, answered: true });
    }
  }

  isFree = (side: Side) => !this.taken.has(side);

  freeAmong<S extends Side>(sides: readonly S[]): readonly S[] {
    return this.taken.size > 0 ? sides.filter(this.isFree) : sides;
  }

  /** False once the user has said that the two are different money. */
  allows(one: Side, other: Side): boolean {
    return !this.refused.get(one)?.has(other) && !this.refused.get(other)?.has(one);
  }

  hasRefusal(left: Left): boolean {
    return this.refused.has(left);
  }

  /** Pairs those of the sides that are still free. */
  pair(
    lefts: readonly Left[],
    rights: readonly Right[],
    evidence: readonly Evidence<Left, Right>[],
  ) {
    const allowed = evidence.map((one) => ({
      ...one,
      fits: (left: Left, right: Right) => this.allows(left, right) && one.fits(left, right),
    }));
    const pairs = pairUp(this.freeAmong(lefts), this.freeAmong(rights), allowed);
    return pairs.map(({ left, right, doubt }) => this.join(left, right, doubt));
  }

  /** A match that would change a filed year's or format 1's figures waits for the user's yes. */
  join(left: Left, right: Right, doubt: Doubt | null): Match<Left, Right> {
    const obstacle = this.obstacleTo(left, right);
    const { relation } = this;
    return this.add({
      relation,
      left,
      right,
      holds: !obstacle && !ONLY_ASKED.includes(doubt),
      doubt: obstacle ?? doubt,
      answered: false,
    });
  }

  /** Lets a side pair once more. */
  release(side: Side): void {
    this.taken.delete(side);
  }

  private obstacleTo(left: Side, right: Side): Doubt | null {
    if (left.converted && right.converted) return 'converted';
    const years = [yearOf(left.date), yearOf(right.date)];
    const movesMoney = years[0] !== years[1] && MERGING.includes(this.relation);
    return movesMoney && years.some((year) => this.verdicts.filedYears.includes(year))
      ? 'filed_year'
      : null;
  }

  private add(match: Match<Left, Right>) {
    this.taken.add(match.left).add(match.right);
    this.matches.push(match);
    return match;
  }
}
