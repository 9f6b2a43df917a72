import type { Movement } from './movements';
import { CATEGORY_IDS, uncategorizedId } from '../..';
import { isProcessor } from '../../../files/statements';
import { processorMentionedIn } from '../../../files/statements/processors';
import { field, type Books, type Entry, type Import, type Origin } from '../../../model';
import { ruleFor, rulesOfKind, vendorName } from '../../review';

const { TEXT_LIMITS } = field;

export function originOf({ row }: Movement, { id, mapping }: Import): Origin {
  const processor = !isProcessor(mapping.source) && processorMentionedIn(row.description);
  return {
    import_id: id,
    ...(row.label && { label: row.label.slice(0, TEXT_LIMITS.name) }),
    ...(processor && { processor }),
  };
}

/** Gives a function that makes a movement's entry, filed by the user's rules where one applies. */
export function entryMaker(books: Books<'rules' | 'categories'>, statement: Import) {
  const rules = { income: rulesOfKind(books, 'income'), expense: rulesOfKind(books, 'expense') };
  const { account, imported_at, mapping } = statement;
  const viaProcessor = isProcessor(mapping.source);

  return (movement: Movement): Entry & { create_only: true } => {
    const { id, type, refund, amount_cents, category_id, row, isFee } = movement;
    const text = row.description.slice(0, TEXT_LIMITS.line);
    const rule = category_id === uncategorizedId(type) ? ruleFor(rules[type], text) : undefined;
    const note = isFee ? `Fee on ${text}` : [text, row.memo].filter(Boolean).join('\n');
    const origin = originOf(movement, statement);

    return {
      id,
      updated_at: imported_at,
      deleted_at: null,
      rev: null,
      revs: [],
      type,
      refund,
      amount_cents,
      date: row.date,
      category_id: rule?.category_id ?? category_id,
      business_pct: rule?.business_pct ?? 100,
      reviewed: rule !== undefined || category_id === CATEGORY_IDS.fees,
      vendor: isFee ? (origin.processor ?? account) : vendorName(text) || null,
      note: note.slice(0, TEXT_LIMITS.note) || null,
      payment_method: viaProcessor ? 'other' : row.on_card ? 'card' : 'bank',
      client_id: null,
      items: null,
      receipt_id: null,
      invoice_id: null,
      splits: null,
      account,
      import_key: id,
      origin,
      create_only: true,
    };
  };
}
