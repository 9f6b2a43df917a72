// How the versions of one row are named and compared.
import { dequal } from 'dequal/lite';

import { MAX_ANCESTORS } from '../model';
import type { SyncRow } from './wire';

/** Starts the rev of a version that the server made out of two. */
export const MERGE_PREFIX = 'merge-';

/** Among ancestors, it stands for the time before the row was made. */
export const NO_ROW_REV = '@0';

/** Fields that say when and where a version was made, and not what it holds. */
const BOOKKEEPING = new Set(['id', 'updated_at', 'rev', 'revs', 'user_id', 'created_at', 'device']);

export const stampOf = (row: { updated_at: string }) => Date.parse(row.updated_at);

export const toInstant = (epochMs: number) => new Date(epochMs).toISOString();

/** A script's row has no rev. Its stamp names it, since a row's stamps only rise. */
export const versionOf = (row: SyncRow) => row.rev ?? `@${stampOf(row)}`;

export const byVersion = (versions: readonly SyncRow[]) =>
  new Map(versions.map((version) => [versionOf(version), version]));

export const isMerge = (row: SyncRow) => versionOf(row).startsWith(MERGE_PREFIX);

/** A version and its ancestors, newest first. */
export const lineageOf = (row: SyncRow) => [versionOf(row), ...row.revs];

export const ancestorList = (...lists: string[][]) =>
  [...new Set(Array<string>().concat(...lists))].slice(0, MAX_ANCESTORS);

// A script may write an empty text or list where a form writes null.
const orNull = (value: unknown) =>
  value === '' || (Array.isArray(value) && value.length === 0) ? null : (value ?? null);

export function sameValue(field: string, a: unknown, b: unknown): boolean {
  if (a === b) return true;
  return field === 'deleted_at' ? !a === !b : dequal(orNull(a), orNull(b));
}

export const differingFields = (a: object, b: object): string[] =>
  Object.keys({ ...a, ...b }).filter(
    (field) =>
      !BOOKKEEPING.has(field) && !sameValue(field, Reflect.get(a, field), Reflect.get(b, field)),
  );

/** Between two deleted versions there is nothing to choose, whatever they hold. */
export const sameContent = (a: SyncRow, b: SyncRow) =>
  Boolean(a.deleted_at && b.deleted_at) || differingFields(a, b).length === 0;
