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
  NO_ROW_YET,
  unpack,
  type Account,
  type HeldLine,
  type Import,
  type Period,
  type StoredLine,
} from '../../model';

/** A line's id is this many characters of its account's id, followed by the line's key. */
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

type Home = Pick<Line, 'account' | 'import'>;

/** Copies field by field, which takes a fifth of the time that a spread does. */
const lineOf = (stored: StoredLine, id: string, home: Home, converted = false): Line => ({
  id,
  account: home.account,
  import: home.import,
  converted,
  copies: NONE,
  day: dayNumber(stored.date),
  key: stored.key,
  date: stored.date,
  cents: stored.cents,
  fee_cents: stored.fee_cents,
  tax_cents: stored.tax_cents,
  text: stored.text,
  memo: stored.memo,
  customer: stored.customer,
  type: stored.type,
  label: stored.label,
  bank_id: stored.bank_id,
  check_number: stored.check_number,
  balance_cents: stored.balance_cents,
  pending: stored.pending,
  tool_category: stored.tool_category,
  tool_business_pct: stored.tool_business_pct,
  name: stored.name,
  reads_as: stored.reads_as,
});

function linesOf(parts: readonly Import[], held: readonly HeldLine[], home: Home): Line[] {
  const { account_id, processor } = home.import;
  const prefix = account_id.slice(0, ID_PREFIX_LENGTH);
  const lines = held.map((line) =>
    lineOf({ ...UNKNOWN_TO_FORMAT_1, ...line }, line.id, home, !line.released),
  );

  for (const stored of parts.flatMap((part) =>
    part.lines ? unpack<StoredLine>(part.lines) : [],
  )) {
    const line = lineOf(stored, prefix + stored.key, home);
    if (line.cents !== 0) lines.push(line);
    if (line.fee_cents !== 0)
      lines.push(feeOn(line, line.fee_cents, processor ?? home.account.name));
  }
  return lines;
}

function periodOf(lines: readonly Line[]): Period {
  const days = [...new Set(lines.map(({ date }) => date))].sort();
  return { from: days[0] ?? '', to: days[days.length - 1] ?? '', stated: false };
}

const keysOf = ({ lines }: OpenImport) => lines.map(({ key }) => key).join();

/** Sorts imports by their content, so that the order of importing matters only for equal files. */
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
    const lines = linesOf(parts.get(row.id) ?? NONE, held.get(row.id) ?? NONE, {
      account,
      import: row,
    });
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
