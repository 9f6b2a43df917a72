// From a batch's files, and what the user has said of them, to statements and their accounts' names.
import { withAnswer, type Answers, type MoneyFile } from '../../files/statements';
import { partOf, type Work } from '../../model';
import {
  importChanges,
  readForImport,
  rememberedMapping,
  suggestedAccount,
  type Destination,
  type ReadFile,
  type StorableStatement,
} from '../imports';
import { ledgerAfter, type Ledger, type LedgerBooks, type LedgerSources } from '../ledger';
import { takeReply, type Reply } from './replies';

export type BatchBooks = LedgerSources & LedgerBooks;
export type Stamps = Parameters<typeof importChanges>[2];

export interface BatchFile {
  id: string;
  name: string;
  content: MoneyFile;
}

export interface Said {
  replies: readonly Reply[];
  /** By a file's id. */
  corrections: Readonly<Record<string, Answers>>;
  /** The account's name, by a part's id. */
  names: Readonly<Record<string, string>>;
}

export const NOTHING_SAID: Said = { replies: [], corrections: {}, names: {} };

/** What one file lists for one account. */
export interface Part {
  id: string;
  file: BatchFile & { read: ReadFile };
  statement: StorableStatement;
  /** Empty where only the user can tell. */
  account_name: string;
}

export interface ReadBatchFile extends BatchFile {
  read: ReadFile;
  parts: Part[];
}

/** Some files prove unfit only as their rows are read, and that must not stop the others. */
function* readOrRefuse(content: MoneyFile, mapping: Answers): Work<ReadFile> {
  try {
    return yield* readForImport(content, mapping);
  } catch (error) {
    const reason = (error as Error).message.replace(/\.$/, '');
    const skipped = [{ line: 1, reason, unreadable: true }];
    const used = { columns: {}, date_order: 'month_first', flip_signs: false } as const;
    return { statements: [], questions: [], tool: null, skipped, used, mapping };
  }
}

const readings = new WeakMap<MoneyFile, Map<string, ReadFile>>();

/** An answer about one file must not cost a new reading of all the others. */
function* readOnce(content: MoneyFile, mapping: Answers): Work<ReadFile> {
  const known = readings.get(content) ?? new Map<string, ReadFile>();
  const key = JSON.stringify(withAnswer({}, mapping));
  const read = known.get(key) ?? (yield* readOrRefuse(content, mapping));
  readings.set(content, known.set(key, read));
  return read;
}

function* readFile(ledger: Ledger, opened: BatchFile, said: Said): Work<ReadBatchFile> {
  const { content } = opened;
  const source = { layout: content.layout, file_name: opened.name };
  const idAt = (index: number) => `${opened.id} ${index}`;
  const nameOf = (statement: StorableStatement, index: number, isKindSure = true) =>
    said.names[idAt(index)] ?? suggestedAccount(ledger, statement, source, isKindSure);

  const { statements, questions } = yield* readOnce(content, {});
  const name = statements[0] && nameOf(statements[0], 0, questions.length === 0);
  const remembered = rememberedMapping(ledger, content.layout, name) ?? {};

  const unused = new Set(said.replies);
  let read = yield* readOnce(content, withAnswer(remembered, said.corrections[opened.id] ?? {}));
  for (let answer; (answer = takeReply(unused, { content, read }));)
    read = yield* readOnce(content, withAnswer(read.mapping, answer));

  const file = { ...opened, read };
  const parts = read.statements.map((statement, index) => ({
    id: idAt(index),
    file,
    statement,
    account_name: nameOf(statement, index),
  }));
  return { ...file, parts };
}

export const importOf = ({ file, statement }: Part, into: Destination) => ({
  statement,
  into,
  file_name: file.name,
  layout: file.content.layout,
  mapping: file.read.mapping,
});

/**
 * Lets later files find a part's account. Only its own lines are worked out, so that twelve files do
 * not cost twelve ledgers. Its answers are left out, since `takeReply` decides whom they serve.
 */
function withPart(books: BatchBooks, ledger: Ledger, part: Part, stamps: Stamps): Ledger {
  const { account_name: name, file } = part;
  const known = { ...books, accounts: [...ledger.imports.keys()], imports: [], entries: [] };
  const mapping = rememberedMapping(books.ledger, file.content.layout, name) ?? {};
  const changes = importChanges(known, { ...importOf(part, { name }), mapping }, stamps);
  const accounts = changes.accounts?.filter(
    ({ id }) => !known.accounts.some((one) => one.id === id),
  );
  const added = ledgerAfter(known, { ...changes, accounts });

  const imports = new Map(ledger.imports);
  for (const [account, own] of added.imports)
    imports.set(account, [...own, ...(imports.get(account) ?? [])]);
  return { ...ledger, imports, lines: ledger.lines.concat(added.lines) };
}

export function* readBatch(
  books: BatchBooks,
  files: readonly BatchFile[],
  said: Said,
  stamps: Stamps,
): Work<ReadBatchFile[]> {
  const all: ReadBatchFile[] = [];
  let { ledger } = books;
  for (const [at, file] of files.entries()) {
    for (const part of all[at - 1]?.parts ?? [])
      if (part.account_name) ledger = withPart(books, ledger, part, stamps);
    const done = (at + 1) / files.length;
    all.push(yield* partOf(readFile(ledger, file, said), at / files.length, done));
    yield done;
  }
  return all;
}

/** Sends some parts to another account. The others stay where they are, and do not follow. */
export function withAccountName(
  said: Said,
  files: readonly ReadBatchFile[],
  partIds: readonly string[],
  name: string,
): Said {
  const names = files
    .flatMap(({ parts }) => parts)
    .map(({ id, account_name }) => [id, partIds.includes(id) ? name.trim() : account_name]);
  return { ...said, names: Object.fromEntries(names) };
}

/** Corrects how the first of some files is read, and those of the others that have its layout. */
export function withCorrection(said: Said, files: readonly BatchFile[], answer: Answers): Said {
  const corrected = files
    .filter(({ content }) => content.layout === files[0]?.content.layout)
    .map(({ id }) => [id, withAnswer(said.corrections[id] ?? {}, answer)]);
  return { ...said, corrections: { ...said.corrections, ...Object.fromEntries(corrected) } };
}
