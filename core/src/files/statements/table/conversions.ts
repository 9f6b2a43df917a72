// PayPal lists a payment in its own currency, and then two rows that change it to or from dollars.
import { groupBy, plainAmount, scaleCents } from '../../../model';
import { isForeign, cellOf, type Columns, type Table, type TableRow } from '../../tables';
import { CONVERSION } from '../wording';
import { anyCents } from './cells';
import type { Role } from './column-names';
import { columnNamed } from './plan';

/** The table with each such three rows as one: the payment, at the dollars that it came to. */
export function inDollars(table: Table, columns: Columns<Role>): Table {
  const { currency, amount, fee, net, balance } = columns;
  const isConversion = (row: TableRow) => CONVERSION.test(cellOf(row, columns.type));
  const conversions = currency === undefined ? [] : table.rows.filter(isConversion);
  if (conversions.length === 0) return table;

  const reference = columnNamed(table, 'reference txn id');
  const cents = (row: TableRow, column?: number) => anyCents(cellOf(row, column)) ?? 0;
  const netOf = (row: TableRow) => cents(row, net ?? amount);
  const isAbroad = (row: TableRow) => isForeign(cellOf(row, currency));
  const momentOf = (row: TableRow) => `${cellOf(row, columns.date)} ${cellOf(row, columns.time)}`;
  const payments = groupBy(
    table.rows.filter(
      (row) =>
        isAbroad(row) && !isConversion(row) && !/^memo$/i.test(cellOf(row, columns.balance_impact)),
    ),
    (row) => `${cellOf(row, currency)} ${netOf(row)}`,
  );

  const replaced = new Map<TableRow, TableRow[]>();
  for (const sides of groupBy(
    conversions,
    (row) => cellOf(row, reference) || momentOf(row),
  ).values()) {
    const abroad = sides.find(isAbroad);
    const dollars = sides.find((row) => !isAbroad(row));
    if (sides.length > 2 || !abroad || !dollars || netOf(abroad) * netOf(dollars) >= 0) continue;

    const alike = payments.get(`${cellOf(abroad, currency)} ${-netOf(abroad)}`) ?? [];
    const own = alike.findIndex(
      (row) =>
        momentOf(row) === momentOf(abroad) ||
        (cellOf(row, columns.id) || null) === cellOf(abroad, reference),
    );
    const [payment] = alike.splice(Math.max(own, 0), 1);
    if (!payment) continue;

    const feeCents = scaleCents(
      cents(payment, fee),
      Math.abs(netOf(dollars)),
      Math.abs(netOf(abroad)),
    );
    const written = (value: number) =>
      plainAmount(value).replace('.', /,\d\d?$/.test(cellOf(dollars, amount)) ? ',' : '.');
    const changes = new Map([
      [currency, 'USD'],
      [amount, written(netOf(dollars) - feeCents)],
      [fee, written(feeCents)],
      [net, cellOf(dollars, net)],
      [balance, cellOf(dollars, balance)],
    ]);
    const cells = payment.cells.map((cell, column) => changes.get(column) ?? cell);
    replaced
      .set(payment, [])
      .set(abroad, [])
      .set(dollars, [{ ...payment, cells }]);
  }
  return { ...table, rows: table.rows.flatMap((row) => replaced.get(row) ?? row) };
}
