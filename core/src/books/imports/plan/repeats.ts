// A row's id rests on its account's name and its text. The same account under another name, or in
// a format with other words and days, shows itself by listing the same amounts over the same days.
import {
  accountKey,
  listedCents,
  listedDay,
  signedCents,
  type Movement,
  type Reading,
} from './movements';
import { earliestFirst, pairUp, POSTING_DAYS, type DatedAmount } from './pairs';
import { isProcessor, OTHER_PROCESSOR } from '../../../files/statements';
import { mostly } from '../../../files/tables';
import {
  addDays,
  foldText,
  groupBy,
  isWithin,
  live,
  type Books,
  type Entry,
  type Import,
} from '../../../model';
import { bankTextIn } from '../../review';

/** Fewer equal amounts than this can be chance. */
const TELLING_PAIRS = 3;

/** Up to this share of the days can differ because the user changed them. */
const STRAY_SHARE = 0.1;

interface Listed extends DatedAmount {
  id: string;
  text: string;
  entry?: Entry;
}

const inOrder = (rows: Listed[]) =>
  rows.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

const listedInFile = (movements: readonly Movement[]) =>
  inOrder(
    movements.map((movement) => ({
      id: movement.id,
      date: movement.date,
      amount_cents: signedCents(movement),
      text: movement.row.description,
    })),
  );

const listedInBooks = (entries: readonly Entry[]) =>
  inOrder(
    entries.map((entry) => ({
      id: entry.id,
      date: listedDay(entry),
      amount_cents: listedCents(entry),
      text: `${entry.vendor ?? ''} ${entry.note ?? ''}`,
      entry,
    })),
  );

/** The rows that fall on the days which the others cover. Both are in order. */
function during(rows: Listed[], others: Listed[], slackDays: number): Listed[] {
  const [first, last] = [others[0], others.at(-1)];
  if (!first || !last) return [];
  const period = { from: addDays(first.date, -slackDays), to: addDays(last.date, slackDays) };
  return rows.filter(({ date }) => isWithin(date, period));
}

function compare(earlier: Listed[], rows: Listed[], slackDays: number) {
  const [theirs, ours] = [during(earlier, rows, slackDays), during(rows, earlier, slackDays)];
  const pairs = [...pairUp(theirs, ours, earliestFirst(POSTING_DAYS))];
  const lengths = [theirs.length, ours.length];
  return { pairs, compared: Math.max(...lengths), fewest: Math.min(...lengths) };
}

/** How many rows a file shares with an account, or -1 if their common days show it to be another's. */
export function sharedRows(entries: readonly Entry[], movements: readonly Movement[]): number {
  const { pairs, fewest } = compare(listedInBooks(entries), listedInFile(movements), 0);
  return fewest >= TELLING_PAIRS && pairs.length * 2 < fewest ? -1 : pairs.length;
}

function shareAWord([one, other]: [Listed, Listed]): boolean {
  const words = foldText(one.text).match(/[a-z]{4,}/g) ?? [];
  return words.some((word) => foldText(other.text).includes(word));
}

/** Two accounts can share a subscription or a weekly fee, so another name needs more proof. */
function isTelling(pairs: [Listed, Listed][], earlier: Import, reading: Reading): boolean {
  const isSameName = accountKey(earlier.account) === accountKey(reading.account);
  const amounts = new Set(pairs.map(([{ amount_cents }]) => amount_cents));
  if ((isSameName ? pairs.length : amounts.size) >= TELLING_PAIRS) return true;
  return (isSameName || earlier.layout !== reading.layout) && mostly(pairs, shareAWord);
}

/** The rows that both lists have, if those are most of what they list over their common days. */
function commonRows(earlier: Listed[], rows: Listed[]): [Listed, Listed][] {
  const strict = compare(earlier, rows, 0);
  // One format may give the day of a purchase, and another the day that it posted.
  const shifted = strict.pairs.filter(([one, other]) => one.date !== other.date);
  const daysAgree = shifted.length < strict.pairs.length * STRAY_SHARE;
  const overlaps = strict.compared > 0;
  const { pairs, compared } =
    daysAgree || !overlaps ? strict : compare(earlier, rows, POSTING_DAYS);
  return pairs.length * 2 > compared ? pairs : [];
}

/** A card's file can be taken for a bank's, and a processor's can go unrecognized. */
function mayBeOneSource(one: string, other: string): boolean {
  if (isProcessor(one) !== isProcessor(other)) return false;
  return !isProcessor(one) || one === other || [one, other].includes(OTHER_PROCESSOR);
}

const isReadAlike = (earlier: Import, { account, layout, mapping }: Reading) =>
  accountKey(earlier.account) === accountKey(account) &&
  earlier.layout === layout &&
  earlier.mapping.columns.date === mapping.columns.date &&
  earlier.mapping.columns.description === mapping.columns.description;

const wordingOf = (text: string) =>
  foldText(bankTextIn(text))
    .split(/\s+/)
    .filter((word) => !/\d/.test(word))
    .join();

/** The same words with another reference are another charge. */
const isReworded = ([{ entry }, { text }]: [Listed, Listed]) =>
  wordingOf(entry?.note ?? '') !== wordingOf(text);

interface Repeat {
  statement: Import;
  entry: Entry;
}

/** The import whose reading gave an entry its key. */
const readerOf = ({ origin }: Entry) => origin?.first_import_id ?? origin?.import_id;

/** The live imports' entries. */
function entriesByReading({ entries, imports }: Books<'entries' | 'imports'>) {
  const liveIds = new Set(live(imports).map(({ id }) => id));
  const held = entries.filter(({ origin }) => origin && liveIds.has(origin.import_id));
  return groupBy(held, readerOf);
}

/**
 * For each of the movements that an earlier import read under another id, that import and entry.
 * `known` are the entries that the file lists under their own ids.
 */
export function findRepeats(
  books: Books<'entries' | 'imports'>,
  movements: readonly Movement[],
  reading: Reading,
  known: readonly Entry[],
): Map<string, Repeat> {
  const sharing = new Set(known.map(readerOf));
  const repeats = new Map<string, Repeat>();
  const statements = books.imports
    .filter((earlier) => mayBeOneSource(earlier.mapping.source, reading.mapping.source))
    // Between files that are read alike the ids have settled it, unless a shared row was reworded.
    .filter((earlier) => !isReadAlike(earlier, reading) || sharing.has(earlier.id))
    .sort((a, b) => a.imported_at.localeCompare(b.imported_at));
  if (statements.length === 0) return repeats;

  const entriesOf = entriesByReading(books);
  const rows = listedInFile(movements);
  for (const statement of statements) {
    const entries = entriesOf.get(statement.id);
    if (!entries) continue;
    const unpaired = rows.filter(({ id }) => !repeats.has(id));
    const common = commonRows(listedInBooks(entries), unpaired);
    const pairs = isReadAlike(statement, reading) ? common.filter(isReworded) : common;
    if (!isTelling(pairs, statement, reading)) continue;
    for (const [{ entry }, { id }] of pairs) if (entry) repeats.set(id, { statement, entry });
  }
  return repeats;
}
