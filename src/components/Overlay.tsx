import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Covers the whole window. iOS cannot present a modal while another is closing, which a menu that
 * opens a confirmation would need, so there it is a window overlay and not a modal.
 */
export function Overlay({
  onRequestClose,
  children,
}: PropsWithChildren<{ onRequestClose: () => void }>): ReactElement {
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
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
