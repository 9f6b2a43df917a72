import type { IconName, Tone } from '@/components/ui';
import { countOf, formatCount } from '@bookkeeping/core/model';
import type { SyncStatus } from '@bookkeeping/core/sync';

import { useEngineStatus, useOpenConflicts, useQueuedFiles } from './use-sync-status';

interface SyncSummary {
  label: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

/** The state of sync in a few words. What waits for the user never hides that sync has stopped. */
export function useSyncSummary(): SyncSummary {
  const status = useEngineStatus();
  const files = useQueuedFiles();
  const refusedFiles = files.filter((file) => file.refusal).length;
  const toDecide = useOpenConflicts().length + status.rejected + refusedFiles;
  const flow = describeFlow({ ...status, pending: status.pending + files.length - refusedFiles });
  if (toDecide === 0) return flow;

  const label = 'Needs attention';
  const detail = `${countOf(toDecide, 'change')} could not sync without you. Nothing is lost.`;
  const look = { icon: 'warning', tone: 'caution' } as const;
  if (!status.error) return { label, detail, ...look };
  const stopped = describeFlow({ ...status, pending: 0 });
  return { label: `${stopped.label} · ${label}`, detail: `${stopped.detail} ${detail}`, ...look };
}

function describeFlow({ state, error, pending }: SyncStatus): SyncSummary {
  const withPending = (label: string) =>
    pending > 0 ? `${label} · ${formatCount(pending)} pending` : label;

  if (state === 'old-app' || state === 'old-server') {
    const label = withPending(state === 'old-app' ? 'Update the app' : 'Update the server');
    const detail = `${error} Keep working: what you save waits on this device.`;
    return { label, detail, icon: 'alert-circle', tone: 'caution' };
  }
  if (state === 'offline') {
    const detail =
      'Keep working. What you save stays on this device, and syncs once it reconnects.';
    return { label: withPending('Offline'), detail, icon: 'cloud-offline', tone: 'neutral' };
  }
  if (state === 'failing') {
    const detail = `${error} Your work is safe on this device, and sync keeps trying.`;
    return { label: withPending('Not syncing'), detail, icon: 'alert-circle', tone: 'negative' };
  }
  if (pending > 0 || state === 'syncing') {
    const label = pending > 0 ? `${formatCount(pending)} pending` : 'Syncing';
    return {
      label,
      detail: 'Bringing this device and the server in step.',
      icon: 'sync',
      tone: 'brand',
    };
  }
  const detail = 'Everything on this device is on the server too.';
  return { label: 'Synced', detail, icon: 'cloud-done', tone: 'positive' };
}
