import { button, expect, field, openSection, test, text } from './support';

test('acceptance check 6: Mileage', async ({ page, openApp }) => {
  const owner = await openApp({ path: '/upgrade' });
  await button(page, 'Get Pro').click();
  await expect(text(page, /You have Pro/)).toBeVisible();

  await page.goto('/trips/new');
  await field(page, 'Date').fill('2025-06-02');
  await field(page, 'Miles').fill('12.5');
  await expect(text(page, '$8.75')).toBeVisible();
  await field(page, 'Purpose').fill('Client meeting');
  await button(page, 'Save').click();
  await expect(text(page, '1 trip in 2025')).toBeVisible();
  await expect
    .poll(() => owner.stored('trips'))
    .toMatchObject([{ rate_cents_used: 70, deduction_cents: 875 }]);
});

test('Trips says when the year deducts car costs instead', async ({ page, openApp }) => {
  const tax_years = [{ year: 2026, car_method: 'actual' }];
  await openApp({ rows: { trips: [{ date: '2026-03-02' }], tax_years }, path: '/trips' });
  await expect(text(page, /2026 deducts your car costs instead/)).toBeVisible();
});

test('a link to a deleted trip leads to no editor', async ({ page, openApp }) => {
  const trip = { id: crypto.randomUUID(), deleted_at: '2026-03-02T12:00:00.000Z' };
  await openApp({ rows: { trips: [trip] }, path: `/trips/${trip.id}` });
  await expect(text(page, 'There is nothing here')).toBeVisible();
});

test('acceptance check 7: Trial expiry', async ({ page, openApp, backend }) => {
  const owner = await openApp({ rows: { trips: [{ purpose: 'Site visit' }] } });
  const afterTrial = '2026-04-10T16:00:00.000Z';
  await backend.setNow(afterTrial);
  await page.clock.setSystemTime(afterTrial);
  const invoice = (number) => ({ number, updated_at: afterTrial });
  await owner.save({ invoices: ['1', '2'].map(invoice) });

  await page.goto('/trips');
  await expect(text(page, 'Upgrade to Pro')).toBeVisible();
  await expect(text(page, 'Site visit')).toBeVisible();

  await openSection(page, 'Invoices');
  await button(page, 'New invoice').first().click();
  await expect(field(page, 'Due date')).toBeVisible();

  await owner.save({ invoices: [invoice('3')] });
  await expect(owner.save({ invoices: [invoice('4')] })).rejects.toThrow('3 invoices a month');
  await page.reload();
  await expect(text(page, 'Upgrade to Pro')).toBeVisible();

  await button(page, 'Get Pro').click();
  await expect(field(page, 'Due date')).toBeVisible();
});

test('the last known plan stands when billing cannot be reached', async ({ page, openApp }) => {
  const owner = await openApp();
  await owner.call('post', '/billing/purchase', { plan: 'yearly' });
  await expect(text(page, 'Pro')).toBeVisible();

  await page.route('**/billing/status', (route) => route.abort());
  await Promise.all([page.waitForRequest('**/billing/status'), page.goto('/upgrade')]);
  await expect(text(page, /You have Pro until/)).toBeVisible();
});
