import { html, keptTogether, pdfPage, pdfTable } from '../../documents';
import { FILING_STATUS_LABELS, formatDay, formatMoney, type TaxPayment } from '../../model';
import { paymentDueIn } from '../next-payment';
import { ownPartOf, type QuarterLine } from '../quarters';
import { answerFor } from '../words/answer';
import { breakdownOf, caveatsOf } from '../words/breakdown';
import { leftOutOf } from '../words/left-out';
import { STEP_SIGNS, type BreakdownSection } from '../words/lines';
import { authorityName, DISCLAIMER, METHOD_LABELS, STATUS_LABELS } from '../words/payment';
import type { Worksheet } from '../worksheet';

export { worksheetCsv } from './csv';

const figureColumn = (label?: string) => ({ label, width: 18, align: 'right' as const });

function sectionTable({ title, columns, lines }: BreakdownSection) {
  const figures = columns.length > 0 ? columns.map(figureColumn) : [figureColumn()];
  const table = pdfTable({
    columns: [{ width: 100 - 18 * figures.length }, ...figures],
    rows: lines.map(({ step, label, explanation, cents }) => {
      const weight = step === 'result' ? 'strong' : '';
      return [
        html`<span class="${weight}">${label}</span><br /><span class="muted"
            >${explanation}</span
          >`,
        ...cents.map(
          (figure) =>
            html`<span class="${weight}">${STEP_SIGNS[step]}${formatMoney(figure)}</span>`,
        ),
      ];
    }),
  });
  return keptTogether([html`<h2>${title}</h2>`, table]);
}

const quartersTable = (quarters: QuarterLine[]) =>
  pdfTable({
    columns: [
      { label: 'Quarter', width: 12 },
      { label: 'Due', width: 18 },
      { label: 'Status', width: 16 },
      ...['Estimate', 'Paid', 'Remaining'].map(figureColumn),
    ],
    rows: quarters.map((line) => [
      `Q${line.quarter}`,
      formatDay(line.due_date),
      STATUS_LABELS[line.status],
      ...[line.estimate_cents, ownPartOf(line).settled, ownPartOf(line).open].map(formatMoney),
    ]),
  });

const paymentsTable = (payments: readonly TaxPayment[]) =>
  pdfTable({
    columns: [
      { label: 'Date', width: 30 },
      { label: 'Paid to', width: 32 },
      { label: 'Quarter', width: 20 },
      figureColumn('Amount'),
    ],
    rows: payments.map(({ date, authority, quarter, amount_cents }) => [
      formatDay(date),
      authorityName(authority),
      `Q${quarter}`,
      formatMoney(amount_cents),
    ]),
  });

/** The whole worksheet as a page for `renderPdf`. */
export function worksheetPage(
  worksheet: Worksheet,
  businessName: string,
  payments: readonly TaxPayment[],
): string {
  const { year, on, method, settings, set_aside, state } = worksheet;
  const title = `Estimated tax worksheet ${year}`;
  const facts = [
    businessName,
    FILING_STATUS_LABELS[settings.filing_status],
    METHOD_LABELS[method],
    `As of ${formatDay(on)}`,
  ];

  const body = html`<h1>${title}</h1>
    <p class="muted">${facts.join(' · ')}</p>
    <p class="muted">${DISCLAIMER} ${leftOutOf(worksheet)}</p>
    <h2>${answerFor(paymentDueIn(worksheet), on).headline}</h2>
    ${caveatsOf(worksheet).map((caveat) => html`<p>${caveat}</p>`)}
    ${quartersTable(worksheet.quarters)}
    ${
      state?.installments_required === true &&
      html`<h2>Payments to ${state.name}</h2>
        ${quartersTable(state.quarters)}`
    }
    ${breakdownOf(worksheet).map(sectionTable)}
    ${
      payments.length > 0 &&
      html`<h2>Payments recorded</h2>
        ${paymentsTable(payments)}`
    }
    ${
      !settings.state &&
      settings.state_rate_pct > 0 &&
      html`<p>
        State tax is not included. At ${settings.state_rate_pct}% of net profit, set aside
        ${formatMoney(set_aside.state_annual_cents)} for the year.
      </p>`
    }`;
  return pdfPage({ title, body });
}
