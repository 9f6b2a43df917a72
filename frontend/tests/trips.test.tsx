import { device, expectStored, fill, launchApp, openApp, press, see, visit } from './support';

test('a shift outlives the app, and a log adds only the drives that are new', async () => {
  const owner = await openApp({ path: '/trips' });
  await press('Start a shift');
  await fill('Odometer now', '41200');
  await fill('Purpose', 'Deliveries');
  await press('Start shift');
  await see('A shift is under way');

  await launchApp();
  await see('Add your first entry');
  visit('/trips');
  await press('End shift');
  await fill('Odometer now', '41318');
  await press('Save as a trip');
  await expectStored(owner, 'trips', [{ miles: 118, purpose: 'Deliveries' }]);

  const [{ date }] = await owner.stored('trips');
  const bytes = Buffer.from(`Date,Purpose,Miles\n${date},Deliveries,118\n${date},Paper run,6.5`);
  device.fileToPick = { name: 'miles.csv', mimeType: 'text/csv', bytes };
  await press('Import a mileage log');
  await press('Choose a file');
  await press('Import 1 trip');
  await see('2 trips in 2026');
});
