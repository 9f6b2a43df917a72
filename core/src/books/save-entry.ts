import { NIL } from 'uuid';

import { entrySchema, live, nameKey, type Books, type Changes, type Draft } from '../model';
import { editRow } from './decisions';
import { CATEGORY_IDS, isUncategorized } from './default-categories';
import { entryFormSchema, type CheckedEntryForm, type EntryFormValues } from './entry-form';
import { rowAlone, type LedgerRow } from './ledger';
import { clientNamed } from './payees';
import { totalsOf, type Totals } from './totals';

interface SaveContext {
  books: Books<'entries' | 'clients' | 'receipts'>;
  /** The row as the form opened it. A change that arrived meanwhile is merged, and not overwritten. */
  opened?: LedgerRow;
  now: string;
  newId: () => string;
}

/** The form's client, with its row when it is new or comes back. */
function resolveClient(
  { type, client: name }: CheckedEntryForm,
  { books, opened }: SaveContext,
): { id: string | null; added?: Draft<'clients'> } {
  const openedId = opened?.type === type ? opened.client_id : null;
  const current = books.clients.find(({ id }) => id === openedId);
  // The form showed no client for an expense, or for one that has not synced yet.
  if (type === 'expense' || (!name && !current)) return { id: openedId };
  if (!name) return { id: null };

  if (current && nameKey(current.name) === nameKey(name)) return { id: current.id };
  return clientNamed(books.clients, name);
}

/** The receipt that the entry let go of, deleted, unless another entry has it too. */
function droppedReceipts(keptId: string | null, { books, opened, now }: SaveContext) {
  const id = opened?.receipt_id;
  if (!id || id === keptId) return [];
  const ownIds = opened.entries.map((entry) => entry.id);
  if (books.entries.some((other) => other.receipt_id === id && !ownIds.includes(other.id)))
    return [];
  return live(books.receipts)
    .filter((receipt) => receipt.id === id)
    .map((receipt) => ({ ...receipt, deleted_at: now }));
}

const toPart = ({ amount, category_id, business_pct }: CheckedEntryForm['splits'][number]) => ({
  amount_cents: amount,
  category_id,
  business_pct,
});

function typedFields(form: CheckedEntryForm) {
  const { type, date, vendor, payment_method, note, items, refund } = form;
  const splits = form.splits.length ? form.splits.map(toPart) : null;
  return { ...toPart(form), type, date, vendor, payment_method, note, items, refund, splits };
}

/** Everything that saving the entry form writes: the entry, a new client and the receipts. */
export function entryChanges(form: CheckedEntryForm, context: SaveContext): Changes {
  const { opened, newId } = context;
  const { new_receipt } = form;
  const client = resolveClient(form, context);
  const receipt_id = new_receipt?.id ?? form.receipt_id;
  // Only a payment of tax waits as Personal, and it waits for its year and quarter.
  const staysPersonal = [opened, form].every(
    (one) => one?.category_id === CATEGORY_IDS.personalExpense,
  );
  const isFiled = form.splits.length > 0 || !(isUncategorized(form.category_id) || staysPersonal);

  const reviewed = isFiled || (opened?.reviewed ?? true);
  const fields = { ...typedFields(form), client_id: client.id, receipt_id, reviewed };
  return {
    ...(opened ? editRow(opened, fields) : { entries: [{ id: newId(), ...fields }] }),
    clients: client.added ? [client.added] : [],
    receipts: [...(new_receipt ? [new_receipt] : []), ...droppedReceipts(receipt_id, context)],
  };
}

const UNSAVED = { id: NIL, updated_at: '1970-01-01T00:00:00Z' };

/** What the form would add to the totals, or null while it cannot be saved. */
export function previewTotals(values: EntryFormValues, books: Books<'categories'>): Totals | null {
  const form = entryFormSchema.safeParse(values).data;
  const entry = form && entrySchema.safeParse({ ...UNSAVED, ...typedFields(form) }).data;
  return entry ? totalsOf({ ...books, ledger: { rows: [rowAlone(entry)] } }) : null;
}
