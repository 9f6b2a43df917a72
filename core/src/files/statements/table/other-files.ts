// Tables with dates and figures that are no statements.
import {
  cellOf,
  FileError,
  mostly,
  OtherImporterError,
  sampleOf,
  wordsOf,
  type Table,
} from '../../tables';

const DISTANCE =
  /^((total|business|trip|start(ing)?|end(ing)?) )?(miles|mileage|distance|odometer|odo|km|kilometers)\b(?! (earned|rate))/;
const OF_A_TRIP = /\b(vehicle|purpose|odometer|destination|origin|start|from)\b/;
const OF_AN_INVOICE =
  /^(due( date| on)?|date (due|issued)|issued?( date| on)?|invoice (date|status|total)|(invoice )?amount due|(open balance|balance due))( utc)?$/;
const OF_A_CLIENT =
  /^(inv(oice)?( ?(#|no|num|number|id))?|num|number|(client|customer|contact)( name)?|bill(ed)? to)$/;
const OF_A_PAYMENT = /^(net( amount)?|(transaction )?fees?|debit|credit)$/;

export const IS_A_LEDGER =
  'This is a ledger, which lists every amount twice. Import the statements of your bank and cards instead.';

/** Throws if a table is no statement, and names the importer that reads it, if one does. */
export function checkIsMoney({ header, above, rows }: Table): void {
  const names = (header ?? []).map(wordsOf);
  const has = (pattern: RegExp) => names.some((name) => pattern.test(name));
  const distance = names.findIndex((name) => DISTANCE.test(name));
  const isLog = (cells: string[]) =>
    cells.some((name) => DISTANCE.test(name)) && cells.some((name) => OF_A_TRIP.test(name));

  // A sheet of expenses may have miles on a few rows, and a card may list the miles that it awards.
  const isTrips =
    distance === -1
      ? !has(/^amount$/) &&
        [...above, ...rows.slice(0, 40)].some(({ cells }) => isLog(cells.slice(0, 50).map(wordsOf)))
      : mostly(sampleOf(rows, 100), (row) => cellOf(row, distance))
        ? isLog(names) || !has(/^(amount|debit)$|\b(pay|earnings)$/)
        : !has(/amount|debit|expense|income|cost|total/);
  if (isTrips) throw new OtherImporterError('trips');
  if (has(/^(cost basis|market value)\b/))
    throw new FileError('This lists investments, not money in and out.');
  if (has(/^billable\b/) && has(/^(duration|hours)\b/))
    throw new FileError('This is a time sheet. It lists work that was done, not money that moved.');
  if (
    has(/^split$/) &&
    rows.filter(({ cells }) => /^total (?!(in|out)flows)\S/i.test(cells.find(Boolean) ?? ''))
      .length > 1
  )
    throw new FileError(IS_A_LEDGER);
  if (has(OF_AN_INVOICE) && has(OF_A_CLIENT) && !has(OF_A_PAYMENT))
    throw new OtherImporterError('invoices');
}
