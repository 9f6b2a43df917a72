import { skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { MediaFile } from '@/api/multipart';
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

export interface ShownFile extends MediaFile {
  uri: string;
}

/** For a file that may be something other than an image. */
export function useMediaFile(key: Key): ShownFile | undefined {
  const { media } = useOpenSession();
  const uri = useMediaUri(key);
  return useQuery({
    queryKey: ['media', key, 'content'],
    queryFn: key && uri ? async () => ({ ...(await media.read(key)), uri }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/** Whether the file has yet to reach the server. */
export function useMediaPending(key: Key): boolean {
  const { media } = useOpenSession();
  return useSyncExternalStore(media.subscribe, () =>
    media.queued().some((file) => file.key === key),
  );
}
