// What a PDF leaves unproved, as questions to its owner.
import { unreadAccount, type Account } from './accounts';
import { isProved } from './proof';
import type { Contents } from './sections';
import type { ReadAccount } from './statement';
import { textOf } from './tokens';
import { countOf, formatDay, formatMoney, sumOf } from '../../model';
import { signsQuestion } from '../statements/questions';
import type { AccountStatement, FileQuestion } from '../statements/reading';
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

type Doubt = [text: string, example: string];

function gapDoubt({
  account,
  lines,
  opening_cents,
  closing_cents,
  proof,
}: AccountStatement): Doubt {
  const rows = countOf(lines.length, 'row');
  const name = account.name ? `The statement of ${account.name}` : 'This statement';
  if (opening_cents === null || closing_cents === null || !proof.off_cents) {
    const total = (sign: number) =>
      formatMoney(sumOf(lines, ({ amount_cents }) => Math.max(0, amount_cents * sign)));
    return [
      `${name} has no balances that prove its rows.`,
      `${rows}: ${total(1)} in and ${total(-1)} out.`,
    ];
  }
  const asPrinted = (cents: number) => formatMoney(account.kind === 'card' ? -cents : cents);
  return [
    `${name} does not add up: it is off by ${formatMoney(Math.abs(proof.off_cents))}.`,
    `It opens with ${asPrinted(opening_cents)} and closes with ${asPrinted(closing_cents)}, but its ${rows} would end on ${asPrinted(closing_cents - proof.off_cents)}.`,
  ];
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
  if (doubts.length === 0) return [];
  return [
    {
      about: 'accept_gap',
      text: `${[...new Set(doubts.map(([text]) => text))].join(' ')} Import it anyway?`,
      example: doubts.map(([, example]) => example).join(' '),
      options: [{ label: 'Import it anyway', answer: { accept_gap: true } }],
    },
  ];
}
