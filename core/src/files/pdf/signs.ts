// The ways in which the printed amounts of a section can be read as money in and out.
import { groupBy } from '../../model';
import { directionOfText, PAYMENT_WORD, REFUND } from '../statements/wording';
import { mostly } from '../tables';
import type { Row, Section } from './sections';
import { textOf, type PrintedAmount } from './tokens';
import { directionOf } from './wording';

export interface Movement {
  row: Row;
  /** Money out is negative. */
  cents: number;
  /** What its column, heading or mark says of its direction. 0 if nothing. */
  said: number;
}

/** A card prints what is owed as positive. */
export const signed = ({ cents, mark }: PrintedAmount, onCard: boolean) =>
  mark ? mark * Math.abs(cents) + 0 : onCard ? 0 - cents : cents;

/** The amounts of one section that stand in one column, and so follow one rule of signs. */
export function groupsOf({ heading, rows }: Section): Section[] {
  const edges: number[] = [];
  function edgeOf({ money, line, columns }: Row) {
    // Without a header, amounts that end together share a column.
    if (columns.length > 0) return 0;
    const at = edges.findIndex((edge) => Math.abs(edge - money.amount.right) < line.size * 3);
    return at === -1 ? edges.push(money.amount.right) - 1 : at;
  }
  const groups = groupBy(rows, (row) => `${row.money.side} ${edgeOf(row)} ${row.dates.length > 0}`);
  return [...groups.values()].map((group) => ({ heading, rows: group }));
}

export type Rule = (group: Section, onCard: boolean) => Movement[];

function ownDirection({ money, fields }: Row): number {
  const word = fields.type ?? fields.category ?? '';
  return (
    money.amount.mark || Number(/^(credit|cr)$/i.test(word)) - Number(/^(debit|dr)$/i.test(word))
  );
}

function readAs(headed: number, rows: readonly Row[], onCard: boolean): Movement[] {
  const side = rows[0]?.money.side ?? 0;
  const direction = side || headed;
  // A heading turns amounts that have no sign, and among those one with a minus is a reversal.
  const isTurned =
    (side !== 0 || headed === (onCard ? 1 : -1)) &&
    !mostly(rows, ({ money }) => signed(money.amount, onCard) * direction > 0);
  const withSign = rows.map(({ money }) => money.amount).filter(({ hasSign }) => hasSign);
  const hasOnlyPluses = !onCard && withSign.length > 0 && withSign.every(({ cents }) => cents > 0);
  const marksCredits =
    direction === 0 && (hasOnlyPluses || rows.some(({ money }) => money.amount.mark > 0));
  return rows.map((row) => {
    const { amount } = row.money;
    const own = ownDirection(row) || (marksCredits && !amount.hasSign ? -1 : 0);
    const cents = own ? own * Math.abs(amount.cents) : signed(amount, onCard) * (isTurned ? -1 : 1);
    return { row, cents, said: own || direction };
  });
}

export const reversed = (movement: Movement) => ({ ...movement, cents: -movement.cents });

export const asHeaded: Rule = ({ heading, rows }, onCard) =>
  readAs(directionOf(heading, onCard), rows, onCard);

/** For rows that have signs of their own, and stand under a heading that is not theirs. */
export const asPrinted: Rule = (group, onCard) =>
  onCard || group.rows.some(({ money }) => money.amount.hasSign)
    ? readAs(0, group.rows, onCard)
    : asHeaded(group, onCard);

export const asWorded: Rule = (group, onCard) =>
  asHeaded(group, onCard).map((movement) => {
    if (movement.said || movement.row.money.amount.hasSign) return movement;
    const text = textOf(movement.row.words);
    const isIn =
      directionOfText(text) > 0 || REFUND.test(text) || (onCard && PAYMENT_WORD.test(text));
    return movement.cents > 0 === isIn ? movement : reversed(movement);
  });

export const turnedRound: Rule = (group, onCard) =>
  asHeaded(group, onCard).map((movement) => (movement.said ? movement : reversed(movement)));

export const leftAside: Rule = () => [];
