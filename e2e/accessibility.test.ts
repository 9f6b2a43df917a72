import AxeBuilder from '@axe-core/playwright';

import { expect, PHONE_WIDTH, test } from './support';
import { goToStop, SIGNED_OUT_TOUR, TOUR, TOUR_ROWS } from './support/tour';

async function seriousFindings(page) {
  // The only frame holds a PDF, so axe needs no pass over frames, which is slow.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A chart is one picture with a name, and is redrawn some time after the theme changes.
    .exclude('[role=img] *')
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Checks each stop narrow and dark, and then wide and light, as the next one opens. */
async function checkStops(page, stops, owner?) {
  const looks = { dark: PHONE_WIDTH, light: page.viewportSize() };
  for (const [name, stop] of Object.entries(stops)) {
    await goToStop(page, stop, owner);
    for (const [colorScheme, size] of Object.entries(looks)) {
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => seriousFindings(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}

test.describe('axe finds nothing serious', () => {
  for (const [area, stops] of Object.entries(SIGNED_OUT_TOUR)) {
    test(area, ({ page }) => checkStops(page, stops));
  }
  for (const [area, stops] of Object.entries(TOUR)) {
    test(area, async ({ page, openApp }) =>
      checkStops(page, stops, await openApp({ rows: TOUR_ROWS })),
    );
  }
});
