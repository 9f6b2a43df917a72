import type { TextFragment } from './lines';
import { readPdfText } from '../pdf';

/** Taller than any page, so that each page lies below the one before it. */
const PAGE_POINTS = 20_000;

/** A PDF's text, for `parseReceipt`. A scan has none. Throws a `FileError` if it cannot be opened. */
export const fragmentsOfPdf = async (bytes: Uint8Array): Promise<TextFragment[]> =>
  (await readPdfText(bytes)).flatMap((pieces, page) =>
    pieces.map(({ text, left, right, baseline, size }) => ({
      text,
      box: { x: left, y: page * PAGE_POINTS + baseline - size, width: right - left, height: size },
    })),
  );
