import * as z from 'zod';

import {
  field,
  numberInput,
  textInput,
  tripSchema,
  type Day,
  type Trip,
} from '@bookkeeping/core/model';

const { date, miles, from_label, to_label, vehicle } = tripSchema.shape;

export const tripForm = z.object({
  date,
  miles: numberInput(miles),
  from_label: textInput(from_label.unwrap()),
  to_label: textInput(to_label.unwrap()),
  // The IRS accepts a mileage log only with the purpose of each trip.
  purpose: textInput(field.requiredText('line')),
  vehicle: textInput(vehicle.unwrap()),
});

export const typedTrip = (trip: Trip) => ({ ...trip, miles: String(trip.miles) });

/** A new trip starts in the vehicle of the latest one. */
export const blankTrip = (today: Day, latest?: Trip) => ({
  date: today,
  miles: '',
  from_label: '',
  to_label: '',
  purpose: '',
  vehicle: latest?.vehicle ?? '',
});
