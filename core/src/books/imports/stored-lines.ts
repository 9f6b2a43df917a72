// What a reader gave, as an import keeps it.
import { sentPrivately } from './friends';
import { readingOf } from './line-reading';
import type { AccountStatement, Answers, FileReading, MoneyFile } from '../../files/statements';
import { field, mapInSteps, nameKey, partOf, type StoredLine, type Work } from '../../model';
import { partyOf } from '../names';
import { lineKey } from './line-key';
import { wagesIn } from './wages';

const { TEXT_LIMITS } = field;

function storedLines({ lines, account }: AccountStatement): Work<StoredLine[]> {
  const occurrences = new Map<string, number>();
  const short = (text: string) => text.slice(0, TEXT_LIMITS.name);
  const undescribed = account.processor ? `${account.processor} sales` : '';

  return mapInSteps(lines, (line) => {
    const { date, fee_cents, tax_cents, balance_cents, pending, filing } = line;
    const cents = line.amount_cents + tax_cents;
    const text = line.description.slice(0, TEXT_LIMITS.line) || undescribed;
    const customer = short(line.customer || (filing?.client ?? ''));
    const cause = `${date} ${cents} ${nameKey(text)}`;
    // Counting the occurrences keeps two equal fares on one day apart.
    const occurrence = (occurrences.get(cause) ?? 0) + 1;
    occurrences.set(cause, occurrence);

    return {
      key: lineKey(`${occurrence} ${cause}`),
      date,
      cents,
      fee_cents,
      tax_cents,
      text,
      memo: line.memo.slice(0, TEXT_LIMITS.line),
      customer,
      type: short(line.type),
      label: short(line.label),
      bank_id: short(line.bank_id),
      check_number: short(line.check_number),
      balance_cents,
      pending,
      tool_category: short(filing?.category ?? ''),
      tool_business_pct: filing?.business_pct ?? null,
      name: partyOf(customer || text).name,
      reads_as: readingOf(line, account.kind),
    };
  });
}

/** A statement, with its lines as an import will keep them. */
export interface StorableStatement extends AccountStatement {
  stored: readonly StoredLine[];
}

export function* storable(statement: AccountStatement): Work<StorableStatement> {
  const stored = yield* storedLines(statement);
  const unsorted = stored.filter(({ tool_business_pct }) => tool_business_pct === null);
  const fromPeople = sentPrivately(unsorted, statement.account.processor ?? '');
  const { doubtful, extras } = wagesIn(unsorted);
  for (const line of [...fromPeople, ...extras]) line.reads_as = 'private';
  for (const line of doubtful) line.reads_as = null;
  return { ...statement, stored };
}

export interface ReadFile extends FileReading {
  mapping: Answers;
  statements: StorableStatement[];
}

/** All the work on a file that does not depend on the books or on the account's name. */
export function* readForImport(file: MoneyFile, mapping: Answers): Work<ReadFile> {
  const reading = yield* partOf(file.read(mapping), 0, 0.5);
  const statements: StorableStatement[] = [];
  const share = 0.5 / reading.statements.length;
  for (const statement of reading.statements) {
    const done = 0.5 + statements.length * share;
    statements.push(yield* partOf(storable(statement), done, done + share));
  }
  return { ...reading, mapping, statements };
}
