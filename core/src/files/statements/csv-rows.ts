import {
  cellOf,
  dayReader,
  readAmount,
  sampleOf,
  valuesOf,
  wordsOf,
  type Table,
  type TableRow,
} from '../tables';
import { isBlank, textOf } from './cells';
import { moneyReader } from './money';
import { leftOut, noMoney, quoted, unreadable, type ReadRow } from './outcome';
import { isProcessor } from './processors';
import type { SkippedRow } from './reading';
import type { Mapping } from './types';
import { CARD_PAYMENT_RECEIVED, describedBy } from './wording';

const FAILED =
  /\b(fail|declin|denied|cancel|void|expired|reject|blocked|revert|uncaptured|incomplete)/i;
const NOT_POSTED = /^(pending|processing|scheduled|authori[sz]ed|forecasted|unposted|hold)/i;
const ONLY_A_NOTICE = /authorization|(invoice|request) (sent|received)|(cart|invoice) item/i;
const SUMMARY =
  /^((beginning|opening|starting|ending|closing|previous|daily|current) (ledger )?balance|balance (\w+ )?forward|(sub|grand )?totals?:?$)/i;
const CARD_ACCOUNT = /\b(credit|(?<!debit )card|visa|mastercard|amex)\b(?! union)/i;
const AMOUNT_IN_WORDS = /^(\$[\d,.]+) sent to your bank/i;

function commonWidth(rows: readonly TableRow[]): number {
  const widths = sampleOf(rows).map(({ cells }) => cells.length);
  return widths.sort((a, b) => a - b)[Math.floor((widths.length - 1) / 2)] ?? 0;
}

/** In a file of several accounts, those that are cards. */
function cardAccounts(rows: readonly TableRow[], { columns }: Mapping): Set<string> {
  if (new Set(valuesOf(rows, columns.account)).size < 2) return new Set();
  const onCards = rows.filter(
    (row) =>
      CARD_ACCOUNT.test(cellOf(row, columns.account)) ||
      CARD_PAYMENT_RECEIVED.test(cellOf(row, columns.description)),
  );
  return new Set(valuesOf(onCards, columns.account));
}

/** The skipped row, if a row says of itself that no money moved. */
function unmoved(row: TableRow, { columns, source }: Mapping, header: Table['header']) {
  const status = cellOf(row, columns.status);
  const type = cellOf(row, columns.type);
  const skip = (reason: string) => noMoney(row.line, reason);

  if (FAILED.test(status)) return skip(`Its status is ${quoted(status)}`);
  if (SUMMARY.test(cellOf(row, columns.description))) return skip('A balance or a total');
  if (isProcessor(source)) {
    // A processor's pending row has already moved its balance.
    const isNotice =
      ONLY_A_NOTICE.test(type) || /^memo$/i.test(cellOf(row, columns.balance_impact));
    return isNotice ? skip(`${quoted(type)} is only a notice`) : null;
  }
  const isPending =
    NOT_POSTED.test(status) ||
    /^pending\b/i.test(cellOf(row, columns.date)) ||
    (/^(true|y|yes)$/i.test(status) && wordsOf(header?.[columns.status ?? -1] ?? '') === 'pending');
  return isPending ? skip('Still pending: a later statement will have it') : null;
}

/** Payment apps name both sides. On a request for money, "From" is who asked. */
function otherParty(row: TableRow, { columns }: Mapping, cents: number): string {
  const isRequest = /^charge/i.test(cellOf(row, columns.type));
  return textOf(row, cents > 0 !== isRequest ? columns.from : columns.to);
}

export function csvRowReader({ header, rows }: Table, mapping: Mapping, timeZone: string) {
  const { columns } = mapping;
  const money = moneyReader(rows, mapping);
  const cards = cardAccounts(rows, mapping);
  const width = Math.max(header?.length ?? 0, commonWidth(rows));
  const sign = mapping.flip_signs ? -1 : 1;

  const dateCell = (row: TableRow) =>
    isBlank(cellOf(row, columns.date)) ? cellOf(row, columns.posted) : cellOf(row, columns.date);
  const moment = (row: TableRow) =>
    [dateCell(row), cellOf(row, columns.time), cellOf(row, columns.zone)].join(' ').trim();
  const readDay = dayReader({
    name: [columns.date, columns.time].map((column) => header?.[column ?? -1]).join(' '),
    values: sampleOf(rows).map(moment),
    order: mapping.date_order,
    timeZone,
  });

  // A separator inside unquoted text pushes the rest of its row into the wrong columns.
  const isShifted = ({ cells }: TableRow) =>
    cells.length > width &&
    columns.description !== width - 1 &&
    (cells.slice(width).some(Boolean) ||
      /^\d{3}\.\d\d$/.test(cells[(columns.amount ?? -2) + 1] ?? ''));

  function undated(row: TableRow, hasMoney: boolean): SkippedRow {
    if (row.cells.some((cell) => SUMMARY.test(cell)))
      return noMoney(row.line, 'A balance or a total');
    return hasMoney
      ? unreadable(row.line, 'date', dateCell(row))
      : noMoney(row.line, 'Not a transaction');
  }

  return (row: TableRow): ReadRow => {
    const { line } = row;
    const skipped = unmoved(row, mapping, header);
    if (skipped) return skipped;

    const date = readDay(moment(row)) ?? readDay(dateCell(row).replace(/ as of .*/i, ''));
    const amounts = money.read(row);
    if (!date) return undated(row, !('reason' in amounts) && amounts.amount_cents !== 0);
    if (isShifted(row)) return leftOut(line, 'This row has more cells than the others');
    if ('reason' in amounts) return amounts;

    const currency = textOf(row, columns.currency);
    if (currency && !/^(usd|us ?dollars?|\$)\.?$/i.test(currency.normalize('NFKC'))) {
      return leftOut(line, `The amount is in ${quoted(currency)}, not in US dollars`);
    }

    const written = textOf(row, columns.description);
    const amount_cents =
      sign * amounts.amount_cents || -(readAmount(AMOUNT_IN_WORDS.exec(written)?.[1] ?? '') ?? 0);
    if (amount_cents === 0 && money.isMissing(row)) return unreadable(line, 'amount', '');

    const type = textOf(row, columns.type);
    const note = textOf(row, columns.memo);
    const text = written || otherParty(row, mapping, amount_cents) || note || type;
    const { description, memo } = describedBy(text, note);
    return {
      line,
      date,
      amount_cents,
      fee_cents: amounts.fee_cents,
      refunded_cents: amounts.refunded_cents,
      description,
      memo,
      type,
      // Bookkeeping tools mark the owner's private rows in the type.
      label: /^personal$/i.test(type) ? type : textOf(row, columns.label),
      on_card: mapping.source === 'card' || cards.has(cellOf(row, columns.account)),
      transfer: false,
    };
  };
}
