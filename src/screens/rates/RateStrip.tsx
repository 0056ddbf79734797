import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatPurityLabel } from '@/domain/labels';
import { compareAlloys } from '@/domain/rates';
import type { MetalRate } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

import { calculateColumnCount, COLUMN_GAP, getFontSizes } from './rateGrid';

/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.gutter;

/** Rates in one row where they fit, and otherwise in equal columns. It fills a card's width. */
export function RateStrip({ rates }: { rates: readonly MetalRate[] }): ReactElement {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const cells = [...rates].sort(compareAlloys).map((rate) => ({
    id: rate.id,
    label: formatPurityLabel(rate.metal, rate.purity),
    figure: formatter.formatRate(rate.ratePerGram),
  }));
  const columnCount = calculateColumnCount(cells, (width - HORIZONTAL_INSET) / fontScale);
  const fontSizes = getFontSizes(cells.length);
  const cellSize: ViewStyle =
    columnCount === cells.length
      ? { flexGrow: 1 }
      : { minWidth: `${Math.floor(100 / columnCount)}%` };
  return (
    <View style={styles.strip}>
      {cells.map(({ id, label, figure }) => (
        <View key={id} accessible style={[styles.cell, cellSize]}>
          <Text variant="badge" color="gold" style={{ fontSize: fontSizes.label }}>
            {label}
          </Text>
          <Text variant="figure" style={{ fontSize: fontSizes.figure }}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginRight: -COLUMN_GAP },
  cell: { paddingRight: COLUMN_GAP },
});
