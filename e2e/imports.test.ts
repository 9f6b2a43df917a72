import { makeRow } from '@bookkeeping/core/testing';

import { button, confirm, expect, test, text } from './support';

const STATEMENT = `Date,Description,Amount
03/02/2026,INKLOOM SUBSCRIPTION,-19.99
03/14/2026,DEPOSIT FERN CO,"1,450.00"
03/15/2026,PAPER SHOP,abc
03/20/2026,CHASE CREDIT CRD AUTOPAY,-812.44`;

async function pickStatement(page, label) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({
    name: 'march.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(STATEMENT),
  });
}

test('a statement is previewed, imported once and undone', async ({ page, openApp }) => {
  const typed = makeRow('entries', { vendor: 'Inkloom', amount_cents: 1999 });
  await openApp({ path: '/import', rows: { entries: [typed] } });
  await pickStatement(page, 'Choose a file');
  await expect(text(page, '$832.43')).toBeVisible();
  await expect(text(page, '1 match in your books')).toBeVisible();
  await expect(text(page, 'Line 4: The amount “abc” cannot be read')).toBeVisible();
  await button(page, 'Import 3 entries').click();
  await expect(text(page, 'Checking · 3 entries')).toBeVisible();

  await pickStatement(page, 'Import another file');
  await expect(button(page, 'Nothing new to import')).toBeDisabled();

  await page.reload();
  await button(page, 'Undo').click();
  await confirm(page, 'Undo import');
  await expect(text(page, 'Import undone')).toBeVisible();
  await pickStatement(page, 'Choose a file');
  await expect(button(page, 'Import 3 entries')).toBeEnabled();
});
