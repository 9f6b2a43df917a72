import { useState } from 'react';

import { useFeedback } from '@/components/ui';
import { newId } from '@/services/ids';

import { useMedia, type ShownFile } from './use-media';

/** A photo, or a receipt's PDF, with the key that rows will know it by. */
export interface NewPhoto extends ShownFile {
  key: string;
}

export const withKey = <File extends ShownFile>(photo: File) => ({ ...photo, key: newId() });

/** Holds a form's photo in memory, so that one in a discarded form is never stored or uploaded. */
export function useNewPhoto(initial?: NewPhoto) {
  const [photo, setPhoto] = useState(initial);
  const media = useMedia();
  const { toastError } = useFeedback();

  /** Call it before saving the row that has the key. It tells whether to go on. */
  async function store(): Promise<boolean> {
    try {
      if (photo) await media.add({ bytes: photo.bytes, type: photo.type }, photo.key);
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  }

  return { photo, setPhoto, store };
}

export type NewPhotoState = ReturnType<typeof useNewPhoto>;
