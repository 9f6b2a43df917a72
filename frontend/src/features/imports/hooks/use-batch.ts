import { useEffect, useMemo, useState } from 'react';

import { useLedger } from '@/hooks/use-ledger';
import { useProgress } from '@/hooks/use-progress';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { LEDGER_TABLES } from '@bookkeeping/core/books';
import {
  compareYears,
  moveOf,
  NOTHING_SAID,
  planBatch,
  readBatch,
  toolCategoriesOf,
  withAccountName,
  withCorrection,
  type BatchBooks,
  type BatchFile,
  type ReadBatchFile,
  type Reply,
  type Said,
} from '@bookkeeping/core/books/batch';
import type { Answers } from '@bookkeeping/core/files/statements';
import { atPace, type Account } from '@bookkeeping/core/model';

const stamps = () => ({ now: nowInstant(), newId });

interface Reading {
  files: readonly ReadBatchFile[];
  opened?: readonly BatchFile[];
  said?: Said;
}

/** The latest reading stays until the next is done. */
function useReading(books: BatchBooks, opened: readonly BatchFile[], said: Said) {
  const { progress, track } = useProgress();
  const [reading, setReading] = useState<Reading>({ files: [] });

  useEffect(() => {
    let isWanted = true;
    void track('Checking the rows', (pace) =>
      atPace(readBatch(books, opened, said, stamps()), pace, () => isWanted),
    ).then((files) => files && setReading({ files, opened, said }));
    return () => {
      isWanted = false;
    };
  }, [books, opened, said, track]);

  const isCurrent = reading.opened === opened && reading.said === said;
  return { files: reading.files, progress, isCurrent };
}

/** What the user says of some opened files, and what importing them would add. */
export function useBatch(opened: readonly BatchFile[], isSaving: boolean) {
  const latest = useLedger(...LEDGER_TABLES);
  // The batch's own saving changes the books, and is no reason to read it all again.
  const [books, setBooks] = useState(latest);
  if (books !== latest && !isSaving) setBooks(latest);

  const [said, setSaid] = useState(NOTHING_SAID);
  const [uses, setUses] = useState<Record<string, Account['use']>>({});
  const [categoryIds, setCategoryIds] = useState<Record<string, string>>({});
  const { files, ...status } = useReading(books, opened, said);

  const asking = files.find(({ read }) => read.questions.length > 0);
  const unnamed = files.flatMap(({ parts }) => parts).filter((part) => !part.account_name);
  const isSettled = files.length > 0 && !asking && unnamed.length === 0;
  const move = useMemo(() => moveOf(books, files, categoryIds), [books, files, categoryIds]);
  const plan = useMemo(() => {
    if (!isSettled) return undefined;
    const tool_categories = move && toolCategoriesOf(move);
    const planned = planBatch(books, files, { uses, tool_categories }, stamps());
    return { ...planned, years: move ? compareYears(books, move, planned) : [] };
  }, [books, files, isSettled, move, uses]);

  return {
    ...status,
    files,
    asking,
    unnamed,
    move,
    plan,
    reply: (reply: Reply) => setSaid({ ...said, replies: [...said.replies, reply] }),
    correct: (some: readonly BatchFile[], answer: Answers) =>
      setSaid(withCorrection(said, some, answer)),
    rename: (partIds: readonly string[], name: string) =>
      setSaid(withAccountName(said, files, partIds, name)),
    setUse: (accountId: string, use: Account['use']) => setUses({ ...uses, [accountId]: use }),
    setCategory: (key: string, id: string) => setCategoryIds({ ...categoryIds, [key]: id }),
  };
}

export type Batch = ReturnType<typeof useBatch>;
