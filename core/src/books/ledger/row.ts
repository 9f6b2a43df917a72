// One row of the ledger, from the line and the entries that are the same money.
import type { Account, Entry, PaymentMethod } from '../../model';
import { CATEGORY_IDS, isTransferCategory } from '../default-categories';
import { combine, scaledParts } from './combine';
import { asSaid, filerOf, type Filer, type Filing } from './filing';
import { hasGuessedDay } from './matching/claims';
import { isOnPaper, isPayout } from './matching/clues';
import { NONE } from './sides';
import type { Claim, LedgerRow, Line, Match } from './types';

/** All that a row depends on, besides the filer. It has a line, or an entry, or both. */
export interface RowInput extends Pick<LedgerRow, 'line' | 'portion' | 'entries' | 'matches'> {
  /** What the user said elsewhere of this money: of its payout, or of the sum that it is a part of. */
  passed: readonly Entry[];
  /** Set where the amount is not the line's: for a share of it, or before a fee. */
  amount_cents: number | null;
  /** The row whose money this one gives back. */
  reverses: LedgerRow | null;
}

export const unmatched = (line: Line | null, entries: readonly Entry[]): RowInput => ({
  line,
  entries,
  passed: NONE,
  matches: NONE,
  amount_cents: null,
  portion: null,
  reverses: null,
});

const PAID_BY: Record<Account['kind'], PaymentMethod> = {
  bank: 'bank',
  card: 'card',
  processor: 'other',
  cash: 'cash',
};
const PAID_ON_THE_SPOT: readonly PaymentMethod[] = ['cash', 'check', 'card'];

export const makesTransfer = ({ relation }: Match) => relation === 'move' || relation === 'payout';
const isTaxPayment = ({ relation }: Match) => relation === 'tax_payment';

/** The tax is on cash, and cash, a check or a card changes hands before the bank shows it. */
function dateOf(input: RowInput, line: Line): string {
  const [lead] = input.entries;
  if (!lead) return line.date;
  const insisted = input.entries.find(({ own_date }) => own_date);
  if (insisted) return insisted.date;

  const claim = input.matches.find(({ left }) => left.id === lead.id && left !== line)?.left;
  if (lead.kind === 'filing' || lead.date >= line.date || (claim && hasGuessedDay(claim as Claim)))
    return line.date;
  const wasEarlier =
    PAID_ON_THE_SPOT.includes(lead.payment_method) ||
    line.account.kind === 'card' ||
    isOnPaper(line) ||
    isPayout(line);
  return wasEarlier ? lead.date : line.date;
}

/** Sales tax is collected for the state, so it is no income unless the user filed it as such. */
function withSalesTax({ category_id, business_pct }: Filing, { cents, tax_cents }: Line) {
  const [amount, tax] = [Math.abs(cents), Math.abs(tax_cents)];
  if (tax === 0 || tax >= amount) return null;
  return [
    { category_id, business_pct, amount_cents: amount - tax },
    { category_id: CATEGORY_IDS.salesTax, business_pct: 100, amount_cents: tax },
  ];
}

function splitsOf(
  filing: Filing,
  line: Line | null,
  said: Entry | undefined,
  amount_cents: number,
) {
  const isOwnFiling = filing.filed_by === 'user' && said?.id === line?.id;
  const isTaxed = line && filing.type === 'income' && !isOwnFiling && !said?.converted;
  const splits = filing.splits?.length
    ? filing.splits
    : isTaxed
      ? withSalesTax(filing, line)
      : null;
  return splits && scaledParts(splits, amount_cents);
}

const isDeleted = (entry: Entry) => entry.deleted_at;
const hasOwnAmount = (entry: Entry) => entry.own_amount;

/** The bank's amount stands, unless the user has corrected it. */
export const amountOf = (line: Line, entries: readonly Entry[]) =>
  entries.find(hasOwnAmount)?.amount_cents ?? Math.abs(line.cents);

function rowOf(input: RowInput, filer: Filer): LedgerRow {
  const { line, entries, reverses } = input;
  const said = combine(entries, input.passed);
  const lead = entries[0] as Entry;
  const isMoved = input.matches.some(makesTransfer);
  const tax_payment_id = input.matches.find(isTaxPayment)?.left.id ?? null;
  const vendor = said?.vendor ?? (line?.name || null);
  const payer =
    vendor && (line ? line.cents > 0 : lead.type === 'income') ? filer.clientNamed(vendor) : null;

  const filing = line
    ? filer.file({
        line,
        said,
        isMoved,
        reverses,
        paysTax: tax_payment_id !== null,
        isFromClient: payer !== null,
      })
    : asSaid(said ?? lead);
  const amount_cents = input.amount_cents ?? (line ? amountOf(line, entries) : lead.amount_cents);
  const transfer =
    isTransferCategory(filing.category_id) &&
    !filing.splits?.some((part) => !isTransferCategory(part.category_id));
  const namedClient = filing.type === 'income' && !transfer ? (reverses?.client_id ?? payer) : null;
  const paidBy = said?.payment_method ?? 'other';

  return {
    id: lead?.id ?? line?.id,
    type: filing.type,
    refund: filing.refund,
    amount_cents,
    date: line ? dateOf(input, line) : lead.date,
    category_id: filing.category_id,
    business_pct: said && said.business_pct !== 100 ? said.business_pct : filing.business_pct,
    splits: splitsOf(filing, line, said, amount_cents),
    reviewed: filing.filed_by !== null,
    filed_by: filing.filed_by,
    rule_id: filing.rule_id,
    transfer,
    vendor,
    client_id: isMoved ? null : (said?.client_id ?? namedClient),
    invoice_id: isMoved ? null : (said?.invoice_id ?? null),
    tax_payment_id,
    payment_method: line && paidBy === 'other' ? PAID_BY[line.account.kind] : paidBy,
    note: said?.note ?? null,
    items: said?.items ?? null,
    receipt_id: said?.receipt_id ?? null,
    deleted_at: entries.find(isDeleted)?.deleted_at ?? null,
    line,
    portion: input.portion,
    entries,
    matches: input.matches,
  };
}

/** The row that an entry makes where nothing else is in the books. */
export const rowAlone = (entry: Entry) =>
  rowOf(unmatched(null, [entry]), filerOf({ rules: [], categories: [], clients: [] }));

export const sameItems = <Item>(one: readonly Item[], other: readonly Item[]) =>
  one === other ||
  (one.length === other.length && one.every((item, index) => item === other[index]));

const sameInput = (one: RowInput, other: RowInput) =>
  one.line === other.line &&
  one.amount_cents === other.amount_cents &&
  one.portion === other.portion &&
  one.reverses === other.reverses &&
  sameItems(one.entries, other.entries) &&
  sameItems(one.passed, other.passed) &&
  sameItems(one.matches, other.matches);

/** A row stays the same object for as long as its input stays the same. */
export interface RowMaker {
  of(input: RowInput): LedgerRow;
  /** The quick way to most rows: a line, with its filing if it has one, or an entry. */
  ofUnmatched(line: Line | null, entry: Entry | undefined): LedgerRow;
}

export function rowMaker(filer: Filer): RowMaker {
  const made = new Map<string | undefined, { input: RowInput; row: LedgerRow }>();
  const plain = new Map<Entry | Line | null, LedgerRow>();
  return {
    of(input) {
      const id = (input.entries[0] ?? input.line)?.id;
      const last = made.get(id);
      if (last && sameInput(last.input, input)) return last.row;
      const row = rowOf(input, filer);
      made.set(id, { input, row });
      return row;
    },
    ofUnmatched(line, entry) {
      const last = plain.get(entry ?? line);
      if (last?.line === line) return last;
      const row = rowOf(unmatched(line, entry ? [entry] : NONE), filer);
      plain.set(entry ?? line, row);
      return row;
    },
  };
}
