import {
  device,
  expectStored,
  fill,
  launchApp,
  openApp,
  press,
  pressOption,
  see,
  visit,
} from './support';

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
  await press('Import a mileage log');
  device.fileToPick = { name: 'in-the-cloud.csv' };
  await press('Choose a file');
  await see(/download it first/);
  device.fileToPick = { name: 'miles.csv', bytes };
  await press('Choose a file');
  await press('Import 1 trip');
  await see('2 trips in 2026');
});

test('a trip is repeated, and its vehicle’s yearly miles must hold both', async () => {
  const trips = [{ purpose: 'Site visit', miles: 10, vehicle: 'Gray wagon' }];
  const owner = await openApp({ rows: { trips }, path: '/trips' });
  await press('Log a trip');
  await press('Repeat an earlier trip');
  await pressOption(/Site visit/);
  await press('Save');

  await press(/Add its yearly miles/);
  await fill('All miles of the year', '15');
  await press('Save');
  await see(/at least your 20 business/);
  await fill('All miles of the year', '9000');
  await press('Save');
  await expectStored(owner, 'vehicle_years', [{ total_miles: 9000 }]);
});
