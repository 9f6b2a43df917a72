// Signs in to the web client and prints its Entries page once a text shows there.
// It is a program of its own because Playwright cannot run in the phone's test environment.
import { chromium } from '@playwright/test';

import { installedChromium } from '../../../scripts/support/browser.js';

const [url, email, password, text] = process.argv.slice(2);
const browser = await chromium.launch({ executablePath: installedChromium() });
try {
  const page = await browser.newPage({ serviceWorkers: 'block' });
  page.setDefaultTimeout(120_000);
  await page.goto(url);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Entries' }).click();
  const entries = page.getByRole('main').filter({ hasText: text, visible: true });
  console.log(await entries.last().innerText());
} finally {
  await browser.close();
}
