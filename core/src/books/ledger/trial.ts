import { ledgerOf } from './ledger';
import { LEDGER_TABLES, type Ledger, type LedgerSources } from './types';
import { byId, TABLE_SCHEMAS, type Changes } from '../../model';
import { NO_ROW_YET } from '../../sync/version';

/** The ledger as it would be if some changes were saved. */
export function ledgerAfter(books: LedgerSources, changes: Changes): Ledger {
  const tables = LEDGER_TABLES.map((table) => {
    const drafts = changes[table]?.map((draft) =>
      TABLE_SCHEMAS[table].parse({ ...NO_ROW_YET, ...draft }),
    );
    return [table, drafts ? [...byId([...books[table], ...drafts]).values()] : books[table]];
  });
  return ledgerOf({ ...books, ...Object.fromEntries(tables) });
}
