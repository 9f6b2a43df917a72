// What crosses the wire. Outside programs rely on these names.

export const MAX_PUSH_ROWS = 5_000;
export const MAX_WAIT_SECONDS = 60;

/** A row of any table, with fields that this release may not know. */
export interface SyncRow {
  id: string;
  updated_at: string;
  deleted_at: string | null;
  rev: string | null;
  revs: string[];
  [field: string]: unknown;
}

export type RowsByTable<R = SyncRow> = Record<string, R[]>;

export interface PushRequest {
  /** Rows are checked one by one, so that a bad one blocks nothing. */
  changes: RowsByTable<unknown>;
  /** Marks rows that the server had confirmed before it was restored from a backup. */
  refill?: boolean;
}

/** A row that was not stored as sent. */
export interface PushResult {
  table: string;
  id: string;
  status: 'superseded' | 'adjusted' | 'rejected';
  reason?: string;
  /** The version that stands. */
  row?: SyncRow;
  conflict?: SyncRow;
}

export interface ServerAnswer {
  server_time: string;
  /** Changes when the server is restored from a backup. */
  epoch: string;
}

export interface PushResponse extends ServerAnswer {
  results: PushResult[];
}

export interface PullQuery {
  /** The cursor of the last page. Absent: everything. */
  since?: string;
  /** Seconds to hold the call open until there is news. */
  wait?: number;
  /** Allows rows to come in `packed`, which is a fifth of the size. */
  packed?: boolean;
}

/** With no `picks`, `values` has one value for each row, or one for them all. */
export interface PackedColumn {
  values: unknown[];
  /** For each row, the place of its value in `values`. */
  picks?: number[];
}

/** Rows laid out field by field. */
export interface PackedRows {
  count: number;
  columns: Record<string, PackedColumn>;
}

export interface PullResponse extends ServerAnswer {
  changes: RowsByTable;
  packed?: Record<string, PackedRows>;
  cursor: string;
  has_more: boolean;
  /** How many rows the account holds, deleted ones included. */
  row_count: number;
}
