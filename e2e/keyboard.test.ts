import { button, expect, field, option, test, text } from './support';

const focused = (page) => page.locator(':focus');

test('a dialog keeps the focus inside, and gives it back when it closes', async ({
  page,
  openApp,
}) => {
  await openApp({ rows: { clients: [{}] }, path: '/clients' });
  await button(page, 'New client').press('Enter');
  const dialog = page.getByRole('dialog', { name: 'New client' });
  await expect(dialog).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Fern Co');

  for (const key of [...Array(8).fill('Tab'), ...Array(8).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(focused(dialog)).toHaveCount(1);
  }

  await field(page, 'Email').press('Escape');
  await expect(focused(page.getByTestId('confirm-dialog'))).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Email')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(text(page, 'Client saved')).toBeVisible();
  await expect(button(page, 'New client')).toBeFocused();
});

test('Space opens a tab and picks an option, and the focus shows', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Reports' }).press('Space');
  await option(page, 'Profit and loss').press('Tab');
  await expect(focused(page)).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Space');
  await expect(option(page, 'Deductions')).toBeChecked();
});
