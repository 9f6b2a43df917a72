// Each row's earlier versions, as JSON. A row that was never changed has none, and costs nothing.
import { sql } from 'kysely';

import { sumOf, type TableName } from '@bookkeeping/core/model';
import {
  chunksOf,
  KEPT_VERSIONS,
  upgradeRow,
  versionOf,
  type SyncRow,
} from '@bookkeeping/core/sync';

import { marks, runSql } from './plain-sql';
import type { ByteBudget } from '../../limits';
import type { Db } from '../schema';

const VERSIONS_PER_WRITE = 250;

export type PackedVersion = [rowId: string, rev: string, json: string];

export const packVersion = (row: SyncRow): PackedVersion => [
  row.id,
  versionOf(row),
  JSON.stringify(row),
];

/** The history of one of a user's tables. */
export class RowHistory {
  constructor(
    private readonly db: Db,
    private readonly userId: string,
    private readonly table: TableName,
  ) {}

  async read(rowId: string, reads: ByteBudget): Promise<SyncRow[]> {
    const latestFirst = this.versionsOf(rowId);
    const sizes = await latestFirst
      .select(sql<number>`octet_length(version)`.as('bytes'))
      .execute();
    reads.spend(sumOf(sizes, ({ bytes }) => bytes));
    const found = sizes.length > 0 ? await latestFirst.select('version').execute() : [];
    return found.map(({ version }) => upgradeRow(this.table, JSON.parse(version)));
  }

  /** `stamp` is the time at which they were replaced. */
  async add(versions: readonly PackedVersion[], stamp: number): Promise<void> {
    const { db, userId, table } = this;
    for (const chunk of chunksOf(versions, VERSIONS_PER_WRITE)) {
      await runSql(
        db,
        `insert into row_versions (user_id, "table", stamp, row_id, rev, version)
         values ${Array(chunk.length).fill(marks(6)).join()} on conflict do nothing`,
        chunk.flatMap((version) => [userId, table, stamp, ...version]),
      );
      const crowded = await runSql<{ row_id: string }>(
        db,
        `select row_id from row_versions
         where user_id = ? and "table" = ? and row_id in ${marks(chunk.length)}
         group by row_id having count(*) > ${KEPT_VERSIONS}`,
        [userId, table, ...chunk.map(([rowId]) => rowId)],
      );
      for (const { row_id } of crowded) await this.dropOldest(row_id);
    }
  }

  private async dropOldest(row_id: string): Promise<void> {
    const all = await this.versionsOf(row_id).select('rev').execute();
    const oldest = all.slice(KEPT_VERSIONS).map(({ rev }) => rev);
    await this.db
      .deleteFrom('row_versions')
      .where((row) => row.and({ user_id: this.userId, table: this.table, row_id }))
      .where('rev', 'in', oldest)
      .execute();
  }

  private versionsOf(row_id: string) {
    return this.db
      .selectFrom('row_versions')
      .where((row) => row.and({ user_id: this.userId, table: this.table, row_id }))
      .orderBy('stamp', 'desc');
  }
}
