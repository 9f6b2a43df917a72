// A full-year resident's return, for any state. What differs between states is in their tables.
import { amountOf, applies, atRates, linesOf, moneyOf, totalOf } from './amounts';
import { withMeasures, type Household } from './household';
import { settle } from './rules';
import { scaleCents, sumOf } from '../../model';
import { orZero } from '../forms/amounts';
import type { StateYear } from './tables/schema';

function taxOn(taxable: number, tables: StateYear, whole: Household): number {
  const { brackets, own_rates, high_income_tax } = tables;
  const household = withMeasures(whole, { state_taxable: taxable });
  if (high_income_tax && applies(high_income_tax, household)) {
    return amountOf(high_income_tax, household);
  }
  if (!own_rates) return atRates(brackets, taxable, household);

  // Income with rates of its own sits on top of the rest.
  const rest = orZero(taxable - moneyOf(own_rates.income, household));
  const atOwnRates = (cents: number) => atRates(own_rates.brackets, cents, household);
  return atRates(brackets, rest, household) + atOwnRates(taxable) - atOwnRates(rest);
}

/** Each spouse's taxable income, in the states that let a couple be taxed apart on one return. */
function splitIncomes(method: NonNullable<StateYear['spouses_split']>, household: Household) {
  const { state_agi, state_deductions, state_taxable } = household.measures;
  const spouse = household.spouseIncome;
  const incomes = [spouse, state_agi - spouse];
  const withRest = (share: number) => [share, state_taxable - share];

  switch (method) {
    case 'deductions_halved':
      return incomes.map((income) => orZero(income - scaleCents(state_deductions, 1, 2)));
    case 'deductions_each':
      return incomes.map((income) => orZero(income - state_deductions));
    case 'deductions_at_best':
      return withRest(Math.min(...incomes, scaleCents(state_taxable, 1, 2)));
    case 'by_income':
      return withRest(scaleCents(state_taxable, spouse, state_agi));
  }
}

function stateTax(tables: StateYear, household: Household) {
  const { brackets, spouses_split, rules, refundable_credits } = tables;
  const { spouseIncome, measures } = household;
  const taxed = (incomes: number[]) => {
    const tax = sumOf(incomes, (income) => taxOn(income, tables, household));
    return settle(tax, { household, brackets, incomes }, rules, refundable_credits);
  };

  const together = { ...taxed([measures.state_taxable]), isSplit: false };
  const haveBothIncome = spouseIncome > 0 && spouseIncome < measures.state_agi;
  if (!spouses_split || !haveBothIncome) return together;
  const apart = { ...taxed(splitIncomes(spouses_split, household)), isSplit: true };
  return apart.before < together.before ? apart : together;
}

function localTax(tables: StateYear, household: Household) {
  const filing = {
    household,
    brackets: tables.brackets,
    incomes: [household.measures.state_taxable],
  };
  return settle(0, filing, tables.local_rules, tables.local_refundable_credits);
}

export function stateReturn(tables: StateYear, federal: Household) {
  const start = federal.measures[tables.start];
  const adjustments = [
    ...linesOf(tables.additions, 1, federal),
    ...linesOf(tables.subtractions, -1, federal),
  ];
  const agi = start + totalOf(adjustments);
  const { spouse_wages } = federal.measures;
  const adjusted = withMeasures(federal, {
    state_agi: agi,
    lower_earner_state_agi: Math.min(spouse_wages, agi - spouse_wages),
  });
  const deductions = linesOf(tables.deductions, -1, adjusted);
  const household = withMeasures(adjusted, {
    state_deductions: -totalOf(deductions),
    state_taxable: orZero(agi + totalOf(deductions)),
  });

  const state = stateTax(tables, household);
  const local = localTax(tables, withMeasures(household, { state_tax: state.after }));
  const commuter = linesOf(tables.commuter_taxes, 1, household);

  return {
    starts_from: tables.start,
    start_cents: start,
    income_lines: [...adjustments, ...deductions],
    taxable_income_cents: household.measures.state_taxable,
    spouses_taxed_apart: state.isSplit,
    tax_at_rates_cents: state.start,
    tax_lines: state.lines,
    tax_before_refundable_cents: state.before,
    tax_after_refundable_cents: state.after,
    local_lines: [...local.lines, ...commuter],
    local_tax_before_refundable_cents: local.before,
    local_tax_after_refundable_cents: local.after,
    commuter_tax_cents: totalOf(commuter),
    /** All that is paid to the state, local tax included. Negative when credits exceed it. */
    total_cents: state.after + local.after + totalOf(commuter),
  };
}
