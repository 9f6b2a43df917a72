import Papa from 'papaparse';

/** Give money as `plainAmount(cents)`, which a spreadsheet reads as a number. */
export type CsvCell = string | number | boolean | null | undefined;

// Without this mark Excel reads the file in the system's code page, and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would run. A plain negative number is safe, and has to stay a number.
const FORMULA = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** A file that Excel and Sheets open as it is, and in which no text runs as a formula. */
export function toCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([...rows], { escapeFormulae: FORMULA })}\r\n`;
}
