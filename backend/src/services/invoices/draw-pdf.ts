import htmlToPdfmake from 'html-to-pdfmake';
import { DOMParser } from 'linkedom';
// The browser's build carries its own fonts, so it still works once the backend is bundled.
import pdfmake from 'pdfmake/build/pdfmake.js';
import fonts from 'pdfmake/build/vfs_fonts.js';
import type { Content } from 'pdfmake/interfaces';

import {
  fitsPdfmakeFont,
  HTML_TO_PDFMAKE_OPTIONS,
  PDFMAKE_TABLE_LAYOUTS,
  pdfmakeDefinition,
} from '@bookkeeping/core/documents';

pdfmake.addVirtualFileSystem(fonts);
pdfmake.setTableLayouts(PDFMAKE_TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);
// This build has no setter for it, yet warns on Node while it is unset.
Object.assign(pdfmake, { localAccessPolicy: () => false });

/** Gives null for a page with letters that the font lacks, since they would print as boxes. */
export async function drawPdf(title: string, page: string): Promise<Buffer | null> {
  if (!fitsPdfmakeFont(page)) return null;
  const content = htmlToPdfmake(page, { ...HTML_TO_PDFMAKE_OPTIONS, window: { DOMParser } });
  return Buffer.from(
    await pdfmake.createPdf(pdfmakeDefinition(title, content as Content)).getBuffer(),
  );
}
