import type { Figure } from './figures';
import type { Line, Reading } from './lines';
import { repairWords, squash } from './words';
import { field } from '../../model';

const UNIT_PRICE = /@|^(each|ea|lb|reg(ular)?price|price.*)$/i;
const FUEL = /\b(unleaded|unld?|diesel|midgrade|(regular|plus|premium)(?= |$))/i;
const QUANTITY_OR_CODE = /^(\d\d?[/-]\d\d?([/-]\d+)?|[^a-z]*?1(?!\d|\/))\s*|\s*\d{6,}\s*[A-Z]?$/gi;

/** The names of what has a price above the totals. */
export function readItems(
  lines: readonly Line[],
  figures: readonly Figure[],
): Reading<string> | null {
  const end = figures.findIndex(({ role }) => role === 'subtotal' || role === 'total');
  const priced = figures.slice(0, end < 0 ? undefined : end).filter(isPurchase);
  const names = new Set(priced.map(({ label }) => itemName(label)));
  if (names.size === 0) return readFuel(lines);

  return {
    value: [...names].join(', ').slice(0, field.TEXT_LIMITS.note),
    confidence: Math.min(...priced.map(({ confidence }) => confidence)),
  };
}

const isPurchase = ({ role, label, negative }: Figure) =>
  ['item', 'extra'].includes(role) &&
  !negative &&
  squash(label).length > 2 &&
  !UNIT_PRICE.test(itemName(label));

const itemName = (label: string) =>
  repairWords(label)
    .replace(/\s*\(?\d+ ?@[\d $.]*$/, '')
    .replace(QUANTITY_OR_CODE, '')
    .replace(/^[^\w#]+|[^\w)]+$/g, '')
    .replace(/^(\d+)(?=[A-Z][A-Za-z]{2})/, '$1 ');

/** A pump prints the grade with its gallons, and no price but the total. */
function readFuel(lines: readonly Line[]): Reading<string> | null {
  if (!lines.some(({ text }) => /gal|pump/i.test(text))) return null;
  for (const { text, confidence } of lines) {
    const grade = FUEL.exec(text)?.[0];
    if (grade) return { value: `Fuel (${grade.toLowerCase()})`, confidence };
  }
  return { value: 'Fuel', confidence: 1 };
}
