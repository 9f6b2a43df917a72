import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen. Escape, Android's Back and a press outside all close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {children}
    </Modal>
  );
}
