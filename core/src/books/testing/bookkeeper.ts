import {
  CATEGORY_IDS,
  clientIdOf,
  DEFAULT_CATEGORIES,
  editRow,
  ledgerKeeper,
  yearSummary,
} from '..';
import { openWritten } from '../../files/testing/statements';
import { TABLE_NAMES } from '../../model';
import { tablesIn } from '../../sync';
import { fileYear } from '../../tax';
import { BUNDLED_TABLES } from '../../tax/tables';
import { makeRow, openDevice } from '../../testing';
import { importUnattended, undoImport } from '../imports';

export const NOW = '2027-01-09T12:00:00.000Z';
export const TODAY = '2027-01-09';

export const newId = () => makeRow('clients').id;

export const uploadOf = ({ account, text, kind }) => ({
  file: openWritten(text),
  file_name: 'file.csv',
  into: { name: account, kind },
});

/** The rows that a step of a money case pushes, if it is no import. */
export function rowsOfStep({ entry, paid_invoice }) {
  if (entry) {
    const { name, ...fields } = entry;
    const category_id = entry.type === 'income' ? CATEGORY_IDS.clientWork : CATEGORY_IDS.office;
    return { entries: [{ id: newId(), vendor: name, category_id, ...fields }] };
  }
  const { client, paid_on, ...fields } = paid_invoice;
  const { total_cents, issue_date } = fields;
  const [id, client_id] = [newId(), clientIdOf(client)];
  const lines = [{ description: 'Work', qty: 1, unit_cents: total_cents }];
  const payment = { type: 'income', category_id: CATEGORY_IDS.clientWork, client_id };
  return {
    clients: [{ id: client_id, name: client }],
    invoices: [{ ...fields, id, client_id, lines, due_date: issue_date, status: 'paid' }],
    entries: [
      { ...payment, id: newId(), invoice_id: id, amount_cents: total_cents, date: paid_on },
    ],
  };
}

/** The steps that a user takes, on a device's real books. */
export function bookkeeperOf(store) {
  const keep = ledgerKeeper();
  function books() {
    const tables = tablesIn(store, TABLE_NAMES);
    return { ...tables, ledger: keep(tables) };
  }
  const save = (changes) => store.save(changes);
  const year = (which = 2026) => yearSummary(books(), which, TODAY);
  const rows = () => books().ledger.rows;

  /** Imports a file's text, and gives the import's id. */
  async function add(name, text, kind = 'bank', hints = {}) {
    const upload = { ...uploadOf({ account: name, text, kind }), ...hints };
    const { changes, import_ids } = importUnattended(books(), upload, { now: NOW, newId });
    await save(changes);
    return import_ids[0];
  }

  /** The one row whose name or bank's text has these words. */
  function row(words) {
    const found = rows().filter(({ vendor, line }) => `${vendor} ${line?.text}`.includes(words));
    if (found.length !== 1) throw new Error(`${found.length} rows have "${words}".`);
    return found[0];
  }

  return {
    books,
    save,
    year,
    rows,
    row,
    add,
    undo: (id) => save(undoImport(books(), id, NOW)),
    edit: (words, edit) => save(editRow(row(words), edit)),
    file: (words, category_id, more) =>
      save(editRow(row(words), { category_id, reviewed: true, ...more })),
    fileYear: (more) =>
      save(fileYear({ books: books(), tables: BUNDLED_TABLES, year: 2026, on: TODAY, ...more })),
    questions: () => books().ledger.questions,
    /** All money in, and all money out. */
    money: (which) => [year(which).in_cents, year(which).out_cents],
    /** The business's income and expenses. */
    totals: (which) => [year(which).income_cents, year(which).expense_cents],
    take: (step, hints) =>
      step.import
        ? add(step.import.account, step.import.text, step.import.kind, hints)
        : save(rowsOfStep(step)),
  };
}

export async function openBookkeeper() {
  const { books } = await openDevice({});
  await books.save({ categories: DEFAULT_CATEGORIES });
  return bookkeeperOf(books);
}
