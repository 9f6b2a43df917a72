import { hasAmount } from './figures';
import { GUESS, type Line, type Reading } from './lines';
import { repairWords, squash } from './words';
import { field } from '../../model';

const HEADER_LINES = 10;
const LEGIBLE = 0.75;

const GREETING =
  /^(welcome\s*(to)?|thanks?\s*(you)?\s*for\s*(shopping|dining|choosing|visiting|staying|eating)\s*(at|with)?)\s*/i;
const STORE_NUMBER = /\s*((store|restaurant|unit)?\s*(#|no\.)\s*\d[\d-]*|\s\d{4,})$/i;
const TRADE =
  /\b(restaurant|caf[eé]|coffee|grill|bar|bakery|deli|diner|kitchen|pizz(a|eria)|(ham)?burgers|food|market|wholesale|hardware|pharmacy|supply|hotel|inn|suites)$/i;
const PHONE = /\s*\b(phone|tel|ph)\b[.: ]*\(?\d{3}.*/i;
const STREET =
  /^\d+[ a-z.].*(st|street|ave|avenue|blvd|boulevard|rd|road|dr|drive|hwy|highway|way|lane|ln|pkwy|plaza)\b|^\d{3,} ?[a-z]/i;
const CONTACT = /\d{3}\W{0,2}\d{3}\W\d{4}|[A-Z]{2}\W{0,2}\d{5}|www\.|https?:|@|\d[:/]\d\d/;
const BOILERPLATE =
  /^((sales?|your|guest|customer|merchant|store|duplicate|tax)?(receipt|copy|check|invoice|folio)|reprint|duplicate|us|dinein|togo|takeout|carryout|drivethru|paid|here|thankyou)$|^(order|table|server|cashier|guests?$|date|ticket)|survey|feedback|chancetowin|yourorder|receipt/;

/** The top line that can be a name: not a greeting, an address or the small print above a logo. */
export function readVendor(lines: readonly Line[]): Reading<string> | null {
  const header = lines.slice(0, HEADER_LINES);
  const address = header.find(({ text }) => STREET.test(text));
  const names = header.flatMap((line, index) => {
    // Print that lies off to the side belongs to something else in the photo.
    const isAside = address && (line.right < address.left || line.left > address.right);
    const value = !isAside && nameIn(line);
    return value ? [{ value, confidence: line.confidence, index }] : [];
  });
  const [top, ...below] = names;
  if (!top) return null;

  const repeated = below.slice(0, 2).find(({ value }) => spellsOut(value, top.value));
  const rest = below.find(({ index }) => index === top.index + 1);
  const { value, confidence } =
    repeated ??
    (rest && continues(rest.value, top.value)
      ? { ...top, value: `${top.value} ${rest.value}` }
      : top);
  const belowAddress = lines.slice(0, top.index).some(({ text }) => isAddress(text));
  return { value, confidence: belowAddress ? GUESS : confidence };
}

const isAddress = (text: string) => STREET.test(repairWords(text)) || CONTACT.test(text);

/** A logo is read badly, and the name often follows it in plain type. */
function spellsOut(name: string, logo: string): boolean {
  const letters = squash(logo);
  const pairs = [...letters.slice(1)].map((_, index) => letters.slice(index, index + 2));
  const shared = pairs.filter((pair) => squash(name).includes(pair));
  const extra = squash(name).length - letters.length;
  return shared.length > pairs.length / 2 && extra >= -1 && extra <= 15;
}

/** A short name in large type often runs on to a second line that names the trade. */
const continues = (rest: string, start: string) =>
  TRADE.test(rest) &&
  [start, rest].every((part) => part.split(' ').length <= 2) &&
  !TRADE.test(start);

function nameIn({ text, confidence }: Line): string | null {
  const name = repairWords(text)
    .replace(/^[^\wÀ-ÿ]+|[^\wÀ-ÿ.')]+$/g, '')
    .replace(/' s\b/i, (possessive) => possessive.replace(' ', ''))
    .replace(GREETING, '')
    .replace(PHONE, '')
    .replace(STORE_NUMBER, '');
  const letters = squash(name);
  const isName =
    confidence >= LEGIBLE &&
    letters.length >= (/^[A-Z&]+$/.test(name) ? 2 : 3) &&
    !BOILERPLATE.test(letters) &&
    !isAddress(name) &&
    !hasAmount(name);
  return isName ? name.slice(0, field.TEXT_LIMITS.name) : null;
}
