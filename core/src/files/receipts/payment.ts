import type { Figure } from './figures';
import { GUESS, type Line, type Reading } from './lines';
import { squash } from './words';
import type { PaymentMethod } from '../../model';

const KEYWORDS: [PaymentMethod, RegExp][] = [
  [
    'card',
    /visa|master(card|$)|amex|americanexpress|discover(?!y|[a-z]{8})|debit|credit|cashless|^(atm|mc|cc)$|(apple|google)pay|contactless|chipread|swiped|^card|card(tend|payment|sale|$)|auth(code|orization)|approval/,
  ],
  ['cash', /cash(?!i|ew|mere|back|app|r)/],
  ['check', /(paidby|personal|payment|tender)che(ck|que)|che(ck|que)(tend|payment)/],
  ['bank', /^ach(payment|transfer)?$|zelle|(bank|wire)transfer/],
];
const MASKED_CARD = /[*x#•]{4,}[ -]?\d{4}\b/i;
// Advertisements, price lists and other kinds of card name a method without its being used.
const NOT_A_TENDER =
  /accept|please|apply|only|offer|gift|reward|loyal|member|club|store(card|credit)|discount|price|surcharge|adjust|fee|save|earn|[a-z]{36}/;

/** The method that paid the most; failing that, one that is named; failing that, "other". */
export function readPaymentMethod(
  lines: readonly Line[],
  figures: readonly Figure[],
): Reading<PaymentMethod> {
  const mentions = lines.flatMap((line, index) => {
    const value = methodNamed(line.text);
    const amount = figures.find(({ lineIndex }) => lineIndex === index);
    const unused = amount?.cents === 0 || amount?.role === 'change';
    return value && !unused
      ? [{ value, confidence: line.confidence, cents: amount?.cents ?? 0 }]
      : [];
  });

  const [main] = mentions.sort((a, b) => b.cents - a.cents);
  if (!main) {
    const gaveChange = figures.some(({ role, cents }) => role === 'change' && cents > 0);
    return { value: gaveChange ? 'cash' : 'other', confidence: GUESS };
  }
  const agreed = mentions.every(({ value }) => value === main.value);
  return { value: main.value, confidence: agreed ? main.confidence : GUESS };
}

function methodNamed(text: string): PaymentMethod | undefined {
  const letters = squash(text);
  if (NOT_A_TENDER.test(letters)) return undefined;
  if (/^check \$?[\d,]+\.\d\d$/i.test(text)) return 'check';
  const named = KEYWORDS.find(([, pattern]) => pattern.test(letters))?.[0];
  return named ?? (MASKED_CARD.test(text) ? 'card' : undefined);
}
