import { CATEGORY_IDS } from '@bookkeeping/core/books';

import { openApp, press, see, setOnline } from './support';

test('offline, one tap files a vendor, and Undo brings its rows back', async () => {
  const entries = ['2026-01-05', '2026-02-05'].map((date) => ({
    date,
    vendor: 'Adobe',
    category_id: CATEGORY_IDS.uncategorizedExpense,
    reviewed: false,
  }));
  await openApp({ rows: { entries }, path: '/review' });
  await see('Adobe');
  setOnline(false);

  await press('File Adobe as Software and subscriptions');
  await see('Everything is filed');
  await press('Undo');
  expect(await see(/^2 rows · latest/)).toHaveLength(1);
});
