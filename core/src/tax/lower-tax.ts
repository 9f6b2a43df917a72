// What a retirement plan or a health savings account could still do for a year's tax.
import type { Day } from '../model';
import { asFiled } from './as-filed';
import { hsaLimit, retirementLimit } from './contribution-limits';
import { returnDueDate } from './due-dates';
import { orZero } from './forms/amounts';
import { dependentsOf, earnersOf, filesJointly } from './household';
import { withSettings, type SettingsEdits } from './settings';
import { tablesFor } from './tables';
import { balanceWithState, worksheetOf, type Worksheet } from './worksheet';
import { yearActivityOf, type EstimateInput } from './year-activity';

export interface WayToSave {
  plan: 'sep' | 'solo_401k' | 'hsa';
  most_cents: number;
  /** How far federal and state tax fall if the most goes in, in place of what is counted now. */
  saving_cents: number;
  deadline: Day;
  /** The answers that put the most into the estimate. */
  edits: SettingsEdits;
  counted: boolean;
}

/** Whether a contribution can still count, for a year with a profit. */
export const mayLowerTax = ({ year, on, filed_on, annual }: Worksheet) =>
  annual.net_cents > 0 && on <= returnDueDate(year) && !filed_on;

/** A flat rate knows nothing of contributions, so these always go by the brackets. */
export function waysToSave(given: EstimateInput): WayToSave[] {
  const input = asFiled(given);
  const { year } = input;
  const activity = yearActivityOf(input);
  function worksheetWith(edits: SettingsEdits) {
    const books = withSettings(input.books, year, { ...edits, method: 'brackets' });
    return worksheetOf({ ...input, books }, activity);
  }
  const now = worksheetWith({});
  const { settings } = now;
  const tables = tablesFor(input.tables, year);
  const [owner] = earnersOf({ profit: now.annual.net_cents }, settings, tables);

  const way = (plan: WayToSave['plan'], most: number, edits: SettingsEdits): WayToSave => ({
    plan,
    most_cents: most,
    saving_cents: orZero(balanceWithState(now) - balanceWithState(worksheetWith(edits))),
    deadline: returnDueDate(year),
    edits,
    counted: most > 0 && most === (plan === 'hsa' ? settings.hsa_cents : settings.retirement_cents),
  });

  const plans = (['sep', 'solo_401k'] as const).map((retirement_plan) => {
    const earnings = owner.net_cents - owner.half_se_cents;
    const most = retirementLimit(earnings, { ...settings, retirement_plan }, tables);
    return way(retirement_plan, most, { retirement_plan, retirement_cents: most });
  });
  const hasFamily = filesJointly(settings) || dependentsOf(settings) > 0;
  const hsa_coverage = settings.hsa_coverage ?? (hasFamily ? 'family' : 'self');
  const hsa_cents = hsaLimit({ ...settings, hsa_coverage }, tables);
  return [...plans, way('hsa', hsa_cents, { hsa_coverage, hsa_cents })];
}
