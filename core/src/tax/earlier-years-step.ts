import type { Ledger, PushStep } from '../sync';
import { choicesDiffer, keepEarlierYears } from './settings';

/** Whoever changes the profile's rate or status, earlier years keep the old ones. */
export const earlierYearsStep: PushStep = {
  async settle(ledger) {
    await restoreKeptChoices(ledger);

    const [change] = ledger.written('profiles');
    if (!change?.before || !choicesDiffer(change.before, change.row)) return;

    const books = {
      entries: await ledger.all('entries'),
      tax_years: await ledger.all('tax_years'),
    };
    for (const row of keepEarlierYears(books, change.row.tax_year, change.before)) {
      await ledger.derive('tax_years', row);
    }
  },
};

/** A device may edit an earlier year before it has heard what that year kept. */
async function restoreKeptChoices(ledger: Ledger): Promise<void> {
  for (const { row, before } of ledger.written('tax_years')) {
    if (!before) continue;
    const filing_status = row.filing_status ?? before.filing_status;
    const income_tax_rate = row.income_tax_rate ?? before.income_tax_rate;
    if (filing_status === row.filing_status && income_tax_rate === row.income_tax_rate) continue;

    const profile = await ledger.find('profiles', ledger.userId);
    if (profile && row.year < profile.tax_year) {
      await ledger.derive('tax_years', { ...row, filing_status, income_tax_rate });
    }
  }
}
