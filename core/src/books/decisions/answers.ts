// The user's word on whether two records are the same money.
import { derivedId, isMoneyIn, type Changes, type Draft, type Relation } from '../../model';
import { idsOf } from '../ledger/sides';
import type { LedgerRow, Match, Question } from '../ledger/types';

/** Two devices that answer about the same pair write the same row. */
export const linkOf = (
  relation: Relation,
  left_id: string,
  right_id: string,
  same: boolean,
): Draft<'links'> => ({
  id: derivedId('link', ...[left_id, right_id].sort()),
  relation,
  left_id,
  right_id,
  same,
  deleted_at: null,
});

/** A line is linked under each of its ids, so that the answer outlives the undoing of any one import. */
export const linksFor = (matches: readonly Match[], same: boolean): Draft<'links'>[] =>
  matches.flatMap(({ relation, left, right }) =>
    idsOf(left).flatMap((leftId) =>
      idsOf(right).map((rightId) => linkOf(relation, leftId, rightId, same)),
    ),
  );

export const answerQuestion = ({ matches }: Pick<Question, 'matches'>, same: boolean): Changes => ({
  links: linksFor(matches, same),
});

/** "These are different": parts a row into its sources, or undoes only some of its `matches`. */
export const partRow = (row: LedgerRow, matches = row.matches): Changes => ({
  links: linksFor(matches, false),
});

type Joining = [relation: Relation, left: { id: string }, right: { id: string }];

/** How two rows that both have a line can be the same money, or why they cannot. */
function joiningOfLines(
  ...lines: [NonNullable<LedgerRow['line']>, NonNullable<LedgerRow['line']>]
): Joining | string {
  const [first, last] = lines.sort((a, b) => a.day - b.day);
  const isOneWay = first.cents > 0 === last.cents > 0;
  if (first.account === last.account) {
    if (!isOneWay) return ['return', last, first];
    return first.import === last.import
      ? 'One statement lists both, so the money moved twice. Delete the one that should not count.'
      : ['duplicate', first, last];
  }
  if (!isOneWay) return first.cents < 0 ? ['move', first, last] : ['move', last, first];
  if (first.account.kind === 'processor') return ['payout', last, first];
  if (last.account.kind === 'processor') return ['payout', first, last];
  return 'These are in two accounts. If those are one account, merge them in Accounts.';
}

/** "These are the same": joins two rows by hand, or gives the reason why not, fit to show. */
export function joinRows(one: LedgerRow, other: LedgerRow): Changes | string {
  const line = one.line ?? other.line;
  let joining: Joining | string;
  if (one.line && other.line) joining = joiningOfLines(one.line, other.line);
  else if (isMoneyIn(one) !== isMoneyIn(other))
    joining = 'One is money in, and the other is money out.';
  else joining = line ? ['entry', one.line ? other : one, line] : ['twin', other, one];
  if (typeof joining === 'string') return joining;

  // What each of them is already made of must stay together too.
  const [relation, left, right] = joining;
  const kept = [...one.matches, ...other.matches].filter(
    (match) => match.relation === relation && !match.answered,
  );
  return { links: [...linksFor(kept, true), linkOf(relation, left.id, right.id, true)] };
}
