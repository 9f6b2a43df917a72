import { useEffect, useMemo, useState } from 'react';

import { useBooks } from '@/hooks/use-books';
import { useProgress } from '@/hooks/use-progress';
import {
  atPace,
  planImport,
  readMovements,
  rememberedMapping,
  suggestedAccount,
  type FileMovements,
  type Mapping,
  type Reading,
  type StatementFile,
} from '@bookkeeping/core/imports';

/** Reads the file anew whenever the user changes how. The last result stays until the next. */
function useMovements(file: StatementFile, reading: Reading) {
  const [read, setRead] = useState<FileMovements>();
  const { progress, track } = useProgress();

  useEffect(() => {
    let isWanted = true;
    void track('Reading the file', (pace) =>
      atPace(readMovements(file, reading), pace, () => isWanted),
    ).then((result) => result && setRead(result));
    return () => {
      isWanted = false;
    };
  }, [file, reading, track]);

  return { read, progress };
}

/** The user's choices for an opened file, and what importing it would add. */
export function useImportDraft(file: StatementFile) {
  const books = useBooks('entries', 'imports');
  const [typed, setAccount] = useState<string>();
  const [corrected, setMapping] = useState<Mapping>();
  const [keepsRepeats, setKeepsRepeats] = useState(false);

  const account = typed ?? suggestedAccount(books.imports, file, corrected?.source);
  const remembered = rememberedMapping(books.imports, file, account);
  const mapping = corrected ?? remembered ?? file.mapping;
  const reading = useMemo(
    () => ({ account: account.trim(), layout: file.layout, mapping }),
    [account, file, mapping],
  );
  const { read, progress } = useMovements(file, reading);
  const plan = useMemo(
    () => read && planImport(books, read.movements, read.reading, keepsRepeats),
    [books, read, keepsRepeats],
  );

  return {
    account,
    setAccount,
    reading,
    setMapping,
    keepsRepeats,
    setKeepsRepeats,
    isRemembered: remembered !== undefined,
    doubts: remembered ? {} : file.doubts,
    read,
    progress,
    plan,
    isCurrent: read?.reading === reading,
  };
}
