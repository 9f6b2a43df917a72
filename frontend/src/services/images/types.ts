export interface Size {
  width: number;
  height: number;
}

export type ImageType = 'image/jpeg' | 'image/png';

/** An upright, scaled-down picture without the camera's metadata, such as where it was taken. */
export interface Photo {
  uri: string;
  bytes: Uint8Array;
  type: ImageType;
}

/** Saves a picture again at the size that `fit` gives. It rejects with a message that is fit to show. */
export type Redraw = (source: string, type: ImageType, fit: (size: Size) => Size) => Promise<Photo>;

export const JPEG_QUALITY = 0.75;

export function refuseFile(): never {
  throw new Error('That file is not a picture that can be opened here. Choose a JPEG or PNG.');
}
