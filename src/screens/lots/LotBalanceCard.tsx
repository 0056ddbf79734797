import type { BigSource } from 'big.js';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Divider, MainCard } from '@/components/Card';
import { AmountLine, LeadFigure } from '@/components/Figures';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { WEIGHT_SCALE } from '@/domain/decimals';
import { isLotLow } from '@/domain/lowStock';
import type { RawLot } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission } from '@/hooks/useReplica';

import { describeLotContents } from './LotRow';
import { calculateCostValue } from './lotSummary';

export function LeadQuantity({
  quantity,
  unit,
}: {
  quantity: BigSource;
  unit: RawLot['unit'];
}): ReactElement {
  const major = useFormatter().formatNumber(quantity, unit === 'pc' ? 0 : WEIGHT_SCALE);
  return <LeadFigure major={major} minor={` ${unit}`} />;
}

export function LotBalanceCard({ lot }: { lot: RawLot }): ReactElement {
  const formatter = useFormatter();
  const canSeeCosts = usePermission('manageStock');
  const { unit, costPerUnit, reorderLevel } = lot;
  return (
    <MainCard>
      <VStack gap={2}>
        <HStack justify="space-between">
          <Text variant="label">On hand</Text>
          <HStack gap={6}>
            {isLotLow(lot) && <Badge label="Low" tone="warning" />}
            <Badge label={describeLotContents(lot)} tone={lot.metal ? 'gold' : 'accent'} />
          </HStack>
        </HStack>
        <LeadQuantity quantity={lot.weightOnHand} unit={unit} />
      </VStack>
      <Divider />
      <VStack gap={SPACING.inline}>
        {canSeeCosts && costPerUnit !== null && (
          <>
            <AmountLine
              label={`Average cost per ${unit}`}
              value={formatter.formatMoney(costPerUnit, Math.max(formatter.currencyScale, 2))}
            />
            <AmountLine
              label="Value at cost"
              value={formatter.formatMoney(calculateCostValue([lot]))}
            />
          </>
        )}
        <AmountLine
          label="Reorder level"
          value={reorderLevel === null ? 'Not set' : formatter.formatQuantity(reorderLevel, unit)}
        />
      </VStack>
    </MainCard>
  );
}
