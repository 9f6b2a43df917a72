// A file as one list of rows under one mapping, which is what the import's plan takes.
import { openText } from './formats';
import { noMoney } from './outcome';
import type { SkippedRow, StatementLine } from './reading';
import { finish } from '../../model';
import type { Import, Work } from '../../model';
import { textOfFile, type Columns, type ColumnSample } from '../tables';
import type { Role } from './table/column-names';

export interface Mapping extends Omit<Import['mapping'], 'columns'> {
  columns: Columns<Role>;
}

export interface StatementRow extends StatementLine {
  refunded_cents: number;
  on_card: boolean;
}

export type Doubts = Partial<Record<'date_order' | 'flip_signs', string>>;

export interface StatementFile {
  columns: ColumnSample[];
  layout: string;
  account: string | null;
  mapping: Mapping;
  doubts: Doubts;
  read(mapping: Mapping): Work<{ rows: StatementRow[]; skipped: SkippedRow[] }>;
}

export const OTHER_PROCESSOR = 'Other processor';

export const isProcessor = (source: string) => source !== 'bank' && source !== 'card';

export function openStatement(bytes: Uint8Array, timeZone: string): StatementFile {
  const file = openText(textOfFile(bytes), { timeZone, lastDay: '2199-12-31' });
  const { statements, questions, used } = finish(file.read());
  const account = statements.length === 1 ? statements[0]?.account : undefined;
  const source =
    account?.kind === 'processor'
      ? (account.processor ?? OTHER_PROCESSOR)
      : account?.kind === 'card'
        ? 'card'
        : 'bank';
  return {
    ...file,
    account: (file.layout === 'ofx' && account?.name) || null,
    mapping: { ...used, source },
    doubts: Object.fromEntries(
      questions.map(({ about, text, example }) => [about, `${text} ${example}`]),
    ),
    *read({ source, ...answers }) {
      const kind = source === 'bank' || source === 'card' ? source : 'processor';
      const reading = yield* file.read({
        ...answers,
        kind,
        columns: answers.columns === used.columns ? {} : answers.columns,
      });
      const rows = reading.statements
        .flatMap(({ account, lines }) =>
          lines.map((line) => ({ ...line, refunded_cents: 0, on_card: account.kind === 'card' })),
        )
        .sort((a, b) => a.line - b.line);
      const pending = rows
        .filter((row) => row.pending)
        .map(({ line }) => noMoney(line, 'Still pending: a later statement will have it'));
      return {
        rows: rows.filter((row) => !row.pending),
        skipped: [...reading.skipped, ...pending],
      };
    },
  };
}

/** What a mapping lacks before any row can be read with it. Fit to show. */
export function mappingProblem(file: StatementFile, { columns }: Mapping): string | null {
  if (file.columns.length === 0) return null;
  if (columns.date === undefined) return 'No column of dates was found.';
  const money = columns.amount ?? columns.net ?? columns.in ?? columns.out;
  return money === undefined ? 'No column of amounts was found.' : null;
}

/** The user's choice of a column. Money is in one column or in two, so either clears the other. */
export function withColumn(mapping: Mapping, role: Role, column: number | undefined): Mapping {
  const rivals: Partial<Record<Role, Role[]>> = {
    amount: ['in', 'out'],
    in: ['amount'],
    out: ['amount'],
  };
  const cleared: string[] = column === undefined ? [role] : (rivals[role] ?? []);
  const columns = Object.entries({ ...mapping.columns, [role]: column });
  return {
    ...mapping,
    columns: Object.fromEntries(columns.filter(([name]) => !cleared.includes(name))),
  };
}

/** The user's word on which way a row's money went. Only cards write their charges as positive. */
export function withDirection(mapping: Mapping, row: StatementRow, isIn: boolean): Mapping {
  if (row.amount_cents > 0 === isIn) return mapping;
  const flip_signs = !mapping.flip_signs;
  return { ...mapping, flip_signs, source: flip_signs ? 'card' : 'bank' };
}
