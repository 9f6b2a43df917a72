import { CATEGORY_IDS } from '@bookkeeping/core/books';

import {
  button,
  choose,
  confirm,
  download,
  expect,
  field,
  option,
  PHONE_WIDTH,
  test,
  text,
  upload,
} from './support';

const { clientWork, meals, travel } = CATEGORY_IDS;
const entries = [
  { vendor: 'Paper Depot', amount_cents: 4510, date: '2026-03-10' },
  { vendor: 'Café Uno', amount_cents: 2400, date: '2026-03-05', category_id: meals },
  {
    vendor: 'Acme',
    type: 'income',
    amount_cents: 500_000,
    date: '2026-02-01',
    category_id: clientWork,
  },
];

const row = (page, title) => page.getByRole('row', { name: new RegExp(`^${title},`) });
const exported = async (page) => (await download(page, 'Export CSV')).text;

test('acceptance check 3: Search', async ({ page, openApp }) => {
  await openApp({ rows: { entries }, path: '/entries' });
  await field(page, 'Search entries').pressSequentially('paper');
  await expect(row(page, 'Café Uno')).toBeHidden();
  await expect(row(page, 'Paper Depot')).toBeVisible();
  await expect(field(page, 'Expenses shown: $45.10')).toBeVisible();
  await expect(page).toHaveURL(/q=paper/);

  await choose(page, 'Type filter', 'Income');
  await expect(text(page, 'No entries match')).toBeVisible();
  await expect(row(page, 'Paper Depot')).toBeHidden();

  await page.reload();
  await expect(field(page, 'Search entries')).toHaveValue('paper');
  await button(page, 'Show all entries').click();
  await expect(row(page, 'Paper Depot')).toBeVisible();
  await expect(page).toHaveURL(/\/entries$/);
});

test('a bad amount is refused at its field, and nothing typed is lost', async ({
  page,
  openApp,
}) => {
  const owner = await openApp({ rows: { entries }, path: '/entries/new' });
  await field(page, 'Vendor').fill('cafe');
  await button(page, 'Use Café Uno').click();
  await expect(button(page, 'Category: Business meals')).toBeVisible();

  for (const [amount, message] of [
    ['0', 'Must be more than $0'],
    ['1,000,000', 'Must be at most $999,999.99'],
    ['-5', 'Must be more than $0'],
  ]) {
    await field(page, 'Amount').fill(amount);
    await button(page, 'Save').click();
    await expect(text(page, message)).toBeVisible();
  }
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');

  await field(page, 'Amount').fill('$1,250');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Amount')).toHaveValue('');
  await expect
    .poll(() => owner.stored('entries'))
    .toContainEqual(
      expect.objectContaining({ vendor: 'Café Uno', amount_cents: 125_000, category_id: meals }),
    );
});

test('an entry is split, and a category filter shows only its part', async ({ page, openApp }) => {
  await openApp({ rows: { entries }, path: '/entries' });
  await row(page, 'Paper Depot').click();
  await button(page, 'Split into parts').click();
  await field(page, 'Part 1 amount').fill('30');
  await choose(page, 'Part 2 category', 'Travel');
  await button(page, 'Put $15.10 in part 2').click();
  await button(page, 'Save').click();

  await choose(page, 'Category filter', 'Travel');
  await expect(field(page, 'Expenses shown: $15.10')).toBeVisible();
  expect((await exported(page)).trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('2026-03-10,Expense,Paper Depot,,Travel,24a,15.10,'),
  ]);
});

test('the keyboard recategorizes and deletes, and both can be taken back', async ({
  page,
  openApp,
}) => {
  const owner = await openApp({ rows: { entries }, path: '/entries' });
  const inTravel = async () =>
    (await owner.stored('entries')).filter((e) => e.category_id === travel).length;

  await field(page, 'Search entries').press('ArrowDown');
  await page.keyboard.press('Shift+ArrowDown');
  await page.keyboard.press('c');
  await field(page, 'Search').fill('trav');
  await page.keyboard.press('Enter');
  await expect.poll(inTravel).toBe(2);
  await button(page, 'Undo').click();
  await expect.poll(inTravel).toBe(0);

  await page.getByRole('grid').press('End');
  await page.keyboard.press('Delete');
  await confirm(page, 'Delete');
  await expect(field(page, 'Income shown: $0.00')).toBeVisible();

  await button(page, 'Entries menu').click();
  await button(page, 'Trash').click();
  await button(page, /^Restore Acme/).click();
  await button(page, 'Back').click();
  await expect(field(page, 'Income shown: $5,000.00')).toBeVisible();
  expect(await owner.stored('conflicts')).toEqual([]);
});

test('many entries get a share or a client at once, and two taps in the trash restore one', async ({
  page,
  openApp,
  now,
}) => {
  await openApp({ rows: { entries }, path: '/entries' });
  await choose(page, 'Receipt filter', 'Expenses without a receipt');
  await expect(row(page, 'Acme')).toBeHidden();
  await field(page, 'Select all shown').click();
  await button(page, 'Business %').click();
  await field(page, 'Business share').fill('50');
  await button(page, 'Set for 2 expenses').click();
  await expect(field(page, 'Expenses shown: $34.55')).toBeVisible();

  await button(page, 'Clear').click();
  await field(page, 'Select Acme').click();
  await button(page, 'Client').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Birch');
  await button(page, /^Add “Birch”/).click();
  await expect(row(page, 'Birch')).toBeVisible();

  await field(page, 'Select all shown').click();
  await button(page, 'Delete selected').click();
  await confirm(page, 'Delete');
  await button(page, 'Entries menu').click();
  await button(page, 'Trash').click();
  const { x, y } = await button(page, /^Restore Paper/).boundingBox();
  // With the clock stopped, the second tap is a quick one on any machine.
  await page.clock.pauseAt(Date.parse(now) + 300_000);
  await page.mouse.click(x + 9, y + 9);
  await expect(button(page, /^Restore Paper/)).toBeHidden();
  await page.mouse.click(x + 9, y + 9);
  await page.clock.resume();
  await field(page, 'Search the trash').fill('cafe');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Restore selected').click();
  await button(page, 'Back').click();
  await expect(text(page, /^2 entries/)).toBeVisible();
});

test.describe('on January 9', () => {
  test.use({ now: '2027-01-09T16:00:00.000Z', viewport: { width: 390, height: 600 } });

  test('the form keeps a choice, questions next December, and brings its errors into view', async ({
    page,
    openApp,
  }) => {
    const phone = { vendor: 'Telco', category_id: travel, business_pct: 60 };
    const owner = await openApp({ rows: { entries: [phone] }, path: '/entries/new' });
    await field(page, 'Amount').fill('100');
    await field(page, 'Items').fill('Router');
    await button(page, 'Save').click();
    await expect(text(page, 'Choose a category')).toBeInViewport();

    await choose(page, 'Category', 'Supplies');
    await field(page, 'Vendor').fill('Telco');
    await expect(field(page, 'Business share')).toHaveValue('100');
    await button(page, 'Split into parts').click();
    await field(page, 'Part 1 amount').fill('70');
    await choose(page, 'Part 2 category', 'Travel');
    await button(page, 'Put $30.00 in part 2').click();
    await field(page, 'Amount').fill('110');
    await button(page, 'Save').click();
    await expect(text(page, '$10.00 left to assign')).toBeInViewport();

    await field(page, 'Part 2 amount').fill('40');
    await field(page, 'Date').fill('2027-12-20');
    await button(page, 'Save').click();
    await confirm(page, 'Change the date');
    await button(page, 'Use Dec 20, 2026').click();
    await button(page, 'Save').click();
    await expect
      .poll(() => owner.stored('entries'))
      .toContainEqual(
        expect.objectContaining({ date: '2026-12-20', category_id: CATEGORY_IDS.supplies }),
      );
  });
});

test('a swipe deletes an entry after a confirmation', async ({ page, openApp }) => {
  await page.setViewportSize(PHONE_WIDTH);
  await openApp({ rows: { entries }, path: '/entries' });
  const card = button(page, /^Paper Depot,/);
  await card.hover({ position: { x: 300, y: 30 } });
  const { y } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 10 });
  await page.mouse.up();

  await confirm(page, 'Delete');
  await expect(card).toBeHidden();
  await button(page, 'Undo').click();
  await expect(card).toBeVisible();
});

test('a category in use is archived instead of deleted', async ({ page, openApp }) => {
  await openApp({ rows: { entries }, path: '/settings/categories' });
  await button(page, /^Business meals/).click();
  await button(page, 'Delete').click();
  await confirm(page, 'Archive');
  await expect(text(page, 'Category archived')).toBeVisible();

  await page.goto('/entries/new');
  await button(page, /^Category:/).click();
  await expect(option(page, 'Travel')).toBeVisible();
  await expect(option(page, 'Business meals')).toBeHidden();
  await button(page, 'New category').click();
  await field(page, 'Name').fill('Props');
  await button(page, 'Save category').click();
  await expect(button(page, 'Category: Props')).toBeVisible();
});

// At these instants the date in UTC is not the date on the owner's wall.
for (const [timezoneId, now, today] of [
  ['America/Chicago', '2027-01-01T04:10:00.000Z', '2026-12-31'],
  ['Pacific/Auckland', '2026-12-31T12:10:00.000Z', '2027-01-01'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, now });

    test('a date is the same in the form, the list, the export and on the server', async ({
      page,
      openApp,
    }) => {
      const owner = await openApp({ path: '/entries/new?type=income' });
      await expect(field(page, 'Date')).toHaveValue(today);
      await field(page, 'Amount').fill('900');
      await field(page, 'Client').fill('Birch & Co');
      await field(page, 'Date').fill('2026-04-01');
      await button(page, 'Save').click();
      await expect.poll(() => owner.stored('entries')).toMatchObject([{ date: '2026-04-01' }]);

      await page.goto('/entries');
      await expect(row(page, 'Birch & Co')).toContainText('Apr 1, 2026');
      expect(await exported(page)).toContain('\r\n2026-04-01,Income,,Birch & Co,');
      await row(page, 'Birch & Co').click();
      await expect(field(page, 'Date')).toHaveValue('2026-04-01');
    });
  });
}

test('a PDF is kept as an entry’s receipt, and another kind of file is refused', async ({
  page,
  openApp,
}) => {
  const id = crypto.randomUUID();
  const owner = await openApp({ path: `/entries/${id}`, rows: { entries: [{ id }] } });
  const pdf = { name: 'a.pdf', mimeType: 'application/pdf' };
  const attach = (content) =>
    upload(page, 'Attach a file', { ...pdf, buffer: Buffer.from(content) });

  await attach('Only words');
  await expect(text(page, /^That file cannot be a receipt/)).toBeVisible();
  await attach('%PDF-1.4 receipt');
  await expect(text(page, 'PDF receipt')).toBeVisible();
  await button(page, /^Save/).click();
  await expect.poll(() => owner.stored('receipts')).toHaveLength(1);

  await page.goto(`/entries/${id}`);
  expect((await download(page, 'View receipt')).text).toBe('%PDF-1.4 receipt');
});

test('typing goes on when a search takes a scrolled list back to its top', async ({
  page,
  openApp,
}) => {
  const entries = Array.from({ length: 60 }, (_, index) => ({ vendor: `Shop ${index}` }));
  await openApp({ rows: { entries }, path: '/entries' });
  await expect(text(page, 'March 2026')).toBeInViewport();
  await page.getByRole('grid').hover();
  await page.mouse.wheel(0, 2000);
  await expect(text(page, 'March 2026')).not.toBeInViewport();

  await field(page, 'Search entries').pressSequentially('s');
  await expect(text(page, 'March 2026')).toBeInViewport();
  await page.keyboard.type('hop 59', { delay: 50 });
  await expect(field(page, 'Search entries')).toHaveValue('shop 59');
});
