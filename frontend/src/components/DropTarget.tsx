import type { ReactNode } from 'react';

import type { PickedFile } from '@/services/files';

export interface DropTargetProps {
  /** What dropping will do, such as "Drop to import". */
  label: string;
  onFiles: (files: [PickedFile, ...PickedFile[]]) => void;
}

/** Files are dragged only in a browser. */
export const DropTarget = (_props: DropTargetProps): ReactNode => null;
