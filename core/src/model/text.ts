const NOT_ASCII = /[^ -~]/;

/** Text with its case and accents removed, for searching and matching. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  return NOT_ASCII.test(lower) ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : lower;
}

/** A name without case, accents or extra spaces. */
export const nameKey = (name: string) =>
  foldText(name)
    .trim()
    .replace(/\s\s+|[^\S ]/g, ' ');

/** Orders ids and days. `localeCompare` is far slower, and differs between devices. */
export const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Orders names as people do, whatever their case and accents. */
export const alphabetically = (a: string, b: string) => ascending(foldText(a), foldText(b));

export const formatCount = (count: number) => count.toLocaleString('en-US');

/** "1 trip", "1,200 trips" */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export const countEntries = (count: number) => countOf(count, 'entry', 'entries');
