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

export const cellsOf = <Row extends Cells>(row: Row | { strong: Row }) =>
  'strong' in row ? row.strong : row;

/** For each percent of a column's width, this much markup is sure to fit on one page. */
const FITTING_CHARACTERS = 5;

/** pdfmake loses a row that it may not break and that is taller than a page. */
const rowsFitAPage = ({ columns, rows }: TableContent) =>
  columns.every(({ width }, index) =>
    rows.every((row) => html`${cellsOf(row)[index]}`.markup.length <= FITTING_CHARACTERS * width),
  );

/** Starts on a new page rather than be divided. Only for what is surely shorter than a page. */
export const keptTogether = (content: HtmlValue) =>
  html`<div class="together" data-pdfmake="${JSON.stringify({ unbreakable: true })}">
    ${content}
  </div>`;

/** A table whose header repeats on every page. */
export function pdfTable({ columns, rows, plain }: TableContent): Html {
  const hasHeader = columns.some((column) => column.label);
  const layout = plain ? 'plain' : 'ruled';
  const forPdfmake = JSON.stringify({
    layout,
    widths: columns.map(({ width }) => `${width}%`),
    headerRows: hasHeader ? 1 : 0,
    dontBreakRows: rowsFitAPage({ columns, rows }),
  });
  const header = columns.map(({ label, align }) => html`<th class="${align}">${label}</th>`);
  const body = rows.map((row) => {
    const cells = cellsOf(row);
    return html`<tr class="${'strong' in row && 'strong'}">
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
