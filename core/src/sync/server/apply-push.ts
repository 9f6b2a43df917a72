import { admit, type Arrival } from './admit';
import { KeptConflicts } from './kept-conflicts';
import { merge } from './merge';
import type { OpenLedger } from './open-ledger';
import type { Ledger, PushStep } from './push-step';
import { differingFields, stampOf, versionOf } from './version';
import type { PushRequest, PushResult, SyncRow } from './wire';

interface Outcome {
  arrival: Arrival;
  /** The pushed version as it was stored, unless it lost. */
  accepted?: SyncRow;
  conflict?: SyncRow;
}

/** Checks, merges and settles a push, for the server and the stand-in alike. */
export async function applyPush(
  ledger: OpenLedger,
  request: PushRequest,
  steps: readonly PushStep[],
): Promise<PushResult[]> {
  const { arrivals, rejections } = await admit(ledger, request, steps);
  const conflicts = await KeptConflicts.load(ledger, arrivals);
  const nowMs = Date.parse(ledger.now);

  const outcomes = arrivals.map((arrival): Outcome => {
    const { table, row: pushed, createOnly } = arrival;
    if (table === 'conflicts') return { arrival, accepted: conflicts.receive(pushed) };

    const stored = ledger.peek(table, pushed.id);
    const losers = stored ? conflicts.losersOf(table, pushed.id) : [];
    const { row, accepted, lost } = merge({ stored, pushed, createOnly, losers, nowMs });
    if (row !== stored) ledger.put(table, row);
    if (lost) conflicts.keep(table, lost);
    if (losers.length > 0) conflicts.dismissAncestorsOf(table, pushed);
    const conflict = accepted ? undefined : conflicts.holding(table, pushed);
    return { arrival, accepted: accepted ? row : undefined, conflict };
  });

  await settle(ledger, steps);
  return [...rejections, ...outcomes.flatMap((outcome) => resultOf(ledger, outcome) ?? [])];
}

export async function settle(ledger: Ledger, steps: readonly PushStep[]): Promise<void> {
  for (const step of steps) await step.settle?.(ledger);
}

function resultOf(ledger: OpenLedger, outcome: Outcome): PushResult | undefined {
  const { arrival, accepted, conflict } = outcome;
  const { table, sent, row: pushed } = arrival;
  const { id } = pushed;
  const row = ledger.peek(table, id);
  if (!row || row === pushed) return undefined;
  if (!accepted || versionOf(row) !== versionOf(accepted)) {
    return { table, id, status: 'superseded', row, conflict };
  }
  const isAdjusted =
    stampOf(row) !== stampOf(pushed) || differingFields(row, pushed).some((name) => name in sent);
  return isAdjusted ? { table, id, status: 'adjusted', row } : undefined;
}
