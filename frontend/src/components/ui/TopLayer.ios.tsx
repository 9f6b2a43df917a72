import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayProps } from './TopLayer';

/**
 * iOS presents one modal at a time: of two that open or close together, one is lost or stays on
 * screen for good. Views on the window stack freely.
 */
export function TopLayer({ onClose, children }: OverlayProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
