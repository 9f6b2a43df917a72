import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/api-error';
import { useOpenSession } from '@/providers/use-session';
import { shareAsWritten } from '@/services/files';
import type {
  ArchiveContents,
  ArchivePorts,
  ArchiveProgress,
} from '@bookkeeping/core/reports/archive';
import type { BooksStore } from '@bookkeeping/core/sync';

import { Patience } from '../patience';

const SYNCING = { stage: 'syncing', share: 0 } as const;

export type Archive = ReturnType<typeof useArchive>;

/** Syncs, and then makes a ZIP with `write` and hands it to the user. */
export function useArchive(
  name: string,
  write: (store: BooksStore, ports: ArchivePorts) => Promise<ArchiveContents>,
) {
  const { books: store, engine, media } = useOpenSession();
  const [progress, setProgress] = useState<ArchiveProgress | typeof SYNCING>();

  function onProgress(latest: ArchiveProgress) {
    setProgress(latest);
    return new Promise((drawn) => setTimeout(drawn));
  }

  const { mutate, data, error, variables } = useMutation({
    onMutate: () => setProgress(SYNCING),
    onSettled: () => setProgress(undefined),
    async mutationFn(patience: Patience) {
      await patience.wait(() => engine.sync()).catch(() => {});
      const isCurrent = !patience.isOver && engine.status().error === null;
      setProgress({ stage: 'collecting', share: 0 });

      const readFile = (key: string) =>
        media
          .read(key, (download) => patience.wait(download))
          .catch((failure) => {
            if (failure instanceof ApiError && failure.code === 'timeout') patience.end();
            throw failure;
          });
      const contents = await shareAsWritten({ name, type: 'application/zip' }, (writeBytes) =>
        write(store, { readFile, write: writeBytes, onProgress }),
      );
      return { ...contents, isCurrent };
    },
  });
  return {
    start: () => mutate(new Patience()),
    goOnAlone: () => variables?.end(),
    progress,
    result: data,
    error,
  };
}
