// What money out is presumed to be, before the user's habits are known.
import { sumOf } from '../../model';
import type { VendorKind } from '../vendors';
import { namesNobody, type Cluster } from './clusters';
import { friendTest, hasOnePrice, isPayForDriving, monthCount } from './patterns';
import { choiceOf, type Proposal } from './proposal';
import { isLivingCost, POOLS, TREATMENTS } from './treatments';

/** From these sums on, a possible deduction is worth a question. */
const WORTH_ASKING = {
  /** The total with a vendor who sells to businesses too, or who bills one price again and again. */
  likely: 75_00,
  /** One purchase from a vendor of whom nothing is known. */
  unknown: 100_00,
  /** One purchase from an everyday vendor, or the total with an unknown one. */
  large: 250_00,
  /** The total of small payments to a person, or to a vendor who is likely private. */
  frequent: 500_00,
  /** The total with one general shop. */
  shop: 1_000_00,
  /** A month's fuel. */
  fuel: 300_00,
};
const LEAST_HOME_RENT_CENTS = 900_00;
/** Less than this to a health insurer, in changing amounts, is a visit and no premium. */
const LEAST_PREMIUM_CENTS = 150_00;
const USUAL_PHONE_PCT = 50;

const kindOf = ({ vendor }: Cluster) => vendor?.kind;
const leaningOf = ({ vendor }: Cluster) => vendor && TREATMENTS[vendor.kind][0];
const totalOf = (clusters: readonly Cluster[]) => sumOf(clusters, (one) => one.total_cents);

/** What the rest of the books say about how this user works. */
function circumstancesOf(clusters: readonly Cluster[]) {
  const spending = clusters.filter(
    ({ type, tax, isTransfer }) => type === 'expense' && !tax && !isTransfer,
  );
  const ofKind = (...kinds: (VendorKind | undefined)[]) =>
    spending.filter((cluster) => kinds.includes(kindOf(cluster)));
  const fuelMonths = monthCount(ofKind('fuel').flatMap(({ rows }) => rows));

  return {
    isFriend: friendTest(clusters),
    /** A marketplace that pays the user also bills them, for ads and postage. */
    sellsThrough: new Set(
      clusters.flatMap(({ type, party }) =>
        type === 'income' && party.kind === 'processor' && !namesNobody(party) ? party.key : [],
      ),
    ),
    drivesForWork:
      clusters.some(isPayForDriving) || totalOf(ofKind('fuel')) > WORTH_ASKING.fuel * fuelMonths,
    /** A smaller rent than this may be a workplace's. */
    housing_cents: ofKind('rent', 'mortgage', undefined).reduce(
      (most, one) => Math.max(most, one.total_cents),
      0,
    ),
    /** A general shop that rivals this is likely where the supplies come from. */
    likely_business_cents: totalOf(
      spending.filter((one) => ['business', 'either'].includes(leaningOf(one) ?? '')),
    ),
  };
}

type Circumstances = ReturnType<typeof circumstancesOf>;

function isWorthAsking(cluster: Cluster, around: Circumstances): boolean {
  const { total_cents, usual_cents, party } = cluster;
  const [kind, leaning] = [kindOf(cluster), leaningOf(cluster)];
  const isFrequent = total_cents >= WORTH_ASKING.frequent;
  const isSizeable = usual_cents >= WORTH_ASKING.unknown;

  // Only a word makes such a vendor private, and a church or a clinic may let a room.
  if (!cluster.vendor?.name && isFrequent && isSizeable) return true;
  if (leaning === 'private' || around.isFriend(cluster)) return false;
  if (kind === 'fuel' || kind === 'car') return around.drivesForWork;
  if (leaning === 'everyday' && !around.sellsThrough.has(party.key)) {
    const least = Math.max(WORTH_ASKING.shop, around.likely_business_cents / 2);
    return (
      usual_cents >= WORTH_ASKING.large ||
      (kind === 'leisure' && isFrequent) ||
      (kind === 'generalShop' && total_cents >= least)
    );
  }
  if (cluster.isPerson || namesNobody(party)) return isSizeable || isFrequent;
  if (leaning || hasOnePrice(cluster))
    return total_cents >= WORTH_ASKING.likely || kind === 'phone';
  return isSizeable || total_cents >= WORTH_ASKING.large;
}

function isSurelyHousehold(cluster: Cluster, around: Circumstances): boolean {
  const { usual_cents, total_cents, isMixed, isUnusual, vendor, rows } = cluster;
  if (isUnusual) return false;
  if (vendor?.kind === 'healthInsurance')
    return usual_cents >= LEAST_PREMIUM_CENTS || hasOnePrice(cluster);
  // A meter gives another amount each month, unlike "Water Street Studios".
  if (vendor?.kind === 'utilities' && !vendor.name)
    return isMixed && rows.length > 1 && !hasOnePrice(cluster);
  if (vendor?.kind !== 'rent') return isMixed;
  return isMixed && usual_cents >= LEAST_HOME_RENT_CENTS && total_cents >= around.housing_cents;
}

function isSurelyBusiness(cluster: Cluster): boolean {
  const { vendor, party, isMixed, isPerson, isUnusual, usual_cents } = cluster;
  const leaning = leaningOf(cluster);
  if (isUnusual || leaning === 'private' || leaning === 'household') return false;
  // A word in a name can mislead, and a wrong deduction is worse than a question.
  if (isMixed) return leaning === 'business' && !!vendor?.name;
  if (vendor) return vendor.kind !== 'leisure';
  return !isPerson && !namesNobody(party) && usual_cents < WORTH_ASKING.large;
}

export function moneyOutProposer(clusters: readonly Cluster[]) {
  const around = circumstancesOf(clusters);

  return (cluster: Cluster): Proposal => {
    const kind = kindOf(cluster);
    const [leaning, category, atHome] = kind ? TREATMENTS[kind] : [];
    const ifBusiness = choiceOf(
      category ?? (cluster.isPerson ? 'contractors' : 'otherExpenses'),
      kind === 'phone' && cluster.isMixed ? USUAL_PHONE_PCT : 100,
    );
    const proposal = (step: Proposal['step'], choice: Proposal['choice']): Proposal => ({
      step: kind && isLivingCost(kind) ? 'household' : step,
      choice,
      ifBusiness,
      pool: kind && POOLS[kind],
    });

    if (cluster.tax)
      return { step: 'tax', choice: choiceOf('personalExpense'), ifBusiness: choiceOf('licenses') };
    if (atHome && isSurelyHousehold(cluster, around))
      return proposal('household', choiceOf(atHome));
    if (isSurelyBusiness(cluster)) return proposal('business', ifBusiness);
    const isAsked = cluster.isMixed ? isWorthAsking(cluster, around) : leaning !== 'private';
    return isAsked ? proposal('unclear', null) : proposal('rest', choiceOf('personalExpense'));
  };
}
