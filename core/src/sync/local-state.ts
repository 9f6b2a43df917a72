// What a device holds, and the few operations that change it. Both are stored as JSON.
import { unpacker } from './packing';
import type { SyncRow } from './wire';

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
  | { op: 'confirm'; table: string; items: SyncRow[] }
  | { op: 'confirm-packed'; table: string; fields: string[]; items: unknown[][] }
  | { op: 'forget'; table: string; items: string[] }
  | { op: 'queue'; table: string; items: OutboxItem[] };

const START: Progress = {
  epoch: null,
  cursor: null,
  downloaded: false,
  clockOffsetMs: 0,
  sentThrough: 0,
  turn: 0,
};

/** Two layers: what the server has, and over it what was saved here. A pull touches only the first. */
export class LocalTable {
  readonly confirmed = new Map<string, SyncRow>();
  readonly outbox = new Map<string, Pending[]>();
  private shown: SyncRow[] | undefined;

  find(id: string): SyncRow | undefined {
    return this.outbox.get(id)?.at(-1)?.row ?? this.confirmed.get(id);
  }

  rows(): readonly SyncRow[] {
    if (this.shown) return this.shown;
    const rows = this.outbox.size > 0 ? new Map(this.confirmed) : this.confirmed;
    for (const [id, versions] of this.outbox) for (const { row } of versions) rows.set(id, row);
    return (this.shown = [...rows.values()]);
  }

  /** Changes one row, and keeps the same array of rows unless the change shows. */
  change(id: string, edit: () => void): void {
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
    if (operation.op === 'confirm-packed') {
      const items = operation.items.map(unpacker(operation.fields));
      return this.apply({ op: 'confirm', table: operation.table, items });
    }
    const table = this.table(operation.table);
    const { confirmed, outbox } = table;
    if (operation.op === 'confirm') {
      for (const row of operation.items) table.change(row.id, () => confirmed.set(row.id, row));
    } else if (operation.op === 'forget') {
      for (const id of operation.items) table.change(id, () => confirmed.delete(id));
    } else {
      for (const [id, versions] of operation.items) {
        table.change(id, () => (versions.length ? outbox.set(id, versions) : outbox.delete(id)));
      }
    }
  }

  /** The operations that rebuild this state from any other. */
  snapshot(): Operation[] {
    return [
      { op: 'reset' },
      { op: 'progress', set: this.progress },
      ...[...this.tables].flatMap(([table, { confirmed, outbox }]): Operation[] => [
        { op: 'confirm', table, items: [...confirmed.values()] },
        { op: 'queue', table, items: [...outbox] },
      ]),
    ];
  }
}
