// A move between two of the owner's accounts is on both statements: the same amount, a few days
// apart. That finds the moves whose words alone leave a doubt.
import { CATEGORY_IDS, uncategorizedId } from '../..';
import {
  accountKey,
  isTransfer,
  listedDay,
  signedCents,
  transferId,
  type Movement,
  type Reading,
} from './movements';
import { nearestFirst, pairUp, POSTING_DAYS, type DatedAmount } from './pairs';
import { isProcessor } from '../../../files/statements';
import { mayBeOneMove, type MoveSide } from '../../../files/statements/move-wording';
import { isLive, live, type Books, type Entry, type Import } from '../../../model';

interface Side extends DatedAmount, MoveSide {
  account: string;
  isIn: boolean;
  movement?: Movement;
  entry?: Entry;
}

const sideOf = (money: Movement | Entry) => ({
  amount_cents: money.amount_cents,
  isIn: signedCents(money) > 0,
  isTransfer: isTransfer(money),
});

/** Rows of other banks and cards, but for those that the user typed, split or tied to an invoice. */
function sidesInBooks(books: Books<'entries' | 'imports'>, amounts: Set<number>): Side[] {
  const accounts = new Map(
    live(books.imports)
      .filter(({ mapping }) => !isProcessor(mapping.source))
      .map(({ id, account }) => [id, accountKey(account)]),
  );
  return books.entries.flatMap((entry) => {
    const account = amounts.has(entry.amount_cents) && accounts.get(entry.origin?.import_id ?? '');
    const isOwnWork = entry.origin?.matched ?? entry.invoice_id ?? entry.splits?.length;
    if (!account || !isLive(entry) || isOwnWork || entry.origin?.processor) return [];
    const onCard = entry.payment_method === 'card';
    const text = entry.note ?? '';
    return { ...sideOf(entry), date: listedDay(entry), text, onCard, account, entry };
  });
}

function pairSides(sides: Side[], fits: (out: Side, into: Side) => boolean) {
  return pairUp(
    sides.filter(({ isIn }) => !isIn),
    sides.filter(({ isIn }) => isIn),
    nearestFirst(POSTING_DAYS),
    (out, into) => out.account !== into.account && fits(out, into),
  );
}

/** For each movement that is one side of such a move, the entry that is its other side. */
export function findMoves(
  books: Books<'entries' | 'imports'>,
  movements: readonly Movement[],
  reading: Reading,
): Map<Movement, Entry> {
  const moves = new Map<Movement, Entry>();
  if (isProcessor(reading.mapping.source)) return moves;
  const account = accountKey(reading.account);
  const inBooks = sidesInBooks(books, new Set(movements.map((one) => one.amount_cents)));
  const amounts = new Set(
    inBooks.flatMap((side) => (side.account === account ? [] : side.amount_cents)),
  );
  const inFile = movements
    .filter(({ amount_cents }) => amounts.has(amount_cents))
    .map((movement): Side => {
      const { date, description: text, on_card: onCard } = movement.row;
      return { ...sideOf(movement), date, text, onCard, account, movement };
    });

  const sides = [...inBooks, ...inFile];
  const transfers = sides.filter((side) => side.isTransfer);
  const complete = new Set([...pairSides(transfers, () => true)].flat());
  const open = sides.filter((side) => !complete.has(side));
  const isNewMove = (out: Side, into: Side) =>
    Boolean(out.movement ?? into.movement) && mayBeOneMove(out, into);

  for (const [out, into] of pairSides(open, isNewMove)) {
    const [movement, entry] = [out.movement ?? into.movement, out.entry ?? into.entry];
    if (movement && entry) moves.set(movement, entry);
  }
  return moves;
}

const PERSONAL = [CATEGORY_IDS.personalIncome, CATEGORY_IDS.personalExpense];
const isCounted = (entry: Entry) => !isTransfer(entry) && !PERSONAL.includes(entry.category_id);

/** Puts an entry up for review as a transfer, because the import `import_id` has its other side. */
export function proposeMove(entry: Entry, import_id: string | undefined): Entry {
  if (!import_id || !entry.origin || !isCounted(entry)) return entry;
  const origin = { ...entry.origin, paired: { import_id, category_id: entry.category_id } };
  return { ...entry, category_id: transferId(entry.type), reviewed: false, origin };
}

/**
 * The proposals that rested on an import, taken back. Those that the user has filed stand, and one
 * whose other side is `kept` by another import now rests on that.
 */
export function withdrawMoves(
  entries: readonly Entry[],
  statement: Import,
  kept: readonly Entry[],
): Entry[] {
  const proposed = live(entries).filter(
    ({ origin, reviewed }) => origin?.paired?.import_id === statement.id && !reviewed,
  );
  const isOpposite = (one: Entry, other: Entry) => signedCents(one) === -signedCents(other);
  const otherSides = pairUp(proposed, kept, nearestFirst(POSTING_DAYS), isOpposite);

  return proposed.flatMap((entry) => {
    if (!entry.origin?.paired) return [];
    const { paired, ...origin } = entry.origin;
    const import_id = otherSides.get(entry)?.origin?.import_id;
    if (import_id) return { ...entry, origin: { ...origin, paired: { ...paired, import_id } } };
    const reviewed = paired.category_id !== uncategorizedId(entry.type);
    return { ...entry, category_id: paired.category_id, reviewed, origin };
  });
}
