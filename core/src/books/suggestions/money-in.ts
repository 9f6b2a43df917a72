// What money in is presumed to be, before the user's habits are known. It is suggested as private
// only where the ledger already leaves it out of income.
import { groupBy, sumOf } from '../../model';
import { privateIncomeKind, readsAsWork, SMALL_CENTS, wordSet, wordsIn } from '../names';
import type { VendorKind } from '../vendors';
import { namesNobody, type Cluster } from './clusters';
import { friendTest, isLikeWages, isPayForDriving } from './patterns';
import { choiceOf, type Proposal } from './proposal';

/** Past this many people, or other payers, those who paid the least are asked about together. */
const MAX_ASKED_ALONE = 10;
/** A source that paid once, or under this share of money in, may be anything unless it reads like a client. */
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
const MAY_BE_PAY = /payroll|salary|dir(ect)? ?dep|\bpr (pay|pmt|dep)/i;
/** The starts of words for money that is not earned. Banks clip them anywhere. */
const UNEARNED = [
  ...wordSet(`
    advance aid annuit benefit bonus brokerage claim disb dividend escrow grant hcclaim inherit invest
    loan pension proceeds reimb retire scholarship securities settlement stipend treas
  `),
];
/** Banks and their like pay households far more often than they hire a freelancer. */
const INSTITUTIONS = wordSet(`
  bank card cu dept fcu finance financial fsa fsb hsa ira lending lottery mutual p2p savings state
  transfer trnsfr trust xfer
`);

function mayBePrivate(text: string): boolean {
  const words = wordsIn(text);
  // Every wire names a bank.
  const isInstitution = !/wire/i.test(text) && words.some((word) => INSTITUTIONS.has(word));
  return isInstitution || words.some((word) => UNEARNED.some((start) => word.startsWith(start)));
}

const isLikeClient = ({ party, rows }: Cluster, text: string) =>
  readsAsWork(text) || /\b(payments|llc)\b/i.test(text) || (!party.mayBePerson && rows.length > 1);

function isDoubtful(cluster: Cluster, earned_cents: number, paid: ReadonlySet<string>): boolean {
  const { party, vendor, rows, isUnusual, usual_cents, total_cents } = cluster;
  const text = rows[0].line?.text ?? '';
  const readsSo = MAY_BE_PAY.test(text) || privateIncomeKind(text) === 'pay' || mayBePrivate(text);
  const isStray = rows.length === 1 || total_cents < earned_cents * STRAY_SHARE;

  if (party.kind === 'nobody')
    return readsSo || party.name === 'Zelle' || isUnusual || usual_cents < SMALL_CENTS || isStray;
  if (MARKETPLACES.includes(vendor?.name ?? '')) return true;
  if (party.kind === 'processor') return namesNobody(party) || MAY_BE_PAY.test(text);
  if (isPayForDriving(cluster)) return false;
  // A shop that the user buys from is likelier to give money back than to be a client.
  return (
    readsSo ||
    (!!vendor?.name && paid.has(vendor.name)) ||
    PAYS_HOUSEHOLDS.includes(vendor?.kind) ||
    isLikeWages(cluster) ||
    (isStray && !isLikeClient(cluster, text))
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
  const asked = clusters
    .filter((one) => one.type === 'income' && one.isMixed && !one.isPrivate && !one.isTransfer)
    .filter((one) => one.isPerson || isDoubtful(one, earned_cents, paid))
    .sort((a, b) => b.total_cents - a.total_cents);
  const isAsked = new Set(asked);
  const askedAlone = new Set(
    [...groupBy(asked, (one) => one.isPerson).values()].flatMap((payers) =>
      payers.slice(0, MAX_ASKED_ALONE),
    ),
  );

  function poolOf(payer: Cluster): string | undefined {
    if (isFriend(payer)) return 'People whom you also pay';
    if (askedAlone.has(payer)) return undefined;
    if (!payer.isPerson) return 'Other payers';
    return payer.usual_cents < SMALL_CENTS ? 'Small payments from people' : 'Other people';
  }

  return (cluster: Cluster): Proposal => {
    const { party, rows, isPerson, isPrivate } = cluster;
    const ifBusiness = choiceOf(STOREFRONTS.includes(party.name) ? 'productSales' : 'clientWork');
    const proposal = { step: 'income', ifBusiness } as const;

    if (isPrivate) {
      const pool = isPerson ? 'Friends paying you back' : undefined;
      return { ...proposal, choice: choiceOf('personalIncome'), pool };
    }
    return isAsked.has(cluster) && !rows[0].client_id
      ? { ...proposal, choice: null, pool: poolOf(cluster) }
      : { ...proposal, choice: ifBusiness };
  };
}
