import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatPurityLabel } from '@/domain/labels';
import { compareAlloys } from '@/domain/rates';
import type { MetalRate } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

/** Rates in four columns, or fewer where the figures need the room. */
export function RateStrip({ rates }: { rates: readonly MetalRate[] }): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={styles.strip}>
      {[...rates].sort(compareAlloys).map((rate) => (
        <View key={rate.id} accessible style={styles.cell}>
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
  cell: { minWidth: '25%', paddingRight: 10 },
  figure: { fontSize: 17 },
});
