// The facts, made ready for matching: each account's imports, with their lines unpacked.
import { Forest } from './forest';
import { dayNumber, feeOn, NONE } from './sides';
import type { Line, OpenImport } from './types';
import {
  accountSchema,
  ascending,
  byId,
  groupBy,
  live,
  type Account,
  type HeldLine,
  type Import,
  type Period,
  type StoredLine,
} from '../../model';
import { unpack } from '../../sync/packing';
import { NO_ROW_YET } from '../../sync/version';

/** An account's id up to here, and then a line's key, make the line's id. */
const ID_PREFIX_LENGTH = 19;

const UNKNOWN_TO_FORMAT_1: Omit<StoredLine, keyof HeldLine> = {
  fee_cents: 0,
  tax_cents: 0,
  memo: '',
  customer: '',
  type: '',
  bank_id: '',
  check_number: '',
  balance_cents: null,
  pending: false,
  tool_category: '',
  tool_business_pct: null,
};

const accountNamedBy = ({
  account_id: id,
  account: name,
  account_kind: kind,
}: Import): Account => ({
  ...accountSchema.parse({ ...NO_ROW_YET, id, name }),
  kind,
});

/** Gives the account that an import belongs to today, after any merging. */
function accountFinder(accounts: readonly Account[], imports: readonly Import[]) {
  const known = byId(live(accounts));
  for (const row of imports) {
    if (!known.has(row.account_id)) known.set(row.account_id, accountNamedBy(row));
  }
  // Two devices can merge two accounts into each other, so the order must not be their arrival's.
  const merged = new Forest<string>();
  for (const id of [...known.keys()].sort()) {
    const into = known.get(id)?.merged_into;
    if (into && known.has(into)) merged.join(id, into);
  }
  return ({ account_id }: Import) => known.get(merged.rootOf(account_id)) as Account;
}

function linesOf(
  parts: readonly Import[],
  held: readonly HeldLine[],
  row: Import,
  account: Account,
) {
  const lines: Line[] = [];
  function add(stored: StoredLine, id: string, converted = false) {
    const day = dayNumber(stored.date);
    const line = Object.assign(stored, { id, day, account, import: row, converted, copies: NONE });
    if (line.cents !== 0) lines.push(line);
    if (line.fee_cents !== 0)
      lines.push(feeOn(line, line.fee_cents, row.processor ?? account.name));
  }

  const prefix = row.account_id.slice(0, ID_PREFIX_LENGTH);
  for (const part of parts) {
    if (part.lines)
      for (const stored of unpack<StoredLine>(part.lines)) add(stored, prefix + stored.key);
  }
  for (const line of held) add({ ...UNKNOWN_TO_FORMAT_1, ...line }, line.id, !line.released);
  return lines;
}

function periodOf(lines: readonly Line[]): Period {
  const days = [...new Set(lines.map(({ date }) => date))].sort();
  return { from: days[0] ?? '', to: days[days.length - 1] ?? '', stated: false };
}

const keysOf = ({ lines }: OpenImport) => lines.map(({ key }) => key).join();

/** By what they hold, so that the order of importing decides only between files that are alike. */
const latestFirst = (a: OpenImport, b: OpenImport) =>
  ascending(b.period.to, a.period.to) ||
  Number(a.row.converted) - Number(b.row.converted) ||
  a.pendingIds.size - b.pendingIds.size ||
  b.lines.length - a.lines.length ||
  ascending(a.row.layout, b.row.layout) ||
  ascending(keysOf(a), keysOf(b)) ||
  ascending(b.row.imported_at, a.row.imported_at) ||
  ascending(a.row.id, b.row.id);

/** A line that several imports list is the latest one's, unless it is pending only there. */
function sharingLines(imports: OpenImport[]): OpenImport[] {
  if (imports.length === 1) return imports;
  const shared = new Map<string, Line>();
  for (const { lines } of imports) {
    for (const line of lines) {
      const known = shared.get(line.id);
      if (!known || (known.pending && !line.pending)) shared.set(line.id, line);
    }
  }
  return imports.map((one) => ({
    ...one,
    lines: one.lines.map(({ id }) => shared.get(id) as Line),
  }));
}

/** Each account's live imports, the latest first. */
export function openImports(
  accounts: readonly Account[],
  imports: readonly Import[],
  heldLines: readonly HeldLine[],
): Map<Account, OpenImport[]> {
  const rows = live(imports).sort((a, b) => ascending(b.imported_at, a.imported_at));
  const accountOf = accountFinder(accounts, rows);
  const parts = groupBy(rows, ({ id, part_of }) => part_of ?? id);
  const held = groupBy(heldLines, ({ import_id }) => import_id);

  const opened = rows.flatMap((stored): OpenImport[] => {
    const row = { ...stored, lines: null };
    const account = accountOf(row);
    const lines = linesOf(parts.get(row.id) ?? NONE, held.get(row.id) ?? NONE, row, account);
    if (lines.length === 0) return [];
    const pendingIds = new Set(lines.filter(({ pending }) => pending).map(({ id }) => id));
    return [{ row, account, lines, pendingIds, period: row.period ?? periodOf(lines) }];
  });
  return new Map(
    [...groupBy(opened, ({ account }) => account)]
      .sort(([a], [b]) => ascending(a.id, b.id))
      .map(([account, own]) => [account, sharingLines(own.sort(latestFirst))]),
  );
}
