import { differencesIn } from '../../books';
import { html, keptTogether, pdfPage } from '../../documents';
import { countOf, formatDay } from '../../model';
import { DISCLAIMER, type Worksheet } from '../../tax';
import { checklistOf, type YearEndInput } from '../../year-end';
import { notesOf } from '../period';
import { isEmpty, noteLines, printedTable, type Table } from '../table';

/** A longer table is read in its spreadsheet. */
const MOST_ROWS = 30;

/** Whether it surely fits on one page. */
const isShort = ({ rows }: Table) => rows.length <= 16 && JSON.stringify(rows).length <= 1_200;

function tableSection([name, { rows, notes, ...table }]: [string, Table], mostRows = MOST_ROWS) {
  const printed = rows.filter((row, index) => index < mostRows || 'strong' in row);
  const leftOut = rows.length - printed.length;
  return [
    html`<h2>${table.title}</h2>`,
    printedTable({ ...table, notes, rows: printed }),
    noteLines(
      notesOf(
        leftOut > 0 &&
          `${name}.csv has ${countOf(leftOut, 'more row')}, which any total here includes.`,
        ...notes.filter((note) => note !== DISCLAIMER),
      ),
    ),
  ];
}

/** What the reader should know before relying on the figures. */
function openPoints(input: YearEndInput, worksheet: Worksheet) {
  const changes = differencesIn(input.books, input.year).length;
  const open = checklistOf(input, worksheet).filter(
    ({ key, isDone }) => !isDone && key !== 'payments',
  );
  return notesOf(
    changes > 0 &&
      `These figures leave out ${countOf(changes, 'change')} made since the year was filed.`,
    ...open.map(({ title, detail }) => `${title}: ${detail}`),
  );
}

/** `tables` has each table with its spreadsheet's name, Schedule C first. */
export function summaryPage(input: YearEndInput, worksheet: Worksheet, tables: [string, Table][]) {
  const { year, on, filed_on } = worksheet;
  const title = `Tax year ${year}`;
  const open = openPoints(input, worksheet);
  const facts = [
    input.books.profiles[0]?.business_name,
    filed_on ? `As filed on ${formatDay(filed_on)}` : `As of ${formatDay(on)}`,
    ...notesOf(
      open.length > 0 && `${countOf(open.length, 'point')} still open, listed after Schedule C`,
    ),
  ];
  const empty = tables.filter(([, table]) => isEmpty(table)).map(([, table]) => table.title);

  const [scheduleC, ...others] = tables;

  const body = html`<h1>${title}</h1>
    <p class="muted">${facts.join(' · ')}</p>
    ${scheduleC && tableSection(scheduleC, Infinity)}
    ${open.length > 0 && keptTogether([html`<h2>Still open</h2>`, open.map((point) => html`<p>${point}</p>`)])}
    ${keptTogether(
      html`<h2>In this package</h2>
        <p>
          Each table here is also a CSV file. The file ledger.csv lists every business entry and
          names its receipt. The tax worksheet has the household’s figures and the estimate.
        </p>
        ${empty.length > 0 && html`<p>The books have nothing for: ${empty.join(', ')}.</p>`}
        ${noteLines([DISCLAIMER])}`,
    )}
    ${others
      .filter(([, table]) => !isEmpty(table))
      .map((named) =>
        isShort(named[1]) ? keptTogether(tableSection(named)) : tableSection(named),
      )}`;
  return pdfPage({ title, body });
}
