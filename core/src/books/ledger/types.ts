import type {
  Account,
  Books,
  Day,
  Entry,
  EntryContent,
  FiledYear,
  Import,
  Invoice,
  Period,
  Relation,
  StoredLine,
  TableName,
} from '../../model';

/** One record of money, as the matcher compares it and a question shows it. */
export interface Side {
  id: string;
  date: Day;
  /** The date as a count of days. */
  day: number;
  /** Money out is negative. */
  cents: number;
  name: string;
  text: string;
  /** Null for what the user recorded. */
  account: Account | null;
  converted: boolean;
  /** The same line as other files list it, under other ids. */
  copies: readonly Side[];
}

/** A statement's line in its account. A processor's fee is a line of its own. */
export interface Line extends StoredLine, Side {
  account: Account;
  import: Import;
  copies: readonly Line[];
}

/** An entry that counts by itself unless it proves to be other money in the books. */
export interface Claim extends Side {
  entry: Entry;
  /** The invoice that it pays. */
  invoice: Invoice | undefined;
}

/** A live import, with the lines of all of its parts. */
export interface OpenImport {
  /** Without its packed lines. */
  row: Import;
  account: Account;
  period: Period;
  /** A line that several imports of the account list is one object in all of them. */
  lines: readonly Line[];
  /** The lines that were pending when this file was made, and so are not in its balance. */
  pendingIds: ReadonlySet<string>;
}

/** Why a match is asked about. */
export type Doubt =
  /** The amounts agree, but no name confirms it. */
  | 'nameless'
  | 'far_apart'
  | 'other_amount'
  | 'less_fee'
  | 'sum'
  | 'paid_in_cash'
  /** The entry says card and the line is a check. */
  | 'paid_by_card'
  /** The names disagree, but the amounts are hardly equal by chance. */
  | 'other_name'
  | 'recorded_twice'
  /** The processor's statement covers the payout's day, but not its amount. */
  | 'unexplained'
  | 'overpaid'
  | 'new_year'
  | 'filed_year'
  | 'filed_otherwise'
  | 'converted';

/** Two sides that are, or may be, the same money. */
export interface Match<Left extends Side = Side, Right extends Side = Side> {
  relation: Relation;
  left: Left;
  right: Right;
  /** Whether the books count the money once. */
  holds: boolean;
  doubt: Doubt | null;
  /** The user has said that it is the same. */
  answered: boolean;
}

/** "Is this the same money?" Where a sum is in doubt, one of its halves has several sides. */
export interface Question extends Pick<Match, 'relation' | 'holds'> {
  id: string;
  doubt: Doubt;
  left: Side[];
  right: Side[];
  /** What the answer can add to the books, or take from them. */
  cents: number;
  matches: Match[];
}

/** Money that counts once. To change it, use the functions in `decisions`. */
export interface LedgerRow extends EntryContent {
  /** Its first entry's id, or else its line's. */
  id: string;
  /** Null until it is `reviewed`. `tool` is another bookkeeping tool, and `ledger` a match or a fee. */
  filed_by: 'user' | 'tool' | 'rule' | 'ledger' | null;
  rule_id: string | null;
  transfer: boolean;
  tax_payment_id: string | null;
  /** Set for the rows in the trash. */
  deleted_at: string | null;

  /** What a statement says of it, with the account and the bank's own text. */
  line: Line | null;
  /** Where several rows divide a line, each is an entry's `share` of it, or the `rest` that they leave. */
  portion: 'share' | 'rest' | null;
  /** What the user said of it. An edit goes to all of these. */
  entries: readonly Entry[];
  /** The matches that hold it together, or make it a transfer or a refund. */
  matches: readonly Match[];
}

export interface FrozenYear {
  filing: FiledYear;
  /** The rows with the figures that were filed. Notes, receipts and sources are today's. */
  rows(): readonly LedgerRow[];
}

export interface Ledger {
  /** Transfers included, in no particular order. */
  rows: readonly LedgerRow[];
  trash: readonly LedgerRow[];
  /** The largest first. */
  questions: readonly Question[];
  /** For each account that has any, the latest first. */
  imports: ReadonlyMap<Account, readonly OpenImport[]>;
  /** What the statements list, each line once. */
  lines: readonly Line[];
  /** Pending lines that a later statement covers and does not list. */
  lapsed: readonly Line[];
  /** The years whose return is filed. Totals take their rows from here. */
  filed: ReadonlyMap<number, FrozenYear>;
}

export const LEDGER_TABLES = [
  'accounts',
  'imports',
  'entries',
  'links',
  'rules',
  'categories',
  'clients',
  'invoices',
  'tax_payments',
  'filed_years',
] as const;

/** All that the ledger depends on. */
export type LedgerSources = Books<(typeof LEDGER_TABLES)[number]>;

/** The ledger, with some tables beside it. */
export type LedgerBooks<T extends TableName = never> = Books<T> & { readonly ledger: Ledger };

/** Some of the ledger's rows, with some tables beside them. */
export type RowBooks<T extends TableName = never> = Books<T> & {
  readonly ledger: Pick<Ledger, 'rows'> & Partial<Pick<Ledger, 'filed'>>;
};
