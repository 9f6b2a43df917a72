import { skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { MediaLibrary } from '@/services/media-library';

import { useOpenSession } from './use-session';

type Key = string | null | undefined;

export const useMedia = (): Pick<MediaLibrary, 'add' | 'read'> => useOpenSession().media;

/** An address for an image view, once the file is on this device. */
export function useMediaUri(key: Key): string | undefined {
  const { media } = useOpenSession();
  const { data } = useQuery({
    queryKey: ['media', key],
    queryFn: key ? () => media.uriOf(key) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    // A row can arrive before the device that made it has uploaded its file.
    retry: true,
  });
  return data ?? undefined;
}

/** Whether the file has yet to reach the server. */
export function useMediaPending(key: Key): boolean {
  const { media } = useOpenSession();
  return useSyncExternalStore(media.subscribe, () =>
    media.queued().some((file) => file.key === key),
  );
}
