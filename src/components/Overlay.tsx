import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { OverlayToast } from './Toast';

type OverlayProps = PropsWithChildren<{ onRequestClose: () => void }>;

/**
 * iOS cannot present a modal while another is closing, which a menu that opens a confirmation
 * would need, so there an overlay is a view in the window.
 */
function WindowOverlay({ onRequestClose, children }: OverlayProps): ReactElement {
  // Unlike a modal, it would leave a covered input focused. An `autoFocus` input inside it
  // reports its focus only after this effect, so it keeps the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* View flattening would otherwise remove this view, and VoiceOver's escape with it. */}
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalOverlay(props: OverlayProps): ReactElement {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}

/** Covers the whole window, and so is hidden while another screen covers its own. */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactElement | null {
  if (!useIsFocused()) return null;
  const Container = Platform.OS === 'ios' ? WindowOverlay : ModalOverlay;
  return (
    <Container onRequestClose={onRequestClose}>
      {children}
      <OverlayToast />
    </Container>
  );
}
