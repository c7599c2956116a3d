import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps extends PropsWithChildren {
  label: string;
  onRequestClose: () => void;
}

/** Covers the whole window and holds the focus. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  // iOS drops a Modal that opens while another is showing or closing. Window overlays stack freely.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** Floats over iOS's modal screens and lets touches through. */
export function PassiveOverlay({ children }: PropsWithChildren): ReactElement {
  if (Platform.OS !== 'ios') return <>{children}</>;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}
