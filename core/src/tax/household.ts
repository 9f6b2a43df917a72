import { percentOf, scaleCents } from '../model';
import { scheduleSE, type SelfEmployment } from './forms/schedule-se';
import type { TaxSettings } from './settings';
import { centsOf, type YearTables } from './tables';

type Filing = Pick<TaxSettings, 'filing_status'>;

export const filesJointly = ({ filing_status }: Filing) => filing_status === 'married_joint';
export const filesSeparately = ({ filing_status }: Filing) => filing_status === 'married_separate';

export const marriageOf = (settings: Filing) =>
  filesJointly(settings) || filesSeparately(settings) ? 'married' : 'unmarried';

/** An amount that the law doubles on a joint return, in cents. */
export const perFiler = (dollars: number, settings: Filing) =>
  centsOf(filesJointly(settings) ? 2 * dollars : dollars);

/** How many of the return's filers are known to be of these ages at the year's end. */
export const filersAged = (settings: TaxSettings, from: number, to = Infinity) =>
  [settings.age, filesJointly(settings) ? settings.spouse_age : null].filter(
    (age) => age !== null && age >= from && age <= to,
  ).length;

export const dependentsOf = ({ children, older_children, other_dependents }: TaxSettings) =>
  children + older_children + other_dependents;

function earner(work: SelfEmployment, tables: YearTables) {
  const { wages, profit } = work;
  const selfEmployment = scheduleSE(work, tables);
  const coveredWages = Math.min(wages, centsOf(tables.social_security_wage_base));
  return {
    wages_cents: wages,
    net_cents: profit,
    ...selfEmployment,
    half_se_cents: scaleCents(selfEmployment.se_tax_cents, 1, 2),
    /** The employee's Social Security and Medicare. */
    payroll_tax_cents: percentOf(coveredWages, 6.2) + percentOf(wages, 1.45),
  };
}

export type Earner = ReturnType<typeof earner>;

/** Each spouse has a Schedule SE and a wage base. A spouse's work counts on a joint return only. */
export function earnersOf(
  business: Omit<SelfEmployment, 'wages'>,
  settings: TaxSettings,
  tables: YearTables,
): [owner: Earner, spouse: Earner] {
  const spouse = filesJointly(settings)
    ? { profit: settings.spouse_net_profit_cents, wages: settings.spouse_wages_cents }
    : { profit: 0, wages: 0 };
  return [earner({ ...business, wages: settings.wages_cents }, tables), earner(spouse, tables)];
}
