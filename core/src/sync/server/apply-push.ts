import { admit, type Arrival } from './admit';
import { KeptConflicts } from './kept-conflicts';
import { merge } from '../merge';
import type { OpenBooks } from './open-books';
import type { ServerBooks, PushStep } from './push-step';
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
  const nowMs = Date.parse(books.now);

  const outcomes = arrivals.map((arrival): Outcome => {
    const { table, row: pushed, createOnly } = arrival;
    if (table === 'conflicts') return { arrival, accepted: conflicts.receive(pushed) };

    const stored = books.peek(table, pushed.id);
    const losers = stored ? conflicts.losersOf(table, pushed.id) : [];
    const { row, accepted, lost } = merge({ stored, pushed, createOnly, losers, nowMs });
    if (row !== stored) books.put(table, row);
    if (lost) conflicts.keep(table, lost);
    if (losers.length > 0) conflicts.dismissAncestorsOf(table, pushed);
    const conflict = accepted ? undefined : conflicts.holding(table, pushed);
    return { arrival, accepted: accepted ? row : undefined, conflict };
  });

  await settle(books, steps);
  return [...rejections, ...outcomes.flatMap((outcome) => resultOf(books, outcome) ?? [])];
}

export async function settle(books: ServerBooks, steps: readonly PushStep[]): Promise<void> {
  for (const step of steps) await step.settle?.(books);
}

function resultOf(books: OpenBooks, outcome: Outcome): PushResult | undefined {
  const { arrival, accepted, conflict } = outcome;
  const { table, sent, row: pushed } = arrival;
  const { id } = pushed;
  const row = books.peek(table, id);
  if (!row || row === pushed) return undefined;
  if (!accepted || versionOf(row) !== versionOf(accepted)) {
    return { table, id, status: 'superseded', row, conflict };
  }
  const isAdjusted =
    stampOf(row) !== stampOf(pushed) || differingFields(row, pushed).some((name) => name in sent);
  return isAdjusted ? { table, id, status: 'adjusted', row } : undefined;
}
