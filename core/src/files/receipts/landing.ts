// Where one of several receipts goes, with nobody asked.
import { doubtfulFields, type ParsedReceipt } from './parse';
import { receiptRow, type ReceiptImage } from './scanned-entry';
import {
  addToRow,
  CATEGORY_IDS,
  findLookalike,
  findPayee,
  isPersonalCategory,
  knownPayees,
  type LedgerBooks,
} from '../../books';
import { byId, entrySchema, NO_ROW_YET, yearOf, type Changes } from '../../model';

export const LANDING_TABLES = ['categories', 'clients', 'invoices', 'receipts'] as const;
type LandingBooks = LedgerBooks<(typeof LANDING_TABLES)[number]>;

export interface Landing {
  /** The receipt's id in the books, which is an earlier one's if it was scanned before. */
  receipt_id: string;
  /** None for a receipt that was scanned before. */
  changes?: Changes;
}

const DECIDING_FIELDS = ['amount_cents', 'date', 'vendor'];

/** A receipt is kept for the business, so a vendor's personal purchases say nothing of it. */
function usualFiling(books: LandingBooks, vendor: string | null) {
  const last = findPayee(knownPayees(books, 'expense'), vendor ?? '')?.last;
  if (!last || isPersonalCategory(last.category_id)) return {};
  return { category_id: last.category_id, business_pct: last.business_pct, reviewed: true };
}

/**
 * Puts a receipt on the row that it surely belongs to, or makes it an expense if it was surely read
 * and is like no row. Gives nothing for one that the user must check.
 */
export function landReceipt(
  books: LandingBooks,
  receipt: ParsedReceipt,
  image: ReceiptImage,
  newId: () => string,
): Landing | undefined {
  const { fields, text } = receipt;
  const unfiled = {
    type: 'expense',
    category_id: CATEGORY_IDS.uncategorizedExpense,
    reviewed: false,
  };
  const draft = entrySchema.safeParse({
    ...NO_ROW_YET,
    ...fields,
    ...unfiled,
    id: newId(),
    receipt_id: image.id,
  }).data;
  if (!draft) return undefined;

  const receipts = byId(books.receipts);
  const alike = books.ledger.rows
    .flatMap(({ receipt_id }) => receipts.get(receipt_id ?? '') ?? [])
    .filter(({ parsed_json }) => {
      const read = parsed_json as ParsedReceipt['fields'];
      return read?.date === draft.date && read.amount_cents === draft.amount_cents;
    });
  const repeat = alike.find(({ ocr_text }) => ocr_text === text);
  // Another photo of one receipt reads a little differently, and so does a second, equal purchase.
  if (alike.length > 0) return repeat && { receipt_id: repeat.id };

  const landed = (changes: Changes) => ({
    receipt_id: image.id,
    changes: { ...changes, receipts: [receiptRow(receipt, image)] },
  });
  const filed = { ...draft, ...usualFiling(books, draft.vendor) };
  const lookalike = findLookalike(books, draft);
  if (!lookalike) {
    const isSure = !doubtfulFields(receipt).some((name) => DECIDING_FIELDS.includes(name));
    return isSure ? landed({ entries: [filed] }) : undefined;
  }

  // A row that agrees in amount, name and day bears out even what was hard to read.
  const { row, doubt } = lookalike;
  const agrees =
    (doubt === null || doubt === 'recorded_twice') && yearOf(row.date) === yearOf(draft.date);
  return agrees && !row.receipt_id
    ? landed(addToRow(row, row.reviewed ? draft : filed))
    : undefined;
}
