import { joinAs, NEWCOMERS, NEWCOMERS_NOW } from '@bookkeeping/core/tax/testing/newcomers';

import { button, choose, expect, field, openSection, test, text } from './support';

test.use({ now: NEWCOMERS_NOW });

for (const [name, person] of Object.entries(NEWCOMERS)) {
  test(`${name} gets the right figures from onboarding alone`, async ({ page }) => {
    await page.goto('/');
    await joinAs(person, {
      press: (label) => button(page, label).click(),
      fill: (label, value) => field(page, label).fill(value),
      chooseDay: (label, day) => field(page, label).fill(day),
      turnOn: (label) => page.getByRole('switch', { name: label }).click(),
      choose: (label, choice) => choose(page, label, choice),
      openSection: (section) => openSection(page, section),
      see: (content) => expect(text(page, content).first()).toBeVisible(),
    });
  });
}
