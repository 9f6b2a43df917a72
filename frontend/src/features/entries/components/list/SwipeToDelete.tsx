import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui';

export { GestureHandlerRootView as SwipeArea } from 'react-native-gesture-handler';

export interface SwipeToDeleteProps {
  /** Changes when a list reuses the row for another. */
  rowId: string;
  enabled: boolean;
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

const renderDeleteHint = () => (
  <View aria-hidden className="ml-2 w-20 items-center justify-center rounded-row bg-danger">
    <Icon name="trash-outline" color="on-brand" />
  </View>
);

export function SwipeToDelete({ rowId, enabled, onDelete, children }: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const isOpen = useRef(false);
  useEffect(() => {
    if (isOpen.current) swipeable.current?.reset();
    isOpen.current = false;
  }, [rowId]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      rightThreshold={60}
      renderRightActions={renderDeleteHint}
      onSwipeableOpenStartDrag={() => (isOpen.current = true)}
      onSwipeableClose={() => (isOpen.current = false)}
      onSwipeableWillOpen={() => void onDelete().then(() => swipeable.current?.close())}
    >
      {children}
    </Swipeable>
  );
}
