import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE } from '@bookkeeping/core/documents';

const { width, height, margin } = PAGE;

/** Turns a `pdfPage` into a PDF file's bytes. */
export async function renderPdf(page: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html: page,
    width,
    height,
    // Android would print at the font size that the user has set for the phone.
    textZoom: 100,
    // iOS takes its margins from here, and Android from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
