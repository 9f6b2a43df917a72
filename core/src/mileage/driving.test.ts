import { expect, test } from 'vitest';

import { UNDONE_AT } from '../model';
import { BUNDLED_TABLES } from '../tax/tables';
import { makeRow } from '../testing';
import { planTripImport } from './import';
import { routeOf } from './miles';
import { endShift, shiftEndForm } from './shifts';
import { blankTrip, tripForm, tripsToRepeat, typedTrip } from './trip-form';
import { answerVehicle, partFourOf, typedVehicle, vehicleForm, vehiclesOf } from './vehicles';

const NOW = '2026-03-02T12:00:00.000Z';
const tripsOf = (...all) => all.map((fields) => makeRow('trips', fields));
const errorOf = (form, values) => form.safeParse(values).error?.issues[0].message;

test('a round trip is typed one way, stored whole, and opens as it was typed', () => {
  const typed = {
    ...blankTrip('2026-03-02', []),
    miles: '6.35',
    round_trip: true,
    purpose: 'Proofs',
    to_label: 'Depot',
  };
  const trip = makeRow('trips', tripForm.parse(typed));
  expect([trip.miles, routeOf(trip)]).toEqual([12.7, 'Depot and back']);
  expect(typedTrip(trip)).toEqual(typed);
  expect(errorOf(tripForm, { ...typed, round_trip: false })).toBe('Use at most one decimal');
  expect(errorOf(tripForm, { ...typed, date: '2009-03-02' })).toContain('before 2010');
});

test('a new trip is in the vehicle last logged, and can repeat each earlier route once', () => {
  const trips = tripsOf(
    {
      purpose: 'Proofs',
      vehicle: 'Van',
      date: '2026-01-05',
      updated_at: '2026-03-01T09:00:00.000Z',
    },
    { purpose: 'proofs', vehicle: 'Wagon', date: '2026-02-05' },
    { purpose: 'Shoot', vehicle: 'Bike', updated_at: NOW, deleted_at: NOW },
    { purpose: 'Deliveries', from_label: 'Odometer 10' },
  );
  expect(blankTrip('2026-03-02', trips).vehicle).toBe('Van');
  expect(tripsToRepeat(trips)).toEqual([trips[0]]);
});

test('a shift ends as one trip, on whichever devices it is ended', () => {
  const shift = makeRow('shifts', { date: '2025-12-31', start_odometer: 141_200.3 });
  const typed = (end_odometer) => ({ start_odometer: '141200.3', end_odometer });
  const end = (reading) => endShift(shift, shiftEndForm.parse(typed(reading)), BUNDLED_TABLES, NOW);
  expect(end('141,318.5')).toMatchObject({
    shifts: [{ deleted_at: NOW }],
    trips: [
      { id: end('141319').trips[0].id, date: '2025-12-31', miles: 118.2, deduction_cents: 8274 },
    ],
  });
  expect(errorOf(shiftEndForm, typed('141200'))).toBe('Must be more than at the start');
  expect(errorOf(shiftEndForm, typed('1413185'))).toContain('Check both readings');
});

test('a vehicle’s answers fill Part IV, and start the next year’s', () => {
  const trips = tripsOf(
    { vehicle: 'Gray wagon', miles: 1200.4 },
    { vehicle: 'gray  Wagon', miles: 300.4 },
    { vehicle: 'Gray wagon', date: '2027-01-04' },
  );
  const [wagon, other] = vehiclesOf({ trips, vehicle_years: [] }, 2026);
  expect([wagon.complete, other]).toEqual([false, undefined]);

  const typed = {
    total_miles: '9,000',
    commuting_miles: '500',
    in_service_on: '2024-05-01',
    available_off_duty: true,
    has_other_vehicle: false,
  };
  expect(errorOf(vehicleForm(wagon), { ...typed, total_miles: '2000' })).toContain('2,001');
  const [answers] = answerVehicle(wagon, vehicleForm(wagon).parse(typed)).vehicle_years;
  const books = { trips, vehicle_years: [makeRow('vehicle_years', answers)] };
  const [answered] = vehiclesOf(books, 2026);
  expect(
    partFourOf(answered)
      .map(({ answer }) => answer)
      .join('; '),
  ).toBe('May 1, 2024; 1,501; 500; 6,999; Yes; No; Yes; Yes');
  expect(answered.complete).toBe(true);
  expect(
    vehiclesOf({ ...books, trips: tripsOf({ vehicle: 'Gray wagon', miles: 8600 }) }, 2026)[0]
      .complete,
  ).toBe(false);
  expect(typedVehicle(vehiclesOf(books, 2027)[0])).toEqual({
    ...typed,
    total_miles: '',
    commuting_miles: '',
  });
});

test('an import adds each business drive once', () => {
  const drive = {
    date: '2025-03-01',
    miles: 10,
    round_trip: false,
    purpose: 'Proofs',
    from_label: '',
    to_label: 'Depot',
    vehicle: '',
    business: true,
  };
  const drives = [drive, drive, { ...drive, miles: 3, business: false }];
  const plan = (trips) => planTripImport(trips, drives, BUNDLED_TABLES);
  const [first, second] = plan([]).trips;
  expect(plan([])).toMatchObject({
    trips: [{ id: first.id, deduction_cents: 700 }, second],
    personal: 1,
  });
  expect(second.id).not.toBe(first.id);

  expect(plan(tripsOf({ ...first, miles: 11 }, { ...second, deleted_at: NOW }))).toMatchObject({
    trips: [],
    alreadyHere: 2,
  });
  expect(plan(tripsOf({ date: '2025-03-01', miles: 10 })).trips).toEqual([second]);
  expect(plan(tripsOf(first, { ...second, deleted_at: UNDONE_AT })).trips).toEqual([second]);
});
