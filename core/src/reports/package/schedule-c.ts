import { formatMoney } from '../../model';
import { DISCLAIMER, type EstimateInput } from '../../tax';
import { printedLine } from '../../tax/tables';
import { deductionsReport, inFormOrder } from '../deductions';
import { notesOf, periodOf } from '../period';
import { describeParts, isBlank, type Statement } from '../statement';
import type { Table } from '../table';

/** By their names, since a line's number can change from year to year. */
const linesOf = ({ sections }: Statement) =>
  new Map(sections.flatMap(({ rows }) => rows).map((row) => [row.label, row]));

/** The Deductions report, beside the year before's. */
export function scheduleCTable(input: EstimateInput): Table {
  const { year, tables } = input;
  const [report, earlier] = [
    deductionsReport(input),
    deductionsReport({ ...input, year: year - 1 }),
  ];
  const [lines, earlierLines] = [linesOf(report), linesOf(earlier)];
  const ended = [...earlierLines.values()]
    .filter(({ label }) => !lines.has(label))
    .map(({ label, line = '' }) => {
      // Renumbering is a swap, so the same call also takes a line back from the earlier form.
      return {
        label,
        cents: 0,
        isTotal: false,
        line: printedLine(tables, year, printedLine(tables, year - 1, line)),
      };
    });
  const halved = periodOf(input).categories.filter(
    ({ deducted_cents, expense_cents }) => deducted_cents !== 0 && deducted_cents !== expense_cents,
  );

  return {
    title: 'Schedule C',
    columns: [
      { label: 'Line', width: 7 },
      { label: 'Item', width: 32 },
      { label: 'From the categories', width: 31 },
      { label: String(year), width: 15, kind: 'money' },
      { label: String(year - 1), width: 15, kind: 'money' },
    ],
    rows: [...lines.values(), ...ended].sort(inFormOrder).map((row) => {
      const before = isBlank(earlier) ? null : (earlierLines.get(row.label)?.cents ?? 0);
      const cells = [row.line, row.label, describeParts(row), row.cents, before];
      return row.isTotal ? { strong: cells } : cells;
    }),
    notes: notesOf(
      'Cash method. A line that is not listed is zero.',
      isBlank(earlier) && `The books have nothing for ${year - 1}.`,
      ...halved.map(
        ({ label, expense_cents, deducted_cents }) =>
          `${label}: ${formatMoney(deducted_cents)} is half of the ${formatMoney(expense_cents)} spent, rounded entry by entry. Tax software asks for the whole amount.`,
      ),
      ...report.notes.filter((note) => note !== DISCLAIMER),
    ),
  };
}
