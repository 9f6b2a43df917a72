// Form 1040-ES, the Estimated Tax Worksheet: a household's whole year by the brackets.
import { sumOf } from '../../model';
import { earnersOf, filesSeparately, type Earner } from '../household';
import type { TaxSettings } from '../settings';
import { centsOf, type YearTables } from '../tables';
import { orZero } from './amounts';
import { earnedIncomeCredit } from './earned-income-credit';
import { qbiDeduction } from './form-8995';
import { incomeTax } from './income-tax';
import { schedule1 } from './schedule-1';
import { schedule1A } from './schedule-1a';
import { schedule8812 } from './schedule-8812';
import { standardOrItemized } from './schedule-a';
import { additionalMedicareTax, netInvestmentIncomeTax } from './surtaxes';

export type Form1040ES = ReturnType<typeof form1040ES>;

export const capitalLossLimit = (settings: TaxSettings) =>
  centsOf(filesSeparately(settings) ? 1_500 : 3_000);

export function form1040ES(
  business: { profit: number; profitForFloor?: number },
  settings: TaxSettings,
  tables: YearTables,
) {
  const status = settings.filing_status;
  const earners = earnersOf(business, settings, tables);
  const [owner, spouse] = earners;
  const ofBoth = (line: keyof Earner) => sumOf(earners, (earner) => earner[line]);

  // Income and adjustments
  const { interest_cents: interest, qualified_dividends_cents: dividends } = settings;
  const wages = ofBoth('wages_cents');
  const gains = Math.max(settings.long_term_gains_cents, -capitalLossLimit(settings));
  const investments = interest + dividends + gains;
  const netCapitalGain = dividends + orZero(gains);
  const totalIncome = ofBoth('net_cents') + wages + investments + settings.other_income_cents;
  const adjustments = schedule1(totalIncome, earners, settings, tables);
  const agi = totalIncome - adjustments.total; // Line 1

  // Deductions
  const { retirement_cents, health_insurance_cents } = adjustments.lines;
  const businessIncome =
    owner.net_cents - owner.half_se_cents - retirement_cents - health_insurance_cents;
  const line2a = standardOrItemized(agi, settings, tables);
  const line2c = schedule1A({ agi, businessIncome, wages }, settings);
  const qualified = {
    own: businessIncome - line2c.lines.tips_deduction_cents,
    spouse: spouse.net_cents - spouse.half_se_cents,
    taxableIncomeBefore: orZero(agi - line2a.total - line2c.total),
    netCapitalGain,
  };
  const line2b = qbiDeduction(qualified, settings, tables);
  const line3 = orZero(qualified.taxableIncomeBefore - line2b); // Taxable income

  // Tax and credits
  const line4 = incomeTax(line3, netCapitalGain, status, tables);
  const otherCredits = Math.min(settings.credits_cents, line4);
  const earnedIncome = orZero(wages + ofBoth('net_cents') - ofBoth('half_se_cents'));
  const investmentIncome = interest + netCapitalGain;
  const eitc = earnedIncomeCredit({ earnedIncome, investmentIncome, agi }, settings, tables);
  const childCredit = schedule8812(
    {
      agi,
      tax: line4 - otherCredits,
      earnedIncome,
      socialSecurityTaxes: ofBoth('payroll_tax_cents') + ofBoth('half_se_cents'),
      earnedIncomeCredit: eitc,
    },
    settings,
    tables,
  );
  const line7 = otherCredits + childCredit.nonrefundable;
  const line8 = line4 - line7;

  // Other taxes, and the credits that are paid out
  const medicare = additionalMedicareTax(wages + ofBoth('net_earnings_cents'), status);
  const niit = netInvestmentIncomeTax(investments, agi, status);
  const line9 = ofBoth('se_tax_cents');
  const line10 = medicare + niit;
  const line11b = eitc + childCredit.refundable;
  const line11c = line8 + line9 + line10 - line11b; // The form stops at zero; this shows a refund

  return {
    earners,
    net_cents: owner.net_cents,
    spouse_net_cents: spouse.net_cents,
    wages_cents: wages,
    interest_cents: interest,
    dividends_cents: dividends,
    gains_cents: gains,
    other_income_cents: settings.other_income_cents,
    ...adjustments.lines,
    agi_cents: agi,
    ...line2a.lines,
    ...line2c.lines,
    qbi_deduction_cents: line2b,
    taxable_income_cents: line3,
    tax_before_credits_cents: line4,
    /** The nonrefundable part, which `credits_cents` includes. */
    child_credit_cents: childCredit.nonrefundable,
    credits_cents: line7,
    income_tax_cents: line8,
    se_tax_cents: line9,
    additional_medicare_cents: medicare,
    niit_cents: niit,
    refundable_ctc_cents: childCredit.refundable,
    eitc_cents: eitc,
    income_tax_after_refundable_cents: line8 - line11b,
    total_cents: line11c,
  };
}
