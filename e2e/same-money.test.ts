import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { card } from '@bookkeeping/core/books/testing';

import { button, choose, expect, field, test, text } from './support';

const rows = (page) => page.getByRole('row', { name: /, -\$/ });

test('a question is answered on its row, and the answer is changed either way', async ({
  page,
  openApp,
}) => {
  const lunch = {
    vendor: 'Fern Cafe',
    amount_cents: 4000,
    date: '2026-03-02',
    category_id: CATEGORY_IDS.meals,
    payment_method: 'card',
  };
  const owner = await openApp({ rows: { entries: [lunch] }, path: '/entries' });
  await owner.importFile(card(['03-03', 'TST* FERN CAFE', -48]));
  await expect(field(page, 'Expenses shown: $48.00')).toBeVisible();

  await rows(page).click();
  await expect(text(page, 'For now it counts once.')).toBeVisible();
  await button(page, 'Different').click();
  await expect(rows(page)).toHaveCount(2);

  await rows(page).first().click();
  await button(page, 'These are the same').click();
  await expect(rows(page)).toHaveCount(1);

  await rows(page).click();
  await expect(text(page, 'Typed by you')).toBeVisible();
  await button(page, 'These are different').click();
  await expect(rows(page)).toHaveCount(2);
});

test('a new entry that the card already lists adds its note there, and another is joined by hand', async ({
  page,
  openApp,
}) => {
  const flowers = { vendor: 'Florist', amount_cents: 9000, date: '2026-03-10' };
  const rules = [{ contains: 'BLM', category_id: CATEGORY_IDS.office }];
  const owner = await openApp({ rows: { entries: [flowers], rules }, path: '/entries' });
  await owner.importFile(card(['03-11', 'BLM HOLDINGS', -90], ['03-20', 'INKLOOM 41', -20]));
  await expect(rows(page)).toHaveCount(3);

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('20');
  await field(page, 'Vendor').fill('Inkloom');
  await choose(page, 'Category', 'Supplies');
  await field(page, 'Note').fill('Toner');
  await button(page, 'Save').click();
  await button(page, 'Add the note to it').click();
  await expect(rows(page).filter({ hasText: 'Inkloom' })).toContainText(/Toner.*Supplies/);

  await rows(page).filter({ hasText: 'BLM' }).click();
  await expect(text(page, 'Filed by your rule for “BLM”')).toBeVisible();
  await button(page, 'Same money as another entry').click();
  await button(page, /^Join with Florist/).click();
  await expect(field(page, 'Expenses shown: $110.00')).toBeVisible();
});

test('To review asks one question at a time, the largest first', async ({ page, openApp }) => {
  const entries = [4000, 9000].map((amount_cents) => ({ amount_cents, date: '2026-03-02' }));
  const owner = await openApp({ rows: { entries } });
  await owner.importFile(card(['03-03', 'FERN CAFE', -40], ['03-03', 'INKLOOM', -90]));
  await button(page, 'Answer').click();
  await expect(text(page, 'INKLOOM')).toBeVisible();

  await button(page, 'Skip this question').click();
  await expect(text(page, 'FERN CAFE')).toBeVisible();
  await button(page, 'Same money').click();
  await expect(text(page, 'INKLOOM')).toBeVisible();
  await expect.poll(() => owner.stored('links')).toMatchObject([{ same: true }]);
});
