import type { receiptFileOf } from '@/features/entry-editor';
import { withKey, type NewPhoto } from '@/providers/use-new-photo';
import { newId } from '@/services/ids';
import { recognizeText } from '@/services/text-recognition';
import { knownPayees, type RowBooks } from '@bookkeeping/core/books';
import { loadVendors } from '@bookkeeping/core/books/vendors';
import {
  fragmentsOfPdf,
  parseReceipt,
  PDF_TYPE,
  type ParsedReceipt,
  type ReceiptImage,
} from '@bookkeeping/core/files/receipts';
import type { Day } from '@bookkeeping/core/model';

export type ReceiptFile = Awaited<ReturnType<typeof receiptFileOf>>;

export interface Scanned {
  photo: NewPhoto;
  image: ReceiptImage;
  receipt: ParsedReceipt;
  /** Why its text could not be read. */
  failure?: string;
}

/** From a photo or a PDF to what it says. Whether or not it can be read, the file is kept. */
export async function readReceipt(
  file: ReceiptFile,
  books: RowBooks<'clients' | 'categories'>,
  today: Day,
  options: Parameters<typeof recognizeText>[1],
): Promise<Scanned> {
  const reading =
    file.type === PDF_TYPE ? fragmentsOfPdf(file.bytes) : recognizeText(file, options);
  const { fragments, failure } = await reading.then(
    (found) => ({ fragments: found, failure: undefined }),
    (error: Error) => ({ fragments: [], failure: error.message }),
  );
  // Without the brands, a receipt is still read.
  const vendors = await loadVendors().catch(() => undefined);
  const own = knownPayees(books, 'expense').map(({ name }) => name);
  const photo = withKey(file);
  return {
    photo,
    image: { id: newId(), image_key: photo.key },
    receipt: parseReceipt(fragments, today, { vendors, own }),
    failure,
  };
}
