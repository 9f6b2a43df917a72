// Banks write spending as negative, and many cards as positive. Only the rows can tell which.
import { groupBy, sumOf } from '../../model';
import { mostly, sampleOf } from '../tables';
import { signsQuestion } from './questions';
import type { Answers, FileQuestion, Proof, StatementLine } from './reading';
import { usualDirection } from './type-words';
import {
  BANK_ONLY,
  CARD_PAYMENT_RECEIVED,
  directionOfText,
  FEE,
  isShop,
  PAYMENT_TYPE,
} from './wording';

const CERTAIN = 3;
const EVIDENCE_LINES = 300;

/** These pay their drivers and sellers as often as they charge their customers. */
const ALSO_PAYS =
  /\b(uber|lyft|raiser|door ?dash|grubhub|instacart|shipt|postmates|amazon|amzn|etsy|ebay|airbnb|vrbo|turo|rover|paypal|stripe|square|shopify|google|apple|upwork|fiverr|patreon)/i;

/** What a client pays is large, or a round sum. A shop's charges seldom are either. */
const isLikeAnInvoice = ({ amount_cents }: StatementLine) =>
  amount_cents >= 50_000 || (amount_cents >= 10_000 && amount_cents % 100 === 0);

/** How surely a line's words say that it is money in (positive) or money out (negative). */
function wordedDirection({ description, type }: StatementLine): number {
  if (CARD_PAYMENT_RECEIVED.test(description)) return CERTAIN;
  return 2 * (usualDirection(type) || directionOfText(description));
}

/**
 * How surely one payee's lines say that the signs are right as written. A payee has one vote however
 * many lines it has, since a client can be named like a shop.
 */
function voteOf(lines: readonly [StatementLine, ...StatementLine[]]): number {
  const [{ description, label }] = lines;
  const worded = sumOf(lines, (line) => wordedDirection(line) * Math.sign(line.amount_cents));
  const positive = lines.filter((line) => line.amount_cents > 0);
  const mayBeClient = mostly(positive, isLikeAnInvoice);
  const isConsultingFee = mayBeClient && lines.some((line) => FEE.test(line.description));
  if (worded && !isConsultingFee) return Math.max(-CERTAIN, Math.min(worded, CERTAIN));
  if (mayBeClient || (positive.length > 0 && ALSO_PAYS.test(description))) return 0;

  // A shop gives back less than it charged, so its total shows which sign a charge has.
  const chargeSign = Math.sign(sumOf(lines, (line) => line.amount_cents));
  const charges = chargeSign > 0 ? positive.length : lines.length - positive.length;
  if (charges < lines.length) return charges * 2 >= lines.length ? -2 * chargeSign : 0;
  return isShop(description, label) ? -chargeSign : 0;
}

/** A line's text without its references and without the words for a refund. */
export const payeeOf = ({ description }: StatementLine) =>
  description
    .toLowerCase()
    .split(/[^a-z\d]+/)
    .filter((word) => !/\d|^(refund|return|credit)$/.test(word))
    .join('');

/** From each row's stated direction times its amount: 1 if nearly all agree, -1 if nearly none. */
export function agreementOf(products: readonly number[]): number {
  const stated = products.filter(Boolean);
  const agreement = sumOf(stated, Math.sign);
  return stated.length > 0 && Math.abs(agreement) >= 0.8 * stated.length ? Math.sign(agreement) : 0;
}

/** The lines that pay off a card, whatever their sign. */
export function cardPaymentsIn(lines: readonly StatementLine[]): StatementLine[] {
  const hasPurchases = lines.some(({ type }) => /^(sale|purchase)$/i.test(type));
  return lines.filter(
    ({ description, type }) =>
      CARD_PAYMENT_RECEIVED.test(description) || (hasPurchases && PAYMENT_TYPE.test(type)),
  );
}

/** What a file shows apart from its lines' words. Each is 1 for "as written", -1 for "reversed". */
export interface SignClues {
  /** A column that says "debit" or "credit". */
  types?: number;
  /** The custom of the format, or of the known layout. */
  layout?: number;
  /** The running balance of an account that is no card. */
  balance?: number;
  /** The columns are a card's, so most lines are charges. */
  onCard?: boolean;
  /** The columns name clients, so most lines are money in. */
  ofClients?: boolean;
}

interface Finding {
  flip: boolean;
  /** Missing for a guess. */
  by?: Proof['by'];
}

const outweighs = (weight: number, other: number, least = CERTAIN) =>
  weight >= least && weight >= 4 * other;

function findSigns(lines: StatementLine[], clues: SignClues, { kind }: Answers): Finding {
  if (clues.types === 1) return { flip: false, by: ['types'] };
  const votes = [...groupBy(lines, payeeOf)].flatMap(([payee, own]) => (payee ? voteOf(own) : []));
  const pro = sumOf(votes, (vote) => Math.max(vote, 0));
  const con = sumOf(votes, (vote) => Math.max(-vote, 0));
  const leaning = sumOf(lines, (line) => Math.sign(line.amount_cents));
  const hasCardPayments = cardPaymentsIn(lines).length > 0;
  const isSaid = kind !== undefined && kind !== 'card';

  const stated = clues.types || clues.layout;
  if (stated) {
    const flip = stated < 0;
    // To a bookkeeper a debit is money in, and then the balance runs against the columns' names.
    const runsBack = clues.balance === -1 && !clues.onCard && kind !== 'card' && con >= pro;
    const [forIt, against] = flip ? [con, pro] : [pro, con];
    const isAllRefunds = !clues.types && clues.onCard && leaning * stated > 0 && forIt === 0;
    if (outweighs(against, forIt) && hasCardPayments) return { flip: !flip, by: ['wording'] };
    const isGainsaid =
      isAllRefunds || (!flip && runsBack) || (outweighs(against, forIt) && (flip || !isSaid));
    return isGainsaid ? { flip: !flip } : { flip, by: [clues.types ? 'types' : 'layout'] };
  }
  if (hasCardPayments && outweighs(con, pro)) return { flip: true, by: ['wording'] };
  if (clues.balance && !clues.onCard && kind !== 'card') {
    // A card's balance runs the other way, and only the words can show that this is none.
    if (clues.balance > 0 ? con <= pro : con > pro || isSaid) {
      return { flip: clues.balance < 0, by: [] };
    }
  }
  if (isSaid) return { flip: false, by: [] };
  if (kind === 'card' || (clues.onCard && !mostly(lines, isLikeAnInvoice))) {
    const verdict = pro - con - 2 * Math.sign(leaning);
    return { flip: verdict < 0, by: Math.abs(verdict) >= 2 ? ['wording'] : undefined };
  }
  if (clues.ofClients && leaning > 0) return { flip: false, by: ['layout'] };

  const isBanks =
    leaning < lines.length && lines.some(({ description }) => BANK_ONLY.test(description));
  // The more a file leans to positive amounts, the more of its payees must speak for them.
  const needed = Math.max(1, (votes.length * leaning) / lines.length);
  if (leaning < 0 || isBanks ? con <= pro : outweighs(pro, con, needed))
    return { flip: false, by: ['wording'] };
  // Income read as spending goes untaxed, so only many payees' word reverses a file unasked.
  const isSure = outweighs(con, pro) && votes.filter((vote) => vote < 0).length >= CERTAIN;
  const isSales =
    mostly(lines, ({ type }) => /^(sale|charge)$/i.test(type)) &&
    !mostly(lines, ({ description, label }) => isShop(description, label));
  return {
    flip: con > pro + 1 && leaning >= 0,
    by: isSure && leaning > 0 && !isSales ? ['wording'] : undefined,
  };
}

export interface SettledSigns {
  flip: boolean;
  by: Proof['by'];
  questions: FileQuestion[];
}

/** Turns lines that are as the file writes them the right way round, in place. */
export function settleSigns(
  lines: StatementLine[],
  clues: SignClues | null,
  answers: Answers,
): SettledSigns {
  const sample = sampleOf(lines, EVIDENCE_LINES);
  const { flip, by }: Finding =
    answers.flip_signs !== undefined
      ? { flip: answers.flip_signs, by: [] }
      : clues
        ? findSigns(sample, clues, answers)
        : { flip: false, by: ['layout'] };

  // One that goes the way that most lines do is no refund.
  const usual = mostly(sample, (line) => line.amount_cents < 0) ? -1 : 1;
  const example = sample.find((line) => line.amount_cents * usual > 0);
  const questions = !by && example ? [signsQuestion(example, flip)] : [];
  for (const line of flip ? lines : []) {
    // What read as a sale is a purchase, whose sales tax is part of its cost.
    line.amount_cents = 0 - line.amount_cents - line.tax_cents;
    line.tax_cents = 0;
  }
  return { flip, by: by ?? [], questions };
}
