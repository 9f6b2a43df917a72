import type { ReactNode } from 'react';

export interface Camera {
  status: 'asking' | 'allowed' | 'refused' | 'absent';
  /** The live picture, which fills its parent. */
  preview: ReactNode;
  /** Gives the photo's address. It is missing until the camera has started. */
  takePhoto?: () => Promise<string>;
}

export const CAPTURE_FAILED = 'The camera gave no photo. Try again.';
