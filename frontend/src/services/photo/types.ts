/** An upright, scaled-down JPEG without the camera's metadata, such as where it was taken. */
export interface Photo {
  uri: string;
  bytes: Uint8Array;
  type: 'image/jpeg';
}

export const JPEG_QUALITY = 0.75;

export function refuseFile(): never {
  throw new Error('That file is not a photo that can be opened here. Choose a JPEG or PNG.');
}
