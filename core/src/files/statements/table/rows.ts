import { mapInSteps, scaleCents, type Work } from '../../../model';
import {
  FOREIGN_CODES,
  isForeign,
  cellOf,
  dayReader,
  readAmount,
  sampleOf,
  wordsOf,
  type TableRow,
} from '../../tables';
import {
  checked,
  foreign,
  leftOut,
  lineOf,
  noMoney,
  quoted,
  unreadable,
  type ReadRow,
} from '../outcome';
import type { SkippedRow, StatementLine } from '../reading';
import { describedBy, REFUND } from '../wording';
import { isBlank, textOf } from './cells';
import { filingOf } from './filing';
import { moneyReader, type Money, type MoneyReader } from './money';
import { columnNamed, marksReader, type Plan } from './plan';

const FAILED =
  /\b(fail|declin|denied|cancel|void|expired|reject|blocked|revert|uncaptured|incomplete|requires|unpaid)/i;
const NOT_POSTED = /^(pending|processing|authori[sz]ed|unposted|hold)/i;
const NOT_YET = /^(scheduled|forecasted|recurring scheduled)/i;
const ONLY_A_NOTICE =
  /^(?!.*hold).*authorization|(invoice|request) (sent|received)|(cart|invoice) item/i;
const SUMMARY =
  /^((beginning|opening|starting|ending|closing|previous|daily|current) (ledger )?bal(ance|\b)|balance (\w+ )?forward|(sub|grand )?totals?:?$)/i;
const AMOUNT_IN_WORDS = /^(\$[\d,.]+) sent to your bank/i;
const PARTY =
  /^((full|billing) )?name\b|^(buyer|customer|client|guest|paye[er]|counterparty|merchant)\b/;
/** In some exports, "Asset" only says whether a purchase is equipment. */
const NO_ASSET = /^(|y|n|yes|no|true|false)$/i;
const UNPAID = { paid: /^(n|no|not yet|false)$/i };
const PENDING_DATE = /^pending\b\W*/i;

function commonWidth(rows: readonly TableRow[]): number {
  const widths = sampleOf(rows).map(({ cells }) => cells.length);
  return widths.sort((a, b) => a - b)[Math.floor((widths.length - 1) / 2)] ?? 0;
}

/** The foreign currency that the amounts' names, or the titles above them, give for the whole file. */
function currencyOfFile({ table: { header, above }, columns }: Plan): string {
  const names = [columns.amount, columns.in, columns.out].map((column = -1) => header?.[column]);
  const titles = above.map(({ cells }) => cells.join(' ')).filter((text) => /currency/i.test(text));
  return (
    new RegExp(`\\b(${FOREIGN_CODES})\\b|[£€¥₹]`, 'i').exec([...names, ...titles].join(' '))?.[0] ??
    ''
  );
}

/** Gives a function that tells why a row moved no money, if it says so itself. */
function unmovedReader({ table, layout, columns, isProcessor }: Plan) {
  const skips = marksReader(table, layout.skip ?? UNPAID);
  const dateName = table.header?.[columns.date ?? -1];

  return (row: TableRow): string | null => {
    const status = cellOf(row, columns.status);
    const type = cellOf(row, columns.type);
    const [mark] = skips(row);
    if (mark !== undefined)
      return `Its ${quoted(table.header?.[mark] ?? '')} is ${quoted(cellOf(row, mark))}`;
    if (status && (FAILED.test(status) || (!isProcessor && NOT_YET.test(status))))
      return `Its status is ${quoted(status)}`;
    if (SUMMARY.test(cellOf(row, columns.description))) return 'A balance or a total';
    if (dateName && cellOf(row, columns.date) === dateName) return 'The header, again';
    if (layout.tool && /^exclude/i.test(type)) return `It was excluded in ${layout.tool}`;
    const isNotice =
      isProcessor &&
      (ONLY_A_NOTICE.test(type) || /^memo$/i.test(cellOf(row, columns.balance_impact)));
    return isNotice ? `${quoted(type)} is only a notice` : null;
  };
}

/** Gives a function that reads a row's day, and one for the day on which it was refunded. */
function dayReaders({ table: { header, rows }, columns, order, calendar }: Plan) {
  function dateCell(row: TableRow) {
    const cell = cellOf(row, columns.date);
    return isBlank(cell) ? cellOf(row, columns.posted) : cell;
  }
  const moment =
    (columns.time ?? columns.zone) === undefined
      ? dateCell
      : (row: TableRow) =>
          [dateCell(row), cellOf(row, columns.time), cellOf(row, columns.zone)].join(' ').trim();
  const read = dayReader({
    name: [columns.date, columns.time].map((column) => header?.[column ?? -1]).join(' '),
    values: sampleOf(rows, 300).map(moment),
    order,
    timeZone: calendar.timeZone,
  });
  return {
    dateCell,
    dayOf: (row: TableRow) =>
      read(moment(row)) ??
      read(
        dateCell(row)
          .replace(/ as of .*/i, '')
          .replace(PENDING_DATE, ''),
      ),
    refundDayOf: (row: TableRow) => read(cellOf(row, columns.refunded_on)),
  };
}

/** Gives a function that makes a row's line, once its day and its money are read. */
function lineReader(plan: Plan) {
  const { table, layout, columns, isProcessor } = plan;
  const texts = layout.text?.map((name) => columnNamed(table, name)) ?? [columns.description];
  const parties = texts.filter((column = -1) => PARTY.test(wordsOf(table.header?.[column] ?? '')));
  const transfers = marksReader(table, layout.transfer);
  const remittances = marksReader(table, layout.remitted);
  const isPending =
    wordsOf(table.header?.[columns.status ?? -1] ?? '') === 'pending'
      ? /^(true|y|yes)$/i
      : NOT_POSTED;

  return (row: TableRow, date: string, money: Money): StatementLine => {
    const source = texts.find((column) => !isBlank(cellOf(row, column)));
    const written = textOf(row, source);
    const gross =
      money.gross_cents || 0 - (readAmount(AMOUNT_IN_WORDS.exec(written)?.[1] ?? '') ?? 0);
    const type = remittances(row).length > 0 ? 'Sales tax returned' : textOf(row, columns.type);
    const note = textOf(row, columns.memo);
    const label = textOf(row, columns.label);
    // Payment apps name both sides. On a request for money, "From" is who asked.
    const text =
      written || textOf(row, gross > 0 !== /^charge/i.test(type) ? columns.from : columns.to);
    const isParty = isProcessor && (source === undefined || parties.includes(source));
    const customer = textOf(row, columns.customer) || (isParty ? text : '');
    const { description, memo } = describedBy(text || note || customer || type || label, note);
    // The sales tax on a purchase is part of its cost.
    const isTaxed =
      !layout.tool && money.tax_cents < Math.abs(gross) && gross > 0 !== REFUND.test(type);
    const tax_cents = isTaxed ? Math.sign(gross) * money.tax_cents + 0 : 0;

    const line = lineOf({
      line: row.line,
      date,
      amount_cents: gross - tax_cents,
      fee_cents: money.fee_cents,
      tax_cents,
      description,
      memo,
      customer,
      type,
      label,
      bank_id: textOf(row, columns.id),
      check_number: textOf(row, columns.check),
      balance_cents: money.balance_cents,
      // A processor's pending row has already moved its balance.
      pending:
        !isProcessor &&
        (isPending.test(cellOf(row, columns.status)) ||
          PENDING_DATE.test(cellOf(row, columns.date))),
      // Trades and dividends are no business money.
      transfer: transfers(row).length > 0 || !NO_ASSET.test(textOf(row, columns.asset)),
    });
    if (layout.tool) Object.assign(line, filingOf(line, row, plan));
    return line;
  };
}

/** What has since gone back of a sale, where a report notes that on the sale's own row. */
function refundOf(sale: StatementLine, cents: number, date: string): StatementLine {
  const gross = sale.amount_cents + sale.tax_cents;
  const tax_cents = 0 - scaleCents(sale.tax_cents, cents, Math.abs(gross));
  return {
    ...sale,
    date,
    amount_cents: -Math.sign(gross) * cents - tax_cents,
    tax_cents,
    fee_cents: 0,
    type: 'Refund',
    bank_id: '',
    balance_cents: null,
  };
}

export interface ReadRows {
  lines: StatementLine[];
  /** The row that each line is from. */
  sources: TableRow[];
  skipped: SkippedRow[];
  /** How many more rows make their net than fail to. */
  netAgreement: number;
  types: MoneyReader['types'];
}

/** Reads every row, with its signs as the file writes them. */
export function* readRows(plan: Plan): Work<ReadRows> {
  const { table, columns, calendar } = plan;
  const result: ReadRows = { lines: [], sources: [], skipped: [], netAgreement: 0, types: 0 };
  const moneyOf = moneyReader(plan);
  const whyUnmoved = unmovedReader(plan);
  const { dateCell, dayOf, refundDayOf } = dayReaders(plan);
  const readLine = lineReader(plan);
  const usualCurrency = currencyOfFile(plan);
  const width = Math.max(table.header?.length ?? 0, commonWidth(table.rows));

  // A separator inside unquoted text pushes the rest of its row into the wrong columns.
  const isShifted = ({ cells }: TableRow) =>
    cells.length > width &&
    columns.description !== width - 1 &&
    (cells.slice(width).some(Boolean) ||
      /^\d{3}\.\d\d$/.test(cells[(columns.amount ?? -2) + 1] ?? ''));

  function undated(row: TableRow, hasMoney: boolean): SkippedRow {
    if (row.cells.some((cell) => SUMMARY.test(cell) || /^total | total$/i.test(cell)))
      return noMoney(row.line, 'A balance or a total');
    if (row.cells.some((cell) => PENDING_DATE.test(cell)))
      return noMoney(row.line, 'Still pending, and without a date');
    return hasMoney
      ? unreadable(row.line, 'date', dateCell(row))
      : noMoney(row.line, 'Not a transaction');
  }

  function read(row: TableRow): ReadRow[] {
    const reason = whyUnmoved(row);
    if (reason) return [noMoney(row.line, reason)];
    const date = dayOf(row);
    const money = moneyOf.read(row);
    if (!date) return [undated(row, !('reason' in money) && money.gross_cents !== 0)];
    if (isShifted(row)) return [leftOut(row.line, 'This row has more cells than the others')];
    const currency = textOf(row, columns.currency) || usualCurrency;
    if (isForeign(currency)) return [foreign(row.line, currency)];
    if ('reason' in money) return [money];

    const line = readLine(row, date, money);
    if (line.amount_cents === 0)
      return [moneyOf.isMissing(row) && !line.transfer ? unreadable(row.line, 'amount', '') : line];
    if (money.addsUp !== null) result.netAgreement += money.addsUp ? 1 : -1;
    return money.refunded_cents
      ? [line, refundOf(line, money.refunded_cents, refundDayOf(row) ?? date)]
      : [line];
  }

  yield* mapInSteps(table.rows, (row) =>
    read(row).forEach((found) => {
      const outcome = checked(found, calendar);
      if ('reason' in outcome) result.skipped.push(outcome);
      else {
        result.lines.push(outcome);
        result.sources.push(row);
      }
    }),
  );
  return { ...result, types: moneyOf.types };
}
