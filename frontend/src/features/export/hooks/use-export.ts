import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useTaxTables } from '@/features/taxes/hooks/use-tax-tables';
import { useToday } from '@/hooks/use-today';
import { useMedia } from '@/providers/use-media';
import { useOpenSession } from '@/providers/use-session';
import { shareAsWritten } from '@/services/files';
import { TABLE_NAMES, type Books } from '@bookkeeping/core/model';
import type { ExportProgress } from '@bookkeeping/core/reports/export';

const SYNCING = { stage: 'syncing', share: 0 } as const;

export function useExport() {
  const { books: store, engine } = useOpenSession();
  const tables = useTaxTables();
  const media = useMedia();
  const today = useToday();
  const [progress, setProgress] = useState<ExportProgress | typeof SYNCING>();

  const { mutate, data, error } = useMutation({
    onMutate: () => setProgress(SYNCING),
    onSettled: () => setProgress(undefined),
    mutationFn: async () => {
      await engine.sync();
      const isCurrent = engine.status().error === null;
      const books = Object.fromEntries(
        TABLE_NAMES.map((name) => [name, store.rows(name)]),
      ) as Books;
      const { exportAllData } = await import('@bookkeeping/core/reports/export');
      const contents = await shareAsWritten(
        { name: `bookkeeping-${today}.zip`, type: 'application/zip' },
        (write) =>
          exportAllData({ books, tables, readFile: media.read, write, onProgress: setProgress }),
      );
      return { ...contents, isCurrent };
    },
  });
  return { start: () => mutate(), progress, result: data, error };
}
