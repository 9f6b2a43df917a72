import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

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
