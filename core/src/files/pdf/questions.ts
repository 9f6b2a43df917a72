// What a PDF leaves unproved, as questions to its owner.
import { unreadAccount, type Account } from './accounts';
import { isProved } from './proof';
import type { Contents } from './sections';
import type { ReadAccount } from './statement';
import { textOf } from './tokens';
import { formatDay, formatMoney, sumOf } from '../../model';
import { gapDoubt, gapQuestion, signsQuestion, type Doubt } from '../statements/questions';
import type { FileQuestion } from '../statements/reading';
import { CARD_PAYMENT_RECEIVED, directionOfText } from '../statements/wording';

/**
 * A card's figures add up just as well when they are read as a bank's, with every sign the other
 * way round. So its labels or its words must say which way the money goes, and must not disagree.
 */
export function areSignsInDoubt(account: Account, isKindKnown: boolean): boolean {
  const { movements } = account;
  const agreement = sumOf(movements, ({ row, cents, said }) => {
    const text = textOf(row.words);
    return (
      Math.sign(cents) *
      (CARD_PAYMENT_RECEIVED.test(text) && account.onCard ? 3 : said || directionOfText(text))
    );
  });
  const isMarked = movements.some(({ row, said }) => said || row.money.amount.hasSign);
  const isSettled = isKindKnown && (isProved(account) || isMarked);
  return agreement < (isSettled ? -Math.max(1, movements.length / 4) : 1);
}

export function signsQuestionOf({ account, statement: { lines } }: ReadAccount): FileQuestion[] {
  const [largest] = [...lines].sort((a, b) => Math.abs(b.amount_cents) - Math.abs(a.amount_cents));
  if (!largest) return [];
  const amount_cents = account.onCard ? -largest.amount_cents : largest.amount_cents;
  return [signsQuestion({ ...largest, amount_cents }, account.onCard)];
}

function doubtsOf({ account, statement, undated }: ReadAccount): Doubt[] {
  const doubts = isProved(account) && !statement.proof.off_cents ? [] : [gapDoubt(statement)];
  if (undated) {
    doubts.push([
      'The year of its dates is a guess.',
      `“${undated.description}” was dated ${formatDay(undated.date)}.`,
    ]);
  }
  return doubts;
}

function missingParts(contents: Contents, accounts: readonly Account[], pages: number): Doubt[] {
  const doubts: Doubt[] = [];
  const [opening, closing] = unreadAccount(contents, accounts) ?? [];
  if (opening && closing) {
    const move = `from ${formatMoney(opening.amount.cents)} to ${formatMoney(closing.amount.cents)}`;
    doubts.push([
      'No rows were found for one of its accounts.',
      `On page ${opening.line.page} it goes ${move}.`,
    ]);
  }
  // A running balance cannot show that the first or the last page is missing.
  const stated = contents.labels
    .map(({ text }) => /\bpage \d+ of (\d+)/i.exec(text)?.[1])
    .find(Boolean);
  const all = Math.max(pages, Number(stated ?? 0));
  const lines = contents.sections
    .flatMap(({ rows }) => rows.map(({ line }) => line))
    .concat(contents.labels);
  const { size } = new Set(lines.map(({ page }) => page));
  if (size < all && !accounts.every(({ byTotals }) => byTotals)) {
    doubts.push(['Some of its pages are missing or have no text.', `${size} of ${all} were read.`]);
  }
  return doubts;
}

/** One question for all that is unproved, since one answer settles it. */
export function gapQuestionOf(
  read: readonly ReadAccount[],
  contents: Contents,
  pages: number,
): FileQuestion[] {
  const doubts = [
    ...read.flatMap(doubtsOf),
    ...missingParts(
      contents,
      read.map(({ account }) => account),
      pages,
    ),
  ];
  return gapQuestion(doubts);
}
