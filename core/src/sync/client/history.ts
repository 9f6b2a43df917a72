// What a row's history shows, and what restoring a version saves.
import type { BooksStore } from './books-store';
import { takeFields } from './take-fields';
import { isLive, type Changes, type TableName } from '../../model';
import { differingGroups, editedFields, fieldRulesOf, overlap } from '../field-groups';
import { byVersion, isMerge, NO_ROW_REV, stampOf } from '../version';
import type { SyncRow } from '../wire';

export interface HistoryEvent {
  version: SyncRow;
  /** `earliest` is a version whose parent is no longer kept. */
  kind: 'created' | 'earliest' | 'edited' | 'merged' | 'deleted' | 'restored';
  /** The version that it was made from, and the fields that it changed in that. */
  parent?: SyncRow;
  changed: string[];
}

/** Newest first. A save that changed nothing is left out. */
export function historyOf(table: TableName, versions: readonly SyncRow[]): HistoryEvent[] {
  const known = byVersion(versions);
  return [...known.values()]
    .sort((a, b) => stampOf(b) - stampOf(a))
    .map((version) => eventOf(table, version, known))
    .filter(({ kind, changed }) => kind !== 'edited' || changed.length > 0);
}

function eventOf(table: TableName, version: SyncRow, known: Map<string, SyncRow>): HistoryEvent {
  if (isMerge(version))
    return { version: { ...version, device: null }, kind: 'merged', changed: [] };
  const parent = version.revs
    .map((rev) => known.get(rev))
    .find((ancestor) => ancestor && ancestor !== version);
  if (!parent) {
    const isFirst = version.revs.length === 0 || version.revs.includes(NO_ROW_REV);
    return { version, kind: isFirst ? 'created' : 'earliest', changed: [] };
  }
  const changed = editedFields(table, parent, version).filter((field) => field !== 'deleted_at');
  if (isLive(version) === isLive(parent)) return { version, kind: 'edited', parent, changed };
  return { version, kind: isLive(version) ? 'restored' : 'deleted', parent, changed };
}

/** The edit that brings back an earlier version, unless that would change nothing. */
export function restoreVersion(
  store: Pick<BooksStore, 'find'>,
  table: TableName,
  version: SyncRow,
): Changes | undefined {
  const current = store.find(table, version.id) as SyncRow | undefined;
  if (!current || !isLive(version)) return undefined;
  const edited = editedFields(table, current, version);
  const fields = differingGroups(table, current, version)
    .filter((group) => overlap(group, edited) && !overlap(group, fieldRulesOf(table).notRestored))
    .flat();
  return fields.length > 0 ? takeFields(store, table, current, fields, version) : undefined;
}
