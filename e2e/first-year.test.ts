import { NEWCOMERS_NOW } from '@bookkeeping/core/tax/testing/newcomers';

import { button, expect, field, option, PHONE_WIDTH, test, text, upload } from './support';

const FILES = 'core/src/books/suggestions/fixtures/designer';
const TRUE_NET_PROFIT = 66_737;
const CLIENTS = {
  'Echo Park Arts Council': '$11,000.00',
  'Ida Vanterpool': '$1,800.00',
  'Juniper Foods': '$18,000.00',
  'Northlight Media': '$24,000.00',
  'Quillmere Studio': '$12,000.00',
  'Sable Coffee': '$14,000.00',
  'Tidewater Apps': '$7,200.00',
};

test.use({ now: NEWCOMERS_NOW });

/** Typing into a field is one tap, and so is each file that is picked. */
function countingUser(page) {
  const user = {
    taps: 0,
    async tap(control) {
      user.taps++;
      await control.click();
    },
    async press(...names) {
      for (const name of names) await user.tap(button(page, name));
    },
    async type(label, value) {
      user.taps++;
      await field(page, label).fill(value);
    },
    async pickFiles(name, files) {
      user.taps += 1 + files.length;
      await upload(page, name, files);
    },
  };
  return user;
}

async function signUp(page, { press, type, tap }) {
  await page.goto('/');
  await press('Create an account');
  await type('Email', `${crypto.randomUUID()}@example.com`);
  await type('Password', 'a long enough password');
  await press('Create account');
  await type('Business name', 'Sample Studio');
  await press('Continue', /^State:/);
  await tap(option(page, 'California'));
  for (const next of [
    'Your household',
    'Your other income',
    'What lowers your tax',
    'Your 2025 tax return',
  ]) {
    await press('Continue');
    await expect(text(page, next)).toBeVisible();
  }
  await type('Total tax for 2025', '12800');
  await press('Continue', 'Start my books');
}

async function importYear({ press, pickFiles }) {
  await press('Import a statement');
  await pickFiles(
    'Choose files',
    ['checking', 'card', 'stripe'].map((name) => `${FILES}/${name}.csv`),
  );
  await press(/^Import \d/, 'Review entries');
}

async function review(page, { press, type }) {
  const business = (...names) => press(...names.map((name) => `Business: ${name}`));

  await business('Ida Vanterpool');
  await press('Who paid? Remote Online Deposit');
  await type('Search', 'Echo Park Arts Council');
  await press(/^Add “Echo/);
  await expect(text(page, /^Counted 2 payments/)).toBeVisible();
  await press('Personal: Remote Online Deposit', 'Accept 7 suggestions');
  await press('Record 5 payments', 'Accept 14 suggestions');

  await business('T-Mobile', 'Spectrum');
  await press(/^Accept \d+ suggestions/);
  await type('Size of the office', '150');
  await type('Size of the whole home', '750');
  await press('Deduct my office');

  await business('Bram Ostrevale', 'Apple Store', 'Hotel Zeppelin', 'Figma Config');
  await business('Blick Art', 'Southwest Airlines', 'FedEx', 'Intuit TurboTax');
  await expect(page.getByRole('status', { name: 'Your estimate' })).toContainText(
    /Down \$\d,\d{3}/,
  );
  await press(/^These \d are personal/, 'Everything else is personal');
}

for (const viewport of [PHONE_WIDTH, { width: 1280, height: 800 }]) {
  test(`a designer's mixed year is sorted right in under 80 taps, at ${viewport.width} px`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    const user = countingUser(page);
    await signUp(page, user);
    await importYear(user);
    await review(page, user);

    const figures = await page.getByTestId('year-so-far').innerText();
    const netProfit = Number(/Net profit\s+\$(\S+)/.exec(figures)[1].replace(',', ''));
    expect(figures).toContain('$88,000.00');
    expect(Math.abs(netProfit / TRUE_NET_PROFIT - 1)).toBeLessThan(0.02);

    await user.press('See your clients');
    for (const [name, paid] of Object.entries(CLIENTS)) {
      await expect(button(page, new RegExp(`^${name}`))).toContainText(paid);
    }
    await expect(text(page, /has no client/)).toBeHidden();
    expect(user.taps).toBeLessThan(80);
    test.info().annotations.push({ type: 'taps', description: `${user.taps}, to $${netProfit}` });
  });
}
