// What differs between browsers, as far as Chromium can play it.
import sharp from 'sharp';

import { makeRow } from '@bookkeeping/core/testing';

import { button, choose, expect, field, goOffline, openSection, test, text } from './support';

test('the icons for a home screen are served at their stated sizes', async ({ request }) => {
  const { icons, display } = await (await request.get('/manifest.webmanifest')).json();
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes, purpose }) => purpose ?? sizes)).toEqual([
    '192x192',
    '512x512',
    'maskable',
  ]);

  const page = await (await request.get('/index.html')).text();
  const apple = { src: /rel="apple-touch-icon" href="(.+?)"/.exec(page)[1], sizes: '180x180' };
  for (const { src, sizes } of [...icons, apple]) {
    const { width, height } = await sharp(await (await request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('a file that is dropped on the window is opened', async ({ page, openApp }) => {
  await openApp({ path: '/import' });
  await expect(button(page, /^Choose/)).toBeVisible();
  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    const rows = 'Date,Description,Amount\n03/14/2026,INKLOOM,-19.99\n03/15/2026,DEPOSIT,900.00';
    dragged.items.add(new File([rows], 'march.csv'));
    return dragged;
  });
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(text(page, 'Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(text(page, 'march.csv')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true, serviceWorkers: 'allow' });

  test('an invoice is previewed whole, and unsent work that may be cleared gets a warning', async ({
    page,
    context,
    openApp,
  }) => {
    await page.addInitScript(() => {
      Object.defineProperty(navigator, 'pdfViewerEnabled', { value: true });
      navigator.storage.persisted = async () => false;
    });
    const client = makeRow('clients');
    const invoice = makeRow('invoices', { client_id: client.id });
    await openApp({
      rows: { clients: [client], invoices: [invoice] },
      path: `/invoices/${invoice.id}/preview`,
    });
    await expect(
      page.getByTitle('Invoice PDF').contentFrame().getByText(client.name),
    ).toBeVisible();

    await page.goto('/entries/new?type=expense');
    await field(page, 'Amount').fill('12,50');
    await choose(page, 'Category', 'Office expenses');
    await goOffline(page);
    await button(page, 'Save').click();
    await expect(text(page, 'Expense saved')).toBeVisible();
    await openSection(page, 'Home');
    await expect(button(page, 'Expenses: $12.50')).toBeVisible();
    const warning = text(page, 'This browser may not keep your unsent work');
    await expect(warning).toBeVisible();
    await context.setOffline(false);
    await expect(warning).toBeHidden();
  });
});
