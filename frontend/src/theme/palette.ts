/** Every colour of the app, as `[light, dark]`. Each name is also a Tailwind colour. */
const COLORS = {
  page: ['#F8FAFC', '#0B1120'],
  card: ['#FFFFFF', '#151D2E'],
  sunken: ['#F1F5F9', '#1F293D'],
  thumb: ['#FFFFFF', '#364361'],
  line: ['#E5E7EB', '#2B364B'],
  scrim: ['#0F172A73', '#000000A6'],

  ink: ['#111827', '#F1F5F9'],
  label: ['#334155', '#CBD5E1'],
  muted: ['#5B6B82', '#9AA8BD'],
  faint: ['#94A3B8', '#64748B'],

  brand: ['#486DE1', '#486DE1'],
  'brand-pressed': ['#3559C7', '#3559C7'],
  'brand-ink': ['#3559C7', '#9DB3F7'],
  'brand-tint': ['#DCE6FF', '#222F5A'],
  selected: ['#E8EEFF', '#1C2748'],
  'on-brand': ['#FFFFFF', '#FFFFFF'],

  positive: ['#15803D', '#5EDB8D'],
  'positive-tint': ['#DCFCE7', '#12301F'],
  negative: ['#C81E1E', '#FB9494'],
  'negative-tint': ['#FEF2F2', '#3A1A1E'],
  danger: ['#DC2626', '#DC2626'],
  caution: ['#F4B942', '#F4B942'],
  'caution-ink': ['#8A4B0B', '#F8D27E'],
  'caution-tint': ['#FEF5DC', '#35290F'],

  'series-1': ['#486DE1', '#6B8BEA'],
  'series-2': ['#6B8BEA', '#8FA7F0'],
  'series-3': ['#8FA7F0', '#B8C7F5'],
  'series-4': ['#B8C7F5', '#DCE6FF'],
  'series-rest': ['#94A3B8', '#64748B'],
} as const;

export type ColorName = keyof typeof COLORS;
export type Palette = Record<ColorName, string>;

const paletteOf = (scheme: 0 | 1) =>
  Object.fromEntries(Object.entries(COLORS).map(([name, pair]) => [name, pair[scheme]])) as Palette;

export const LIGHT = paletteOf(0);
export const DARK = paletteOf(1);

export const CARD_SHADOW = { boxShadow: '0 3px 10px rgba(17, 24, 39, 0.04)' };
export const FLOATING_SHADOW = { boxShadow: '0 10px 30px rgba(17, 24, 39, 0.18)' };

/** From this width the tabs become a sidebar and sheets become dialogs. */
export const WIDE_FROM = 768;
/** From this width a screen has room for columns beside the sidebar. */
export const COLUMNS_FROM = 1024;
