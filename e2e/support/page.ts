// Sections that were open earlier stay in the page, hidden, so these find only what shows.
import type { Page } from '@playwright/test';

const exactly = (name: string | RegExp) => ({ name, exact: true });

export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', exactly(name));

export const option = (page: Page, name: string | RegExp) => page.getByRole('radio', exactly(name));

export const openSection = (page: Page, name: string) =>
  page.getByRole('tab', exactly(name)).click();

/** Opens a select field and picks one of its options. */
export async function choose(page: Page, label: string, choice: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await option(page, choice).click();
}

export const confirm = (page: Page, answer: string) =>
  page.getByTestId('confirm-dialog').getByRole('button', exactly(answer)).click();

/** Waits until the service worker holds the whole web client, and serves this page. */
export const storedForOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

export async function goOffline(page: Page) {
  await storedForOffline(page);
  await page.context().setOffline(true);
}
