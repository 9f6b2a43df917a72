import type { ServerBooks, PushStep } from '../sync';
import { choicesDiffer, keepEarlierYears } from './settings';

/** Whoever changes the profile's rate or status, earlier years keep the old ones. */
export const earlierYearsStep: PushStep = {
  async settle(serverBooks) {
    await restoreKeptChoices(serverBooks);

    const [change] = serverBooks.written('profiles');
    if (!change?.before || !choicesDiffer(change.before, change.row)) return;

    const books = {
      entries: await serverBooks.all('entries'),
      tax_years: await serverBooks.all('tax_years'),
    };
    for (const row of keepEarlierYears(books, change.row.tax_year, change.before)) {
      await serverBooks.derive('tax_years', row);
    }
  },
};

/** A device may edit an earlier year before it has heard what that year kept. */
async function restoreKeptChoices(serverBooks: ServerBooks): Promise<void> {
  for (const { row, before } of serverBooks.written('tax_years')) {
    if (!before) continue;
    const filing_status = row.filing_status ?? before.filing_status;
    const income_tax_rate = row.income_tax_rate ?? before.income_tax_rate;
    if (filing_status === row.filing_status && income_tax_rate === row.income_tax_rate) continue;

    const profile = await serverBooks.find('profiles', serverBooks.userId);
    if (profile && row.year < profile.tax_year) {
      await serverBooks.derive('tax_years', { ...row, filing_status, income_tax_rate });
    }
  }
}
