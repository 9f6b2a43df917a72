import Papa from 'papaparse';

import { checkRowCount, FileError } from './file';
import { countOf, field } from '../../model';

export interface TableRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** How far down a header is looked for: titles and summaries may stand above it. */
export const MAX_TITLE_ROWS = 60;

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 20_000;
const MAX_COLUMNS = 1000;
const UNUSUAL = /[^ -~]|^="/;

/** The separator that cuts the most rows into the same, and the most, cells. */
function findSeparator(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(closeUpQuotes(sample, delimiter), {
      delimiter,
      newline: '\n',
    });
    const cutsByWidth = new Map<number, number>();
    for (const { length } of data) {
      cutsByWidth.set(length, (cutsByWidth.get(length) ?? 0) + length - 1);
    }
    return Math.max(0, ...cutsByWidth.values());
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A quote opens a cell only right after the separator, so `a, "b, c"` must lose its space. */
function closeUpQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** No more of a text could be stored, and a longer one would only slow the patterns that read it. */
export const clipped = (text: string) => text.slice(0, field.TEXT_LIMITS.note);

export function cleanCell(written: string): string {
  const cell = clipped(written);
  if (!UNUSUAL.test(cell)) return cell.trim();
  return cell
    .replace(/^="(.*)"$/, '$1')
    .replace(/[\0-\t\v-\x1f\x7f\xa0\u202f\ufeff]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Gives a function that tells the line of a place in a text. Places must be asked for in order. */
export function lineCounter(text: string): (place: number) => number {
  let line = 1;
  let lineEnd = text.indexOf('\n');
  return (place) => {
    for (; lineEnd !== -1 && lineEnd < place; lineEnd = text.indexOf('\n', lineEnd + 1)) line++;
    return line;
  };
}

/** Every row that holds anything, with its cells trimmed. */
export function readRows(text: string): TableRow[] {
  const delimiter = findSeparator(text);
  const csv = closeUpQuotes(text, delimiter);
  const rows: TableRow[] = [];
  let line = 1;
  const lineAt = lineCounter(csv);
  const clean = /[^ -~\n]|="/.test(csv) ? cleanCell : (cell: string) => clipped(cell).trim();

  Papa.parse<string[]>(csv, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const nextLine = lineAt(meta.cursor);
      // A stray quote within one line is harmless. One that runs on swallows the rows below it.
      if (errors.length > 0 && nextLine > line + 1) {
        throw new FileError(`Line ${line} has a quotation mark that is never closed.`);
      }
      const cells = data.map(clean);
      if (cells.length > MAX_COLUMNS && cells.splice(MAX_COLUMNS).some(Boolean)) {
        throw new FileError(`Line ${line} has more than ${countOf(MAX_COLUMNS, 'column')}.`);
      }
      if (cells.some(Boolean)) rows.push({ line, cells });
      checkRowCount(rows.length - MAX_TITLE_ROWS);
      line = nextLine;
    },
  });
  return rows;
}
