import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { type Toast, useFeedbackStore } from '@/stores/feedback';

import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { colors, cardShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const isSuccess = toast.tone === 'positive';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = isSuccess ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(() => useFeedbackStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast, isSuccess]);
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
      <Icon glyph={isSuccess ? CircleCheck : CircleAlert} color={toast.tone} />
      <VStack fill>
        <Text variant="title">{toast.message}</Text>
      </VStack>
    </HStack>
  );
}

/** Shows what `showToast` and `confirmAction` ask for. The root layout mounts it once. */
export function FeedbackHost(): ReactElement {
  const { toast, confirmation } = useFeedbackStore();
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {confirmation && (
        <Sheet
          title={confirmation.title}
          onClose={() => confirmation.resolve(false)}
          footer={
            <VStack gap={SPACING.inline}>
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive ? 'destructive' : 'primary'}
                onPress={() => confirmation.resolve(true)}
              />
              <Button
                label={confirmation.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => confirmation.resolve(false)}
              />
            </VStack>
          }
        >
          <Text color="muted">{confirmation.message}</Text>
        </Sheet>
      )}
    </>
  );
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
