import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { VStack } from './Stack';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 156;
const SPARKLE_PATH = 'M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z';

function Illustration({ icon, tone }: { icon: IconGlyph; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={78} cy={78} r={74} fill="none" stroke={colors[tone]} strokeOpacity={0.14} />
        <Circle
          cx={78}
          cy={78}
          r={56}
          fill={colors[tone]}
          fillOpacity={0.04}
          stroke={colors[tone]}
          strokeOpacity={0.26}
        />
        <Path d={SPARKLE_PATH} transform="translate(128 26)" fill={colors.goldFill} />
        <Path d={SPARKLE_PATH} transform="translate(30 108) scale(0.6)" fill={colors.goldFill} />
        <Circle cx={22} cy={30} r={2.5} fill={colors[tone]} fillOpacity={0.6} />
      </Svg>
      <IconTile icon={icon} tone={tone} size={64} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <VStack align="center" gap={SPACING.inline} style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </VStack>
  );
}

/** For a list that has rows, none of which matches the search or the filters. */
export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
      message="Check the spelling, or clear the search and filters."
      action={{ label: 'Clear search and filters', variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 28, paddingHorizontal: SPACING.gutter },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: SPACING.inline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 300 },
  action: { minWidth: 220, marginTop: SPACING.section },
});
