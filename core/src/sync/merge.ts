import {
  ancestorList,
  lineageOf,
  ORIGIN_REV,
  sameContent,
  stampOf,
  toInstant,
  versionOf,
} from './version';
import type { SyncRow } from './wire';

const MAX_AHEAD_MS = 60_000;

interface Contest {
  stored: SyncRow | undefined;
  pushed: SyncRow;
  createOnly: boolean;
  /** The versions of this row that are kept as conflicts, dismissed ones too. */
  losers: readonly SyncRow[];
  nowMs: number;
}

export interface Verdict {
  /** The version that stands: `stored` itself when nothing changes. */
  row: SyncRow;
  /** Whether that is the pushed version. */
  accepted: boolean;
  /** A version to keep as a conflict. */
  lost?: SyncRow;
}

/** Decides between a stored row and a pushed one, of any table. */
export function merge({ stored, pushed: sent, createOnly, losers, nowMs }: Contest): Verdict {
  const pushed =
    stampOf(sent) > nowMs + MAX_AHEAD_MS ? { ...sent, updated_at: toInstant(nowMs) } : sent;
  if (!stored) return { row: pushed, accepted: true };

  if (createOnly || (pushed.rev === null && !isLater(pushed, stored))) {
    const isRetry = versionOf(pushed) === versionOf(stored) && sameContent(pushed, stored);
    return { row: stored, accepted: isRetry };
  }
  if (pushed.rev === null) return { row: succeed(stored, pushed), accepted: true };

  const { rev } = pushed;
  if ([stored, ...losers].some((version) => lineageOf(version).includes(rev))) {
    return { row: stored, accepted: rev === versionOf(stored) };
  }
  if (descendsFrom(pushed, stored)) return { row: succeed(stored, pushed), accepted: true };

  const accepted = isLater(pushed, stored);
  const [winner, loser] = accepted ? [stampedAfter(stored, pushed), stored] : [stored, pushed];
  return sameContent(winner, loser)
    ? { row: withTwin(winner, loser), accepted }
    : { row: winner, accepted, lost: loser };
}

function isLater(a: SyncRow, b: SyncRow): boolean {
  const ahead = stampOf(a) - stampOf(b);
  return ahead === 0 ? (a.rev ?? '') > (b.rev ?? '') : ahead > 0;
}

const descendsFrom = (row: SyncRow, stored: SyncRow) =>
  stored.rev === ORIGIN_REV || namesOf(stored).some((name) => row.revs.includes(name));

const stampedAfter = (stored: SyncRow, row: SyncRow): SyncRow =>
  stampOf(row) > stampOf(stored) ? row : { ...row, updated_at: toInstant(stampOf(stored) + 1) };

const succeed = (stored: SyncRow, row: SyncRow): SyncRow => ({
  ...stampedAfter(stored, row),
  revs: ancestorList(row.revs, lineageOf(stored)),
});

// When two devices make the same change, the row goes by both revs, so that an edit of either one
// is no conflict. `revs` lists such twins first, then the row's own rev, then the ancestors.
const twinsOf = (row: SyncRow) => row.revs.slice(0, Math.max(0, row.revs.indexOf(versionOf(row))));

const namesOf = (row: SyncRow) => [...twinsOf(row), versionOf(row)];

const withTwin = (row: SyncRow, twin: SyncRow): SyncRow => ({
  ...row,
  revs: ancestorList(namesOf(twin), namesOf(row), row.revs, twin.revs),
});
