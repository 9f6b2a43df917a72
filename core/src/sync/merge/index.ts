import {
  commonAncestor,
  descendsFrom,
  joinLineages,
  stampedAfter,
  succeed,
  withAncestor,
  withTwin,
} from './lineage';
import { mergeFields } from './merge-fields';
import { derivedId, isUndone, type TableName } from '../../model';
import { blankBefore } from '../blank-row';
import { differIn, withFields } from '../field-groups';
import {
  ancestorList,
  byVersion,
  differingFields,
  lineageOf,
  MERGE_PREFIX,
  NO_ROW_REV,
  sameContent,
  stampOf,
  toInstant,
  versionOf,
} from '../version';
import type { SyncRow } from '../wire';

const MAX_AHEAD_MS = 60_000;

interface Contest {
  table: TableName;
  stored: SyncRow | undefined;
  /** With the stored values of the fields that `sent` left out. */
  pushed: SyncRow;
  sent: object;
  createOnly: boolean;
  /** The versions of this row that are kept as conflicts, dismissed ones too. */
  losers: readonly SyncRow[];
  /** Reads the row's earlier versions, which only a rival of the stored one needs. */
  history(): Promise<readonly SyncRow[]>;
  nowMs: number;
}

export interface Verdict {
  /** The version that stands: `stored` itself when nothing changes. */
  row: SyncRow;
  /** Whether that is the pushed version, or a merge with it. */
  accepted: boolean;
  /** The version that the pushed one was made from, if it is news and that is known. */
  base?: SyncRow;
  /** The pushed version, if it and the stored one were made without seeing each other. */
  rival?: SyncRow;
  /** A version to keep as a conflict, and the fields that it lost: null for all of them. */
  loss?: { lost: SyncRow; fields: string[] | null };
}

/** Decides between a stored row and a pushed one, of any table. */
export async function merge(contest: Contest): Promise<Verdict> {
  const { table, stored, pushed: asStamped, createOnly, losers, nowMs } = contest;
  const pushed =
    stampOf(asStamped) > nowMs + MAX_AHEAD_MS
      ? { ...asStamped, updated_at: toInstant(nowMs) }
      : asStamped;
  if (!stored) return { row: pushed, accepted: true };

  const { rev } = pushed;
  if (createOnly || (rev === null && !isLater(pushed, stored))) {
    const isRetry = versionOf(pushed) === versionOf(stored) && sameContent(pushed, stored);
    return { row: stored, accepted: isRetry };
  }
  const knowsIt = (version: SyncRow) => rev !== null && lineageOf(version).includes(rev);
  if (knowsIt(stored) || losers.some(knowsIt)) {
    return { row: stored, accepted: rev === versionOf(stored) };
  }
  if (rev === null || descendsFrom(pushed, stored)) {
    return { row: succeed(stored, pushed), accepted: true, base: stored };
  }

  const earlier = await contest.history();
  if (earlier.some(knowsIt)) return { row: stored, accepted: false };
  const known = byVersion([...losers, ...earlier]);
  const ancestor = commonAncestor(pushed, stored, known);
  const base = ancestor === NO_ROW_REV ? blankBefore(table, pushed) : known.get(ancestor ?? '');
  const rival = base ? asItsAuthorSawIt(pushed, contest.sent, base, stored) : pushed;
  return { ...settleRivals({ ...contest, stored, pushed: rival }, base), base, rival };
}

/** A script or an older app leaves fields out. It has not changed them, nor seen them change. */
function asItsAuthorSawIt(pushed: SyncRow, sent: object, base: SyncRow, stored: SyncRow) {
  const unseen = differingFields(base, stored).filter(
    (field) => !(field in sent) && field in base && !differIn([field], pushed, stored),
  );
  return withFields(pushed, unseen, isUndone(base) ? { ...base, deleted_at: null } : base);
}

function settleRivals(contest: Contest & { stored: SyncRow }, base: SyncRow | undefined): Verdict {
  const { table, stored, pushed, nowMs } = contest;
  const pushedWins = isLater(pushed, stored);
  const [winner, lost] = pushedWins ? [stampedAfter(stored, pushed), stored] : [stored, pushed];
  const merged =
    base && !isEqual(stored, pushed) && mergeFields({ table, base, stored, pushed, pushedWins });
  if (!merged) {
    return sameContent(winner, lost)
      ? { row: withTwin(winner, lost), accepted: pushedWins }
      : { row: winner, accepted: pushedWins, loss: { lost, fields: null } };
  }

  const { content, contested } = merged;
  const loss = contested.length > 0 ? { lost, fields: contested } : undefined;
  if (isEqual(content, stored)) return { row: withAncestor(stored, pushed), accepted: false, loss };
  if (isEqual(content, pushed)) return { row: succeed(stored, pushed), accepted: true, loss };

  const parents = [versionOf(pushed), versionOf(stored)];
  const version = {
    updated_at: toInstant(Math.max(stampOf(pushed), stampOf(stored)) + 1),
    rev: MERGE_PREFIX + derivedId('merge', ...parents, nowMs).slice(-12),
    revs: ancestorList(parents, joinLineages(pushed.revs, stored.revs)),
  };
  return { row: { ...content, ...version, device: winner.device }, accepted: true, loss };
}

const isEqual = (a: SyncRow, b: SyncRow) => differingFields(a, b).length === 0;

function isLater(a: SyncRow, b: SyncRow): boolean {
  const ahead = stampOf(a) - stampOf(b);
  return ahead === 0 ? (a.rev ?? '') > (b.rev ?? '') : ahead > 0;
}
