import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { HEIGHTS } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const RESEND_DELAY_MS = 30_000;
const TICK_MS = 1000;

/** Counts down by the clock, because timers pause while the user is in the mail app. */
export function ResendButton({ onResend }: { onResend: () => Promise<void> }): ReactElement {
  const [nowMs, setNowMs] = useState(() => Date.now());
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSeconds = Math.round((sentAtMs + RESEND_DELAY_MS - nowMs) / TICK_MS);
  const isWaiting = remainingSeconds > 0;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);
  const [resendCode, isResending] = useAsyncAction(async () => {
    await onResend();
    setNowMs(Date.now());
    setSentAtMs(Date.now());
  });

  return isWaiting ? (
    <VStack justify="center" style={styles.countdown}>
      <Text color="muted" align="center">{`Send a new code in ${remainingSeconds} s`}</Text>
    </VStack>
  ) : (
    <Button
      variant="link"
      icon={RotateCcw}
      label="Send a new code"
      isLoading={isResending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: HEIGHTS.touchTarget } });
