// Turns drafts into pending versions, each of which names the version that it was made against.
import {
  checkRow,
  isUndone,
  MAX_ANCESTORS,
  NO_ROW_YET,
  ORIGIN_REV,
  sumOf,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Changes,
  type Pace,
  type TableName,
} from '../../model';
import { differingGroups, withFields } from '../field-groups';
import { PLANNING_SHARE, type Plan } from './journal';
import type { Operation, Pending } from './local-state';
import { withUnknownKeys } from './unknown-keys';
import { ancestorList, lineageOf, NO_ROW_REV, stampOf, toInstant, versionOf } from '../version';
import type { SyncRow } from '../wire';

/** The tab or app that is saving. */
export interface Author {
  nowMs: number;
  newRev(): string;
  made(rev: string): boolean;
  /** For each edit made here, the version that it was made from. */
  builtOn: Map<string, SyncRow>;
}

type AnyDraft = Partial<SyncRow> & { id: string };

const DRAFTS_PER_STEP = 500;

export const planSave =
  (changes: Changes, author: Author, pace?: Pace): Plan =>
  async (state, position) => {
    const now = toInstant(author.nowMs);
    const total = sumOf(TABLE_NAMES, (table) => changes[table]?.length ?? 0);
    const operations: Operation[] = [];
    let done = 0;

    for (const table of TABLE_NAMES) {
      const { confirmed, outbox } = state.table(table);
      const queued = new Map<string, Pending[]>();

      for (const draft of (changes[table] ?? []) as readonly AnyDraft[]) {
        if (++done % DRAFTS_PER_STEP === 0) await pace?.((PLANNING_SHARE * done) / total);
        const versions = queued.get(draft.id) ?? outbox.get(draft.id) ?? [];
        const last = versions.at(-1);
        const onServer = confirmed.get(draft.id);
        const current = last?.row ?? onServer;
        if (draft.create_only && current && !isUndone(current)) continue;

        const { parent, edit } = placeOf(table, draft, current, author);
        const replacesLast = last !== undefined && parent === last.row && !isSharedStart(last);
        const neverSent = replacesLast && last.savedAt > state.progress.sentThrough;
        const row = contentOf(table, edit, current, {
          updated_at:
            parent && stampOf(parent) >= author.nowMs ? toInstant(stampOf(parent) + 1) : now,
          rev: draft.create_only && !current ? ORIGIN_REV : author.newRev(),
          revs: parent
            ? ancestors(neverSent ? parent.revs : rootedLineage(parent, onServer), onServer)
            : [],
        });
        if (parent) author.builtOn.set(versionOf(row), parent);
        const others = replacesLast ? versions.slice(0, -1) : versions;
        queued.set(draft.id, [...others, { row, savedAt: position + 1 }]);
      }
      operations.push({ op: 'queue', table, items: [...queued] });
    }
    return operations;
  };

/**
 * The version that a draft replaces, and with what. If somebody else has saved since the draft was
 * opened, it replaces the opened version, and the server merges the two.
 */
function placeOf(
  table: TableName,
  draft: AnyDraft,
  current: SyncRow | undefined,
  author: Author,
): { parent?: SyncRow; edit: AnyDraft } {
  if (!current || draft.create_only || !draft.updated_at || !draft.revs) {
    return { parent: current, edit: draft };
  }
  const edit = draft as SyncRow;
  if (edit.updated_at === NO_ROW_YET.updated_at) {
    return { parent: current.deleted_at || author.made(versionOf(current)) ? current : edit, edit };
  }

  let opened: SyncRow | undefined = current;
  while (opened && versionOf(opened) !== versionOf(edit)) {
    opened = author.builtOn.get(versionOf(opened));
  }
  if (!opened || opened === current) return { parent: opened ?? edit, edit };

  // Only this tab has saved since, so what the draft changed is laid over those saves.
  const whole = { ...opened, ...edit };
  const changed = ['deleted_at', ...differingGroups(table, opened, whole).flat()];
  return { parent: current, edit: withFields(current, changed, whole) };
}

/** Other devices may make and edit the same row, so it goes up as their common ancestor. */
const isSharedStart = ({ row, reason }: Pending) => row.rev === ORIGIN_REV && !reason;

/** The server may never get a first version, and must still learn that nothing came before it. */
const rootedLineage = (parent: SyncRow, onServer: SyncRow | undefined) =>
  parent.revs.length === 0 && parent.rev !== onServer?.rev
    ? [versionOf(parent), NO_ROW_REV]
    : lineageOf(parent);

/** However many edits fail to go up, the list still names the version that the server has. */
function ancestors(lineage: string[], onServer: SyncRow | undefined): string[] {
  const revs = ancestorList(lineage);
  const base = onServer && versionOf(onServer);
  const fellOff = base !== undefined && lineage.includes(base) && !revs.includes(base);
  return fellOff ? [...revs.slice(0, MAX_ANCESTORS - 1), base] : revs;
}

/** Fields that the draft leaves out stay as they are, those of a newer release included. */
function contentOf(
  table: TableName,
  draft: AnyDraft,
  current: SyncRow | undefined,
  version: Pick<SyncRow, 'updated_at' | 'rev' | 'revs'>,
): SyncRow {
  const startsAfresh = current?.deleted_at && (!draft.updated_at || isUndone(current));
  const base = startsAfresh ? undefined : current;
  const checked = checkRow(table, { ...base, ...draft, ...version });
  if (typeof checked === 'string') throw new Error(checked);
  return base ? withUnknownKeys(TABLE_SCHEMAS[table].shape, base, checked) : checked;
}
