// What a reader gave, as an import keeps it.
import type {
  AccountStatement,
  Answers,
  FileReading,
  MoneyFile,
  StatementLine,
} from '../../files/statements';
import { FEE, isShopRefund, REFUND } from '../../files/statements/wording';
import { field, mapInSteps, partOf, type Account, type StoredLine, type Work } from '../../model';
import { partyOf, privateIncomeKind, taxAgencyOf } from '../names';
import { nameKey } from '../payees';
import { lineKey } from './line-key';

const { TEXT_LIMITS } = field;

/** A deposit that the bank takes back. */
const BOUNCED =
  /\b(return(ed)?|rtn|reversed|unpaid|dishonored)( of)?( \w+)? (dep(osit(ed)?)?|item|che?c?k)\b|\b(dep(osit)?|item|che?c?k|ach|credit|payment) (return(ed)?|rtn|revers(al|ed))\b|\bcharge ?back\b/i;

/** What a line's own words say that it is, if it is not simply a payment. */
function readingOf(line: StatementLine, kind: Account['kind']): StoredLine['reads_as'] {
  const { description: text, type, filing } = line;
  const isIn = line.amount_cents > 0;
  if (!isIn && taxAgencyOf(text)) return 'tax';
  if (line.transfer) return 'transfer';
  if (filing?.refund) return 'refund';
  if (filing) return isIn && filing.business_pct === 0 ? 'private' : null;

  if (kind === 'processor') {
    if (!isIn && FEE.test(type || text)) return 'fee';
    return REFUND.test(`${type} ${text}`) ? 'refund' : null;
  }
  if (kind === 'card') return null;
  if (!isIn) return BOUNCED.test(text) && !FEE.test(text) ? 'refund' : null;
  const privately = privateIncomeKind(text, type);
  return privately === 'refund' || isShopRefund(line) ? 'refund' : privately ? 'private' : null;
}

function storedLines({ lines, account }: AccountStatement): Work<StoredLine[]> {
  const occurrences = new Map<string, number>();
  const short = (text: string) => text.slice(0, TEXT_LIMITS.name);

  return mapInSteps(lines, (line) => {
    const { date, fee_cents, tax_cents, balance_cents, pending, filing } = line;
    const cents = line.amount_cents + tax_cents;
    const text = line.description.slice(0, TEXT_LIMITS.line);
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
  return { ...statement, stored: yield* storedLines(statement) };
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
