import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Destination } from './destinations';

const CELL_PADDING = SPACING.inline / 2;

export function TileGrid({ destinations }: { destinations: readonly Destination[] }): ReactElement {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <View role="navigation" style={styles.grid}>
      {destinations.map(({ label, icon, href }) => (
        <View key={label} style={styles.cell}>
          <Touchable onPress={() => router.navigate(href)} style={[styles.tile, surface]}>
            <IconTile icon={icon} />
            <Text
              variant="badge"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '25%', padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 7,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  label: { fontSize: 11.5, letterSpacing: -0.15 },
});
