import type { Line } from './lines';
import { repairWords, squash } from './words';
import { MAX_CENTS } from '../../model';

// The first pattern that fits a label decides what its amount is.
const ROLES = [
  [
    'aside',
    /saving|saved|points|(reward|card|account|remaining|new|previous|beginning|ending)bal|(total|number|no)(of)?(items?sold|qty|quantity|gal|volume)|taxable|nontax/,
  ],
  ['change', /(?<!oil|ex)change|cashback|^(cg|chg|chng)$/],
  [
    'subtotal',
    /s[uo]b.?t(ot|t|l$)|ubtot|^(net(total|sales?|amount)|(items?|merchandise)total)$|(before|pre|excl(uding)?)tax/,
  ],
  ['total', /(tot|amount|due).*(incl|with|after|plus)/],
  ['discount', /discount|coupon|promo|^disc$/],
  ['tax', /tax(?!i)|^(tx|txtl|vat|gst|hst)$/],
  [
    'extra',
    /tips?$|^tip|gratu|^grat|s(e?rv|vc)(ice)?(charge|chg|fee)|surcharge|(?<!cof|tof)fees?$|shipping|^delivery(charge)?$/,
  ],
  ['tender', /tend(ered|er)?$|received/],
  [
    'total',
    /t[oae]ta[li]|[ot]otl|^otal|^(tot|tl)$|ttl$|(amount|amt|bal|payment)due|^(balance|due)|topay$|^amount(paid|charged)$|^(fuel)?sale$|^(amount)?refund(ed|due|amount)?$/,
  ],
  [
    'tender',
    /cash(?!ier|ew|mere)|visa|master|amex|americanexpress|discover|debit|credit|^(card|atm|mc|paid|payment|check)|amount|^amt|paid$/,
  ],
] as const;

type Role = (typeof ROLES)[number][0] | 'suggestion' | 'item';

/** An amount of money on the receipt, and what it stands for. */
export interface Figure {
  role: Role;
  label: string;
  /** Never negative. */
  cents: number;
  negative: boolean;
  confidence: number;
  lineIndex: number;
}

// Exactly two decimals, so never gallons, a price per gallon, a rate or a date.
const AMOUNT =
  /(-\s?|\((?=[$\d,]+\.\d\d\)))?(?:\$\s?|(?<![\d.,]))(\d{1,3}(?:,\d{3})+|\d{1,6}|(?<![a-z]))(?: ?\. ?|,)(\d\d)(?!\d|\s?%|[./]\d)(-(?!\d))?/gi;
const TIP_GUIDE =
  /sugges|tip(guide|calc|table)|gratuity(guide|calc)|convenience$|quickguide|addatip|^tiptotal$/;
const TIP_GUIDE_LINES = 8;

export const hasAmount = (text: string) => text.search(AMOUNT) >= 0;

const roleOf = (label: string): Role => {
  const letters = squash(label);
  return ROLES.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'item';
};

/** Every amount on the receipt, from the top. */
export function findFigures(lines: readonly Line[]): Figure[] {
  const figures: Figure[] = [];
  let guideEnd = -1;

  lines.forEach((line, index) => {
    if (TIP_GUIDE.test(squash(line.text))) guideEnd = index + TIP_GUIDE_LINES;
    const onLine = figuresOn(line, index, lines[index - 1]);
    const suggests = isSuggestion(line, onLine, index <= guideEnd, figures);
    figures.push(...onLine.map((one): Figure => (suggests ? { ...one, role: 'suggestion' } : one)));
  });
  return figures;
}

function figuresOn(line: Line, lineIndex: number, above: Line | undefined): Figure[] {
  const text = repairWords(line.text);
  // An amount that stands alone belongs to the label above it.
  let label = above && !hasAmount(above.text) ? above.text : '';
  let labelStart = 0;

  return [...text.matchAll(AMOUNT)].flatMap((match) => {
    const [whole, minusBefore, dollars = '', fraction, minusAfter] = match;
    const before = text.slice(labelStart, match.index);
    if (squash(before.replace(/USD/i, '')).length > 1) label = before.trim();
    labelStart = match.index + whole.length;

    const cents = Number(dollars.replaceAll(',', '') + fraction);
    if (cents > MAX_CENTS) return [];
    const negative = Boolean(minusBefore ?? minusAfter);
    return [
      { role: roleOf(label), label, cents, negative, confidence: line.confidence, lineIndex },
    ];
  });
}

function isSuggestion(line: Line, onLine: Figure[], inGuide: boolean, above: Figure[]): boolean {
  const has = (figures: Figure[], role: Role) => figures.some((figure) => figure.role === role);
  if (has(onLine, 'tax') || has(onLine, 'discount')) return false;

  const hasRate = line.text.includes('%');
  const isTable = onLine.length > 1;
  if (!inGuide) return hasRate && has(above, 'total') && (isTable || has(onLine, 'total'));
  return hasRate || isTable || (has(onLine, 'total') && has(above, 'total'));
}

export const withRole = (figures: readonly Figure[], role: Role) =>
  figures.filter((figure) => figure.role === role);
