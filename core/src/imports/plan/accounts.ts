// What earlier imports tell about the next one.
import { live, type Books, type Import } from '../../model';
import { isProcessor, mappingProblem, type Mapping, type StatementFile } from '../statement';
import { accountKey, entriesByImport } from './movements';

const latestFirst = (imports: readonly Import[]) =>
  live(imports).sort((a, b) => b.imported_at.localeCompare(a.imported_at));

export const accountNames = (imports: readonly Import[]) => [
  ...new Set(latestFirst(imports).map(({ account }) => account)),
];

/**
 * A familiar file gets its earlier name, and with it the way that it was read. Many banks and cards
 * share a layout, so a file that is surely of another kind gets a name of its own, after
 * `source`, the kind that the user says it is.
 */
export function suggestedAccount(
  imports: readonly Import[],
  file: StatementFile,
  source = file.mapping.source,
): string {
  const sameLayout = latestFirst(imports).filter(({ layout }) => layout === file.layout);
  const isUnsure = file.doubts.flip_signs ?? mappingProblem(file, file.mapping);
  const earlier =
    sameLayout.find(({ mapping }) => mapping.source === file.mapping.source) ??
    (isUnsure ? sameLayout[0] : undefined);
  const plain = isProcessor(source) ? source : source === 'card' ? 'Credit card' : 'Checking';

  const taken = new Set(accountNames(imports).map(accountKey));
  let unused = plain;
  for (let count = 2; taken.has(accountKey(unused)); count++) unused = `${plain} ${count}`;
  return file.account ?? earlier?.account ?? unused;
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
  const entriesOf = entriesByImport(live(entries));
  return latestFirst(imports).map((statement) => ({
    statement,
    count: entriesOf.get(statement.id)?.length ?? 0,
  }));
}
