// What another device saves while a form is open must not be overwritten unseen.
import { bucketSharesOf, setGoal } from '@bookkeeping/core/planning';
import { settingsChanges } from '@bookkeeping/core/tax';
import { makeRow } from '@bookkeeping/core/testing';

import { button, expect, field, test, text } from './support';

const editOf = (row, change) => ({
  ...row,
  ...change,
  rev: 'elsewhere',
  revs: [row.rev ?? `@${Date.parse(row.updated_at)}`],
});

/** The business is renamed in the same push, which shows when the page has heard of it. */
async function saveElsewhere(page, owner, rowsFor) {
  const [profile] = await owner.stored('profiles');
  const profiles = [editOf(profile, { business_name: 'Renamed' })];
  await owner.save({ ...rowsFor(profile), profiles });
  await expect(text(page, 'Renamed').first()).toBeVisible();
}

const expectConflictIn = (owner, table) =>
  expect.poll(() => owner.stored('conflicts')).toMatchObject([{ table }]);

test('two tax rates are both kept', async ({ page, openApp, now }) => {
  const owner = await openApp({ path: '/taxes/refine' });
  await field(page, 'Income tax rate').fill('12');
  await saveElsewhere(page, owner, (profile) => {
    const { tax_years } = settingsChanges({ profiles: [profile], tax_years: [] }, 2026, {
      income_tax_rate: 32,
    });
    return { tax_years: [{ ...tax_years[0], updated_at: now }] };
  });
  await button(page, 'Save').click();
  await expectConflictIn(owner, 'tax_years');
});

test('two first bucket plans are both kept', async ({ page, openApp }) => {
  const owner = await openApp({ path: '/planner' });
  await field(page, 'Needs').fill('45');
  await field(page, 'Wants').fill('20');
  await saveElsewhere(page, owner, ({ id }) => ({
    bucket_plans: [{ ...bucketSharesOf([]), id, needs_pct: 40, wants_pct: 25 }],
  }));
  await button(page, 'Save').click();
  await expectConflictIn(owner, 'bucket_plans');
});

test('two first goals are both kept', async ({ page, openApp, now }) => {
  const owner = await openApp({ path: '/planner' });
  await button(page, 'Set goals').click();
  await field(page, 'Yearly goal').fill('50,000');
  await saveElsewhere(page, owner, () => {
    const { goals } = setGoal({ period: 'year', year: 2026 }, 9_000_000, now);
    return { goals: [{ ...goals[0], updated_at: now }] };
  });
  await button(page, 'Save goals').click();
  await expectConflictIn(owner, 'goals');
});

test('the invoice editor says that its invoice was marked paid', async ({ page, openApp }) => {
  const invoice = makeRow('invoices', { status: 'sent' });
  const owner = await openApp({
    rows: { invoices: [invoice] },
    path: `/invoices/${invoice.id}/edit`,
  });
  await field(page, 'Notes').fill('Thank you');
  await owner.save({ invoices: [editOf(invoice, { status: 'paid', paid_on: '2026-03-10' })] });
  await expect(text(page, 'This invoice was just marked paid somewhere else')).toBeVisible();
  await button(page, 'Drop my edits and show it').click();
  await expect(text(page, 'Paid on')).toBeVisible();
});
