import type { Books, Draft, Row, TableName } from './tables';

export interface Written<T extends TableName> {
  row: Row<T>;
  /** The row before this transaction, unless it is new. */
  before: Row<T> | undefined;
}

/** One user's books on the server, in one transaction. Reads include deleted rows and its writes. */
export interface ServerBooks {
  readonly userId: string;
  /** The server's time, as an instant. */
  readonly now: string;
  find<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined>;
  /** The rows whose field has one of the values. */
  where<T extends TableName>(
    table: T,
    field: keyof Row<T> & string,
    values: readonly string[],
  ): Promise<Row<T>[]>;
  /** A whole table. Steps run on every push, so look at `written` before paying for this. */
  all<T extends TableName>(table: T): Promise<Row<T>[]>;
  /** What this transaction has stored so far, in order of arrival. */
  written<T extends TableName>(table: T): Written<T>[];
  /**
   * Stores a value that the server works out. An existing row keeps its `rev` and `updated_at`, so
   * this never competes with a user's edit: the edit replaces it, and the steps then run again.
   * Any version from a device replaces a row that was created here, with no conflict.
   */
  derive<T extends TableName>(table: T, row: Draft<T> | Row<T>): Promise<void>;
}

export interface Refusal {
  table: TableName;
  id: string;
  /** Fit to show under "Needs attention". */
  reason: string;
}

/** A feature's own rule, which the server applies beside the merge. */
export interface PushStep {
  /** Judges the pushed rows: those that are new, and edits of others. A refill is not judged. */
  refuse?(created: Books, books: ServerBooks, edited: Books): Promise<Refusal[]>;
  /** Puts the books right after a push or a job has written to them. */
  settle?(books: ServerBooks): Promise<void>;
}
