import type { IconName, Tone } from '@/components/ui';
import { countOf, formatCount } from '@bookkeeping/core/model';

import { useEngineStatus, useOpenConflicts, useQueuedFiles } from './use-sync-status';

interface SyncSummary {
  label: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

/** The state of sync in a few words, the most pressing first. */
export function useSyncSummary(): SyncSummary {
  const { state, error, pending: pendingRows, rejected } = useEngineStatus();
  const files = useQueuedFiles();
  const refusedFiles = files.filter((file) => file.refusal).length;
  const toDecide = useOpenConflicts().length + rejected + refusedFiles;
  const pending = pendingRows + files.length - refusedFiles;
  const withPending = (label: string) =>
    pending > 0 ? `${label} · ${formatCount(pending)} pending` : label;

  if (toDecide > 0) {
    const detail = `${countOf(toDecide, 'change')} could not sync without you. Nothing is lost.`;
    return { label: 'Needs attention', detail, icon: 'warning', tone: 'caution' };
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
