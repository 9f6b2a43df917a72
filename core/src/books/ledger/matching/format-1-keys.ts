// A converted line has the amount and the day that the user last gave its entry. Where they changed
// those, only format 1's key can tell that a file which is imported again lists the same line.
import { addDays, derivedId, isWithin, nameKey } from '../../../model';
import type { Line, Match, OpenImport } from '../types';

/** How far past the converted lines' days an edit is looked for. Each key costs a hash. */
const MARGIN_DAYS = 45;

/** Pairs each converted line that has no match yet with the new line that has its key. */
export function byFormat1Key(imports: readonly OpenImport[], matches: readonly Match[]) {
  const pairs: [converted: Line, line: Line][] = [];
  const current = imports.filter(({ row }) => !row.converted);
  if (current.length === imports.length) return pairs;
  const matched = new Set(matches.flatMap(({ left, right }) => [left, right]));

  for (const { row, period, lines } of imports.filter(({ row }) => row.converted)) {
    const wanted = new Map(
      lines.filter((line) => !matched.has(line)).map((line) => [line.key, line]),
    );
    const days = { from: addDays(period.from, -MARGIN_DAYS), to: addDays(period.to, MARGIN_DAYS) };

    for (const later of wanted.size > 0 ? current : []) {
      const occurrences = new Map<string, number>();
      for (const line of later.lines.filter(({ date }) => isWithin(date, days))) {
        const cause = [line.date, line.cents, nameKey(line.text)].join(' ');
        const occurrence = (occurrences.get(cause) ?? 0) + 1;
        occurrences.set(cause, occurrence);
        if (matched.has(line)) continue;

        const key = derivedId('statement', nameKey(row.account), cause, occurrence, 'row');
        const converted = wanted.get(key);
        if (converted && wanted.delete(key)) pairs.push([converted, line]);
      }
    }
  }
  return pairs;
}
