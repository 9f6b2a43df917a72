// Money that passes through a processor is on two statements. The processor's counts it, and the
// bank's or the card's row becomes a transfer for as long as that statement is in the books.
import { partsOf, uncategorizedId } from '../../books';
import {
  addDays,
  daysBetween,
  foldText,
  isLive,
  isWithin,
  live,
  type Entry,
  type Import,
} from '../../model';
import { isProcessor, OTHER_PROCESSOR } from '../statement';
import { byAmount } from './matches';
import { accountKey, transferId } from './movements';

/** How long after a processor's row its money can reach the bank. */
const PAYOUT_DAYS = 10;

type Counts = (entry: Entry) => boolean;

/** Tells which of a bank's or a card's entries one processor's statement already counts. */
function countedBy({ id, account, mapping }: Import, entries: readonly Entry[]): Counts {
  const own = entries.filter((entry) => entry.origin?.import_id === id && isLive(entry));
  const days = own.map(({ date }) => date).sort();
  const last = days.at(-1);
  if (!last) return () => false;

  const period = { from: days[0], to: addDays(last, PAYOUT_DAYS) };
  const amounts = byAmount(own);
  const name = accountKey(account);
  const isNamedIn = ({ origin, note }: Entry) =>
    mapping.source === OTHER_PROCESSOR
      ? foldText(note ?? '').includes(name)
      : origin?.processor === mapping.source;

  return (entry) => {
    if (!isNamedIn(entry)) return false;
    if (entry.type === 'income' && !entry.refund) return isWithin(entry.date, period);
    // A purchase through a processor need not be on the seller's statement, so it must be listed.
    return (amounts.get(entry.amount_cents) ?? []).some(
      ({ date }) => Math.abs(daysBetween(date, entry.date)) <= PAYOUT_DAYS,
    );
  };
}

function settled(entry: Entry, isCounted: boolean): Entry | null {
  if (!entry.origin) return null;
  const { former_category_id: former, former_split_ids: formerParts, ...origin } = entry.origin;
  const transfer = transferId(entry.type);
  const isTransfer = partsOf(entry).every((part) => part.category_id === transfer);
  const fileParts = (categoryOf: (index: number) => string) =>
    entry.splits?.map((part, index) => ({ ...part, category_id: categoryOf(index) })) ?? null;

  if (isCounted && !former && !isTransfer) {
    const remembering = {
      ...origin,
      former_category_id: entry.category_id,
      ...(entry.splits && { former_split_ids: entry.splits.map((part) => part.category_id) }),
    };
    const splits = fileParts(() => transfer);
    return { ...entry, category_id: transfer, splits, reviewed: true, origin: remembering };
  }
  if (!isCounted && former && isTransfer) {
    const splits = fileParts((index) => formerParts?.[index] ?? former);
    const reviewed = former !== uncategorizedId(entry.type);
    return { ...entry, category_id: former, splits, reviewed, origin };
  }
  return null;
}

/** The entries that must change, given the imports and entries as they are about to be. */
export function settlePayouts(imports: readonly Import[], entries: readonly Entry[]): Entry[] {
  const processors = live(imports).filter(({ mapping }) => isProcessor(mapping.source));
  const processorIds = new Set(processors.map(({ id }) => id));
  const counters = processors.map((statement) => countedBy(statement, entries));
  const isCounted: Counts = (entry) => counters.some((counts) => counts(entry));

  return entries
    .filter((entry) => isLive(entry) && entry.origin && !processorIds.has(entry.origin.import_id))
    .flatMap((entry) => settled(entry, isCounted(entry)) ?? []);
}
