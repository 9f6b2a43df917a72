import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';

import { button, choose, download, expect, field, goOffline, test, text, upload } from './support';

test.use({ serviceWorkers: 'allow' });

// Drawn once and kept, since each machine would draw it in fonts of its own.
const RECEIPT = 'e2e/fixtures/receipt.png';
const NO_RECEIPT = 'e2e/fixtures/blank.png';

/** A camera that is pointed at the photo. */
function pointCameraAt(photo) {
  navigator.mediaDevices.getUserMedia = async () => {
    const image = await createImageBitmap(new Blob([new Uint8Array(photo)]));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    const context = canvas.getContext('2d');
    setInterval(() => context.drawImage(image, 0, 0), 100);
    return canvas.captureStream();
  };
}

const RECOGNITION = { timeout: 90_000 };

test('acceptance check 4: Receipt scan', async ({ page, openApp }) => {
  await page.addInitScript(pointCameraAt, [...(await readFile(RECEIPT))]);
  const owner = await openApp({ path: '/scan' });
  await button(page, 'Take photo').click();

  await expect(field(page, 'Amount')).toHaveValue('62.10', RECOGNITION);
  await choose(page, 'Category', 'Supplies');
  await button(page, 'Save').click();

  await expect
    .poll(() => owner.stored('entries'))
    .toMatchObject([
      {
        type: 'expense',
        date: '2026-03-12',
        amount_cents: 6210,
        vendor: 'PAPER DEPOT',
        items: 'Toner, Copy paper',
        payment_method: 'card',
      },
    ]);
  const [[entry], [receipt]] = [await owner.stored('entries'), await owner.stored('receipts')];
  expect(entry.receipt_id).toBe(receipt.id);
});

test('acceptance check 5: Camera refused', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await openApp({ path: '/scan' });

  await expect(text(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Choose a photo')).toBeVisible();
  await button(page, 'Enter manually').click();
  await expect(field(page, 'Amount')).toBeVisible();
});

test('an unreadable photo is kept, and the next scan works offline', async ({ page, openApp }) => {
  await openApp({ path: '/scan' });
  await upload(page, 'Choose a photo', NO_RECEIPT);
  await expect(text(page, "Couldn't read this receipt")).toBeVisible(RECOGNITION);
  await expect(button(page, 'View receipt')).toBeVisible();

  await goOffline(page);
  await button(page, 'Try another photo').click();
  await upload(page, 'Choose a photo', RECEIPT);
  await expect(field(page, 'Amount')).toHaveValue('62.10', RECOGNITION);
});

test('acceptance check 12: Export', async ({ page, openApp }) => {
  await openApp({ path: '/scan' });
  await upload(page, 'Choose a photo', RECEIPT);
  await expect(field(page, 'Amount')).toHaveValue('62.10', RECOGNITION);
  await choose(page, 'Category', 'Supplies');
  await button(page, 'Save').click();
  await expect(text(page, 'Expense saved')).toBeVisible();

  await page.goto('/settings/export');
  const { bytes } = await download(page, 'Export all data');
  const zip = await JSZip.loadAsync(bytes);
  const sheets =
    'profiles categories entries receipts clients trips invoices invoice_lines tax_payments goals bucket_plans';
  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining(sheets.split(' ').map((name) => `${name}.csv`)),
  );
  expect(await zip.file('receipts/2026-03-12-paper-depot.jpg').async('binarystring')).toMatch(
    /^\xff\xd8/,
  );
});
