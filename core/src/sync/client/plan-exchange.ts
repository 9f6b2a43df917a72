// How each answer from the server changes what a device holds.
import {
  confirming,
  type LocalState,
  type Operation,
  type OutboxItem,
  type Pending,
} from './local-state';
import { batchesOf, ORIGIN_REV, sizeOf, TABLE_NAMES } from '../../model';
import { requireKnownChoices } from '../format';
import { versionOf } from '../version';
import type { PullResponse, PushResult, RowsByTable, SyncRow } from '../wire';

export interface Outgoing {
  table: string;
  row: SyncRow;
}

// Rows go up before those that point to them. Tables of a newer release come last.
const tablesOf = (state: LocalState) => [...new Set([...TABLE_NAMES, ...state.tables.keys()])];

/** The oldest version of each pending row, leaving out those that were rejected. */
export function nextBatch(state: LocalState, limit: number): (Outgoing & Pending)[] {
  const batch = [];
  for (const table of tablesOf(state)) {
    for (const versions of state.table(table).outbox.values()) {
      const next = versions.find(({ reason }) => !reason);
      if (next && batch.push({ table, ...next }) === limit) return batch;
    }
  }
  return batch;
}

/** As many of the first rows as one push should carry in bytes. */
export function onePushOf<Item extends Outgoing>(rows: Item[]): Item[] {
  const [first] = batchesOf(rows, ({ row }) => sizeOf(row));
  return first?.items ?? [];
}

export const confirmedRows = (state: LocalState): Outgoing[] =>
  tablesOf(state).flatMap((table) =>
    [...state.table(table).confirmed.values()].map((row) => ({ table, row })),
  );

export function toChanges(batch: readonly Outgoing[]): RowsByTable {
  const changes: RowsByTable = {};
  for (const { table, row } of batch) (changes[table] ??= []).push(toWire(row));
  return changes;
}

function toWire(row: SyncRow): SyncRow {
  if (row.rev === ORIGIN_REV) return { ...row, create_only: true };
  return row.rev === null ? { ...row, rev: versionOf(row) } : row;
}

/** Settles only the versions that were pushed: an edit made meanwhile stays pending. */
export function planResults(
  state: LocalState,
  pushed: RowsByTable,
  results: readonly PushResult[],
): Operation[] {
  const conflicts = results.flatMap(({ conflict, other_conflicts = [] }) =>
    other_conflicts.concat(conflict ?? []),
  );
  const operations = Object.entries(pushed).flatMap(([table, rows]): Operation[] => {
    const { outbox } = state.table(table);
    const resultOf = new Map(results.filter((r) => r.table === table).map((r) => [r.id, r]));
    const accepted: [string, string | null][] = [];
    const standing: SyncRow[] = [];
    const queued: OutboxItem[] = [];

    for (const { id, rev } of rows) {
      const versions = outbox.get(id) ?? [];
      const sent = versions.find(({ row }) => row.rev === rev);
      if (!sent) continue;
      const result = resultOf.get(id);
      if (result?.status === 'rejected') {
        const reason = result.reason ?? 'The server did not accept this.';
        queued.push([id, versions.map((each) => (each === sent ? { ...sent, reason } : each))]);
      } else if (result?.row) {
        standing.push(result.row);
        queued.push([id, versions.filter((each) => each !== sent)]);
      } else {
        accepted.push([id, rev]);
      }
    }
    return [
      { op: 'accept', table, items: accepted },
      ...understood(confirming(table, standing)),
      { op: 'queue', table, items: queued },
    ];
  });
  return [...operations, ...confirming('conflicts', conflicts)];
}

/** A row that a restored server will not take back is no longer confirmed: it needs attention. */
export function planRefusedRefill(state: LocalState, results: readonly PushResult[]): Operation[] {
  return results.flatMap(({ table, id, reason }): Operation[] => {
    const { confirmed, outbox } = state.table(table);
    const row = confirmed.get(id);
    if (!row) return [];
    const versions = outbox.get(id) ?? [
      { row: { ...row, rev: versionOf(row) }, savedAt: 0, reason },
    ];
    return [
      { op: 'queue', table, items: [[id, versions]] },
      { op: 'forget', table, items: [id] },
    ];
  });
}

export const planPage = ({ changes, packed = {} }: PullResponse): Operation[] =>
  understood([
    ...Object.entries(changes).flatMap(([table, rows]) => confirming(table, rows)),
    ...Object.entries(packed).map(([table, rows]) => ({ op: 'confirm' as const, table, rows })),
  ]);

function understood(operations: ReturnType<typeof confirming>): Operation[] {
  for (const { table, rows } of operations) requireKnownChoices(table, rows);
  return operations;
}
