import { checkRow, isLive, isUndone, type TableName } from '../../model';
import { differIn, differingGroups, editedFields, overlap, withFields } from '../field-groups';
import type { SyncRow } from '../wire';

export interface Rivals {
  table: TableName;
  /** The version that both were made from. */
  base: SyncRow;
  stored: SyncRow;
  pushed: SyncRow;
  pushedWins: boolean;
}

interface Merged {
  /** What stands. Its rev and stamp are still those of one rival. */
  content: SyncRow;
  /** The fields that both changed, in which the winner's values stand. */
  contested: string[];
}

/** Gives nothing where only one whole version can stand. */
export function mergeFields(rivals: Rivals): Merged | undefined {
  const { table, base, stored, pushed, pushedWins } = rivals;
  if (isLive(stored) !== isLive(pushed)) return mergeWithDelete(rivals);

  const disputed = editedFields(table, stored, pushed);
  const [storedChange, pushedChange] = [weigher(table, base, stored), weigher(table, base, pushed)];
  const contested: string[] = [];
  const taken = differingGroups(table, stored, pushed).filter((group) => {
    const [ofStored, ofPushed] = [storedChange(group), pushedChange(group)];
    if (Math.min(ofStored, ofPushed) < EDITED || !overlap(group, disputed)) {
      return ofPushed > ofStored;
    }
    // Between two deleted versions there is nothing to choose.
    if (isLive(stored)) contested.push(...group);
    return pushedWins;
  });
  const content = withFields(stored, taken.flat(), pushed);
  return typeof checkRow(table, content) === 'string' ? undefined : { content, contested };
}

const [UNCHANGED, WORKED_OUT, EDITED] = [0, 1, 2];

/** Tells how a version changed some fields. A user's edit outweighs what was only worked out. */
function weigher(table: TableName, base: SyncRow, version: SyncRow) {
  const edited = editedFields(table, base, version);
  return (fields: readonly string[]) => {
    if (overlap(fields, edited)) return EDITED;
    return differIn(fields, base, version) ? WORKED_OUT : UNCHANGED;
  };
}

/** A delete, or a return from the trash, stands only against a save that changed nothing. */
function mergeWithDelete({ table, base, stored, pushed }: Rivals): Merged | undefined {
  const isIdle = (version: SyncRow) =>
    (isUndone(base) && isUndone(version)) || editedFields(table, base, version).length === 0;
  if (isIdle(stored)) return { content: pushed, contested: [] };
  return isIdle(pushed) ? { content: stored, contested: [] } : undefined;
}
