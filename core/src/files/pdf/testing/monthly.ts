import { pagesOf } from './pages';
import { drawn, packed, pdfOfStreams } from './pdf-file';
import { monthName } from '../../../model';

/** A PDF of text as a typewriter would set it. */
export const typedPdf = (text) => pdfOfStreams(pagesOf(text).map((page) => packed(drawn(page))));

/** A month of 2026 in one checking account: $500 in and $40 out. `missing` dollars are in no row. */
export function monthlyPdf(month, missing = 0) {
  const [name, number] = [monthName(month), String(month).padStart(2, '0')];
  const lastDay = new Date(Date.UTC(2026, month, 0)).getUTCDate();
  return typedPdf(`
Checking account 0417          ${name} 1, 2026 through ${name} ${lastDay}, 2026
Beginning Balance      $${460 * month}.00
Ending Balance         $${460 * (month + 1) + missing}.00

Date     Description             Amount
${number}/04    Quillmere Studio        500.00
${number}/19    Inkloom                 -40.00
`);
}
