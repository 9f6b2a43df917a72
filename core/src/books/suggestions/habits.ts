// What the user filed is how that vendor is suggested from then on.
import { HOUSEHOLD_COSTS } from '..';
import type { LedgerRow } from '../ledger';
import { namesNobody, type Cluster } from './clusters';
import { hasOnePrice } from './patterns';
import type { Choice, Proposal } from './proposal';
import { TREATMENTS } from './treatments';
import { ascending, groupBy, type Category } from '../../model';

/** Only a vendor's latest rows count, so that a habit can change. */
const RECENT_ROWS = 9;

const teaches = ({ filed_by, splits }: LedgerRow) =>
  (filed_by === 'user' || filed_by === 'tool') && !splits?.length;

const recent = (rows: readonly LedgerRow[]) =>
  rows
    .filter(teaches)
    .sort((a, b) => ascending(b.date, a.date))
    .slice(0, RECENT_ROWS);

/** The largest set first, and of equal ones that with the latest row. */
const commonest = (rows: readonly LedgerRow[], keyOf: (row: LedgerRow) => unknown) =>
  [...groupBy(rows, keyOf).values()].sort((a, b) => b.length - a.length);

function usualChoice(rows: readonly LedgerRow[]): Choice | undefined {
  const row = commonest(rows, (one) => `${one.category_id}|${one.business_pct}`)[0]?.[0];
  return row && { category_id: row.category_id, business_pct: row.business_pct };
}

/** Rows that were picked out of a statement are exceptions to those that were left waiting in it. */
function werePickedOut({ rows }: Cluster): boolean {
  const filed = rows.filter(teaches);
  const statements = new Set(filed.map((row) => row.line?.import.id));
  const left = rows.filter(
    (row) => !row.filed_by && row.line && statements.has(row.line.import.id),
  );
  return left.length * 3 >= filed.length;
}

/** Nobody types in their private lunches, so typed ones say nothing of those in a mixed account. */
const learnsFromElsewhere = ({ isMixed, isUnusual, isPrivate, isTransfer, vendor }: Cluster) =>
  !isUnusual &&
  !isPrivate &&
  !isTransfer &&
  (!isMixed || !vendor || TREATMENTS[vendor.kind][0] === 'business');

/** Puts the user's habit with a vendor, if they have one, in the place of what was presumed. */
export function habitApplier(clusters: readonly Cluster[], categories: Map<string, Category>) {
  const byParty = groupBy(
    clusters.filter(({ isUnusual, isPrivate }) => !isUnusual && !isPrivate),
    ({ partyKey }) => partyKey,
  );
  const isBusiness = ({ category_id, business_pct }: Choice) =>
    business_pct > 0 && !!categories.get(category_id)?.business;

  return (cluster: Cluster, presumed: Proposal): Proposal & { isHabit?: boolean } => {
    if (namesNobody(cluster.party) || cluster.tax) return presumed;

    // A transfer says nothing about what else a bank charges.
    const ofParty = byParty.get(cluster.partyKey)?.flatMap(({ rows }) => rows) ?? [];
    const everywhere = recent(ofParty.filter(({ transfer }) => !transfer));
    const ifBusiness = usualChoice(everywhere.filter(isBusiness)) ?? presumed.ifBusiness;
    const here = recent(cluster.rows);
    const taught = here.length === 0 && learnsFromElsewhere(cluster) ? everywhere : here;
    const [usual = [], exceptions = []] = commonest(taught, isBusiness);
    const choice = usualChoice(usual);
    const isSubscription = choice && isBusiness(choice) && hasOnePrice(cluster);
    if (!choice || (here.length > 0 && werePickedOut(cluster) && !isSubscription)) {
      return { ...presumed, ifBusiness };
    }

    const stepOr = (step: Proposal['step']) =>
      presumed.step === 'income' || presumed.step === 'household' ? presumed.step : step;
    const goesBothWays = exceptions.length >= Math.min(usual.length, Math.max(2, usual.length / 2));
    if (goesBothWays) return { step: stepOr('unclear'), choice: null, ifBusiness };
    const step = stepOr(
      isBusiness(choice)
        ? 'business'
        : HOUSEHOLD_COSTS.has(choice.category_id)
          ? 'household'
          : 'rest',
    );
    return { ...presumed, step, choice, ifBusiness, isHabit: true };
  };
}
