import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { RowGroup } from './Card';
import { HStack, VStack } from './Stack';

const PULSE_DURATION_MS = 800;

function Placeholder({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return (
    <View style={{ width, height, borderRadius: 12, backgroundColor: useTheme().tints.accent }} />
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <HStack key={index} gap={SPACING.section} style={{ padding: 14 }}>
            <Placeholder width={40} height={40} />
            <VStack fill gap={SPACING.inline}>
              <Placeholder width="60%" height={12} />
              <Placeholder width="35%" height={10} />
            </VStack>
          </HStack>
        ))}
      </RowGroup>
    </Animated.View>
  );
}
