import { useMutation } from '@tanstack/react-query';
import { startTransition, useState } from 'react';

import { useFeedback } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useProgress } from '@/hooks/use-progress';
import { useToday } from '@/hooks/use-today';
import { pickDocuments, type PickedFile } from '@/services/files';
import { newId } from '@/services/ids';
import type { BatchFile } from '@bookkeeping/core/books/batch';
import { openMoneyFile } from '@bookkeeping/core/files/statements';
import { checkFileSize } from '@bookkeeping/core/files/tables';
import { countOf, type Pace } from '@bookkeeping/core/model';

import { preloadReaders } from '../preload';

export interface RefusedFile {
  file: PickedFile;
  error: Error;
}

/** The files that the user has picked or dropped. One that cannot be opened does not stop the others. */
export function useOpenedFiles() {
  const { time_zone } = useProfile();
  const today = useToday();
  const { progress, track } = useProgress();
  const { toastError } = useFeedback();
  const [files, setFiles] = useState<readonly BatchFile[]>([]);
  const [refused, setRefused] = useState<readonly RefusedFile[]>([]);

  async function openAll(picked: readonly PickedFile[], pace: Pace) {
    const [opened, failed]: [BatchFile[], RefusedFile[]] = [[], []];
    for (const [at, file] of picked.entries()) {
      const paceOfFile = (share: number) => pace((at + share) / picked.length);
      try {
        checkFileSize(file.size);
        const content = await openMoneyFile(await file.read(), time_zone, today, paceOfFile);
        opened.push({ id: newId(), name: file.name, content });
      } catch (error) {
        failed.push({ file, error: error as Error });
      }
      await paceOfFile(1);
    }
    const isRetried = ({ file }: RefusedFile) => picked.some(({ name }) => name === file.name);
    const stillRefused = files.length > 0 ? refused.filter((one) => !isRetried(one)) : [];
    setRefused([...stillRefused, ...failed]);
    // React holds a fallback for 300 ms, and in a transition it shows none while the preview's code loads.
    startTransition(() => setFiles((earlier) => [...earlier, ...opened]));
  }

  const { mutate: add, isPending: isOpening } = useMutation({
    mutationFn: (picked: readonly PickedFile[]) =>
      track(`Reading ${countOf(picked.length, 'file')}`, (pace) => openAll(picked, pace)),
  });

  return {
    files,
    refused,
    progress,
    isOpening,
    add,
    async choose() {
      preloadReaders();
      const picked = await pickDocuments().catch(toastError);
      if (picked && picked.length > 0) add(picked);
    },
    remove: (ids: readonly string[]) =>
      setFiles((earlier) => earlier.filter(({ id }) => !ids.includes(id))),
    startOver() {
      setFiles([]);
      setRefused([]);
    },
  };
}

export type OpenedFiles = ReturnType<typeof useOpenedFiles>;
