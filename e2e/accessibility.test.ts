import { createRequire } from 'node:module';

import { expect, PHONE_WIDTH, test } from './support';
import { goToStop, SIGNED_OUT_TOUR, TOUR, TOUR_ROWS } from './support/tour';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function seriousFindings(page) {
  const violations = await page.evaluate(async () => {
    // A chart is one picture with a name, and is redrawn some time after the theme changes.
    const scope = { exclude: ['[role=img] *'] };
    // The only frame holds a PDF, so axe needs no pass over frames, which is slow.
    const options = { resultTypes: ['violations'], iframes: false };
    return (await window.axe.run(scope, options)).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Checks each stop narrow and dark, and then wide and light, as the next one opens. */
async function checkStops(page, stops, owner?) {
  await page.addInitScript({ path: AXE });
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
