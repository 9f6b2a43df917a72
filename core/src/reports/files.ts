// A report as a spreadsheet and as a page.
import { html, keptTogether, pdfPage, pdfTable, type CsvCell } from '../documents';
import { formatMoney, plainAmount } from '../model';
import { mileageTable, type MileageReport } from './mileage';
import { describeParts, type Statement } from './statement';
import { headedCsv, noteLines, printedTable, tableCsv } from './table';

export type Report = Statement | MileageReport;

export const reportCsv = (report: Report) =>
  'sections' in report
    ? headedCsv(report, statementCells(report))
    : tableCsv(mileageTable(report), report);

export function reportPage(report: Report): string {
  const { title, business, period, notes } = report;
  const body = html`<h1>${title}</h1>
    <p class="muted">${business} · ${period}</p>
    ${'sections' in report ? statementTables(report) : printedTable(mileageTable(report))}
    ${noteLines(notes)}`;
  return pdfPage({ title: `${title}, ${period}`, body });
}

const hasLines = ({ sections }: Statement) => sections.some(({ rows }) => rows[0]?.line);

function statementCells(statement: Statement): CsvCell[][] {
  const rows = statement.sections.flatMap(({ title, rows }) =>
    rows.map((row) => ({ title, ...row })),
  );
  if (!hasLines(statement)) {
    return [
      ['Section', 'Item', 'Amount'],
      ...rows.map((row) => [row.title, row.label, plainAmount(row.cents)]),
    ];
  }
  // A line's categories have a column of their own, so that no column counts anything twice.
  return [
    ['Line', 'Item', 'Amount', 'Category', 'Category amount'],
    ...rows.flatMap(({ line, label, cents, parts = [] }) => [
      [line, label, plainAmount(cents), null, null],
      ...parts.map((part) => [line, null, null, part.label, plainAmount(part.cents)]),
    ]),
  ];
}

function statementTables(statement: Statement) {
  const isNumbered = hasLines(statement);
  const tables = statement.sections.map(({ title, rows }) =>
    pdfTable({
      columns: [
        ...(isNumbered ? [{ label: 'Line', width: 8 }] : []),
        { label: title, width: isNumbered ? 70 : 78 },
        { label: 'Amount', width: 22, align: 'right' },
      ],
      rows: rows.map((row) => {
        const { line, label, cents, isTotal } = row;
        const parts = describeParts(row);
        const detail = parts && html`<p class="muted">${parts}</p>`;
        const cells = [...(isNumbered ? [line] : []), html`${label}${detail}`, formatMoney(cents)];
        return isTotal ? { strong: cells } : cells;
      }),
    }),
  );
  // The last section is the few lines that lead to net profit.
  return [...tables.slice(0, -1), keptTogether(tables.at(-1))];
}
