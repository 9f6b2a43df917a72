import { useQuery } from '@tanstack/react-query';

import { Notice } from '@/components/ui';
import { isPersistent } from '@/services/storage/persistence';

import { useEngineStatus, useQueuedFiles } from '../hooks/use-sync-status';

/** Shows while work cannot be sent, and the browser has not promised to keep it. */
export function UnkeptWorkNotice() {
  const { error, pending, rejected } = useEngineStatus();
  const files = useQueuedFiles();
  const isStranded = rejected > 0 || (Boolean(error) && pending + files.length > 0);
  const { data: isKept = true } = useQuery({
    queryKey: ['persistence'],
    queryFn: isPersistent,
    enabled: isStranded,
  });

  if (!isStranded || isKept) return null;
  return (
    <Notice
      tone="caution"
      title="This browser may not keep your unsent work"
      message="Let it sync soon. Safari clears a site after seven days away, and a private window when it closes."
    />
  );
}
