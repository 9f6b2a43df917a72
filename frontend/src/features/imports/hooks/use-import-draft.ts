import { useEffect, useMemo, useReducer, useState } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { useProgress } from '@/hooks/use-progress';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { LEDGER_TABLES } from '@bookkeeping/core/books';
import {
  accountNamed,
  importChanges,
  previewImport,
  readForImport,
  rememberedMapping,
  suggestedAccount,
  type Destination,
  type ReadFile,
} from '@bookkeeping/core/books/imports';
import { withAnswer, type MoneyFile } from '@bookkeeping/core/files/statements';
import { atPace, combineChanges } from '@bookkeeping/core/model';

interface Reads {
  /** Whose answers are remembered rests on this one, since they lead to a new reading. */
  first?: ReadFile;
  /** The latest, which stays until the next. */
  read?: ReadFile;
}

const withRead = ({ first }: Reads, read: ReadFile): Reads => ({ first: first ?? read, read });

/** Reads the file anew whenever the way to read it changes. That comes as JSON, so that an equal one does not. */
function useReading(file: MoneyFile, mappingJson: string, onRead: (read: ReadFile) => void) {
  const { progress, track } = useProgress();

  useEffect(() => {
    let isWanted = true;
    void track('Reading the file', (pace) =>
      atPace(readForImport(file, JSON.parse(mappingJson)), pace, () => isWanted),
    ).then((result) => result && onRead(result));
    return () => {
      isWanted = false;
    };
  }, [file, mappingJson, track, onRead]);

  return progress;
}

/** The user's choices for an opened file, and what importing it would add. */
export function useImportDraft(file: MoneyFile, file_name: string) {
  const books = useLedger(...LEDGER_TABLES);
  const [answers, answer] = useReducer(withAnswer, {});
  const [chosen, setChosen] = useState<Record<number, Partial<Destination>>>({});
  const [{ first, read }, noteRead] = useReducer(withRead, {});
  const { layout } = file;

  const firstName = useMemo(
    () =>
      first?.statements[0] &&
      suggestedAccount(books.ledger, first.statements[0], layout, first.questions.length === 0),
    [books.ledger, first, layout],
  );
  const remembered = first && rememberedMapping(books.ledger, layout, chosen[0]?.name ?? firstName);
  const mappingJson = JSON.stringify(withAnswer(remembered ?? {}, answers));
  const progress = useReading(file, mappingJson, noteRead);

  const destinations = useMemo(
    () =>
      read?.statements.map((statement, index) => {
        const name = chosen[index]?.name ?? suggestedAccount(books.ledger, statement, layout);
        const use = chosen[index]?.use ?? accountNamed(books, name)?.use ?? 'mixed';
        return { name, use, kind: read.mapping.kind };
      }) ?? [],
    [books, chosen, layout, read],
  );

  const planned = useMemo(() => {
    if (!read || destinations.some(({ name }) => !name.trim())) return undefined;
    const stamps = { now: nowInstant(), newId };
    const changes = combineChanges(
      ...read.statements.map((statement, index) =>
        importChanges(
          books,
          {
            statement,
            into: destinations[index] as Destination,
            mapping: read.mapping,
            layout,
            file_name,
          },
          stamps,
        ),
      ),
    );
    return { changes, ...previewImport(books, changes) };
  }, [books, destinations, file_name, layout, read]);

  return {
    read,
    progress,
    answer,
    destinations,
    choose: (index: number, choice: Partial<Destination>) =>
      setChosen({ ...chosen, [index]: { ...chosen[index], ...choice } }),
    isRemembered: remembered !== undefined,
    planned,
    isCurrent: JSON.stringify(read?.mapping) === mappingJson,
  };
}
