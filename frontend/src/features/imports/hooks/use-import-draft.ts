import { useEffect, useMemo, useReducer, useState } from 'react';

import { useBooks } from '@/hooks/use-books';
import { useProgress } from '@/hooks/use-progress';
import {
  planImport,
  readMovements,
  rememberedMapping,
  suggestedAccount,
  type FileMovements,
  type Reading,
} from '@bookkeeping/core/books/imports';
import { type Mapping, type StatementFile } from '@bookkeeping/core/files/statements';
import { atPace } from '@bookkeeping/core/model';

interface Reads {
  /** The account's name rests on this one, since a new name leads to a new reading. */
  first?: FileMovements;
  /** The latest, which stays until the next. */
  read?: FileMovements;
}

const withRead = ({ first }: Reads, read: FileMovements): Reads => ({ first: first ?? read, read });

/** Reads the file anew whenever the user changes how. */
function useMovements(
  file: StatementFile,
  reading: Reading,
  onRead: (read: FileMovements) => void,
) {
  const { progress, track } = useProgress();

  useEffect(() => {
    let isWanted = true;
    void track('Reading the file', (pace) =>
      atPace(readMovements(file, reading), pace, () => isWanted),
    ).then((result) => result && onRead(result));
    return () => {
      isWanted = false;
    };
  }, [file, reading, track, onRead]);

  return progress;
}

/** The user's choices for an opened file, and what importing it would add. */
export function useImportDraft(file: StatementFile) {
  const books = useBooks('entries', 'imports');
  const [typed, setAccount] = useState<string>();
  const [corrected, setMapping] = useState<Mapping>();
  const [keepsRepeats, setKeepsRepeats] = useState(false);
  const [{ first, read }, noteRead] = useReducer(withRead, {});

  const source = corrected?.source;
  const account = useMemo(
    () => typed ?? suggestedAccount(books, file, first?.movements, source),
    [typed, books, file, first, source],
  );
  const remembered = rememberedMapping(books.imports, file, account);
  const mapping = corrected ?? remembered ?? file.mapping;
  const reading = useMemo(
    () => ({ account: account.trim(), layout: file.layout, mapping }),
    [account, file, mapping],
  );
  const progress = useMovements(file, reading, noteRead);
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
