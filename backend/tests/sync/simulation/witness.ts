import { expect } from 'vitest';

import { live } from '@bookkeeping/core/model';

/** The fields of an entry that histories change. Each change writes a value that no other does. */
export const WATCHED = ['note', 'vendor', 'items'];

export const contentOf = (row) => [row.id, ...WATCHED.map((field) => row[field])].join();

export const VALUE = /value \d+\./g;

/**
 * Records who saw which value of each field. It knows nothing of revs, so it cannot share a mistake
 * with the merge.
 */
export class Witness {
  private readonly values = new Map<string, { id: string; field: string; saw: Set<string> }>();
  private readonly excused = new Set<string>();
  private readonly everDeleted = new Set<string>();
  private readonly deletedTwice = new Set<string>();
  private readonly inDeletedVersions = new Set<string>();
  /** Each deleted version, by a value that no earlier version has. */
  private readonly deletions = new Map();
  private readonly editsOf = new Map<string, boolean[]>();
  private readonly withUnknownAncestor = new Set<string>();
  private wasRestored = false;

  saved(row, opened, fields: string[], wasOpenedUnsent: boolean) {
    // Two tabs can both edit a version that the server never gets, and it cannot merge from that.
    const edits = [...(this.editsOf.get(contentOf(opened)) ?? []), wasOpenedUnsent];
    this.editsOf.set(contentOf(opened), edits);
    if (edits.length > 1 && edits.includes(true)) this.withUnknownAncestor.add(row.id);

    for (const field of fields) {
      const saw = new Set([opened[field], ...(this.values.get(opened[field])?.saw ?? [])]);
      this.values.set(row[field], { id: row.id, field, saw });
    }
    if (!row.deleted_at) return;
    this.deletions.set(row[fields[0]], row);
    // Between two deleted versions nothing is kept as a conflict.
    if (this.everDeleted.has(row.id)) this.deletedTwice.add(row.id);
    this.everDeleted.add(row.id);
    for (const field of WATCHED) this.inDeletedVersions.add(row[field]);
  }

  /** A row that is made again, on a device that holds its deletion, starts empty. */
  madeAnew(id: string, isOnDisk: (value: string) => boolean) {
    for (const [value, deleted] of this.deletions) {
      if (deleted.id === id && isOnDisk(value)) this.givenUp(deleted, WATCHED);
    }
  }

  givenUp(lost, fields: string[]) {
    for (const field of fields) this.excused.add(lost[field]);
  }

  /** A restore may lose only what neither the backup nor a device holds. */
  restored(held: Set<string>) {
    this.wasRestored = true;
    for (const value of this.values.keys()) if (!held.has(value)) this.excused.add(value);
  }

  check({ entries, conflicts }) {
    const open = live(conflicts).filter(({ lost }) => lost.type === 'expense');
    const present = new Set([
      ...entries.flatMap((entry) => WATCHED.map((field) => entry[field])),
      ...open.flatMap(({ lost, fields }) => (fields ?? WATCHED).map((field) => lost[field])),
    ]);
    const missing = [...this.values].filter(
      ([value, { id }]) =>
        !present.has(value) &&
        !this.excused.has(value) &&
        !this.isReplaced(value) &&
        !(this.deletedTwice.has(id) && this.inDeletedVersions.has(value)),
    );
    expect(missing, 'changes to a field that were lost').toEqual([]);

    // A restore takes away ancestors, and can bring back a conflict that was settled.
    if (this.wasRestored) return;
    const unfounded = open
      .filter(({ row_id }) => !this.withUnknownAncestor.has(row_id))
      .filter(({ row_id, lost, fields }) =>
        fields
          ? fields.some((field) => !this.hasRival(lost[field]))
          : !this.everDeleted.has(row_id),
      );
    expect(unfounded, 'false conflicts').toEqual([]);
  }

  private isReplaced(value: string) {
    return [...this.values.values()].some(({ saw }) => saw.has(value));
  }

  /** Whether the field was given another value by someone who had not seen this one, and the reverse. */
  private hasRival(value: string) {
    const { id, field, saw } = this.values.get(value) ?? {};
    return [...this.values].some(
      ([other, rival]) =>
        other !== value &&
        rival.id === id &&
        rival.field === field &&
        !saw.has(other) &&
        !rival.saw.has(value),
    );
  }
}
