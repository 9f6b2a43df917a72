import { createOwner } from '@bookkeeping/backend/owner';

import { button, expect, field, openSection, signIn, test, text } from './support';

const rows = { entries: [{ vendor: 'Paper Depot' }, { vendor: 'Adobe' }] };

/** Runs in the page: notes each address that it is given. */
function recordAddresses() {
  window.addresses = new Set();
  for (const method of ['pushState', 'replaceState']) {
    const original = history[method].bind(history);
    history[method] = (...given) => {
      original(...given);
      window.addresses.add(location.pathname + location.search);
    };
  }
}

test('the address stays as it is while a page loads', async ({ page, openApp }) => {
  await openApp({ rows });
  await page.addInitScript(recordAddresses);
  for (const [address, words] of [
    ['/', 'Overview'],
    ['/entries?q=paper', 'Paper Depot'],
    ['/settings/export', 'One ZIP file'],
  ]) {
    await page.goto(address);
    await expect(text(page, words)).toBeVisible();
    await expect.poll(() => page.evaluate(() => [...window.addresses])).toEqual([address]);
  }
});

test('Back and Forward retrace sections and forms', async ({ page, openApp }) => {
  await openApp({ rows });
  const heading = page.getByRole('heading', { level: 1 });
  await openSection(page, 'Taxes');
  await expect(page).toHaveURL('/taxes');
  await openSection(page, 'Entries');
  await text(page, 'Adobe').click();
  await expect(page).toHaveURL(/\/entries\/./);

  for (const title of ['Entries', 'Taxes', 'Overview']) {
    await page.goBack();
    await expect(heading).toHaveText(title);
  }
  for (const title of ['Taxes', 'Entries', 'Edit entry']) {
    await page.goForward();
    await expect(heading).toHaveText(title);
  }
});

for (const [link, words] of [
  ['/entries?q=paper', 'Paper Depot'],
  ['/settings/export', 'One ZIP file'],
]) {
  test(`a link to ${link} is followed after signing in`, async ({ page, backend }) => {
    const owner = await createOwner(backend.url, { rows });
    await page.goto(link);
    await signIn(page, owner);
    await expect(text(page, words)).toBeVisible();
    await expect(page).toHaveURL(link);
    await openSection(page, 'Home');
    await expect(text(page, 'Overview')).toBeVisible();
  });
}

test('a section that was closed shows what changed meanwhile', async ({ page, openApp }) => {
  const owner = await openApp({ rows });
  await expect(button(page, 'Expenses: $2.00')).toBeVisible();
  await openSection(page, 'Entries');
  await field(page, 'Search entries').fill('canva');
  await owner.save({ entries: [{ vendor: 'Canva' }] });
  await expect(text(page, 'Canva')).toBeVisible();

  await openSection(page, 'Home');
  await expect(button(page, 'Expenses: $3.00')).toBeVisible();
});
