import { FILING_TABLES, type LedgerBooks } from '../books';
import type { EstimateInput } from '../tax';

export const YEAR_END_BOOKS = [
  ...FILING_TABLES,
  'profiles',
  'receipts',
  'received_forms',
  'contractors',
] as const;

export interface YearEndInput extends EstimateInput {
  books: LedgerBooks<(typeof YEAR_END_BOOKS)[number]>;
}
