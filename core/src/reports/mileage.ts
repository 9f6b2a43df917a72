import { mileageLog, type MileageLog } from '../mileage';
import { yearToDate } from '../model';
import { scheduleCOf, type EstimateInput } from '../tax';
import { carNotes, reportHead, type ReportHead } from './statement';

export type MileageReport = ReportHead & MileageLog;

const RATE_PENDING =
  'Rate pending: the IRS rate for this year is not known yet, so the latest one is used.';

export function mileageReport(input: EstimateInput): MileageReport {
  const log = mileageLog(input.books.trips, input.tables, yearToDate(input.year, input.on));
  const notes = [...(log.rate_pending ? [RATE_PENDING] : []), ...carNotes(scheduleCOf(input))];
  return { ...reportHead('Mileage log', input, notes), ...log };
}
