import { doubtfulFields, type ParsedReceipt } from './parse';
import { findPayee, knownPayees, type EntryFormValues, type RowBooks } from '../../books';
import { plainAmount } from '../../model';

export interface ReceiptImage {
  id: string;
  image_key: string;
}

export const receiptRow = ({ text, fields, confidence }: ParsedReceipt, image: ReceiptImage) => ({
  ...image,
  ocr_text: text,
  parsed_json: fields,
  confidence,
});

/** What the entry form starts with after a scan, and which of its fields to highlight. */
export function scannedEntry(
  receipt: ParsedReceipt,
  image: ReceiptImage,
  books: RowBooks<'clients' | 'categories'>,
): { values: Partial<EntryFormValues>; doubtful: (keyof EntryFormValues)[] } {
  const { fields } = receipt;
  const new_receipt = receiptRow(receipt, image);
  if (!fields) return { values: { new_receipt }, doubtful: [] };

  const { date, amount_cents, vendor, items, payment_method, refund } = fields;
  const last = findPayee(knownPayees(books, 'expense'), vendor ?? '')?.last;
  return {
    values: {
      new_receipt,
      payment_method,
      refund,
      amount: amount_cents ? plainAmount(amount_cents) : '',
      vendor: vendor ?? '',
      items: items ?? '',
      ...(date && { date }),
      ...(last && { category_id: last.category_id, business_pct: String(last.business_pct) }),
    },
    doubtful: doubtfulFields(receipt).map((name) => (name === 'amount_cents' ? 'amount' : name)),
  };
}
