import type { AccountStatement, FileQuestion, StatementLine } from './reading';
import { countOf, formatDay, formatMoney, sumOf } from '../../model';

const exampleOf = ({ date, description, amount_cents, tax_cents }: StatementLine) =>
  [formatDay(date), description, formatMoney(Math.abs(amount_cents + tax_cents))]
    .filter(Boolean)
    .join(' · ');

/** `line` is as the file writes it, and `flip` the likelier reading. */
export const signsQuestion = (line: StatementLine, flip: boolean): FileQuestion => ({
  about: 'flip_signs',
  text: 'Did this money come in or go out?',
  example: exampleOf(line),
  options: [flip, !flip].map((flip_signs) => ({
    label: line.amount_cents > 0 === flip_signs ? 'Money out' : 'Money in',
    answer: { flip_signs },
  })),
});

export const kindQuestion = (line: StatementLine): FileQuestion => ({
  about: 'kind',
  text: 'Did this money come into a bank account or a credit card?',
  example: exampleOf(line),
  options: [
    { label: 'A bank account', answer: { kind: 'bank' } },
    { label: 'A credit card', answer: { kind: 'card' } },
  ],
});

export const currencyQuestion = (line: StatementLine): FileQuestion => ({
  about: 'in_dollars',
  text: 'This looks like a foreign bank’s file. Is this amount in US dollars?',
  example: exampleOf(line),
  options: [
    { label: 'US dollars', answer: { in_dollars: true } },
    { label: 'Another currency', answer: { in_dollars: false } },
  ],
});

export const salesTaxQuestion = (line: StatementLine): FileQuestion => ({
  about: 'tax_included',
  text: `Does this amount include its sales tax of ${formatMoney(line.tax_cents)}?`,
  example: exampleOf(line),
  options: [
    { label: 'Yes, it is included', answer: { tax_included: true } },
    { label: 'No, it was added on top', answer: { tax_included: false } },
  ],
});

export type Doubt = [text: string, example: string];

export function gapDoubt({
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

export function gapQuestion(doubts: readonly Doubt[]): FileQuestion[] {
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

/** A table's rows are sure even where one is missing, so with nobody to ask they are imported. */
export const brokenBalanceQuestion = (statements: readonly AccountStatement[]): FileQuestion[] =>
  gapQuestion(statements.filter(({ proof }) => proof.off_cents).map(gapDoubt)).map((question) => ({
    ...question,
    presumed: { accept_gap: true },
  }));
