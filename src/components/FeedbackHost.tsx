import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFeedbackStore } from '@/stores/feedback';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { VStack } from './Stack';
import { Text } from './Text';
import { RootToast } from './Toast';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

/** Shows what `showToast` and `confirmAction` ask for. The root layout mounts it once. */
export function FeedbackHost(): ReactElement {
  const { toast, confirmation } = useFeedbackStore();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === 'positive' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(() => useFeedbackStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <>
      <RootToast />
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
