// Quicken's format: a line for each field, named by its first character, and "^" after each record.
import { checkRowCount, clipped, dayReader, findDecimalMark, mostly, readAmount } from '../tables';
import { lastDigitsOf, readAccounts, type ListedAccount } from './accounts';
import { settleDateOrder } from './date-order';
import { lineOf, noMoney, unreadable, type Calendar, type ReadRow } from './outcome';
import type { AccountKind, MoneyFile } from './reading';
import { CARD_PAYMENT_RECEIVED, describedBy } from './wording';

type Fields = Partial<Record<string, string>>;

interface Transaction {
  line: number;
  fields: Fields;
}

interface Register {
  name: string | null;
  kind: AccountKind;
  transactions: Transaction[];
}

/** The other lists hold categories, prices, investments and the like. */
const KINDS = new Map<string, AccountKind>([
  ['type:bank', 'bank'],
  ['type:ccard', 'card'],
  ['type:cash', 'cash'],
  ['type:otha', 'bank'],
  ['type:othl', 'card'],
]);

function scan(text: string): Register[] {
  const registers = new Map<string, Register>();
  let list = '';
  let name: string | null = null;
  let record: Transaction | null = null;
  let count = 0;

  for (const [at, written] of `${text}\n^`.split('\n').entries()) {
    const row = clipped(written)
      .replace(/[\0-\x1f]/g, ' ')
      .trim();
    const code = row.charAt(0);
    if (code !== '^' && code !== '!') {
      if (code) (record ??= { line: at + 1, fields: {} }).fields[code] ??= row.slice(1).trim();
      continue;
    }
    const kind = KINDS.get(list);
    if (record && list === 'account') name = record.fields.N?.slice(0, 100) || null;
    if (record && kind) {
      const register = registers.get(`${kind} ${name}`) ?? { name, kind, transactions: [] };
      registers.set(`${kind} ${name}`, register);
      register.transactions.push(record);
      checkRowCount(++count);
    }
    record = null;
    if (code === '!' && !/^!(option|clear)/i.test(row))
      list = row.slice(1).toLowerCase().replaceAll(' ', '');
  }
  return [...registers.values()];
}

/** Quicken pads with spaces, and writes 2004 as "' 4". */
const dateOf = ({ fields: { D = '' } }: Transaction) =>
  D.replace(/' ?(\d)$/, '/0$1')
    .replace(/' ?/, '/')
    .replaceAll('/ ', '/')
    .replace(/^(\d+)[-.](\d+)\//, '$1/$2/');

const amountOf = ({ fields }: Transaction) => fields.T ?? fields.U ?? '';

export function openQif(text: string, calendar: Calendar): MoneyFile {
  const registers = scan(text);
  const all = registers.flatMap(({ transactions }) => transactions);
  const mark = findDecimalMark(all.map(amountOf));

  return {
    columns: [],
    layout: 'qif',
    *read(answers = {}) {
      const texts = all.map(({ fields }) => fields.P ?? '');
      const { order, questions } = settleDateOrder({ dates: all.map(dateOf), texts }, answers);
      const readDay = dayReader({ name: '', values: [], order, ...calendar });

      function readRow(transaction: Transaction): ReadRow {
        const { line, fields } = transaction;
        const { P = '', M = '', L = '', N = '' } = fields;
        const date = readDay(dateOf(transaction));
        const amount_cents = readAmount(amountOf(transaction), mark);
        if (/^opening balance$/i.test(P)) return noMoney(line, 'A balance or a total');
        if (!date) return unreadable(line, 'date', fields.D ?? '');
        if (amount_cents === null) return unreadable(line, 'amount', amountOf(transaction));
        return lineOf({
          line,
          date,
          amount_cents,
          ...describedBy(P || M || L, M),
          // A split has the category of its first part, which may be a transfer.
          label: fields.S ? '' : L.replace(/\]\/.*/, ']'),
          check_number: /^\d{1,8}$/.test(N) ? N : '',
        });
      }

      const accounts = registers.map(({ name, kind, transactions }): ListedAccount<Transaction> => {
        // Some card issuers call every file a bank's.
        const thanks = ({ fields }: Transaction) => CARD_PAYMENT_RECEIVED.test(fields.P ?? '');
        const credits = transactions.filter((row) => !amountOf(row).startsWith('-'));
        return {
          account: {
            name,
            last_digits: lastDigitsOf(name ?? ''),
            kind: mostly(credits, thanks) ? 'card' : kind,
            processor: null,
          },
          rows: transactions,
          readRow,
          cluesOf: () => ({ layout: 1 }),
        };
      });
      const reading = yield* readAccounts(accounts, calendar, { ...answers, date_order: order });
      return { ...reading, questions: [...questions, ...reading.questions] };
    },
  };
}
