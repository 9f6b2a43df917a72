import JSZip from 'jszip';

import { button, choose, download, expect, field, goOffline, test, text, upload } from './support';

test.use({ serviceWorkers: 'allow' });

const RECEIPT = `      PAPER DEPOT
     12 Main Street
03/12/2026       2:02 PM

Toner              45.00
Copy paper         12.50
SUBTOTAL           57.50
TAX                 4.60
TOTAL              62.10
VISA               62.10`;

async function photoOf(context, print) {
  const page = await context.newPage();
  await page.setContent(
    `<pre style="font:28px/1.5 monospace;padding:60px;width:460px;rotate:2deg">${print}</pre>`,
  );
  const buffer = await page.locator('pre').screenshot();
  await page.close();
  return { name: 'receipt.png', mimeType: 'image/png', buffer };
}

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

test('acceptance check 4: Receipt scan', async ({ page, context, openApp }) => {
  await page.addInitScript(pointCameraAt, [...(await photoOf(context, RECEIPT)).buffer]);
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

test('an unreadable photo is kept, and the next scan works offline', async ({
  page,
  context,
  openApp,
}) => {
  const [blank, receipt] = [await photoOf(context, ' '), await photoOf(context, RECEIPT)];
  await openApp({ path: '/scan' });
  await upload(page, 'Choose a photo', blank);
  await expect(text(page, "Couldn't read this receipt")).toBeVisible(RECOGNITION);
  await expect(button(page, 'View receipt')).toBeVisible();

  await goOffline(page);
  await button(page, 'Try another photo').click();
  await upload(page, 'Choose a photo', receipt);
  await expect(field(page, 'Amount')).toHaveValue('62.10', RECOGNITION);
});

test('acceptance check 12: Export', async ({ page, context, openApp }) => {
  const photo = await photoOf(context, RECEIPT);
  await openApp({ path: '/scan' });
  await upload(page, 'Choose a photo', photo);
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
