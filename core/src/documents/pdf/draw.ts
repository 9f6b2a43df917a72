import htmlToPdfmake, { type Options } from 'html-to-pdfmake';
// The browser's build carries its own fonts, so it also works in the bundled backend.
import pdfmake from 'pdfmake/build/pdfmake.js';
import fonts from 'pdfmake/build/vfs_fonts.js';
import type { Content } from 'pdfmake/interfaces';

import { BODY_STYLE, CELL_PADDING, CLASS_STYLES, COLORS, PAGE, TAG_STYLES } from '../page-style';

const tableLayout = (padding: number, ruleWidth: number) => ({
  hLineWidth: (index: number) => (index === 0 ? 0 : ruleWidth),
  hLineColor: () => COLORS.line,
  vLineWidth: () => 0,
  paddingLeft: () => padding,
  paddingRight: () => padding,
  paddingTop: () => padding,
  paddingBottom: () => padding,
});

pdfmake.addVirtualFileSystem(fonts);
pdfmake.setTableLayouts({ ruled: tableLayout(CELL_PADDING, 0.5), plain: tableLayout(0, 0) });
pdfmake.setUrlAccessPolicy(() => false);
// This build has no setter for it, yet warns on Node while it is unset.
Object.assign(pdfmake, { localAccessPolicy: () => false });

const footer = (page: number, pages: number): Content => ({
  text: pages > 1 ? `Page ${page} of ${pages}` : '',
  alignment: 'center',
  fontSize: 8,
  color: COLORS.muted,
  marginTop: 14,
});

interface Block {
  margin?: number[];
}

/** pdfmake starts an empty page for a last margin that does not fit. */
function withoutLastMargin(blocks: Block[]): Content {
  const last = blocks.at(-1);
  if (last?.margin) last.margin = [...last.margin.slice(0, 3), 0];
  return blocks as Content;
}

/** `window` is the browser's, or anything else that has a `DOMParser`. */
export async function drawPdf(
  title: string,
  markup: string,
  window: Options['window'],
): Promise<Uint8Array> {
  const options = { window, defaultStyles: TAG_STYLES, removeTagClasses: true };
  const pdf = pdfmake.createPdf({
    info: { title },
    pageSize: { width: PAGE.width, height: PAGE.height },
    pageMargins: PAGE.margin,
    defaultStyle: { ...BODY_STYLE, lineHeight: 1.1 },
    styles: CLASS_STYLES,
    content: withoutLastMargin(htmlToPdfmake(markup, options) as Block[]),
    footer,
  });
  return new Uint8Array(await pdf.getBuffer());
}
