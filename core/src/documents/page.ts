import { html, type Html, type HtmlValue } from './html';
import { PAGE_CSS, PREVIEW_WIDTH } from './page-style';

/** A document that loads nothing and runs nothing, whoever opens it. */
const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const SPACE_AROUND_BLOCKS = / ?(<\/?(?:body|br|col\w*|div|h\d|img|p|t\w+)\b[^>]*>) ?/g;

export interface Column {
  /** A table with no labels has no header row. */
  label?: string;
  /** A percentage of the page's width. */
  width: number;
  align?: 'right';
}

type Cells = readonly HtmlValue[];

export interface TableContent {
  columns: readonly Column[];
  /** `{ strong: cells }` is a row in bold, such as a total. */
  rows: readonly (Cells | { strong: Cells })[];
  /** Without rules and padding, to set things side by side. */
  plain?: boolean;
}

/** A table whose header repeats on every page. */
export function pdfTable({ columns, rows, plain }: TableContent): Html {
  const hasHeader = columns.some((column) => column.label);
  const layout = plain ? 'plain' : 'ruled';
  const forPdfmake = JSON.stringify({
    layout,
    widths: columns.map(({ width }) => `${width}%`),
    headerRows: hasHeader ? 1 : 0,
  });
  const header = columns.map(({ label, align }) => html`<th class="${align}">${label}</th>`);
  const body = rows.map((row) => {
    const [cells, weight] = 'strong' in row ? [row.strong, 'strong'] : [row, ''];
    return html`<tr class="${weight}">
      ${columns.map(({ align }, index) => html`<td class="${align}">${cells[index]}</td>`)}
    </tr>`;
  });

  // prettier-ignore
  return html`<table class="${layout}" data-pdfmake="${forPdfmake}">
    <colgroup>${columns.map(({ width }) => html`<col width="${width}%" />`)}</colgroup>
    ${hasHeader && html`<thead><tr>${header}</tr></thead>`}
    <tbody>${body}</tbody>
  </table>`;
}

/**
 * A whole US Letter document. Its body may use h1 to h3, p, a, b, br, `pdfTable`, images as data
 * addresses, and the classes muted, strong, large and right.
 */
export function pdfPage({ title, body }: { title: string; body: HtmlValue }): string {
  // prettier-ignore
  const page = html`<!doctype html><html lang="en"><head><meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}" />
    <meta name="viewport" content="width=${PREVIEW_WIDTH}" />
    <title>${title}</title><style>${PAGE_CSS}</style></head><body>${body}</body></html>`;

  // pdfmake would print a template's indentation as empty lines.
  return page.markup.normalize().replace(/\s+/g, ' ').replace(SPACE_AROUND_BLOCKS, '$1');
}
