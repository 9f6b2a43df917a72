// What earlier imports tell about the next one.
import { isLive, live, type Books, type Import } from '../../model';
import { isProcessor, type Mapping, type StatementFile } from '../statement';
import { accountKey } from './movements';

const latestFirst = (imports: readonly Import[]) =>
  live(imports).sort((a, b) => b.imported_at.localeCompare(a.imported_at));

export const accountNames = (imports: readonly Import[]) => [
  ...new Set(latestFirst(imports).map(({ account }) => account)),
];

/** A repeated row is only known within its account, so a familiar file gets its earlier name. */
export function suggestedAccount(imports: readonly Import[], file: StatementFile): string {
  const { source } = file.mapping;
  const earlier = latestFirst(imports).find(({ layout }) => layout === file.layout);
  const plain = isProcessor(source) ? source : source === 'card' ? 'Credit card' : 'Checking';
  return file.account ?? earlier?.account ?? plain;
}

/** How this account's last file with the same columns was read. */
export const rememberedMapping = (
  imports: readonly Import[],
  file: StatementFile,
  account: string,
): Mapping | undefined =>
  latestFirst(imports).find(
    (earlier) =>
      earlier.layout === file.layout && accountKey(earlier.account) === accountKey(account),
  )?.mapping;

/** The imports that can be undone, the latest first, each with how many entries it holds. */
export function pastImports({ imports, entries }: Books<'imports' | 'entries'>) {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    const id = isLive(entry) && entry.origin?.import_id;
    if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return latestFirst(imports).map((statement) => ({
    statement,
    count: counts.get(statement.id) ?? 0,
  }));
}
