import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';

export function TopLayer({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
