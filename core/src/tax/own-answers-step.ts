import { live, yearOf, type Import, type PushStep } from '../model';
import { editedYear, taxSettingsOf, type FilingChoices } from './settings';

const differ = (a: FilingChoices, b: FilingChoices) =>
  a.filing_status !== b.filing_status || a.income_tax_rate !== b.income_tax_rate;

function yearsCoveredBy({ period }: Import): number[] {
  if (!period) return [];
  const first = yearOf(period.from);
  return Array.from({ length: yearOf(period.to) - first + 1 }, (_, index) => first + index);
}

/**
 * The app never changes the profile's status or rate. When a script does, only the profile's own
 * tax year may move: every other year in use gets the old ones as its own.
 */
export const ownAnswersStep: PushStep = {
  async settle(serverBooks) {
    const [{ before, row: profile } = {}] = serverBooks.written('profiles');
    if (!before || !profile || !differ(before, profile)) return;

    const tax_years = await serverBooks.all('tax_years');
    const years = new Set([
      ...live(await serverBooks.all('entries')).map(({ date }) => yearOf(date)),
      ...live(await serverBooks.all('imports')).flatMap(yearsCoveredBy),
      ...live(tax_years).map(({ year }) => year),
    ]);
    years.delete(profile.tax_year);

    const old = { profiles: [before], tax_years };
    for (const year of years) {
      const { filing_status, income_tax_rate } = taxSettingsOf(old, year);
      const kept = { filing_status, income_tax_rate };
      if (differ(kept, taxSettingsOf({ profiles: [profile], tax_years }, year))) {
        await serverBooks.derive('tax_years', editedYear(old, year, kept));
      }
    }
  },
};
