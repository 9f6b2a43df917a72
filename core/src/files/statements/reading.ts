// What every reader of statements gives, whatever the file's format.
import type { Day, Work } from '../../model';
import type { Columns, ColumnSample, DateOrder } from '../tables';
import type { Role } from './table/column-names';

export type AccountKind = 'bank' | 'card' | 'processor' | 'cash';

/** How the tool that wrote the file had filed a line. */
export interface Filing {
  /** That tool's name for the category, or empty. */
  category: string;
  /** 0 for a private line. */
  business_pct: number;
  client: string;
  /** Money that went back: to a client, or from a shop. */
  refund: boolean;
}

/** One movement of money. Money out is negative, and the account moves by amount + tax + fee. */
export interface StatementLine {
  /** Where it stands in the file, from 1. */
  line: number;
  date: Day;
  /** Before the fee, and without sales tax. Never 0. */
  amount_cents: number;
  /** Negative, unless a fee is given back. */
  fee_cents: number;
  /** Sales tax that was collected on top of the amount, and is the owner's to pass on. */
  tax_cents: number;
  description: string;
  memo: string;
  /** Who paid, where a processor names them apart from the description. */
  customer: string;
  /** The bank's own word for this kind of line. */
  type: string;
  /** The bank's own category. */
  label: string;
  bank_id: string;
  check_number: string;
  /** After this line. What is owed on a card is negative. */
  balance_cents: number | null;
  pending: boolean;
  /** The file itself shows a card payment, a payout or a move between the owner's accounts. */
  transfer: boolean;
  filing: Filing | null;
}

export interface SkippedRow {
  line: number;
  reason: string;
  /** False if no money moved. True if some may have, and is now missing. */
  unreadable: boolean;
}

export interface StatementAccount {
  /** Null if the file does not name it. */
  name: string | null;
  last_digits: string | null;
  kind: AccountKind;
  /** The processor or platform, if it is a known one. */
  processor: string | null;
}

export interface Proof {
  /** What in the file bears out its amounts and their signs. */
  by: ('running_balance' | 'opening_and_closing' | 'net' | 'types' | 'layout' | 'wording')[];
  /** The closing balance less the opening balance and the lines. Null without both balances. */
  off_cents: number | null;
}

export interface AccountStatement {
  account: StatementAccount;
  /** The days that the file says it covers, or else its first and last line's. */
  period: { from: Day; to: Day; stated: boolean };
  /** What is owed on a card is negative. */
  opening_cents: number | null;
  closing_cents: number | null;
  /** In the file's order, and never empty. */
  lines: StatementLine[];
  proof: Proof;
}

/** What the user, or a call's hints, say of a file. */
export interface Answers {
  /** With "bank" or "processor", signs that the file does not prove are as written. */
  kind?: AccountKind;
  date_order?: DateOrder;
  /** True reads the file's positive amounts as money out. */
  flip_signs?: boolean;
  /** Corrections to the columns that were found. Null leaves a role without one. */
  columns?: Partial<Record<Role, number | null>>;
  /** Whether a foreign bank's file that names no currency is in US dollars. */
  in_dollars?: boolean;
  /** Whether a sale's amount includes the sales tax that stands beside it. */
  tax_included?: boolean;
  /** Which part of a workbook is meant. */
  sheet?: string;
  /** The user's word that a statement is to be imported although it does not add up. */
  accept_gap?: boolean;
}

export interface FileQuestion {
  about: keyof Answers;
  text: string;
  /** A row of the file, or the figures in doubt. */
  example: string;
  /** The first is how the file was read meanwhile. Pass the chosen one to `withAnswer`. */
  options: { label: string; answer: Answers }[];
  /** The answer that is taken when nobody is there to ask. */
  presumed?: Answers;
}

export interface FileReading {
  statements: AccountStatement[];
  skipped: SkippedRow[];
  /** Until none is left, the statements are a guess. Answering the first may settle the others. */
  questions: FileQuestion[];
  /** The bookkeeping tool whose export this is, if its lines carry that tool's filing. */
  tool: string | null;
  /** How the file was read, for a user who wants to correct it. */
  used: { columns: Columns<Role>; date_order: DateOrder; flip_signs: boolean };
}

export interface MoneyFile {
  /** What the user can choose from. Formats that name their own fields have none. */
  columns: ColumnSample[];
  /** The same for files with the same columns, so that an account's answers can be remembered. */
  layout: string;
  read(answers?: Answers): Work<FileReading>;
}
