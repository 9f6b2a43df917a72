import { expect } from 'vitest';

import { live } from '@bookkeeping/core/model';

/**
 * Records who saw what, by each version's unique note. It knows nothing of revs, so it cannot share
 * a mistake with the merge.
 */
export class Witness {
  private readonly versions = new Map<
    string,
    { id: string; isDelete: boolean; saw: Set<string> }
  >();
  private readonly excused = new Set<string>();
  private wasRestored = false;

  saved({ id, note, deleted_at }, ...replaced: { note: string }[]) {
    const saw = replaced.flatMap((row) => [row.note, ...(this.versions.get(row.note)?.saw ?? [])]);
    this.versions.set(note, { id, isDelete: Boolean(deleted_at), saw: new Set(saw) });
  }

  givenUp(note: string) {
    this.excused.add(note);
  }

  /** A restore may lose only what neither the backup nor a device holds. */
  restored(held: Set<string>) {
    this.wasRestored = true;
    for (const note of this.versions.keys()) if (!held.has(note)) this.excused.add(note);
  }

  check({ entries, conflicts }) {
    const kept = live(conflicts)
      .map(({ lost }) => lost.note)
      .filter((note) => this.versions.has(note));
    const present = new Set([...entries.map(({ note }) => note), ...kept]);

    const missing = [...this.versions.keys()].filter(
      (note) =>
        !present.has(note) &&
        !this.excused.has(note) &&
        !this.isReplaced(note) &&
        !this.isOneOfTwoDeletes(note),
    );
    expect(missing, 'saved versions that were lost').toEqual([]);

    // A restore can bring back a conflict whose loser has since been edited.
    const unfounded = kept.filter(
      (note) => this.rivalsOf(note).length === 0 || (!this.wasRestored && this.isReplaced(note)),
    );
    expect(unfounded, 'false conflicts').toEqual([]);
  }

  private isReplaced(note: string) {
    return [...this.versions.values()].some(({ saw }) => saw.has(note));
  }

  private isOneOfTwoDeletes(note: string) {
    return this.versions.get(note).isDelete && this.rivalsOf(note).some(({ isDelete }) => isDelete);
  }

  /** The versions of the same row that were made without knowing of this one, and the reverse. */
  private rivalsOf(note: string) {
    const { id, saw } = this.versions.get(note);
    return [...this.versions]
      .filter(
        ([other, rival]) =>
          other !== note && rival.id === id && !saw.has(other) && !rival.saw.has(note),
      )
      .map(([, rival]) => rival);
  }
}
