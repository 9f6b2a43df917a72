import type { Kysely } from 'kysely';

import type { MailRecord } from '@bookkeeping/core/invoices';

// Instants are ISO 8601 text in UTC, which sorts by time and reads the same from both databases.

export interface UserRecord {
  id: string;
  /** In lower case. Null once the account is deleted, which frees the address at once. */
  email: string | null;
  email_confirmed_at: string | null;
  password_hash: string | null;
  created_at: string;
  /** Set by a restore from elsewhere: what was mailed before this may have no record here. */
  mail_known_since: string | null;
}

export interface Schema {
  server_state: { name: 'epoch' | 'restored' | 'backup_of_epoch'; value: string };
  users: UserRecord;
  sessions: { id: string; user_id: string; expires_at: string };
  refresh_tokens: { hash: string; user_id: string; session_id: string; generation: number };
  one_time_codes: {
    email_hash: string;
    code_hash: string;
    tries: number | null;
    expires_at: string;
  };
  attempts: { email_hash: string; kind: string; count: number; expires_at: string };
  sync_clocks: { user_id: string; stamp: number; row_count: number; byte_count: number };
  row_versions: {
    user_id: string;
    table: string;
    row_id: string;
    rev: string;
    /** When the version was replaced. */
    stamp: number;
    version: string;
  };
  media: {
    user_id: string;
    key: string;
    content_type: string;
    size: number;
    sha256: string;
    created_at: string;
    /** When a job first found that nothing names the file. */
    unused_since: string | null;
  };
  mail_records: MailRecord & { user_id: string; invoice_id: string; tried_at: string | null };
  job_runs: {
    user_id: string;
    job: string;
    failures: number;
    retry_at: string;
    basis: string | null;
  };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Schema>;
