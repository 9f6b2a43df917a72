// What a state does to the tax that its brackets give: credits, additions, caps and floors.
import {
  amountOf,
  applies,
  atRates,
  inCents,
  linesOf,
  moneyOf,
  pick,
  rowAt,
  totalOf,
  type StateLine,
} from './amounts';
import { withMeasures, type Household } from './household';
import { percentOf, scaleCents, sumOf } from '../../model';
import { orZero } from '../forms/amounts';
import type { Bracket, Item, Rule, StateYear } from './tables/schema';

type RuleOf<Kind> = Extract<Rule, { kind: Kind }>;

export interface Filing {
  household: Household;
  brackets: StateYear['brackets'];
  /** The taxable income, or each spouse's where they are taxed apart. */
  incomes: number[];
}

/** What a couple would save if the rule's amount and the rest were each taxed as a single's. */
function marriageCredit(rule: RuleOf<'marriage_credit'>, { household, brackets }: Filing): number {
  const taxable = household.measures.state_taxable;
  const lower = Math.min(amountOf(rule, household), taxable);
  const asSingle = (cents: number) => atRates(brackets, cents, { ...household, status: 'single' });
  const apart = asSingle(lower) + asSingle(taxable - lower);
  return Math.min(orZero(atRates(brackets, taxable, household) - apart), inCents(rule.credit_max));
}

/** New York takes back what its lower brackets saved, bit by bit as income rises. */
function recapture(rule: RuleOf<'benefit_recapture'>, { household, brackets }: Filing): number {
  const { state_agi, state_taxable, tax_so_far } = household.measures;
  const width = inCents(rule.width);
  const phasedIn = (cents: number, from: number) =>
    scaleCents(cents, Math.min(state_agi - inCents(from), width), width);

  const tier = pick<Extract<typeof rule.tiers, unknown[]>>(rule.tiers, household)
    .filter(({ taxable_over }) => state_taxable > inCents(taxable_over))
    .pop();
  if (tier) return inCents(tier.base) + phasedIn(inCents(tier.benefit), tier.taxable_over);

  const { rate_pct } = rowAt(pick<Bracket[]>(brackets, household), inCents(rule.income_over) + 1);
  return phasedIn(percentOf(state_taxable, rate_pct) - tax_so_far, rule.income_over);
}

interface Effect {
  change: number;
  /** Paid out even when there is no tax left. */
  refund?: number;
}

function credit(rule: RuleOf<'credit'>, { household, incomes }: Filing): Effect {
  const alone = { ...household, counts: { ...household.counts, filer: 1 } };
  const whole =
    rule.each_spouse_if_split && incomes.length > 1
      ? sumOf(incomes, (state_taxable) => amountOf(rule, withMeasures(alone, { state_taxable })))
      : amountOf(rule, household);
  const used = Math.min(whole, household.measures.tax_so_far);
  const instead = moneyOf(rule.or_refundable ?? 0, household);
  if (instead > 0 && instead >= used) return { change: 0, refund: instead };
  return { change: -used, refund: rule.excess_refunded ? whole - used : 0 };
}

function effectOf(rule: Rule, filing: Filing): Effect {
  const { household, incomes } = filing;
  const tax = household.measures.tax_so_far;
  if (!applies(rule, household)) return { change: 0 };

  switch (rule.kind) {
    case 'add':
      return { change: amountOf(rule, household) };
    case 'at_least':
      return { change: orZero(amountOf(rule, household) - tax) };
    case 'at_most':
      return { change: incomes.length > 1 ? 0 : -orZero(tax - amountOf(rule, household)) };
    case 'credit':
      return credit(rule, filing);
    case 'marriage_credit':
      return { change: -Math.min(marriageCredit(rule, filing), tax) };
    case 'benefit_recapture':
      return { change: recapture(rule, filing) };
  }
}

/** Takes a tax through its rules and then its refundable credits, each in its order. */
export function settle(start: number, filing: Filing, rules: Rule[] = [], credits: Item[] = []) {
  const changes: StateLine[] = [];
  const refunds: StateLine[] = [];
  let used = 0;
  const soFar = (lines: StateLine[]) =>
    withMeasures(filing.household, {
      tax_so_far: start + totalOf(lines),
      credits_used: used,
    });

  for (const rule of rules) {
    const { change, refund } = effectOf(rule, { ...filing, household: soFar(changes) });
    if (change) changes.push({ name: rule.name, cents: change });
    if (rule.kind === 'credit') used -= change;
    if (refund) refunds.push({ name: rule.name, cents: -refund });
  }
  for (const each of credits) refunds.push(...linesOf([each], -1, soFar([...changes, ...refunds])));

  const before = start + totalOf(changes);
  return { start, lines: [...changes, ...refunds], before, after: before + totalOf(refunds) };
}
