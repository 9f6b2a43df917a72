import { useDeferredValue, useMemo, useState } from 'react';

import { useBooks } from '@/hooks/use-books';
import {
  mappingProblem,
  planImport,
  rememberedMapping,
  suggestedAccount,
  type Mapping,
  type Statement,
  type StatementFile,
} from '@bookkeeping/core/imports';

const NOTHING_READ: Statement = { rows: [], skipped: [] };

/** The user's choices for an opened file, and what importing it would add. */
export function useImportDraft(file: StatementFile) {
  const books = useBooks('entries', 'imports');
  const [account, setAccount] = useState(() => suggestedAccount(books.imports, file));
  const [corrected, setMapping] = useState<Mapping>();
  // Planning a long file again must not hold up typing.
  const plannedAccount = useDeferredValue(account);

  const remembered = rememberedMapping(books.imports, file, plannedAccount);
  const mapping = corrected ?? remembered ?? file.mapping;
  const problem = mappingProblem(file, mapping);
  const { rows, skipped } = useMemo(
    () => (problem ? NOTHING_READ : file.read(mapping)),
    [file, mapping, problem],
  );
  const plan = useMemo(
    () => planImport(books, rows, plannedAccount, mapping.source),
    [books, rows, plannedAccount, mapping.source],
  );

  return {
    account,
    setAccount,
    mapping,
    setMapping,
    doubts: remembered ? {} : file.doubts,
    problem,
    skipped,
    plan,
    isReady: account === plannedAccount && account.trim() !== '' && plan.fresh.length > 0,
  };
}
