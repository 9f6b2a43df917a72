import {
  batchesOf,
  TABLE_NAMES,
  unpack,
  type PackedRows,
  type TableName,
} from '@bookkeeping/core/model';
import { chunksOf, type SyncRow } from '@bookkeeping/core/sync';
import type { RowSource } from '@bookkeeping/core/sync/server';

import type { Db } from '../schema';
import { COLUMNS } from './columns';
import { dialectOf, marks, runSql } from './plain-sql';
import { RowHistory } from './row-history';
import { ROW_SIZE, SHORT_FIELDS_BYTES } from './row-sizes';
import type { ByteBudget } from '../../limits';

// A longer statement takes more time to prepare than it saves.
const ROWS_PER_WRITE = 100;
// SQLite takes at most 32,766 parameters.
const VALUES_PER_LOOKUP = 5_000;

// Asking takes as long as reading this much, even if nothing is found.
const BYTES_PER_QUERY = 4_000;

const BETWEEN_STAMPS = 'and stamp > ? and stamp <= ?';

const quoted = (names: string[]) => names.map((name) => `"${name}"`).join();

const everyTable = (select: (table: TableName) => string) =>
  TABLE_NAMES.map(select).join(' union all ');

const STAMPS = everyTable((table) => `select stamp from ${table} where user_id = ? and stamp > ?`);
const NTH_STAMP = `${STAMPS} order by stamp limit 1 offset ?`;

const WEIGHTS = everyTable(
  (table) =>
    `select '${table}' as name, stamp, sum(${ROW_SIZE[table]}) as bytes from ${table}
     where user_id = ? ${BETWEEN_STAMPS} group by stamp`,
);

/** The size of the rows that have one stamp. */
interface Weight {
  stamp: number;
  bytes: number;
}

/**
 * One user's rows. The SQL is written out because the query builder takes longer over thousands of
 * values than the database does. Names come from the schemas alone, and values are parameters.
 */
export class RowStore implements RowSource {
  constructor(
    private readonly db: Db,
    private readonly userId: string,
    private readonly reads: ByteBudget,
  ) {}

  all(table: TableName): Promise<SyncRow[]> {
    return this.read(table, '', []);
  }

  async where(table: TableName, field: string, values: readonly string[]): Promise<SyncRow[]> {
    if (!COLUMNS[table].names.includes(field)) throw new Error(`${table} has no field ${field}`);
    const found = [];
    for (const chunk of chunksOf([...new Set(values)], VALUES_PER_LOOKUP)) {
      found.push(await this.read(table, `and "${field}" in ${marks(chunk.length)}`, chunk));
    }
    return found.flat();
  }

  earlierVersions(table: TableName, id: string): Promise<SyncRow[]> {
    this.reads.spend(2 * BYTES_PER_QUERY);
    return new RowHistory(this.db, this.userId, table).read(id, this.reads);
  }

  changedBetween(table: TableName, after: number, through: number): Promise<PackedRows> {
    return this.select(table, BETWEEN_STAMPS, [after, through]);
  }

  weighChanges(after: number, through: number): Promise<(Weight & { name: TableName })[]> {
    return runSql(
      this.db,
      WEIGHTS,
      TABLE_NAMES.flatMap(() => [this.userId, after, through]),
    );
  }

  /** The stamp of the nth change since a stamp, if there are that many. */
  async stampOfChange(after: number, nth: number): Promise<number | undefined> {
    const [found] = await runSql<{ stamp: number }>(this.db, NTH_STAMP, [
      ...TABLE_NAMES.flatMap(() => [this.userId, after]),
      nth - 1,
    ]);
    return found?.stamp;
  }

  async write(table: TableName, rows: readonly SyncRow[], stamp: number): Promise<void> {
    const { names, encode } = COLUMNS[table];
    const columns = [...names, 'stamp'];
    const updates = columns
      .filter((name) => name !== 'user_id' && name !== 'id')
      .map((name) => `"${name}" = excluded."${name}"`);

    for (const chunk of chunksOf(rows, ROWS_PER_WRITE)) {
      const parameters: unknown[] = [];
      for (const row of chunk) {
        encode(row.user_id === this.userId ? row : { ...row, user_id: this.userId }, parameters);
        parameters.push(stamp);
      }
      const values = Array(chunk.length).fill(marks(columns.length)).join();
      await runSql(
        this.db,
        `insert into ${table} (${quoted(columns)}) values ${values}
         on conflict (user_id, id) do update set ${updates.join()}`,
        parameters,
      );
    }
  }

  /** Weighs the rows before it reads them, and stops weighing where the budget must run out. */
  private async read(table: TableName, condition: string, parameters: unknown[]) {
    this.reads.spend(BYTES_PER_QUERY);
    const weights = await runSql<Weight>(
      this.db,
      `select stamp, sum(bytes) as bytes from (
         select stamp, ${ROW_SIZE[table]} as bytes from ${table} where user_id = ? ${condition} limit ?
       ) as weighed group by stamp order by stamp`,
      [this.userId, ...parameters, Math.floor(this.reads.left() / SHORT_FIELDS_BYTES) + 1],
    );
    const batches = [...batchesOf(weights, ({ bytes }) => bytes)];
    for (const { bytes } of batches) this.reads.spend(bytes);
    if (batches.length === 1) return unpack(await this.select(table, condition, parameters));

    const found = [];
    for (const { items } of batches) {
      const within = [...parameters, items[0]!.stamp - 1, items.at(-1)!.stamp];
      found.push(unpack(await this.select(table, `${condition} ${BETWEEN_STAMPS}`, within)));
    }
    return found.flat();
  }

  private async select(table: TableName, condition: string, parameters: unknown[]) {
    const { asLists, decode } = COLUMNS[table];
    const [lists] = await runSql<Record<string, string>>(
      this.db,
      `select count(*) as row_count, ${asLists[dialectOf(this.db)]}
       from ${table} where user_id = ? ${condition}`,
      [this.userId, ...parameters],
    );
    return decode(lists!, Number(lists!.row_count));
  }
}
