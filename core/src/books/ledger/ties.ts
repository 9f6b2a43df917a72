import { Forest } from './forest';
import { idsOf, NONE } from './sides';
import type { Claim, Line, Match } from './types';
import { groupBy, type Entry, type Relation } from '../../model';

/** These matches change only their left side's row: a payout leaves its sale as it is. */
const ONE_SIDED: readonly Relation[] = ['duplicate', 'payout', 'return'];

/** The matches that hold, found by the line or the entry whose row they affect. */
export class Ties {
  private readonly byId = new Map<string, Match[]>();
  private readonly twins = new Map<string, Entry[]>();
  private readonly absorbed = new Set<Entry['id']>();

  constructor(matches: readonly Match[]) {
    const twins = new Forest<Claim>();
    for (const match of matches) {
      const { relation, left, right } = match;
      for (const { id } of ONE_SIDED.includes(relation) ? [left] : [left, right]) {
        const known = this.byId.get(id);
        if (known) known.push(match);
        else this.byId.set(id, [match]);
      }
      if (relation === 'twin') twins.join(left as Claim, right as Claim);
    }
    for (const [root, others] of groupBy(twins.followers(), (claim) => twins.rootOf(claim))) {
      this.gatherTwins([root, ...others].map(({ entry }) => entry));
    }
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  /** A line's matches, with those of the other lines that add up to the same entry. */
  of(line: Line): Match[] {
    return idsOf(line)
      .flatMap((id) => this.byId.get(id) ?? [])
      .flatMap((match) => (match.relation === 'entry' ? this.related(match.left, 'entry') : match));
  }

  claimsOn(line: Line): Claim[] {
    return this.related(line, 'entry').map(({ left }) => left as Claim);
  }

  lineCountOf(entry: Entry): number {
    return this.related(entry, 'entry').length;
  }

  reversedBy(line: Line): Line | undefined {
    return this.related(line, 'return')[0]?.right as Line | undefined;
  }

  /** The entries, each followed by its twins. */
  withTwins(entries: readonly Entry[]): Entry[] {
    return entries.flatMap((entry) => [entry, ...(this.twins.get(entry.id) ?? NONE)]);
  }

  betweenTwins(entries: readonly Entry[]): Match[] {
    return [...new Set(entries.flatMap((entry) => this.related(entry, 'twin')))];
  }

  /** Whether an entry is part of a line's row, or of its twin's. */
  countsElsewhere(entry: Entry): boolean {
    return this.lineCountOf(entry) > 0 || this.absorbed.has(entry.id);
  }

  private related({ id }: { id: string }, relation: Relation): Match[] {
    return this.byId.get(id)?.filter((match) => match.relation === relation) ?? [];
  }

  /** The twin that has a line keeps its row, and those with no line become part of that row. */
  private gatherTwins(entries: Entry[]): void {
    const [lead, ...others] = entries.sort((a, b) => this.lineCountOf(b) - this.lineCountOf(a));
    const followers = others.filter((twin) => this.lineCountOf(twin) === 0);
    if (lead) this.twins.set(lead.id, followers);
    for (const { id } of followers) this.absorbed.add(id);
  }
}
