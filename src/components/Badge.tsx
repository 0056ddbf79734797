import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconGlyph } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  /** `alert` is white on red, for the VOID mark. */
  tone: Tone | 'alert';
  icon?: IconGlyph;
  /** Adds the clock mark of a row whose change has not synced yet. */
  isPending?: boolean;
}

export function Badge({ label, tone, icon, isPending }: BadgeProps): ReactElement {
  const { colors, tints } = useTheme();
  const color = tone === 'alert' ? 'onPrimary' : tone;
  const glyph = isPending ? Clock : icon;
  return (
    <HStack
      gap={4}
      accessible
      aria-label={isPending ? `${label}, waiting to sync` : label}
      style={[styles.badge, { backgroundColor: tone === 'alert' ? colors.alert : tints[tone] }]}
    >
      {glyph && <Icon glyph={glyph} color={color} size={13} />}
      <Text variant="badge" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.round },
  label: { flexShrink: 1 },
});
