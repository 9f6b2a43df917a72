// The phone's swipe would bring a browser 1 MB of libraries, only to run them on its one thread.
import { Swipe } from '@/components/Swipe';

import type { SwipeToDeleteProps } from './SwipeToDelete';

export { Fragment as SwipeArea } from 'react';

export function SwipeToDelete({ enabled, onDelete, children }: SwipeToDeleteProps) {
  return <Swipe left={enabled ? { label: 'Delete', onPress: onDelete } : null}>{children}</Swipe>;
}
