// A vendor's rows, filed or not. Filed rows stay in, so that filing some changes nothing about the rest.
import { isUncategorized } from '..';
import { groupBy, remembering, sumOf, type EntryType } from '../../model';
import type { LedgerRow } from '../ledger';
import { isWallet, partyOf, type Party } from '../names';
import { quantile } from '../quantile';
import { taxLevelOf } from '../review';
import { rowsMemory } from '../rows-memory';
import type { Vendor, Vendors } from '../vendors';

export type Rows = [LedgerRow, ...LedgerRow[]];

/** What the rows of one cluster have in common. */
interface Source {
  /** The same in every account. */
  partyKey: string;
  type: EntryType;
  party: Party;
  vendor?: Vendor;
  isMixed: boolean;
  isPerson: boolean;
  /** Money in whose words say that it is not the business's. */
  isPrivate: boolean;
  /** By its words, and with no other side in the books. */
  isTransfer: boolean;
  tax?: 'federal' | 'state';
}

export interface Cluster extends Source {
  key: string;
  rows: Rows;
  /** Before refunds. */
  total_cents: number;
  /** The median. */
  usual_cents: number;
  /** These rows' amounts are far from their vendor's usual one. */
  isUnusual: boolean;
}

/** An unusual amount is so many times the median, and so many times the upper quartile. */
const [TIMES_USUAL, TIMES_HIGH] = [4, 3];
const LEAST_UNUSUAL_CENTS = 150_00;
/** More unusual amounts than this stand apart together, except one that keeps coming, as rent does. */
const MAX_APART = 3;

/** Such rows have nothing in common but how the money moved. */
export const namesNobody = ({ kind, name }: Party) =>
  kind === 'nobody' || (kind === 'processor' && isWallet(name));

export const CHECK_NUMBER = /(?<=^Check) \d+$/;

/** Typed names repeat, which banks' texts seldom do. */
const typedParty = remembering(partyOf);

/** The bank's name for the party stands even if the user retyped it, since next month's rows will bear it. */
function partyOfRow({ line, vendor }: LedgerRow): Party {
  const printed = line?.customer || line?.text;
  return printed ? partyOf(printed) : typedParty(vendor ?? '');
}

const clientOf = ({ type, client_id }: LedgerRow) => (type === 'income' ? client_id : null);
const readsAsPrivate = (row: LedgerRow) => row.line?.reads_as === 'private' && !clientOf(row);
const isInWallet = ({ line }: LedgerRow) =>
  line?.account.kind === 'processor' && isWallet(line.account.name);

/** Nobody takes private money by Stripe or Square. */
const mayBePrivate = (row: LedgerRow) =>
  row.line?.account.use === 'mixed' &&
  (row.line.account.kind !== 'processor' || row.type === 'expense' || isInWallet(row));

function centsAt(rows: readonly LedgerRow[], share: number): number {
  const amounts = rows.map((row) => row.amount_cents);
  return quantile(amounts, share) ?? 0;
}

function sourceOf(row: LedgerRow, vendors: Vendors): Source {
  const { line, type } = row;
  const party = partyOfRow(row);
  const vendor = namesNobody(party) ? undefined : vendors.identify(party, line?.text, line?.label);
  return {
    partyKey: partyKeyOf(row, vendors),
    type,
    party,
    vendor,
    isMixed: mayBePrivate(row),
    isPerson: party.kind === 'person' || (isInWallet(row) && party.mayBePerson && !vendor?.name),
    isPrivate: readsAsPrivate(row),
    isTransfer: line?.reads_as === 'transfer',
    tax: taxLevelOf(row),
  };
}

// A party and a row stay the same objects until they change, so a tap reads only what it filed.
const commonNames = new WeakMap<Party, string>();
const clusterKeys = new WeakMap<LedgerRow, string>();

function partyKeyOf(row: LedgerRow, vendors: Vendors): string {
  const party = partyOfRow(row);
  const name =
    commonNames.get(party) ??
    (party.key
      ? (vendors.identify(party)?.name ?? party.key)
      : party.name.replace(CHECK_NUMBER, ''));
  commonNames.set(party, name);
  return `${row.type}|${clientOf(row) ?? name}`;
}

export const waitsWithReceipt = ({ type, receipt_id, reviewed, category_id }: LedgerRow) =>
  type === 'expense' && receipt_id !== null && !reviewed && isUncategorized(category_id);

/** Rows of one vendor that the ledger already takes for different things are never one cluster. */
function sortOf(row: LedgerRow): string {
  if (readsAsPrivate(row)) return 'private';
  if (row.line?.reads_as === 'transfer') return 'transfer';
  const tax = taxLevelOf(row);
  if (tax || row.reviewed) return tax ?? '';
  return waitsWithReceipt(row)
    ? 'receipt'
    : isUncategorized(row.category_id)
      ? ''
      : row.category_id;
}

function clusterKeyOf(row: LedgerRow, vendors: Vendors): string {
  let key = clusterKeys.get(row);
  if (!key) {
    key = [partyKeyOf(row, vendors), mayBePrivate(row) ? 'mixed' : 'business', sortOf(row)].join(
      '|',
    );
    clusterKeys.set(row, key);
  }
  return key;
}

/** Tells whether an amount is far from these rows' usual one. */
function unusualTest(
  { type, party, isPerson, isPrivate, isTransfer, isMixed, tax }: Source,
  rows: Rows,
) {
  const usual = centsAt(rows, 0.5);
  // A client's payments differ as their jobs do, and so do wages, transfers and payments of tax.
  if (tax || isPrivate || isTransfer || (type === 'income' && (rows[0].client_id || !isMixed)))
    return () => false;
  // Among clients' checks, it is the small one that may be a gift.
  if (type === 'income' && !party.key)
    return (cents: number) => cents < Math.max(usual / TIMES_USUAL, LEAST_UNUSUAL_CENTS);
  if (namesNobody(party)) return (cents: number) => cents >= LEAST_UNUSUAL_CENTS;
  if (type === 'income' && !isPerson) return () => false;

  const least = Math.max(
    LEAST_UNUSUAL_CENTS,
    usual * TIMES_USUAL,
    centsAt(rows, 0.75) * TIMES_HIGH,
  );
  return (cents: number) => cents >= least;
}

/** Parts rows by their amount where it is unusual, so that a return stands beside its purchase. */
function partsOf(source: Source, rows: Rows) {
  const isUnusual = unusualTest(source, rows);
  const byAmount = groupBy(
    rows.filter((row) => isUnusual(row.amount_cents)),
    (row) => row.amount_cents,
  );
  return groupBy(rows, ({ amount_cents }) => {
    const alike = byAmount.get(amount_cents);
    if (!alike) return '';
    return byAmount.size <= MAX_APART || alike.length > MAX_APART ? `|${amount_cents}` : '|unusual';
  });
}

function clustersIn(key: string, all: Rows, vendors: Vendors): Cluster[] {
  const source = sourceOf(all[0], vendors);
  const parts = partsOf(source, all);
  return [...parts].map(([part, rows]) => ({
    ...source,
    key: key + part,
    rows,
    total_cents: sumOf(rows, (row) => (row.refund ? 0 : row.amount_cents)),
    usual_cents: centsAt(rows, 0.5),
    isUnusual: part !== '' && parts.has(''),
  }));
}

const keptClusters = rowsMemory<Cluster[]>();

export function clustersOf(rows: readonly LedgerRow[], vendors: Vendors): Cluster[] {
  const byVendor = groupBy(
    rows.filter(({ filed_by }) => filed_by !== 'ledger'),
    (row) => clusterKeyOf(row, vendors),
  );

  return [...byVendor].flatMap(([key, all]) =>
    keptClusters(all, () => clustersIn(key, all, vendors)),
  );
}
