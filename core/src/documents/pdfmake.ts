// What pdfmake and html-to-pdfmake need in order to draw a `pdfPage` where no print engine is at hand.
import { BODY_STYLE, CELL_PADDING, CLASS_STYLES, COLORS, PAGE, TAG_STYLES } from './page-style';

export const HTML_TO_PDFMAKE_OPTIONS = { defaultStyles: TAG_STYLES, removeTagClasses: true };

const tableLayout = (padding: number, ruleWidth: number) => ({
  hLineWidth: (index: number) => (index === 0 ? 0 : ruleWidth),
  hLineColor: () => COLORS.line,
  vLineWidth: () => 0,
  paddingLeft: () => padding,
  paddingRight: () => padding,
  paddingTop: () => padding,
  paddingBottom: () => padding,
});

export const PDFMAKE_TABLE_LAYOUTS = {
  ruled: tableLayout(CELL_PADDING, 0.5),
  plain: tableLayout(0, 0),
};

export const pdfmakeDefinition = <Content>(title: string, content: Content) => ({
  info: { title },
  pageSize: { width: PAGE.width, height: PAGE.height },
  pageMargins: PAGE.margin,
  defaultStyle: { ...BODY_STYLE, lineHeight: 1.1 },
  styles: CLASS_STYLES,
  content,
  footer: (page: number, pages: number) => ({
    text: pages > 1 ? `Page ${page} of ${pages}` : '',
    alignment: 'center' as const,
    fontSize: 8,
    color: COLORS.muted,
    marginTop: 14,
  }),
});

// pdfmake's font has most Latin, Greek and Cyrillic letters, and draws a box for anything else.
const OUTSIDE_FONT =
  /[^\s -~\xa0-\u017f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u02bc\u0386\u0388-\u03ce\u0400-\u0486\u0488-\u0513\u1ea0-\u1ef9\u2010\u2011\u2013-\u2015\u2018-\u201e\u2020-\u2022\u2026\u20ac\u2116\u2122\u2212\u2248\u2264\u2265]/;

export const fitsPdfmakeFont = (text: string) => !OUTSIDE_FONT.test(text);
