import {
  derivedId,
  live,
  taxYearSchema,
  yearOf,
  type Books,
  type Changes,
  type Draft,
  type Profile,
  type TaxYear,
} from '../model';
import { NO_ROW_YET } from '../sync';

/** What the profile lends to every year that has none of its own. */
export type FilingChoices = Pick<Profile, 'filing_status' | 'income_tax_rate'>;

const SYNC_FIELDS = {
  id: true,
  updated_at: true,
  deleted_at: true,
  rev: true,
  revs: true,
} as const;
const ownSettingsSchema = taxYearSchema.omit(SYNC_FIELDS);

export type TaxSettings = Omit<TaxYear, keyof typeof SYNC_FIELDS> & FilingChoices;
export type TaxMethod = TaxSettings['method'];
export type CarMethod = NonNullable<TaxSettings['car_method']>;
export type HomeOfficeMethod = NonNullable<TaxSettings['home_office_method']>;

type SettingsBooks = Books<'profiles' | 'tax_years'>;

const BEFORE_ONBOARDING: FilingChoices = { filing_status: 'single', income_tax_rate: 0 };

const idOfYear = (year: number) => derivedId('tax_year', year);

/** Latest first. The app keeps one row a year, but a script may push another under its own id. */
const rowsOfYear = (books: Books<'tax_years'>, year: number) =>
  live(books.tax_years)
    .filter((row) => row.year === year)
    .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at) || (a.id < b.id ? 1 : -1));

function ownChoices(rows: TaxYear[]) {
  return {
    filing_status: rows.find((row) => row.filing_status !== null)?.filing_status,
    income_tax_rate: rows.find((row) => row.income_tax_rate !== null)?.income_tax_rate,
  };
}

export function taxSettingsOf(books: SettingsBooks, year: number): TaxSettings {
  const rows = rowsOfYear(books, year);
  const own = ownChoices(rows);
  const profile = books.profiles[0] ?? BEFORE_ONBOARDING;
  return {
    ...ownSettingsSchema.parse(rows[0] ?? { year }),
    filing_status: own.filing_status ?? profile.filing_status,
    income_tax_rate: own.income_tax_rate ?? profile.income_tax_rate,
  };
}

const draftOfYear = (books: Books<'tax_years'>, year: number): Draft<'tax_years'> =>
  rowsOfYear(books, year)[0] ?? { id: idOfYear(year), year, deleted_at: null };

export const choicesDiffer = (a: FilingChoices, b: FilingChoices) =>
  a.filing_status !== b.filing_status || a.income_tax_rate !== b.income_tax_rate;

type ProfileBooks = Books<'entries' | 'tax_years'>;

/**
 * The rows that give each year in use before `thisYear` the profile's `old` rate and status as its
 * own, so that a change to the profile leaves its estimate alone.
 */
export function keepEarlierYears(
  books: ProfileBooks,
  thisYear: number,
  old: FilingChoices,
): Draft<'tax_years'>[] {
  const yearsInUse = new Set([
    ...live(books.entries).map((entry) => yearOf(entry.date)),
    ...live(books.tax_years).map((row) => row.year),
  ]);
  return [...yearsInUse].flatMap((year) => {
    const own = ownChoices(rowsOfYear(books, year));
    const hasBoth = own.filing_status != null && own.income_tax_rate != null;
    if (year >= thisYear || hasBoth) return [];
    return {
      ...draftOfYear(books, year),
      filing_status: own.filing_status ?? old.filing_status,
      income_tax_rate: own.income_tax_rate ?? old.income_tax_rate,
    };
  });
}

/** Saves an edited profile without changing any earlier year's estimate. */
export function profileChanges(
  books: ProfileBooks,
  opened: Profile,
  edited: Draft<'profiles'>,
): Changes {
  if (!choicesDiffer(opened, edited)) return { profiles: [edited] };

  const known = new Set(books.tax_years.map((row) => row.id));
  // A new row yields to settings that another device saved meanwhile; the server then fills those in.
  const kept = keepEarlierYears(books, edited.tax_year, opened).map((draft) =>
    known.has(draft.id) ? draft : { ...draft, create_only: true },
  );
  return { profiles: [edited], tax_years: [...kept, ...followProfile(books, edited.tax_year)] };
}

/** The profile's own year takes the new choices, even if it once kept older ones. */
const followProfile = (books: Books<'tax_years'>, year: number) =>
  rowsOfYear(books, year)
    .filter((row) => row.filing_status !== null || row.income_tax_rate !== null)
    .map((row) => ({ ...row, filing_status: null, income_tax_rate: null }));

export type SettingsEdits = Partial<Omit<TaxSettings, 'year'>>;

/** Saves a year's settings. The rate and status of the profile's own year live in the profile. */
export function settingsChanges(
  books: ProfileBooks & SettingsBooks,
  year: number,
  edits: SettingsEdits,
): Changes {
  const { filing_status, income_tax_rate, ...rest } = edits;
  const current = taxSettingsOf(books, year);
  const choices = {
    filing_status: filing_status ?? current.filing_status,
    income_tax_rate: income_tax_rate ?? current.income_tax_rate,
  };
  const draft = { ...NO_ROW_YET, ...draftOfYear(books, year), ...rest };
  const [profile] = books.profiles;

  if (!choicesDiffer(current, choices)) return { tax_years: [draft] };
  if (profile?.tax_year !== year) return { tax_years: [{ ...draft, ...choices }] };

  const { profiles, tax_years = [] } = profileChanges(books, profile, { ...profile, ...choices });
  return {
    profiles,
    tax_years: [
      ...tax_years.filter(({ id }) => id !== draft.id),
      { ...draft, filing_status: null, income_tax_rate: null },
    ],
  };
}

/** The books as they would be with these settings, to show an estimate before they are saved. */
export function withSettings<B extends SettingsBooks>(
  books: B,
  year: number,
  edits: SettingsEdits,
): B {
  const settings = { ...taxSettingsOf(books, year), ...edits };
  const row = taxYearSchema.parse({
    ...settings,
    id: idOfYear(year),
    updated_at: '1970-01-01T00:00:00Z',
  });
  return { ...books, tax_years: [row] };
}
