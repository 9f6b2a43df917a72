// How a row is filed. A match that makes it a transfer comes first, and then, in this order: the
// user's own word, the line that it reverses, another tool's word, a rule, and its own wording.
import { byId, remembering, type Books, type Entry, type EntryType } from '../../model';
import { CATEGORY_IDS, personalId, transferId, uncategorizedId } from '../default-categories';
import { clientFinder, partyOf } from '../names';
import { ruleFinder } from '../rules';
import { isFiled } from './combine';
import { isRefund } from './matching/returns';
import type { LedgerRow, Line } from './types';

type Direction = Pick<LedgerRow, 'type' | 'refund'>;

export type Filing = Direction &
  Pick<LedgerRow, 'category_id' | 'business_pct' | 'splits' | 'filed_by' | 'rule_id'>;

export interface LineToFile {
  line: Line;
  said: Entry | undefined;
  isMoved: boolean;
  paysTax: boolean;
  reverses: LedgerRow | null;
  isFromClient: boolean;
}

/** A refund belongs to the side that its money first was on. */
export function directionOf(line: Line, isReturn = false): Direction {
  const isIn = line.cents > 0;
  const refund = isReturn || isRefund(line) || (isIn && line.reads_as === 'fee');
  return { type: isIn === refund ? 'expense' : 'income', refund };
}

const under = (
  { type, refund }: Direction,
  category_id: string,
  filed_by: Filing['filed_by'],
  business_pct = 100,
  rule_id: string | null = null,
): Filing => ({ type, refund, category_id, business_pct, splits: null, filed_by, rule_id });

export function asSaid(said: Entry): Filing {
  const filing = under(said, said.category_id, said.reviewed ? 'user' : null, said.business_pct);
  return said.splits ? { ...filing, splits: said.splits } : filing;
}

/** What a line is taken for until somebody files it. */
function presumedCategory({ line, isFromClient }: LineToFile, type: EntryType): string {
  if (line.reads_as === 'transfer') return transferId(type);
  const isPrivate = line.reads_as === 'tax' || (line.reads_as === 'private' && !isFromClient);
  return isPrivate ? personalId(type) : uncategorizedId(type);
}

export interface Filer {
  clientNamed(name: string): string | null;
  file(row: LineToFile): Filing;
}

export function filerOf(books: Books<'rules' | 'categories' | 'clients'>): Filer {
  const categories = byId(books.categories);
  const findRule = ruleFinder(books);
  // Most of a vendor's lines differ only in their numbers, which few rules look at.
  const hasNumberedRule = books.rules.some(({ contains }) => /\d/.test(contains));
  const ruleOn = {
    income: remembering((text: string) => findRule('income', text)),
    expense: remembering((text: string) => findRule('expense', text)),
  };
  const findClient = clientFinder(books.clients);

  function byTool(
    { import: { tool_categories }, tool_category, tool_business_pct }: Line,
    direction: Direction,
  ) {
    if (!tool_categories || tool_business_pct === null) return undefined;
    if (tool_business_pct === 0) return under(direction, personalId(direction.type), 'tool');
    const mapped = tool_categories.find(
      ({ name, category_id }) =>
        name === tool_category && categories.get(category_id)?.kind === direction.type,
    );
    return mapped && under(direction, mapped.category_id, 'tool', tool_business_pct);
  }

  // A rule for a bank's or an agency's name must not deduct a card payment or a tax.
  function byRule({ reads_as, customer, text }: Line, direction: Direction) {
    if (books.rules.length === 0 || reads_as === 'transfer' || reads_as === 'tax') return undefined;
    const rule =
      (customer ? findRule(direction.type, customer) : undefined) ??
      ruleOn[direction.type](hasNumberedRule ? text : text.replace(/\d/g, '0'));
    return rule && under(direction, rule.category_id, 'rule', rule.business_pct, rule.id);
  }

  function file(row: LineToFile): Filing {
    const { line, said, reverses } = row;
    if (row.isMoved) {
      const type = line.cents > 0 ? 'income' : 'expense';
      return under({ type, refund: false }, transferId(type), 'ledger');
    }
    const own = said && (said.refund || !reverses) ? said : undefined;
    const direction = own ?? directionOf(line, reverses !== null);
    if (own && isFiled(own) && (own.reviewed || !row.paysTax)) return asSaid(own);
    if (row.paysTax) return under(direction, personalId(direction.type), 'ledger');
    if (reverses?.type === direction.type) {
      const { category_id, reviewed, business_pct, splits } = reverses;
      return { ...under(direction, category_id, reviewed ? 'ledger' : null, business_pct), splits };
    }
    // Format 1 left it unfiled, and the upgrade changes no figure.
    if (own?.converted) return asSaid(own);
    if (line.reads_as === 'fee') return under(direction, CATEGORY_IDS.fees, 'ledger');
    const moved = line.reads_as === 'transfer' ? undefined : byTool(line, direction);
    // No other tool says which year and quarter a payment of tax is for, so review must ask.
    const needsPeriod =
      line.reads_as === 'tax' && moved?.category_id === personalId(direction.type);
    return (
      (needsPeriod ? undefined : moved) ??
      byRule(line, direction) ??
      under(direction, presumedCategory(row, direction.type), null)
    );
  }

  const clientNamed = remembering((name: string) => findClient(partyOf(name))?.id ?? null);
  return { file, clientNamed: books.clients.length > 0 ? clientNamed : () => null };
}
