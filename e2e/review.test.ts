import { formWith } from '@bookkeeping/backend/uploads';

import { button, expect, field, PHONE_WIDTH, test, text } from './support';

const STATEMENT = `Date,Description,Amount
2026-02-02,Zelle payment from IDA VANTERPOOL,900.00
2026-02-03,Zelle payment from NILS HALGATE,400.00
2026-01-05,ACH DEPOSIT FERN STUDIO,6000.00
2026-02-02,ACH DEPOSIT FERN STUDIO,4000.00
2026-02-02,ADOBE *CREATIVE CLOUD,-300.00
2026-02-04,DROPBOX,-100.00
2026-02-05,FIGMA MONTHLY,-20.00
2026-02-06,SAFEWAY #0912,-41.17
2026-02-09,SAFEWAY #0912,-52.00`;

async function openReview(page, openApp) {
  const owner = await openApp({ profile: { income_tax_rate: 22 } });
  await owner.call('post', '/imports?account=Checking&kind=bank&use=mixed', formWith(STATEMENT));
  await page.goto('/review');
  await expect(text(page, 'Who paid you')).toBeVisible();
}

test('the whole pass works from the keyboard', async ({ page, openApp }) => {
  await openReview(page, openApp);
  async function keys(pressed, outcome) {
    for (const key of pressed) await page.keyboard.press(key);
    await expect(text(page, outcome)).toBeVisible();
  }

  await keys(['ArrowDown', 'p'], '$400 of $11,813 sorted');
  await keys(['ArrowUp', 'b'], 'Filed 1 row as Client work, and added 1 client');
  await keys(['a'], 'What looks like business');
  await keys(['o'], 'File Adobe as');
  await keys([...'suppl', 'Enter'], 'Filed 1 row as Supplies');
  await keys(['a'], 'Everything else');

  await page.keyboard.press('/');
  await field(page, 'Search the waiting rows').pressSequentially('safeway 41.1');
  await button(page, 'Business: Safeway').click();
  await button(page, 'Close the search').click();
  await keys(['a'], 'Everything is sorted');
  await expect(page.getByTestId('year-so-far')).toContainText(/\$10,900.00.*\$461.17/);
});

test.describe('at a phone’s width', () => {
  test.use({ viewport: PHONE_WIDTH });

  test('a second tap misses what slides under it, and a swipe files', async ({ page, openApp }) => {
    await openReview(page, openApp);
    async function centreOf(control) {
      await control.hover();
      const { x, y, width, height } = await control.boundingBox();
      return [x + width / 2, y + height / 2] as const;
    }
    async function tapTwice(name) {
      await page.mouse.click(...(await centreOf(button(page, name))), { clickCount: 2, delay: 75 });
    }

    await tapTwice('Personal: Ida Vanterpool');
    await button(page, 'Business: Nils Halgate').click();
    await tapTwice('Accept 1 suggestion');

    const [x, y] = await centreOf(button(page, /^Adobe/));
    await page.mouse.down();
    await page.mouse.move(x - 150, y, { steps: 10 });
    await page.mouse.up();
    await expect(text(page, 'Filed 1 row as Personal')).toBeVisible();
    await expect(button(page, 'Accept 2 suggestions')).toBeInViewport();
  });
});
