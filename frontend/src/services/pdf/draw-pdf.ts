import htmlToPdfmake from 'html-to-pdfmake';
import pdfmake from 'pdfmake/build/pdfmake';
import fonts from 'pdfmake/build/vfs_fonts';
import type { Content } from 'pdfmake/interfaces';

import {
  HTML_TO_PDFMAKE_OPTIONS,
  PDFMAKE_TABLE_LAYOUTS,
  pdfmakeDefinition,
} from '@bookkeeping/core/documents';

import { paintOtherScripts } from './paint-other-scripts';

pdfmake.addVirtualFileSystem(fonts);
pdfmake.setTableLayouts(PDFMAKE_TABLE_LAYOUTS);
pdfmake.setUrlAccessPolicy(() => false);

export async function drawPdf(page: string): Promise<Uint8Array> {
  // The style sheet and its policy are for print engines; pdfmake has the same look as data.
  const markup = page.replace(/<style>.*?<\/style>|<meta [^>]*>/g, '');
  const { title, body } = new DOMParser().parseFromString(markup, 'text/html');
  paintOtherScripts(body);

  const content = htmlToPdfmake(body.innerHTML, HTML_TO_PDFMAKE_OPTIONS) as Content;
  return new Uint8Array(await pdfmake.createPdf(pdfmakeDefinition(title, content)).getBuffer());
}
