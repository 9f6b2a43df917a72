import type { BooksStore } from './books-store';
import { Journal } from './journal';
import type { Operation, OutboxItem, Pending } from './local-state';
import { planSave, type Author } from './plan-save';
import type { Pace, Changes, Row, TableName } from '../../model';
import type { SyncClock, SyncStorage } from '../ports';

interface LocalBooksOptions {
  storage: SyncStorage;
  clock: SyncClock;
  /** From 0 up to 1. */
  random(): number;
}

export type RejectedRow = {
  [T in TableName]: { table: T; row: Row<T>; reason: string };
}[TableName];

interface OutboxSummary {
  version: number;
  pending: number;
  rejected: readonly RejectedRow[];
}

const NONE: readonly RejectedRow[] = [];

/** A device's copy of one user's books: all of it in memory, and every change in the journal. */
export class LocalBooks implements BooksStore {
  /** For the sync engine. */
  readonly journal: Journal;
  private readonly saveListeners = new Set<() => void>();
  /** Starts each rev made here, which tells this tab's own saves from those it has not seen. */
  private readonly signature: string;
  private readonly builtOn: Author['builtOn'] = new Map();
  private summary: OutboxSummary | undefined;

  private constructor(private readonly options: LocalBooksOptions) {
    this.journal = new Journal(options.storage, options.clock);
    this.signature = this.randomText(6);
  }

  static async open(options: LocalBooksOptions): Promise<LocalBooks> {
    const books = new LocalBooks(options);
    await books.journal.catchUp();
    return books;
  }

  rows<T extends TableName>(table: T) {
    return this.journal.state.table(table).rows() as readonly Row<T>[];
  }

  find<T extends TableName>(table: T, id: string) {
    return this.journal.state.table(table).find(id) as Row<T> | undefined;
  }

  isPending(table: TableName, id: string): boolean {
    return this.journal.state.table(table).outbox.has(id);
  }

  /** The device's time, corrected by the server's. */
  now(): number {
    return this.options.clock.now() + this.journal.state.progress.clockOffsetMs;
  }

  async save(changes: Changes, pace?: Pace): Promise<void> {
    const author = {
      nowMs: this.now(),
      newRev: () => this.signature + this.randomText(7),
      made: (rev: string) => rev.startsWith(this.signature),
      builtOn: this.builtOn,
    };
    await this.journal.update(planSave(changes, author, pace), pace);
    for (const listener of this.saveListeners) listener();
  }

  /** How many saved versions the server does not have, rejected ones included. */
  pendingCount(): number {
    return this.summarize().pending;
  }

  /** The array stays the same object until the books change. */
  rejected(): readonly RejectedRow[] {
    return this.summarize().rejected;
  }

  /** Gives up a rejected version. The row goes back to what the server has, if anything. */
  discard(table: TableName, id: string): Promise<void> {
    return this.journal.update((state) => {
      const versions = state.table(table).outbox.get(id) ?? [];
      return [{ op: 'queue', table, items: [[id, versions.filter(({ reason }) => !reason)]] }];
    });
  }

  /** Queues the rejected rows again, as when the plan has changed. */
  async retryRejected(): Promise<void> {
    if (this.rejected().length === 0) return;
    const retry = ({ row, savedAt }: Pending) => ({ row, savedAt });
    await this.journal.update((state) =>
      [...state.tables].map(([table, { outbox }]): Operation => {
        const items = [...outbox]
          .filter(([, versions]) => versions.some(({ reason }) => reason))
          .map(([id, versions]): OutboxItem => [id, versions.map(retry)]);
        return { op: 'queue', table, items };
      }),
    );
    for (const listener of this.saveListeners) listener();
  }

  subscribe = (listener: () => void): (() => void) => this.journal.subscribe(listener);

  /** Calls back when this tab has something new to send. */
  onSave(listener: () => void): void {
    this.saveListeners.add(listener);
  }

  close(): Promise<void> {
    return this.journal.close();
  }

  private summarize(): OutboxSummary {
    const { version, state } = this.journal;
    if (this.summary?.version === version) return this.summary;
    let pending = 0;
    const rejected: RejectedRow[] = [];
    for (const [table, { outbox }] of state.tables) {
      for (const versions of outbox.values()) {
        pending += versions.length;
        for (const { row, reason } of versions) {
          if (reason) rejected.push({ table, row, reason } as RejectedRow);
        }
      }
    }
    return (this.summary = { version, pending, rejected: rejected.length > 0 ? rejected : NONE });
  }

  private randomText(length: number): string {
    const value = Math.floor(this.options.random() * 36 ** length);
    return value.toString(36).padStart(length, '0');
  }
}
