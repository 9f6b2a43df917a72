// Format 1 made an entry of each imported line, and stored its matches by overwriting entries. Each row
// is converted by itself, and counts afterwards exactly as it did.
import { accountIdOf } from '../../books/accounts/account-id';
import { CATEGORY_IDS, isTransferCategory } from '../../books/default-categories';
import { taxAgencyOf } from '../../books/names/tax-agency';
import {
  derivedId,
  field,
  incomeEntryId,
  partsOf,
  signedCents,
  UNDONE_AT,
  type Entry,
  type HeldLine,
  type Import,
  type Invoice,
} from '../../model';

/** What an entry kept of the statement that listed it. */
interface Origin {
  import_id: string;
  /** The entry was in the books before the statement. */
  matched?: boolean;
  /** The statement's day for such an entry, and how much less it showed. */
  day?: string;
  fee_cents?: number;
  label?: string;
  processor?: string;
  /** The categories that a payout gave up to become a transfer. */
  former_category_id?: string;
  former_split_ids?: string[];
  /** The same for one side of a move, with the import that had the other. */
  paired?: { import_id: string; category_id: string };
}

interface Mapping {
  /** "bank", "card" or a processor's name. */
  source: string;
  columns: Record<string, number>;
  date_order: string;
  flip_signs: boolean;
}

const UNDONE_REV = /-undo$/;
const UNKNOWN_PROCESSOR = 'Other processor';

function gaveWay(entry: Entry, origin: Origin): HeldLine['gave_way'] {
  const { paired, former_category_id, former_split_ids, processor = '' } = origin;
  if (!partsOf(entry).every(({ category_id }) => isTransferCategory(category_id))) return undefined;
  if (former_category_id)
    return { to: processor, category_ids: former_split_ids ?? [former_category_id] };
  return paired && { to: paired.import_id, category_ids: [paired.category_id] };
}

function readingOf({ category_id, refund }: Entry, text: string): HeldLine['reads_as'] {
  if (isTransferCategory(category_id)) return 'transfer';
  if (category_id === CATEGORY_IDS.fees) return 'fee';
  if (category_id === CATEGORY_IDS.personalExpense && taxAgencyOf(text)) return 'tax';
  return refund ? 'refund' : null;
}

function lineOf(entry: Entry, origin: Origin, key: string, isFiling: boolean): HeldLine {
  // An imported entry's note began with the bank's text. A matched one's is the user's own.
  const [text = ''] = origin.matched ? [] : (entry.note ?? '').split('\n', 1);
  const gave_way = gaveWay(entry, origin);
  return {
    id: isFiling ? entry.id : derivedId('converted line', entry.id),
    key,
    import_id: origin.import_id,
    date: origin.day ?? entry.date,
    cents: signedCents(entry) - (origin.fee_cents ?? 0),
    text: (text || (origin.processor ?? '')).slice(0, field.TEXT_LIMITS.line),
    name: entry.vendor ?? '',
    label: origin.label ?? '',
    reads_as: gave_way ? null : readingOf(entry, text),
    ...(gave_way && { gave_way }),
  };
}

const wasMadeByMarkPaid = ({ id, invoice_id }: Entry) =>
  invoice_id !== null &&
  [invoice_id, incomeEntryId(invoice_id)].some((cause) => id === incomeEntryId(cause));

/** Format 1 could only file these as personal, so review has yet to ask what each one pays for. */
const paysStateTax = ({ cents, reads_as, text }: HeldLine) =>
  cents < 0 && reads_as === 'tax' && taxAgencyOf(text)?.level === 'state';

export function convertEntry({ origin: sent, ...entry }: Entry & Record<string, unknown>): Entry {
  // A script's new row states no kind either, but nothing has counted it yet.
  const converted = Boolean(entry.rev ?? entry.created_at);
  // The database keeps the old field in the new one's column.
  const origin = (sent ?? entry.line) as Origin | null;
  const plain: Entry = { ...entry, converted, line: null };
  if (entry.deleted_at && UNDONE_REV.test(entry.rev ?? ''))
    return { ...plain, deleted_at: UNDONE_AT };
  if (!entry.import_key) return wasMadeByMarkPaid(entry) ? { ...plain, kind: 'payment' } : plain;
  if (!origin) return plain;

  // Undoing its import left an entry that it had only matched, or that paid an invoice.
  const isFiling = !origin.matched && !entry.invoice_id;
  const line = lineOf(entry, origin, entry.import_key, isFiling);
  return {
    ...plain,
    kind: isFiling ? 'filing' : 'typed',
    reviewed: entry.reviewed && !paysStateTax(line),
    own_amount: true,
    own_date: true,
    converted: true,
    line,
  };
}

export function convertImport({ also_lists: _, ...row }: Import & Record<string, unknown>): Import {
  const { source, date_order, flip_signs } = row.mapping as Mapping;
  const kind = source === 'bank' || source === 'card' ? source : 'processor';
  return {
    ...row,
    account_id: accountIdOf(row.account),
    account_kind: kind,
    processor: kind === 'processor' && source !== UNKNOWN_PROCESSOR ? source : null,
    mapping: { kind, date_order, flip_signs },
    // An import that was undone before holds nothing, even if one of its entries outlived it.
    converted: !row.deleted_at,
  };
}

/** An invoice named its one payment, where each payment now only names its invoice. */
export const convertInvoice = ({
  income_entry_id: _,
  ...row
}: Invoice & Record<string, unknown>): Invoice => row;
