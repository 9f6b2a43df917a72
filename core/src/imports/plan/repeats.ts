// A row's id rests on its account's name and its text. The same account under another name, or in
// a format with other words and days, shows itself by listing the same amounts over the same days.
import { addDays, foldText, isWithin, live, type Books, type Import } from '../../model';
import { isProcessor } from '../statement';
import { mostly } from '../table';
import {
  accountKey,
  entriesByImport,
  listedDay,
  signedCents,
  type Movement,
  type Reading,
} from './movements';
import { earliestFirst, pairUp, POSTING_DAYS, type DatedAmount } from './pairs';

/** Fewer equal amounts than this can be chance. */
const TELLING_PAIRS = 3;

/** Up to this share of the days can differ because the user changed them. */
const STRAY_SHARE = 0.1;

interface Listed extends DatedAmount {
  id: string;
  text: string;
}

const inOrder = (rows: Listed[]) =>
  rows.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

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
  return { pairs, compared: Math.max(theirs.length, ours.length) };
}

function shareAWord([one, other]: [Listed, Listed]): boolean {
  const words = foldText(one.text).match(/[a-z]{4,}/g) ?? [];
  return words.some((word) => foldText(other.text).includes(word));
}

/** The ids of the rows that an earlier statement has, if it is of the same account. */
function repeatedIds(earlier: Listed[], rows: Listed[]): string[] {
  const strict = compare(earlier, rows, 0);
  // One format may give the day of a purchase, and another the day that it posted.
  const shifted = strict.pairs.filter(([one, other]) => one.date !== other.date);
  const daysAgree = shifted.length < strict.pairs.length * STRAY_SHARE;
  const overlaps = strict.compared > 0;
  const { pairs, compared } =
    daysAgree || !overlaps ? strict : compare(earlier, rows, POSTING_DAYS);
  const isTelling = pairs.length >= TELLING_PAIRS || mostly(pairs, shareAWord);
  return isTelling && pairs.length * 2 > compared ? pairs.map(([, { id }]) => id) : [];
}

/** Between files that are read alike, the ids have settled it. Banks and processors never repeat. */
function mayRepeat(earlier: Import, { account, layout, mapping }: Reading): boolean {
  const isReadAlike =
    accountKey(earlier.account) === accountKey(account) &&
    earlier.layout === layout &&
    earlier.mapping.columns.date === mapping.columns.date &&
    earlier.mapping.columns.description === mapping.columns.description;
  return !isReadAlike && isProcessor(earlier.mapping.source) === isProcessor(mapping.source);
}

/** For each of the movements that an earlier import holds under another id, that import. */
export function findRepeats(
  books: Books<'entries' | 'imports'>,
  movements: readonly Movement[],
  reading: Reading,
): Map<string, Import> {
  const repeats = new Map<string, Import>();
  const statements = live(books.imports)
    .filter((earlier) => mayRepeat(earlier, reading))
    .sort((a, b) => a.imported_at.localeCompare(b.imported_at));
  if (statements.length === 0) return repeats;

  const entriesOf = entriesByImport(books.entries);
  const rows = inOrder(
    movements.map((movement) => ({
      id: movement.id,
      date: movement.date,
      amount_cents: signedCents(movement),
      text: movement.row.description,
    })),
  );
  for (const statement of statements) {
    const earlier = (entriesOf.get(statement.id) ?? []).map((entry) => ({
      id: entry.id,
      date: listedDay(entry),
      amount_cents: signedCents(entry),
      text: `${entry.vendor ?? ''} ${entry.note ?? ''}`,
    }));
    const unpaired = rows.filter(({ id }) => !repeats.has(id));
    for (const id of repeatedIds(inOrder(earlier), unpaired)) repeats.set(id, statement);
  }
  return repeats;
}
