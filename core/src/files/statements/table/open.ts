import { derivedId, type Work } from '../../../model';
import {
  cellOf,
  columnSamples,
  FileError,
  sampleOf,
  valuesOf,
  wordsOf,
  type Columns,
  type Table,
} from '../../tables';
import { settleDateOrder } from '../date-order';
import { leftOut, type Calendar } from '../outcome';
import { brokenBalanceQuestion, currencyQuestion, salesTaxQuestion } from '../questions';
import type { Answers, FileQuestion, FileReading, MoneyFile } from '../reading';
import { seemsForeign } from './abroad';
import { anyCents } from './cells';
import type { Role } from './column-names';
import { inDollars } from './conversions';
import { findColumns } from './find-columns';
import type { Layout } from './layout';
import { layoutOf } from './layouts';
import { checkIsMoney } from './other-files';
import { readRows } from './rows';
import { salesReportOf } from './sales-report';
import { statementsOf } from './statements';
import { paymentsOfWave } from './wave';

const MAX_OPTIONS = 12;

/** Some banks give a net amount too, which only repeats the amount. */
function takesFees({ rows }: Table, { amount, fee, net }: Columns<Role>): boolean {
  if (net === undefined || (fee ?? amount) === undefined) return false;
  return (
    fee !== undefined ||
    rows.some((row) => cellOf(row, net) && cellOf(row, net) !== cellOf(row, amount))
  );
}

/** A shop's orders are paid out to a bank later, so they are not a bank's own lines. */
const listsOrders = ({ header }: Table) =>
  [/^order( ?(#|id|no|number))?$/, /^customer( name)?$|^(customer|buyer|contact) email$/].every(
    (pattern) => header?.some((name) => pattern.test(wordsOf(name))),
  );

/** Money is in one column or in two, so the user's choice of either clears the other. */
function corrected(found: Columns<Role>, chosen: Answers['columns'] = {}): Columns<Role> {
  const taken = Object.values(chosen);
  const columns = {
    ...Object.fromEntries(Object.entries(found).filter(([, column]) => !taken.includes(column))),
    ...(typeof chosen.amount === 'number' && { in: null, out: null }),
    ...(typeof (chosen.in ?? chosen.out) === 'number' && { amount: null, net: null }),
    ...chosen,
  };
  return Object.fromEntries(Object.entries(columns).filter(([, column]) => column !== null));
}

function amountQuestion(table: Table, columns: Columns<Role>, rivals: number[]): FileQuestion {
  const filled = ({ cells }: Table['rows'][number]) =>
    rivals.filter((at) => anyCents(cells[at] ?? '')).length;
  const row = table.rows
    .slice(0, 50)
    .reduce((best, next) =>
      cellOf(next, columns.date) && filled(next) > filled(best) ? next : best,
    );
  const nameOf = (column = 0) => table.header?.[column] || `Column ${column + 1}`;
  const isPair = columns.in !== undefined && columns.out !== undefined;
  const pair = {
    label: `${nameOf(columns.out)} for money out, ${nameOf(columns.in)} for money in`,
    answer: { columns: { in: columns.in, out: columns.out } },
  };
  const single = rivals.slice(0, MAX_OPTIONS).map((amount) => ({
    label: [nameOf(amount), cellOf(row, amount)].filter(Boolean).join(': '),
    answer: { columns: { amount } },
  }));
  return {
    about: 'columns',
    text: 'Which column has this row’s amount in dollars?',
    example: [columns.date, columns.description]
      .map((at) => cellOf(row, at))
      .filter(Boolean)
      .join(' · '),
    options: isPair ? [pair, ...single] : single,
  };
}

export function openTableOfMoney(written: Table, calendar: Calendar): MoneyFile {
  const known = layoutOf(written);
  if (!known?.tool && !known?.processor) checkIsMoney(written);
  if (written.rows.length === 0) throw new FileError('This file has no rows below its header.');

  const listed = known?.tool === 'Wave' ? paymentsOfWave(written) : written;
  const found = findColumns(listed, known);
  const { date, amount, net, out, in: credit } = found.columns;
  if (date === undefined) throw new FileError('No column of dates was found.');
  if ((amount ?? net ?? out ?? credit) === undefined)
    throw new FileError('No column of amounts in US dollars was found.');
  const table = inDollars(listed, found.columns);

  function* read(answers: Answers = {}): Work<FileReading> {
    const chosen = answers.columns ?? {};
    const isAmountChosen = typeof (chosen.amount ?? chosen.in ?? chosen.out) === 'number';
    const columns = corrected(found.columns, chosen);
    const report = known?.tool || known?.processor ? undefined : salesReportOf(table, columns);
    if (report && !report.hasSalesTax && !('tax' in chosen)) delete columns.tax;
    const tax_included = answers.tax_included ?? (report ? report.tax_included : true);
    const layout: Partial<Layout> = {
      ...known,
      ...(report?.fees.length && { fee: [report.fees.join(' + ')] }),
      ...(isAmountChosen && { amount: undefined }),
      ...('fee' in chosen && { fee: undefined }),
      ...('description' in chosen && { text: undefined }),
    };
    const texts = sampleOf(table.rows, 300).map(({ cells }) => cells.join(' '));
    const dates = settleDateOrder(
      {
        dates: valuesOf(table.rows, columns.date),
        others: valuesOf(table.rows, columns.posted),
        texts,
        usual: known && (known.dates ?? 'month_first'),
      },
      answers,
    );
    const isProcessor =
      !!layout.processor ||
      (answers.kind
        ? answers.kind === 'processor'
        : takesFees(table, columns) || (!known && listsOrders(table)));
    const isTaxAdded = tax_included === false;
    const plan = { table, layout, columns, isProcessor, isTaxAdded, order: dates.order, calendar };
    const rows = yield* readRows(plan);
    const { statements, questions, flip_signs, balancesRun } = statementsOf(plan, rows, answers);

    const isGainsaid = rows.netAgreement < 0 && !known;
    const isProved = isAmountChosen || balancesRun || rows.netAgreement > 0 || report?.addsUp;
    const rivals =
      found.rivals ?? (isGainsaid ? [amount, net].filter((at) => at !== undefined) : null);
    const used = { columns, date_order: dates.order, flip_signs };
    const reading = {
      statements,
      skipped: rows.skipped,
      questions: [],
      tool: layout.tool ?? null,
      used,
    };
    const [example] = rows.lines;
    if (!example) return reading;
    if (answers.in_dollars === false) {
      const skipped = table.rows.map(({ line }) =>
        leftOut(line, 'The amount is not in US dollars'),
      );
      return { ...reading, statements: [], skipped };
    }

    const mayBeForeign =
      !answers.in_dollars && !known && columns.currency === undefined && seemsForeign(plan, texts);
    const taxed = tax_included === undefined && rows.lines.find((line) => line.tax_cents > 0);
    return {
      ...reading,
      questions: [
        ...(mayBeForeign ? [currencyQuestion(example)] : []),
        ...(rivals && !isProved ? [amountQuestion(table, columns, rivals)] : []),
        ...dates.questions,
        ...questions,
        ...(taxed ? [salesTaxQuestion(taxed)] : []),
        ...(answers.accept_gap || isProcessor ? [] : brokenBalanceQuestion(statements)),
      ],
    };
  }

  const columns = columnSamples(table);
  return {
    columns,
    layout: derivedId('layout', ...columns.map(({ name }) => wordsOf(name))),
    read,
  };
}
