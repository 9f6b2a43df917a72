import { choosableCategories, isPersonalCategory, isUncategorized } from '..';
import {
  ascending,
  byId,
  combineChanges,
  groupBy,
  sumOf,
  type Category,
  type Changes,
  type EntryType,
} from '../../model';
import { openRows } from '../filed';
import type { LedgerRow, RowBooks } from '../ledger';
import { fileRows, type Filing } from '../review';
import type { Vendors } from '../vendors';
import {
  CHECK_NUMBER,
  clustersOf,
  namesNobody,
  waitsWithReceipt,
  type Cluster,
  type Rows,
} from './clusters';
import { habitApplier } from './habits';
import { moneyInProposer } from './money-in';
import { moneyOutProposer } from './money-out';
import { choiceOf, REVIEW_STEPS, type Choice, type Proposal, type ReviewStep } from './proposal';

/** Waiting rows that one tap files. */
export interface ReviewGroup {
  /** It stays the same while other rows are filed. */
  key: string;
  step: ReviewStep;
  type: EntryType;
  name: string;
  /** The name for a rule or a new client. Null if the rows name nobody, or several parties. */
  vendor: string | null;
  /** The latest first. */
  rows: Rows;
  /** Less refunds. */
  total_cents: number;
  /** Null where the user must be asked. */
  suggestion: Filing | null;
  /** What the answer "business" means, unless its category is archived. */
  ifBusiness: Filing | null;
  /** The suggestion is what the user did before. */
  isHabit: boolean;
  /** The amounts are far from this vendor's usual one. */
  isUnusual: boolean;
  /** Whose income tax these rows read as paying. */
  tax?: 'federal' | 'state';
}

/** Past this many questions, the smallest spending in mixed accounts is left to the presumption. */
const MAX_QUESTIONS = 45;

export const totalOf = (rows: readonly LedgerRow[]) =>
  sumOf(rows, ({ refund, amount_cents }) => (refund ? -amount_cents : amount_cents));

const isWaiting = (row: LedgerRow) => !row.filed_by;

/** Questions that were answered still count, or each answer would bring up another. */
function withFewQuestions(proposals: Map<Cluster, Proposal>, since: string) {
  const asked = [...proposals].filter(
    ([{ rows }, { choice }]) => !choice && rows.some(({ date }) => date >= since),
  );
  const optional = asked
    .filter(([{ isMixed }, { step }]) => isMixed && step === 'unclear')
    .sort(([a], [b]) => b.total_cents - a.total_cents);
  const questions = new Set(asked.map(([{ key }, { pool }]) => pool ?? key)).size;
  const room = Math.max(MAX_QUESTIONS - (questions - optional.length), MAX_QUESTIONS / 3);

  for (const [cluster, proposal] of optional.slice(room)) {
    proposals.set(cluster, { ...proposal, step: 'rest', choice: choiceOf('personalExpense') });
  }
  return proposals;
}

function presumptions(clusters: readonly Cluster[], categories: Map<string, Category>) {
  const propose = { income: moneyInProposer(clusters), expense: moneyOutProposer(clusters) };
  const proposalFor = (cluster: Cluster): Proposal => {
    const proposal = propose[cluster.type](cluster);
    // A category that the ledger has given a waiting row comes before any presumption.
    const row = cluster.rows.find(isWaiting) ?? cluster.rows[0];
    const proposed = (isWaiting(row) || cluster.isTransfer) && categories.get(row.category_id);
    if (!proposed) return proposal;
    const step =
      cluster.type === 'income' || cluster.tax
        ? proposal.step
        : proposed.business
          ? 'business'
          : 'rest';
    const pool = cluster.isPrivate ? proposal.pool : undefined;
    return { step, choice: row, ifBusiness: proposed.business ? row : proposal.ifBusiness, pool };
  };
  return new Map(clusters.map((cluster) => [cluster, proposalFor(cluster)]));
}

/** Nobody scans a private receipt, so such rows are asked about and never presumed personal. */
function heedingReceipts<P extends Proposal>({ rows }: Cluster, proposal: P): P {
  const isDismissed = isPersonalCategory(proposal.choice?.category_id ?? '');
  return isDismissed && waitsWithReceipt(rows[0])
    ? { ...proposal, step: 'unclear', choice: null, pool: undefined, isHabit: false }
    : proposal;
}

function nameOf({ party, vendor }: Cluster, [row, ...others]: Rows): string {
  if (party.key) return vendor?.name ?? party.name;
  if (row.line?.account.kind === 'processor') return `${row.line.account.name} payments`;
  return (others.length > 0 ? party.name.replace(CHECK_NUMBER, 's') : row.vendor) || 'No name';
}

/** Sorts the ledger's waiting rows into groups: by step, and in each step the largest first. */
export function reviewGroups(
  books: RowBooks<'categories' | 'clients'>,
  vendors: Vendors,
): ReviewGroup[] {
  const waiting = openRows(books).filter(isWaiting);
  if (waiting.length === 0) return [];

  const categories = byId(choosableCategories(books).filter(({ id }) => !isUncategorized(id)));
  const clients = byId(books.clients);
  // A filed year still teaches habits, but none of its rows waits.
  const isAsked = new Set(waiting);
  const clusters = clustersOf(
    books.ledger.rows.filter((row) => !isWaiting(row) || isAsked.has(row)),
    vendors,
  );
  const withHabit = habitApplier(clusters, categories);
  const since = waiting.map(({ date }) => date).reduce((a, b) => (a < b ? a : b));
  const proposed = [...withFewQuestions(presumptions(clusters, categories), since)]
    .filter(([cluster]) => cluster.rows.some(isWaiting))
    .map(([cluster, presumed]) => ({
      cluster,
      ...heedingReceipts(cluster, withHabit(cluster, presumed)),
    }));

  const filingOf = (choice: Choice | null) => {
    const category = choice && categories.get(choice.category_id);
    return category ? { category, business_pct: choice.business_pct } : null;
  };
  const pooled = groupBy(proposed, ({ cluster, pool, choice }) =>
    pool ? [pool, choice?.category_id, choice?.business_pct].join('|') : cluster.key,
  );

  const groups = [...pooled].map(([key, members]): ReviewGroup => {
    const [{ cluster, step, choice, ifBusiness, pool, isHabit = false }] = members;
    const rows = members
      .flatMap((member) => member.cluster.rows.filter(isWaiting))
      .sort((a, b) => ascending(b.date, a.date)) as Rows;
    const isOneParty = members.every((member) => member.cluster.partyKey === cluster.partyKey);
    const client = cluster.type === 'income' ? clients.get(rows[0].client_id ?? '') : undefined;
    return {
      key,
      step,
      type: cluster.type,
      name: (!isOneParty && pool) || client?.name || nameOf(cluster, rows),
      vendor: isOneParty && !namesNobody(cluster.party) ? cluster.party.name : null,
      rows,
      total_cents: totalOf(rows),
      suggestion: filingOf(choice),
      ifBusiness: filingOf(ifBusiness),
      isHabit,
      isUnusual: members.every((member) => member.cluster.isUnusual),
      tax: cluster.tax,
    };
  });
  const place = ({ step }: ReviewGroup) => REVIEW_STEPS.indexOf(step);
  return groups.sort((a, b) => place(a) - place(b) || b.total_cents - a.total_cents);
}

export const acceptSuggestions = (groups: readonly ReviewGroup[]): Changes =>
  combineChanges(
    ...groups.map(({ rows, suggestion }) => (suggestion ? fileRows(rows, suggestion) : {})),
  );

/** 0 for what is private, a transfer, a tax, or a cost of home or health. Null where the user is asked. */
export const suggestedBusinessPct = ({ suggestion }: ReviewGroup): number | null =>
  suggestion && (suggestion.category.business ? suggestion.business_pct : 0);

/** What a script reads of each waiting row, by the row's id. Outside programs rely on these names. */
export const suggestionsByRow = (groups: readonly ReviewGroup[]) =>
  new Map(
    groups.flatMap((group) => {
      const fields = {
        group: group.key,
        step: group.step,
        suggested_category: group.suggestion?.category.name ?? null,
        suggested_business_pct: suggestedBusinessPct(group),
      };
      return group.rows.map(({ id }) => [id, fields] as const);
    }),
  );
