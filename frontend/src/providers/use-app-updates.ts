import { useEffect } from 'react';

import { useFeedback } from '@/components/ui';
import { installForOffline } from '@/services/app-updates';

export function useAppUpdates() {
  const { toast } = useFeedback();
  useEffect(() => {
    installForOffline((apply) =>
      toast({ text: 'A new version is ready', action: { label: 'Reload', onPress: apply } }),
    );
  }, [toast]);
}
