import { toCsv } from '../../documents';
import { FILING_STATUS_LABELS, plainAmount, type TaxPayment } from '../../model';
import type { QuarterLine } from '../quarters';
import { breakdownOf, caveatsOf } from '../words/breakdown';
import { DISCLAIMER, METHOD_LABELS, STATUS_LABELS } from '../words/payment';
import type { Worksheet } from '../worksheet';

/** What is subtracted is negative, so that a spreadsheet can add a section up. */
const lineRows = (worksheet: Worksheet) =>
  breakdownOf(worksheet).flatMap(({ title, lines }) =>
    lines.map(({ step, label, cents, explanation }) => {
      const [amount, projected] = cents.map((each) =>
        plainAmount(step === 'subtract' ? -each : each),
      );
      return [title, label, amount, projected, explanation];
    }),
  );

const quarterRows = (authority: string, quarters: readonly QuarterLine[]) =>
  quarters.map((line) => [
    authority,
    `Q${line.quarter}`,
    line.due_date,
    ...[line.estimate_cents, line.paid_cents, line.remaining_cents].map(plainAmount),
    STATUS_LABELS[line.status],
  ]);

/** The whole worksheet as a spreadsheet. */
export const worksheetCsv = (
  worksheet: Worksheet,
  businessName: string,
  payments: readonly TaxPayment[],
) =>
  toCsv([
    [`Estimated tax worksheet ${worksheet.year}`],
    ['Business', businessName],
    ['Filing status', FILING_STATUS_LABELS[worksheet.settings.filing_status]],
    ['Method', METHOD_LABELS[worksheet.method]],
    ['As of', worksheet.on],
    ...[DISCLAIMER, ...caveatsOf(worksheet)].map((note) => ['Note', note]),
    [],
    ['Section', 'Line', 'Amount', 'Projected year', 'Explanation'],
    ...lineRows(worksheet),
    [],
    ['Tax', 'Quarter', 'Due', 'Estimate', 'Paid', 'Left to pay by then', 'Status'],
    ...quarterRows('federal', worksheet.quarters),
    ...(worksheet.state?.installments_required
      ? quarterRows(worksheet.state.code, worksheet.state.quarters)
      : []),
    [],
    ['Tax', 'Quarter', 'Paid on', 'Amount'],
    ...payments.map(({ authority, quarter, date, amount_cents }) => [
      authority,
      `Q${quarter}`,
      date,
      plainAmount(amount_cents),
    ]),
  ]);
