// What each row of a statement means for the books.
import { CATEGORY_IDS, uncategorizedId } from '../..';
import { isProcessor, type StatementRow } from '../../../files/statements';
import { FEE, isShopRefund, REFUND } from '../../../files/statements/wording';
import {
  derivedId,
  foldText,
  groupBy,
  mapInSteps,
  type Day,
  type Entry,
  type EntryType,
  type Import,
  type Work,
} from '../../../model';
import { isIrsPayment } from '../../review';

interface Meaning {
  type: EntryType;
  refund: boolean;
  category_id: string;
}

/** One entry's worth of a row: the row itself, its fee, or what was given back of it. */
export interface Movement extends Meaning {
  /** The same whenever and wherever this account's row is imported. */
  id: string;
  row: StatementRow;
  date: Day;
  amount_cents: number;
  isFee: boolean;
}

/** Whose statement a file is, and how it is read. */
export type Reading = Pick<Import, 'account' | 'layout' | 'mapping'>;

/** Money out is negative. */
export const signedCents = (money: Omit<Meaning, 'category_id'> & { amount_cents: number }) =>
  (money.type === 'income') === money.refund ? -money.amount_cents : money.amount_cents;

export const transferId = (type: EntryType) =>
  type === 'income' ? CATEGORY_IDS.transferIn : CATEGORY_IDS.transferOut;

export const isTransfer = ({ type, category_id }: Meaning) => category_id === transferId(type);

export const isSale = ({ type, refund }: Meaning) => type === 'income' && !refund;

/** The day that an entry has on its statement. */
export const listedDay = (entry: Entry) => entry.origin?.day ?? entry.date;

/** The signed amount that an entry has on its statement. */
export const listedCents = (entry: Entry) => signedCents(entry) - (entry.origin?.fee_cents ?? 0);

export const entriesByImport = (entries: readonly Entry[]) =>
  groupBy(entries, (entry) => entry.origin?.import_id);

export const accountKey = (account: string) => foldText(account).trim().replace(/\s+/g, ' ');

const meaning = (type: EntryType, refund = false, category_id = uncategorizedId(type)) => ({
  type,
  refund,
  category_id,
});

const feeOf = (cents: number) => meaning('expense', cents > 0, CATEGORY_IDS.fees);

export const payoutFeeId = (payoutId: string) => derivedId('payout fee', payoutId);

/** The fee that a payout's row does not show. */
export const feeOn = (payout: Movement, cents: number): Movement => ({
  ...payout,
  ...feeOf(-cents),
  id: payoutFeeId(payout.id),
  amount_cents: cents,
  isFee: true,
});

function meaningOf(row: StatementRow, source: string): Meaning {
  const isIn = row.amount_cents > 0;
  const type = isIn ? 'income' : 'expense';

  if (!isIn && isIrsPayment(row.description)) {
    return meaning(type, false, CATEGORY_IDS.personalExpense);
  }
  if (row.transfer) return meaning(type, false, transferId(type));
  if (isProcessor(source)) {
    if (!isIn && FEE.test(row.type || row.description)) return feeOf(row.amount_cents);
    const isRefund = REFUND.test(`${row.type} ${row.description}`);
    return isRefund ? meaning(isIn ? 'expense' : 'income', true) : meaning(type);
  }
  return isIn && (row.on_card || isShopRefund(row)) ? meaning('expense', true) : meaning(type);
}

export function* movementsOf(
  rows: readonly StatementRow[],
  { account, mapping }: Reading,
): Work<Movement[]> {
  const key = accountKey(account);
  const seen = new Map<string, number>();

  const byRow = yield* mapInSteps(rows, (row) => {
    const cause = [row.date, row.amount_cents, accountKey(row.description)].join(' ');
    // Counting the occurrences keeps two equal fares on one day apart.
    const occurrence = (seen.get(cause) ?? 0) + 1;
    seen.set(cause, occurrence);

    const movement = (part: string, cents: number, { type, refund, category_id }: Meaning) => ({
      id: derivedId('statement', key, cause, occurrence, part),
      row,
      date: row.date,
      amount_cents: Math.abs(cents),
      isFee: part === 'fee',
      type,
      refund,
      category_id,
    });
    const { amount_cents, fee_cents, refunded_cents } = row;
    return [
      movement('row', amount_cents, meaningOf(row, mapping.source)),
      ...(fee_cents ? [movement('fee', fee_cents, feeOf(fee_cents))] : []),
      ...(refunded_cents ? [movement('refund', refunded_cents, meaning('income', true))] : []),
    ];
  });
  return byRow.flat();
}
