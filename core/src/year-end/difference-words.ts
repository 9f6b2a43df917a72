import type { Difference, LedgerRow } from '../books';
import { vehicleName } from '../mileage';
import {
  byId,
  countOf,
  formatDay,
  formatMoney,
  formatMovement,
  partsOf,
  signedCents,
  type Books,
} from '../model';
import { authorityName } from '../tax';

export interface DifferenceWords {
  title: string;
  change: 'Added' | 'Changed' | 'Removed';
  detail: string;
}

function inWords<Version>(
  { filed, now }: { filed: Version | undefined; now: Version | undefined },
  describe: (version: Version) => [title: string, detail: string],
): DifferenceWords {
  const [oldTitle, was] = filed ? describe(filed) : ['', ''];
  if (!now) return { title: oldTitle, change: 'Removed', detail: was };
  const [title, is] = describe(now);
  if (!filed) return { title, change: 'Added', detail: is };
  return { title, change: 'Changed', detail: was === is ? is : `Filed: ${was}\nNow: ${is}` };
}

/** Gives a function that says how something differs from what was filed. */
export function differenceDescriber(books: Books<'categories' | 'clients'>) {
  const [categories, clients] = [byId(books.categories), byId(books.clients)];

  function describeRow(row: LedgerRow): [string, string] {
    const filing = partsOf(row).map(({ category_id, business_pct }) => {
      const name = categories.get(category_id)?.name ?? 'Uncategorized';
      return business_pct < 100 ? `${name} at ${business_pct}%` : name;
    });
    return [
      clients.get(row.client_id ?? '')?.name ?? row.vendor ?? 'Entry',
      [formatMovement(signedCents(row)), formatDay(row.date), ...filing].join(' · '),
    ];
  }

  return (difference: Difference): DifferenceWords => {
    switch (difference.table) {
      case 'ledger':
        return inWords(difference, describeRow);
      case 'trips':
        return inWords(difference, ({ purpose, miles, date }) => [
          purpose || 'Trip',
          `${countOf(miles, 'mile')} · ${formatDay(date)}`,
        ]);
      case 'tax_payments':
        return inWords(difference, ({ authority, amount_cents, date }) => [
          `Tax payment (${authorityName(authority)})`,
          `${formatMoney(amount_cents)} · ${formatDay(date)}`,
        ]);
      case 'vehicle_years':
        return inWords(difference, (answers) => [vehicleName(answers), 'Its yearly answers']);
      case 'tax_years':
        return inWords(difference, () => ['Tax answers', 'Under Refine my estimate']);
    }
  };
}
