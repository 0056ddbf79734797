import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useFeedbackStore } from '@/stores/feedback';

import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

/** The ids of the open overlays, with the topmost last. */
const useOverlayIds = create<string[]>(() => []);

function ToastView(): ReactElement | null {
  const { colors, cardShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useFeedbackStore((state) => state.toast);
  if (!toast) return null;
  const surface = {
    backgroundColor: colors.mainCard,
    borderColor: colors[toast.tone],
    boxShadow: cardShadow,
  };
  return (
    <HStack
      gap={10}
      role="status"
      style={[styles.toast, surface, { top: insets.top + SPACING.inline }]}
    >
      <Icon glyph={toast.tone === 'positive' ? CircleCheck : CircleAlert} color={toast.tone} />
      <VStack fill>
        <Text variant="title">{toast.message}</Text>
      </VStack>
    </HStack>
  );
}

/** Shows the toast while no overlay is open. */
export function RootToast(): ReactElement | null {
  return useOverlayIds((ids) => ids.length === 0) ? <ToastView /> : null;
}

/** An overlay is drawn above the whole root view, so the topmost one shows the toast itself. */
export function OverlayToast(): ReactElement | null {
  const overlayId = useId();
  useEffect(() => {
    useOverlayIds.setState((ids) => [...ids, overlayId], true);
    return () => useOverlayIds.setState((ids) => ids.filter((id) => id !== overlayId), true);
  }, [overlayId]);
  return useOverlayIds((ids) => ids.at(-1) === overlayId) ? <ToastView /> : null;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADII.tile,
    pointerEvents: 'none',
  },
});
