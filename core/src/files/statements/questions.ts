import type { FileQuestion, StatementLine } from './reading';
import { formatDay, formatMoney } from '../../model';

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
