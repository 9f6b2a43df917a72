// Money into a bank account is income, and money into a card is a refund or the card's payment.
import { sampleOf } from '../tables';
import { kindQuestion } from './questions';
import type { AccountKind, FileQuestion, StatementLine } from './reading';
import { cardPaymentsIn, payeeOf } from './signs';
import { BANK_ONLY, REFUND } from './wording';

const NAMED_KINDS: [RegExp, AccountKind][] = [
  [/\bcredit ?card\b/i, 'card'],
  [/\b(checking|chequing|savings?|money market|cash and bank|debit)\b/i, 'bank'],
  [/\b(credit|card|visa|mastercard|amex)\b(?! union)/i, 'card'],
  [/^(petty )?cash( on hand)?$/i, 'cash'],
];
const BARE_PAYMENT =
  /^((online|mobile|internet|electronic|automatic|auto|ach|web|card|ba) ?)*(payment|pymt|pay)( received)?[^a-z]*$/i;

export const kindNamed = (name: string) => NAMED_KINDS.find(([words]) => words.test(name))?.[1];

interface KindClues {
  cardColumns: boolean;
  bankColumns: boolean;
  flipped: boolean;
}

/** What kind of account has these lines, whose signs are settled. */
export function findKind(
  all: readonly StatementLine[],
  { cardColumns, bankColumns, flipped }: KindClues,
): { kind: AccountKind; question?: FileQuestion } {
  const lines = sampleOf(all, 300);
  const credits = sampleOf(
    all.filter((line) => line.amount_cents > 0),
    300,
  );
  const debits = lines.filter((line) => line.amount_cents < 0);
  const payments = cardPaymentsIn([...debits, ...credits]).filter(
    (line) => line.amount_cents > 0,
  ).length;
  const bankLines = lines.filter(({ description }) => BANK_ONLY.test(description)).length;
  if (payments > 0) return { kind: payments >= bankLines ? 'card' : 'bank' };
  if (bankLines > 0 || (bankColumns && !flipped)) return { kind: 'bank' };

  // Income mistaken for refunds would go untaxed, so each credit must be one that a card can get.
  const shops = new Set(debits.map(payeeOf));
  const foreignToCards = credits.find(
    (line) =>
      !BARE_PAYMENT.test(line.description) &&
      !REFUND.test(`${line.type} ${line.description}`) &&
      !/\b(cash ?back|rewards?|statement credit)\b/i.test(line.description) &&
      !shops.has(payeeOf(line)),
  );
  if (flipped || cardColumns) {
    return foreignToCards
      ? { kind: 'bank', question: kindQuestion(foreignToCards) }
      : { kind: 'card' };
  }
  const payment = credits.find(({ description }) => BARE_PAYMENT.test(description)) ?? credits[0];
  return { kind: 'bank', question: payment && !foreignToCards ? kindQuestion(payment) : undefined };
}
