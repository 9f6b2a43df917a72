import {
  ORIGIN_REV,
  TABLE_SCHEMAS,
  type Draft,
  type Row,
  type ServerBooks,
  type TableName,
  type Written,
} from '../../model';
import { KEPT_VERSIONS, showsHistory, type HistoryResponse, type SyncRow } from '../wire';

/** One user's stored rows. */
export interface RowSource {
  all(table: TableName): Promise<SyncRow[]>;
  where(table: TableName, field: string, values: readonly string[]): Promise<SyncRow[]>;
  /** A row's earlier versions, the last replaced first. */
  earlierVersions(table: TableName, id: string): Promise<SyncRow[]>;
}

// A statement's lines are many and never edited, and a conflict is an earlier version itself.
const WITHOUT_HISTORY: readonly TableName[] = ['imports', 'conflicts'];

class TableView {
  /** What the source holds, as far as it was asked; undefined records that a row is absent. */
  readonly stored = new Map<string, SyncRow | undefined>();
  readonly writes = new Map<string, SyncRow>();
  /** For each row, the versions that join its history, the latest first. */
  readonly retired = new Map<string, SyncRow[]>();
  complete = false;
}

/** Books that gather their writes in memory, for their owner to store when the work is done. */
export class OpenBooks implements ServerBooks {
  readonly nowMs: number;
  private readonly views = new Map<TableName, TableView>();

  constructor(
    private readonly source: RowSource,
    readonly userId: string,
    readonly now: string,
  ) {
    this.nowMs = Date.parse(now);
  }

  /** Fetches rows in one go, so that `peek` can answer for them. */
  async load(table: TableName, ids: readonly string[]): Promise<void> {
    const { stored, complete } = this.view(table);
    const missing = complete ? [] : ids.filter((id) => !stored.has(id));
    if (missing.length === 0) return;
    const found = await this.source.where(table, 'id', missing);
    for (const id of missing) stored.set(id, undefined);
    for (const row of found) stored.set(row.id, row);
  }

  peek(table: TableName, id: string): SyncRow | undefined {
    const { stored, writes } = this.view(table);
    return writes.get(id) ?? stored.get(id);
  }

  put(table: TableName, row: SyncRow): void {
    this.view(table).writes.set(row.id, row);
  }

  /** Keeps a version that no longer stands, or never did, in its row's history. */
  retire(table: TableName, version: SyncRow): void {
    if (WITHOUT_HISTORY.includes(table)) return;
    const { retired } = this.view(table);
    retired.set(version.id, [version, ...(retired.get(version.id) ?? [])].slice(0, KEPT_VERSIONS));
  }

  async earlierVersions(table: TableName, id: string): Promise<SyncRow[]> {
    const stored = await this.source.earlierVersions(table, id);
    return [...(this.view(table).retired.get(id) ?? []), ...stored].slice(0, KEPT_VERSIONS);
  }

  /** The versions to add to the history, for each table that has any. */
  retirements(): [TableName, SyncRow[]][] {
    return [...this.views]
      .filter(([, { retired }]) => retired.size > 0)
      .map(([table, { retired }]) => [table, [...retired.values()].flat()]);
  }

  /** The version that stands and the earlier ones, or none if there is no such row. */
  async history(table: TableName, id: string): Promise<HistoryResponse> {
    const current = (await this.find(table, id)) as SyncRow | undefined;
    return { versions: current ? [current, ...(await this.earlierVersions(table, id))] : [] };
  }

  /** What the server alone sets on a new row. */
  serverFields(table: TableName) {
    const fields = { user_id: this.userId, created_at: this.now };
    if (showsHistory(table)) return Object.assign(fields, { device: null });
    if (table !== 'profiles') return fields;
    return { ...fields, trial_started_at: this.now, pro_active: false, pro_expires_at: null };
  }

  /** The rows to store, for each table that has any. */
  changes(): [TableName, SyncRow[]][] {
    return [...this.views]
      .filter(([, { writes }]) => writes.size > 0)
      .map(([table, { writes }]) => [table, [...writes.values()]]);
  }

  async find<T extends TableName>(table: T, id: string) {
    await this.load(table, [id]);
    return this.peek(table, id) as Row<T> | undefined;
  }

  async where<T extends TableName>(table: T, field: string, values: readonly string[]) {
    if (values.length === 0) return [];
    const wanted = new Set<unknown>(values);
    const found = await this.source.where(table, field, values);
    return this.withWrites(table, found).filter((row) => wanted.has(row[field])) as Row<T>[];
  }

  async all<T extends TableName>(table: T) {
    const view = this.view(table);
    const rows = view.complete
      ? [...view.stored.values()].filter((row) => row !== undefined)
      : await this.source.all(table);
    view.complete = true;
    return this.withWrites(table, rows) as Row<T>[];
  }

  written<T extends TableName>(table: T) {
    const { stored, writes } = this.view(table);
    return [...writes.values()].map((row) => ({ row, before: stored.get(row.id) })) as Written<T>[];
  }

  async derive<T extends TableName>(table: T, row: Draft<T> | Row<T>): Promise<void> {
    const { id } = row as { id: string };
    await this.load(table, [id]);
    const current = this.peek(table, id);
    if (current) {
      const { updated_at, rev, revs } = current;
      this.put(table, { ...current, ...row, updated_at, rev, revs });
    } else {
      const version = { updated_at: this.now, rev: ORIGIN_REV, revs: [] };
      const created = TABLE_SCHEMAS[table].parse({ ...row, ...version });
      this.put(table, { ...created, ...this.serverFields(table) });
    }
  }

  private withWrites(table: TableName, found: SyncRow[]): SyncRow[] {
    const { stored, writes } = this.view(table);
    for (const row of found) stored.set(row.id, row);
    return [...found.filter(({ id }) => !writes.has(id)), ...writes.values()];
  }

  private view(table: TableName): TableView {
    let view = this.views.get(table);
    if (!view) this.views.set(table, (view = new TableView()));
    return view;
  }
}
