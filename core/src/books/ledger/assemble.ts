// Sorts the lines and the entries into rows, by the matches that hold.
import { groupBy, isLive, sumOf, type Entry } from '../../model';
import { isTransferCategory } from '../default-categories';
import { directionOf } from './filing';
import { Forest } from './forest';
import { isAboutAsMuch, mayHideFee } from './matching/clues';
import type { Payouts } from './matching/payouts';
import { amountOf, unmatched, type Makings, type RowMaker } from './row';
import { feeOn, holdsLine, idsOf, NONE } from './sides';
import type { Claim, LedgerRow, Line, Match } from './types';

export interface Pieces {
  lines: readonly Line[];
  /** The entries that count by themselves unless they are matched. */
  standalone: readonly Entry[];
  filings: ReadonlyMap<string, Entry>;
  filingsOf(line: Line): readonly Entry[];
  matches: readonly Match[];
  behind: Payouts['behind'];
}

/** By the id of each side whose row a match affects. A sale is not changed by its payout, nor a purchase by its return. */
function matchesById(matches: readonly Match[]) {
  const ends = matches.flatMap((match) => {
    const isOneSided = ['duplicate', 'payout', 'return'].includes(match.relation);
    return (isOneSided ? [match.left] : [match.left, match.right]).map(({ id }) => ({ id, match }));
  });
  const byEnd = [...groupBy(ends, ({ id }) => id)];
  return new Map(byEnd.map(([id, own]) => [id, own.map(({ match }) => match)]));
}

/**
 * The claims that are each a part of a line, as invoices are of the deposit that pays them. One that
 * comes close to the line by itself is no part: it is the whole, before its tip.
 */
function sharesIn(line: Line, claims: readonly Claim[]): readonly Claim[] {
  const smaller = claims.filter(({ cents, entry }) => cents / line.cents < 1 && isLive(entry));
  const isTooMuch = sumOf(smaller, ({ cents }) => cents) / line.cents > 1;
  const shares = smaller.filter(
    (claim) => claim.invoice || !(isTooMuch && isAboutAsMuch(claim, line)),
  );
  return shares.length > 1 || (shares[0]?.invoice && !shares[0].entry.own_amount) ? shares : NONE;
}

export function assembleRows(pieces: Pieces, { of: rowOf, ofUnmatched }: RowMaker): LedgerRow[] {
  const { lines, standalone, filings, filingsOf, matches, behind } = pieces;
  const about = matchesById(matches);
  const related = (id: string, relation: Match['relation']) =>
    about.get(id)?.filter((match) => match.relation === relation) ?? [];
  const claimsOn = (line: Line) => related(line.id, 'entry').map(({ left }) => left as Claim);
  const lineCountOf = ({ id }: { id: string }) => related(id, 'entry').length;

  const twins = new Forest<Claim>();
  for (const { relation, left, right } of matches)
    if (relation === 'twin') twins.join(left as Claim, right as Claim);
  const twinsOf = new Map<string, Claim[]>();
  for (const [root, followers] of groupBy(twins.followers(), (claim) => twins.rootOf(claim))) {
    // The one that a statement bears out leads, and the others have no row.
    const [lead = root, ...others] = [root, ...followers].sort(
      (a, b) => lineCountOf(b) - lineCountOf(a),
    );
    twinsOf.set(
      lead.id,
      others.filter((twin) => lineCountOf(twin) === 0),
    );
  }
  const absorbed = new Set([...twinsOf.values()].flat().map(({ id }) => id));
  const withTwins = (entry: Entry) => [
    entry,
    ...(twinsOf.get(entry.id) ?? NONE).map((twin) => twin.entry),
  ];
  const entriesOf = (claims: readonly Claim[]) => claims.flatMap(({ entry }) => withTwins(entry));
  const twinMatches = (entries: readonly Entry[]) => [
    ...new Set(entries.flatMap(({ id }) => related(id, 'twin'))),
  ];

  const passedTo = new Map<Line, Entry[]>();
  for (const payout of matches.filter(({ relation }) => relation === 'payout') as Match<
    Line,
    Line
  >[]) {
    const said = [...entriesOf(claimsOn(payout.left)), ...filingsOf(payout.left)].filter(
      (entry) => isLive(entry) && !isTransferCategory(entry.category_id),
    );
    for (const line of said.length > 0 ? behind(payout) : NONE) {
      passedTo.set(
        line,
        said.filter(({ type }) => type === directionOf(line).type),
      );
    }
  }

  function makingsOfMatched(line: Line, isReversed = false): Makings[] {
    const own = idsOf(line).flatMap((id) => about.get(id) ?? []);
    const reversed = isReversed
      ? undefined
      : (related(line.id, 'return')[0]?.right as Line | undefined);
    const reverses = reversed ? rowOf(makingsOfMatched(reversed, true)[0] as Makings) : null;
    const isMoved = own.some(({ relation }) => relation === 'move' || relation === 'payout');

    // A claim that several lines add up to has no row: its lines count, and take on what it says.
    const isSpread = groupBy(claimsOn(line), (claim) => lineCountOf(claim) > 1);
    const claims: Claim[] = isSpread.get(false) ?? [];
    const passed = [...entriesOf(isSpread.get(true) ?? NONE), ...(passedTo.get(line) ?? NONE)];
    const shares = isMoved ? NONE : sharesIn(line, claims);
    const wholes = claims.filter((claim) => !shares.includes(claim));
    const ofWhole = [...entriesOf(wholes), ...filingsOf(line)];

    const part = (
      entries: Entry[],
      cents: number | null,
      portion: Makings['portion'],
    ): Makings => ({
      line,
      entries,
      passed,
      matches: [...own, ...twinMatches(entries)],
      amount_cents: cents && Math.abs(cents),
      portion,
      reverses,
    });
    const claimed =
      shares.length > 0 ? sumOf(shares, ({ cents }) => cents) : (wholes[0]?.cents ?? line.cents);
    // Format 1 gave such a fee an entry of its own.
    const hasFee =
      claimed > line.cents &&
      !isMoved &&
      mayHideFee(line) &&
      claims.every(({ entry }) => isLive(entry) && !holdsLine(entry, line));
    const fee = hasFee ? feeOn(line, line.cents - claimed, line.name) : undefined;
    const fees = fee ? [unmatched(fee, filingsOf(fee))] : NONE;
    if (shares.length === 0) return [part(ofWhole, fee ? claimed : null, null), ...fees];

    const rest = amountOf(line, ofWhole) - Math.abs(claimed);
    const parts = shares.map(({ entry, cents }) => part(withTwins(entry), cents, 'share'));
    if (rest > 0) return [...parts, part(ofWhole, rest, 'rest')];
    return [...parts.map((share) => ({ ...share, passed: [...ofWhole, ...passed] })), ...fees];
  }

  const rows: LedgerRow[] = [];
  for (const line of lines) {
    const isPlain = !about.has(line.id) && line.copies.length === 0 && !passedTo.has(line);
    if (isPlain) rows.push(ofUnmatched(line, filings.get(line.id)));
    else rows.push(...makingsOfMatched(line).map(rowOf));
  }
  for (const entry of standalone) {
    if (!about.has(entry.id)) {
      rows.push(ofUnmatched(null, entry));
    } else if (lineCountOf(entry) === 0 && !absorbed.has(entry.id)) {
      const entries = withTwins(entry);
      rows.push(rowOf({ ...unmatched(null, entries), matches: twinMatches(entries) }));
    }
  }
  return rows;
}
