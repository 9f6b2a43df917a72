import * as z from 'zod';

import {
  field,
  foldText,
  groupBy,
  live,
  numberInput,
  textInput,
  tripSchema,
  type Day,
  type Trip,
} from '../model';
import { routeOf, toTenths } from './miles';
import { FIRST_RATED_DAY, NO_RATE_THEN } from './pricing';

const { date, miles, from_label, to_label, vehicle } = tripSchema.shape;

/** The IRS accepts a mileage log only with the purpose of each trip. */
export const purposeInput = textInput(field.requiredText('line'));
export const vehicleInput = textInput(vehicle.unwrap());

const tripFields = z.object({
  date: date.refine((day) => day >= FIRST_RATED_DAY, NO_RATE_THEN),
  miles: numberInput(z.number()),
  round_trip: z.boolean(),
  from_label: textInput(from_label.unwrap()),
  to_label: textInput(to_label.unwrap()),
  purpose: purposeInput,
  vehicle: vehicleInput,
});

/** A round trip is typed one way, and stored whole. */
function withWholeMiles<Values extends Pick<Trip, 'miles' | 'round_trip'>>(
  values: Values,
  context: z.RefinementCtx,
) {
  const whole = miles.safeParse(values.miles * (values.round_trip ? 2 : 1));
  if (whole.success) return { ...values, miles: toTenths(whole.data) };
  context.addIssue({ code: 'custom', path: ['miles'], message: whole.error.issues[0]?.message });
  return z.NEVER;
}

export const tripForm = tripFields.transform(withWholeMiles);

/** The part of the form that settles the miles. */
export const tripDistance = tripFields
  .pick({ miles: true, round_trip: true })
  .transform(withWholeMiles);

export const typedTrip = (trip: Trip): z.input<typeof tripForm> => ({
  date: trip.date,
  miles: String(trip.round_trip ? trip.miles / 2 : trip.miles),
  round_trip: trip.round_trip,
  from_label: trip.from_label,
  to_label: trip.to_label,
  purpose: trip.purpose,
  vehicle: trip.vehicle,
});

/** By when they were logged, and those of one import by their day. */
function lastLoggedFirst(trips: readonly Trip[]): Trip[] {
  return live(trips)
    .map((trip) => ({ trip, order: `${trip.created_at ?? trip.updated_at} ${trip.date}` }))
    .sort((a, b) => (a.order < b.order ? 1 : -1))
    .map(({ trip }) => trip);
}

export const lastVehicle = (trips: readonly Trip[]) =>
  lastLoggedFirst(trips).find((trip) => trip.vehicle)?.vehicle ?? '';

export const blankTrip = (today: Day, trips: readonly Trip[]): z.input<typeof tripForm> => ({
  date: today,
  miles: '',
  round_trip: false,
  from_label: '',
  to_label: '',
  purpose: '',
  vehicle: lastVehicle(trips),
});

/** What a shift's trip starts from. */
export const ODOMETER = 'Odometer';
const MOST_TO_REPEAT = 100;

/** The latest trip of each purpose and route. No shift is driven twice. */
export function tripsToRepeat(trips: readonly Trip[]): Trip[] {
  const routes = lastLoggedFirst(trips).filter((trip) => !trip.from_label.startsWith(ODOMETER));
  const alike = groupBy(routes, (trip) =>
    foldText(`${trip.purpose} ${routeOf(trip) || trip.miles}`),
  );
  return [...alike.values()].slice(0, MOST_TO_REPEAT).map(([latest]) => latest);
}
