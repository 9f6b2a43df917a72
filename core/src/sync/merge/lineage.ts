// Which versions of a row descend from which.
import { ORIGIN_REV } from '../../model';
import { ancestorList, lineageOf, NO_ROW_REV, stampOf, toInstant, versionOf } from '../version';
import type { SyncRow } from '../wire';

export const descendsFrom = (row: SyncRow, stored: SyncRow) =>
  stored.rev === ORIGIN_REV || namesOf(stored).some((name) => row.revs.includes(name));

/** The nearest version that `pushed` was made from and that `stored` has taken in. */
export function commonAncestor(
  pushed: SyncRow,
  stored: SyncRow,
  known: ReadonlyMap<string, SyncRow>,
): string | undefined {
  // A row names only its last ancestors, and those name theirs.
  const ofStored = new Set([...stored.revs, NO_ROW_REV]);
  for (const name of ofStored) known.get(name)?.revs.forEach((rev) => ofStored.add(rev));
  return pushed.revs.length === 0 ? NO_ROW_REV : pushed.revs.find((rev) => ofStored.has(rev));
}

/** One list from two, in which every version still comes before its ancestors. */
export function joinLineages(one: string[], other: string[]): string[] {
  const meeting = one.findIndex((rev) => other.includes(rev) || rev === NO_ROW_REV);
  return ancestorList(meeting < 0 ? one : one.slice(0, meeting), other, one);
}

export const stampedAfter = (stored: SyncRow, row: SyncRow): SyncRow =>
  stampOf(row) > stampOf(stored) ? row : { ...row, updated_at: toInstant(stampOf(stored) + 1) };

export const succeed = (stored: SyncRow, row: SyncRow): SyncRow => ({
  ...stampedAfter(stored, row),
  revs: joinLineages(row.revs, lineageOf(stored)),
});

/** For a version that has nothing to add to the row. */
export const withAncestor = (row: SyncRow, ancestor: SyncRow): SyncRow => ({
  ...row,
  revs: ancestorList(
    row.revs.includes(versionOf(row)) ? namesOf(row) : [],
    joinLineages(lineageOf(ancestor), row.revs),
  ),
});

// When two devices make the same change, the row goes by both revs, so that an edit of either one
// is no conflict. `revs` lists such twins first, then the row's own rev, then the ancestors.
const twinsOf = (row: SyncRow) => row.revs.slice(0, Math.max(0, row.revs.indexOf(versionOf(row))));

const namesOf = (row: SyncRow) => [...twinsOf(row), versionOf(row)];

export const withTwin = (row: SyncRow, twin: SyncRow): SyncRow => ({
  ...row,
  revs: ancestorList(namesOf(twin), namesOf(row), joinLineages(row.revs, twin.revs)),
});
