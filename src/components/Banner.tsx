import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HEIGHTS, RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconGlyph } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  /** `alert` is white on red, for missing rates. */
  tone: Tone | 'alert';
  title?: string;
  /** Follows the title on the same line. */
  message?: string;
  icon?: IconGlyph;
  /** A short label at the right, in place of the chevron. */
  note?: string;
  onPress?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TriangleAlert,
  note,
  onPress,
}: BannerProps): ReactElement {
  const { colors, tints } = useTheme();
  const color = tone === 'alert' ? 'onPrimary' : tone;
  const content = (
    <HStack
      gap={10}
      role={onPress ? undefined : 'alert'}
      style={[styles.banner, { backgroundColor: tone === 'alert' ? colors.alert : tints[tone] }]}
    >
      <Icon glyph={icon} color={color} size={18} />
      <VStack fill>
        <Text color={color} style={styles.text}>
          {title && (
            <Text variant="title" color={color} style={styles.text}>
              {title}
            </Text>
          )}
          {title && message && ' '}
          {message}
        </Text>
      </VStack>
      {note ? (
        <Text variant="label" color={color}>
          {note}
        </Text>
      ) : (
        onPress && <Icon glyph={ChevronRight} color={color} size={18} />
      )}
    </HStack>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  text: { fontSize: 14, lineHeight: 19 },
});
