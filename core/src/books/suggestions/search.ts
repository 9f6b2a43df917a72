import { totalOf, type ReviewGroup } from './groups';
import { foldText, type Client } from '../../model';
import { searchEntries } from '../search';

/** The groups whose name has the text, and of the others only the rows that it finds. */
export function searchGroups(
  groups: readonly ReviewGroup[],
  clients: readonly Client[],
  query: string,
): ReviewGroup[] {
  const waiting = groups.flatMap(({ rows }) => rows);
  const found = new Set(searchEntries(waiting, clients, query));
  const wanted = foldText(query.trim());

  return groups.flatMap((group): ReviewGroup | [] => {
    if (foldText(group.name).includes(wanted)) return group;
    const [first, ...others] = group.rows.filter((row) => found.has(row));
    if (!first) return [];
    const rows: ReviewGroup['rows'] = [first, ...others];
    // A rule made from some of a vendor's rows would file the hidden ones too.
    const vendor = rows.length === group.rows.length ? group.vendor : null;
    return { ...group, rows, vendor, total_cents: totalOf(rows) };
  });
}
