// A report as a spreadsheet and as a page.
import { html, keptTogether, pdfPage, pdfTable, toCsv, type CsvCell } from '../documents';
import { formatDay, formatMoney, plainAmount } from '../model';
import type { MileageReport } from './mileage';
import { routeOf } from '../mileage';
import { describeParts, type Statement } from './statement';

export type Report = Statement | MileageReport;

/** "profit-and-loss-2026" */
export const reportFileName = ({ title, year }: Report) =>
  `${title.toLowerCase().replaceAll(' ', '-')}-${year}`;

export const reportCsv = (report: Report) =>
  toCsv('sections' in report ? statementCells(report) : mileageCells(report));

export function reportPage(report: Report): string {
  const { title, business, period, notes } = report;
  const body = html`<h1>${title}</h1>
    <p class="muted">${business} · ${period}</p>
    ${'sections' in report ? statementTables(report) : mileageTable(report)}
    ${notes.map((note) => html`<p class="muted">${note}</p>`)}`;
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

const mileageCells = ({ trips, miles, deduction_cents, notes }: MileageReport): CsvCell[][] => [
  ['Date', 'From', 'To', 'Purpose', 'Vehicle', 'Miles', 'Cents per mile', 'Deduction', 'Note'],
  ...trips.map((trip) => [
    ...[trip.date, trip.from_label, trip.to_label, trip.purpose, trip.vehicle, trip.miles],
    ...[
      trip.rate_cents_used,
      plainAmount(trip.deduction_cents),
      trip.rate_pending ? 'Rate pending' : null,
    ],
  ]),
  ['Total', null, null, null, null, miles, null, plainAmount(deduction_cents), notes.join(' ')],
];

const mileageTable = ({ trips, miles, deduction_cents }: MileageReport) =>
  pdfTable({
    columns: [
      { label: 'Date', width: 15 },
      { label: 'Route', width: 22 },
      { label: 'Purpose', width: 19 },
      { label: 'Vehicle', width: 12 },
      { label: 'Miles', width: 10, align: 'right' },
      { label: 'Rate', width: 9, align: 'right' },
      { label: 'Deduction', width: 13, align: 'right' },
    ],
    rows: [
      ...trips.map((trip) => [
        ...[formatDay(trip.date), routeOf(trip), trip.purpose, trip.vehicle, trip.miles.toFixed(1)],
        ...[`${trip.rate_cents_used}¢`, formatMoney(trip.deduction_cents)],
      ]),
      { strong: ['Total', '', '', '', miles.toFixed(1), '', formatMoney(deduction_cents)] },
    ],
  });
