// Money that passes through a processor is on two statements. The processor's counts it, and the
// bank's or the card's row becomes a transfer for as long as that statement is in the books.
import { partsOf, uncategorizedId } from '../..';
import { coveredPayouts, PAYOUT_DAYS } from './covered-payouts';
import {
  accountKey,
  entriesByImport,
  isSale,
  isTransfer,
  listedDay,
  signedCents,
  transferId,
} from './movements';
import { alsoListed } from './overlaps';
import { nearestFirst, pairUp } from './pairs';
import { isProcessor, OTHER_PROCESSOR } from '../../../files/statements';
import { byId, foldText, groupBy, isLive, live, type Entry, type Import } from '../../../model';
import { wasUndone } from '../../../sync';

const processorOf = ({ account, mapping }: Import) =>
  mapping.source === OTHER_PROCESSOR ? accountKey(account) : mapping.source;

function naming({ account, mapping }: Import, bankRows: readonly Entry[]): Entry[] {
  const name = accountKey(account);
  return bankRows.filter(({ origin, note }) =>
    mapping.source === OTHER_PROCESSOR
      ? foldText(note ?? '').includes(name)
      : origin?.processor === mapping.source,
  );
}

/** A processor lists a purchase as the bank does, and the money that funded it the other way round. */
const isListedAs = (bankRow: Entry, own: Entry) =>
  signedCents(bankRow) === (isTransfer(own) ? -signedCents(own) : signedCents(own));

/** `files` has all the rows that each of one processor's statements lists. */
function countedBy(files: readonly Entry[][], bankRows: readonly Entry[]): Entry[] {
  const rows = [...new Set(files.flat())];
  const periods = files.flatMap((file) => {
    const days = file.map(listedDay).sort();
    const [from, to] = [days[0], days.at(-1)];
    return from && to ? { from, to } : [];
  });
  // A purchase through a processor need not be on the seller's statement, so it must be listed.
  const others = bankRows.filter((entry) => !isSale(entry));
  return [
    ...coveredPayouts(bankRows.filter(isSale), { rows, periods }),
    ...pairUp(others, live(rows), nearestFirst(PAYOUT_DAYS), isListedAs).keys(),
  ];
}

/** A sale that outlived its statement's undo gives way to the payout that holds it, if that counts. */
function isPaidOut(sale: Entry, bankRows: readonly Entry[], counted: Set<Entry>): boolean {
  const [payout] = bankRows
    .filter((entry) => isSale(entry) && entry.date >= listedDay(sale))
    .sort((a, b) => a.date.localeCompare(b.date));
  return payout !== undefined && !counted.has(payout) && !isAllTransfer(asFiled(payout));
}

const isAllTransfer = (entry: Entry) =>
  partsOf(entry).every((part) => part.category_id === transferId(entry.type));

const refiled = (entry: Entry, categoryOf: (index: number) => string) =>
  entry.splits?.map((part, index) => ({ ...part, category_id: categoryOf(index) })) ?? null;

/** Takes an entry out of the totals, and remembers how it was filed. The user's later choice stands. */
function givingWay(entry: Entry): Entry {
  if (!entry.origin || entry.origin.former_category_id || isAllTransfer(entry)) return entry;
  const transfer = transferId(entry.type);
  const origin = {
    ...entry.origin,
    former_category_id: entry.category_id,
    ...(entry.splits && { former_split_ids: entry.splits.map((part) => part.category_id) }),
  };
  const splits = refiled(entry, () => transfer);
  return { ...entry, category_id: transfer, splits, reviewed: true, origin };
}

/** An entry as it was before it gave way, if it did. */
export function asFiled(entry: Entry): Entry {
  if (!entry.origin?.former_category_id || !isAllTransfer(entry)) return entry;
  const { former_category_id: former, former_split_ids: formerParts, ...origin } = entry.origin;
  const splits = refiled(entry, (index) => formerParts?.[index] ?? former);
  const reviewed = former !== uncategorizedId(entry.type);
  return { ...entry, category_id: former, splits, reviewed, origin };
}

/** The entries that must change, given the imports and entries as they are about to be. */
function settlePayouts(imports: readonly Import[], entries: readonly Entry[]): Entry[] {
  const processors = imports.filter(({ mapping }) => isProcessor(mapping.source));
  // A sale that the user deleted still explains its payout.
  const listed = entries.filter((entry) => !wasUndone(entry));
  const entriesOf = entriesByImport(listed);
  const ownOf = ({ id }: Import) => live(entriesOf.get(id) ?? []);
  const rowsOf = (file: Import) => [...(entriesOf.get(file.id) ?? []), ...alsoListed(file, listed)];
  const bankRows = imports.filter((statement) => !processors.includes(statement)).flatMap(ownOf);

  const counted = new Set(
    [...groupBy(live(processors), processorOf).values()].flatMap((files) =>
      countedBy(files.map(rowsOf), naming(files[0], bankRows)),
    ),
  );
  const undone = processors.filter((statement) => !isLive(statement));
  for (const statement of undone) {
    const named = naming(statement, bankRows);
    for (const sale of ownOf(statement)) if (isPaidOut(sale, named, counted)) counted.add(sale);
  }

  return [...bankRows, ...undone.flatMap(ownOf)].flatMap((entry) => {
    const settled = counted.has(entry) ? givingWay(entry) : asFiled(entry);
    return settled === entry ? [] : settled;
  });
}

/** The changed entries, with whatever else must change for payouts to count once. */
export function withPayouts(
  imports: readonly Import[],
  entries: readonly Entry[],
  changed: Entry[],
) {
  if (!imports.some(({ mapping }) => isProcessor(mapping.source))) return changed;
  const after = [...byId([...entries, ...changed]).values()];
  return [...byId([...changed, ...settlePayouts(imports, after)]).values()];
}
