// "Is this the same money?", in a freelancer's words.
import { countOf, formatMoney, sumOf, type Relation } from '../../model';
import type { Doubt, Question, Side } from '../ledger';
import { showSide, type ShownRecord } from './records';

export interface AnswerWords {
  label: string;
  /** Confirms that it was saved. */
  done: string;
}

export interface QuestionWords {
  title: string;
  reason: string;
  /** What counts until it is answered. */
  meanwhile: string;
  /** What stands side by side. */
  halves: ShownRecord[][];
  yes: AnswerWords;
  /** Null where "no" means that the payment itself must be corrected. */
  no: AnswerWords | null;
}

const totalOf = (sides: Side[]) => Math.abs(sumOf(sides, ({ cents }) => cents));
const gapOf = ({ left, right }: Question) => formatMoney(Math.abs(totalOf(left) - totalOf(right)));
const daysApart = ({ left, right }: Question) =>
  countOf(Math.abs((left[0]?.day ?? 0) - (right[0]?.day ?? 0)), 'day');
const processorOf = ({ right }: Question) => right[0]?.account?.name ?? 'your processor';

const REASONS: Record<Doubt, (question: Question) => string> = {
  nameless: ({ relation }) => {
    if (relation === 'move') return 'The same amount left one account and reached the other.';
    if (relation === 'payout') return 'The deposit is exactly this sale, less its fee.';
    return 'The amounts agree, but no name confirms it.';
  },
  far_apart: (question) => `The name and the amount agree, ${daysApart(question)} apart.`,
  other_amount: (question) =>
    `The name agrees, but the amounts are ${gapOf(question)} apart, as with a tip.`,
  less_fee: (question) => `The deposit is ${gapOf(question)} short, which looks like a fee.`,
  sum: ({ left, right }) =>
    `These ${Math.max(left.length, right.length)} payments add up to the other amount.`,
  paid_in_cash: () => 'The name and the amount agree, but you recorded it as cash.',
  paid_by_card: () => 'This check has the same amount, but you recorded a card payment.',
  other_name: () => 'The names differ, but the amounts agree to the cent.',
  recorded_twice: () => 'It looks as if you recorded this twice.',
  unexplained: (question) =>
    `Your ${processorOf(question)} statement covers these days, but its sales don’t add up to this much.`,
  overpaid: () => 'With this payment, the invoice has been paid more than its total.',
  new_year: () => 'They fall in two tax years, so your answer can change both.',
  filed_year: () => 'One is in a year that you have filed. A yes can change that year’s figures.',
  filed_otherwise: () => 'They look alike, but you filed them differently.',
  converted: () => 'They look alike, and your books have counted both until now.',
};

const KEPT_APART = 'Kept apart';

const ONE_PAYMENT = (question: Question) => ({
  title: 'Is this the same money?',
  meanwhile: !question.holds
    ? 'For now, both count.'
    : question.doubt === 'less_fee'
      ? `For now it counts once, in full, with a fee of ${gapOf(question)}.`
      : 'For now it counts once.',
  yes: { label: 'Same money', done: 'Counted once' },
  no: { label: 'Different', done: KEPT_APART },
});

const AS_FILED = 'For now it counts as you filed it.';

const ASKING: Record<Relation, (question: Question) => Omit<QuestionWords, 'reason' | 'halves'>> = {
  duplicate: ONE_PAYMENT,
  entry: ONE_PAYMENT,
  twin: ONE_PAYMENT,
  move: ({ holds }) => ({
    title: 'Did you move this between your accounts?',
    meanwhile: holds ? 'For now it is neither income nor an expense.' : AS_FILED,
    yes: { label: 'Yes, I moved it', done: 'Filed as a transfer' },
    no: { label: 'Different', done: KEPT_APART },
  }),
  payout: (question) => ({
    ...ONE_PAYMENT(question),
    title: `Is this money already counted in ${processorOf(question)}?`,
    meanwhile: question.holds ? `For now it counts once, in ${processorOf(question)}.` : AS_FILED,
  }),
  return: ({ holds }) => ({
    title: 'Is this a refund of that payment?',
    meanwhile: holds ? 'For now it counts as a refund.' : AS_FILED,
    yes: { label: 'Yes, a refund', done: 'Counted as a refund' },
    no: { label: 'Different', done: KEPT_APART },
  }),
  tax_payment: (question) => ({
    ...ONE_PAYMENT(question),
    title: 'Is this the tax payment that you recorded?',
    meanwhile: question.holds ? 'For now it counts once, as tax paid.' : AS_FILED,
  }),
  overpayment: () => ({
    title: 'Did your client pay too much?',
    meanwhile: 'For now, all of it counts as income.',
    yes: { label: 'Yes, they did', done: 'Kept as income' },
    no: null,
  }),
};

export function describeQuestion(question: Question): QuestionWords {
  const { relation, doubt, left, right } = question;
  // Beside an unexplained payout stands only the processor's nearest line, which would mislead.
  const halves = doubt === 'unexplained' ? [left] : [left, right];
  return {
    ...ASKING[relation](question),
    reason: REASONS[doubt](question),
    halves: halves.map((sides) => sides.map(showSide)),
  };
}
