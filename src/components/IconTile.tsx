import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface TileProps {
  tone?: Tone;
  size?: number;
}

/** The tinted rounded square at the start of a row. */
export function TintedTile({
  tone = 'accent',
  size = 40,
  children,
}: PropsWithChildren<TileProps>): ReactElement {
  const { tints } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tints[tone],
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
}: TileProps & { icon: IconGlyph }): ReactElement {
  return (
    <TintedTile tone={tone} size={size}>
      <Icon glyph={icon} color={tone} size={size / 2} />
    </TintedTile>
  );
}

export function Avatar({
  name,
  tone = 'accent',
  size,
}: TileProps & { name: string }): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('');
  return (
    <TintedTile tone={tone} size={size}>
      <Text variant="title" color={tone} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </TintedTile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
