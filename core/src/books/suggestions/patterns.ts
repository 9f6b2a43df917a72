// What a cluster's amounts and days say about it.
import type { LedgerRow } from '../ledger';
import { SMALL_CENTS } from '../names';
import type { Cluster } from './clusters';

const DRIVING_PLATFORM = /^(uber|lyft|doordash|grubhub|instacart|shipt|raiser)/;

export const isPayForDriving = ({ type, party }: Cluster) =>
  type === 'income' && DRIVING_PLATFORM.test(party.key);

export const monthCount = (rows: readonly LedgerRow[]) =>
  new Set(rows.map(({ date }) => date.slice(0, 7))).size;

export const hasOnePrice = ({ rows, usual_cents }: Cluster) =>
  rows.length > 1 &&
  rows.filter((row) => row.amount_cents === usual_cents).length > rows.length / 2;

/** Wages come about twice a month in much the same amount, or again and again in the same odd one. */
export function isLikeWages(cluster: Cluster): boolean {
  const { rows, usual_cents } = cluster;
  if (rows.length > 2 && hasOnePrice(cluster) && usual_cents % 25 !== 0) return true;
  const steady = rows.filter((row) => Math.abs(row.amount_cents - usual_cents) <= usual_cents / 3);
  return rows.length >= Math.max(4, monthCount(rows) * 1.5) && steady.length >= rows.length * 0.8;
}

/** Tells a person with whom small amounts go both ways. */
export function friendTest(clusters: readonly Cluster[]) {
  const isSmall = ({ isPerson, usual_cents }: Cluster) => isPerson && usual_cents < SMALL_CENTS;
  const sides = new Set(clusters.filter(isSmall).map(({ type, party }) => type + party.key));
  return (cluster: Cluster) =>
    isSmall(cluster) && ['income', 'expense'].every((type) => sides.has(type + cluster.party.key));
}
