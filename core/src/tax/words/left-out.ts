import type { StateCode } from '../../model';
import type { TaxMethod } from '../settings';
import type { Worksheet } from '../worksheet';

const FEDERAL: Record<TaxMethod, string> = {
  rate: 'A flat federal rate leaves out tax brackets, other income, withholding and credits.',
  brackets:
    'This estimate leaves out the alternative minimum tax, the premium tax credit, and depreciation over several years.',
};

const BUSINESS_TAXES: Partial<Record<StateCode, string>> = {
  NH: "New Hampshire's business profits tax, for larger businesses, is not counted.",
  TN: "Tennessee's business tax on receipts is not counted.",
  WA: "Washington's taxes on receipts and large gains, and its working families credit, are not counted.",
};

function stateNotes({ state, settings }: Worksheet) {
  if (!settings.state)
    return ['State tax is not counted until you choose your state under Refine my estimate.'];
  if (!state?.has_income_tax) return [BUSINESS_TAXES[settings.state]];
  const { name, unverified, basis, tables_year } = state;
  return [
    `${name}'s tax is that of a full-year resident, with any children taken to be 6 to 11. It leaves out the state's penalty, local business taxes, and credits for rent, property tax and child care.`,
    basis === 'projected' && `Some of its figures for ${tables_year} are forecasts.`,
    unverified.length > 0 && `Not checked against the state's own forms: ${unverified.join(', ')}.`,
  ];
}

/** The small print under the breakdown. */
export const leftOutOf = (worksheet: Worksheet) =>
  [FEDERAL[worksheet.method], ...stateNotes(worksheet)].filter(Boolean).join(' ');
