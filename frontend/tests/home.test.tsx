import { expectStored, fill, launchApp, openApp, press, pressOption, screen, see } from './support';

test('acceptance check 1: Empty start', async () => {
  await launchApp();
  await press('Create an account');
  await fill('Email', 'new-owner@example.com');
  await fill('Password', 'a long enough password');
  await press('Create account');
  await fill('Business name', 'Sample Studio');
  await pressOption('I know my rate');
  await fill('Income tax rate', '22');
  await press('Start my books');

  await see('Add your first entry');
  for (const name of ['Income: $0.00', 'Expenses: $0.00', 'Profit: $0.00', 'Tax cover: —']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('acceptance check 10: Buckets', async () => {
  const owner = await openApp({ path: '/planner' });
  await fill('Needs', '45');
  await see('Must total 100%');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await fill('Wants', '20');
  await press('Save');
  await expectStored(owner, 'bucket_plans', [{ wants_pct: 20 }]);
});
