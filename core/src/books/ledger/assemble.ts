// Sorts the lines and the entries into rows, by the matches that hold.
import { isLive, sumOf, type Entry } from '../../model';
import { isTransferCategory } from '../default-categories';
import type { SortedEntries } from './entries';
import { directionOf } from './filing';
import { isAboutAsMuch, mayHideFee } from './matching/clues';
import type { LinesBehind } from './matching/processors';
import { amountOf, makesTransfer, unmatched, type RowInput, type RowMaker } from './row';
import { feeOn, holdsLine, NONE } from './sides';
import { Ties } from './ties';
import type { Claim, LedgerRow, Line, Match } from './types';

interface Pieces extends Pick<SortedEntries, 'standalone' | 'filings' | 'filingsOf'> {
  behind: LinesBehind;
  payoutFees: ReadonlyMap<Line, Line>;
  lines: readonly Line[];
  matches: readonly Match[];
}

interface Assembly extends Pieces {
  ties: Ties;
  passedTo: ReadonlyMap<Line, readonly Entry[]>;
  make: RowMaker;
}

const entryOf = ({ entry }: Claim) => entry;
const totalOf = (claims: readonly Claim[]) => sumOf(claims, ({ cents }) => cents);

/** For each of a processor's lines, the entries that it takes over from its payout. */
function passedOn({ matches, filingsOf, behind }: Pieces, ties: Ties): Map<Line, Entry[]> {
  const passedTo = new Map<Line, Entry[]>();
  const payouts = matches.filter(({ relation }) => relation === 'payout') as Match<Line, Line>[];
  for (const payout of payouts) {
    const said = [
      ...ties.withTwins(ties.claimsOn(payout.left).map(entryOf)),
      ...filingsOf(payout.left),
    ].filter((entry) => isLive(entry) && !isTransferCategory(entry.category_id));
    for (const line of said.length > 0 ? behind(payout) : NONE) {
      const ofItsSide = said.filter(({ type }) => type === directionOf(line).type);
      passedTo.set(line, ofItsSide);
    }
  }
  return passedTo;
}

/**
 * The claims that divide a line between them, as invoices do the deposit that pays them. A claim that
 * is nearly the whole line is left out, because it is the same payment before its tip.
 */
function sharesIn(line: Line, claims: readonly Claim[]): readonly Claim[] {
  const smaller = claims.filter(({ cents, entry }) => cents / line.cents < 1 && isLive(entry));
  const isTooMuch = totalOf(smaller) / line.cents > 1;
  const shares = smaller.filter(
    (claim) => claim.invoice || !(isTooMuch && isAboutAsMuch(claim, line)),
  );
  return shares.length > 1 || (shares[0]?.invoice && !shares[0].entry.own_amount) ? shares : NONE;
}

/** The fee by which a line falls short of what was paid. Format 1 gave such a fee an entry of its own. */
function feeWithin(line: Line, claims: readonly Claim[]): Line | undefined {
  const cents = line.cents - totalOf(claims);
  const isUnbooked = claims.every(({ entry }) => isLive(entry) && !holdsLine(entry, line));
  return cents < 0 && isUnbooked && mayHideFee(line) ? feeOn(line, cents, line.name) : undefined;
}

/** A matched line as one undivided row, with every entry that applies to the whole of it. */
function wholeOf(
  line: Line,
  claims: readonly Claim[],
  spread: readonly Claim[],
  assembly: Assembly,
): RowInput {
  const { ties, filingsOf, passedTo } = assembly;
  const entries = [...ties.withTwins(claims.map(entryOf)), ...filingsOf(line)];
  const passed = [...ties.withTwins(spread.map(entryOf)), ...(passedTo.get(line) ?? NONE)];
  return {
    ...unmatched(line, entries),
    passed,
    matches: [...ties.of(line), ...ties.betweenTwins(entries)],
  };
}

/** A line as it was before a fee was kept out of it, and that fee. */
const withFee = (whole: RowInput, line: Line, fee: Line | undefined, { filingsOf }: Assembly) =>
  fee
    ? [{ ...whole, amount_cents: line.cents - fee.cents }, unmatched(fee, filingsOf(fee))]
    : [whole];

/** A matched line gives one row, or one for each share and one for their rest; and a fee gives another. */
function inputsOf(line: Line, assembly: Assembly): RowInput[] {
  const { ties, filingsOf } = assembly;
  // A claim that several lines add up to has no row: its lines count, and take on what it says.
  const spread = ties.claimsOn(line).filter(({ entry }) => ties.lineCountOf(entry) > 1);
  const claims = ties.claimsOn(line).filter((claim) => !spread.includes(claim));
  if (ties.of(line).some(makesTransfer)) {
    const moved = wholeOf(line, claims, spread, assembly);
    const isAsListed = moved.entries.every((entry) => isLive(entry) && !entry.own_amount);
    return withFee(moved, line, isAsListed ? assembly.payoutFees.get(line) : undefined, assembly);
  }
  if (claims.length === 0) return [wholeOf(line, claims, spread, assembly)];

  const shares = sharesIn(line, claims);
  const whole = wholeOf(
    line,
    claims.filter((claim) => !shares.includes(claim)),
    spread,
    assembly,
  );
  const fee = feeWithin(line, shares.length > 0 ? shares : claims.slice(0, 1));
  if (shares.length === 0) return withFee(whole, line, fee, assembly);

  const rest = amountOf(line, whole.entries) - Math.abs(totalOf(shares));
  const parts = shares.map(({ entry }): RowInput => {
    const entries = ties.withTwins([entry]);
    return {
      ...whole,
      entries,
      passed: rest > 0 ? whole.passed : [...whole.entries, ...whole.passed],
      matches: [...ties.of(line), ...ties.betweenTwins(entries)],
      amount_cents: entry.amount_cents,
      portion: 'share',
    };
  });
  return rest > 0
    ? [...parts, { ...whole, amount_cents: rest, portion: 'rest' }]
    : [...parts, ...(fee ? [unmatched(fee, filingsOf(fee))] : NONE)];
}

function rowsOfMatched(line: Line, assembly: Assembly): LedgerRow[] {
  const { ties, make } = assembly;
  const reversed = ties.reversedBy(line);
  const [reverses = null] = reversed ? inputsOf(reversed, assembly).map(make.of) : [];
  return inputsOf(line, assembly).map((input) =>
    make.of(reverses ? { ...input, reverses } : input),
  );
}

export function assembleRows(pieces: Pieces, make: RowMaker): LedgerRow[] {
  const ties = new Ties(pieces.matches);
  const passedTo = passedOn(pieces, ties);
  const assembly = { ...pieces, ties, passedTo, make };
  const rows: LedgerRow[] = [];

  for (const line of pieces.lines) {
    const isPlain = !ties.has(line.id) && line.copies.length === 0 && !passedTo.has(line);
    if (isPlain) rows.push(make.ofUnmatched(line, pieces.filings.get(line.id)));
    else rows.push(...rowsOfMatched(line, assembly));
  }
  for (const entry of pieces.standalone) {
    if (!ties.has(entry.id)) {
      rows.push(make.ofUnmatched(null, entry));
    } else if (!ties.countsElsewhere(entry)) {
      const entries = ties.withTwins([entry]);
      rows.push(make.of({ ...unmatched(null, entries), matches: ties.betweenTwins(entries) }));
    }
  }
  return rows;
}
