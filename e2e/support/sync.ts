import { expect, type Page } from '@playwright/test';

import { upload } from './files';
import { button, choose, field, text } from './page';

export const syncStatus = (page: Page, label: string) =>
  button(page, `Sync status: ${label}`).first();

export const vendorsOf = async (owner) =>
  (await owner.stored('entries')).map(({ vendor }) => vendor).sort();

export async function fillExpense(page: Page, vendor: string) {
  // A tab in the background draws once a second, and every click waits for two frames.
  await page.bringToFront();
  await page.goto('/entries/new?type=expense');
  await field(page, 'Amount').fill('42.50');
  await field(page, 'Vendor').fill(vendor);
  await choose(page, 'Category', /^Office/);
}

export async function addExpense(page: Page, vendor: string) {
  await fillExpense(page, vendor);
  await button(page, 'Save').click();
  await expect(text(page, vendor)).toBeVisible();
}

/** Saves one row and one file. */
export async function addLogo(page: Page) {
  await page.goto('/settings/profile');
  await upload(page, 'Add a logo', 'frontend/assets/icon.png');
  await expect(button(page, 'Add a logo')).toBeHidden();
  await button(page, 'Save').click();
  await expect(text(page, 'Profile saved')).toBeVisible();
}

export async function logoOf(owner) {
  const [{ logo_key }] = await owner.stored('profiles');
  return String(await owner.call('get', `/media/${logo_key}`));
}

/** The form would stop a bad amount, so `fillExpense`'s is spoiled on its way to the server. */
export const spoilAmounts = (page: Page) =>
  page
    .context()
    .route('**/sync', (route) =>
      route.continue({ postData: route.request().postData()?.replaceAll(':4250,', ':0,') }),
    );
