import AxeBuilder from '@axe-core/playwright';

import { CATEGORY_IDS } from '@bookkeeping/core/books';

import { expect, PHONE_WIDTH, test } from './support';

const SECTIONS = [
  '/',
  '/entries',
  '/invoices',
  '/taxes',
  '/trips',
  '/clients',
  '/planner',
  '/reports',
  '/settings',
];
const FORMS = ['/entries/new', '/invoices/new', '/trips/new', '/taxes/refine', '/scan', '/upgrade'];
const SETTINGS = [
  'profile',
  'categories',
  'sync',
  'export',
  'privacy',
  'password',
  'delete-account',
];

const rows = {
  entries: [{ type: 'income', amount_cents: 900_000, category_id: CATEGORY_IDS.clientWork }, {}],
  clients: [{}],
  trips: [{}],
  invoices: [{}],
};

const LOOKS = {
  'wide and light': {},
  'narrow and dark': { viewport: PHONE_WIDTH, colorScheme: 'dark' },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);

    test('every screen opens by its link, and axe finds nothing serious', async ({
      page,
      openApp,
    }) => {
      test.slow();
      await openApp({ rows });
      const findings = [];
      for (const path of [...SECTIONS, ...FORMS, ...SETTINGS.map((name) => `/settings/${name}`)]) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).not.toHaveText('Not found');
        const { violations } = await new AxeBuilder({ page }).analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            findings.push(`${path} ${id}: ${nodes[0].html.slice(0, 150)}`);
        }
      }
      expect(findings).toEqual([]);
    });
  });
}
