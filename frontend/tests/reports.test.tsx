import { device, openApp, press, pressOption, see, waitFor } from './support';

test('each report opens, and goes to the share sheet as CSV or PDF', async () => {
  const rows = { entries: [{ amount_cents: 4510 }], trips: [{ purpose: 'Site visit' }] };
  await openApp({ path: '/reports', rows });
  await see('Net profit');

  await press(/^Period:/);
  await press('Mar');
  await pressOption('Deductions');
  await see('Line 18 · Office expense');
  await press('Export CSV');
  await waitFor(() => expect(device.shared).toMatchObject([{ mimeType: 'text/csv' }]));
  expect(String(device.shared[0].bytes)).toMatch(/Period,"Mar 1 – Mar 20, 2026"[^]*45\.10/);

  await pressOption('Mileage');
  await see('Site visit');
  await press('Export PDF');
  await waitFor(() => expect(device.shared[1]).toMatchObject({ mimeType: 'application/pdf' }));
  expect(device.printed).toEqual([expect.stringContaining('Site visit')]);
});
