import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type ColorName, RADII } from '@/constants/theme';
import { summarizeVendorDues } from '@/domain/insightsMoney';
import {
  AGEING_THRESHOLD_DAYS,
  calculateGoldOnHand,
  calculateStockValue,
  findAgeingItems,
} from '@/domain/insightsStock';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useToday, useTodayRates } from '@/hooks/useToday';

import { useInsightsScope, useStockOnHand } from './useInsightsScope';

/** A value with more characters than this is set smaller, to fit half of a small screen. */
const FULL_SIZE_LENGTH = 12;

interface FigureTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption: string;
  captionColor?: ColorName;
  onPress: () => void;
}

function FigureTile(props: FigureTileProps): ReactElement {
  const { label, value, caption } = props;
  return (
    <Touchable
      aria-label={`${label}, ${value}, ${caption}`}
      onPress={props.onPress}
      style={styles.target}
    >
      <Card style={styles.tile}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text
          variant="figure"
          color={props.valueColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={value.length > FULL_SIZE_LENGTH && styles.longValue}
        >
          {value}
        </Text>
        <Text variant="caption" color={props.captionColor}>
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

export function FigureTiles(): ReactElement {
  const formatter = useFormatter();
  const { branchId, openDetail } = useInsightsScope();
  const today = useToday();
  const stock = useStockOnHand(branchId);
  const orders = useTable('purchaseOrders');
  const stockValue = calculateStockValue(stock, useTodayRates(), formatter.currencyScale);
  const gold = calculateGoldOnHand(stock);
  const ageingCount = useMemo(() => findAgeingItems(stock, today).length, [stock, today]);
  const dues = useMemo(() => summarizeVendorDues(orders, branchId), [orders, branchId]);
  const unvaluedCount = stockValue.unvaluedHoldings.length;
  const unvaluedCaption = stockValue.total
    ? `${formatter.formatCount(unvaluedCount, 'purity', 'purities')} not valued`
    : "Set today's rates";
  return (
    <HStack wrap align="stretch">
      <FigureTile
        label="Stock value"
        value={stockValue.total ? formatter.formatMoney(stockValue.total, 0) : 'Not valued'}
        caption={unvaluedCount > 0 ? unvaluedCaption : "At today's rates"}
        captionColor={unvaluedCount > 0 ? 'warning' : 'muted'}
        onPress={() => openDetail('stock-value')}
      />
      <FigureTile
        label="Gold on hand"
        value={formatter.formatWeight(gold.netWt)}
        valueColor="gold"
        caption={`${formatter.formatWeight(gold.fineWt)} fine`}
        onPress={() => openDetail('gold')}
      />
      <FigureTile
        label="Ageing stock"
        value={formatter.formatCount(ageingCount, 'piece')}
        valueColor={ageingCount > 0 ? 'warning' : 'text'}
        caption={`Over ${AGEING_THRESHOLD_DAYS} days`}
        onPress={() => openDetail('ageing')}
      />
      <FigureTile
        label="Vendor dues"
        value={formatter.formatMoney(dues.total, 0)}
        caption={
          dues.vendorCount > 0
            ? `To ${formatter.formatCount(dues.vendorCount, 'vendor')}`
            : 'Nothing owed'
        }
        onPress={() => openDetail('dues')}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: RADII.tile,
  },
  label: { marginBottom: 2, letterSpacing: 1.2 },
  longValue: { fontSize: 15 },
});
