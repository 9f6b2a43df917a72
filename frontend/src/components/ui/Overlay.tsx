import { View } from 'react-native';

import { useKeyboardDismissal } from '@/services/keyboard';
import { useFocusReturn } from '@/services/window';

import { TopLayer, type OverlayProps } from './TopLayer';

/** Dims the screen. Escape, Android's Back and a press outside all close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useKeyboardDismissal();
  useFocusReturn();
  return (
    <TopLayer label={label} onClose={onClose}>
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {children}
    </TopLayer>
  );
}
