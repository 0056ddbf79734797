import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, HEIGHTS, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** An `IconTile`, `Avatar` or thumbnail. */
  leading?: ReactNode;
  /** A figure at the right. */
  value?: string;
  valueColor?: ColorName;
  /** Below `value`: a caption or a `Badge`. */
  detail?: string | ReactElement;
  /** A control at the far right. It is outside the row's own touch target. */
  accessory?: ReactNode;
  /** Adds the clock mark of a row whose change has not synced yet. */
  isPending?: boolean;
  /** Drops the side padding, for a row inside a padded card or a sheet. */
  isFlush?: boolean;
  /** A pressable row with nothing at its right shows a chevron. */
  onPress?: () => void;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, value, detail, accessory, onPress } = props;
  const hasFigures = Boolean(value ?? detail);
  const style = [
    styles.row,
    props.isFlush && styles.flush,
    Boolean(accessory) && styles.besideAccessory,
  ];
  const content = (
    <>
      {props.leading}
      <HStack fill wrap gap={SPACING.section}>
        <VStack gap={1} style={styles.text}>
          <HStack gap={6}>
            <Text variant="title" color={props.titleColor} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {props.isPending && (
              <View accessible role="img" aria-label="Waiting to sync">
                <Icon glyph={Clock} color="warning" size={14} />
              </View>
            )}
          </HStack>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </VStack>
        {hasFigures && (
          <VStack gap={3} align="flex-end" style={styles.figures}>
            {value ? (
              <Text variant="title" color={props.valueColor} align="right">
                {value}
              </Text>
            ) : null}
            {typeof detail === 'string' ? (
              <Text variant="caption" align="right">
                {detail}
              </Text>
            ) : (
              detail
            )}
          </VStack>
        )}
      </HStack>
      {onPress && !hasFigures && !accessory && (
        <Icon glyph={ChevronRight} color="muted" size={18} />
      )}
    </>
  );
  return (
    <HStack gap={0} style={Boolean(accessory) && !props.isFlush && styles.withAccessory}>
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {accessory}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: HEIGHTS.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 8 },
  besideAccessory: { paddingRight: 4 },
  withAccessory: { paddingRight: 6 },
  title: { flexShrink: 1 },
  // Figures that would leave the text less than its basis move to a line of their own.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
});
