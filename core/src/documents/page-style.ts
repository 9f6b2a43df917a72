// The look of every document, in points. Browsers get it as CSS and pdfmake takes it as it is.

export const PAGE = { width: 612, height: 792, margin: 48 } as const;

/** The page's width on a screen, in pixels. */
export const PREVIEW_WIDTH = (PAGE.width * 4) / 3;

export const COLORS = {
  ink: '#111827',
  muted: '#5b6779',
  brand: '#3559c7',
  line: '#e5e7eb',
  sunken: '#f1f5f9',
} as const;

export const CELL_PADDING = 6;

export interface TextStyle {
  fontSize?: number;
  bold?: boolean;
  color?: string;
  fillColor?: string;
  alignment?: 'right';
  /** Left, top, right, bottom. */
  margin?: [number, number, number, number];
}

export const BODY_STYLE = { fontSize: 10, color: COLORS.ink } satisfies TextStyle;

export const TAG_STYLES: Record<string, TextStyle> = {
  h1: { fontSize: 22, bold: true, margin: [0, 0, 0, 4] },
  h2: { fontSize: 13, bold: true, margin: [0, 12, 0, 6] },
  h3: { fontSize: 8, bold: true, color: COLORS.muted, margin: [0, 8, 0, 3] },
  p: { margin: [0, 0, 0, 4] },
  a: { color: COLORS.brand },
  table: { margin: [0, 6, 0, 10] },
  th: { fontSize: 9, bold: true, color: COLORS.muted, fillColor: COLORS.sunken },
};

export const CLASS_STYLES: Record<string, TextStyle> = {
  muted: { color: COLORS.muted },
  strong: { bold: true },
  large: { fontSize: 13, bold: true },
  right: { alignment: 'right' },
};

function cssRule(selector: string, style: TextStyle): string {
  const [left, top, right, bottom] = style.margin ?? [];
  const declarations = [
    style.fontSize && `font-size:${style.fontSize}pt`,
    style.bold && 'font-weight:600',
    style.color && `color:${style.color}`,
    style.fillColor && `background:${style.fillColor}`,
    style.alignment && `text-align:${style.alignment}`,
    style.margin && `margin:${top}pt ${right}pt ${bottom}pt ${left}pt`,
  ];
  return `${selector}{${declarations.filter(Boolean).join(';')}}`;
}

export const PAGE_CSS = [
  `@page{size:letter;margin:${PAGE.margin}pt}`,
  'body{font-family:system-ui,sans-serif;line-height:1.3;overflow-wrap:anywhere;print-color-adjust:exact;-webkit-print-color-adjust:exact}',
  `html{background:white}body{margin:${PAGE.margin}pt}@media print{body{margin:0}}`,
  'table{width:100%;table-layout:fixed;border-collapse:collapse}',
  'tr,.together{break-inside:avoid}th{text-align:left}td{padding:0;vertical-align:top}',
  `.ruled th,.ruled td{padding:${CELL_PADDING}pt;border-bottom:0.5pt solid ${COLORS.line}}`,
  'img{max-width:160pt;max-height:56pt}',
  cssRule('body', BODY_STYLE),
  ...Object.entries(TAG_STYLES).map(([tag, style]) => cssRule(tag, style)),
  ...Object.entries(CLASS_STYLES).map(([name, style]) => cssRule(`.${name}`, style)),
].join('');
