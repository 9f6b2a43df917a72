import { derivedId, finish, groupBy, sumOf } from '../../model';
import {
  cellOf,
  columnSamples,
  FileError,
  findDateOrder,
  mostly,
  readTable,
  valuesOf,
  wordsOf,
  type Table,
} from '../tables';
import { COLUMN_NAMES } from './column-names';
import { csvRowReader } from './csv-rows';
import { findColumns } from './find-columns';
import { moneyReader } from './money';
import { statementOf } from './outcome';
import { OTHER_PROCESSOR, processorOfTable } from './processors';
import { findSigns, isCard } from './signs';
import type { Doubts, Mapping, StatementFile, StatementRow } from './types';

const EVIDENCE_ROWS = 2000;
const CARD_TITLE = /\b(credit card|barclays)\b/i;

const readCsv = (table: Table, mapping: Mapping, timeZone: string) =>
  statementOf(table.rows, csvRowReader(table, mapping, timeZone), mapping.source);

/** Some banks give a net amount too, which only repeats the amount. */
function takesFees({ rows }: Table, { amount, fee, net }: Mapping['columns']): boolean {
  if (net === undefined || (fee ?? amount) === undefined) return false;
  return (
    fee !== undefined ||
    rows.some((row) => cellOf(row, net) && cellOf(row, net) !== cellOf(row, amount))
  );
}

/** A bookkeeping tool's ledger has each amount in two accounts, so that a day adds up to nothing. */
const isDoubleEntry = (rows: readonly StatementRow[]) =>
  !mostly(rows, (row) => row.transfer) &&
  mostly(
    [...groupBy(rows, (row) => row.date).values()],
    (day) => sumOf(day, (row) => row.amount_cents) === 0,
  );

function findMapping(table: Table, timeZone: string): { mapping: Mapping; doubts: Doubts } {
  const known = processorOfTable(table);
  const columns = findColumns(table, known !== undefined);
  const processor = known ?? (takesFees(table, columns) ? OTHER_PROCESSOR : undefined);
  const dates = findDateOrder(valuesOf(table.rows, columns.date, columns.posted));
  const doubts: Doubts = dates.doubt ? { date_order: dates.doubt } : {};
  const mapping = {
    source: processor ?? 'bank',
    columns,
    date_order: dates.order,
    flip_signs: false,
  };
  if (processor) return { mapping, doubts };

  const evidence = { ...table, rows: table.rows.slice(0, EVIDENCE_ROWS) };
  const header = (table.header ?? []).map(wordsOf).join(', ');
  const read = () => finish(readCsv(evidence, mapping, timeZone)).rows;
  if (moneyReader(evidence.rows, mapping).reliesOnSigns) {
    const signs = findSigns(read(), header);
    mapping.flip_signs = signs.flip;
    if (signs.doubt) doubts.flip_signs = signs.doubt;
  }

  const rows = read();
  if (new Set(valuesOf(evidence.rows, columns.account)).size > 2 && isDoubleEntry(rows)) {
    throw new FileError(
      'This is a ledger, which lists every amount twice. Import the statements of your bank and cards instead.',
    );
  }
  const ofSeveralAccounts = rows.some((row) => row.on_card) && rows.some((row) => !row.on_card);
  const titledCard = table.above.some(({ cells }) => CARD_TITLE.test(cells.join(' ')));
  if (!ofSeveralAccounts && (titledCard || isCard(rows, header, mapping.flip_signs))) {
    mapping.source = 'card';
  }
  return { mapping, doubts };
}

export function openCsv(text: string, timeZone: string): StatementFile {
  const table = readTable(text, COLUMN_NAMES);
  if (table.rows.length === 0) throw new FileError('This file has no rows below its header.');

  const columns = columnSamples(table);
  return {
    columns,
    layout: derivedId('layout', ...columns.map(({ name }) => wordsOf(name))),
    account: null,
    ...findMapping(table, timeZone),
    read: (mapping) => readCsv(table, mapping, timeZone),
  };
}
