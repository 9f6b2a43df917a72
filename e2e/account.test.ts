import { randomUUID } from 'node:crypto';

import { createOwner } from '@bookkeeping/backend/owner';

import { button, expect, field, signIn, test, text } from './support';

const newEmail = () => `${randomUUID()}@example.com`;
const home = (page) => page.getByRole('tab', { name: 'Home' });

/** The browser's databases, but for the tax tables, which are nobody's data. */
const localCopies = async (page) =>
  (await page.evaluate(() => indexedDB.databases())).filter(
    ({ name }) => !name.endsWith('tax-tables'),
  );

async function enterMailedCode(page, backend, email) {
  const codeFor = async () =>
    (await backend.inbox()).findLast(({ to }) => to.includes(email))?.code;
  await expect.poll(codeFor).toBeDefined();
  await field(page, 'Code').fill(await codeFor());
}

test('signing up leads to onboarding, and stores no token that a script can read', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(newEmail());
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(text(page, 'Use at least 8 characters')).toBeVisible();

  await field(page, 'Password').fill('long enough now');
  await field(page, 'Password').press('Enter');
  await expect(text(page, 'Set up your books')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Set up your books')).toBeVisible();
  const readable = await page.evaluate(() => JSON.stringify(localStorage) + document.cookie);
  expect(readable).not.toMatch(/token|refresh/i);
});

test('a wrong password and a lost server each say so, and signing out wipes the books', async ({
  page,
  backend,
}) => {
  const owner = await createOwner(backend.url);
  await page.goto('/');
  await signIn(page, { ...owner, password: 'not the password' });
  await expect(text(page, 'Wrong email or code')).toBeVisible();

  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await signIn(page, owner);
  await expect(text(page, /Couldn’t reach the server/)).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(home(page)).toBeVisible();
  expect(await localCopies(page)).not.toEqual([]);

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(text(page, 'Welcome back')).toBeVisible();
  expect(await localCopies(page)).toEqual([]);
  expect(await page.context().cookies()).toEqual([]);
});

test('a one-time code signs in, outlasts a failed new one, and leaves the password', async ({
  page,
  backend,
  request,
}) => {
  const { email, password } = await createOwner(backend.url);
  await page.goto('/');
  await field(page, 'Email').fill(email);
  await button(page, 'Use a one-time code').click();
  await button(page, 'Send code').click();
  await enterMailedCode(page, backend, email);
  await page.route('**/auth/code/request', (route) => route.abort());
  await button(page, 'Send a new code').click();
  await expect(text(page, /Couldn’t reach the server/)).toBeVisible();
  await button(page, 'Sign in').click();

  await button(page, 'Choose a new password').click();
  await expect(text(page, /your other devices are signed out/)).toBeVisible();
  await button(page, 'Keep my password').click();
  await field(page, 'Password').fill(password);
  await button(page, 'Keep it and sign in').click();
  await expect(home(page)).toBeVisible();
  await expect(await request.post('/auth/login', { data: { email, password } })).toBeOK();
});

test('a forgotten password is replaced through a code', async ({ page, backend, request }) => {
  const { email } = await createOwner(backend.url);
  const password = 'a brand new one';
  await page.goto('/');
  await button(page, 'Forgot password?').click();
  async function reset(address) {
    await field(page, 'Email').fill(address);
    await button(page, 'Send code').click();
    await enterMailedCode(page, backend, address);
    await field(page, 'New password').fill(password);
    await button(page, 'Set password and sign in').click();
  }
  await reset(newEmail());
  await expect(text(page, /That email has no account here/)).toBeVisible();
  await button(page, 'Use another email').click();
  await reset(email);
  await expect(home(page)).toBeVisible();
  await expect(await request.post('/auth/login', { data: { email, password } })).toBeOK();
});

async function correctEmail(page, owner, email) {
  await button(page, 'Confirm').click();
  await button(page, 'Wrong address? Correct it').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Save email').click();
}

test('an email is corrected and confirmed, and the password changed', async ({
  page,
  backend,
  openApp,
  request,
}) => {
  const owner = await openApp();
  const [email, password] = [newEmail(), 'a brand new one'];
  await correctEmail(page, owner, email);
  await button(page, 'Send code').click();
  await enterMailedCode(page, backend, email);
  await button(page, 'Confirm email').click();
  await expect(text(page, 'Confirm your email')).toHaveCount(0);

  await page.goto('/settings/password');
  await field(page, 'Current password').fill(owner.password);
  await field(page, 'New password').fill(password);
  await button(page, 'Save password').click();
  await expect(text(page, 'Password saved')).toBeVisible();
  await expect(await request.post('/auth/login', { data: { email, password } })).toBeOK();
});

test('deleting the account wipes this device, and another at its next contact', async ({
  page,
  openApp,
  browser,
  baseURL,
}) => {
  const owner = await openApp({ path: '/settings/delete-account' });
  const other = await browser.newPage({ baseURL });
  await other.goto('/');
  await signIn(other, owner);
  await expect(home(other)).toBeVisible();

  await field(page, 'Type DELETE to confirm').fill('delete');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  expect(await localCopies(page)).toEqual([]);

  await other.reload();
  await expect(text(other, 'Your account was deleted')).toBeVisible();
  expect(await localCopies(other)).toEqual([]);
  await other.close();
});

test('a device that was signed out offers the corrected email, and is wiped once the account is deleted', async ({
  page,
  openApp,
}) => {
  const owner = await openApp();
  const email = newEmail();
  await correctEmail(page, owner, email);
  await expect(button(page, 'Send code')).toBeVisible();

  await owner.call('put', '/account/password', {
    current_password: owner.password,
    password: 'a brand new one',
  });
  await page.reload();
  await expect(field(page, 'Email')).toHaveValue(email);
  expect(await localCopies(page)).not.toEqual([]);

  await owner.call('delete', '/account');
  await page.reload();
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  expect(await localCopies(page)).toEqual([]);
});
