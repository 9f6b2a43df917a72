import { createOwner } from '@bookkeeping/backend/owner';

import {
  backend,
  device,
  fill,
  launchApp,
  openApp,
  press,
  screen,
  see,
  signIn,
  waitFor,
} from './support';

test('a one-time code signs in after a wrong one, and the password is kept', async () => {
  const { email, password } = await createOwner(backend.url);
  launchApp();
  await fill('Email', email);
  await press('Use a one-time code');
  await press('Send code');
  const code = await waitFor(
    async () => (await backend.inbox()).findLast(({ to }) => to.includes(email)).code,
  );
  await fill(
    'Code',
    code.replace(/^./, (digit) => String((Number(digit) + 1) % 10)),
  );
  await press('Sign in');
  await see('Wrong email or code');

  await fill('Code', code);
  await press('Sign in');
  await fill('Password', password);
  await press('Keep it and sign in');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('deleting the account leaves nothing on the phone, and no way back in', async () => {
  const owner = await openApp({
    rows: { entries: [{ vendor: 'Paper Depot' }] },
    path: '/settings/delete-account',
  });
  const holdsBooks = () => device.filesIn('.').some((file) => file.includes('Paper Depot'));
  expect(holdsBooks()).toBe(true);
  await fill('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');
  await see('Your account was deleted');
  expect(holdsBooks()).toBe(false);
  expect([...device.keychain.values()].join()).not.toContain(owner.email);

  await signIn(owner);
  await see('Wrong email or code');
});
