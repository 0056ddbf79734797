import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from '@/components/Gradient';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Emblem } from './Emblem';

const EMBLEM_SIZE = 104;
const HALO_RADIUS = 380;
const RING_RADII = [74, 132, 204, 288];
/** Keeps the button below the field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

function Halo(): ReactElement {
  const id = useSvgId();
  const { colors } = useTheme();
  const center = { cx: HALO_RADIUS, cy: HALO_RADIUS };
  return (
    <View style={styles.halo}>
      <Svg width={HALO_RADIUS * 2} height={HALO_RADIUS * 2}>
        <Defs>
          <RadialGradient id={id} {...center} r={HALO_RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.5} />
            <Stop offset="0.45" stopColor={colors.primary} stopOpacity={0.17} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...center} r={HALO_RADIUS} fill={`url(#${id})`} />
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            {...center}
            r={radius}
            fill="none"
            stroke={index === 0 ? colors.gold : colors.accent}
            strokeOpacity={0.24 / (index + 1) ** 1.2}
          />
        ))}
      </Svg>
    </View>
  );
}

interface SignInFrameProps extends PropsWithChildren {
  title: string;
  message: string;
}

export function SignInFrame({ title, message, children }: SignInFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + 36, paddingBottom: insets.bottom + SPACING.gutter },
      ]}
    >
      <VStack gap={24} justify="center" style={styles.body}>
        <View aria-hidden style={styles.emblem}>
          <Halo />
          <View>
            <Emblem size={EMBLEM_SIZE} />
          </View>
        </View>
        <VStack gap={6}>
          <Text variant="serif" align="center" role="heading" aria-label={title}>
            {title}
            <Text variant="serif" color="gold">
              .
            </Text>
          </Text>
          <Text color="muted" align="center">
            {message}
          </Text>
        </VStack>
        {children}
      </VStack>
      <VStack gap={2} align="center">
        <Text variant="serif" style={styles.wordmark}>
          Finegram
        </Text>
        <Text variant="label" align="center">
          Every piece, every gram
        </Text>
      </VStack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 24, paddingHorizontal: SPACING.gutter, overflow: 'hidden' },
  body: { flexGrow: 1 },
  emblem: { alignSelf: 'center', marginBottom: 20 },
  halo: {
    position: 'absolute',
    top: EMBLEM_SIZE / 2 - HALO_RADIUS,
    left: EMBLEM_SIZE / 2 - HALO_RADIUS,
    pointerEvents: 'none',
  },
  wordmark: { fontSize: 28, lineHeight: 34 },
});
