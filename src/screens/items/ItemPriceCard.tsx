import Big from 'big.js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Divider, MainCard } from '@/components/Card';
import { AmountLine, LeadAmount } from '@/components/Figures';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RADII } from '@/constants/theme';
import { RuleError } from '@/domain/errors';
import { METAL_LABELS } from '@/domain/labels';
import { calculateNetWeight } from '@/domain/pricing';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission } from '@/hooks/useReplica';
import { useTheme } from '@/hooks/useTheme';
import { useTodayRates } from '@/hooks/useToday';

import { calculateItemPrice, type ItemPrice } from './itemPrice';

/** Each part's share of the price: metal, making, stones. */
function PriceBar({ price }: { price: ItemPrice }): ReactElement {
  const { colors } = useTheme();
  const parts = [
    { amount: price.metalValue, color: colors.goldFill },
    { amount: price.making, color: colors.primaryLight },
    { amount: price.stoneValue, color: colors.positive },
  ].filter(({ amount }) => Big(amount).gt(0));
  return (
    <HStack gap={2} aria-hidden style={styles.bar}>
      {parts.map(({ amount, color }) => (
        <View
          key={color}
          style={[
            styles.barPart,
            { flex: Big(amount).div(price.lineTotal).toNumber(), backgroundColor: color },
          ]}
        />
      ))}
    </HStack>
  );
}

function PriceBreakdown({ item, price }: { item: Item; price: ItemPrice }): ReactElement {
  const formatter = useFormatter();
  const makingLabelByMode = {
    per_gram: `Making · ${formatter.formatRate(item.makingValue)}\u00a0per\u00a0g`,
    percent: `Making · ${formatter.formatPercent(item.makingValue)}`,
    flat: 'Making · flat',
  };
  const metalFormula = `${formatter.formatWeight(price.netWt)} ×\u00a0${formatter.formatRate(price.rate)}`;
  return (
    <VStack gap={8}>
      <LeadAmount amount={price.lineTotal} />
      <PriceBar price={price} />
      <VStack gap={4}>
        <AmountLine
          label={`${METAL_LABELS[item.metal]} · ${metalFormula}`}
          value={formatter.formatMoney(price.metalValue)}
        />
        <AmountLine
          label={makingLabelByMode[item.makingMode]}
          value={formatter.formatMoney(price.making)}
        />
        {item.stones.length > 0 && (
          <AmountLine label="Stones" value={formatter.formatMoney(price.stoneValue)} />
        )}
      </VStack>
    </VStack>
  );
}

function TodayPrice({ item }: { item: Item }): ReactElement {
  const { currencyScale } = useFormatter();
  const canSetRates = usePermission('administer');
  const price = calculateItemPrice(item, useTodayRates(), currencyScale);
  return (
    <VStack gap={price instanceof RuleError ? 10 : 2}>
      <Text variant="label">Price today, before tax</Text>
      {price instanceof RuleError ? (
        <Banner
          tone="alert"
          title={price.message}
          onPress={canSetRates ? () => router.push('/rates') : undefined}
        />
      ) : (
        <PriceBreakdown item={item} price={price} />
      )}
    </VStack>
  );
}

export function ItemPriceCard({ item }: { item: Item }): ReactElement {
  const formatter = useFormatter();
  const weights = [
    { label: 'Gross', grams: item.grossWt },
    { label: 'Stones', grams: item.stoneWt },
    { label: 'Net', grams: calculateNetWeight(item) },
  ];
  return (
    <MainCard>
      {/* On a sold item, today's price would be mistaken for the invoiced one. */}
      {item.status !== 'sold' && (
        <>
          <TodayPrice item={item} />
          <Divider />
        </>
      )}
      <HStack wrap>
        {weights.map(({ label, grams }) => (
          <VStack key={label} gap={0} accessible style={styles.weight}>
            <Text variant="figure">{formatter.formatWeight(grams)}</Text>
            <Text variant="caption">{label}</Text>
          </VStack>
        ))}
      </HStack>
    </MainCard>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.round, overflow: 'hidden', marginBottom: 2 },
  // Unlike `Stat`, a column is as wide as its figure, so large text never splits a weight.
  weight: { flexGrow: 1 },
  barPart: { height: 8, minWidth: 3 },
});
