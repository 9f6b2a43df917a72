import { useState } from 'react';

import { useFeedback } from '@/components/ui';
import { newId } from '@/services/ids';

import { useMedia, type ShownFile } from './use-media';

/** A photo, or a receipt's PDF, with the key that rows will know it by. */
export interface NewPhoto extends ShownFile {
  key: string;
}

export const withKey = <File extends ShownFile>(photo: File) => ({ ...photo, key: newId() });

/** Gives a function to call before saving the row that has a photo's key. It tells whether to go on. */
export function useStorePhoto() {
  const media = useMedia();
  const { toastError } = useFeedback();

  return async ({ bytes, type, key }: NewPhoto): Promise<boolean> => {
    try {
      await media.add({ bytes, type }, key);
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  };
}

/** Holds a form's photo in memory, so that one in a discarded form is never stored or uploaded. */
export function useNewPhoto(initial?: NewPhoto) {
  const [photo, setPhoto] = useState(initial);
  const storePhoto = useStorePhoto();
  return { photo, setPhoto, store: async () => !photo || storePhoto(photo) };
}

export type NewPhotoState = ReturnType<typeof useNewPhoto>;
