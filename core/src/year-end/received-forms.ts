// The 1099s that the user was sent, each beside what the books have from its payer.
import * as z from 'zod';

import { totalsBy, type LedgerRow } from '../books';
import { clientYears } from '../invoices';
import {
  addDays,
  amountInput,
  ascending,
  derivedId,
  field,
  formatMoney,
  isWithin,
  live,
  plainAmount,
  receivedFormSchema,
  sumOf,
  textInput,
  yearOf,
  yearRange,
  type Changes,
  type Client,
  type ReceivedForm,
} from '../model';
import { asFiled } from '../tax';
import type { YearEndInput } from './input';
import { incomeByPayer, payerFinder } from './payers';
import { form1099ThresholdCents } from '../tax/tables';

/** A payer counts a payment when it is sent, and the books when it arrives. */
const DAYS_UNDER_WAY = 15;

export interface CheckedForm {
  form: ReceivedForm;
  books_cents: number;
  /** The form less the books. */
  difference_cents: number;
  /** While there is a difference: the payments that the payer may have counted in another year. */
  nearNewYear: { row: LedgerRow; cents: number }[];
  /** What else may explain it. */
  hint: string | null;
}

const cameByPlatform = ({ line, payment_method }: LedgerRow) =>
  line?.account.kind === 'processor' || payment_method === 'card';

function hintFor({ kind, account_id }: ReceivedForm, difference: number, byPlatform: number) {
  if (difference > 0) {
    return kind === '1099-K' && !account_id
      ? 'A 1099-K counts sales before fees and refunds, and bank deposits come after them. Import the platform’s own statement.'
      : 'A payment may be missing from the books, or be under another name.';
  }
  return difference < 0 && kind === '1099-NEC' && byPlatform > 0
    ? `${formatMoney(byPlatform)} came by card or platform, which a 1099-NEC leaves out.`
    : null;
}

export function receivedForms({ books, year, on }: YearEndInput): CheckedForm[] {
  const forms = live(books.received_forms).filter((form) => form.year === year);
  if (forms.length === 0) return [];

  const { from, to } = yearRange(year);
  const widened = (days: number) => ({ from: addDays(from, -days), to: addDays(to, days) });
  const midYear = widened(-DAYS_UNDER_WAY);
  const payerOf = payerFinder(books, year);
  const income = [
    ...totalsBy(books, widened(DAYS_UNDER_WAY), (row) => row.type === 'income' && row),
  ]
    .flatMap(([row, { income_cents: cents }]) =>
      row && cents && row.date <= on ? { row, cents } : [],
    )
    .sort((a, b) => ascending(a.row.date, b.row.date));

  function check(form: ReceivedForm): CheckedForm {
    const payer = payerOf({ ...form, vendor: form.payer });
    const own = income.filter(({ row }) =>
      form.account_id ? row.line?.account.id === form.account_id : payerOf(row) === payer,
    );
    // A 1099-K is gross: it counts sales tax, and takes no refund off.
    const paid =
      form.kind === '1099-K'
        ? own.flatMap(({ row }) => (row.refund ? [] : { row, cents: row.amount_cents }))
        : own;
    const inYear = paid.filter(({ row }) => yearOf(row.date) === year);
    const books_cents = sumOf(inYear, ({ cents }) => cents);
    const difference_cents = form.amount_cents - books_cents;
    const byPlatform = sumOf(inYear, ({ row, cents }) => (cameByPlatform(row) ? cents : 0));
    // A higher form may count what the books have in another year, and a lower one the reverse.
    const suspects =
      difference_cents > 0 ? paid.filter(({ row }) => yearOf(row.date) !== year) : inYear;
    const nearNewYear = difference_cents
      ? suspects.filter(({ row }) => !isWithin(row.date, midYear))
      : [];
    const isExplained = nearNewYear.some(({ cents }) => cents === Math.abs(difference_cents));
    return {
      form,
      books_cents,
      difference_cents,
      nearNewYear,
      hint: isExplained ? null : hintFor(form, difference_cents, byPlatform),
    };
  }
  return forms.sort((a, b) => b.amount_cents - a.amount_cents).map(check);
}

export const describeGap = ({ difference_cents: cents }: CheckedForm) =>
  cents === 0
    ? 'Agrees with your books'
    : `${formatMoney(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'} than your books`;

/** The clients who should send a 1099-NEC, and from whom none is recorded. */
export function awaitedForms(input: YearEndInput) {
  const { books, tables, year, on: today } = asFiled(input);
  const payerOf = payerFinder(input.books, year);
  const recorded = live(books.received_forms)
    .filter((form) => form.year === year)
    .map((form) => payerOf({ ...form, vendor: form.payer }).client_id);
  const thresholdCents = form1099ThresholdCents(tables, year);
  return clientYears(books, { year, today, thresholdCents }).filter(
    ({ client, owesForm }) => owesForm && !recorded.includes(client.id),
  );
}

export type Sender = Pick<ReceivedForm, 'payer' | 'client_id' | 'account_id'>;

export const ANOTHER_SENDER = 'another';

export const senderKey = ({ payer, client_id, account_id }: Sender) =>
  account_id ?? client_id ?? `named ${payer}`;

export const clientAsSender = ({ id, name }: Client): Sender => ({
  payer: name,
  client_id: id,
  account_id: null,
});

/** Who can have sent a form: the processors, and the year's payers. `also` is one already chosen. */
export function sendersIn(input: YearEndInput, also?: Sender): Sender[] {
  const processors = [...input.books.ledger.imports.keys()].filter(
    ({ kind }) => kind === 'processor',
  );
  const senders = [
    ...(also ? [also] : []),
    ...processors.map(({ id, name }) => ({ payer: name, client_id: null, account_id: id })),
    ...incomeByPayer(input).map(({ name, client_id }) => ({
      payer: name,
      client_id,
      account_id: null,
    })),
  ];
  return [
    ...new Map(
      senders.filter(({ payer }) => payer).map((each) => [senderKey(each), each]),
    ).values(),
  ];
}

const { kind, amount_cents } = receivedFormSchema.shape;

export const receivedFormFields = (senders: Sender[]) =>
  z
    .object({
      kind: kind.unwrap(),
      amount_cents: amountInput(amount_cents),
      sender: z.string().min(1, 'Choose one'),
      name: textInput(field.text('line')),
    })
    .refine(({ sender, name }) => sender !== ANOTHER_SENDER || name, {
      path: ['name'],
      error: 'Required',
    })
    .transform(({ sender, name, ...figures }) => {
      const {
        payer = name,
        client_id = null,
        account_id = null,
      } = senders.find((each) => senderKey(each) === sender) ?? {};
      return { ...figures, payer, client_id, account_id };
    });

type Fields = ReturnType<typeof receivedFormFields>;

export const typedForm = (start?: Sender & Partial<ReceivedForm>): z.input<Fields> => ({
  kind: start?.kind ?? '1099-NEC',
  amount_cents: start?.amount_cents === undefined ? '' : plainAmount(start.amount_cents),
  sender: start ? senderKey(start) : '',
  name: '',
});

/** A payer sends one form of a kind for a year, so a second one corrects the first. */
export function recordForm(
  { books, year }: YearEndInput,
  fields: z.output<Fields>,
  edited?: ReceivedForm,
): Changes {
  const forms = live(books.received_forms).filter((form) => form.year === year);
  const row =
    edited ??
    forms.find((form) => form.kind === fields.kind && senderKey(form) === senderKey(fields));
  let id = derivedId('received_form', year, fields.kind, senderKey(fields));
  // A form keeps its id when its payer is corrected.
  while (forms.some((form) => form.id === id)) id = derivedId(id);
  return { received_forms: [{ id, year, ...row, ...fields, deleted_at: null }] };
}
