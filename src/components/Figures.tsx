/** Ways to show a number. */
import type { BigSource } from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, HEIGHTS, RADII, TYPOGRAPHY } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A lead figure with more characters than this is set smaller, to stay on one line. */
const FULL_SIZE_LENGTH = 11;

interface LeadFigureProps {
  major: string;
  /** Set smaller and muted: minor units, or a unit. */
  minor?: string;
  color?: ColorName;
}

export function LeadFigure({ major, minor = '', color }: LeadFigureProps): ReactElement {
  const scale = Math.min(1, FULL_SIZE_LENGTH / (major.length + minor.length / 2));
  const fontSize = TYPOGRAPHY.leadFigure.fontSize * scale;
  return (
    <Text
      variant="leadFigure"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize }}
    >
      {major}
      <Text
        variant="leadFigure"
        color="muted"
        style={{ fontSize: fontSize * 0.56, letterSpacing: -0.4 }}
      >
        {minor}
      </Text>
    </Text>
  );
}

interface LeadAmountProps {
  amount: BigSource;
  /** Pass 0 for a summary figure. */
  scale?: number;
  color?: ColorName;
}

export function LeadAmount({ amount, scale, color }: LeadAmountProps): ReactElement {
  const { major, minor, suffix } = useFormatter().splitMoney(amount, scale);
  return <LeadFigure major={major} minor={minor + suffix} color={color} />;
}

interface StatProps {
  value: string;
  label: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A supporting figure above its caption. Several in an `HStack` share its width equally. */
export function Stat({ value, label, color, onPress }: StatProps): ReactElement {
  const content = (
    <>
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.stat, styles.touchableStat]}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.stat}>{content}</View>
  );
}

interface AmountLineProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  color?: ColorName;
}

/** One line of a breakdown: a label at the left and its value at the right. */
export function AmountLine({ label, value, isEmphasized, color }: AmountLineProps): ReactElement {
  const variant = isEmphasized ? 'title' : 'body';
  return (
    <HStack align="flex-start" accessible>
      <VStack fill>
        <Text variant={variant} color={isEmphasized ? 'text' : 'muted'}>
          {label}
        </Text>
      </VStack>
      <Text variant={variant} color={color} align="right" style={styles.lineValue}>
        {value}
      </Text>
    </HStack>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'positive',
}: ProgressBarProps): ReactElement {
  const { colors, tints } = useTheme();
  const pct = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(pct)}
      style={[styles.track, { backgroundColor: tints.accent }]}
    >
      <View style={[styles.track, { width: `${pct}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
  touchableStat: { minHeight: HEIGHTS.touchTarget },
  lineValue: { maxWidth: '65%' },
  track: { height: 8, borderRadius: RADII.round },
});
