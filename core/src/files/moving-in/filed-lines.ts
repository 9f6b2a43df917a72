import { percentOf, type EntryType } from '../../model';
import type { AccountStatement } from '../statements';

/** The lines that the other tool had filed. `cents` counts towards the line's own side. */
export const filedLines = (statements: readonly AccountStatement[]) =>
  statements.flatMap(({ lines }) =>
    lines.flatMap(({ date, amount_cents, filing, transfer }) => {
      if (!filing || transfer) return [];
      const type: EntryType = amount_cents > 0 === filing.refund ? 'expense' : 'income';
      const cents = type === 'income' ? amount_cents : 0 - amount_cents;
      return {
        date,
        type,
        name: filing.category,
        cents,
        business_cents: percentOf(cents, filing.business_pct),
      };
    }),
  );
