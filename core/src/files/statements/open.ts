import { textOfFile } from '../tables';
import { openCsv } from './csv';
import { isOfx, openOfx } from './ofx';
import { isProcessor, PROCESSOR_NAMES } from './processors';
import type { AccountStatement, MoneyFile } from './reading';

/** Opens a file of statements. Throws a `FileError`. */
export async function openMoneyFile(bytes: Uint8Array, timeZone: string): Promise<MoneyFile> {
  const text = await Promise.resolve(textOfFile(bytes));
  const file = isOfx(text) ? openOfx(text, timeZone) : openCsv(text, timeZone);
  const { source, columns } = file.mapping;
  return {
    ...file,
    *read({
      kind,
      date_order = file.mapping.date_order,
      flip_signs = file.mapping.flip_signs,
    } = {}) {
      const used = { columns, date_order, flip_signs };
      const { rows, skipped } = yield* file.read({
        ...used,
        source: kind && !isProcessor(source) ? kind : source,
      });
      const days = rows.map(({ date }) => date).sort();
      const statement: AccountStatement = {
        account: {
          name: file.account,
          last_digits: null,
          kind: kind ?? (source === 'bank' || source === 'card' ? source : 'processor'),
          processor: PROCESSOR_NAMES.includes(source) ? source : null,
        },
        period: { from: days[0] ?? '', to: days[days.length - 1] ?? '', stated: false },
        opening_cents: null,
        closing_cents: null,
        lines: rows.map((row) => ({
          ...row,
          tax_cents: 0,
          bank_id: '',
          check_number: '',
          balance_cents: null,
          pending: false,
          filing: null,
        })),
        proof: { by: [], off_cents: null },
      };
      return {
        statements: rows.length > 0 ? [statement] : [],
        skipped,
        questions: [],
        tool: null,
        used,
      };
    },
  };
}
