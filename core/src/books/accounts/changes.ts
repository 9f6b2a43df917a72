// The user's decisions about an account. None changes an id, so no filing and no answer is lost.
import * as z from 'zod';

import {
  accountSchema,
  field,
  makeDay,
  nameKey,
  textInput,
  type Account,
  type Changes,
  type Day,
} from '../../model';
import type { Ledger } from '../ledger';

/** The accounts that have an import, the one with the latest first. */
export function listAccounts({ imports }: Ledger): Account[] {
  const latest = (account: Account) =>
    Math.max(...(imports.get(account) ?? []).map(({ row }) => Date.parse(row.imported_at)));
  return [...imports.keys()].sort((a, b) => latest(b) - latest(a));
}

export const accountFormSchema = (ledger: Ledger, opened: Account) =>
  z.object({
    name: textInput(accountSchema.shape.name).refine(
      (name) =>
        !listAccounts(ledger).some(
          (other) => other.id !== opened.id && nameKey(other.name) === nameKey(name),
        ),
      'Another account has this name. If it is the same account, merge the two.',
    ),
    use: accountSchema.shape.use.unwrap(),
  });

/** Renames an account, or says whether it holds private money too. */
export const editAccount = (
  account: Account,
  edit: Partial<Pick<Account, 'name' | 'use'>>,
): Changes => ({
  accounts: [{ ...account, ...edit }],
});

/** Its imports become the other's, and a line that both list counts once. Null parts them again. */
export const mergeAccount = (account: Account, into: Account | null): Changes => ({
  accounts: [{ ...account, merged_into: into?.id ?? null }],
});

export const closingFormSchema = z.object({ closed_on: field.day });

/** No statement is missed after this day. Null opens the account again. */
export const closeAccount = (account: Account, closed_on: Day | null): Changes => ({
  accounts: [{ ...account, closed_on }],
});

/** `months` are from 1 to 12. */
export function markMonthsEmpty(
  account: Account,
  year: number,
  months: number[],
  isEmpty = true,
): Changes {
  const marked = months.map((month) => makeDay(year, month, 1).slice(0, 7));
  const others = account.empty_months.filter((other) => !marked.includes(other));
  return {
    accounts: [{ ...account, empty_months: isEmpty ? [...others, ...marked].sort() : others }],
  };
}
