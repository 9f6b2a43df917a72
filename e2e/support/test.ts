import { test as base, expect, type Page } from '@playwright/test';

import { launchBackend } from '@bookkeeping/backend/launch';
import { createOwner, TEST_NOW } from '@bookkeeping/backend/owner';
import { WEB_CLIENT_HEADERS } from '@bookkeeping/core/auth';

import { button, field } from './page';

export { expect };

export const PHONE_WIDTH = { width: 390, height: 844 };

export async function signIn(page: Page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Leaves the browser as signing in does, which spares each test a second start of the app. */
async function startSignedIn(page: Page, { email, password, userId }) {
  const headers = { ...WEB_CLIENT_HEADERS, 'content-type': 'application/json' };
  const login = { method: 'POST', headers, body: JSON.stringify({ email, password }) };
  await page.goto('/icon.svg');
  await page.evaluate(
    async ({ login, ...owner }) => {
      await fetch('/auth/login', login);
      localStorage.setItem('session', JSON.stringify({ ...owner, server: origin }));
    },
    { login, email, userId },
  );
}

/** Every test has the real backend, the built web client, and one clock for both. */
export const test = base.extend({
  now: [TEST_NOW, { option: true }],

  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const backend = await launchBackend({ webDir: 'frontend/dist', mail: true });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ backend }, use) => use(backend.url),

  context: async ({ context, backend, now }, use) => {
    await backend.setNow(now);
    await context.clock.setSystemTime(now);
    const crashes = [];
    context.on('weberror', (error) => crashes.push(error.error()));
    await use(context);
    expect(crashes).toEqual([]);
  },

  /** Makes an onboarded owner with the given profile and rows, signs in, and opens `path`. */
  openApp: ({ page, backend, now }, use) =>
    use(async ({ path = '/', ...books } = {}) => {
      const owner = await createOwner(backend.url, { now, ...books });
      await startSignedIn(page, owner);
      await page.goto(path);
      await expect(page.getByTestId('app-frame')).toBeVisible();
      return owner;
    }),
});
