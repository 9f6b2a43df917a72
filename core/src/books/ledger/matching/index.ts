// The order in which the relations are looked for. Each works on what the ones before it left.
import { indexLines, type LineIndex } from './line-index';
import { byId, isLive, type Account, type Books, type Entry } from '../../../model';
import { claimMaker, dayNumber, holdsLine, idsOf } from '../sides';
import type { Claim, Line, Match, OpenImport, Side } from '../types';
import { LONGEST_DAYS, matchClaims } from './claims';
import { distinctLines } from './duplicates';
import { Matcher, type Finder, type Verdicts } from './matcher';
import { matchMoves } from './moves';
import { feesOfPayouts } from './payout-fees';
import { matchNamedPayouts, matchUnnamedPayouts } from './payouts';
import { linesBehindAmong, processorsOf, type LinesBehind } from './processors';
import { matchReturns } from './returns';
import { matchTaxPayments } from './tax-payments';
import { matchTwins } from './twins';

/** Most books have no link to look up, so the index is made on first use. */
function finderOf<S extends Side>(list: () => readonly S[]): Finder<S> {
  let index: Map<string, S> | undefined;
  return (id) => {
    if (!index) {
      index = byId(list());
      for (const side of list())
        if (side.copies.length > 0) for (const own of idsOf(side)) index.set(own, side);
    }
    return index.get(id);
  };
}

const isSure = ({ holds, doubt }: Match) => holds && !doubt;

export interface MatchedLines {
  lines: readonly Line[];
  lapsed: readonly Line[];
  matches: readonly Match[];
  find: Finder<Line>;
  index: LineIndex;
  /** The lines that surely are a processor's payouts, each with its match. */
  payouts: ReadonlyMap<Line, Match<Line, Line>>;
  behind: LinesBehind;
  /** The fees that were kept out of payouts, and that no statement lists. */
  payoutFees: ReadonlyMap<Line, Line>;
  /** Every id of the lines that the statements show to be transfers. */
  transferIds: ReadonlySet<string>;
  /** Whether any statement is near enough to a day to list what was recorded on it. */
  reaches(day: number): boolean;
}

/** Matches lines with other lines: duplicates, payouts, moves and returns. */
export function matchLines(
  imports: ReadonlyMap<Account, readonly OpenImport[]>,
  verdicts: Verdicts,
): MatchedLines {
  const accounts = [...imports.values()].map((own) =>
    distinctLines(
      own,
      verdicts,
      finderOf(() => own.flatMap(({ lines }) => lines)),
    ),
  );
  const lines = ([] as Line[]).concat(...accounts.map((account) => account.lines));
  const find = finderOf(() => lines);

  const payouts = new Matcher('payout', verdicts, find, find);
  const moves = new Matcher('move', verdicts, find, find);
  const returns = new Matcher('return', verdicts, find, find);
  const processors = processorsOf(imports, lines);

  const unseen = matchNamedPayouts(payouts, moves, processors, lines);
  if (accounts.length > 1) matchMoves(moves, payouts.freeAmong(lines));
  const unmoved = moves.freeAmong(lines);
  matchUnnamedPayouts(payouts, unseen, unmoved);
  // A sale that was paid out can still be refunded, so only the payouts themselves are left out.
  const paidOut = new Set(payouts.matches.map(({ left }) => left));
  matchReturns(returns, paidOut.size > 0 ? unmoved.filter((line) => !paidOut.has(line)) : unmoved);

  const moved = new Set(moves.matches.filter(isSure).flatMap(({ left, right }) => [left, right]));
  const transfers = lines.filter((line) => line.reads_as === 'transfer' || moved.has(line));
  const ends = [...imports.values()]
    .flat()
    .flatMap(({ period }) => [period.from, period.to].map(dayNumber));
  const [first, last] = [Math.min(...ends) - LONGEST_DAYS, Math.max(...ends) + LONGEST_DAYS];
  return {
    lines,
    lapsed: accounts.flatMap(({ lapsed }) => lapsed),
    matches: [...accounts, payouts, moves, returns].flatMap(({ matches }) => matches),
    find,
    index: indexLines(lines),
    behind: linesBehindAmong(processors),
    payoutFees: feesOfPayouts(payouts.matches, processors),
    payouts: new Map(payouts.matches.filter(isSure).map((match) => [match.left, match])),
    transferIds: new Set(transfers.flatMap(idsOf)),
    reaches: (day) => day >= first && day <= last,
  };
}

/** What the user recorded, and those of their decisions about lines that can change a match. */
export interface Recorded extends Books<'entries' | 'clients' | 'invoices' | 'tax_payments'> {
  /** Lines that are in the trash. */
  deletedIds: readonly string[];
  /** Lines that are filed as a transfer against what the statements say, or the reverse. */
  overruledIds: readonly string[];
}

/** Matches the user's entries and tax payments with lines, and the entries with each other. */
export function matchRecorded(
  statements: MatchedLines,
  recorded: Recorded,
  verdicts: Verdicts,
): Match[] {
  const linked = new Set(verdicts.links.flatMap(({ left_id, right_id }) => [left_id, right_id]));
  const mayMatch = (entry: Entry) =>
    linked.has(entry.id) ||
    (isLive(entry) &&
      (entry.type === 'income' || entry.receipt_id || statements.reaches(dayNumber(entry.date))));
  const all = recorded.entries.filter(mayMatch).map(claimMaker(recorded));
  const claims = all.filter(({ entry }) => isLive(entry));
  const findClaim = finderOf(() => all);

  const deleted = new Set(recorded.deletedIds.flatMap((id) => statements.find(id) ?? []));
  const overruled = new Set(recorded.overruledIds.map(statements.find));
  const isTransfer = (line: Line) =>
    statements.payouts.has(line) || statements.transferIds.has(line.id) !== overruled.has(line);
  const kept = statements.index.where((line) => !deleted.has(line));
  const offered = {
    counted: kept.where((line) => !isTransfer(line)),
    payouts: kept.where((line) => statements.payouts.has(line)),
    transfers: kept.where(isTransfer),
    salesBehind(line: Line) {
      const payout = statements.payouts.get(line);
      return payout ? statements.behind(payout) : [];
    },
  };

  const onLines = new Matcher(
    'entry',
    verdicts,
    findClaim,
    statements.find,
    possibleLinks(deleted),
  );
  if (statements.lines.length > 0) matchClaims(onLines, claims, offered);

  const twins = new Matcher('twin', verdicts, findClaim, findClaim, (...pair) =>
    pair.every(({ entry }) => isLive(entry)),
  );
  matchTwins(twins, claims, (claim) => !onLines.isFree(claim));

  const taxes = matchTaxPayments(recorded.tax_payments, offered.counted, verdicts, statements.find);
  return [...onLines.matches, ...twins.matches, ...taxes];
}

/**
 * An entry and its line are in the trash together or not at all, and a deposit that two devices each
 * gave to another invoice pays only the first.
 */
function possibleLinks(deleted: ReadonlySet<Line>) {
  const spent = new Map<Line, number>();
  return ({ entry, invoice, cents }: Claim, line: Line): boolean => {
    if (!isLive(entry)) return deleted.has(line) || holdsLine(entry, line);
    if (deleted.has(line)) return false;
    if (!invoice) return true;
    const before = spent.get(line) ?? 0;
    spent.set(line, before + cents);
    return before < Math.abs(line.cents);
  };
}
