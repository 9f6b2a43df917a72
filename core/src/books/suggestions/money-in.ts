// What money in is presumed to be, before the user's habits are known. It is suggested as private
// only where the ledger already leaves it out of income.
import { sumOf } from '../../model';
import type { VendorKind } from '../vendors';
import { namesNobody, type Cluster } from './clusters';
import { friendTest, isLikeWages, isPayForDriving, SMALL_CENTS } from './patterns';
import { choiceOf, type Proposal } from './proposal';

/** Past this many people, those who paid the least are asked about together. */
const MAX_PEOPLE = 10;
/** Nameless deposits under this share of money in are not how clients pay, and may be anything. */
const STRAY_SHARE = 0.1;

const STOREFRONTS = ['Amazon', 'eBay', 'Etsy', 'Gumroad', 'Shopify'];
/** People also sell their own things there, let a room, or get a refund. */
const MARKETPLACES = [
  'Airbnb',
  'Amazon',
  'Depop',
  'eBay',
  'Mercari',
  'Poshmark',
  'StubHub',
  'ThredUp',
];
const PAYS_HOUSEHOLDS: readonly (VendorKind | undefined)[] = [
  'finance',
  'payroll',
  'homeInsurance',
  'insurance',
  'healthInsurance',
  'mortgage',
];
const MAY_BE_PAY = /payroll|salary|dir(ect)? ?dep/i;
const MAY_BE_PRIVATE =
  /\b(claim|reimb|loan|disb|escrow|settlement|benefit|pension|annuity|retire|grant|hsa|fsa|treas|state of|dept of|brokerage|bonus|p2p)|trnsfr|xfer|transfer/i;

function isDoubtful(cluster: Cluster, earned_cents: number, paid: ReadonlySet<string>): boolean {
  const { party, vendor, rows, isUnusual, usual_cents, total_cents } = cluster;
  const text = rows[0].line?.text ?? '';
  const readsSo = MAY_BE_PAY.test(text) || (MAY_BE_PRIVATE.test(text) && !/wire/i.test(text));

  if (party.kind === 'nobody')
    return (
      readsSo ||
      party.name === 'Zelle' ||
      isUnusual ||
      usual_cents < SMALL_CENTS ||
      total_cents < earned_cents * STRAY_SHARE
    );
  if (MARKETPLACES.includes(vendor?.name ?? '')) return true;
  if (party.kind === 'processor') return namesNobody(party) || MAY_BE_PAY.test(text);
  if (isPayForDriving(cluster)) return false;
  // A shop that the user buys from is likelier to give money back than to be a client.
  return (
    readsSo ||
    (!!vendor?.name && paid.has(vendor.name)) ||
    PAYS_HOUSEHOLDS.includes(vendor?.kind) ||
    isLikeWages(cluster)
  );
}

export function moneyInProposer(clusters: readonly Cluster[]) {
  const earned_cents = sumOf(clusters, (one) =>
    one.type === 'income' && !one.isPrivate && !one.isTransfer ? one.total_cents : 0,
  );
  const paid = new Set(
    clusters.flatMap(({ type, vendor }) => (type === 'expense' && vendor?.name) || []),
  );
  const isFriend = friendTest(clusters);
  const askedAlone = new Set(
    clusters
      .filter((one) => one.isPerson && one.isMixed && one.type === 'income' && !isFriend(one))
      .sort((a, b) => b.total_cents - a.total_cents)
      .slice(0, MAX_PEOPLE),
  );

  function poolOf(person: Cluster): string | undefined {
    if (askedAlone.has(person)) return undefined;
    if (isFriend(person)) return 'People whom you also pay';
    return person.usual_cents < SMALL_CENTS ? 'Small payments from people' : 'Other people';
  }

  return (cluster: Cluster): Proposal => {
    const { party, rows, isMixed, isPerson, isPrivate } = cluster;
    const ifBusiness = choiceOf(STOREFRONTS.includes(party.name) ? 'productSales' : 'clientWork');
    const proposal = { step: 'income', ifBusiness } as const;

    if (isPrivate) return { ...proposal, choice: choiceOf('personalIncome') };
    if (!isMixed || rows[0].client_id) return { ...proposal, choice: ifBusiness };
    if (isPerson) return { ...proposal, choice: null, pool: poolOf(cluster) };
    return { ...proposal, choice: isDoubtful(cluster, earned_cents, paid) ? null : ifBusiness };
  };
}
