// What earlier imports tell about the next one.
import { accountKey, entriesByImport, type Movement } from './movements';
import { sharedRows } from './repeats';
import {
  isProcessor,
  mappingProblem,
  OTHER_PROCESSOR,
  type Mapping,
  type StatementFile,
} from '../../../files/statements';
import { groupBy, live, type Books, type Import } from '../../../model';

const latestFirst = (imports: readonly Import[]) =>
  live(imports).sort((a, b) => b.imported_at.localeCompare(a.imported_at));

export const accountNames = (imports: readonly Import[]) => [
  ...new Set(latestFirst(imports).map(({ account }) => account)),
];

/** The account that shares the most with a file's rows, leaving out those that they contradict. */
function likeliest(
  books: Books<'imports' | 'entries'>,
  candidates: readonly Import[],
  movements: readonly Movement[],
): string | undefined {
  const accountOf = new Map(live(books.imports).map(({ id, account }) => [id, account]));
  const entriesOf = groupBy(books.entries, ({ origin }) => accountOf.get(origin?.import_id ?? ''));
  return [...new Set(candidates.map(({ account }) => account))]
    .map((account) => ({ account, shared: sharedRows(entriesOf.get(account) ?? [], movements) }))
    .filter(({ shared }) => shared >= 0)
    .sort((a, b) => b.shared - a.shared)[0]?.account;
}

/**
 * A familiar file gets its earlier name, and with it the way that it was read. Many banks and cards
 * share a layout, so a file that is surely of another kind, or lists other `movements` on the same
 * days, gets a name of its own, after `source`, the kind that the user says it is.
 */
export function suggestedAccount(
  books: Books<'imports' | 'entries'>,
  file: StatementFile,
  movements: readonly Movement[] = [],
  source = file.mapping.source,
): string {
  if (file.account) return file.account;
  const { imports } = books;
  const sameLayout = latestFirst(imports).filter(({ layout }) => layout === file.layout);
  const isUnsure = file.doubts.flip_signs ?? mappingProblem(file, file.mapping);
  const sameKind = sameLayout.filter(({ mapping }) => mapping.source === file.mapping.source);
  const earlier = likeliest(books, isUnsure ? [...sameKind, ...sameLayout] : sameKind, movements);
  // Only its real name finds a processor's payouts on a bank's statement.
  if (source === OTHER_PROCESSOR) return earlier ?? '';
  const plain = isProcessor(source) ? source : source === 'card' ? 'Credit card' : 'Checking';

  const taken = new Set(accountNames(imports).map(accountKey));
  let unused = plain;
  for (let count = 2; taken.has(accountKey(unused)); count++) unused = `${plain} ${count}`;
  return earlier ?? unused;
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
