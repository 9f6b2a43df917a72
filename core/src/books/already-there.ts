// The two ways to save a new entry that the books seem to have already.
import {
  clientSchema,
  combineChanges,
  entrySchema,
  NO_ROW_YET,
  yearOf,
  type Changes,
} from '../model';
import { addToRow, findLookalike, keptApart, linkOf } from './decisions';
import { rowAlone, type LedgerBooks } from './ledger';
import { payeeNamer } from './listing';
import { showRow, type AnswerWords, type ShownRecord } from './words';

export interface AlreadyThere {
  /** The new entry, and the row that it seems to be. */
  halves: ShownRecord[][];
  same: AnswerWords & { changes: Changes };
  different: Changes;
}

/** `changes` are those that would add one entry, with its new client and its receipt. */
export function alreadyThere(
  books: LedgerBooks<'clients' | 'invoices'>,
  changes: Changes,
): AlreadyThere | undefined {
  const draft = entrySchema.parse({ ...NO_ROW_YET, ...changes.entries?.[0] });
  const newClients = (changes.clients ?? []).map((one) =>
    clientSchema.parse({ ...NO_ROW_YET, ...one }),
  );
  const clients = [...books.clients, ...newClients];
  const lookalike = findLookalike({ ...books, clients }, draft);
  if (!lookalike) return undefined;

  const { row, doubt } = lookalike;
  const addsReceipt = draft.receipt_id !== null && row.receipt_id === null;
  // Only the entry itself can tell of a fee, or of a check that was received in another year.
  const tellsMore = doubt === 'less_fee' || yearOf(draft.date) !== yearOf(row.date);
  const asSame =
    row.line && tellsMore
      ? combineChanges(changes, { links: [linkOf('entry', draft.id, row.line.id, true)] })
      : combineChanges(addToRow(row, draft), {
          clients: row.client_id ? [] : (changes.clients ?? []),
          receipts: addsReceipt ? (changes.receipts ?? []) : [],
        });

  const added = addsReceipt ? 'receipt' : draft.note && draft.note !== row.note && 'note';
  const nameOf = payeeNamer({ clients });
  const typed = rowAlone(draft);
  return {
    halves: [[{ ...showRow(typed, nameOf(typed)), source: 'New' }], [showRow(row, nameOf(row))]],
    same: {
      label: added ? `Add the ${added} to it` : 'Count it once',
      done: added ? `Added the ${added}` : 'Counted once',
      changes: asSame,
    },
    different: keptApart(changes, draft.id, lookalike),
  };
}
