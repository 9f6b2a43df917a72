// What crosses the wire. Outside programs rely on these names.
import type { PackedRows, SyncRow } from '../model';

export const MAX_PUSH_ROWS = 5_000;
export const MAX_WAIT_SECONDS = 60;

/** The server keeps this many earlier versions of a row, each for this long after it was replaced. */
export const KEPT_VERSIONS = 50;
export const KEPT_VERSION_DAYS = 365;

/** The tables whose history a user can see. Their rows say in `device` where they were saved. */
export const HISTORY_TABLES = ['entries', 'invoices', 'tax_payments'] as const;
export type HistoryTable = (typeof HISTORY_TABLES)[number];

export const showsHistory = (table: string) => HISTORY_TABLES.includes(table as HistoryTable);

export type { SyncRow };

export type RowsByTable<R = SyncRow> = Record<string, R[]>;

export interface PushRequest {
  /** Rows are checked one by one, so that a bad one blocks nothing. */
  changes: RowsByTable<unknown>;
  /** Marks rows that the server had confirmed before it was restored from a backup. */
  refill?: boolean;
  /** The sender's format. A script may leave it out. */
  format?: number;
  /** What history calls the sender, such as "iPhone". */
  device?: string;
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
  /** The other conflicts over the row that are still open. */
  other_conflicts?: SyncRow[];
}

export interface ServerAnswer {
  server_time: string;
  /** Changes when the server is restored from a backup. */
  epoch: string;
  /** The server's format. The first release left it out. */
  format?: number;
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
  /** The caller's format. A script may leave it out. */
  format?: number;
}

export interface PullResponse extends ServerAnswer {
  changes: RowsByTable;
  packed?: Record<string, PackedRows>;
  cursor: string;
  has_more: boolean;
  /** How many rows the account holds, deleted ones included. */
  row_count: number;
}

export interface HistoryResponse {
  /** The version that stands, then the earlier ones, the last replaced first. */
  versions: SyncRow[];
}
