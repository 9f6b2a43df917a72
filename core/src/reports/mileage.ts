import { milesOf, routeOf, type PricedTrip } from '../mileage';
import { notesOf, periodOf, reportHead, type ReportHead, type ReportInput } from './period';
import type { Table } from './table';

export interface MileageReport extends ReportHead {
  /** Oldest first. In a year that deducts its car's costs, a trip deducts nothing. */
  trips: PricedTrip[];
  miles: number;
  deduction_cents: number;
}

const RATE_PENDING =
  'Rate pending: the IRS rate for this year is not known yet, so the latest one is used.';

export function mileageReport(input: ReportInput): MileageReport {
  const period = periodOf(input);
  const trips = period.years.flatMap(({ log, deductsTrips }) =>
    deductsTrips ? log.trips : log.trips.map((trip) => ({ ...trip, deduction_cents: 0 })),
  );
  const notes = notesOf(trips.some((trip) => trip.rate_pending) && RATE_PENDING);
  const head = reportHead('Mileage log', period, notes);
  return { ...head, trips, miles: milesOf(trips), deduction_cents: period.trips_cents };
}

export const mileageTable = ({
  title,
  notes,
  trips,
  miles,
  deduction_cents,
}: MileageReport): Table => ({
  title,
  notes,
  columns: [
    { label: 'Date', width: 15, kind: 'day' },
    { label: 'From' },
    { label: 'To' },
    { label: 'Route', width: 22, pageOnly: true },
    { label: 'Purpose', width: 19 },
    { label: 'Vehicle', width: 12 },
    { label: 'Miles', width: 10, kind: 'number' },
    { label: 'Cents per mile', width: 9, kind: 'number' },
    { label: 'Deduction', width: 13, kind: 'money' },
    { label: 'Note' },
  ],
  rows: [
    ...trips.map((trip) => [
      ...[trip.date, trip.from_label, trip.to_label, routeOf(trip), trip.purpose, trip.vehicle],
      ...[trip.miles.toFixed(1), trip.rate_cents_used, trip.deduction_cents],
      notesOf(trip.round_trip && 'Round trip', trip.rate_pending && 'Rate pending').join('. '),
    ]),
    { strong: ['Total', '', '', '', '', '', miles.toFixed(1), '', deduction_cents] },
  ],
});
