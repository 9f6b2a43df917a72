// pdfmake's font has most Latin, Greek and Cyrillic letters, and draws a box for anything else.
const OUTSIDE_FONT =
  /[^\s -~\xa0-\u017f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u02bc\u0386\u0388-\u03ce\u0400-\u0486\u0488-\u0513\u1ea0-\u1ef9\u2010\u2011\u2013-\u2015\u2018-\u201e\u2020-\u2022\u2026\u20ac\u2116\u2122\u2212\u2248\u2264\u2265]/;

export const fitsPdfFont = (text: string) => !OUTSIDE_FONT.test(text);
