// A vehicle's year, as Schedule C, Part IV asks for it.
import * as z from 'zod';

import {
  derivedId,
  field,
  formatCount,
  formatDay,
  groupBy,
  live,
  nameKey,
  NO_ROW_YET,
  numberInput,
  optionalInput,
  vehicleYearSchema,
  yearOf,
  type Books,
  type Changes,
  type VehicleYear,
} from '../model';
import { milesOf } from './miles';

export interface VehicleUse {
  /** Empty for the trips that name no vehicle. */
  vehicle: string;
  year: number;
  /** Whole, as the form takes them. */
  business_miles: number;
  answers: VehicleYear | undefined;
  /** Those of the latest earlier year, which mostly still hold. */
  earlier: VehicleYear | undefined;
  /** False until it is answered, and again once its trips outgrow the year's miles. */
  complete: boolean;
}

const keyOf = ({ vehicle }: { vehicle: string }) => nameKey(vehicle);

export const vehicleName = ({ vehicle }: { vehicle: string }) => vehicle || 'Your vehicle';

function otherMiles({ answers, business_miles }: Pick<VehicleUse, 'answers' | 'business_miles'>) {
  const other = (answers?.total_miles ?? -1) - (answers?.commuting_miles ?? 0) - business_miles;
  return other >= 0 ? other : null;
}

/** Each vehicle that has trips in a year, the most driven first. */
export function vehiclesOf(books: Books<'trips' | 'vehicle_years'>, year: number): VehicleUse[] {
  const answered = groupBy(
    live(books.vehicle_years).sort((a, b) => b.year - a.year),
    keyOf,
  );
  const driven = groupBy(
    live(books.trips).filter(({ date }) => yearOf(date) === year),
    keyOf,
  );
  return [...driven]
    .map(([key, trips]) => {
      const use = {
        vehicle: trips[0].vehicle.trim(),
        year,
        business_miles: Math.round(milesOf(trips)),
        answers: answered.get(key)?.find((row) => row.year === year),
        earlier: answered.get(key)?.find((row) => row.year < year),
      };
      return { ...use, complete: partFourOf(use).every(({ answer }) => answer !== null) };
    })
    .sort((a, b) => b.business_miles - a.business_miles);
}

export interface PartFourLine {
  line: string;
  question: string;
  /** Fit to print. Null if the owner has yet to give it. */
  answer: string | null;
}

export function partFourOf(use: Pick<VehicleUse, 'answers' | 'business_miles'>): PartFourLine[] {
  const { in_service_on, commuting_miles, available_off_duty, has_other_vehicle } =
    use.answers ?? {};
  const other = otherMiles(use);
  const yesOrNo = (answer?: boolean | null) =>
    typeof answer === 'boolean' ? (answer ? 'Yes' : 'No') : null;
  const lines: [string, string, string | null][] = [
    ['43', 'First used for business', in_service_on ? formatDay(in_service_on) : null],
    ['44a', 'Business miles', formatCount(use.business_miles)],
    ['44b', 'Commuting miles', other === null ? null : formatCount(commuting_miles ?? 0)],
    ['44c', 'Other miles', other === null ? null : formatCount(other)],
    ['45', 'Available for personal use off duty', yesOrNo(available_off_duty)],
    ['46', 'Another vehicle available for personal use', yesOrNo(has_other_vehicle)],
    // The mileage log is that evidence.
    ['47a', 'Evidence for the deduction', 'Yes'],
    ['47b', 'The evidence is written', 'Yes'],
  ];
  return lines.map(([line, question, answer]) => ({ line, question, answer }));
}

const yearlyMiles = numberInput(vehicleYearSchema.shape.total_miles.unwrap().unwrap());
const yesOrNo = z.boolean().nullable();

/** Any answer may wait, since the year's miles are known only once it is over. */
export const vehicleForm = ({ business_miles, year }: VehicleUse) =>
  z
    .object({
      total_miles: optionalInput(yearlyMiles),
      commuting_miles: optionalInput(yearlyMiles),
      in_service_on: optionalInput(
        field.day.refine((day) => yearOf(day) <= year, `Must be in ${year} or earlier`),
      ),
      available_off_duty: yesOrNo,
      has_other_vehicle: yesOrNo,
    })
    .superRefine(({ total_miles, commuting_miles }, context) => {
      const least = business_miles + (commuting_miles ?? 0);
      if (total_miles === null || total_miles >= least) return;
      const message = `Must be at least your ${formatCount(least)} business and commuting miles`;
      context.addIssue({ code: 'custom', path: ['total_miles'], message });
    });

type VehicleForm = ReturnType<typeof vehicleForm>;

export function typedVehicle({ answers, earlier }: VehicleUse): z.input<VehicleForm> {
  const lasting = answers ?? earlier;
  return {
    total_miles: String(answers?.total_miles ?? ''),
    commuting_miles: String(answers?.commuting_miles ?? ''),
    in_service_on: lasting?.in_service_on ?? '',
    available_off_duty: lasting?.available_off_duty ?? null,
    has_other_vehicle: lasting?.has_other_vehicle ?? null,
  };
}

export function answerVehicle(use: VehicleUse, values: z.output<VehicleForm>): Changes {
  const { vehicle, year, answers = NO_ROW_YET } = use;
  return {
    vehicle_years: [
      { id: derivedId('vehicle', keyOf(use), year), vehicle, year, ...answers, ...values },
    ],
  };
}
