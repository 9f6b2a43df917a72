import { byId, isLive, type Books, type Changes, type Entry } from '../model';
import { descending, newestFirst } from './listing';

export const trashEntries = (entries: readonly Entry[], now: string): Changes => ({
  entries: entries.map((entry) => ({ ...entry, deleted_at: now })),
});

export const restoreEntries = (entries: readonly Entry[]): Changes => ({
  entries: entries.map((entry) => ({ ...entry, deleted_at: null })),
});

/** The deleted entries that can be restored, the last one deleted first. */
export const listTrash = ({ entries }: Books<'entries'>): Entry[] =>
  newestFirst(entries.filter((entry) => !isLive(entry))).sort((a, b) =>
    descending(a.deleted_at ?? '', b.deleted_at ?? ''),
  );

/** Undoes a change: puts entries back as they were `before`, on top of their current versions. */
export function revertEntries(before: readonly Entry[], { entries }: Books<'entries'>): Changes {
  const current = byId(entries);
  return {
    entries: before.map((entry) => {
      const { rev, revs } = current.get(entry.id) ?? entry;
      return { ...entry, rev, revs };
    }),
  };
}
