import {
  derivedId,
  live,
  NO_ROW_YET,
  ORIGIN_REV,
  taxYearSchema,
  type Books,
  type Changes,
  type Draft,
  type Profile,
  type TaxYear,
} from '../model';

/** What the profile lends to a year that has none of its own. */
export type FilingChoices = Pick<Profile, 'filing_status' | 'income_tax_rate'>;

const SYNC_FIELDS = {
  id: true,
  updated_at: true,
  deleted_at: true,
  rev: true,
  revs: true,
} as const;
const ownSettingsSchema = taxYearSchema.omit(SYNC_FIELDS);

export type TaxSettings = Pick<TaxYear, keyof typeof ownSettingsSchema.shape> & FilingChoices;
export type TaxMethod = TaxSettings['method'];
export type CarMethod = NonNullable<TaxSettings['car_method']>;
export type HomeOfficeMethod = NonNullable<TaxSettings['home_office_method']>;
export type SettingsEdits = Partial<Omit<TaxSettings, 'year'>>;
export type SettingsBooks = Books<'profiles' | 'tax_years'>;

const BEFORE_ONBOARDING: FilingChoices = { filing_status: 'single', income_tax_rate: 0 };

export const idOfYear = (year: number) => derivedId('tax_year', year);

/** A row that the app or the server started by itself counts as older than any answer. */
const answeredAt = ({ rev, updated_at }: TaxYear) =>
  rev === ORIGIN_REV ? 0 : Date.parse(updated_at);

/** Latest first. The app keeps one row a year, but a script may push another under its own id. */
const rowsOfYear = (books: Books<'tax_years'>, year: number) =>
  live(books.tax_years)
    .filter((row) => row.year === year)
    .sort((a, b) => answeredAt(b) - answeredAt(a) || (a.id < b.id ? 1 : -1));

export function taxSettingsOf(books: SettingsBooks, year: number): TaxSettings {
  const rows = rowsOfYear(books, year);
  const profile = books.profiles[0] ?? BEFORE_ONBOARDING;
  const own = <Name extends keyof FilingChoices>(name: Name) =>
    rows.find((row) => row[name] !== null)?.[name];
  return {
    ...ownSettingsSchema.parse(rows[0] ?? { year }),
    filing_status: own('filing_status') ?? profile.filing_status,
    income_tax_rate: own('income_tax_rate') ?? profile.income_tax_rate,
  };
}

/** Only the edits are written, so that another device's answers merge with them. */
export function editedYear(
  books: SettingsBooks,
  year: number,
  edits: SettingsEdits,
): Draft<'tax_years'> {
  const row = rowsOfYear(books, year)[0] ?? { ...NO_ROW_YET, id: idOfYear(year), year };
  return { ...row, ...edits };
}

export const settingsChanges = (
  books: SettingsBooks,
  year: number,
  edits: SettingsEdits,
): Changes => ({ tax_years: [editedYear(books, year, edits)] });

/** The books as they would be with these settings, to show an estimate before they are saved. */
export const withSettings = <B extends SettingsBooks>(
  books: B,
  year: number,
  edits: SettingsEdits,
): B => ({ ...books, tax_years: [taxYearSchema.parse(editedYear(books, year, edits))] });
