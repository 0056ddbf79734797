import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/Figures';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HEIGHTS } from '@/constants/theme';
import { rankCategories, type SalesPeriod } from '@/domain/insightsMoney';
import { useFormatter } from '@/hooks/useFormatter';

import { useInsightsScope } from './useInsightsScope';

const COLLAPSED_ROW_COUNT = 5;

export function TopCategories({ period }: { period: SalesPeriod }): ReactElement {
  const formatter = useFormatter();
  const { openDetail } = useInsightsScope();
  const [isExpanded, setIsExpanded] = useState(false);
  const categories = useMemo(() => rankCategories(period.invoices), [period]);
  const visibleCategories = isExpanded ? categories : categories.slice(0, COLLAPSED_ROW_COUNT);
  const highestValue = categories[0]?.value.toNumber() ?? 0;
  const dayCount = period.days.length;
  return (
    <Card style={styles.card}>
      <VStack gap={0}>
        <Text variant="figure" role="heading">
          Top categories
        </Text>
        <Text variant="caption">
          {categories.length > 0
            ? `Last ${dayCount} days, before discounts and tax`
            : `No sales in the last ${dayCount} days. Post an invoice to see what sells.`}
        </Text>
      </VStack>
      {visibleCategories.map(({ category, itemCount, value }) => {
        const valueText = formatter.formatMoney(value, 0);
        return (
          <Touchable
            key={category}
            aria-label={`${category}, ${formatter.formatCount(itemCount, 'piece')}, ${valueText}`}
            onPress={() => openDetail('sales', { dayCount, category })}
            style={styles.row}
          >
            <HStack>
              <VStack fill>
                <Text variant="title" numberOfLines={1}>
                  {category}
                </Text>
              </VStack>
              <Text>{valueText}</Text>
            </HStack>
            <ProgressBar label={category} color="glow" fraction={value.toNumber() / highestValue} />
          </Touchable>
        );
      })}
      {categories.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={isExpanded ? 'Show fewer' : `Show all ${categories.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  row: { minHeight: HEIGHTS.touchTarget, justifyContent: 'flex-end', gap: 5 },
});
