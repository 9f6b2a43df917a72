import { drawPdf } from '@bookkeeping/core/documents/pdf';

import { paintOtherScripts } from './paint-other-scripts';

export function drawPage(page: string): Promise<Uint8Array> {
  // The style sheet and its policy are for print engines; pdfmake has the same look as data.
  const markup = page.replace(/<style>.*?<\/style>|<meta [^>]*>/g, '');
  const { title, body } = new DOMParser().parseFromString(markup, 'text/html');
  paintOtherScripts(body);
  return drawPdf(title, body.innerHTML, window);
}
