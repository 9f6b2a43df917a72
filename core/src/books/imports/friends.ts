// Friends who split bills pay each other small, odd amounts. A client pays a price, and is not paid back.
import { groupBy, type StoredLine } from '../../model';
import { partyOf, readsAsWork, SMALL_CENTS } from '../names';

/** With fewer payments, money that goes both ways may be a sale and a part of it given back. */
const LEAST_PAYMENTS = 4;

const isIn = ({ cents }: StoredLine) => cents > 0;

function isFriend(lines: readonly StoredLine[]): boolean {
  const amounts = new Set(lines.map(({ cents }) => Math.abs(cents)));
  const received = lines.filter(isIn);
  return (
    amounts.size >= LEAST_PAYMENTS &&
    received.length < lines.length &&
    new Set(received.map(({ cents }) => cents)).size === received.length &&
    received.every(({ cents, text }) => cents < SMALL_CENTS && partyOf(text).kind === 'person')
  );
}

const isShareOfBill = (line: StoredLine) =>
  isIn(line) &&
  line.cents % 25 !== 0 &&
  !line.reads_as &&
  !readsAsWork(`${line.text} ${line.memo}`);

/** The lines of a statement in which a friend pays back their share of a bill. */
export const repaidByFriends = (lines: readonly StoredLine[]): StoredLine[] =>
  [...groupBy(lines, ({ name }) => name.toLowerCase()).values()]
    .filter((own) => own.some(isShareOfBill) && isFriend(own))
    .flatMap((own) => own.filter(isShareOfBill));
