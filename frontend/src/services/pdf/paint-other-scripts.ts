import {
  BODY_STYLE,
  CELL_PADDING,
  CLASS_STYLES,
  PAGE,
  TAG_STYLES,
} from '@bookkeeping/core/documents';
import { fitsPdfFont } from '@bookkeeping/core/documents/pdf';

const BLOCKS = 'h1, h2, h3, p, th, td';
const PIXELS_PER_POINT = 4;
const LINE_HEIGHT = 1.35;
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z]*[\u0590-\u08ff]/;

/**
 * Replaces each paragraph or cell that pdfmake's font cannot show, such as Chinese or Arabic, with
 * pictures of its lines, drawn in the browser's own fonts.
 */
export function paintOtherScripts(body: HTMLElement): void {
  for (const block of body.querySelectorAll(BLOCKS)) {
    if (fitsPdfFont(block.textContent) || block.querySelector(BLOCKS)) continue;

    for (const lineBreak of block.querySelectorAll('br')) lineBreak.replaceWith('\n');
    const pen = penFor(block);
    const lines = block.textContent.split('\n').flatMap((text) => wrap(text, pen, widthOf(block)));
    block.replaceChildren(...lines.map((line) => pictureOf(line, pen, body.ownerDocument)));
  }
}

type Pen = ReturnType<typeof penFor>;

function penFor(block: Element) {
  const classes = [...(block.parentElement?.classList ?? []), ...block.classList];
  const { fontSize, color, bold } = [
    TAG_STYLES[block.localName],
    ...classes.map((name) => CLASS_STYLES[name]),
  ].reduce<typeof BODY_STYLE & { bold?: boolean }>((style, more) => Object.assign(style, more), {
    ...BODY_STYLE,
  });
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('This browser cannot draw the PDF.');

  const font = `${bold ? 600 : 400} ${fontSize}px system-ui, sans-serif`;
  context.font = font;
  const direction = STARTS_RIGHT_TO_LEFT.test(block.textContent) ? 'rtl' : 'ltr';
  return { context, font, fontSize, color, direction } as const;
}

function widthOf(block: Element): number {
  const cell = block.closest<HTMLTableCellElement>('th, td');
  const table = cell?.closest('table');
  if (!cell || !table) return PAGE.width - 2 * PAGE.margin;

  const percent = parseFloat(
    table.querySelectorAll('col')[cell.cellIndex]?.getAttribute('width') ?? '100',
  );
  return (widthOf(table) * percent) / 100 - 2 * CELL_PADDING;
}

function wrap(text: string, { context }: Pen, width: number): string[] {
  const fits = (line: string) => context.measureText(line.trimEnd()).width <= width;
  const pieces = [...new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text)].flatMap(
    ({ segment }) => (fits(segment) ? [segment] : [...segment]),
  );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (fits(line + piece)) {
      line += piece;
    } else {
      lines.push(line);
      line = piece;
    }
  }
  return [...lines, line];
}

function pictureOf(line: string, pen: Pen, page: Document): HTMLImageElement {
  const { context, font, fontSize, color, direction } = pen;
  const width = Math.ceil(context.measureText(line).width) + 1;
  const height = fontSize * LINE_HEIGHT;

  // Sizing a canvas clears it and resets its pen.
  context.canvas.width = width * PIXELS_PER_POINT;
  context.canvas.height = height * PIXELS_PER_POINT;
  Object.assign(context, { font, direction, fillStyle: color, textAlign: 'left' });
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.fillText(line, 0, fontSize);

  const picture = page.createElement('img');
  picture.src = context.canvas.toDataURL();
  picture.dataset.pdfmake = JSON.stringify({ width });
  return picture;
}
