// What the conflict screen shows, and what its two buttons save.
import type { BooksStore } from './books-store';
import { takeFields } from './take-fields';
import {
  combineChanges,
  isLive,
  isTableName,
  live,
  type Changes,
  type Conflict,
  type TableName,
} from '../../model';
import { differingGroups, editedFields, overlap } from '../field-groups';
import { sameContent, stampOf } from '../version';
import type { SyncRow } from '../wire';

type Store = Pick<BooksStore, 'rows' | 'find'>;

export interface OpenConflict {
  conflict: Conflict;
  table: TableName;
  current: SyncRow;
  lost: SyncRow;
  /** The fields that the choice decides. */
  contested: string[];
}

/** The conflict, if it leaves something to decide. */
export function openConflict(store: Store, conflict: Conflict): OpenConflict | undefined {
  const { table, row_id, fields } = conflict;
  if (!isTableName(table)) return undefined;
  const current = store.find(table, row_id) as SyncRow | undefined;
  const lost = conflict.lost as SyncRow;
  if (!current || (fields ? !isLive(current) : sameContent(current, lost))) return undefined;

  const disputed = editedFields(table, current, lost).filter(
    (field) => fields?.includes(field) ?? true,
  );
  if (disputed.length === 0) return undefined;
  const contested = differingGroups(table, current, lost)
    .filter((group) => !fields || overlap(group, disputed))
    .flat();
  return { conflict, table, current, lost, contested };
}

/** Newest first. */
export const openConflicts = (store: Store): OpenConflict[] =>
  live(store.rows('conflicts'))
    .flatMap((conflict) => openConflict(store, conflict) ?? [])
    .sort((a, b) => stampOf(b.conflict) - stampOf(a.conflict));

export type Side = 'current' | 'lost';

/** Only the contested fields change, so what either side changed besides still stands. */
export function keepVersion(store: Store, open: OpenConflict, side: Side, now: string): Changes {
  const { conflict, table, current, lost, contested } = open;
  return combineChanges(takeFields(store, table, current, side === 'lost' ? contested : [], lost), {
    conflicts: [{ ...conflict, deleted_at: now }],
  });
}
