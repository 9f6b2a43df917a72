import { admit, type Arrival } from './admit';
import { KeptConflicts } from './kept-conflicts';
import { merge } from '../merge';
import type { OpenBooks } from './open-books';
import type { PushStep, ServerBooks } from '../../model';
import { differingFields, stampOf, versionOf } from '../version';
import type { PushRequest, PushResult, SyncRow } from '../wire';

interface Outcome {
  arrival: Arrival;
  /** The pushed version as it was stored, unless it lost. */
  accepted?: SyncRow;
  conflict?: SyncRow;
}

/** Checks, merges and settles a push, for the server and the stand-in alike. */
export async function applyPush(
  books: OpenBooks,
  request: PushRequest,
  steps: readonly PushStep[],
): Promise<PushResult[]> {
  const { arrivals, rejections } = await admit(books, request, steps);
  const conflicts = await KeptConflicts.load(books, arrivals);
  const outcomes: Outcome[] = [];
  for (const arrival of arrivals) outcomes.push(await takeIn(books, conflicts, arrival, request));

  await settle(books, steps);
  // A row that was named several times is answered once.
  const results = outcomes.flatMap((outcome) => resultOf(books, conflicts, outcome) ?? []);
  const byRow = new Map(results.map((result) => [result.table + result.id, result]));
  return [...rejections, ...byRow.values()];
}

async function takeIn(
  books: OpenBooks,
  conflicts: KeptConflicts,
  arrival: Arrival,
  { refill }: PushRequest,
): Promise<Outcome> {
  const { table, row: pushed, sent, createOnly } = arrival;
  if (table === 'conflicts') return { arrival, accepted: conflicts.receive(pushed) };

  const stored = arrival.wasRemade ? undefined : books.peek(table, pushed.id);
  const { row, accepted, base, rival, loss } = await merge({
    table,
    stored,
    pushed,
    sent,
    createOnly,
    losers: stored ? conflicts.losersOf(table, pushed.id) : [],
    history: () => books.earlierVersions(table, pushed.id),
    nowMs: books.nowMs,
  });
  if (row !== stored) books.put(table, row);
  if (!stored) return { arrival, accepted: row };

  if (row !== stored) {
    for (const version of rival ? [stored, rival] : [stored]) {
      if (versionOf(version) !== versionOf(row)) books.retire(table, version);
    }
    // After a restore, the merge that made a conflict can arrive behind it, and is nobody's choice.
    if (!refill) conflicts.settleBy(table, pushed, base);
  }
  if (loss) conflicts.keep(table, loss.lost, loss.fields);
  const conflict = conflicts.holding(table, loss?.lost ?? pushed);
  return { arrival, accepted: accepted ? row : undefined, conflict };
}

export async function settle(books: ServerBooks, steps: readonly PushStep[]): Promise<void> {
  for (const step of steps) await step.settle?.(books);
}

function resultOf(
  books: OpenBooks,
  conflicts: KeptConflicts,
  outcome: Outcome,
): PushResult | undefined {
  const { arrival, accepted, conflict } = outcome;
  const { table, sent, row: pushed } = arrival;
  const { id } = pushed;
  const row = books.peek(table, id);
  if (!row || row === pushed) return undefined;

  // A device that holds the row must be able to refill what lost to it.
  const others = conflicts.openOver(table, id).filter((other) => other.id !== conflict?.id);
  const standing = {
    table,
    id,
    row,
    conflict,
    ...(others.length > 0 && { other_conflicts: others }),
  };
  if (!accepted || versionOf(row) !== versionOf(accepted)) {
    return { ...standing, status: 'superseded' };
  }
  const isAdjusted =
    stampOf(row) !== stampOf(pushed) || differingFields(row, pushed).some((name) => name in sent);
  return isAdjusted ? { ...standing, status: 'adjusted' } : undefined;
}
