import { cellOf, type TableRow } from '../../tables';
import type { StatementLine } from '../reading';
import type { Plan } from './plan';

const UNFILED = /^(uncategorized|unreviewed|unknown)( income| expense)?$|^$/i;
const MOVE = /^(transfers?|credit card payments?)$/i;

/** How a bookkeeping tool had filed a row: by a share and a side, or as "Business" or "Personal". */
export function filingOf(
  line: StatementLine,
  row: TableRow,
  { columns }: Plan,
): Partial<StatementLine> {
  const { label: category, type, customer: client, amount_cents } = line;
  if (MOVE.test(category)) return { transfer: true };

  const byShare = columns.share !== undefined;
  const isPrivate = /^personal\b/i.test(byShare ? category : type);
  if (!isPrivate && (byShare ? UNFILED.test(category) : !/^business/i.test(type))) return {};

  const share = byShare ? Number.parseFloat(cellOf(row, columns.share).replace(',', '.')) : 100;
  const business_pct = isPrivate ? 0 : share >= 0 && share <= 100 ? share : 100;
  const isIncome = byShare
    ? /^income/i.test(type)
    : /\b(income|sales|revenue)\b(?! tax)/i.test(category);
  const hasSide = byShare || (!isPrivate && !UNFILED.test(category));
  return {
    filing: { category, business_pct, client, refund: hasSide && isIncome !== amount_cents > 0 },
  };
}
