import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';

import {
  button,
  choose,
  confirm,
  csvFile,
  option,
  download,
  expect,
  field,
  goOffline,
  test,
  text,
  upload,
} from './support';
import { typedPdf } from '../core/src/files/pdf/testing/monthly';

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
  await expect(button(page, 'Choose photos')).toBeVisible();
  await button(page, 'Enter manually').click();
  await expect(field(page, 'Amount')).toBeVisible();
});

test('an unreadable photo is kept, and the next scan works offline', async ({ page, openApp }) => {
  await openApp({ path: '/scan' });
  await upload(page, 'Choose photos', NO_RECEIPT);
  await expect(text(page, "Couldn't read this receipt")).toBeVisible(RECOGNITION);
  await expect(button(page, 'View receipt')).toBeVisible();

  await goOffline(page);
  await button(page, 'Try another photo').click();
  await upload(page, 'Choose photos', RECEIPT);
  await expect(field(page, 'Amount')).toHaveValue('62.10', RECOGNITION);
});

test('acceptance check 12: Export', async ({ page, openApp }) => {
  await openApp({ path: '/scan' });
  await upload(page, 'Choose photos', RECEIPT);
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

const pdfReceipt = (vendor, total, title = 'Receipt') => ({
  name: `${vendor}.pdf`,
  mimeType: 'application/pdf',
  buffer: Buffer.from(
    typedPdf(
      `${vendor}\n${title}\nMarch 14, 2026\nToner    ${total}\nTotal    ${total}\nVisa    ${total}`,
    ),
  ),
});

test('several receipts land on their rows, and the doubtful ones are checked', async ({
  page,
  openApp,
}) => {
  const owner = await openApp({ path: '/import' });
  const statement = `Date,Description,Amount
03/14/2026,DEBIT CARD PURCHASE PAPER DEPOT,-62.10
03/15/2026,DEBIT CARD PURCHASE FERN CAFE,-24.00`;
  await upload(page, 'Choose files', csvFile(statement));
  await button(page, 'Import 2 entries').click();
  await expect(text(page, 'Imported 2 entries')).toBeVisible();

  await page.goto('/scan');
  await upload(page, 'Choose PDFs', [
    { name: 'photo.png', mimeType: 'image/png', buffer: await readFile(RECEIPT) },
    pdfReceipt('Fern Cafe', '$20.00'),
    pdfReceipt('Staples', '-$15.00', 'Return'),
    csvFile(statement),
  ]);
  await expect(page.getByRole('alert')).toContainText('cannot be a receipt', RECOGNITION);
  await expect(button(page, /^Staples.*Refund/)).toBeVisible();
  await button(page, /^Paper Depot.*On Checking.*Choose a category/).click();
  await option(page, 'Supplies').click();

  await button(page, 'Check the next receipt').click();
  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await button(page, 'Back').click();
  await expect(text(page, 'Discard 1 receipt?')).toBeVisible();
  await confirm(page, 'Keep going');

  await button(page, 'Check the next receipt').click();
  await choose(page, 'Category', /^Business meals/);
  await button(page, 'Save').click();
  await button(page, 'Add the receipt to it').click();
  await button(page, 'Done').click();
  await expect
    .poll(() => owner.call('get', '/books/2026'))
    .toMatchObject({ row_count: 3, out_cents: 7110, expense_cents: 8610 });
  expect(await owner.stored('receipts')).toHaveLength(3);
});
