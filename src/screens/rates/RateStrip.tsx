import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatPurityLabel } from '@/domain/labels';
import { compareAlloys } from '@/domain/rates';
import type { MetalRate } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

/** Three columns leave fewer empty cells than four for these counts. */
const THREE_COLUMN_COUNTS = [1, 2, 3, 5, 6, 9];

/** Rates in columns, which wrap early where the figures need the room. */
export function RateStrip({ rates }: { rates: readonly MetalRate[] }): ReactElement {
  const formatter = useFormatter();
  const minWidth = THREE_COLUMN_COUNTS.includes(rates.length) ? '33.3%' : '25%';
  return (
    <View style={styles.strip}>
      {[...rates].sort(compareAlloys).map((rate) => (
        <View key={rate.id} accessible style={[styles.cell, { minWidth }]}>
          <Text variant="badge" color="gold">
            {formatPurityLabel(rate.metal, rate.purity)}
          </Text>
          <Text variant="figure" style={styles.figure}>
            {formatter.formatRate(rate.ratePerGram)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginRight: -10 },
  cell: { paddingRight: 10 },
  figure: { fontSize: 17 },
});
