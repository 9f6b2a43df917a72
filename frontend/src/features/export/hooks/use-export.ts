import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useTaxTables } from '@/features/taxes/hooks/use-tax-tables';
import { useBooks } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { useMedia } from '@/providers/use-media';
import { shareFile } from '@/services/files';
import type { ExportProgress } from '@bookkeeping/core/export';
import { TABLE_NAMES } from '@bookkeeping/core/model';

export function useExport() {
  const books = useBooks(...TABLE_NAMES);
  const tables = useTaxTables();
  const media = useMedia();
  const today = useToday();
  const [progress, setProgress] = useState<ExportProgress>();

  const { mutate, data, error } = useMutation({
    networkMode: 'always',
    onMutate: () => setProgress({ stage: 'collecting', share: 0 }),
    onSettled: () => setProgress(undefined),
    mutationFn: async () => {
      const { exportAllData } = await import('@bookkeeping/core/export');
      const { bytes, ...contents } = await exportAllData({
        books,
        tables,
        readFile: media.read,
        onProgress: setProgress,
      });
      await shareFile({ name: `bookkeeping-${today}.zip`, type: 'application/zip', bytes });
      return contents;
    },
  });
  return { start: () => mutate(), progress, result: data, error };
}
