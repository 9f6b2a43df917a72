import { hasAmount } from './figures';
import { recognizerOf, type KnownVendors, type Recognize } from './known-vendors';
import { GUESS, type Line, type Reading } from './lines';
import { addressIndex, candidatesIn, LEGIBLE } from './vendor-candidates';
import { COMPANY, introduces, isAddress, isProse, TRADE } from './vendor-lines';
import { repairWords, squash } from './words';
import { field, sumOf } from '../../model';

const CLEAR = 0.98;
const SITE = /([a-z\d][a-z\d-]{3,})\.(com|net)\b/i;
/** Receipts mention these, whoever printed them. */
const OTHERS =
  /facebook|instagram|yelp|google|mail|yahoo|doordash|grubhub|uber ?eats|intuit|shopify|clover|square|toast|stripe|paypal|survey|feedback/i;
const PLACE = /\b(airport|mall|plaza|terminal|shopping center)$/i;

/** How much each sign speaks for a text's being the vendor's name, or against it. */
const WEIGHTS = {
  own: 3,
  known: 2,
  introduced: 2,
  /** In the web address, or in the thanks. */
  repeated: 1.5,
  /** For each time that its type is as large again as the usual. */
  large: 1.2,
  company: 1.5,
  trade: 0.6,
  overAddress: 1,
  underAddress: -2.2,
  prose: -2,
  /** A few letters out of a logo, a trade alone, or a place. */
  scrap: -1.8,
  /** For print that is barely legible. */
  faint: -1.5,
  /** For each possible name above it, up to five. */
  lower: -0.7,
};
/** Under the first score a name is doubtful, and under the second it is none. */
const [DOUBTFUL, NO_NAME] = [-0.7, -2];

type Signs = Partial<Record<keyof typeof WEIGHTS, number | boolean>>;
type Scored = Reading<string> & { score: number };

const scoreOf = (signs: Signs) =>
  sumOf(
    Object.entries(signs),
    ([sign, degree]) => WEIGHTS[sign as keyof Signs] * Number(degree ?? 0),
  );

function scoredNames(lines: readonly Line[], recognize: Recognize): Scored[] {
  const addressAt = addressIndex(lines);
  const echoes = lines.map(({ text }) => (SITE.test(text) || introduces(text) ? squash(text) : ''));

  return candidatesIn(lines).map(({ name, confidence, index, size }, rank) => {
    const vendor = recognize(name, confidence >= CLEAR);
    const [letters, text] = [squash(name), lines[index]?.text ?? ''];
    const isIntroduced = introduces(text) || squash(lines[index - 1]?.text ?? '') === 'welcometo';
    const score = scoreOf({
      own: vendor?.isOwn,
      known: !!vendor && letters.length > 2,
      introduced: isIntroduced,
      repeated:
        letters.length > 3 &&
        echoes.some((echo, at) => at !== index && echo.includes(letters.slice(0, 6))),
      large: Math.min(2, size - 1),
      company: COMPANY.test(name),
      trade: TRADE.test(name),
      overAddress: index < addressAt && index >= addressAt - 3,
      underAddress: index > addressAt && lines.slice(0, index).some((line) => isAddress(line.text)),
      prose: !vendor && isProse(isIntroduced ? name : text),
      scrap: !vendor && (letters.length <= 4 || name.search(TRADE) === 0 || PLACE.test(name)),
      faint: (1 - confidence) / (1 - LEGIBLE),
      lower: Math.min(rank, 5),
    });
    return { value: vendor?.name ?? name, confidence: vendor ? 1 : confidence, score };
  });
}

/** Where the logo is a picture, a web address or the small print may be all that names the vendor. */
function mentions(lines: readonly Line[], recognize: Recognize): Scored[] {
  return lines.flatMap(({ text }) => {
    if (OTHERS.test(text) || hasAmount(text)) return [];
    const site = SITE.exec(repairWords(text))?.[1];
    const vendor = recognize(site ?? text, true);
    if (site && vendor) return { value: vendor.name, confidence: 1, score: WEIGHTS.known };
    if (vendor && vendor.name.length > 8)
      return { value: vendor.name, confidence: GUESS, score: 0 };
    return site ? { value: site, confidence: GUESS, score: NO_NAME } : [];
  });
}

/** The text that is most like a name: by its place, its size, and the vendors that are known. */
export function readVendor(lines: readonly Line[], known: KnownVendors): Reading<string> | null {
  const recognize = recognizerOf(known);
  const [best] = [...scoredNames(lines, recognize), ...mentions(lines, recognize)].sort(
    (a, b) => b.score - a.score,
  );
  if (!best || best.score < NO_NAME) return null;
  return {
    value: best.value.slice(0, field.TEXT_LIMITS.name),
    confidence: best.score < DOUBTFUL ? GUESS : best.confidence,
  };
}
