import { sql, type Kysely } from 'kysely';

import { derivedId } from '@bookkeeping/core/model';

import { addColumns, DECIMAL, FLAG, JSON_TEXT, TEXT, WHOLE } from './synced-tables';

const CATEGORIES = Object.entries({
  homeRent: 'Home: rent or mortgage interest',
  homeUtilities: 'Home: utilities',
  homeInsurance: 'Home: insurance and upkeep',
  healthPremiums: 'Health insurance premiums',
});

/** They take each account's next stamp, so that its devices pull them. */
async function addCategories(db: Kysely<unknown>) {
  await sql`update sync_clocks
    set stamp = stamp + 1, row_count = row_count + ${sql.lit(CATEGORIES.length)}`.execute(db);

  for (const [key, name] of CATEGORIES) {
    await sql`insert into categories (user_id, stamp, id, created_at, updated_at, rev, revs,
        name, kind, deductible_pct, archived, business, car_cost)
      select user_id, stamp, ${derivedId('category', key)}, created_at, created_at, 'origin', '[]',
        ${name}, 'expense', 0, 0, 0, 0
      from sync_clocks join users on users.id = user_id`.execute(db);
  }
}

export async function up(db: Kysely<unknown>) {
  await addColumns(db, 'tax_years', {
    tips_cents: WHOLE,
    home_office_method: TEXT,
    home_sqft: DECIMAL,
    home_carryover_cents: WHOLE,
    age: WHOLE,
    spouse_age: WHOLE,
    children: WHOLE,
    older_children: WHOLE,
    other_dependents: WHOLE,
    overtime_premium_cents: WHOLE,
    spouse_net_profit_cents: WHOLE,
    interest_cents: WHOLE,
    qualified_dividends_cents: WHOLE,
    long_term_gains_cents: WHOLE,
    employer_plan_months: JSON_TEXT,
    marketplace_insurance: FLAG,
    hsa_cents: WHOLE,
    hsa_coverage: TEXT,
    retirement_plan: TEXT,
    job_deferrals_cents: WHOLE,
    student_loan_interest_cents: WHOLE,
    state_local_tax_cents: WHOLE,
    mortgage_interest_cents: WHOLE,
    charity_cents: WHOLE,
    medical_cents: WHOLE,
    state: TEXT,
    locality: TEXT,
    state_withholding_cents: WHOLE,
    prior_year_state_tax_cents: WHOLE,
  });
  await addCategories(db);
}
