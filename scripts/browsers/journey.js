// A new user's first day, in the browsers that the other web tests do not use.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { launchBackend } from '@bookkeeping/backend/launch';
import { startRelay } from '@bookkeeping/backend/relay';

import { BROWSERS } from './launch.js';
import { pageOf } from './page.js';
import { fromRoot } from '../support/run.js';

const STATEMENTS = ['statements/fixtures/chase_checking.csv', 'pdf/fixtures/statements/amex.pdf'];

async function signUp(page) {
  await page.press('Create an account');
  await page.fill('Email', 'zoe@example.com');
  await page.fill('Password', 'a long enough password');
  await page.press('Create account');
  await page.fill('Business name', 'sample studio');
  await page.choose('Filing status', 'Single');
  await page.press('I know my rate', 'radio');
  await page.fill('Income tax rate', '22');
  await page.press('Start my books');
  await page.see('Add your first entry');
}

async function firstDay(driver, { url, setOnline }) {
  const page = pageOf(driver);
  await driver.get(url);
  await signUp(page);

  for (const statement of STATEMENTS) {
    await driver.get(`${url}/import`);
    await page.upload('Choose', fromRoot('core/src/files', statement));
    await page.press('Import ');
    await page.see('Imported');
  }

  await page.waitFor('return Boolean(navigator.serviceWorker.controller)');
  setOnline(false);
  await driver.get(`${url}/entries/new?type=expense`);
  await page.fill('Amount', '42.50');
  await page.fill('Vendor', 'paper depot');
  await page.choose('Category', 'Office');
  await page.press('Save');
  await page.see('Expense saved');

  await page.press('Entries', 'tab');
  await page.see('paper depot');
  await page.reload();
  await page.see('paper depot');
  await page.see('pending');

  await page.press('Taxes', 'tab');
  assert.match(await page.download('Worksheet as a PDF'), /^%PDF[^]*%%EOF/);

  setOnline(true);
  await page.reload();
  await page.see('Synced');
}

for (const [name, launch] of Object.entries(BROWSERS)) {
  test(
    `${name}: sign up, import, save offline, reload and make a PDF`,
    { timeout: 180_000 },
    async (context) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'bookkeeping-browser-'));
      const endings = [() => rmSync(folder, { recursive: true, maxRetries: 5 })];
      const atEnd = (ending) => endings.unshift(ending);
      context.after(async () => {
        for (const ending of endings) await Promise.allSettled([ending()]);
      });

      const backend = await launchBackend({ webDir: fromRoot('frontend/dist') });
      atEnd(backend.stop);
      let isOnline = true;
      const { url, dropConnections, stop } = await startRelay(backend.url, () => isOnline);
      atEnd(stop);
      function setOnline(online) {
        isOnline = online;
        dropConnections();
      }

      const driver = await launch(folder, atEnd);
      await driver.manage().window().setRect({ width: 1280, height: 900 });
      await firstDay(driver, { url, setOnline }).catch(async (fault) => {
        const shown = await driver.executeScript('return document.body.innerText');
        throw new Error(`${fault.message}\nThe page shows: ${JSON.stringify(shown)}`, {
          cause: fault,
        });
      });
    },
  );
}
