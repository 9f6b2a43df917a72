import type { Arrival } from './admit';
import type { OpenBooks } from './open-books';
import { derivedId, isLive, live, ORIGIN_REV, type TableName } from '../../model';
import { differIn, differingGroups } from '../field-groups';
import { stampOf, toInstant, versionOf } from '../version';
import type { SyncRow } from '../wire';

const lostIn = (conflict: SyncRow) => conflict.lost as SyncRow;

// A refilled conflict comes from a device, so its inner row may be anything.
const isWellFormed = (conflict: SyncRow) =>
  Array.isArray(lostIn(conflict).revs) && typeof lostIn(conflict).updated_at === 'string';

/** The conflicts of the rows in one push. */
export class KeptConflicts {
  private readonly idsByRow = new Map<string, Set<string>>();

  private constructor(private readonly books: OpenBooks) {}

  static async load(books: OpenBooks, arrivals: Arrival[]): Promise<KeptConflicts> {
    const conflicts = new KeptConflicts(books);
    const ids = arrivals.flatMap(({ table, row }) => (books.peek(table, row.id) ? row.id : []));
    for (const conflict of await books.where('conflicts', 'row_id', ids)) {
      conflicts.index(conflict as SyncRow);
    }
    return conflicts;
  }

  losersOf(table: TableName, rowId: string): SyncRow[] {
    return this.of(table, rowId).map(lostIn);
  }

  openOver(table: TableName, rowId: string): SyncRow[] {
    return live(this.of(table, rowId));
  }

  holding(table: TableName, version: SyncRow): SyncRow | undefined {
    const name = versionOf(version);
    return this.of(table, version.id).find((conflict) => versionOf(lostIn(conflict)) === name);
  }

  keep(table: TableName, lost: SyncRow, fields: string[] | null): void {
    // After a restore, one version can lose again, and in other fields.
    const id = derivedId('conflict', table, lost.id, versionOf(lost), ...(fields ?? []));
    if (this.books.peek('conflicts', id)) return;
    this.add({
      id,
      updated_at: this.books.now,
      deleted_at: null,
      rev: ORIGIN_REV,
      revs: [],
      table,
      row_id: lost.id,
      lost,
      fields,
      ...this.books.serverFields('conflicts'),
    });
  }

  /** What lost leaves nothing to decide once somebody who saw it has edited it. */
  settleBy(table: TableName, edit: SyncRow, base: SyncRow | undefined): void {
    // Its further ancestors include those that lost to them, which its author never saw.
    const [parent] = edit.revs;
    for (const conflict of this.openOver(table, edit.id)) {
      const [lost, fields] = [lostIn(conflict), conflict.fields as string[] | null];
      const replaced =
        base && versionOf(base) === parent
          ? differingGroups(table, base, edit).filter((group) => !differIn(group, base, lost))
          : [];
      const left = fields?.filter((field) => !replaced.flat().includes(field));
      if (left ? left.length === 0 : versionOf(lost) === parent) {
        this.books.put('conflicts', { ...conflict, deleted_at: this.books.now });
      } else if (left?.length !== fields?.length) {
        this.books.put('conflicts', { ...conflict, fields: left });
      }
    }
  }

  /** A device may dismiss a conflict, undo that, or return one that a backup lacked. */
  receive(pushed: SyncRow): SyncRow | undefined {
    const stored = this.books.peek('conflicts', pushed.id);
    if (!stored) return this.add(pushed);
    const dismisses = isLive(stored) && !isLive(pushed) && !stored.revs.includes(versionOf(pushed));
    if (!dismisses && !pushed.revs.includes(versionOf(stored))) {
      return versionOf(stored) === versionOf(pushed) ? stored : undefined;
    }
    const { deleted_at, rev, revs } = pushed;
    const updated_at = toInstant(Math.max(stampOf(pushed), stampOf(stored)));
    return this.add({ ...stored, deleted_at, updated_at, rev, revs });
  }

  private add(conflict: SyncRow): SyncRow {
    this.books.put('conflicts', conflict);
    this.index(conflict);
    return conflict;
  }

  private index(conflict: SyncRow): void {
    if (!isWellFormed(conflict)) return;
    const key = `${conflict.table}/${conflict.row_id}`;
    this.idsByRow.set(key, (this.idsByRow.get(key) ?? new Set<string>()).add(conflict.id));
  }

  private of(table: TableName, rowId: string): SyncRow[] {
    const ids = this.idsByRow.get(`${table}/${rowId}`) ?? [];
    return [...ids].flatMap((id) => this.books.peek('conflicts', id) ?? []);
  }
}
