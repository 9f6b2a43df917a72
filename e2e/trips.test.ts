import { button, csvFile, expect, field, option, test, text, upload } from './support';

const LOG = `Date,Category,Purpose,Miles
2/16/26,Business,Paper run,6.5
2/17/26,Personal,,30
2/18/26,Unclassified,Print pickup,12`;

test('a driver repeats a trip, works a shift, and answers for the vehicle', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 390, height: 740 });
  const earlier = { purpose: 'Site visit', to_label: 'Depot', vehicle: 'Gray wagon' };
  const owner = await openApp({ rows: { trips: [earlier] }, path: '/trips' });

  await button(page, 'Log a trip').click();
  await expect(field(page, 'Vehicle')).toHaveValue('Gray wagon');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await button(page, 'Repeat an earlier trip').click();
  await option(page, /Site visit/).click();
  await field(page, 'Round trip').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Depot and back')).toBeVisible();

  await button(page, 'Start a shift').click();
  await field(page, 'Odometer now').fill('41200');
  await field(page, 'Purpose').fill('Deliveries');
  await button(page, 'Start shift').click();
  await expect(text(page, 'A shift is under way')).toBeVisible();
  await page.reload();
  await button(page, 'End shift').click();
  await field(page, 'Odometer now').fill('41318');
  await button(page, 'Save as a trip').click();
  await expect(text(page, 'Odometer 41,200 to 41,318')).toBeVisible();

  await button(page, /Gray wagon/).click();
  await field(page, 'All miles of the year').fill('9000');
  await field(page, 'First used for business').fill('2024-05-01');
  for (const yes of await option(page, 'Yes').all()) await yes.click();
  await button(page, 'Save').click();
  await expect(text(page, '148 of 9,000 miles for business')).toBeVisible();
  await expect.poll(() => owner.stored('vehicle_years')).toMatchObject([{ total_miles: 9000 }]);
});

test('a mileage log is handed over, imported, undone, and never doubled', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/import' });
  async function chooseAgain() {
    await button(page, 'Import a mileage log').click();
    await upload(page, 'Choose a file', csvFile(LOG));
    await option(page, 'Business').click();
  }

  await upload(page, 'Choose files', csvFile(LOG));
  await button(page, 'Import trips').click();
  await option(page, 'Personal').click();
  await button(page, 'Import 1 trip').click();
  await expect(text(page, '1 trip in 2026')).toBeVisible();

  await chooseAgain();
  await button(page, 'Import 1 trip').click();
  await expect(text(page, '2 trips in 2026')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, '1 trip in 2026')).toBeVisible();

  await chooseAgain();
  await button(page, 'Import 1 trip').click();
  await expect(text(page, '2 trips in 2026')).toBeVisible();
});
