// Checks each match against how the user filed its sides. Where the two disagree, the match becomes a
// question, and it holds meanwhile only if it is more than a guess from amounts.
import { MERGING } from './matching/matcher';
import { groupBy, isLive, yearOf, type Entry } from '../../model';
import { isPersonalCategory, isTransferCategory } from '../default-categories';
import { disagree, isFiled } from './combine';
import { isLine } from './sides';
import type { Claim, Doubt, Line, Match, Side } from './types';

type SaidOf = (side: Side) => readonly Entry[];

const onlyAsks = (match: Match): Match =>
  match.holds ? { ...match, holds: false, doubt: 'filed_otherwise' } : match;

/** Weighs a match whose two sides become one row. */
function weighMerge(match: Match, saidOf: SaidOf): Match {
  const { relation, left, right, doubt } = match;
  const isDisputed = saidOf(left).some((one) =>
    saidOf(right).some((other) => disagree(one, other)),
  );
  const isGuess =
    relation === 'entry' && (doubt === 'nameless' || doubt === 'less_fee' || doubt === 'sum');
  if (isDisputed && isGuess) return onlyAsks(match);
  if (doubt) return match;
  if (isDisputed) return { ...match, doubt: 'filed_otherwise' };
  return relation === 'entry' && yearOf(left.date) !== yearOf(right.date)
    ? { ...match, doubt: 'new_year' }
    : match;
}

/** The parts of a sum hold together or not at all. */
function sumsAsOne(merges: Match[]): Match[] {
  const stopped = new Map<Side, Doubt | null>();
  for (const { relation, holds, left, right, doubt } of merges) {
    if (relation === 'entry' && !holds) stopped.set(left, doubt).set(right, doubt);
  }
  return merges.map((match) => {
    if (match.relation !== 'entry' || !match.holds) return match;
    const doubt = stopped.get(match.left) ?? stopped.get(match.right);
    return doubt ? { ...match, holds: false, doubt } : match;
  });
}

/** Weighs a match that turns lines into a transfer, a refund or a payment of tax. */
function weighRefiling(match: Match, saidOf: SaidOf): Match | undefined {
  const { relation, left, right, doubt } = match;
  // The processor's statement counts this money, however its payout was filed.
  if (relation === 'payout' && !doubt) return match;

  const refiled = relation === 'move' ? [left, right] : [relation === 'tax_payment' ? right : left];
  const agrees = ({ category_id, refund }: Entry) =>
    relation === 'return'
      ? refund
      : (relation === 'tax_payment' ? isPersonalCategory : isTransferCategory)(category_id);
  const dissent = refiled
    .flatMap(saidOf)
    .filter((entry) => (isFiled(entry) || !match.holds) && !agrees(entry));

  if (dissent.length === 0) return match.holds ? match : undefined;
  // Personal money counts toward nothing either way, so there is nothing to ask.
  return dissent.every(({ category_id }) => isPersonalCategory(category_id))
    ? undefined
    : onlyAsks(match);
}

/** Leaves out the matches that neither hold nor are worth a question. */
export function weigh(
  matches: readonly Match[],
  filingsOf: (line: Line) => readonly Entry[],
): Match[] {
  const isMerge = groupBy(matches, ({ relation }) => MERGING.includes(relation));
  const ownOf: SaidOf = (side) =>
    isLine(side) ? filingsOf(side) : [(side as Claim).entry ?? []].flat();
  const merges = sumsAsOne(
    (isMerge.get(true) ?? []).map((match) => (match.answered ? match : weighMerge(match, ownOf))),
  );

  const claims = groupBy(
    merges.filter(({ relation, holds }) => holds && relation === 'entry'),
    ({ right }) => right,
  );
  const saidOf: SaidOf = (side) => [
    ...(claims.get(side) ?? []).flatMap(({ left }) => ownOf(left)),
    ...ownOf(side),
  ];
  const others = (isMerge.get(false) ?? []).flatMap((match) =>
    match.answered ? match : (weighRefiling(match, saidOf) ?? []),
  );

  // Nothing is asked about what is in the trash.
  return [...merges, ...others].map((match) =>
    match.doubt && ![match.left, match.right].flatMap(saidOf).every(isLive)
      ? { ...match, doubt: null }
      : match,
  );
}
