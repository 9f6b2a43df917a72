import { formatDay, formatDollars, formatMoney, sumOf } from '../../model';
import {
  formsToSend,
  incomeByPayer,
  receivedForms,
  type CheckedForm,
  type YearEndInput,
} from '../../year-end';
import { notesOf } from '../period';
import type { Table } from '../table';

/** More of them than this explain nothing. */
const MOST_PAYMENTS_NAMED = 6;

function payersTable(input: YearEndInput): Table {
  const payers = incomeByPayer(input);
  return {
    title: 'Income by payer',
    columns: [
      { label: 'Payer', width: 78 },
      { label: 'Income', width: 22, kind: 'money' },
    ],
    rows: [
      ...payers.map(({ name, income_cents }) => [name || 'No payer named', income_cents]),
      { strong: ['Total', sumOf(payers, (payer) => payer.income_cents)] },
    ],
    notes: ['Before payment fees, after refunds, and without sales tax.'],
  };
}

function explanationOf({ nearNewYear, hint }: CheckedForm) {
  const payments = nearNewYear.map(
    ({ row, cents }) => `${formatMoney(cents)} on ${formatDay(row.date)}`,
  );
  const near =
    payments.length > MOST_PAYMENTS_NAMED ? `${payments.length} payments` : payments.join('; ');
  return notesOf(near !== '' && `Near New Year: ${near}.`, hint ?? false).join(' ');
}

const receivedTable = (input: YearEndInput): Table => ({
  title: '1099s received',
  columns: [
    { label: 'Payer', width: 17 },
    { label: 'Form', width: 12 },
    { label: 'On the form', width: 15, kind: 'money' },
    { label: 'In the books', width: 15, kind: 'money' },
    { label: 'Difference', width: 14, kind: 'money' },
    { label: 'May explain it', width: 27 },
  ],
  rows: receivedForms(input).map((checked) => {
    const { form, books_cents, difference_cents } = checked;
    return [
      form.payer,
      form.kind,
      form.amount_cents,
      books_cents,
      difference_cents,
      explanationOf(checked),
    ];
  }),
  notes: [
    'Line 1 already holds what the books have from these payers. Beside a 1099-K, that is before refunds and with sales tax.',
  ],
});

function toSendTable(input: YearEndInput): Table {
  const { all, threshold_cents, due_date } = formsToSend(input);
  const listed = all.filter(
    ({ paid_cents, exemption }) => !exemption || paid_cents >= threshold_cents,
  );
  return {
    title: '1099s to send',
    columns: [
      { label: 'Paid to', width: 29 },
      { label: 'In all', width: 15, kind: 'money' },
      { label: 'Paid directly', width: 15, kind: 'money' },
      { label: 'Has W-9', width: 11 },
      { label: '1099-NEC', width: 30 },
    ],
    rows: listed.map(({ contractor, paid_cents, direct_cents, exemption, isSent }) => [
      ...[contractor.name, paid_cents, direct_cents, contractor.has_w9 ? 'Yes' : 'No'],
      exemption ? `None. ${exemption}` : isSent ? 'Sent' : `Due ${formatDay(due_date)}`,
    ]),
    notes: [
      `A form reports ${formatDollars(threshold_cents)} or more paid directly, which is other than by card or platform.`,
    ],
  };
}

export const payerTables = (input: YearEndInput) => ({
  'income-by-payer': payersTable(input),
  '1099s-received': receivedTable(input),
  '1099s-to-send': toSendTable(input),
});
