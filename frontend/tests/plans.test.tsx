import {
  chooseDay,
  expectStored,
  fill,
  launchApp,
  openApp,
  press,
  screen,
  see,
  setClocks,
  visit,
} from './support';

test('acceptance check 6: Mileage', async () => {
  const owner = await openApp({ path: '/upgrade' });
  await press('Get Pro');
  await see(/You have Pro/);

  visit('/trips/new');
  await chooseDay('Date', '2025-06-02');
  await fill('Miles', '12.5');
  await see('$8.75');
  await fill('Purpose', 'Client meeting');
  await press('Save');
  await expectStored(owner, 'trips', [{ date: '2025-06-02', deduction_cents: 875 }]);
});

test('acceptance check 7: Trial expiry', async () => {
  const owner = await openApp({ rows: { trips: [{ purpose: 'Site visit' }] } });
  const afterTrial = '2026-04-10T16:00:00.000Z';
  await setClocks(afterTrial);
  await owner.save({
    invoices: ['1', '2', '3'].map((number) => ({ number, updated_at: afterTrial })),
  });
  await launchApp();
  await see('Free plan');

  visit('/trips');
  await see('Upgrade to Pro');
  await see('Site visit');

  visit('/invoices');
  await see('Unknown client');
  visit('/invoices/new');
  await see(/allows 3 invoices a month/);
  expect(screen.queryByRole('button', { name: /^Due date/ })).toBeNull();
});
