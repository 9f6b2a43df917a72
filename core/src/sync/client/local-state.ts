// What a device holds, and the few operations that change it. Both are stored as JSON.
import { pack, unpack, type PackedRows } from '../../model';
import { chunksOf } from '../chunks';
import type { SyncRow } from '../wire';

// Keeps each stored operation small enough for a phone.
export const ROWS_PER_OPERATION = 5_000;

/** A saved version that the server has not confirmed. */
export interface Pending {
  row: SyncRow;
  /** The journal position of the save. */
  savedAt: number;
  /** Why the server rejected it. */
  reason?: string;
}

export interface Progress {
  epoch: string | null;
  cursor: string | null;
  /** Whether the books have arrived whole at least once. */
  downloaded: boolean;
  clockOffsetMs: number;
  /** Saves up to this journal position may have reached the server. */
  sentThrough: number;
  /** Counts the server's answers that were taken in, so that an overtaken one can be told. */
  turn: number;
}

/** A row has several pending versions only when they were saved without seeing each other. */
export type OutboxItem = [id: string, versions: Pending[]];

export type Operation =
  | { op: 'reset' }
  | { op: 'progress'; set: Partial<Progress> }
  | { op: 'confirm'; table: string; rows: PackedRows }
  /** The server has stored these pending versions as they are. */
  | { op: 'accept'; table: string; items: [id: string, rev: string | null][] }
  | { op: 'forget'; table: string; items: string[] }
  | { op: 'queue'; table: string; items: OutboxItem[] };

export const confirming = (table: string, rows: readonly SyncRow[]) =>
  chunksOf(rows, ROWS_PER_OPERATION).map((chunk) => ({
    op: 'confirm' as const,
    table,
    rows: pack(chunk),
  }));

const START: Progress = {
  epoch: null,
  cursor: null,
  downloaded: false,
  clockOffsetMs: 0,
  sentThrough: 0,
  turn: 0,
};

const latestOf = (versions?: Pending[]) => versions?.[versions.length - 1]?.row;

/** Two layers: what the server has, and over it what was saved here. A pull touches only the first. */
export class LocalTable {
  readonly confirmed = new Map<string, SyncRow>();
  readonly outbox = new Map<string, Pending[]>();
  private shown: SyncRow[] | undefined;

  find(id: string): SyncRow | undefined {
    return latestOf(this.outbox.get(id)) ?? this.confirmed.get(id);
  }

  rows(): readonly SyncRow[] {
    if (this.shown) return this.shown;
    const confirmed = Array.from(this.confirmed.values());
    if (this.outbox.size === 0) return (this.shown = confirmed);

    const rows = confirmed.map((row) => latestOf(this.outbox.get(row.id)) ?? row);
    this.outbox.forEach((versions, id) => {
      if (!this.confirmed.has(id)) rows.push(latestOf(versions) as SyncRow);
    });
    return (this.shown = rows);
  }

  confirm(row: SyncRow): void {
    this.change(row.id, () => this.confirmed.set(row.id, row));
  }

  forget(id: string): void {
    this.change(id, () => this.confirmed.delete(id));
  }

  queue(id: string, versions: Pending[]): void {
    this.change(id, () =>
      versions.length ? this.outbox.set(id, versions) : this.outbox.delete(id),
    );
  }

  accept(id: string, rev: string | null): void {
    const versions = this.outbox.get(id) ?? [];
    const sent = versions.find(({ row }) => row.rev === rev);
    // After a lost reply, the server's fuller copy of this version may be here already.
    if (sent && this.confirmed.get(id)?.rev !== rev) this.confirm(sent.row);
    this.queue(
      id,
      versions.filter((version) => version !== sent),
    );
  }

  /** Keeps the same array of rows unless the change shows. */
  private change(id: string, edit: () => void): void {
    const before = this.shown && this.find(id);
    edit();
    if (this.shown && before !== this.find(id)) this.shown = undefined;
  }
}

export class LocalState {
  readonly tables = new Map<string, LocalTable>();
  progress = START;

  /** Tables that this release does not know are kept like any other. */
  table(name: string): LocalTable {
    let table = this.tables.get(name);
    if (!table) this.tables.set(name, (table = new LocalTable()));
    return table;
  }

  get size(): number {
    const tables = [...this.tables.values()];
    return tables.reduce((sum, { confirmed, outbox }) => sum + confirmed.size + outbox.size, 0);
  }

  apply(operation: Operation): void {
    if (operation.op === 'reset') return this.tables.clear();
    if (operation.op === 'progress') {
      this.progress = { ...this.progress, ...operation.set };
      return;
    }
    const table = this.table(operation.table);
    switch (operation.op) {
      case 'confirm':
        return unpack(operation.rows).forEach((row) => table.confirm(row));
      case 'accept':
        return operation.items.forEach(([id, rev]) => table.accept(id, rev));
      case 'forget':
        return operation.items.forEach((id) => table.forget(id));
      case 'queue':
        return operation.items.forEach(([id, versions]) => table.queue(id, versions));
    }
  }

  /** The operations that rebuild this state from any other. */
  snapshot(): Operation[] {
    return [
      { op: 'reset' },
      { op: 'progress', set: this.progress },
      ...[...this.tables].flatMap(([table, { confirmed, outbox }]): Operation[] => [
        ...confirming(table, [...confirmed.values()]),
        { op: 'queue', table, items: [...outbox] },
      ]),
    ];
  }
}
